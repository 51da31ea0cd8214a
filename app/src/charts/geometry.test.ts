import { monthsFrom } from '@monthcast/domain';
import fc from 'fast-check';
import { monthTicks } from './axes';
import { geometryOf } from './geometry';

const chartOf = (actuals, forecasts = []) =>
  monthsFrom('2024-01', actuals.length + forecasts.length).map((month, at) => ({
    month,
    actual: actuals[at] ?? null,
    forecast: forecasts[at - actuals.length] ?? null,
  }));

test('breaks the line at a missing month, but not at a zero', () => {
  const { actualRuns } = geometryOf(chartOf([5, 0, 7, null, 9]), 300, 100);
  expect(actualRuns.map(run => run.length)).toEqual([3, 1]);
});

test('starts the forecast at the last actual', () => {
  const { actualRuns, forecastRuns } = geometryOf(
    chartOf([5, 6], [7, 8]),
    300,
    100,
  );
  expect(forecastRuns[0]).toHaveLength(3);
  expect(forecastRuns[0][0]).toEqual(actualRuns[0][1]);
});

test('keeps any values on the canvas, under distinct labels', () => {
  const value = fc.oneof(
    fc.double({ min: 0, max: 1e15, noNaN: true }),
    fc.constantFrom(0, 0.001, 1200.1, 1e12),
  );
  fc.assert(
    fc.property(fc.array(value, { minLength: 1 }), values => {
      const { actualRuns, gridLines, monthAt } = geometryOf(
        chartOf(values),
        300,
        100,
      );
      actualRuns[0].forEach(({ x, y }, at) => {
        expect(monthAt(x)).toBe(at);
        expect(y).toBeGreaterThan(0);
        expect(y).toBeLessThan(100);
      });
      expect(new Set(gridLines.map(line => line.label)).size).toBe(
        gridLines.length,
      );
      expect(gridLines.length).toBeLessThanOrEqual(6);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('labels a century without crowding', () => {
  expect(
    monthTicks(monthsFrom('1927-01', 1200), 6).map(tick => tick.label),
  ).toEqual(['1940', '1960', '1980', '2000', '2020']);
});

test('an axis has years alone, or months that each carry their year', () => {
  const labelsOf = count =>
    monthTicks(monthsFrom('2025-06', count), 5).map(tick => tick.label);
  expect(labelsOf(32)).toEqual(['2026', '2027', '2028']);
  expect(labelsOf(26)).toEqual([
    'Jul ’25',
    'Jan ’26',
    'Jul ’26',
    'Jan ’27',
    'Jul ’27',
  ]);
});
