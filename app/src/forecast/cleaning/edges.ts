import type { History } from '../history';
import { type Sales, sideOf } from './baseline';
import { residualOf } from './residuals';
import { peersOf } from './estimates';

type Actuals = History['actuals'];

/** A ramp's next step may be this many times its last. */
const STEEPENING = 2;
/** A month in which selling starts or stops may have only a week of it. */
const SHOULDER_SHARE = 0.25;

const stopsAt = (actuals: Actuals, month: number) =>
  actuals[month] === 0 || actuals[month] === undefined;

/** Whether a month opens or closes the history, or a run of sales. */
export const isEdge = (actuals: Actuals, month: number): boolean =>
  stopsAt(actuals, month - 1) || stopsAt(actuals, month + 1);

/**
 * Further estimates for an edge month, which has sales on one side only. A
 * shoulder, which is a month beside a zero, may sell a fraction of its
 * neighbour, and a ramp (a steady rise or fall) may go on more steeply. Away
 * from zeros, a step no larger than `noise` does not count as a ramp.
 */
export const edgeEstimatesOf = (
  actuals: Actuals,
  sales: Sales,
  month: number,
  noise: number,
): number[] => {
  const isShoulder = (at: number) =>
    actuals[at - 1] === 0 || actuals[at + 1] === 0;
  const shoulder = isShoulder(month);
  // If the month was a shoulder in another year too, that sale is the estimate.
  const peer = peersOf(sales, month).find(isShoulder);
  if (shoulder && peer !== undefined) {
    return [sales[peer]];
  }
  return [-1, 1].flatMap(direction => {
    // Seasonal estimates, so that a step that other years also took is no ramp.
    const side = sideOf(sales, 'proportional', month, direction, 2);
    const [near, far] = side.estimates;
    const endsRamp =
      stopsAt(actuals, month - direction) &&
      side.distances[1] === 2 &&
      (shoulder || Math.abs(residualOf(near, far)) > noise);
    return [
      ...(shoulder && near > 0 ? [near * SHOULDER_SHARE] : []),
      ...(endsRamp ? [near + STEEPENING * (near - far)] : []),
    ];
  });
};
