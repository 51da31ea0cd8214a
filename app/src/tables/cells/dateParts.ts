const PART = /\d+|[^\d\s.,/'’_–،׳॰-]+/g;
/** Words for "of" and "year", and the endings of ordinal numbers. */
const FILLER = /^(de|del|den|of|st|nd|rd|th|er|o|r|г|года?|р|року)$/;
/** Arabic vowel signs and hamza, and the Devanagari nukta, are often left off. */
const OPTIONAL_MARK = /[\u064b-\u065f]|\u093c/g;

/** The numbers and words of a folded date, spelled as the lists of names are. */
export const partsOfDate = (text: string): string[] =>
  text.replace(OPTIONAL_MARK, '').replace(/ı/g, 'i').match(PART) ?? [];

export const withoutFillers = (parts: string[]): string[] =>
  parts.filter(part => !FILLER.test(part));
