import { sortBy } from 'es-toolkit';
import type { GroupTree } from '../../series/group/tree';
import type { Timeline } from '../../series/year/timeline';
import type { ExportedSeries, OutlookLine } from './types';

/** Each group's members and then its subtotal, and last the series that are in none. */
export const outlookLinesOf = (
  series: readonly ExportedSeries[],
  tree: GroupTree,
  groupTimelines: ReadonlyMap<string, Timeline>,
): OutlookLine[] => {
  const byId = new Map(series.map(one => [one.doc.series.id, one]));
  const places = new Map([...byId.keys()].map((id, at) => [id, at]));
  const listed = new Set<string>();

  const linesOf = (
    id: string,
    factor: number | null,
    depth: number,
  ): OutlookLine[] => {
    const [one, group, timeline] = [
      byId.get(id),
      tree.groups.get(id),
      groupTimelines.get(id),
    ];
    listed.add(id);
    if (one) {
      const { name, unit } = one.doc.series;
      return [
        { name, unit, factor, depth, timeline: one.timeline, doc: one.doc },
      ];
    }
    return group && timeline
      ? [
          ...sortBy(tree.membersOf(id), [
            term => term.factor < 0,
            term => places.get(term.memberId) ?? Infinity,
          ]).flatMap(term => linesOf(term.memberId, term.factor, depth + 1)),
          { name: group.name, unit: group.unit, factor, depth, timeline },
        ]
      : [];
  };

  // The groups that hold others come first, and list those.
  return [...groupTimelines.keys(), ...byId.keys()].flatMap(id =>
    listed.has(id) ? [] : linesOf(id, null, 0),
  );
};
