import type { Phone } from './phone';

export interface Tour {
  phone: Phone;
  /** Opens the app on a second device. */
  otherPhone: () => Promise<Phone>;
  mailboxUrl: string;
  /** Called on each screen, sheet and state. */
  visit: (name: string, on: Phone) => Promise<void>;
}

export const see = async (
  { visit, phone }: Tour,
  name: string,
  sign: string | RegExp,
  on = phone,
) => {
  await on.text(sign).first().waitFor();
  await visit(name, on);
};

export const closeSheet = async ({ phone }: Tour) => {
  await phone.tap('Close');
  await phone.settle();
};
