import { seededRandom } from '../../../dev/seededRandom';
import { forecastFor } from '../../../test/support/forecasts';
import { totalOf } from '../../../test/support/histories';

const HISTORIES = 100;
const random = seededRandom(27);
const between = (low, high) => low + (high - low) * random();
const whole = (low, high) => Math.floor(between(low, high + 1));
const months = (length, noise, valueAt) =>
  Array.from({ length }, (_, at) => valueAt(at) * (1 + noise * between(-1, 1)));

const eachMonth = (low, high) => year =>
  year.every(value => value >= low && value <= high);
const inTotal = (low, high) => year =>
  totalOf(year) >= low && totalOf(year) <= high;

// Each kind makes a history and a test of its next year. The bounds are
// model-labelled judgements of what a shop owner would accept.
const KINDS = {
  'a history that ends on its peak': () => {
    const [length, peak, shoulder] = [
      whole(10, 23),
      between(0.5, 1.8),
      between(0.15, 0.45),
    ];
    const values = months(
      length,
      0.05,
      at => 100 * (1 + peak * shoulder ** ((length - 1 - at) % 12)),
    );
    const year = (12 * totalOf(values.slice(-12))) / Math.min(12, length);
    return [values, inTotal(0.85 * year, 1.3 * year)];
  },
  'a launch that has settled': () => {
    const [height, decay] = [between(4, 20), between(0.3, 0.55)];
    const values = months(
      whole(8, 16),
      0.03,
      at => 500 * (1 + height * decay ** at),
    );
    return [values, eachMonth(0.5 * values.at(-1), 1.3 * values.at(-1))];
  },
  'a fixed bill that changed once': () => {
    const [before, now] = [whole(3, 40), 4200 + 50 * whole(-10, 20)];
    const values = months(before + whole(2, 30), 0, at =>
      at < before ? 4200 : now,
    );
    return [values, eachMonth(now - 1, now + 1)];
  },
  'a step to a new level': () => {
    const [before, now] = [
      whole(5, 30),
      random() < 0.5 ? between(75, 125) : between(20, 32),
    ];
    const values = months(before + whole(3, 14), 0.04, at =>
      at < before ? 50 : now,
    );
    return [values, eachMonth(0.85 * now, 1.15 * now)];
  },
  'growth that has levelled off': () => {
    const growing = whole(5, 12);
    const values = months(
      growing + whole(5, 9),
      0.03,
      at => 100 + 400 * Math.min(1, at / growing),
    );
    return [values, eachMonth(400, 680)];
  },
  'a decline that is over': () => {
    const falling = whole(5, 12);
    const values = months(
      falling + whole(5, 9),
      0.03,
      at => 900 - 600 * Math.min(1, at / falling),
    );
    return [values, eachMonth(180, 400)];
  },
  'a bad spell that has passed': () => {
    const [before, spell, depth] = [
      whole(3, 20),
      whole(6, 10),
      between(0.5, 0.85),
    ];
    const values = months(before + spell + whole(4, 6), 0.05, at => {
      const share = Math.min(1, Math.max(0, (at + 1 - before) / (spell + 1)));
      return 900 * (1 - depth * Math.sin(Math.PI * share));
    });
    return [values, inTotal(6000, 11_800)];
  },
  'a product that has died': () => {
    const values = [...months(whole(4, 30), 0.06, () => 390), 300, 120, 30, 4];
    return [values.concat(months(whole(6, 10), 0, () => 0)), eachMonth(0, 10)];
  },
  'a spike of two months in one year of three': () => {
    const [length, height] = [whole(36, 44), between(400, 1000)];
    const first = whole(2, length - 6);
    const values = months(length, 0.04, at =>
      at === first || at === first + 1 ? height : 100,
    );
    return [values, eachMonth(80, 200)];
  },
  'large orders among near-zeros': () => {
    const [idle, every] = [[0.01, 0.1, 1][whole(0, 2)], whole(3, 5)];
    let next = whole(1, 3);
    const values = months(whole(20, 40), 0, at => {
      if (at < next) {
        return idle;
      }
      next += every + whole(0, 2);
      return between(280, 510);
    });
    const year = (12 * totalOf(values)) / values.length;
    const lastYear = totalOf(values.slice(-12));
    return [values, inTotal(0.6 * Math.min(year, lastYear), 1.6 * year)];
  },
  'a few months of noise': () => [
    months(whole(3, 8), 0.1, () => 100),
    eachMonth(65, 140),
  ],
};

const nextYearOf = (values, technique) =>
  forecastFor(values, { technique }).generated.slice(0, 12);

describe.each(Object.entries(KINDS))('%s', (_, make) => {
  const histories = Array.from({ length: HISTORIES }, make);

  it.each(['auto', 'blend'])('has a sensible forecast under %s', technique => {
    const silly = histories.filter(
      ([values, holds]) => !holds(nextYearOf(values, technique)),
    );
    expect(silly.map(([values]) => values.map(Math.round).join())).toEqual([]);
  });
});

it.each([...new Array(12).keys()])(
  'Auto keeps a twofold peak in month %i of two noisy years, 95 times in 100',
  peak => {
    const kept = Array.from({ length: HISTORIES }, () => {
      const length = whole(24, 26);
      const values = months(
        length,
        0.12,
        at => (at % 12 === peak ? 200 : 100) * 1.1 ** (at / 12),
      );
      const year = nextYearOf(values, 'auto');
      const [atPeak] = year.splice((peak + 36 - length) % 12, 1);
      return atPeak > (1.5 * totalOf(year)) / 11;
    });
    expect(kept.filter(Boolean).length).toBeGreaterThanOrEqual(95);
  },
);
