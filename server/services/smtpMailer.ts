import { createTransport } from 'nodemailer';
import { MINUTE_MS } from './durations';
import { isLoopback } from './loopback';
import type { Mailer } from './types';

// Less than a call waits for its mail, so that a dead mail server is reported.
const STEP_TIMEOUT_MS = 10_000;
const TOTAL_TIMEOUT_MS = 2 * MINUTE_MS;

export const createSmtpMailer = (url: string, from: string): Mailer => {
  const transport = createTransport(
    {
      url,
      requireTLS: !isLoopback(new URL(url).hostname),
      dnsTimeout: STEP_TIMEOUT_MS,
      connectionTimeout: STEP_TIMEOUT_MS,
      greetingTimeout: STEP_TIMEOUT_MS,
      socketTimeout: STEP_TIMEOUT_MS,
    },
    { from },
  );
  return {
    send: async mail => {
      const signal = AbortSignal.timeout(TOTAL_TIMEOUT_MS);
      await transport.sendMail({ ...mail, signal });
    },
  };
};
