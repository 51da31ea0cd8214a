import { TECHNIQUES, runToEnd } from '@monthcast/domain';
import {
  forecastFor,
  monthAt,
  requestFor,
} from '../../../../test/support/forecasts';
import { repeated, withNoise } from '../../../../test/support/histories';
import {
  FLAT_YEAR,
  LAWN_YEARS,
  YEARS,
} from '../../../../test/support/patterns';
import {
  blendOfferSteps,
  MIN_TRACK_RECORD_ACTUALS,
  trackRecordSteps,
} from '..';

const SHOP = withNoise(repeated(YEARS.retail, 40), 0.05);
const LINE = Array.from({ length: 12 }, (_, month) => 100 + 10 * month);

const recordOf = (values, options) =>
  runToEnd(trackRecordSteps(requestFor(values, options)));
const offerFor = (values, options) =>
  runToEnd(blendOfferSteps(requestFor(values, options)));
const replacing = (position, value) =>
  SHOP.map((one, at) => (at === position ? value : one));
const monthsOf = score => score.months.map(({ month }) => month);

describe('the track record', () => {
  it('starts at the minimum history, before last year can be copied', () => {
    expect(recordOf([])).toBeNull();
    expect(recordOf(SHOP.slice(0, MIN_TRACK_RECORD_ACTUALS - 1))).toBeNull();
    expect(
      recordOf(SHOP.slice(0, MIN_TRACK_RECORD_ACTUALS)).lastYear,
    ).toBeNull();
  });

  it('scores a worked example', () => {
    // A mean of three trails a line by 20, 30 and 40 over the next quarter.
    const { months, ...score } = recordOf(LINE).techniques.sma;
    expect(months.map(({ forecast }) => forecast)).toEqual([
      140, 140, 140, 170, 170, 170,
    ]);
    expect(score).toEqual({
      miss: 30,
      missPct: 3000 / 185,
      bias: -30,
      biasPct: -3000 / 185,
      lean: 'low',
    });
  });

  it.each([
    ['slightlyLow', LINE.map(value => 1000 + value)],
    ['slightlyHigh', LINE.map(value => 1000 - value)],
    ['high', LINE.map(value => 300 - value)],
    ['even', repeated([90, 100, 110], 12)],
    ['even', repeated([0.1], 12)],
  ])('finds a lean of %s', (lean, values) => {
    expect(recordOf(values).techniques.sma.lean).toBe(lean);
  });

  it.each(TECHNIQUES)(
    'shows what %s forecast from earlier months alone',
    technique => {
      // Only later months could tell that the step at month 33 is no outlier.
      const values = SHOP.map((value, at) => (at < 33 ? value : 3 * value));
      values[25] = null;
      const events = [{ month: monthAt(38), kind: 'special', upliftPct: 50 }];
      const { months } = recordOf(values, { events }).techniques[technique];
      expect(months.map(({ forecast }) => forecast)).toEqual(
        [28, 31, 34, 37].flatMap(origin =>
          forecastFor(values.slice(0, origin), { technique }).generated.slice(
            0,
            3,
          ),
        ),
      );
    },
  );

  it('copies last year for the same months', () => {
    const { lastYear, techniques } = recordOf(SHOP);
    expect(lastYear.months.map(({ forecast }) => forecast)).toEqual(
      SHOP.slice(16, 28),
    );
    expect(monthsOf(lastYear)).toEqual(monthsOf(techniques.auto));
  });

  it.each([30, 31, 32, 38])(
    'replays twelve actuals around a gap at %d',
    gap => {
      const positions = Array.from({ length: 13 }, (_, at) => 27 + at);
      expect(
        monthsOf(recordOf([...replacing(gap, null), null]).techniques.sma),
      ).toEqual(positions.filter(position => position !== gap).map(monthAt));
    },
  );

  it.each([
    ['event', [{ month: monthAt(32), kind: 'pastPromo', upliftPct: null }]],
    ['outlier', []],
  ])('shows an %s month without scoring it', (setAside, events) => {
    const { months, missPct } = recordOf(replacing(32, 1000), { events })
      .techniques.blend;
    expect(months[4]).toMatchObject({ actual: 1000, setAside });
    expect(missPct).toBeLessThan(6);
  });

  it("does not copy last year's promotion", () => {
    const events = [{ month: monthAt(20), kind: 'pastPromo', upliftPct: null }];
    expect(
      recordOf(replacing(20, 1000), { events }).lastYear.missPct,
    ).toBeLessThan(6);
  });

  it('is null when every recent month had an event', () => {
    const events = LINE.map((_, at) => ({
      month: monthAt(28 + at),
      kind: 'special',
      upliftPct: null,
    }));
    expect(recordOf(SHOP, { events })).toBeNull();
  });

  it('gives the miss in units alone where a month is 0', () => {
    const { sma } = recordOf(repeated(LAWN_YEARS.fiveIdle, 36)).techniques;
    expect(sma).toMatchObject({ missPct: null, biasPct: null });
    expect(sma.miss).toBeGreaterThan(0);
  });

  it.each([
    [23, 12, false],
    [24, 6, true],
    [30, 6, false],
    [34, 9, false],
  ])(
    'of %d months replays %d, keeping the season if it can',
    (count, replayed, beforeSeason) => {
      const record = recordOf(SHOP.slice(0, count));
      expect(record.techniques.hw.months).toHaveLength(replayed);
      expect(record.beforeSeason).toBe(beforeSeason);
    },
  );
});

describe('the offer of Blend', () => {
  it('gives both misses, as the track record has them', () => {
    const { techniques, blendOffer } = recordOf(SHOP, { technique: 'sma' });
    expect(offerFor(SHOP, { technique: 'sma' })).toEqual(blendOffer);
    expect(techniques.sma).toMatchObject(blendOffer.current);
    expect(techniques.blend).toMatchObject(blendOffer.blend);
  });

  it('waits for two years before it is made in place of Auto', () => {
    const values = LINE.map((_, month) => 900 * 0.8 ** month);
    const { auto, blend } = recordOf(values).techniques;
    expect(blend.miss).toBeLessThan(0.8 * auto.miss);
    expect([offerFor(values), recordOf(values).blendOffer]).toEqual([
      null,
      null,
    ]);
    expect(offerFor(values, { technique: 'sma' })).not.toBeNull();
  });

  it.each([
    ['Blend is in use', SHOP, 'blend'],
    ['the history is too short', LINE.slice(1), 'sma'],
    ['both are exact', repeated(YEARS.retail, 40), 'auto'],
    ['nothing has sold', repeated([0], 20), 'sma'],
    ['both only meet noise', withNoise(repeated(FLAT_YEAR, 40), 0.2), 'auto'],
    ['the gain is too small to see', LINE.map(value => 1e6 + value), 'sma'],
  ])('is not made when %s', (_, values, technique) => {
    expect(offerFor(values, { technique })).toBeNull();
  });
});
