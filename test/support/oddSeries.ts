import { EVENT_KINDS, TECHNIQUES } from '@monthcast/domain';
import type { ForecastRequest } from '../../app/src/forecast';
import { seededRandom } from '../../dev/seededRandom';
import { monthAt, requestFor } from './forecasts';
import { LAWN_YEARS, YEARS } from './patterns';

type Shape = (month: number, months: number, chance: number) => number;

const SHAPES: Record<string, Shape> = {
  level: () => 100,
  idle: () => 0,
  growth: month => 100 + 9 * month,
  creep: month => 1e6 + month,
  decline: (month, months) => 10 * (months - month),
  step: (month, months) => (month < 0.6 * months ? 100 : 150),
  season: month => YEARS.retail[month % 12],
  idleSeason: month => LAWN_YEARS.fiveIdle[month % 12],
  oneSeason: month => LAWN_YEARS.fiveIdle[month] ?? 0,
  scattered: (_month, _months, chance) => (chance < 0.3 ? 4 : 0),
  spikes: (_month, _months, chance) => (chance < 0.08 ? 1000 : 100),
  fractions: month => YEARS.summer[month % 12] / 1e4,
};

const LENGTHS = [3, 4, 7, 11, 12, 14, 18, 23, 24, 26, 29, 30, 33, 40];
const BORROWED = YEARS.wave.map(value => value / 100);

/** A series of any shape, age and settings, the same for the same seed. */
export const oddSeries = (seed: number): ForecastRequest => {
  const random = seededRandom(seed * 7919);
  const pick = <Item>(items: readonly Item[]) =>
    items[Math.floor(random() * items.length)];
  const shape = pick(Object.values(SHAPES));
  const length = pick(LENGTHS);
  const noise = pick([0, 0, 0.03, 0.2]);
  const gapShare = pick([0, 0, 0, 0.05, 0.4]);
  const eventShare = pick([0, 0, 0, 0.1, 0.3, 0.85]);
  const values = Array.from({ length }, (_, month) =>
    random() < gapShare
      ? null
      : shape(month, length, random()) * (1 + noise * (2 * random() - 1)),
  );
  return requestFor(values, {
    technique: pick(TECHNIQUES),
    smaWindow: pick([2, 3, 12]),
    alpha: pick([0.01, 0.3, 0.9]),
    beta: pick([0.01, 0.05, 0.6]),
    seasonal: random() < 0.8,
    outlierCorrection: random() < 0.8,
    pattern: random() < 0.25 ? pick(['own', BORROWED] as const) : undefined,
    events: values.flatMap((_, at) =>
      random() < eventShare
        ? { month: monthAt(at), kind: pick(EVENT_KINDS), upliftPct: null }
        : [],
    ),
  });
};
