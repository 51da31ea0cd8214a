import React from 'react';
import { Notice } from '../../components/Notice';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { unreadableDismissed } from '../../store/slices/storageSlice';
import { countOf } from '../../utils/formatNumber';

export const UnreadableNotice: React.FC = () => {
  const dispatch = useAppDispatch();
  const { unreadable, unreadableSeen } = useAppSelector(state => state.storage);
  if (unreadable.length === 0 || unreadableSeen) {
    return null;
  }
  const remedy = unreadable.includes('newerVersion')
    ? 'Update Monthcast to open what a newer version saved.'
    : 'Sync or a backup can bring a damaged series back.';
  return (
    <Notice
      kind="warning"
      message={`${countOf(unreadable.length, 'saved item')} couldn’t be opened. Nothing was overwritten. ${remedy}`}
      onDismiss={() => dispatch(unreadableDismissed())}
    />
  );
};
