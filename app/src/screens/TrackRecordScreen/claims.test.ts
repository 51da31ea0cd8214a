import { monthsBetween, runToEnd } from '@monthcast/domain';
import { mean, sum } from 'es-toolkit';
import { checkerOf, forSeeds, numberIn } from '../../../../test/support/claims';
import { monthAt, requestFor } from '../../../../test/support/forecasts';
import { repeated } from '../../../../test/support/histories';
import { oddSeries } from '../../../../test/support/oddSeries';
import { YEARS } from '../../../../test/support/patterns';
import { TECHNIQUE_NAMES } from '../../config/labels';
import { forecastSteps, trackRecordSteps } from '../../forecast';
import { formatMonth } from '../../utils/formatDate';
import { contendersOf } from './contenders';
import {
  methodOf,
  verdictOf,
  whyAutoDiffers,
  whyTooFewScored,
  whyUnscored,
} from './wording';

const forecastOf = request => runToEnd(forecastSteps(request));
const recordOf = request => runToEnd(trackRecordSteps(request));

/** The months with a value, and what anyone can see is odd about each. */
const typedMonthsOf = request => {
  const { values, events } = request;
  const { outliers = [] } = forecastOf(request);
  const has = (list, at) => list.some(({ month }) => month === monthAt(at));
  return [...values.keys()]
    .filter(at => values[at] !== null)
    .map(at => ({
      month: monthAt(at),
      event: has(events, at),
      outlier: has(outliers, at),
      afterGap:
        !has([...events, ...outliers], at) &&
        [1, 2, 3].every(back => values[at - back] === null),
    }));
};

const isOrdinary = month => !month.event && !month.outlier && !month.afterGap;

const errorsOf = ({ months }) =>
  months
    .filter(month => !month.setAside)
    .map(({ forecast, actual }) => forecast - actual);

const expectNear = (said, exact, digit) =>
  expect(Math.abs(said - exact)).toBeLessThanOrEqual(digit + exact / 200);

const { check, unsaid } = checkerOf([
  [
    /^Missed by (under )?(\S+)(%| kg) on average, (.+)$/,
    ({ score }, under, figure, unit, lean) => {
      const errors = errorsOf(score);
      const missed = sum(errors.map(Math.abs));
      const sold = sum(
        score.months.map(month => (month.setAside ? 0 : month.actual)),
      );
      if (unit === '%') {
        expectNear(numberIn(figure), (100 * missed) / sold, under ? 0.1 : 0.05);
      } else {
        expectNear(numberIn(figure), missed / errors.length, 0.005);
      }
      expect(numberIn(figure)).toBeGreaterThan(0);
      const highShare = sum(errors.filter(error => error > 0)) / missed;
      const side = lean.match(/low|high|no clear/)[0];
      const [least, most] = {
        low: [0, 0.3],
        'no clear': [0.2, 0.8],
        high: [0.7, 1],
      }[side];
      expect(highShare).toBeGreaterThanOrEqual(least);
      expect(highShare).toBeLessThanOrEqual(most);
    },
  ],
  [
    /^Matched every scored month$/,
    ({ score }) => expect(mean(errorsOf(score).map(Math.abs))).toBeCloseTo(0),
  ],
  [
    /^No score yet for its season$/,
    ({ fit }) => expect(fit.seasonal).toBe(true),
  ],
  [
    /^Today: (SMA|Holt-Winters)( with a season)?$/,
    ({ fit }, name, season) =>
      expect([TECHNIQUE_NAMES[fit.technique], fit.seasonal]).toEqual([
        name,
        Boolean(season),
      ]),
  ],
  [
    /^Several models( with a season)?$/,
    ({ fit }, season) =>
      expect(fit).toMatchObject({
        technique: 'blend',
        seasonal: Boolean(season),
      }),
  ],
  [
    /^Window of (\d+) months$/,
    ({ fit }, count) => expect(fit.smaWindow).toBe(+count),
  ],
  [
    /^Alpha (\S+), beta ([\d.]+)(?:, gamma (\S+))?$/,
    ({ fit }, alpha, beta, gamma) =>
      expect(fit).toMatchObject({
        alpha: +alpha,
        beta: +beta,
        gamma: gamma ? +gamma : null,
      }),
  ],
  [
    /^A season is learnt from 24 months, and can be scored only on later ones\.$/,
    ({ typed, record }) =>
      expect(record.months[0].month <= typed[23].month).toBe(true),
  ],
  [
    /^That takes 30 months with a value, and this series has (2\d)\.$/,
    ({ typed }, count) => expect(typed).toHaveLength(+count),
  ],
  [
    /^Too few of those are free of events, outliers and gaps\.$/,
    ({ typed }) =>
      expect(typed.slice(-6).filter(isOrdinary).length).toBeLessThan(3),
  ],
  [
    /^Auto uses (\S+) today, but picked .+ while \1 kept the settings shown\.$/,
    ({ autoFit }, name) =>
      expect(TECHNIQUE_NAMES[autoFit.technique]).toBe(name),
  ],
  [
    /^Those are the ones that Auto fits with the scored months in view/,
    ({ request, record, autoFit }) => {
      const { settings } = record.techniques[autoFit.technique];
      expect(forecastOf({ ...request, settings }).fit).toEqual(autoFit);
    },
  ],
  [
    /^(\d+) months from (.+) to (.+) were forecast up to 3 months ahead, each from the months before it/,
    ({ request, record }, count, first, last) => {
      const { settings, score } = record.techniques.hw.score
        ? record.techniques.hw
        : record.techniques.sma;
      const names = score.months.map(({ month }) => formatMonth(month));
      expect([names.length, names[0], names.at(-1)]).toEqual([
        +count,
        first,
        last,
      ]);
      const { month, forecast } = score.months.at(-1);
      const at = monthsBetween(request.start, month);
      const shownThen = [0, 1, 2].map(back => {
        const then = forecastOf({
          ...request,
          settings,
          values: request.values.slice(0, at - back),
        });
        return then.generated.slice(0, 3)[
          monthsBetween(then.firstMonth, month)
        ];
      });
      expect(shownThen).toContain(forecast);
    },
  ],
  [
    /^Outliers and months with an event are shown but not scored\.$/,
    ({ typed, record }) => {
      const odd = typed
        .filter(month => !isOrdinary(month))
        .map(({ month }) => month);
      expect(record.months.map(({ setAside }) => setAside !== null)).toEqual(
        record.months.map(({ month }) => odd.includes(month)),
      );
    },
  ],
  [
    /^The yearly pattern was found anew each time\.$/,
    ({ request }) => expect(request.pattern).toBe('own'),
  ],
  [
    /^Every technique had the borrowed yearly pattern/,
    ({ request }) => expect(request.pattern).toHaveLength(12),
  ],
  [
    /^A track record needs 3 ordinary months among your last (\d+) with a value\.$/,
    ({ typed }, count) =>
      expect(typed.slice(-count).filter(isOrdinary).length).toBeLessThan(3),
  ],
  [
    /^Of those, (.+)\.$/,
    ({ typed, record }, reasons) => {
      const recent = typed.slice(-record.recentCount);
      const said = words => Number(reasons.match(`(\\d+) ${words}`)?.[1] ?? 0);
      expect(['had an event', '(is|are)', 'follow'].map(said)).toEqual(
        ['event', 'outlier', 'afterGap'].map(
          oddity => recent.filter(month => month[oddity]).length,
        ),
      );
    },
  ],
]);

