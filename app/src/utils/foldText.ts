const NOT_ASCII = /[^ -~]/;

/** Text without its case and accents, for matching and ordering. */
export const foldText = (text: string): string =>
  // On Android `normalize` calls into Java, so plain text skips it.
  (NOT_ASCII.test(text)
    ? text.normalize('NFD').replace(/[\u0300-\u036F]/g, '')
    : text
  ).toLowerCase();
