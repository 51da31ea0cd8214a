import { EVENT_KINDS, LIMITS, TECHNIQUES } from '@monthcast/domain';
import fc from 'fast-check';
import { forecastFor, monthAt, planFor } from '../../../test/support/forecasts';
import { YEARS } from '../../../test/support/patterns';

const RUNS = { seed: 2023, numRuns: 400 };

const between = (min, max) => fc.integer({ min, max });
const share = between(1, 99).map(hundredths => hundredths / 100);

const historiesOf = value =>
  fc
    .array(fc.option(value, { freq: 15 }), { maxLength: 70, size: 'max' })
    .filter(values => values.filter(one => one !== null).length >= 3);

const ordinaryHistories = fc.oneof(
  historiesOf(between(0, 3)),
  historiesOf(between(0, 1000)),
  historiesOf(fc.constantFrom(0, 0, 0, 5, 8, 40)),
  historiesOf(fc.constantFrom(100, 100, 100, 100, 101, 150, 1000)),
  historiesOf(between(0, 9)).map(noise =>
    noise.map((one, month) =>
      one === null ? null : YEARS.retail[month % 12] + one,
    ),
  ),
);

const extremeHistories = fc.oneof(
  historiesOf(fc.constantFrom(0, 0.001, 1, LIMITS.value)),
  historiesOf(
    fc.noShrink(fc.double({ min: 0, max: LIMITS.value, noNaN: true })),
  ),
);

const options = fc.record({
  smaWindow: between(LIMITS.minSmaWindow, LIMITS.maxSmaWindow),
  alpha: share,
  beta: share,
  gamma: share,
  seasonal: fc.boolean(),
  outlierCorrection: fc.boolean(),
  pattern: fc.constantFrom(
    undefined,
    undefined,
    'own',
    [0, 0, 0.1, 0.5, 1, 2, 3.4, 2, 1.5, 1, 0.5, 0],
  ),
  events: fc.array(
    fc.record({
      month: between(-2, 80).map(monthAt),
      kind: fc.constantFrom(...EVENT_KINDS),
      upliftPct: fc.option(between(LIMITS.minUpliftPct, 300)),
    }),
    { maxLength: 6 },
  ),
});

/** Everything that a forecast says, split by whether it is in the unit. */
const outcomeOf = (values, chosen) => {
  const forecast = forecastFor(values, chosen);
  const { rows, totalRange } = planFor(forecast, {
    horizon: LIMITS.horizon,
    events: chosen.events,
  });
  const { mae, mape, ...model } = forecast.fit;
  const corrections = [...forecast.outliers, ...forecast.baselines];
  const ranges = [totalRange, ...rows.map(row => row.range)];
  return {
    amounts: [
      mae,
      ...corrections.map(({ corrected }) => corrected),
      ...rows.flatMap(row => [row.generated, row.final]),
      ...ranges.flatMap(range => (range ? [range.low, range.high] : [])),
    ],
    percentages: [mape ?? 0, forecast.liftPct ?? 0],
    decisions: { model, months: corrections.map(({ month }) => month) },
  };
};

const expectSound = (values, chosen) => {
  const { amounts, percentages } = outcomeOf(values, chosen);
  expect(amounts.filter(amount => !(amount >= 0 && amount < Infinity))).toEqual(
    [],
  );
  expect(percentages.every(Number.isFinite)).toBe(true);
};

const largestGap = (ones, others, factor) =>
  Math.max(
    ...ones.map(
      (one, at) => Math.abs(others[at] / factor - one) / (1 + Math.abs(one)),
    ),
  );

it.each(['auto', 'blend'])(
  '%s stays near the sales among near-zeros',
  technique => {
    const value = fc.oneof(
      fc.constantFrom(0.01, 1),
      between(20, 400),
      between(80, 120),
    );
    fc.assert(
      fc.property(fc.array(value, { minLength: 24, maxLength: 48 }), values => {
        const { generated } = forecastFor(values, { technique });
        expect(Math.max(...generated.slice(0, 12))).toBeLessThan(
          3 * Math.max(...values),
        );
      }),
      RUNS,
    );
  },
);

describe.each(TECHNIQUES)('%s', technique => {
  it.each([
    ['ordinary', ordinaryHistories],
    ['extreme', extremeHistories],
  ])('is finite and never negative on %s values', (_, histories) => {
    fc.assert(
      fc.property(histories, options, (values, chosen) => {
        expectSound(values, { ...chosen, technique });
      }),
      RUNS,
    );
  });

  it('is finite and never negative on the longest history', () => {
    const length = LIMITS.monthsPerSeries;
    const histories = fc.array(between(0, 1000), {
      minLength: length,
      maxLength: length,
    });
    fc.assert(
      fc.property(histories, options, (values, chosen) => {
        expectSound(values, { ...chosen, technique });
      }),
      { ...RUNS, numRuns: 10 },
    );
  });

  it('scales with the unit, and changes nothing else', () => {
    const factors = fc.constantFrom(1e-6, 0.001, 0.37, 12, 1e12);
    fc.assert(
      fc.property(
        ordinaryHistories,
        options,
        factors,
        (values, chosen, factor) => {
          const [plain, scaled] = [1, factor].map(unit =>
            outcomeOf(
              values.map(value => (value === null ? null : value * unit)),
              { ...chosen, technique },
            ),
          );
          expect(scaled.decisions).toEqual(plain.decisions);
          expect(
            largestGap(plain.amounts, scaled.amounts, factor),
          ).toBeLessThan(1e-6);
          expect(
            largestGap(plain.percentages, scaled.percentages, 1),
          ).toBeLessThan(1e-6);
        },
      ),
      RUNS,
    );
  });
});
