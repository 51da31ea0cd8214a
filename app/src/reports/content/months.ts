import { compact, lowerFirst, range } from 'es-toolkit';
import { barMonthsOf } from '../../charts/bars';
import {
  comparedColumnsOf,
  periodFiguresOf,
  periodFormatOf,
  type PeriodFigures,
} from '../../series/year/periods';
import { TOTAL_RULE_NAMES, wordSource } from '../../series/year/wording';
import type { Year } from '../../series/year/year';
import { formatRange, rangeFormatOf } from '../../utils/formatColumn';
import { formatMonth, formatYear } from '../../utils/formatDate';
import { formatRounded, type NumberFormat } from '../../utils/formatNumber';
import type { ReportSection, ReportSubject } from '../types';

/** The year's chart, and its months against last year and the target. */
export const monthsSectionOf = (
  { timeline, caveatsOf }: ReportSubject,
  year: Year,
): ReportSection => {
  const periods = year.months.map(month => periodFiguresOf(timeline, [month]));
  const whole = periodFiguresOf(timeline, year.months);
  const format = periodFormatOf(periods);
  const formatLikely = rangeFormatOf(periods.map(({ total }) => total?.range));
  const columns = comparedColumnsOf(periods, year.first);

  const cellsOf = (period: PeriodFigures, formatFigure: NumberFormat) => [
    ...columns.map(({ name }) => {
      const value = period[name];
      return value === null ? '' : formatFigure(value);
    }),
    period.total ? formatFigure(period.total.value) : 'No data',
  ];
  const rowOf = (period: PeriodFigures) => {
    const [figure] = period.total?.figures ?? [];
    return [
      formatMonth(period.months[0]),
      figure
        ? `${wordSource(figure)}${figure.incomplete ? ', incomplete' : ''}`
        : '',
      ...cellsOf(period, format),
      figure?.range ? formatLikely(figure.range) : '',
    ];
  };
  const headings = [
    'Month',
    '',
    ...columns.map(({ heading }) => heading),
    formatYear(year.first),
    'Likely range',
  ];

  return {
    title: `${formatYear(year.first)}, month by month`,
    paragraphs: compact([
      caveatsOf(year),
      timeline.totalRule !== 'sum' &&
        `A year is ${lowerFirst(TOTAL_RULE_NAMES[timeline.totalRule])}.`,
    ]),
    chart:
      (year.total ?? year.target)
        ? barMonthsOf(timeline, year.months)
        : undefined,
    table: {
      headings,
      widths: headings.map((_, at) =>
        at === 1 || at === headings.length - 1 ? 1.6 : 1,
      ),
      figures: range(2, headings.length),
      rows: periods.map(rowOf),
      total: [
        'Year',
        '',
        ...cellsOf(whole, formatRounded),
        whole.total?.range ? formatRange(whole.total.range) : '',
      ],
    },
  };
};
