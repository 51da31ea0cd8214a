import React from 'react';
import { valueAt } from '../../records/column';
import { historyMonthsOf } from '../../series/history';
import type { Run } from '../../series/review/oddRun';
import type { SeriesProps } from '../../types/navigation';
import { formatMonth } from '../../utils/formatDate';
import { AppText } from '../AppText/AppText';
import { Select } from '../Select/Select';
import { Wrap } from '../Wrap/Wrap';

interface RunFieldsProps extends SeriesProps {
  run: Run;
  onChange: (run: Run) => void;
}

export const RunFields: React.FC<RunFieldsProps> = ({
  doc,
  run: { from, to },
  onChange,
}) => {
  const options = historyMonthsOf(doc)
    .filter(
      month =>
        month === from ||
        month === to ||
        valueAt(doc.observations, month) !== null,
    )
    .reverse()
    .map(month => ({ value: month, label: formatMonth(month) }));

  // One month stays one month as its start moves.
  return (
    <Wrap>
      <AppText tone="muted">From</AppText>
      <Select
        label="From"
        options={options}
        value={from}
        onChange={month =>
          onChange({ from: month, to: from === to || month > to ? month : to })
        }
      />
      <AppText tone="muted">to</AppText>
      <Select
        label="To"
        options={options}
        value={to}
        onChange={month =>
          onChange({ from: month < from ? month : from, to: month })
        }
      />
    </Wrap>
  );
};
