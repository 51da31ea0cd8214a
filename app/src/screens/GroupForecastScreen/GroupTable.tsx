import { compact } from 'es-toolkit';
import React from 'react';
import { FigureTable } from '../../components/FigureTable/FigureTable';
import type { FigureRow } from '../../components/FigureTable/FigureTableRow';
import type { MonthFigure, Timeline } from '../../series/year/timeline';
import { isActual, isPartlyActual, yearBefore } from '../../series/year/totals';
import { wordSource } from '../../series/year/wording';
import { briefFormatOf, rangeFormatOf } from '../../utils/formatColumn';
import { formatMonth } from '../../utils/formatDate';

interface GroupTableProps {
  timeline: Timeline;
  figures: readonly MonthFigure[];
}

export const GroupTable: React.FC<GroupTableProps> = ({
  timeline,
  figures,
}) => {
  const lastYears = figures.map(({ month }) => {
    const before = timeline.figureAt(yearBefore(month));
    return before && isActual(before) ? before.value : null;
  });
  const values = [
    ...figures.map(({ value }) => value),
    ...lastYears.filter(value => value !== null),
  ];
  const format = briefFormatOf(values);
  const formatLikely = rangeFormatOf(figures.map(({ range }) => range));

  const rowOf = (figure: MonthFigure, at: number): FigureRow => {
    const { month, value, range, incomplete } = figure;
    const lastYear = lastYears[at];
    return {
      title: formatMonth(month),
      cells: [
        lastYear === null ? null : { text: format(lastYear) },
        {
          text: format(value),
          strong: true,
          tone: value < 0 ? 'red' : undefined,
        },
      ],
      notes: compact([
        isPartlyActual(figure) && {
          text: wordSource(figure),
          tone: 'violet' as const,
        },
        incomplete && { text: 'Incomplete', tone: 'amber' as const },
      ]),
      lastNote: range && `Likely ${formatLikely(range)}`,
    };
  };

  return (
    <FigureTable
      headings={['Month', 'Last year', 'Final']}
      figures={values.map(format)}
      rows={figures.map(rowOf)}
    />
  );
};
