import { useMemo, useState } from 'react';
import { chartMonthsOf, YEARS_CHARTED } from '../../charts/chartMonths';
import type { Plan, ReadyForecast } from '../../forecast';
import { historyLengthOf } from '../../records/column';
import type { SeriesDoc } from '../../types/seriesDoc';
import { countOf } from '../../utils/formatNumber';

const ALL = Infinity;
const YEAR_CHOICES = [1, 3, 5];

export type ChartSpan = ReturnType<typeof useChartSpan>;

/** How many years of history the chart shows, and the months that gives. */
export const useChartSpan = (
  doc: SeriesDoc,
  forecast: ReadyForecast | null,
  plan: Plan | null,
) => {
  const [wanted, setYears] = useState(YEARS_CHARTED);
  const historyLength = historyLengthOf(doc.observations);
  const shorter = YEAR_CHOICES.filter(count => count * 12 < historyLength);
  const years = shorter.includes(wanted) ? wanted : ALL;
  const months = useMemo(
    () => chartMonthsOf(doc, forecast, plan, years * 12),
    [doc, forecast, plan, years],
  );
  const options = [
    ...shorter.map(value => ({ value, label: countOf(value, 'year') })),
    { value: ALL, label: 'All' },
  ];
  return { months, options, years, setYears };
};
