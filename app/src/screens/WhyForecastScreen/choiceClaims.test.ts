import { runToEnd } from '@monthcast/domain';
import { mean, meanBy, range } from 'es-toolkit';
import { checkerOf, forSeeds, numberIn } from '../../../../test/support/claims';
import { requestFor } from '../../../../test/support/forecasts';
import { repeated } from '../../../../test/support/histories';
import { oddSeries } from '../../../../test/support/oddSeries';
import { explainSteps } from '../../forecast';
import { choiceTextsOf } from './choiceWording';

const nameOf = ({ technique, seasonal }) =>
  technique === 'sma'
    ? 'SMA'
    : `Holt-Winters ${seasonal ? 'with' : 'without'} a season`;

/** A moving average's miss, worked out from the sentence alone. */
const smaMissOf = (values, window, scored, hidden) => {
  const first = values.length - scored;
  return meanBy(range(first, values.length), month =>
    meanBy(range(first, Math.min(month, values.length - hidden) + 1), seen =>
      Math.abs(values[month] - mean(values.slice(0, seen).slice(-window))),
    ),
  );
};

const contendersOf = ({ reason, trial }) => {
  const passedOver = /passed over (.+), whose/.exec(reason)?.[1].split(' and ');
  return trial.rows
    .filter(({ name }) => !passedOver?.includes(name))
    .map(({ miss }) => numberIn(miss));
};

const chosenMissOf = ({ trial }) =>
  numberIn(trial.rows.find(row => row.chosen).miss);

const { check, unsaid } = checkerOf([
  [
    /^(With the yearly pattern taken out, )?Auto had each model forecast your last (\d+) months, starting only from months before the last (\d+|one)\.$/,
    (
      { pattern, values, outliers, baselines, trial },
      takenOut,
      scored,
      last,
    ) => {
      expect(Boolean(takenOut)).toBe(Boolean(pattern));
      if (
        !pattern &&
        !values.includes(null) &&
        outliers.length + baselines.length === 0
      ) {
        const hidden = last === 'one' ? 1 : +last;
        const shown = numberIn(trial.rows[0].miss);
        const gaps = range(2, 13).map(window =>
          Math.abs(shown - smaMissOf(values, window, +scored, hidden)),
        );
        expect(Math.min(...gaps)).toBeLessThanOrEqual(0.01 * shown + 0.01);
      }
    },
  ],
  [
    /^Auto passed over (.+), whose next year would stray/,
    (facts, names) => {
      for (const name of names.split(' and ')) {
        const { miss, chosen } = facts.trial.rows.find(
          row => row.name === name,
        );
        expect([chosen, numberIn(miss) <= chosenMissOf(facts)]).toEqual([
          false,
          true,
        ]);
      }
    },
  ],
  [
    /^(?:Of the rest, )?(.+) (missed by least|missed by least, though only just|did as well as any, and is the simplest)\.$/,
    (facts, name, verdict) => {
      expect(name).toBe(nameOf(facts.fit));
      const asLow = contendersOf(facts).filter(
        miss => miss <= chosenMissOf(facts),
      );
      expect(Math.min(...asLow)).toBe(chosenMissOf(facts));
      expect(asLow.length === 1).toBe(verdict === 'missed by least');
    },
  ],
  [/^(.+) stays closest\.$/, ({ fit }, name) => expect(name).toBe(nameOf(fit))],
  [
    /^SMA stays, as many months are 0 and no (?:other )?model was 10% better\.$/,
    facts => {
      const actuals = facts.values.filter(value => value !== null);
      expect(meanBy(actuals, value => Number(value === 0))).toBeGreaterThan(
        0.3,
      );
      expect(facts.fit.technique).toBe('sma');
      expect(Math.min(...contendersOf(facts))).toBeGreaterThan(
        0.89 * chosenMissOf(facts) - 0.01,
      );
    },
  ],
]);

it("says only what holds of Auto's trial", () => {
  forSeeds(600, seed => {
    const odd = oddSeries(seed);
    const request = {
      ...odd,
      settings: { ...odd.settings, technique: 'auto' },
    };
    const explanation = runToEnd(explainSteps(request));
    if (explanation !== null) {
      const texts = choiceTextsOf(explanation, request);
      check(texts.reason, { ...request, ...explanation, ...texts });
    }
  });
  expect([...unsaid]).toEqual([]);
});

it('names all the months that were scored, and not only those held out', () => {
  const values = [...repeated([100], 14), ...repeated([150], 10)];
  const request = requestFor(values);
  const { trial } = choiceTextsOf(runToEnd(explainSteps(request)), request);
  expect(trial.heading).toBe('Average miss in those 12 months');
  expect(numberIn(trial.rows[0].miss)).toBeCloseTo(
    smaMissOf(values, 2, 12, 6),
    1,
  );
});
