import type { Month } from '@monthcast/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { sortBy } from 'es-toolkit';
import { groupTargetsOf } from '../../series/group/records';
import { groupTimelineOf } from '../../series/group/timeline';
import {
  goneIdsOf,
  isTotalOf,
  type GroupTotal,
} from '../../series/group/total';
import { groupTreeOf, type Group } from '../../series/group/tree';
import { wordFormula } from '../../series/group/wording';
import { sortKeyOf } from '../../series/names';
import type { WeightedDoc } from '../../series/review/record';
import { isOfOtherAccount } from '../../series/rights';
import type { SeriesDoc } from '../../types/seriesDoc';
import { rowOf } from '../table';
import type { RootState } from '../types';
import { selectAccountDoc, selectActingId } from './ownership';

export const selectGroupTree = createSelector(
  [
    (state: RootState) => selectAccountDoc(state).groups,
    (state: RootState) => selectAccountDoc(state).groupMembers,
  ],
  groupTreeOf,
);

export const selectGroup = (
  state: RootState,
  id: string | null | undefined,
): Group | undefined => selectGroupTree(state).groups.get(id ?? '');

/** Those that are made of other groups come first, and then by name. */
export const selectGroups = createSelector([selectGroupTree], tree =>
  sortBy([...tree.groups.values()], [({ id }) => -tree.depthOf(id), sortKeyOf]),
);

/** Gives the finder of a member's series. Another account's is no member. */
export const selectMemberFinder = createSelector(
  [(state: RootState) => state.series, selectActingId],
  (series, accountId) =>
    (id: string): SeriesDoc | undefined => {
      const doc = rowOf(series, id);
      return doc && !doc.series.deleted && !isOfOtherAccount(doc, accountId)
        ? doc
        : undefined;
    },
);

/** Gives the finder of a member's name and unit, be it a series or a group. */
export const selectMemberNamer = createSelector(
  [selectGroupTree, selectMemberFinder],
  (tree, docOf) =>
    (id: string): Pick<Group, 'name' | 'unit'> | undefined =>
      tree.groups.get(id) ?? docOf(id)?.series,
);

const selectId = (_state: RootState, id: string) => id;

export const selectFormula = createSelector(
  [selectGroupTree, selectMemberNamer, selectId],
  (tree, named, id) => wordFormula(tree, id, memberId => named(memberId)?.name),
);

/** The ids of a group's series, at any depth. */
const selectLeafIds = createSelector(
  [selectGroupTree, selectId],
  (tree, id) => new Set(tree.leavesOf(id).map(({ memberId }) => memberId)),
);

/** Undefined without such a group. */
export const selectIdsWithin = (
  state: RootState,
  groupId: string | undefined,
): ReadonlySet<string> | undefined =>
  groupId && selectGroup(state, groupId)
    ? selectLeafIds(state, groupId)
    : undefined;

/** A group's series, each with its factor. */
export const selectWeightedDocs = createSelector(
  [selectGroupTree, selectMemberFinder, selectId],
  (tree, docOf, id): WeightedDoc[] =>
    tree.leavesOf(id).flatMap(({ memberId, factor }) => {
      const doc = docOf(memberId);
      return doc ? { doc, factor } : [];
    }),
);

/** Those of the series that a group holds, or all of them without one. */
export const selectWithin = (
  state: RootState,
  docs: readonly SeriesDoc[],
  groupId: string | undefined,
): readonly SeriesDoc[] => {
  const ids = selectIdsWithin(state, groupId);
  return ids ? docs.filter(doc => ids.has(doc.series.id)) : docs;
};

/** The stored total, if its members are as they were. */
export const selectFreshTotal = createSelector(
  [
    (state: RootState, id: string) => state.groupTotals[id],
    (state: RootState, id: string) => selectGroupTree(state).leavesOf(id),
    selectMemberFinder,
  ],
  (total, leaves, docOf) =>
    total && isTotalOf(total, leaves, docOf) ? total : undefined,
);

const hasGoneMembers = weakMapMemoize(
  (total: GroupTotal) => goneIdsOf(total).length > 0,
);

/** Undefined while it is being worked out, or a first download may yet bring members. */
const selectGroupTotal = (
  state: RootState,
  id: string,
): GroupTotal | undefined => {
  const total = selectFreshTotal(state, id);
  const { progress, saved } = state.sync;
  const isDownloading = progress !== null && saved.lastSyncAt === null;
  return total && isDownloading && hasGoneMembers(total) ? undefined : total;
};

/** A group's total with its timeline. Undefined while that is being worked out. */
export const selectGroupFigures = createSelector(
  [
    selectGroup,
    selectGroupTotal,
    (state: RootState) => selectAccountDoc(state).groupTargets,
    (_state: RootState, _id: string, thisMonth: Month) => thisMonth,
  ],
  (group, total, targets, thisMonth) =>
    group &&
    total && {
      total,
      timeline: groupTimelineOf(
        group,
        total,
        groupTargetsOf(targets, group.id),
        thisMonth,
      ),
    },
);

export type GroupFigures = NonNullable<ReturnType<typeof selectGroupFigures>>;
