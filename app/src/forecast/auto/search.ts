import type { Steps } from '@monthcast/domain';
import { roundingErrorOf } from '../numbers';
import type { ModelSpace, Moves, Point } from './families';
import { costOf, type Objective } from './objective';

/**
 * Coordinate descent. From the best start, each parameter in turn takes the
 * best of its moves until none helps; then the next stage begins.
 */
export function* searchSteps(
  { traceAt }: ModelSpace,
  objective: Objective,
  starts: readonly Point[],
  stages: readonly Moves[],
): Steps<Point> {
  const tolerance = roundingErrorOf(objective.values);
  const tried = new Set<number>();
  let best = starts[0];
  // The best cost less rounding error, so that a tie keeps the earlier point.
  let costToBeat = Infinity;

  const consider = (point: Point) => {
    const key = point[0] + 100 * ((point[1] ?? 0) + 100 * (point[2] ?? 0));
    if (!tried.has(key)) {
      tried.add(key);
      const cost = costOf(objective, traceAt(point), costToBeat);
      if (cost < costToBeat) {
        best = point;
        costToBeat = cost - tolerance;
      }
    }
  };
  const scan = (axis: number, moves: Moves) =>
    moves(best[axis]).forEach(value => {
      const point = best.slice();
      point[axis] = value;
      consider(point);
    });

  starts.forEach(consider);
  for (const moves of stages) {
    let before: Point;
    do {
      before = best;
      for (let axis = 0; axis < best.length; axis++) {
        yield;
        scan(axis, moves);
      }
    } while (best !== before);
  }
  return best;
}
