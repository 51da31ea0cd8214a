import React from 'react';
import { useEdit } from '../../hooks/useEdit';
import { useRights } from '../../hooks/useRights';
import { changePlanning, planningOf } from '../../series/planning';
import type { SeriesProps } from '../../types/navigation';
import { formatMonth } from '../../utils/formatDate';
import { Notice } from '../Notice/Notice';
import { Pill } from '../Pill/Pill';

export const DiscontinuedNotice: React.FC<SeriesProps> = ({ doc }) => {
  const { isOwner } = useRights(doc);
  const edit = useEdit(doc.series.id);
  const { lastMonthOnSale } = planningOf(doc);
  return (
    lastMonthOnSale && (
      <Notice
        message={`Discontinued after ${formatMonth(lastMonthOnSale)}, so its forecast is 0 and no month is asked for.`}>
        {isOwner && (
          <Pill
            label="Put back on sale"
            onPress={() =>
              edit(changePlanning({ lastMonthOnSale: null }), {
                message: 'Back on sale',
              })
            }
          />
        )}
      </Notice>
    )
  );
};
