import { compact, groupBy, memoize, once, partition, uniq } from 'es-toolkit';
import { isLive } from '../../records/access';
import type { AccountDoc } from '../../types/accountDoc';

export type Group = AccountDoc['groups'][number];

/** A series or a group, and what it is multiplied by. */
export interface Term {
  memberId: string;
  factor: number;
}

/** A series that a group holds at any depth, or a member that is gone. */
export interface Leaf extends Term {
  /** In how many ways the group holds it. The factor is theirs together. */
  count: number;
}

export type GroupTree = ReturnType<typeof groupTreeOf>;

/**
 * Who holds whom. No device makes a circle, but two that sync can, so a member
 * that leads back to its own group is left out.
 */
export const groupTreeOf = (
  groupRecords: AccountDoc['groups'],
  memberRecords: AccountDoc['groupMembers'],
) => {
  const groups = new Map(
    groupRecords.filter(isLive).map(group => [group.id, group]),
  );
  const links = memberRecords.filter(
    link => isLive(link) && groups.has(link.groupId),
  );
  const byGroup = groupBy(links, link => link.groupId);
  const byMember = once(() => groupBy(links, link => link.memberId));

  /** The groups that hold a series or a group, the nearest first. */
  const holdersOf = memoize((id: string): Set<string> => {
    const holders = new Set<string>();
    const waiting = [id];
    for (const heldId of waiting) {
      for (const { groupId } of byMember()[heldId] ?? []) {
        if (!holders.has(groupId)) {
          holders.add(groupId);
          waiting.push(groupId);
        }
      }
    }
    return holders;
  });
  const splitMembersOf = memoize((id: string) =>
    partition<Term>(
      byGroup[id] ?? [],
      ({ memberId }) => groups.has(memberId) && holdersOf(id).has(memberId),
    ),
  );
  const membersOf = (id: string): Term[] => splitMembersOf(id)[1];

  const flatten = (members: readonly Term[]): Leaf[] => {
    const leaves = new Map<string, Leaf>();
    for (const { memberId, factor } of members) {
      const inner = groups.has(memberId)
        ? leavesOf(memberId)
        : [{ memberId, factor: 1, count: 1 }];
      for (const leaf of inner) {
        const held = leaves.get(leaf.memberId);
        leaves.set(leaf.memberId, {
          memberId: leaf.memberId,
          factor: (held?.factor ?? 0) + factor * leaf.factor,
          count: (held?.count ?? 0) + leaf.count,
        });
      }
    }
    return [...leaves.values()];
  };
  const leavesOf = memoize((id: string): Leaf[] => flatten(membersOf(id)));

  const depthOf: (id: string) => number = memoize((id: string) =>
    membersOf(id).reduce(
      (most, { memberId }) =>
        groups.has(memberId) ? Math.max(most, 1 + depthOf(memberId)) : most,
      1,
    ),
  );

  return {
    groups,
    holdersOf,
    /** The groups that hold any of these, at any depth. */
    groupsHolding: (ids: readonly string[]): Group[] =>
      compact(
        uniq(ids.flatMap(id => [...holdersOf(id)])).map(id => groups.get(id)),
      ),
    membersOf,
    /** The members that are left out because they hold the group itself. */
    circularOf: (id: string): Term[] => splitMembersOf(id)[0],
    flatten,
    leavesOf,
    /** 1 for a group that holds no other. */
    depthOf,
  };
};

export const treeIn = ({ groups, groupMembers }: AccountDoc): GroupTree =>
  groupTreeOf(groups, groupMembers);
