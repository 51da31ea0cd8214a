import { zodResolver } from '@hookform/resolvers/zod';
import { groupSchema } from '@monthcast/domain';
import { difference, sortBy } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { useAppStore } from '../../hooks/useAppStore';
import type { GroupChange } from '../../series/group/save';
import type { Group, Term } from '../../series/group/tree';
import { sortKeyOf } from '../../series/names';
import {
  selectGroupTree,
  selectMemberNamer,
} from '../../store/selectors/groups';
import { typedTextSchema } from '../../utils/parseTyped';
import {
  commonestUnitOf,
  draftOf,
  membersOfDraft,
  type DraftMember,
} from './draft';

const formSchema = z.object({
  name: typedTextSchema.pipe(groupSchema.shape.name),
  unit: typedTextSchema.pipe(groupSchema.shape.unit),
});

export interface DraftSource {
  /** Absent for a new group. */
  group?: Group;
  /** What a new group starts with. */
  memberIds?: readonly string[];
}

/** A group's fields and members while they are being edited. */
export const useGroupDraft = ({ group, memberIds = [] }: DraftSource) => {
  const { getState } = useAppStore();
  const draftsOf = (
    members: readonly Term[],
    groupUnit?: string,
  ): DraftMember[] =>
    members.flatMap(member => {
      const named = selectMemberNamer(getState())(member.memberId);
      return named ? draftOf(member, named, groupUnit ?? named.unit) : [];
    });
  const added = (ids: readonly string[]) =>
    draftsOf(ids.map(memberId => ({ memberId, factor: 1 })));

  const [opened] = useState(() => {
    const { membersOf, circularOf } = selectGroupTree(getState());
    const stored = group
      ? [...membersOf(group.id), ...circularOf(group.id)]
      : [];
    const draft = group
      ? sortBy(draftsOf(stored, group.unit), [({ sign }) => -sign, sortKeyOf])
      : added(memberIds);
    return { id: group?.id ?? uuid(), stored, draft };
  });
  const [draft, setDraft] = useState(opened.draft);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: group?.name ?? '',
      unit: group?.unit ?? commonestUnitOf(opened.draft),
    },
  });
  const typedUnit = form.watch('unit').trim();

  /** Only what the user changed, since a sync may change the rest under the open sheet. */
  const changeOf = (
    fields: z.output<typeof formSchema>,
    changes: Partial<typeof fields>,
  ): GroupChange => {
    const members = membersOfDraft(
      draft,
      fields.unit || commonestUnitOf(draft),
    );
    const stored = new Map(
      opened.stored.map(({ memberId, factor }) => [memberId, factor]),
    );
    const idsIn = (some: readonly DraftMember[]) =>
      some.map(({ memberId }) => memberId);
    return {
      id: opened.id,
      isNew: !group,
      fields: group ? changes : fields,
      members: members.filter(
        ({ memberId, factor }) => stored.get(memberId) !== factor,
      ),
      removedIds: difference(idsIn(opened.draft), idsIn(draft)),
    };
  };

  return {
    id: opened.id,
    form,
    draft,
    /** What the members' rates turn them into. */
    unit: typedUnit || commonestUnitOf(draft),
    dirty: form.formState.isDirty || draft !== opened.draft,
    changeOf,
    add: (ids: readonly string[]) => {
      const more = [...draft, ...added(ids)];
      setDraft(more);
      if (!group && typedUnit === '') {
        form.setValue('unit', commonestUnitOf(more));
      }
    },
    change: useCallback(
      (changed: DraftMember) =>
        setDraft(all =>
          all.map(one => (one.memberId === changed.memberId ? changed : one)),
        ),
      [],
    ),
    remove: useCallback(
      (memberId: string) =>
        setDraft(all => all.filter(one => one.memberId !== memberId)),
      [],
    ),
    setDraft,
  };
};
