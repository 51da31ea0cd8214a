import { PERIOD } from '../constants';

/**
 * A model's state at each origin: `levels[t]` and `trends[t]` have seen the
 * months before `t`, and `seasonals[t]` is the effect expected in month `t`.
 */
export interface Trace {
  seasonal: boolean;
  levels: number[];
  trends: number[];
  seasonals: number[];
}

const zeros = (count: number) => new Array<number>(count).fill(0);

export const emptyTrace = (months: number, seasonal: boolean): Trace => ({
  seasonal,
  levels: zeros(months + 1),
  trends: zeros(months + 1),
  seasonals: zeros(months + PERIOD),
});
