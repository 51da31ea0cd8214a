import type { Month } from '@monthcast/domain';
import { compact } from 'es-toolkit';
import React, { type ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { EventFields } from '../../series/edits';
import { nextMonthOf, type Batch } from '../../series/many/batch';
import { selectMemberFinder } from '../../store/selectors/groups';
import type { BulkResult } from '../../store/thunks/bulk';
import { AdjustManySheet } from './AdjustManySheet';
import { EventManySheet } from './EventManySheet';

/** Gives the functions that open the sheets which change many series at once. */
export const useChangeMany = (onChanged?: () => void) => {
  const { dispatch, getState } = useAppStore();
  const open = useOverlay();
  const showSnackbar = useSnackbar();

  const onDone = ({ changes, undo }: BulkResult, message: string) => {
    if (changes.length === 0) {
      showSnackbar('Nothing changed');
      return;
    }
    showSnackbar(message, () => dispatch(undo));
    onChanged?.();
  };

  /** Members that are gone are dropped, and with none left there is no sheet. */
  const openFor = (
    batch: Batch,
    sheetOf: (present: Batch, from: Month) => ReactElement,
  ) => {
    const docOf = selectMemberFinder(getState());
    const members = batch.members.filter(({ memberId }) => docOf(memberId));
    const docs = compact(members.map(({ memberId }) => docOf(memberId)));
    return docs.length > 0
      ? open(sheetOf({ ...batch, members }, nextMonthOf(docs)))
      : showSnackbar('There is no series of yours to change');
  };

  return {
    openAdjust: (batch: Batch) =>
      openFor(batch, (present, from) => (
        <AdjustManySheet batch={present} from={from} onDone={onDone} />
      )),
    openEvent: (batch: Batch, replaces?: EventFields) =>
      openFor(batch, (present, from) => (
        <EventManySheet
          batch={present}
          from={from}
          replaces={replaces}
          onDone={onDone}
        />
      )),
  };
};
