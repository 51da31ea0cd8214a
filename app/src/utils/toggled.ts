/** A copy of the set that lacks the item if it had it, and otherwise has it. */
export const toggled = <Item>(
  items: ReadonlySet<Item> | null,
  item: Item,
): Set<Item> => {
  const next = new Set(items);
  return next.delete(item) ? next : next.add(item);
};
