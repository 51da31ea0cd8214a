import { group } from 'd3-array';

export const countOf = <Item>(
  items: readonly Item[],
  test: (item: Item, at: number) => unknown,
): number => items.reduce((sum, item, at) => sum + (test(item, at) ? 1 : 0), 0);

export const upTo = (length: number): number[] =>
  Array.from({ length }, (_, at) => at);

/**
 * Groups in order of first appearance. d3 groups into a `Map`: a plain object
 * would reorder keys such as "2024", and lose "__proto__".
 */
export const groupBy = <Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string | number,
): Item[][] => [...group(items, keyOf).values()];

/** The first item with the highest scores, which are compared in turn. */
export const bestOf = <Item>(
  items: readonly Item[],
  scoresOf: (item: Item) => (number | boolean)[],
): Item | undefined => {
  let best: { item: Item; scores: number[] } | undefined;
  for (const item of items) {
    const scores = scoresOf(item).map(Number);
    const leading = best?.scores ?? [];
    const at = scores.findIndex((score, turn) => score !== leading[turn]);
    if (!best || scores[at] > leading[at]) {
      best = { item, scores };
    }
  }
  return best?.item;
};

/** Each gap takes the entry before it, as under a merged cell. */
export const fillForward = <Item>(items: readonly Item[]): Item[] => {
  let latest = items[0];
  return items.map(item => (latest = item || latest));
};

/** How often an entry differs from the one before it. */
export const changesIn = <Item>(items: readonly Item[]): number =>
  countOf(items, (item, at) => at > 0 && item !== items[at - 1]);
