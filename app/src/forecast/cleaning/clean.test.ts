import { forecastFor, monthAt } from '../../../../test/support/forecasts';
import {
  FLAT_YEAR,
  LAWN_YEARS,
  variationsOf,
  YEARS,
} from '../../../../test/support/patterns';

const tag = (position, kind = 'pastPromo') => ({
  month: monthAt(position),
  kind,
  upliftPct: null,
});
const withEvents = (values, events, options = {}) =>
  forecastFor(values, { technique: 'sma', events, ...options });

it.each(Object.entries({ flat: FLAT_YEAR, ...YEARS }))(
  'gives a tagged spike in a %s year a lift, and no flag',
  (_, year) => {
    variationsOf(year, 36).forEach(({ values }, index) => {
      const position = index % 36;
      const spiked = values.with(position, 10 * values[position]);
      const { outliers, liftPct } = withEvents(spiked, [tag(position)]);
      expect(outliers.map(({ month }) => month)).not.toContain(
        monthAt(position),
      );
      expect(Math.abs(liftPct - 900)).toBeLessThan(200);
    });
  },
);

it.each([true, false])(
  'fits on the baseline with outlier correction %s',
  outlierCorrection => {
    const forecast = withEvents(FLAT_YEAR.with(11, 130), [tag(11)], {
      outlierCorrection,
    });
    expect(forecast.baselines).toEqual([{ month: '2023-12', corrected: 100 }]);
    expect(forecast.generated[0]).toBe(100);
  },
);

it('averages the lift over promotion months, once each, without special events', () => {
  const values = FLAT_YEAR.with(2, 150).with(5, 200).with(8, 0);
  const events = [tag(2), tag(2), tag(5, 'futurePromo'), tag(8, 'special')];
  const { liftPct, baselines } = withEvents(values, events);
  expect(liftPct).toBe(75);
  expect(baselines.map(({ corrected }) => corrected)).toEqual([100, 100, 100]);
});

it('skips the lift of a promotion in a month that is idle every year', () => {
  const year = LAWN_YEARS.fiveIdle;
  expect(
    withEvents([...year, ...year, ...year].with(12, 50), [tag(12)]),
  ).toMatchObject({
    baselines: [{ month: '2024-01', corrected: 0 }],
    liftPct: null,
  });
});

it('measures a promotion among scattered zeros against the other sales', () => {
  expect(withEvents([0, 5, 0, 0, 20, 0, 0, 5, 0, 5], [tag(4)]).liftPct).toBe(
    300,
  );
});

it('ignores an event whose month has no actual', () => {
  expect(
    withEvents(FLAT_YEAR.with(4, null), [tag(-3), tag(4), tag(12)]),
  ).toMatchObject({
    baselines: [],
    liftPct: null,
  });
});

it('keeps the actuals when every month is tagged', () => {
  const { generated, liftPct } = withEvents(
    [10, 20, 30],
    [tag(0), tag(1), tag(2)],
  );
  expect([generated[0], liftPct]).toEqual([20, null]);
});
