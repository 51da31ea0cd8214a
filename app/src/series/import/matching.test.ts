import { runToEnd } from '@monthcast/domain';
import { matchSeries } from './matching';

const docOf = (name, unit, values) => ({
  series: { name, unit },
  observations: { start: '2024-01', values },
  link: null,
});

const matchFor = (doc, incoming) => {
  const series = {
    name: doc.series.name,
    unit: '',
    start: '2024-01',
    ...incoming,
  };
  return runToEnd(matchSeries([series], [doc]))[0];
};

test('a heading that carries the unit finds the series without it', () => {
  const doc = docOf('Sales', 'USD', [1]);
  expect(
    matchFor(doc, { name: 'Sales (USD)', unit: 'USD', values: [1] }).doc,
  ).toBe(doc);
  expect(
    matchFor(doc, { name: 'Sales (EUR)', unit: 'EUR', values: [1] }),
  ).toBeNull();
});

test.each([
  ['kg', '$', true],
  ['USD', 'EUR', true],
  ['USD', '€', true],
  ['USD', '$', false],
  ['€', 'EUR', false],
  ['KG', 'kg', false],
  ['', '$', false],
  ['kg', '', false],
])('a series in %j and figures in %j: a clash is %s', (stored, unit, clash) => {
  expect(
    matchFor(docOf('Beans', stored, [1]), { unit, values: [2] }).unitsClash,
  ).toBe(clash);
});
