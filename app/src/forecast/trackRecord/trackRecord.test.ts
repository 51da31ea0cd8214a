import { TECHNIQUES, runToEnd } from '@monthcast/domain';
import {
  forecastFor,
  monthAt,
  requestFor,
} from '../../../../test/support/forecasts';
import { repeated, withNoise } from '../../../../test/support/histories';
import {
  FLAT_YEAR,
  GROWTH,
  LAWN_YEARS,
  YEARS,
} from '../../../../test/support/patterns';
import { blendOfferSteps, trackRecordSteps } from '..';

const SHOP = withNoise(repeated(YEARS.retail, 40), 0.05);
const LINE = Array.from({ length: 12 }, (_, month) => 100 + 10 * month);

const recordOf = (values, options) =>
  runToEnd(trackRecordSteps(requestFor(values, options)));
const offerFor = (values, options) =>
  runToEnd(blendOfferSteps(requestFor(values, options)));
const replacing = (position, value) =>
  SHOP.map((one, at) => (at === position ? value : one));
const promotionsAt = (...positions) =>
  positions.map(at => ({
    month: monthAt(at),
    kind: 'pastPromo',
    upliftPct: null,
  }));
const monthsOf = score => score.months.map(({ month }) => month);

describe('the track record', () => {
  it('starts at the minimum history, before last year can be copied', () => {
    const tooFew = { status: 'tooFewMonths', needed: 12 };
    expect(recordOf([])).toEqual(tooFew);
    expect(recordOf(SHOP.slice(0, 11))).toEqual(tooFew);
    expect(recordOf(SHOP.slice(0, 12)).lastYear).toBeNull();
  });

  it('leaves a series a year to find its own pattern in', () => {
    expect(recordOf(SHOP.slice(0, 17), { pattern: 'own' }).needed).toBe(18);
    expect(
      recordOf(SHOP.slice(0, 18), { pattern: 'own' }).months[0].month,
    ).toBe(monthAt(12));
  });

  it('scores a worked example', () => {
    // A mean of three trails a line by 20, 30 and 40 over the next quarter.
    const { months, ...score } = recordOf(LINE).techniques.sma.score;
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
    expect(recordOf(values).techniques.sma.score.lean).toBe(lean);
  });

  it.each(TECHNIQUES)(
    'shows what %s forecast from earlier months alone',
    technique => {
      // Only later months could tell that the step at month 33 is no outlier.
      const values = SHOP.map((value, at) => (at < 33 ? value : 3 * value));
      values[25] = null;
      const events = [{ month: monthAt(38), kind: 'special', upliftPct: 50 }];
      const { months } = recordOf(values, { events, technique }).techniques[
        technique
      ].score;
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
    expect(monthsOf(lastYear)).toEqual(monthsOf(techniques.auto.score));
  });

  it.each([30, 31, 32, 38])(
    'replays twelve actuals around a gap at %d',
    gap => {
      const positions = Array.from({ length: 13 }, (_, at) => 27 + at);
      expect(
        monthsOf(
          recordOf([...replacing(gap, null), null]).techniques.sma.score,
        ),
      ).toEqual(positions.filter(position => position !== gap).map(monthAt));
    },
  );

  it.each([
    ['event', [{ month: monthAt(32), kind: 'pastPromo', upliftPct: null }]],
    ['outlier', []],
  ])('shows an %s month without scoring it', (setAside, events) => {
    const { months, missPct } = recordOf(replacing(32, 1000), { events })
      .techniques.blend.score;
    expect(months[4]).toMatchObject({ actual: 1000, setAside });
    expect(missPct).toBeLessThan(6);
  });

  it("does not copy last year's promotion", () => {
    const events = [{ month: monthAt(20), kind: 'pastPromo', upliftPct: null }];
    expect(
      recordOf(replacing(20, 1000), { events }).lastYear.missPct,
    ).toBeLessThan(6);
  });

  it.each([[GROWTH], [SHOP.slice(0, 30)]])(
    'goes back a year when four of the last six months had a promotion',
    values => {
      const events = promotionsAt(
        ...[1, 2, 3, 4].map(back => values.length - back),
      );
      const { months } = recordOf(values, { events });
      expect(months.filter(({ setAside }) => !setAside)).toHaveLength(8);
    },
  );

  it('counts what kept the recent months from being scored', () => {
    const events = promotionsAt(29, 30, 31, 33, 34, 35, 36, 37, 38, 39);
    expect(
      recordOf([...replacing(32, 1000), null, null, null, 96], { events }),
    ).toEqual({
      status: 'tooFewScored',
      recentCount: 12,
      eventCount: 10,
      outlierCount: 1,
      afterGapCount: 1,
    });
  });

  it('gives the miss in units alone where a month is 0', () => {
    const sma = recordOf(repeated(LAWN_YEARS.fiveIdle, 36)).techniques.sma
      .score;
    expect(sma).toMatchObject({ missPct: null, biasPct: null });
    expect(sma.miss).toBeGreaterThan(0);
  });

  it.each([
    [23, 12, true],
    [24, 12, false],
    [29, 12, false],
    [30, 6, true],
    [34, 9, true],
  ])(
    'of %d months replays %d, and scores a season only if it could be used',
    (count, replayed, scored) => {
      const { months, techniques } = recordOf(SHOP.slice(0, count), {
        technique: 'hw',
      });
      expect(months).toHaveLength(replayed);
      expect(techniques.hw.score !== null).toBe(scored);
      expect(techniques.sma.score).not.toBeNull();
    },
  );

  it.each([[GROWTH], [withNoise(repeated(FLAT_YEAR, 31), 0.1)], [SHOP]])(
    'keeps a row’s score when it is chosen, from any technique and again',
    values => {
      let record = recordOf(values);
      for (const technique of 'hw auto hw sma hw blend hw auto sma blend sma auto blend auto'.split(
        ' ',
      )) {
        const row = record.techniques[technique];
        record = recordOf(values, row.settings);
        expect(record.techniques[technique]).toEqual(row);
      }
    },
  );
});

describe('the offer of Blend', () => {
  it.each([true, false])(
    'gives both misses as the track record has them, with Seasonal %s',
    seasonal => {
      const options = { technique: 'sma', seasonal };
      const { sma, blend } = recordOf(SHOP, options).techniques;
      expect({ current: sma.score, blend: blend.score }).toMatchObject(
        offerFor(SHOP, options),
      );
    },
  );

  it.each([[undefined], ['own'], [repeated([1], 12)]])(
    'waits for two years before it is made in place of Auto, with the pattern %j',
    pattern => {
      const values = Array.from(
        { length: 23 },
        (_, month) => 900 * 0.9 ** month,
      );
      expect(offerFor(values, { pattern })).toBeNull();
    },
  );

  it('is made sooner in place of another technique', () => {
    expect(offerFor(LINE, { technique: 'sma' })).not.toBeNull();
  });

  it.each([
    ['Blend is in use', SHOP, 'blend'],
    ['the history is too short', LINE.slice(1), 'sma'],
    [
      'the replay was too early for the season',
      repeated(YEARS.retail, 24),
      'hw',
    ],
    ['both are exact', repeated(YEARS.retail, 40), 'auto'],
    ['nothing has sold', repeated([0], 20), 'sma'],
    ['both only meet noise', withNoise(repeated(FLAT_YEAR, 40), 0.2), 'auto'],
    ['the gain is too small to see', LINE.map(value => 1e6 + value), 'sma'],
  ])('is not made when %s', (_, values, technique) => {
    expect(offerFor(values, { technique })).toBeNull();
  });
});
