import { addMonths, type Month, type Steps } from '@monthcast/domain';
import { fromJanuary } from '../calendar';
import { changesOf, usualChangeOf } from '../changes';
import { PERIOD, ROUNDING } from '../constants';
import { meanOf, medianOf, middleOf } from '../numbers';
import { decomposeSteps } from './decompose';
import type { FoundPattern } from './types';

/** Older months would cost time, and seasons change. */
const PATTERN_MONTHS = 3 * PERIOD;

/** This share of the mean is added before logarithms, since 0 has none. */
const OFFSET = 0.1;

/** A month that has never sold is idle if it is put under this share of the mean. */
const IDLE_SHARE = 0.1;

/** A change of more than this many median changes is a leap. */
const LEAP = 3 + ROUNDING;

/**
 * How far the newest month of a first year leaps beyond a usual change. With no
 * month after it, the decomposition would take such a peak for a new level.
 */
const finalLeapOf = (logs: readonly number[]): number => {
  const usual = usualChangeOf(logs);
  const [last] = changesOf(logs.slice(-2));
  return logs.length <= PERIOD && Math.abs(last) > LEAP * usual
    ? middleOf(
        0,
        last - Math.sign(last) * usual,
        logs[logs.length - 1] - medianOf(logs),
      )
    : 0;
};

/** The yearly pattern that a history shows. */
export function* ownPatternSteps(
  start: Month,
  history: readonly number[],
): Steps<FoundPattern> {
  const values = history.slice(-PATTERN_MONTHS);
  const mean = meanOf(values) || 1;
  const logs = values.map(value => Math.log(value / mean + OFFSET));
  const newest = logs.length - 1;
  const leap = finalLeapOf(logs);
  logs[newest] -= leap;
  const { season, selfMade, confidence } = yield* decomposeSteps(logs);
  const level = meanOf(logs.map((log, at) => log - season[at % PERIOD]));
  season[newest % PERIOD] += leap;
  selfMade[newest] += leap;
  const first = addMonths(start, history.length - values.length);
  const year = season.map((effect, at) => {
    const share = Math.exp(level + effect) - OFFSET;
    const sold = values.some(
      (value, month) => month % PERIOD === at && value > 0,
    );
    return share > (sold ? 0 : IDLE_SHARE) ? share : 0;
  });
  const scale = meanOf(year);
  return {
    factors: fromJanuary(year, first).map(share =>
      scale > ROUNDING ? share / scale : 1,
    ),
    selfMade,
    confidence,
  };
}
