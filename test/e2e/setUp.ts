import { startStack } from '../../dev/driver/stack';

export default async () => {
  const { appUrl, mailboxUrl, close } = await startStack();
  process.env.APP_URL = appUrl;
  process.env.MAILBOX_URL = mailboxUrl;
  return close;
};
