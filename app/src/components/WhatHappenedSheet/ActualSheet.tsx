import type { Month } from '@monthcast/domain';
import React from 'react';
import { useEditActuals } from '../../hooks/useEditActuals';
import { valueAt } from '../../records/column';
import { setActuals } from '../../series/soFar';
import type { SeriesProps } from '../../types/navigation';
import { formatMonth } from '../../utils/formatDate';
import { ValueSheet } from '../ValueSheet/ValueSheet';

interface ActualSheetProps extends SeriesProps {
  month: Month;
}

export const ActualSheet: React.FC<ActualSheetProps> = ({ doc, month }) => {
  const edit = useEditActuals(doc.series.id);
  return (
    <ValueSheet
      title={`${doc.series.name}, ${formatMonth(month)}`}
      label="Value"
      hint="Enter 0 for a month with no activity."
      value={valueAt(doc.observations, month)}
      onSave={({ value = null }) =>
        edit(setActuals([{ month, value }]), {
          message: `${formatMonth(month)} ${value === null ? 'cleared' : 'saved'}`,
        })
      }
    />
  );
};
