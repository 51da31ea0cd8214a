import { LIMITS } from '@monthcast/domain';
import { memoize, partition, sumBy } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import type { AccountDoc } from '../../types/accountDoc';
import { inTurn, type Edit } from '../edits';
import { putAccountRecords } from '../group/records';
import type { GroupTree } from '../group/tree';
import { fileGroupsOf, isRow, storedIdOf, type FileGroup } from './fileGroups';
import type { PlannedRow } from './plan';
import type { Preview } from './remember';

/** None of it is on the device yet. */
const isAllNew = (member: PlannedRow | FileGroup): boolean =>
  !storedIdOf(member) &&
  (isRow(member) || member.members.every(({ of }) => isAllNew(of)));

/** What an import could do to the device's groups, and what it will. */
export interface GroupPlan {
  fresh: FileGroup[];
  /** False if the fresh ones would pass a limit. */
  hasRoom: boolean;
  makes: boolean;
  /** Only what is new joins a group, so that a member which was removed stays out. */
  additions: FileGroup[];
  adds: boolean;
}

export const groupPlanOf = (
  { rows, offers, choices }: Preview,
  tree: GroupTree,
): GroupPlan => {
  const groups = fileGroupsOf(rows, offers, tree);
  const [stored, fresh] = partition(
    groups,
    ({ existing }) => existing !== undefined,
  );
  const memberCount =
    sumBy([...tree.groups.keys()], id => tree.membersOf(id).length) +
    sumBy(fresh, ({ members }) => members.length);
  const hasRoom =
    tree.groups.size + fresh.length <= LIMITS.groups &&
    memberCount <= LIMITS.groupMembers;
  // Series that are here without their group were left so by choice.
  const makes = hasRoom && (choices.makesGroups ?? fresh.every(isAllNew));

  const joiners = ({
    of,
    factor,
  }: FileGroup['members'][number]): FileGroup['members'] => {
    if (isAllNew(of) && (isRow(of) || makes)) {
      return [{ of, factor }];
    }
    return isRow(of) || of.existing
      ? []
      : of.members.flatMap(inner =>
          joiners({ of: inner.of, factor: factor * inner.factor }),
        );
  };
  const additions = stored
    .map(group => ({ ...group, members: group.members.flatMap(joiners) }))
    .filter(({ members }) => members.length > 0);
  return {
    fresh,
    hasRoom,
    makes,
    additions,
    adds: choices.addsToGroups ?? true,
  };
};

/** Null if the plan changes no group. */
export const groupEditOf = ({
  fresh,
  makes,
  additions,
  adds,
}: GroupPlan):
  | ((seriesIdOf: (row: PlannedRow) => string | undefined) => Edit<AccountDoc>)
  | null => {
  const made = makes ? fresh : [];
  const changed = [...made, ...(adds ? additions : [])];
  const idOf = memoize((group: FileGroup) => group.existing?.id ?? uuid());
  return changed.length === 0
    ? null
    : seriesIdOf =>
        inTurn([
          putAccountRecords(
            'groups',
            made.map(group => ({
              id: idOf(group),
              name: group.name,
              unit: group.unit,
              totalRule: null,
            })),
          ),
          putAccountRecords(
            'groupMembers',
            changed.flatMap(group =>
              group.members.flatMap(({ of, factor }) => {
                const memberId = isRow(of) ? seriesIdOf(of) : idOf(of);
                return memberId
                  ? { groupId: idOf(group), memberId, factor }
                  : [];
              }),
            ),
          ),
        ]);
};
