/**
 * The items that `others` does not have in the same place. Between two versions
 * of a long list, that finds the few which changed without looking any up.
 */
export const displaced = <Item>(
  items: readonly Item[],
  others: readonly Item[],
): Item[] => {
  const found: Item[] = [];
  if (items !== others) {
    for (let at = 0; at < items.length; at++) {
      if (items[at] !== others[at]) {
        found.push(items[at]);
      }
    }
  }
  return found;
};
