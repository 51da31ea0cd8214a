import type { Month } from '@monthcast/domain';
import { chunk, compact, difference, upperFirst } from 'es-toolkit';
import React, { useState } from 'react';
import { FigureTable, type FigureRow } from '../../components/FigureTable';
import { Segments } from '../../components/Segments';
import {
  comparedColumnsOf,
  figuresInPeriods,
  periodFiguresOf,
  periodFormatOf,
  type PeriodFigures,
} from '../../series/year/periods';
import type { Timeline } from '../../series/year/timeline';
import {
  isActual,
  isIncomplete,
  isPartlyActual,
  monthsIn,
} from '../../series/year/totals';
import { nameMonths } from '../../series/year/wording';
import type { Year } from '../../series/year/year';
import { rangeFormatOf } from '../../utils/formatColumn';
import { formatShortMonthName, formatYear } from '../../utils/formatDate';
import { formatList } from '../../utils/formatNames';

interface YearTableProps {
  timeline: Timeline;
  year: Year;
  onPressMonth?: (month: Month) => void;
}

const GRAINS = [
  { value: 1, label: 'Months' },
  { value: 3, label: 'Quarters' },
];

/** What is not an actual in a row's figure, and what it leaves out. */
const notesOf = ({ months, total }: PeriodFigures): FigureRow['notes'] => {
  const open = total?.figures.filter(figure => !isActual(figure)) ?? [];
  const unknown = total ? difference(months, monthsIn(total)) : [];
  const source = open[0]?.source;
  return compact([
    source && {
      text:
        open.length === total?.figures.length && !open.some(isPartlyActual)
          ? upperFirst(source)
          : `Partly ${source}`,
      tone: 'violet' as const,
    },
    total &&
      isIncomplete(total) && { text: 'Incomplete', tone: 'amber' as const },
    unknown.length > 0 && {
      text: `Without ${formatList(unknown.map(formatShortMonthName))}`,
      tone: 'amber' as const,
    },
  ]);
};

/** The year's months or quarters, against last year and the target. */
export const YearTable: React.FC<YearTableProps> = ({
  timeline,
  year,
  onPressMonth,
}) => {
  const [grain, setGrain] = useState(1);
  const periods = chunk(year.months, grain).map(months =>
    periodFiguresOf(timeline, months),
  );
  const format = periodFormatOf(periods);
  const formatLikely = rangeFormatOf(periods.map(({ total }) => total?.range));
  const columns = comparedColumnsOf(periods, year.first);

  const rowOf = (period: PeriodFigures, at: number): FigureRow => {
    const { months, total } = period;
    const onPress = grain === 1 && onPressMonth;
    return {
      title: grain === 1 ? formatShortMonthName(months[0]) : `Q${at + 1}`,
      cells: [
        ...columns.map(({ name }) => {
          const value = period[name];
          return value === null ? null : { text: format(value) };
        }),
        total
          ? { text: format(total.value), strong: true }
          : { text: 'No data' },
      ],
      notes: [
        ...(grain === 1 ? [] : [{ text: nameMonths(months) }]),
        ...notesOf(period),
      ],
      lastNote: total?.range && `Likely ${formatLikely(total.range)}`,
      action: onPress
        ? {
            hint: 'Sets this month’s target',
            onPress: () => onPress(months[0]),
          }
        : undefined,
    };
  };

  return (
    <>
      <Segments
        label="Show by"
        options={GRAINS}
        value={grain}
        onChange={setGrain}
      />
      <FigureTable
        headings={[
          '',
          ...columns.map(({ heading }) => heading),
          formatYear(year.first),
        ]}
        figures={['No data', ...figuresInPeriods(periods).map(format)]}
        rows={periods.map(rowOf)}
      />
    </>
  );
};
