import React from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { selectNotices } from '../../store/selectors/sync';
import { noticeDismissed } from '../../store/slices/syncSlice';
import { Notice } from '../Notice';

/** What sync did unasked, such as removing a series. */
export const SyncNotices: React.FC = () => {
  const dispatch = useAppDispatch();
  return useScreenSelector(selectNotices).map(({ id, message }) => (
    <Notice
      key={id}
      kind="warning"
      message={message}
      onDismiss={() => dispatch(noticeDismissed(id))}
    />
  ));
};