const checkRows = (request, record) => {
  const rows = contendersOf(record, request.values);
  for (const { settings, caption, score } of rows) {
    const facts = settings
      ? {
          score: record.techniques[settings.technique].score,
          fit: forecastOf({ ...request, settings }).fit,
        }
      : { score: record.lastYear };
    check(verdictOf(score, 'kg'), facts);
    check(settings && caption, facts);
  }
  const misses = rows.map(({ score }) => score?.miss ?? Infinity);
  expect(misses.every((miss, at) => at === 0 || miss >= misses[at - 1])).toBe(
    true,
  );
  const chosen = Object.values(record.techniques)[request.values.length % 4];
  const { settings } = chosen;
  expect(
    recordOf({ ...request, settings }).techniques[settings.technique],
  ).toEqual(chosen);
};

const checkRecord = request => {
  const record = recordOf(request);
  const facts = { request, record, typed: typedMonthsOf(request) };
  if (record.status === 'tooFewMonths') {
    expect(facts.typed.length).toBeLessThan(record.needed);
  } else if (record.status === 'tooFewScored') {
    check(whyTooFewScored(record), facts);
  } else {
    const { settings } = record.techniques.auto;
    const autoFit = forecastOf({ ...request, settings }).fit;
    expect(record.techniques[request.settings.technique].settings).toEqual(
      request.settings,
    );
    checkRows(request, record);
    check(methodOf(record, request), facts);
    check(whyUnscored(record, request), facts);
    check(whyAutoDiffers(record), { ...facts, autoFit });
  }
};

/** Too rare to be left to chance: a season, and promotions where it is tested. */
const PROMOTED = requestFor(repeated(YEARS.retail, 30), {
  technique: 'hw',
  events: [26, 27, 28, 29].map(at => ({
    month: monthAt(at),
    kind: 'pastPromo',
    upliftPct: null,
  })),
});

it('says only what holds for the series and its past forecasts', () => {
  checkRecord(PROMOTED);
  forSeeds(300, seed => checkRecord(oddSeries(seed)));
  expect([...unsaid]).toEqual([]);
});
