import { z } from 'zod';
import { isLoopback } from './services/loopback';

const wholeNumber = (min: number, max: number) => {
  const error = `a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).pipe(z.int({ error }).min(min).max(max));
};

// Each message completes "Set it to …".
export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'an address such as postgres://user:password@host:5432/monthcast',
  }),
});

const serverVariables = databaseSettingsSchema.extend({
  SERVER_SECRET: z
    .string({ error: 'at least 32 random characters (openssl rand -hex 32)' })
    .min(32),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'an address such as smtps://user:password@host:465',
  }),
  MAIL_FROM: z
    .string({ error: 'a sender such as Monthcast <signin@example.com>' })
    .regex(/\S@\S/),
  RECEIPT_VERIFIER: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(3000),
  TRUST_PROXY: wholeNumber(0, 10).optional(),
  DATABASE_POOL_SIZE: wholeNumber(1, 200).default(10),
});

// Phones reach loopback only through a proxy on this machine. Anywhere else a
// caller may be a proxy or a stranger, so no default is safe.
export const serverSettingsSchema = serverVariables
  .refine(
    ({ HOST, TRUST_PROXY }) => TRUST_PROXY !== undefined || isLoopback(HOST),
    {
      path: ['TRUST_PROXY'],
      error:
        'the number of proxies in front of the server, since HOST is not a loopback address',
      // Reported together with any other bad setting.
      when: () => true,
    },
  )
  .transform(({ TRUST_PROXY = 1, ...rest }) => ({ ...rest, TRUST_PROXY }));

/** Throws with a line for each bad setting, and never quotes a value. */
export const readSettings = <Settings>(
  schema: z.ZodType<Settings>,
  environment: Record<string, string | undefined>,
): Settings => {
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const { data, error } = schema.safeParse(given);
  if (!error) {
    return data;
  }
  const lines = error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    const fault = name in given ? 'is not valid' : 'is missing';
    return `${name} ${fault}. Set it to ${message}.`;
  });
  throw new Error(lines.join('\n'));
};
