import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readFile } from '../../../test/support/tables';

test('a workbook of version 1 gives back its names, actuals, overrides and targets', async () => {
  const name = 'workbook-v1.xlsx';
  const { series } = await readFile(
    name,
    readFileSync(join(__dirname, '../../../test/fixtures', name)),
  );
  const sales = series.find(one => one.name === 'Sales (USD)');
  const filled = ({ values }) => values.filter(value => value !== null);

  expect(series).toHaveLength(12);
  expect(series.map(one => one.name)).toEqual(
    expect.arrayContaining(['=1+1', 'Tea;=1+1;']),
  );
  expect([sales.unit, sales.start, sales.values.at(-1)]).toEqual([
    'USD',
    '2025-01',
    11_069,
  ]);
  expect(filled(sales.plans.overrides)).toEqual([14_000, 12_500.5]);
  expect(filled(sales.plans.targets)).toHaveLength(12);
});
