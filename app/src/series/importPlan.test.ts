import { importPlanner } from './importPlan';

const docOf = (name, unit, values) => ({
  series: { name, unit },
  observations: { start: '2024-01', values },
  link: null,
});

const planFor = (doc, incoming, options) => {
  const series = {
    name: doc.series.name,
    unit: '',
    start: '2024-01',
    ...incoming,
  };
  return importPlanner([doc], [series.name])(series, options);
};

test('a heading that carries the unit finds the series without it', () => {
  const doc = docOf('Sales', 'USD', [1]);
  expect(
    planFor(doc, { name: 'Sales (USD)', unit: 'USD', values: [1] }).target,
  ).toBe(doc);
  expect(
    planFor(doc, { name: 'Sales (EUR)', unit: 'EUR', values: [1] }).target,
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
    planFor(docOf('Beans', stored, [1]), { unit, values: [2] }).unitsClash,
  ).toBe(clash);
});

test('the ends of summed rows do not lower a stored month, as they may be part of one', () => {
  const doc = docOf('Sales', '', [3000, 3124, 3100, 900]);
  const incoming = { start: '2024-02', values: [1199, 3050, 2000] };
  expect(planFor(doc, incoming, { endsMayBePartial: true })).toMatchObject({
    incoming: { values: [null, 3050, 2000] },
    changedCount: 2,
    keptCount: 1,
  });
  expect(planFor(doc, incoming)).toMatchObject({
    changedCount: 3,
    keptCount: 0,
  });
});
