import type { Steps } from '@monthcast/domain';
import { roundingErrorOf } from '../numbers';
import type { ModelSpace, Point, Stage } from './families';
import { costOf, type Objective } from './objective';

/**
 * Walks downhill from the best start. A stage's moves are tried in turn until
 * none of them lowers the cost; then the next stage begins.
 */
export function* searchSteps(
  { traceAt }: ModelSpace,
  objective: Objective,
  starts: readonly Point[],
  stages: readonly Stage[],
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

  starts.forEach(consider);
  for (const stage of stages) {
    let before: Point;
    do {
      before = best;
      for (const moves of stage) {
        yield;
        moves(best).forEach(consider);
      }
    } while (best !== before);
  }
  return best;
}
