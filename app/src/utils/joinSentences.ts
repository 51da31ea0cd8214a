/** Joins the sentences that apply; empty if none does. */
export const joinSentences = (
  ...sentences: (string | false | null | undefined)[]
): string => sentences.filter(Boolean).join(' ');
