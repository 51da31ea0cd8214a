import { observationId, overrideId, pairId, targetId } from './ids';
import { FIRST_MONTH, LAST_MONTH, monthsBetween, monthsFrom } from './month';
import { idSchema } from './records';

const SERIES_IDS = [
  'c0446032-ffbb-425c-b994-ca1fa1cb7484',
  'c0446032-ffbb-425c-b994-ca1fa1cb7485',
  '00000000-0000-0000-0000-000000000000',
];

it('gives every month of every kind and series a valid id of its own', () => {
  const months = monthsFrom(
    FIRST_MONTH,
    monthsBetween(FIRST_MONTH, LAST_MONTH) + 1,
  );
  const ids = SERIES_IDS.flatMap(id =>
    months.flatMap(month =>
      [observationId, overrideId, targetId].map(idOf => idOf(id, month)),
    ),
  );
  expect(new Set(ids).size).toBe(3 * 3600 * 3);
  expect(ids.filter(id => !idSchema.safeParse(id).success)).toEqual([]);
});

it('gives every ordered pair a valid id of its own', () => {
  const ids = SERIES_IDS.flatMap(first =>
    SERIES_IDS.map(second => pairId(first, second)),
  );
  expect(new Set(ids).size).toBe(9);
  expect(ids.filter(id => !idSchema.safeParse(id).success)).toEqual([]);
});

it('keeps deriving the ids that servers have stored', () => {
  expect(observationId(SERIES_IDS[0], '2020-01')).toBe(
    'c0446032-5e6b-825c-8994-ca1fa1cb7484',
  );
  expect(overrideId(SERIES_IDS[0], '2020-06')).toBe(
    'c0446032-de70-825c-8994-ca1fa1cb7484',
  );
  expect(targetId(SERIES_IDS[0], '2020-01')).toBe(
    'c0446032-6e6b-825c-8994-ca1fa1cb7484',
  );
  expect(pairId(SERIES_IDS[0], '00010002-0100-4000-8000-000000000010')).toBe(
    'c0476038-02bb-825c-8994-ca1fa1cb74b4',
  );
});
