import { expect } from '@playwright/test';
import type { ReceivedMail } from '../standIns/mailbox';
import type { Phone } from './phone';

export const askForCode = async (phone: Phone, email: string) => {
  await phone.field('E-mail').fill(email);
  await phone.tap('Send code');
  await expect(phone.field('Code')).toBeVisible();
};

/** The code that reached the local mailbox over SMTP. */
export const latestCode = async (email: string, mailboxUrl: string) => {
  const reply = await fetch(`${mailboxUrl}?to=${encodeURIComponent(email)}`);
  const [newest] = (await reply.json()) as ReceivedMail[];
  return newest.code ?? '';
};

export const enterCode = async (
  phone: Phone,
  email: string,
  mailboxUrl: string,
) => {
  await phone.field('Code').fill(await latestCode(email, mailboxUrl));
  await phone.tap('Sign in');
  await expect(phone.field('Code')).toBeHidden();
};

/** Ends on the Sync tab. */
export const signIn = async (
  phone: Phone,
  email: string,
  mailboxUrl: string,
) => {
  await phone.tab('Sync');
  await phone.tap('Sign in');
  await askForCode(phone, email);
  await enterCode(phone, email, mailboxUrl);
};

export const subscribe = async (phone: Phone) => {
  await phone.tap('Subscribe');
  await expect(phone.text('Up to date')).toBeVisible();
};

/** From Series Detail. Ends on Share Series. */
export const makeShareCode = async (phone: Phone): Promise<string> => {
  await phone.tap('Share');
  await phone.tap('Create share code');
  return phone.page.getByTestId('share-code').innerText();
};

/** From the Sync tab. */
export const join = async (phone: Phone, code: string) => {
  await phone.tap('Join a shared series');
  await phone.field('Share code').fill(code);
  await phone.tap('Join');
};

/** Starts the app again with the pretend store changed, as by `billing=pending`. */
export const restartWith = ({ page }: Phone, query: string) =>
  page.goto(new URL(`/?${query}`, page.url()).href);
