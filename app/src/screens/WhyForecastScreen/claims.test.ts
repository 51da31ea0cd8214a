import { runToEnd } from '@monthcast/domain';
import { mean } from 'es-toolkit';
import { checkerOf, forSeeds, numberIn } from '../../../../test/support/claims';
import { monthAt } from '../../../../test/support/forecasts';
import { oddSeries } from '../../../../test/support/oddSeries';
import { explainSteps, forecastSteps } from '../../forecast';
import { formatMonth } from '../../utils/formatDate';
import { whyTextsOf } from './wording';

/** What anyone can read off the typed values and the forecast table. */
const factsOf = request => {
  const { values } = request;
  const forecast = runToEnd(forecastSteps(request));
  const corrected = [...forecast.outliers, ...forecast.baselines].map(
    ({ month }) => month,
  );
  const actuals = values.filter(value => value !== null);
  const hasValue = months => months.some(value => value !== null);
  return {
    ...request,
    ...forecast,
    actuals,
    corrected,
    uncorrected: values.filter(
      (value, at) => value !== null && !corrected.includes(monthAt(at)),
    ),
    gaps: [...values.keys()]
      .filter(
        at =>
          values[at] === null &&
          hasValue(values.slice(0, at)) &&
          hasValue(values.slice(at)),
      )
      .map(at => formatMonth(monthAt(at))),
    runs: actuals.map(Math.sign).join('').match(/1+/g) ?? [],
    // The last digit that the screen shows.
    digit: Math.min(0.01, Math.max(...actuals) / 100),
  };
};

const swingOf = values => Math.max(...values) - Math.min(...values);

/** A season would turn the forecast twice in each of its two years. */
const expectNoSeason = ({ generated, digit }) => {
  const moves = generated.slice(1).map((value, at) => value - generated[at]);
  const sides = moves.filter(move => Math.abs(move) > digit).map(Math.sign);
  expect(
    sides.filter((side, at) => side === -sides[at - 1]).length,
  ).toBeLessThan(3);
};

/** A month's value, and those before and after it, nearest first. */
const around = ({ values }, month) => {
  const at = values.findIndex((_, one) => formatMonth(monthAt(one)) === month);
  const [before, after] = [values.slice(0, at).reverse(), values.slice(at + 1)];
  return { at, value: values[at], before, after };
};

const ratioOf = (one, other) => Math.max(one / other, other / one);

const KEPT = '^(\\w+ \\d+) stands out but is no outlier, as';

const FLAT = '^This forecast is flat because';

