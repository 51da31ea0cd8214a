import { addMonths, LIMITS, monthsFrom, type Month } from '@monthcast/domain';
import React, { useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { soleSignOf, type Batch } from '../../series/many/batch';
import type { Stretch } from '../../series/stretch';
import type { BulkResult } from '../../store/thunks/bulk';
import { adjustMany } from '../../store/thunks/many';
import { formatCount } from '../../utils/formatNumber';
import { Refusal } from '../../utils/refusal';
import { StretchSheet } from '../StretchSheet';
import { AdjustPreview } from './AdjustPreview';
import { SignChoice } from './SignChoice';
import { useBatchParts } from './useBatchParts';
import { NO_SIGN } from './wording';

interface AdjustManySheetProps {
  batch: Batch;
  /** The first month that is forecast. */
  from: Month;
  onDone: (result: BulkResult, message: string) => void;
}

export const AdjustManySheet: React.FC<AdjustManySheetProps> = ({
  batch,
  from,
  onDone,
}) => {
  const dispatch = useAppDispatch();
  const parts = useBatchParts(batch);
  const [sign, setSign] = useState(() => soleSignOf(batch.members));
  const [holdsOverrides, setHoldsOverrides] = useState(false);

  const save = async (stretch: Stretch) => {
    if (!sign) {
      throw new Refusal(NO_SIGN);
    }
    const result = await dispatch(
      adjustMany(batch, { ...stretch, sign, holdsOverrides }),
    );
    const count = `${formatCount(result.changes.length)} series`;
    onDone(
      result,
      stretch.mode === 'clear'
        ? `Overrides cleared in ${count}`
        : `${count} adjusted`,
    );
  };

  return (
    <StretchSheet
      months={monthsFrom(from, LIMITS.horizon)}
      initialTo={addMonths(from, 11)}
      valueMode={
        batch.unit === null
          ? null
          : {
              name: 'To a total',
              label: 'Total',
              hint: 'What these months should come to together. Each changes in proportion.',
              signed: batch.members.some(({ factor }) => factor < 0),
            }
      }
      question={
        <SignChoice members={batch.members} value={sign} onChange={setSign} />
      }
      renderPreview={stretch =>
        parts &&
        sign &&
        stretch && (
          <AdjustPreview
            parts={parts}
            unit={batch.unit}
            adjustment={{ ...stretch, sign, holdsOverrides }}
            onHold={setHoldsOverrides}
          />
        )
      }
      onSave={save}
    />
  );
};
