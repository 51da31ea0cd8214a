import { runToEnd } from '@monthcast/domain';
import { repeated, withNoise } from '../../../../test/support/histories';
import {
  FLAT_YEAR,
  LAWN_YEARS,
  YEARS,
} from '../../../../test/support/patterns';
import { replacementSteps } from './replacements';

const NOTHING = {
  outliers: new Map(),
  baselines: new Map(),
  exempt: new Map(),
};

const cleaned = (
  actuals,
  { tagged = [], intermittent = false, correction = true } = {},
) =>
  runToEnd(
    replacementSteps({ actuals, intermittent }, new Set(tagged), correction),
  );

describe('the months that were kept', () => {
  const highSpell = repeated([100], 20).with(5, 300).with(6, 310);

  it.each([
    ['lumpyDemand', [2, 6, 9], [1, 1, 340, 1, 1, 1, 510, 1, 1, 280, 1, 1]],
    ['besideZero', [6], [0, 0, 9, 9, 9, 9, 3, 0, 0]],
    ['levelShift', [5, 6], highSpell],
    ['seasonal', [3, 15], repeated(FLAT_YEAR.with(3, 300), 20)],
    ['trend', [0], [9400, 3100, 1650, 1080, 830, 710, 640, 590, 560]],
    ['noOtherYear', [15], repeated([100], 20).with(3, 3000).with(15, 300)],
  ])('are named for %s', (name, months, actuals) => {
    expect([...cleaned(actuals).exempt]).toEqual(
      months.map(month => [month, name]),
    );
  });

  it.each([
    ...Object.entries({ ...YEARS, ...LAWN_YEARS }).map(([name, year]) => [
      `the ${name} season`,
      withNoise(repeated(year, 36), 0.05),
    ]),
    ['a straight line', [10, 20, 30, 40, 50, 60, 70, 80, 90, 100]],
    ['a new level', [...FLAT_YEAR, 160, 150, 155]],
  ])('are none in %s', (_, actuals) => {
    expect(cleaned(actuals)).toEqual(NOTHING);
  });

  it('are none with outlier correction off', () => {
    expect(
      cleaned(highSpell, { tagged: [0], correction: false }).exempt.size,
    ).toBe(0);
  });
});

it.each([[[]], [[null]], [[5]], [[0]], [[null, 5, 0, 500, null]]])(
  'leaves too few values alone: %j',
  actuals => {
    expect(cleaned(actuals)).toEqual(NOTHING);
  },
);

it('keeps positions when the ends are empty', () => {
  const actuals = [null, null, ...FLAT_YEAR.with(0, 1000).with(11, 150), null];
  expect(cleaned(actuals, { tagged: [13] })).toEqual({
    ...NOTHING,
    outliers: new Map([[2, 100]]),
    baselines: new Map([[13, 100]]),
  });
});

it('measures a tagged order against the others, though its month never sold', () => {
  const actuals = repeated([0, 0, 5, 0, 0], 36).with(17, 50);
  const { baselines } = cleaned(actuals, { tagged: [17], intermittent: true });
  expect(baselines.get(17)).toBe(5);
});

it('invents no sale for a tagged zero among zeros', () => {
  const { baselines } = cleaned([40, 41, 39, 0, 0, 0], {
    tagged: [4],
    intermittent: true,
  });
  expect(baselines.get(4)).toBe(0);
});