const { check, unsaid } = checkerOf([
  [
    new RegExp(
      `${FLAT} every value so far is (0|the same)(, apart from the corrected months)?\\.$`,
    ),
    ({ actuals, uncorrected, corrected }, what, apart) => {
      const meant = apart ? uncorrected : actuals;
      expect(new Set(meant)).toEqual(new Set([what === '0' ? 0 : meant[0]]));
      expect(corrected.length > 0).toBe(Boolean(apart));
    },
  ],
  [
    new RegExp(`${FLAT} a moving average gives every future month the same`),
    ({ fit, generated }) =>
      expect([fit.technique, swingOf(generated)]).toEqual([
        'sma',
        expect.closeTo(0),
      ]),
  ],
  [
    new RegExp(`${FLAT} every future month comes out at 0 or less`),
    ({ generated }) => expect(Math.max(...generated)).toBeCloseTo(0, 6),
  ],
  [
    new RegExp(`${FLAT} it uses (next to )?no trend and (next to )?no season`),
    ({ generated, texts }, trend, season) => {
      expect([texts.trend !== '0', texts.effects !== null]).toEqual(
        [trend, season].map(Boolean),
      );
      expect(swingOf(generated)).toBeLessThan(generated[0] / 100);
    },
  ],
  [
    /^Of your (\d+) values, (\d+) (?:is|are) 0, and activity comes in (\d+) (?:scattered )?months?\.$/,
    ({ actuals, runs }, count, zeros, active) => {
      expect(actuals).toHaveLength(+count);
      expect(actuals.filter(value => value === 0)).toHaveLength(+zeros);
      expect(runs.join('')).toHaveLength(+active);
      expect(Math.min(...runs.map(run => run.length))).toBeLessThan(3);
    },
  ],
  [
    /^Of your (\d+) values, (\d+) (?:is|are) 0, and activity comes in (\d+) unbroken runs?\.$/,
    ({ actuals, runs }, count, zeros, runCount) => {
      expect(actuals.filter(value => value > 0)).toHaveLength(count - zeros);
      expect(runs).toHaveLength(+runCount);
    },
  ],
  [
    /^A season needs 24 months with a value, and this series has (\d+)\.$/,
    (facts, count) => {
      expect(facts.actuals).toHaveLength(+count);
      expect(+count).toBeLessThan(24);
      expectNoSeason(facts);
    },
  ],
  [
    /Tuning can give it a yearly pattern\.$/,
    ({ pattern, actuals }) =>
      expect([pattern, actuals.length < 24]).toEqual([undefined, true]),
  ],
  [
    /^A moving average has no season\.$/,
    ({ settings, generated }) =>
      expect([settings.technique, swingOf(generated)]).toEqual(['sma', 0]),
  ],
  [
    /^Seasonal is turned off in Tuning\.$/,
    facts => {
      expect([facts.settings.seasonal, facts.actuals.length >= 24]).toEqual([
        false,
        true,
      ]);
      expectNoSeason(facts);
    },
  ],
  [
    /^(Auto|Blend) found too little evidence of a season\.$/,
    (facts, name) => {
      expect(facts.settings).toMatchObject({
        technique: name.toLowerCase(),
        seasonal: true,
      });
      expect(facts.actuals.length).toBeGreaterThanOrEqual(24);
      expectNoSeason(facts);
    },
  ],
  [
    /^The season comes to 0 in every month\.$/,
    facts => {
      expect(facts.fit.seasonal).toBe(true);
      expectNoSeason(facts);
    },
  ],
  [
    /^The yearly pattern adds nothing to this level\.$/,
    ({ factors, texts, digit }) =>
      expect(swingOf(factors) * numberIn(texts.level)).toBeLessThanOrEqual(
        digit,
      ),
  ],
  [
    /^This is the series’ yearly pattern, (borrowed|found in its own months)\.$/,
    ({ pattern, factors, texts }, source) => {
      expect(Array.isArray(pattern)).toBe(source === 'borrowed');
      expect(texts.effects[factors.indexOf(Math.max(...factors))]).toBe(
        Math.max(...texts.effects),
      );
    },
  ],
  [
    /^None: every month is used as you entered it\.$/,
    ({ gaps, corrected }) => expect([...gaps, ...corrected]).toEqual([]),
  ],
  [
    /^(\w+ \d+) has no value, so it is filled in/,
    ({ gaps }, month) => expect(gaps).toEqual([month]),
  ],
  [
    /^(\d+) months from (.+) to (.+) have no value, so they are filled in/,
    ({ gaps }, count, first, last) =>
      expect([gaps.length, gaps[0], gaps.at(-1)]).toEqual([
        +count,
        first,
        last,
      ]),
  ],
  [
    new RegExp(`${KEPT} (.+)\\.$`),
    (facts, month, reason) => {
      const { at, value, before, after } = around(facts, month);
      const others = [...before, ...after].filter(other => other > 0);
      const otherYears = facts.values.filter(
        (other, one) => other > 0 && one !== at && (one - at) % 12 === 0,
      );
      const [previous, next] = [before, after].map(side =>
        side.find(other => other > 0),
      );
      expect(facts.corrected).not.toContain(monthAt(at));
      expect(others.some(other => ratioOf(value, other) > 2)).toBe(true);
      const holds = {
        'other months also jump to or from about this size':
          others.filter(other => ratioOf(value, other) <= 4).length >= 2,
        'it is next to a month of 0': before[0] === 0 || after[0] === 0,
        'the level lasts more than that one month':
          otherYears.length > 0 ||
          others.some(other => ratioOf(value, other) <= 1.5),
        'that month stood out in another year too': otherYears.length > 0,
        'it is part of a rise or fall': previous !== next,
        'no other year has an ordinary value for that month':
          otherYears.length <= facts.corrected.length,
      };
      expect(holds).toMatchObject({ [reason]: true });
    },
  ],
  [
    /^Outlier correction is turned off in Tuning\.$/,
    ({ settings }) => expect(settings.outlierCorrection).toBe(false),
  ],
]);

/** The level, trend and season on the screen lead to the forecast's numbers. */
const expectPartsToAddUp = ({
  texts,
  generated,
  firstMonth,
  fit,
  factors,
  digit,
}) => {
  const [level, trend] = [texts.level, texts.trend].map(numberIn);
  const effect = texts.effects?.[(Number(firstMonth.slice(5)) + 10) % 12] ?? 0;
  const adds = fit.technique === 'hw' && !factors;
  // A level near or below 0 is shown too roughly to calculate from.
  if (level > 25 * digit) {
    const inAYear = adds
      ? level + trend + effect
      : (level + trend) * (1 + effect / level);
    expect(Math.abs(generated[11] - Math.max(0, inAYear))).toBeLessThanOrEqual(
      0.02 * (level + Math.abs(trend) + Math.abs(effect)) + 2 * digit,
    );
  }
};

it('says only what holds for the series and its forecast', () => {
  forSeeds(1000, seed => {
    const request = oddSeries(seed);
    const explanation = runToEnd(explainSteps(request));
    if (explanation === null) {
      return;
    }
    const texts = whyTextsOf(explanation, request, false);
    const facts = { ...factsOf(request), texts };
    for (const text of [texts.flat, texts.season, texts.corrections]) {
      check(text, facts);
    }
    expectPartsToAddUp(facts);
    const swing = swingOf(facts.generated);
    expect(
      texts.flat
        ? swing <= mean(facts.generated) / 100 + facts.digit
        : swing > 0,
    ).toBe(true);
    expect(texts.corrections.includes('filled in')).toBe(facts.gaps.length > 0);
    expect(texts.level + texts.trend).not.toMatch(/0\.0{6}/);
  });
  expect([...unsaid]).toEqual([]);
});
