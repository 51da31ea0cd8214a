import {
  inBatches,
  monthToIndex,
  type Month,
  type Steps,
} from '@monthcast/domain';
import { partition } from 'es-toolkit';
import { memberValueAt } from '../../forecast';
import type { Timeline } from '../year/timeline';
import { combine } from '../year/totals';
import { partTimelineOf } from './timeline';
import type { GroupTotal } from './total';
import type { Term } from './tree';

const MEMBERS_PER_BATCH = 100;

/** A direct member of a group. */
export interface RankedMember extends Term {
  /** In its own unit, and under the group's rule. */
  timeline: Timeline;
}

interface Ranking {
  members: readonly Term[];
  total: GroupTotal;
  timeline: Timeline;
  /** Those of the members that are groups. */
  inner: ReadonlyMap<string, Timeline>;
  months: readonly Month[];
}

/**
 * What is added and then what is subtracted, each the largest first. One that
 * is gone is left out.
 */
export function* rankingSteps({
  members,
  total,
  timeline,
  inner,
  months,
}: Ranking): Steps<RankedMember[]> {
  const { totalRule } = timeline;
  const parts = new Map(total.parts.map(part => [part.id, part]));
  const indexes = months.map(monthToIndex);
  const sized: (RankedMember & { size: number })[] = [];
  yield* inBatches(
    members.length,
    at => {
      const { memberId, factor } = members[at];
      const [part, group] = [parts.get(memberId), inner.get(memberId)];
      const values = (
        part
          ? indexes.map(index => memberValueAt(part.member, index))
          : months.map(month => group?.figureAt(month)?.value)
      ).filter(value => typeof value === 'number');
      const own = part
        ? partTimelineOf(part, timeline)
        : group && { ...group, totalRule };
      const size =
        values.length > 0 ? Math.abs(factor * combine(totalRule, values)) : 0;
      return own && sized.push({ memberId, factor, timeline: own, size });
    },
    MEMBERS_PER_BATCH,
  );
  return partition(
    sized.sort((one, other) => other.size - one.size),
    ({ factor }) => factor >= 0,
  ).flat();
}
