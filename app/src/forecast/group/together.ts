import { compact, sum, sumBy } from 'es-toolkit';
import { PERIOD } from '../constants';
import { TYPICAL_MISS } from '../range/misses';
import type { GroupMember, GroupPart, Together } from './types';

/** A member's usual width, which says how much its misses matter. */
const weightOf = ({ widths }: GroupMember): number => {
  const year = compact(widths?.slice(0, PERIOD) ?? []);
  return sumBy(year, width => Math.hypot(width.noise, width.lasting)) / PERIOD;
};

/** However they missed before, series that are added drift together this much. */
const LEAST_SHARED_DRIFT = 1 / 3;

/**
 * Measures how far members' misses add up, in shares of the variance that they
 * would have if all missed alike. The two constants are empirical: check
 * `npm run bench:accuracy` after changing them or a series' range.
 */
export const togetherMeter = () => {
  const months = new Map<number, { miss: number; most: number }>();
  const weights: number[] = [];
  return {
    add: ({ member, factor }: GroupPart): void => {
      const weight = factor * weightOf(member);
      weights.push(weight);
      member.misses.forEach((miss, age) => {
        const month = months.get(member.next - age) ?? { miss: 0, most: 0 };
        month.miss += weight * miss;
        month.most += Math.abs(weight) * TYPICAL_MISS;
        months.set(member.next - age, month);
      });
    },
    read: (): Together => {
      const all = [...months.values()];
      const most = sumBy(all, month => month.most ** 2);
      if (!(most > 0)) {
        return { noise: 1, lasting: 1 };
      }
      const alike = sumBy(weights, Math.abs) ** 2;
      const independent = sumBy(weights, weight => weight ** 2) / alike;
      const measured = Math.min(1, sumBy(all, month => month.miss ** 2) / most);
      // A correlation under a half counts as none: each range has room for that.
      const share = Math.min(measured, Math.max(independent, 2 * measured - 1));
      const drift = (LEAST_SHARED_DRIFT * sum(weights) ** 2) / alike;
      return {
        noise: Math.sqrt(share),
        lasting: Math.sqrt(Math.max(share, drift)),
      };
    },
  };
};
