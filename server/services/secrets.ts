import {
  createHash,
  createHmac,
  randomBytes,
  randomInt,
  timingSafeEqual,
} from 'node:crypto';

export const randomCode = (alphabet: string, length: number): string =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

export const randomToken = (): string => randomBytes(32).toString('base64url');

export const plainHash = (text: string): string =>
  createHash('sha256').update(text).digest('hex');

/** For text so guessable that a plain hash of it could be reversed. */
export const keyedHash = (secret: string, ...parts: string[]): string =>
  createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex');

export const isSameHash = (first: string, second: string): boolean =>
  timingSafeEqual(Buffer.from(first, 'hex'), Buffer.from(second, 'hex'));

/**
 * A version 8 uuid made from the address. Devices bind their series to it, so
 * it has to come out the same when an account is deleted and made again, or is
 * missing from a restored backup.
 */
export const accountIdFor = (secret: string, email: string): string =>
  keyedHash(secret, 'account', email).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );
