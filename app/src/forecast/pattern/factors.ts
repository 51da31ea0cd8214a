import { type Month, monthToIndex, type Steps } from '@monthcast/domain';
import { PERIOD } from '../constants';
import { meanOf } from '../numbers';
import { decomposeSteps } from '../structural/decompose';
import type { Factors } from './types';

const PATTERN_MONTHS = 3 * PERIOD;

export function* factorSteps(
  start: Month,
  all: readonly number[],
): Steps<{ factors: Factors; seasonOdds: number }> {
  const values = all.slice(-PATTERN_MONTHS);
  const first = (monthToIndex(start) + all.length - values.length) % PERIOD;
  const mean = meanOf(values) || 1;
  const logs = values.map(value => Math.log(value / mean + 0.1));
  const { season, seasonOdds } = yield* decomposeSteps(logs);
  const level = meanOf(logs.map((log, at) => log - season[at % PERIOD]));
  const raw = season.map((_, month) =>
    Math.max(
      0,
      Math.exp(level + season[(month + PERIOD - first) % PERIOD]) - 0.1,
    ),
  );
  const scale = meanOf(raw);
  const factors = raw.map(factor => (scale > 1e-6 ? factor / scale : 1));
  return { factors, seasonOdds };
}
