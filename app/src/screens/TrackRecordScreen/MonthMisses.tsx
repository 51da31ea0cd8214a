import React from 'react';
import { FactRow } from '../../components/FactRow';
import { ListCard } from '../../components/ListCard';
import type { TrackMonth } from '../../forecast';
import { formatMonth } from '../../utils/formatDate';
import { formatBrief, formatRounded } from '../../utils/formatNumber';

interface MonthMissesProps {
  months: readonly TrackMonth[];
}

const NOT_SCORED = {
  outlier: { label: 'Outlier', accent: 'red' },
  event: { label: 'Tagged', accent: 'cyan' },
} as const;

export const MonthMisses: React.FC<MonthMissesProps> = ({ months }) => (
  <ListCard>
    {months
      .map(({ month, actual, forecast, setAside }) => (
        <FactRow
          key={month}
          title={formatMonth(month)}
          chip={setAside && NOT_SCORED[setAside]}
          value={`Actual ${formatBrief(actual)}`}
          caption={`Forecast ${formatRounded(forecast)}`}
        />
      ))
      .reverse()}
  </ListCard>
);
