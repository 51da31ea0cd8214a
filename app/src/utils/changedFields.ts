import { pickBy } from 'es-toolkit';

/** The fields of `after` whose values differ from those of `before`. */
export const changedFields = <Fields extends object>(
  before: Fields,
  after: Partial<Fields>,
): Partial<Fields> =>
  pickBy(after, (value, name) => value !== before[name as keyof Fields]);
