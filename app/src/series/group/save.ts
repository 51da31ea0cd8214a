import { LIMITS } from '@monthcast/domain';
import { maxBy } from 'es-toolkit';
import type { AccountDoc } from '../../types/accountDoc';
import { Refusal } from '../../utils/refusal';
import { inTurn, type Edit } from '../edits';
import {
  changeGroup,
  putAccountRecords,
  removeMembers,
  type GroupFields,
} from './records';
import { treeIn, type Term } from './tree';

export interface GroupChange {
  id: string;
  /** All of them for a new group, and otherwise those that have changed. */
  fields: Partial<GroupFields>;
  isNew: boolean;
  /** Members that are new, or have a new factor. */
  members: readonly Term[];
  removedIds?: readonly string[];
}

const checkNesting = (doc: AccountDoc, { id, members }: GroupChange): void => {
  const tree = treeIn(doc);
  const nameOf = (groupId: string) => `“${tree.groups.get(groupId)?.name}”`;
  const innerIds = members
    .map(({ memberId }) => memberId)
    .filter(one => tree.groups.has(one));
  const circular = innerIds.find(one => tree.holdersOf(id).has(one));
  if (circular) {
    throw new Refusal(
      circular === id
        ? 'A group can’t be a member of itself.'
        : `${nameOf(circular)} already holds ${nameOf(id)}, so it can’t also be its member.`,
    );
  }
  const tooDeep = [id, ...tree.holdersOf(id)].find(
    one => tree.depthOf(one) > LIMITS.groupDepth,
  );
  const deepest = maxBy(innerIds, tree.depthOf);
  if (tooDeep && deepest) {
    throw new Refusal(
      `Groups go at most ${LIMITS.groupDepth} levels deep, and ${nameOf(deepest)} would give ${nameOf(tooDeep)} one more. Add its members instead.`,
    );
  }
};

/** Makes or changes a group, or throws a `Refusal` that says why it cannot be. */
export const saveGroup =
  (change: GroupChange): Edit<AccountDoc> =>
  (doc, now) => {
    const { id, fields, isNew, members, removedIds } = change;
    const saved = inTurn([
      isNew
        ? putAccountRecords('groups', [
            { name: '', unit: '', totalRule: null, ...fields, id },
          ])
        : changeGroup(id, fields),
      removeMembers(new Set([id]), new Set(removedIds)),
      putAccountRecords(
        'groupMembers',
        members.map(({ memberId, factor }) => ({
          groupId: id,
          memberId,
          factor,
        })),
      ),
    ])(doc, now);
    const groupIds = new Set(saved.groups.map(group => group.id));
    if (members.some(({ memberId }) => groupIds.has(memberId))) {
      checkNesting(saved, change);
    }
    return saved;
  };
