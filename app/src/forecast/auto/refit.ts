import type { Steps } from '@monthcast/domain';
import { PERIOD } from '../constants';
import { lineOf } from '../line';
import type { Model } from '../model';
import { roundingErrorOf } from '../numbers';
import {
  fitHoltWinters,
  smooth,
  type Smoothing,
  startTrace,
} from '../techniques/holtWinters';
import { fitSma, SMA_WINDOWS, smaTrace } from '../techniques/sma';
import { refitError } from './refitError';

const USUAL_ALPHA = 0.3;

/** A little above the gamma that weighs every year of the history alike. */
const usualGammaFor = (months: number) => 0.2 + PERIOD / months;

/**
 * A few dozen months cannot pin three parameters down, so the error of unusual
 * values is multiplied by a penalty. A high beta is penalised the most.
 */
const smoothingPenalty = (
  { alpha, beta, gamma }: Smoothing,
  usualGamma: number,
  betaPenalty: number,
) =>
  1 +
  0.3 * (alpha - USUAL_ALPHA) ** 2 +
  betaPenalty * Math.sqrt(beta) +
  (gamma - usualGamma) ** 2;

/** In a short history a few rises are often chance, unless they lie on a line. */
const betaPenaltyOf = (values: readonly number[]) =>
  0.5 + (PERIOD / values.length) * (1 - lineOf(values).credibility);

const windowPenalty = (window: number) => 1 + 0.3 / window;

/** Alpha, beta and gamma in hundredths, the sliders' own step. */
type Point = readonly number[];

const smoothingAt = (point: Point): Smoothing => ({
  alpha: point[0] / 100,
  beta: point[1] / 100,
  gamma: point[2] / 100,
});

/** The usual values come first, so that they win when all fit alike. */
const startingPoints = (gammas: number[]): Point[] =>
  [30, 1, 10, 60, 90].flatMap(alpha =>
    [1, 10, 50].flatMap(beta => gammas.map(gamma => [alpha, beta, gamma])),
  );

const STRIDES = [10, 5, 2, 1];

const pointsAround = (centre: Point, axes: number[], stride: number): Point[] =>
  axes.flatMap(axis =>
    [centre[axis] - stride, centre[axis] + stride]
      .filter(moved => moved > 0 && moved < 100)
      .map(moved => centre.map((kept, at) => (at === axis ? moved : kept))),
  );

interface Search<Candidate> {
  best: Candidate;
  /** The best one's cost, less rounding error: a tie keeps the earlier one. */
  costToBeat: number;
  tolerance: number;
  costOf: (candidate: Candidate) => number;
}

const searchFor = <Candidate>(
  values: readonly number[],
  best: Candidate,
  costOf: (candidate: Candidate) => number,
): Search<Candidate> => ({
  best,
  costToBeat: Infinity,
  tolerance: roundingErrorOf(values),
  costOf,
});

function* tryEach<Candidate>(
  search: Search<Candidate>,
  candidates: readonly Candidate[],
): Steps<void> {
  for (const candidate of candidates) {
    const cost = search.costOf(candidate);
    if (cost < search.costToBeat) {
      search.best = candidate;
      search.costToBeat = cost - search.tolerance;
    }
    yield;
  }
}

/** Tries a coarse grid, then walks downhill from its best in finer strides. */
export function* refitHoltWinters(
  values: readonly number[],
  seasonal: boolean,
): Steps<Model> {
  const trace = startTrace(values, seasonal);
  const usualGamma = seasonal ? usualGammaFor(values.length) : 0;
  const betaPenalty = betaPenaltyOf(values);
  const gamma = Math.round(100 * usualGamma);
  const starts = startingPoints(seasonal ? [gamma, 90] : [gamma]);
  const axes = seasonal ? [0, 1, 2] : [0, 1];
  const search = searchFor(values, starts[0], point => {
    const smoothing = smoothingAt(point);
    smooth(values, trace, smoothing);
    return (
      refitError(values, trace) *
      smoothingPenalty(smoothing, usualGamma, betaPenalty)
    );
  });
  yield* tryEach(search, starts);
  for (const stride of STRIDES) {
    let centre: Point;
    do {
      centre = search.best;
      yield* tryEach(search, pointsAround(centre, axes, stride));
    } while (search.best !== centre);
  }
  return fitHoltWinters(values, seasonal, smoothingAt(search.best));
}

export function* refitSma(values: readonly number[]): Steps<Model> {
  const search = searchFor(
    values,
    SMA_WINDOWS[0],
    window =>
      refitError(values, smaTrace(values, window)) * windowPenalty(window),
  );
  yield* tryEach(
    search,
    SMA_WINDOWS.filter(window => window <= values.length),
  );
  return fitSma(values, search.best);
}
