// Control characters, and halves of a surrogate pair that lack the other half.
// PostgreSQL can store neither a NUL nor a lone surrogate.
const UNSTORABLE = /[\p{Cc}\p{Cs}]+/gu;

export const isPlainText = (text: string): boolean =>
  text.search(UNSTORABLE) < 0;

/** Typed, pasted or imported text as one trimmed line that can be stored. */
export const toPlainText = (text: string): string =>
  text.replace(UNSTORABLE, ' ').trim();
