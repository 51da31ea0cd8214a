import { compact } from 'es-toolkit';
import React from 'react';
import { DeleteGroupDialog } from '../../components/DeleteGroupDialog';
import { ExportSheet } from '../../components/ExportSheet/ExportSheet';
import { GroupSheet } from '../../components/GroupSheet';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet/MenuSheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStore } from '../../hooks/useAppStore';
import { useCalendar } from '../../hooks/useCalendar';
import { useOverlay } from '../../hooks/useOverlay';
import { usePin } from '../../hooks/usePin';
import type { Group } from '../../series/group/tree';
import { selectWithin } from '../../store/selectors/groups';
import {
  selectDocsByName,
  selectDocsToClose,
} from '../../store/selectors/seriesList';
import { formatMonthName } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';

/** Gives the function that opens the header's menu. */
export const useGroupMenu = (group: Group) => {
  const { id: groupId, name } = group;
  const { getState } = useAppStore();
  const navigation = useAppNavigation();
  const open = useOverlay();
  const { lastMonth } = useCalendar();
  const pin = usePin(groupId);

  return () => {
    const state = getState();
    const docs = selectWithin(state, selectDocsByName(state), groupId);
    const openCount = selectWithin(
      state,
      selectDocsToClose(state, lastMonth),
      groupId,
    ).length;
    const items: (MenuItem | false)[] = [
      {
        icon: 'pen',
        title: 'Edit group',
        caption: 'Name, unit and members',
        onPress: () => open(<GroupSheet group={group} />),
      },
      { icon: 'thumbtack', title: pin.label, onPress: pin.toggle },
      docs.length > 0 && {
        icon: 'filter',
        title: 'Show its series on the list',
        onPress: () => navigation.popTo('SeriesList', { groupId }),
      },
      openCount > 0 && {
        icon: 'calendar-check',
        title: `Close ${formatMonthName(lastMonth)}`,
        caption: `For ${formatCount(openCount)} of its series`,
        onPress: () => navigation.navigate('CloseMonth', { groupId }),
      },
      docs.length > 0 && {
        icon: 'file-export',
        title: 'Export',
        caption: 'With its series, for a spreadsheet',
        onPress: () => open(<ExportSheet scope={{ groupId }} />),
      },
      {
        icon: 'trash',
        title: 'Delete group',
        destructive: true,
        onPress: () => open(<DeleteGroupDialog group={group} />),
      },
    ];
    open(<MenuSheet title={name} items={compact(items)} />);
  };
};
