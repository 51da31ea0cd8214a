import { seededRandom } from '../../dev/seededRandom';

/** Years that people type when they try a forecaster out, January first. */
export const YEARS = {
  retail: [80, 76, 91, 95, 99, 104, 101, 96, 100, 111, 139, 262],
  wave: [100, 115, 126, 130, 126, 115, 100, 85, 74, 70, 74, 85],
  summer: [50, 60, 80, 100, 130, 160, 180, 170, 130, 100, 70, 55],
  ramp: [45, 55, 65, 75, 85, 95, 105, 115, 125, 135, 145, 155],
  holidays: [80, 80, 80, 80, 80, 160, 160, 160, 80, 80, 80, 80],
  onePeak: [100, 100, 100, 100, 100, 100, 100, 100, 100, 100, 100, 200],
};

export const FLAT_YEAR = new Array<number>(12).fill(100);

export const LAWN_YEARS = {
  fiveIdle: [0, 0, 0, 90, 160, 205, 215, 195, 145, 75, 0, 0],
  threeIdle: [0, 0, 35, 90, 160, 205, 215, 195, 145, 75, 30, 0],
  oneIdle: [0, 40, 70, 90, 160, 205, 215, 195, 145, 75, 60, 30],
  flatFee: [0, 0, 100, 100, 100, 100, 100, 100, 100, 100, 100, 0],
};

const TRENDS: ((value: number, month: number) => number)[] = [
  value => value,
  (value, month) => value + 2 * month,
  (value, month) => value * (1 + 0.01 * month),
  (value, month) => value * (1 - 0.005 * month),
];

interface Variation {
  values: number[];
  /** The following year, without noise. */
  next: number[];
  noise: number;
}

/** A year repeated: exact or noisy, with or without a trend, from any season. */
export const variationsOf = (year: number[], months: number): Variation[] => {
  const random = seededRandom(months);
  return [0, 3, 7, 10].flatMap(first =>
    TRENDS.flatMap(trend => {
      const exact = Array.from({ length: months + 12 }, (_, month) => {
        const value = year[(first + month) % 12];
        return value === 0 ? 0 : trend(value, month);
      });
      return [0, 0.02, 0.05].map(noise => ({
        values: exact
          .slice(0, months)
          .map(value => Math.round(value * (1 + noise * (2 * random() - 1)))),
        next: exact.slice(months),
        noise,
      }));
    }),
  );
};

/** Two years of steady growth, with no season. */
export const GROWTH = [
  105, 108, 121, 129, 140, 148, 159, 170, 185, 191, 199, 207, 222, 217, 240,
  259, 268, 269, 275, 293, 291, 306, 321, 330,
];
