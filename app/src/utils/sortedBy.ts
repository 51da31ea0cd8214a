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
