import { LIMITS, TECHNIQUES } from '@monthcast/domain';
import {
  forecastFor,
  monthAt,
  planFor,
} from '../../../../test/support/forecasts';
import { variationsOf, YEARS } from '../../../../test/support/patterns';

const FLAT = forecastFor([100, 100, 100]);
const event = (kind, upliftPct, month = '2023-04') => ({
  month,
  kind,
  upliftPct,
});
const firstRow = (events, liftPct = null) =>
  planFor({ ...FLAT, liftPct }, { events }).rows[0];

it('lists the horizon and totals its final values', () => {
  const events = [event('futurePromo', 50)];
  expect(planFor(FLAT, { horizon: 2, events })).toMatchObject({
    rows: [
      { month: '2023-04', generated: 100, upliftPct: 50, final: 150 },
      { month: '2023-05', generated: 100, upliftPct: null, final: 100 },
    ],
    total: 250,
  });
});

it.each(TECHNIQUES)(
  'makes a 20%% promotion 1.2 × generated under %s',
  technique => {
    const { values } = variationsOf(YEARS.retail, 30).at(-1);
    const events = [event('futurePromo', 20, monthAt(32))];
    const generated = forecastFor(values, { technique }).generated[2];
    const { rows } = planFor(forecastFor(values, { technique, events }), {
      events,
    });
    expect(rows[2]).toMatchObject({ generated, final: generated * 1.2 });
  },
);

it('multiplies several events in one month', () => {
  const events = [event('futurePromo', 100), event('special', -25)];
  expect(firstRow(events)).toMatchObject({ upliftPct: 50, final: 150 });
});

it('gives a promotion with no uplift the average past lift, if any', () => {
  const events = [event('futurePromo', null)];
  expect(firstRow(events, 50).final).toBe(150);
  expect(firstRow(events)).toMatchObject({ upliftPct: null, final: 100 });
});

it('applies the average lift once in a month, beside any typed uplift', () => {
  const events = [event('futurePromo', null), event('futurePromo', null)];
  expect(firstRow(events, 50).final).toBe(150);
  expect(firstRow([event('futurePromo', 20), ...events], 50).final).toBe(180);
});

it('keeps a month of the most and largest uplifts within the limits', () => {
  const events = Array(LIMITS.eventsPerSeries).fill(
    event('futurePromo', LIMITS.maxUpliftPct),
  );
  expect(firstRow(events).final).toBe(100_100);
  expect(firstRow(events.with(-1, event('special', -100))).final).toBe(0);
});

it('takes a typed uplift of 0 over the past lift', () => {
  expect(firstRow([event('futurePromo', 0)], 50).final).toBe(100);
});

it('applies only a typed uplift to a special event', () => {
  expect(firstRow([event('special', null)], 50).final).toBe(100);
  expect(firstRow([event('special', -100)], 50).final).toBe(0);
});

it('puts an override, even 0, ahead of an uplift', () => {
  const events = [event('futurePromo', 20)];
  expect(planFor(FLAT, { events, overrideFor: () => 0 }).total).toBe(0);
});

it.each([8, 24, 36])(
  'keeps an override when alpha changes, with %i months',
  months => {
    const overrideFor = month => (month === monthAt(months) ? 500 : null);
    const inexact = variationsOf(YEARS.summer, months).filter(
      ({ values }) => !forecastFor(values, { technique: 'hw' }).fit.exact,
    );
    expect(inexact.length).toBeGreaterThan(40);
    for (const { values } of inexact) {
      const [before, after] = [0.2, 0.7].map(alpha =>
        planFor(forecastFor(values, { technique: 'hw', alpha }), {
          overrideFor,
        }),
      );
      const kept = after.rows.filter(
        (row, at) => row.final === before.rows[at].final,
      );
      expect(kept).toMatchObject([{ month: monthAt(months), final: 500 }]);
    }
  },
);
