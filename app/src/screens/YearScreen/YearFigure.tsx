import { round } from 'es-toolkit';
import React from 'react';
import { Figure } from '../../components/Figure';
import { TotalLines } from '../../components/TotalLines';
import type { Timeline } from '../../series/year/timeline';
import { isSettled, type Total } from '../../series/year/totals';
import { wordOutlook } from '../../series/year/wording';
import type { Year } from '../../series/year/year';
import { briefFormatOf, decimalsFor } from '../../utils/formatColumn';
import { formatRounded } from '../../utils/formatNumber';

interface YearFigureProps {
  timeline: Timeline;
  year: Year;
  total: Total;
  unit: string;
}

/** The two parts are rounded so that they add up to the figure as shown. */
const wordParts = (total: number, toDate: number): string => {
  const decimals = decimalsFor([total]);
  const [whole, done] = [total, toDate].map(one => round(one, decimals));
  const format = briefFormatOf([done, whole - done], decimals);
  return `${format(done)} so far ${whole < done ? '−' : '+'} ${format(Math.abs(whole - done))} expected`;
};

export const YearFigure: React.FC<YearFigureProps> = ({
  timeline,
  year,
  total,
  unit,
}) => {
  const { toDate, change, first } = year;
  const hasParts =
    timeline.totalRule === 'sum' &&
    toDate &&
    !isSettled(total) &&
    total.figures.length === year.months.length;
  return (
    <>
      <Figure
        label={
          hasParts
            ? wordParts(total.value, toDate.value)
            : wordOutlook(timeline, year, total)
        }
        figure={formatRounded(total.value)}
        unit={unit}
      />
      <TotalLines range={total.range} change={change} year={first} />
    </>
  );
};
