import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { SIGN_IN_CODE_LENGTH } from '@monthcast/domain';
import type { Mail } from '../../server/services/types';

export const LOOPBACK = '127.0.0.1';

export interface ReceivedMail extends Mail {
  /** The sign-in code in its text. */
  code: string | null;
}

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Mail that has arrived, oldest first. */
export const createInbox = () => {
  const messages: ReceivedMail[] = [];
  return {
    messages,
    receive: (mail: Mail): ReceivedMail => {
      const code = CODE_PATTERN.exec(mail.text)?.[0] ?? null;
      messages.push({ ...mail, code });
      return messages[messages.length - 1];
    },
    /** The latest. It is here by the time that the server has replied. */
    codeFor: (email: string): string => {
      const address = email.trim().toLowerCase();
      const code = messages.findLast(({ to }) => to === address)?.code;
      if (!code) {
        throw new Error(`No sign-in code has been mailed to ${address}.`);
      }
      return code;
    },
  };
};

export type Inbox = ReturnType<typeof createInbox>;

interface MailboxOptions extends SMTPServerOptions {
  onMail?: (mail: ReceivedMail) => void;
}

/** An SMTP server on this machine that keeps all mail and passes none on. */
export const startMailbox = async ({
  onMail,
  ...options
}: MailboxOptions = {}) => {
  const inbox = createInbox();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...options,
    onData: (stream, { envelope }, done) => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          const mail = inbox.receive({ to: address, subject, text });
          onMail?.(mail);
        }
        done();
      }, done);
    },
  });
  // A sender that drops its connection is no reason to stop.
  smtp.on('error', () => {});
  await once(smtp.listen(0, LOOPBACK), 'listening');
  const { port } = smtp.server.address() as AddressInfo;

  return {
    ...inbox,
    smtpUrl: `smtp://${LOOPBACK}:${port}`,
    close: () => new Promise<void>(resolve => smtp.close(() => resolve())),
  };
};
