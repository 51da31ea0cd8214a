import { DEFAULT_SETTINGS, LIMITS } from '@monthcast/domain';
import type { Model } from '../model';
import { middleOf } from '../numbers';
import { fitHoltWinters, smooth, startTrace } from '../techniques/holtWinters';
import { average, fitSma } from '../techniques/sma';
import { emptyTrace, type Trace } from '../techniques/trace';
import type { Objective } from './objective';
import type { Family } from './types';

/** A window, or else alpha, beta and perhaps gamma in hundredths. */
export type Point = readonly number[];

/** The points to try next, given the best so far. */
type Moves = (centre: Point) => Point[];

export type Stage = readonly Moves[];

/** The models of one family for one history, each named by its parameters. */
export interface ModelSpace {
  /** Points of the grid to search from. The first wins when all fit alike. */
  starts: readonly Point[];
  /** For each parameter, the moves to all its values on the grid. */
  grid: Stage;
  /** The refit's stages, coarsest first. */
  refinements: readonly Stage[];
  /** Filled in from the objective's first origin, and valid until the next call. */
  traceAt: (point: Point) => Trace;
  fitAt: (point: Point) => Model;
}

const between = (least: number, most: number, step: number): number[] =>
  Array.from(
    { length: Math.floor((most - least) / step) + 1 },
    (_, at) => least + at * step,
  );

const along =
  (axis: number, values: readonly number[]): Moves =>
  centre =>
    values.map(value => {
      const point = centre.slice();
      point[axis] = value;
      return point;
    });

const smaSpaceOf = ({ values, firstOrigin }: Objective): ModelSpace => {
  const trace = emptyTrace(values.length, false);
  const longest = Math.min(LIMITS.maxSmaWindow, values.length);
  const grid = [along(0, between(LIMITS.minSmaWindow, longest, 1))];
  return {
    starts: [[DEFAULT_SETTINGS.smaWindow]],
    grid,
    refinements: [grid],
    traceAt: point => average(values, trace, point[0], firstOrigin),
    fitAt: point => fitSma(values, point[0]),
  };
};

/** Step 0.1 from the sliders' minimum: from 0.1, a trend cannot hold still. */
const GRID = [0, 1, 2].map(axis => along(axis, between(1, 99, 10)));

/** Alpha and beta for a steady level, a turning trend, and one in between. */
const STARTS = [
  [31, 1],
  [91, 91],
  [51, 31],
];
const START_GAMMA = 41;

/** Alpha and beta both feed the trend, so they also move against each other. */
const DIRECTIONS = [
  [1, 0, 0],
  [-1, 0, 0],
  [0, 1, 0],
  [0, -1, 0],
  [0, 0, 1],
  [0, 0, -1],
  [1, -1, 0],
  [-1, 1, 0],
];

const STRIDES = [10, 3, 1].map((stride): Stage => [
  centre =>
    DIRECTIONS.map(direction =>
      centre.map((value, axis) =>
        middleOf(1, value + stride * direction[axis], 99),
      ),
    ),
]);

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
    grid: seasonal ? GRID : GRID.slice(0, 2),
    refinements: STRIDES,
    traceAt: point => smooth(values, trace, smoothingAt(point), firstOrigin),
    fitAt: point => fitHoltWinters(values, seasonal, smoothingAt(point)),
  };
};

export const spaceOf = (family: Family, objective: Objective): ModelSpace =>
  family === 'sma'
    ? smaSpaceOf(objective)
    : holtWintersSpaceOf(objective, family === 'seasonal');
