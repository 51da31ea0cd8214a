import { mapInSteps, type Month, type Steps } from '@monthcast/domain';
import { compact, partition } from 'es-toolkit';
import { sortedBy } from '../../utils/sortedBy';
import type { Timeline } from '../year/timeline';
import { totalOf, type Total } from '../year/totals';
import { partTimelineOf } from './timeline';
import type { GroupTotal } from './total';
import type { Term } from './tree';

/** A direct member of a group, with what it comes to in a year. */
export interface RankedMember extends Term {
  /** In its own unit, and under the group's rule. */
  timeline: Timeline;
  total: Total | null;
}

interface Ranking {
  members: readonly Term[];
  total: GroupTotal;
  timeline: Timeline;
  /** Those of the members that are groups. */
  inner: ReadonlyMap<string, Timeline>;
  months: readonly Month[];
}

/** What is added and then what is subtracted, each the largest first. One that is gone is left out. */
export function* rankingSteps({
  members,
  total,
  timeline,
  inner,
  months,
}: Ranking): Steps<RankedMember[]> {
  const parts = new Map(total.parts.map(part => [part.id, part]));
  const ranked = yield* mapInSteps(members, ({ memberId, factor }) => {
    const [part, group] = [parts.get(memberId), inner.get(memberId)];
    const own = part
      ? partTimelineOf(part, timeline)
      : group && { ...group, totalRule: timeline.totalRule };
    return (
      own && { memberId, factor, timeline: own, total: totalOf(own, months) }
    );
  });
  const bySize = sortedBy(
    compact(ranked),
    one => -Math.abs(one.factor * (one.total?.value ?? 0)),
  );
  return partition(bySize, ({ factor }) => factor >= 0).flat();
}
