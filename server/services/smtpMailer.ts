import { createTransport } from 'nodemailer';
import { isLoopback } from './loopback';
import type { Mailer } from './types';

// Nodemailer's own run to minutes, and the app gives up after 15 s.
const TIMEOUT_MS = 10_000;

export const createSmtpMailer = (url: string, from: string): Mailer => {
  const transport = createTransport(
    {
      url,
      requireTLS: !isLoopback(new URL(url).hostname),
      dnsTimeout: TIMEOUT_MS,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from },
  );
  return {
    send: async mail => {
      await transport.sendMail(mail);
    },
  };
};
