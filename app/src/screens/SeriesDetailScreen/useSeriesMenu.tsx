import React from 'react';
import type { ChartMonth } from '../../charts/chartMonths';
import { useSendItems } from '../../components/ChartImageSheet';
import { EditSeriesSheet } from '../../components/EditSeriesSheet';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import { removalVerbOf, RemoveDialog } from '../../components/RemoveDialog';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOverlay } from '../../hooks/useOverlay';
import { usePin } from '../../hooks/usePin';
import { useRights } from '../../hooks/useRights';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTask } from '../../hooks/useTask';
import { copySeries } from '../../store/thunks/series';
import type { SeriesDoc } from '../../types/seriesDoc';

/** Gives the function that opens the header's menu. */
export const useSeriesMenu = (
  doc: SeriesDoc,
  months: readonly ChartMonth[],
) => {
  const { accountId, isOwner } = useRights(doc);
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const open = useOverlay();
  const showSnackbar = useSnackbar();
  const { run } = useTask(showSnackbar);
  const { id, name } = doc.series;
  const pin = usePin(id);
  const sendOut = useSendItems(doc, months);

  const rename: MenuItem = {
    icon: 'pen',
    title: 'Edit series',
    caption: 'Name, unit and start month',
    onPress: () => open(<EditSeriesSheet doc={doc} />),
  };
  const pinning: MenuItem = {
    icon: 'thumbtack',
    title: pin.label,
    onPress: pin.toggle,
  };
  const duplicate: MenuItem = {
    icon: 'clone',
    title: 'Duplicate',
    caption: 'A separate copy of your own',
    onPress: () =>
      run(() => {
        navigation.setParams({ seriesId: dispatch(copySeries(doc)) });
        showSnackbar('This is the copy');
      }),
  };
  const remove: MenuItem = {
    icon: isOwner ? 'trash' : 'right-from-bracket',
    title: `${removalVerbOf(doc, accountId)} series`,
    destructive: true,
    onPress: () => open(<RemoveDialog docs={[doc]} />),
  };
  const items = [
    ...(isOwner ? [rename] : []),
    pinning,
    ...sendOut,
    duplicate,
    remove,
  ];

  return () => open(<MenuSheet title={name} items={items} />);
};
