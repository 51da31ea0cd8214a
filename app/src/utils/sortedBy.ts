/** A sorted copy. Each item's key is worked out once. */
export const sortedBy = <Item, Key extends string | number>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Item[] =>
  items
    .map(item => ({ item, key: keyOf(item) }))
    .sort(
      (one, other) => Number(one.key > other.key) - Number(one.key < other.key),
    )
    .map(({ item }) => item);

/** The few largest, largest first, without sorting the rest. */
export const largestBy = <Item>(
  items: readonly Item[],
  sizeOf: (item: Item) => number,
  count: number,
): Item[] => {
  let largest: Item[] = [];
  let least = -Infinity;
  for (const item of items) {
    if (sizeOf(item) > least) {
      largest = sortedBy([...largest, item], one => -sizeOf(one)).slice(
        0,
        count,
      );
      least = largest.length < count ? least : sizeOf(largest[count - 1]);
    }
  }
  return largest;
};
