import { compact, mapValues } from 'es-toolkit';
import React from 'react';
import { FigureTable, type FigureRow } from '../../components/FigureTable';
import type { PlanRow } from '../../forecast';
import type { ReadyForecast } from '../../forecast/types';
import { valueAt } from '../../records/column';
import { liveEventsOf } from '../../series/edits';
import { wordOverride } from '../../series/overrides';
import { isDiscontinued } from '../../series/planning';
import { wordLift, yearlyLiftIn } from '../../series/review/repeats';
import { yearBefore } from '../../series/year/totals';
import type { SeriesProps } from '../../types/navigation';
import {
  briefFormatOf,
  columnFormatOf,
  fineDecimalsFor,
  rangeFormatOf,
} from '../../utils/formatColumn';
import { formatMonth } from '../../utils/formatDate';
import { roundingFor } from '../../utils/formatNumber';
import { eventNoteOf } from './planTexts';

interface PlanTableProps extends SeriesProps {
  rows: readonly PlanRow[];
  forecast: ReadyForecast | null;
  onPress?: (row: PlanRow) => void;
}

const HEADINGS = ['Month', 'Generated', 'Override', 'Final'];

export const PlanTable: React.FC<PlanTableProps> = ({
  doc,
  rows,
  forecast,
  onPress,
}) => {
  const events = liveEventsOf(doc);
  const round = roundingFor(doc.observations.values);
  const figures = rows.flatMap(row => [
    round(row.generated),
    row.override ?? round(row.final),
  ]);
  const format = columnFormatOf(figures, fineDecimalsFor(figures));
  const lastYears = rows.map(row =>
    valueAt(doc.observations, yearBefore(row.month)),
  );
  const formatLastYear = briefFormatOf(lastYears);
  const formatLikely = rangeFormatOf(
    rows.map(({ range }) => range && mapValues(range, round)),
  );

  const rowOf = (row: PlanRow, at: number): FigureRow => {
    const overridden = row.override !== null;
    const final = format(row.override ?? round(row.final));
    const event = eventNoteOf(row, events);
    const lastYear = lastYears[at];
    const lift = yearlyLiftIn(forecast, row.month);
    const about = wordOverride(doc, row.month);
    return {
      title: formatMonth(row.month),
      cells: [
        { text: format(round(row.generated)), struck: overridden },
        overridden
          ? { text: final, strong: true, tone: 'green' }
          : (onPress && 'add') || null,
        { text: final, strong: true },
      ],
      notes: compact([
        lastYear !== null && { text: `Last year ${formatLastYear(lastYear)}` },
        event && { text: event, tone: 'amber' as const },
        lift &&
          !isDiscontinued(doc) && {
            text: `Includes yearly ${wordLift(lift)}`,
            tone: 'cyan' as const,
          },
        about && { text: about, tone: 'green' as const },
      ]),
      lastNote:
        row.range && `Likely ${formatLikely(mapValues(row.range, round))}`,
      tint: overridden ? 'green' : event ? 'amber' : undefined,
      action: onPress && {
        hint: 'Overrides this month',
        onPress: () => onPress(row),
      },
    };
  };

  return (
    <FigureTable
      headings={HEADINGS}
      figures={figures.map(format)}
      rows={rows.map(rowOf)}
    />
  );
};
