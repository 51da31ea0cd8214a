import { isEqual, pickBy } from 'es-toolkit';

/** The fields of `after` whose values differ from those of `before`. */
export const changedFields = <Fields extends object>(
  before: Fields,
  after: Partial<Fields>,
): Partial<Fields> =>
  pickBy(after, (value, name) => !isEqual(value, before[name as keyof Fields]));
