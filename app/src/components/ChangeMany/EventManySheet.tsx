import type { Month } from '@monthcast/domain';
import React, { useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTask } from '../../hooks/useTask';
import type { EventFields } from '../../series/edits';
import { soleSignOf, type Batch } from '../../series/many/batch';
import type { SharedEvent } from '../../series/many/events';
import type { BulkResult } from '../../store/thunks/bulk';
import { changeSharedEvent } from '../../store/thunks/many';
import { formatCount } from '../../utils/formatNumber';
import { Refusal } from '../../utils/refusal';
import { EventSheet } from '../EventSheet';
import { EventPreview } from './EventPreview';
import { SignChoice } from './SignChoice';
import { useBatchParts } from './useBatchParts';
import { NO_SIGN } from './wording';

interface EventManySheetProps {
  batch: Batch;
  /** The first month that is forecast. */
  from: Month;
  /** The event to change or delete, in every series that has it. */
  replaces?: EventFields;
  onDone: (result: BulkResult, message: string) => void;
}

export const EventManySheet: React.FC<EventManySheetProps> = ({
  batch,
  from,
  replaces,
  onDone,
}) => {
  const dispatch = useAppDispatch();
  const { run } = useTask(useSnackbar());
  const parts = useBatchParts(batch);
  const [sign, setSign] = useState(() => soleSignOf(batch.members));
  const isPlaced = replaces !== undefined || sign !== null;

  const save = async (event: SharedEvent | null, outcome: string) => {
    if (!isPlaced) {
      throw new Refusal(NO_SIGN);
    }
    const result = await dispatch(
      changeSharedEvent(batch, sign, { event, replaces }),
    );
    onDone(
      result,
      `Event ${outcome} ${formatCount(result.changes.length)} series`,
    );
  };

  return (
    <EventSheet
      event={replaces}
      newKind="futurePromo"
      firstFutureMonth={from}
      liftPct="own"
      question={
        !replaces && (
          <SignChoice members={batch.members} value={sign} onChange={setSign} />
        )
      }
      renderPreview={event =>
        parts &&
        isPlaced &&
        event && (
          <EventPreview
            parts={parts}
            unit={batch.unit}
            sign={sign}
            change={{ event, replaces }}
          />
        )
      }
      onSave={event => save(event, replaces ? 'changed in' : 'added to')}
      onDelete={() => run(() => save(null, 'deleted from'))}
    />
  );
};
