import type { Theme } from '../styles';
import type { ChartMonth } from './chartMonths';
import type { LegendEntry } from './drawing';
import { marksIn, SAMPLE } from './marks';
import { markNamesFor } from './wording';

export const legendOf = (
  months: readonly ChartMonth[],
  theme: Theme,
): LegendEntry[] => {
  const { width, height } = SAMPLE;
  const marks = marksIn(theme);
  const names = markNamesFor(months);
  const centre = { x: width / 2, y: height / 2 };
  const across = (y: number) => [
    { x: 0, y },
    { x: width, y },
  ];
  const column = { centres: [centre.x], width: 10, height };
  const samples = [
    ['actual', marks.actual([across(centre.y)])],
    ['before', marks.before([across(centre.y)])],
    ['forecast', marks.forecast([across(centre.y)])],
    ['range', marks.range([...across(1), ...across(height - 1).reverse()])],
    ['override', marks.override([centre])],
    ['outlier', marks.outlier([centre])],
    ['promotion', marks.promotion(column)],
    ['event', marks.event(column)],
  ] as const;
  return samples
    .filter(([mark]) => months.some(month => month[mark] || month[mark] === 0))
    .map(([mark, shapes]) => ({ name: names[mark], shapes }));
};
