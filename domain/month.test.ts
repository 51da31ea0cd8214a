import { execFileSync } from 'node:child_process';
import { addMonths, isMonth, monthsBetween } from './month';

test('counts across years, both ways', () => {
  expect(
    [-13, -1, 0, 11, 12].map(count => addMonths('2024-01', count)),
  ).toEqual(['2022-12', '2023-12', '2024-01', '2024-12', '2025-01']);
  expect(monthsBetween('2025-02', '2023-11')).toBe(-15);
});

test.each([
  '2024-1',
  '2024-13',
  '2024-00',
  '1899-12',
  '2200-01',
  '2024-01-01',
  202401,
])('%j is not a month', text => expect(isMonth(text)).toBe(false));

test.each(['America/Los_Angeles', 'Pacific/Auckland', 'Pacific/Kiritimati'])(
  'no month moves on its way through a date in %s',
  TZ => {
    const script = `
      const { localMonthOf, midMonthDate, monthsFrom } = require('./month');
      monthsFrom('1900-01', 3600).filter(month => localMonthOf(midMonthDate(month)) === month).length`;
    const unmoved = execFileSync(
      process.execPath,
      ['--require', 'tsx/cjs', '--print', script],
      {
        cwd: __dirname,
        env: { TZ },
      },
    );
    expect(Number(unmoved)).toBe(3600);
  },
);
