import type { Day } from '@monthcast/domain';
import { range } from 'es-toolkit';
import React from 'react';
import type { ActiveCell } from '../../components/AmountCell';
import { AppText } from '../../components/AppText';
import { Segments } from '../../components/Segments';
import { Select } from '../../components/Select';
import { Wrap } from '../../components/Wrap';
import { useForecast } from '../../hooks/useForecast';
import { useRights } from '../../hooks/useRights';
import type { Edit } from '../../series/edits';
import { headingFor } from '../../series/pace';
import { makeSoFar, makeWhole, runSoFarTo, soFarOf } from '../../series/soFar';
import type { SeriesProps } from '../../types/navigation';
import { formatMonth, formatOrdinal } from '../../utils/formatDate';
import { formatRounded } from '../../utils/formatNumber';

interface CurrentMonthProps extends SeriesProps {
  today: Day;
  activeCell: ActiveCell;
  onEdit: (edit: Edit) => boolean;
}

const KINDS = [
  { value: 'soFar', label: 'So far' },
  { value: 'whole', label: 'Whole month' },
] as const;

/** Says whether this month's value is the month so far, and changes that. */
export const CurrentMonth: React.FC<CurrentMonthProps> = ({
  doc,
  today,
  activeCell,
  onEdit,
}) => {
  const { canEdit } = useRights(doc);

  const { timeline } = useForecast(doc);
  const { month } = today;
  const soFar = soFarOf(doc, month);
  const heading =
    soFar && headingFor(doc, soFar, timeline.figureAt(month)?.value);
  const change = (changing: Edit) =>
    (activeCell.current?.save() ?? true) && onEdit(changing);

  return (
    <>
      {canEdit && (
        <Segments
          label={`The value for ${formatMonth(month)} is`}
          options={KINDS}
          value={soFar ? 'soFar' : 'whole'}
          onChange={kind =>
            change(kind === 'soFar' ? makeSoFar(today) : makeWhole(month))
          }
        />
      )}
      {soFar && (
        <Wrap spread>
          <AppText variant="caption" tone="muted">
            {typeof heading === 'number'
              ? `Heading for ${formatRounded(heading)}`
              : 'It changes no forecast'}
          </AppText>
          <Select
            label="So far runs to"
            disabled={!canEdit}
            options={range(1, Math.max(today.day, soFar.day) + 1).map(day => ({
              value: day,
              label: `By the ${formatOrdinal(day)}`,
            }))}
            value={soFar.day}
            onChange={day => change(runSoFarTo({ month, day }))}
          />
        </Wrap>
      )}
    </>
  );
};
