export const sameFields = <Fields extends object>(
  a: Fields,
  b: Fields,
): boolean =>
  (Object.keys(b) as (keyof Fields)[]).every(field => a[field] === b[field]);

/**
 * A changed copy, or the very same object when nothing differs: a document
 * that keeps its identity is not saved, drawn or forecast again.
 */
export const withFields = <Fields extends object>(
  before: Fields,
  changes: Partial<Fields>,
): Fields => {
  const after = { ...before, ...changes };
  return sameFields(before, after) ? before : after;
};
