import { aGroup, anEvent, anObservation, aSeries } from '../dev/api/records';
import { readRecord } from './readRecord';

const series = aSeries({ technique: 'hw', alpha: 0.45 });

it('reads a record of this version as it is', () => {
  expect(readRecord('series', series)).toStrictEqual(series);
});

it('sets unknown fields aside', () => {
  const group = aGroup();
  expect(readRecord('groups', { ...group, colour: 'teal' })).toEqual({
    ...group,
    unknown: { colour: 'teal' },
  });
});

it('reads a fallback in place of an unknown value, and sets that aside', () => {
  const unknown = { technique: 'croston', horizon: 36 };
  expect(readRecord('series', { ...series, ...unknown })).toEqual({
    ...series,
    technique: 'auto',
    horizon: 12,
    unknown,
  });
  const event = anEvent(series.id);
  expect(readRecord('events', { ...event, kind: 'stockOut' })).toEqual({
    ...event,
    kind: 'special',
    unknown: { kind: 'stockOut' },
  });
});

it('sets nothing aside for a month', () => {
  const observation = anObservation(series.id, 0);
  expect(
    readRecord('observations', { ...observation, writer: 'Ann' }),
  ).toStrictEqual(observation);
});

it.each([
  ['series', { ...series, name: '' }],
  ['observations', anObservation(series.id, 0, { value: -1 })],
  ['events', null],
  ['groups', 'Profit'],
])('gives null for %s that no fallback can mend', (kind, input) => {
  expect(readRecord(kind, input)).toBeNull();
});
