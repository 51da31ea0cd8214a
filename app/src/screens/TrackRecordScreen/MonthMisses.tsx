import React from 'react';
import { FactRow } from '../../components/FactRow';
import { ListCard } from '../../components/ListCard';
import type { TrackMonth } from '../../forecast';
import { briefFormatOf } from '../../utils/formatColumn';
import { formatMonth } from '../../utils/formatDate';

interface MonthMissesProps {
  months: readonly TrackMonth[];
}

const NOT_SCORED = {
  outlier: { label: 'Outlier', accent: 'red' },
  event: { label: 'Tagged', accent: 'cyan' },
} as const;

export const MonthMisses: React.FC<MonthMissesProps> = ({ months }) => {
  const format = briefFormatOf(
    months.flatMap(({ actual, forecast }) => [actual, forecast]),
  );
  return (
    <ListCard>
      {months
        .map(({ month, actual, forecast, setAside }) => (
          <FactRow
            key={month}
            title={formatMonth(month)}
            chip={setAside && NOT_SCORED[setAside]}
            value={`Actual ${format(actual)}`}
            caption={`Replayed ${format(forecast)}`}
          />
        ))
        .reverse()}
    </ListCard>
  );
};
