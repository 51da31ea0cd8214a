import { compact } from 'es-toolkit';
import React, { useMemo } from 'react';
import { Notice } from '../../components/Notice/Notice';
import { Pill } from '../../components/Pill/Pill';
import { useAccountEdit } from '../../hooks/useAccountEdit';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { removeMembers } from '../../series/group/records';
import { goneIdsOf, type GroupTotal } from '../../series/group/total';
import {
  wordCountedTwice,
  wordGaps,
  wordGone,
} from '../../series/group/wording';
import type { Year } from '../../series/year/year';
import {
  selectGroupTree,
  selectMemberNamer,
} from '../../store/selectors/groups';
import type { GroupProps } from '../../types/navigation';
import { formatNames } from '../../utils/formatNames';
import { joinSentences } from '../../utils/joinSentences';

interface GroupNoticesProps extends GroupProps {
  total: GroupTotal;
  year: Year;
}

/** All that keeps the figure from being simply its members' sum. */
export const GroupNotices: React.FC<GroupNoticesProps> = ({
  group,
  total,
  year,
}) => {
  const edit = useAccountEdit();
  const tree = useScreenSelector(selectGroupTree);
  const named = useScreenSelector(selectMemberNamer);
  const nameOf = (id: string) => named(id)?.name;
  const gaps = useMemo(
    () => wordGaps(total, year.total?.figures ?? []),
    [total, year],
  );
  const ownIds = [...tree.groups.keys()].filter(
    id => id === group.id || tree.holdersOf(id).has(group.id),
  );
  const circular = compact(
    ownIds.flatMap(tree.circularOf).map(({ memberId }) => nameOf(memberId)),
  );

  const forgetGone = () =>
    edit(
      removeMembers(new Set(ownIds), new Set(goneIdsOf(total))),
      'Removed from the group',
    );

  return (
    <>
      <Notice kind="warning" message={wordGone(total)}>
        <Pill label="Remove from group" onPress={forgetGone} />
      </Notice>
      <Notice
        kind="warning"
        message={joinSentences(
          wordCountedTwice(total.inputs, nameOf),
          circular.length > 0 &&
            `Changes on two devices made a circle of groups, so ${formatNames(circular)} ${circular.length === 1 ? 'is' : 'are'} left out. Break it under Members.`,
        )}
      />
      <Notice message={gaps} />
    </>
  );
};
