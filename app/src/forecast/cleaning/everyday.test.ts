import { runToEnd } from '@monthcast/domain';
import { seededRandom } from '../../../../dev/seededRandom';
import { requestFor } from '../../../../test/support/forecasts';
import { LAWN_YEARS, YEARS } from '../../../../test/support/patterns';
import { historyOf } from '../history';
import { meanOf } from '../numbers';
import { replacementSteps } from './replacements';

const VARIATIONS = 400;

const cleaned = (values, tagged = []) =>
  runToEnd(
    replacementSteps(historyOf(requestFor(values)), new Set(tagged), true),
  );
const flaggedIn = values => [...cleaned(values).outliers.keys()];

const monthsOf = (length, valueAt) =>
  Array.from({ length }, (_, month) => valueAt(month));

/** The share of seeded variations for which `holds` is false. */
const failingShare = holds => {
  const random = seededRandom(7);
  const between = (low, high) => low + (high - low) * random();
  const whole = (low, high) => Math.floor(between(low, high + 1));
  const draw = {
    between,
    whole,
    oneOf: (...choices) => choices[whole(0, choices.length - 1)],
    noise: share => between(1 - share, 1 + share),
  };
  return meanOf(monthsOf(VARIATIONS, () => Number(!holds(draw))));
};

const ordersAmong = (smallAt, { whole }) => {
  let next = whole(0, 4);
  return monthsOf(whole(18, 60), month => {
    if (month < next) {
      return smallAt();
    }
    next += whole(1, 6);
    return whole(200, 700);
  });
};

const ordersAmongNearZeros = draw => {
  const nearZero = draw.oneOf(0.01, 0.1, 1);
  return ordersAmong(() => nearZero, draw);
};

const quarterlyBill = ({ between, noise, oneOf, whole }) => {
  const [first, bill, share] = [whole(0, 2), between(3, 40), oneOf(0, 0.1)];
  return monthsOf(
    whole(12, 48),
    month => (month % 3 === first ? bill : 1) * 40 * noise(share),
  );
};

const regularSeries = ({ between, noise, whole }) => {
  const wobble = between(0.02, 0.04);
  return monthsOf(
    whole(6, 60),
    () => 500 * noise(whole(0, 4) ? 0.003 : wobble),
  );
};

const LAUNCH = [9400, 3100, 1650, 1080, 830, 710, 640, 590, 560];
const RECOVERY = [
  900, 940, 880, 700, 520, 430, 480, 620, 760, 800, 820, 790, 520, 480, 430,
  290, 170, 130, 160, 300, 640, 860, 900, 880, 930, 960,
];

const ORDINARY = {
  'orders among near-zeros': ordersAmongNearZeros,
  'orders among small sales': draw => ordersAmong(() => draw.whole(1, 3), draw),
  'orders among zeros and small sales': draw =>
    ordersAmong(() => draw.oneOf(0, 0, 1, 2, 3), draw),
  'a quarterly bill on a small base': quarterlyBill,
  'a regular series with a wobble': regularSeries,
  'straight growth': ({ between, noise, whole }) => {
    const first = between(2, 200);
    return monthsOf(whole(4, 48), month => (first + 10 * month) * noise(0.02));
  },
  'compound growth': ({ between, noise, whole }) => {
    const rate = between(1.01, 1.4);
    return monthsOf(whole(4, 48), month => rate ** month * noise(0.02));
  },
  'a season whose small months grow faster': ({ between, oneOf, whole }) => {
    const year = oneOf(LAWN_YEARS.threeIdle, LAWN_YEARS.fiveIdle, YEARS.summer);
    const [first, rate, extra] = [whole(0, 11), between(1, 1.1), between(0, 2)];
    return monthsOf(whole(24, 48), month => {
      const value = year[(first + month) % 12];
      const years = Math.floor((first + month) / 12);
      return value && value * rate ** years + extra * years;
    });
  },
  'a fixed bill with one rise': ({ between, whole }) => {
    const length = whole(6, 48);
    const [from, rise] = [whole(2, length - 2), between(1.02, 2)];
    return monthsOf(length, month => 4200 * (month < from ? 1 : rise));
  },
  'a launch that settles': ({ between, noise, whole }) => {
    const steepness = between(0.5, 1.2);
    return monthsOf(
      whole(4, 40),
      month => (LAUNCH[month] ?? 550) ** steepness * noise(0.03),
    );
  },
  'a recovery from a bad year': ({ noise, whole }) =>
    RECOVERY.slice(whole(0, 2), whole(22, 26)).map(one => one * noise(0.03)),
};

it.each(Object.entries(ORDINARY))('flags nothing in %s', (_, historyFrom) => {
  const share = failingShare(draw => {
    const unit = draw.oneOf(0.001, 1, 370);
    return flaggedIn(historyFrom(draw).map(one => one * unit)).length === 0;
  });
  expect(share).toBe(0);
});

it('keeps a twofold peak seen twice, in any month of a noisy history', () => {
  for (let peak = 0; peak < 12; peak++) {
    const share = failingShare(({ noise, whole }) => {
      const values = monthsOf(
        whole(24, 26),
        month =>
          (month % 12 === peak ? 200 : 100) * 1.1 ** (month / 12) * noise(0.12),
      );
      return flaggedIn(values).every(month => month % 12 !== peak);
    });
    expect(share).toBeLessThan(0.005);
  }
});

it.each([
  ['a regular series', regularSeries],
  ['orders among near-zeros', ordersAmongNearZeros],
  ['a quarterly bill', quarterlyBill],
])('finds one or two typing slips in %s, and no more', (_, historyFrom) => {
  const share = failingShare(draw => {
    const values = historyFrom(draw);
    const large = [...values.keys()].filter(
      month => values[month] > Math.max(...values) / 2,
    );
    const [one, other] = [draw.oneOf(...large), draw.oneOf(...large)];
    // Side by side two slips are a level, and whole years apart a season.
    const apart = other > one + 1 && (other - one) % 12 !== 0;
    const slips = apart && large.length > 5 ? [one, other] : [one];
    slips.forEach(month => {
      values[month] *= 10 ** draw.whole(1, 6);
    });
    return String(flaggedIn(values)) === String(slips);
  });
  // A slip on one of very few orders leaves too few to tell them from slips.
  expect(share).toBeLessThan(0.03);
});

describe.each([1, 2, 3, 4])('%i promotions at the end of a trend', count => {
  const errorOf = trend => {
    const tagged = [...trend.keys()].slice(-count);
    const { baselines } = cleaned(
      trend.map((value, month) => value * (tagged.includes(month) ? 1.2 : 1)),
      tagged,
    );
    return Math.abs(
      meanOf(tagged.map(month => baselines.get(month) / trend[month])) - 1,
    );
  };

  it('keep the trend under them', () => {
    const growth = [
      105, 108, 121, 129, 140, 148, 159, 170, 185, 191, 199, 207, 222, 217, 240,
      259, 268, 269, 275, 293, 291, 306, 321, 330,
    ];
    expect(errorOf(growth)).toBeLessThan(0.03);
  });

  it('keep it at any slope and length', () => {
    const share = failingShare(({ between, noise, whole }) => {
      const slope = between(-1.5, 15);
      const trend = monthsOf(
        whole(12, 40),
        month => (100 + slope * month) * noise(0.03),
      );
      return errorOf(trend) < 0.05;
    });
    expect(share).toBeLessThan(0.05);
  });
});
