// Two primes under 2^32, so that every product below is an exact double.
const FIRST_MODULUS = 4_294_967_291;
const SECOND_MODULUS = 4_294_967_279;

/** 64 bits that tell texts apart. Not for secrets. */
export const fingerprint = (text: string): string => {
  let first = 1;
  let second = 1;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    first = (first * 1_000_003 + code) % FIRST_MODULUS;
    second = (second * 786_433 + code) % SECOND_MODULUS;
  }
  return `${first.toString(36)}.${second.toString(36)}`;
};
