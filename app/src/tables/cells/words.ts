import { fold } from './cell';

// The last result is cached, as one heading is tested against many word lists.
let latest = { heading: '', words: '' };

/** Lower-case words with single spaces, whatever joined them. */
export const wordsOf = (heading: string): string => {
  if (heading !== latest.heading) {
    const words = fold(
      heading.slice(0, 120).replace(/([a-z])([A-Z])/g, '$1 $2'),
    )
      .replace(/[%#]/g, ' $& ')
      .replace(/[\s_.,:;*/\\()[\]'’°–-]+/g, ' ')
      .trim();
    latest = { heading, words };
  }
  return latest.words;
};

export const matching = (source: string) => {
  const pattern = new RegExp(source);
  return (heading: string): boolean => pattern.test(wordsOf(heading));
};

/** Whether a heading holds one of the words. */
export const containsOneOf = (words: string) =>
  matching(`(?:^| )(?:${words})(?: |$)`);

/** Whether a heading is one of the words, and nothing else. */
export const isOneOf = (words: string) => matching(`^(?:${words})$`);
