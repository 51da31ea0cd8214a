import { DEFAULT_SETTINGS, LIMITS } from '@monthcast/domain';
import type { Model } from '../model';
import { fitHoltWinters, smooth, startTrace } from '../techniques/holtWinters';
import { average, fitSma } from '../techniques/sma';
import { emptyTrace, type Trace } from '../techniques/trace';
import type { Objective } from './objective';
import type { Family } from './types';

/** A window, or else alpha, beta and perhaps gamma in hundredths. */
export type Point = readonly number[];

/** The values to try for one parameter, given its best value so far. */
export type Moves = (value: number) => readonly number[];

/** The models of one family for one history, each named by its parameters. */
export interface ModelSpace {
  /** Points of the grid to search from. The first wins when all fit alike. */
  starts: readonly Point[];
  grid: Moves;
  /** The refit's moves, coarsest first. */
  refinements: readonly Moves[];
  /** Filled in from the objective's first origin, and valid until the next call. */
  traceAt: (point: Point) => Trace;
  fitAt: (point: Point) => Model;
}

const between = (least: number, most: number, step: number): number[] =>
  Array.from(
    { length: Math.floor((most - least) / step) + 1 },
    (_, at) => least + at * step,
  );

const smaSpaceOf = ({ values, firstOrigin }: Objective): ModelSpace => {
  const trace = emptyTrace(values.length, false);
  const longest = Math.min(LIMITS.maxSmaWindow, values.length);
  const grid = () => between(LIMITS.minSmaWindow, longest, 1);
  return {
    starts: [[DEFAULT_SETTINGS.smaWindow]],
    grid,
    refinements: [grid],
    traceAt: point => average(values, trace, point[0], firstOrigin),
    fitAt: point => fitSma(values, point[0]),
  };
};

/** Step 0.1 from the sliders' minimum: from 0.1, a trend cannot hold still. */
const GRID = between(1, 99, 10);

/** Alpha and beta for a steady level, a turning trend, and one in between. */
const STARTS = [
  [31, 1],
  [91, 91],
  [51, 31],
];
const START_GAMMA = 41;

const STRIDES = [10, 5, 2, 1].map(
  (stride): Moves =>
    value =>
      [value - stride, value + stride].filter(
        moved => moved > 0 && moved < 100,
      ),
);

const smoothingAt = (point: Point) => ({
  alpha: point[0] / 100,
  beta: point[1] / 100,
  gamma: (point[2] ?? 0) / 100,
});

const holtWintersSpaceOf = (
  { values, seen, firstOrigin }: Objective,
  seasonal: boolean,
): ModelSpace => {
  const trace = startTrace(values, seasonal, seen);
  return {
    starts: seasonal ? STARTS.map(start => start.concat(START_GAMMA)) : STARTS,
    grid: () => GRID,
    refinements: STRIDES,
    traceAt: point => smooth(values, trace, smoothingAt(point), firstOrigin),
    fitAt: point => fitHoltWinters(values, seasonal, smoothingAt(point)),
  };
};

export const spaceOf = (family: Family, objective: Objective): ModelSpace =>
  family === 'sma'
    ? smaSpaceOf(objective)
    : holtWintersSpaceOf(objective, family === 'seasonal');
