import { clamp } from 'es-toolkit';
import { valueTicks } from './axes';
import type { ChartMonth } from './chartMonths';

export interface Point {
  x: number;
  y: number;
}

/** Room for the event caps above the plot, and for marks at its other edges. */
const INSET = { top: 16, side: 7, bottom: 7 };

const valueTicksOf = (months: readonly ChartMonth[]) => {
  const values = months
    .flatMap(({ actual, forecast, before, range }) => [
      actual,
      forecast,
      before,
      range?.low,
      range?.high,
    ])
    .filter(value => typeof value === 'number');
  return valueTicks(Math.min(...values), Math.max(...values));
};

/** Splits at each null, so that a line has a gap where a month is missing. */
const runsOf = <Item>(items: (Item | null)[]): Item[][] => {
  const runs: Item[][] = [[]];
  for (const item of items) {
    if (item === null) {
      runs.push([]);
    } else {
      runs[runs.length - 1].push(item);
    }
  }
  return runs.filter(run => run.length > 0);
};

export type Geometry = ReturnType<typeof geometryOf>;

/** Where everything lies on a canvas of this size. */
export const geometryOf = (
  months: readonly ChartMonth[],
  width: number,
  height: number,
) => {
  const ticks = valueTicksOf(months);
  const low = ticks[0].value;
  const high = ticks[ticks.length - 1].value;
  const floor = height - INSET.bottom;
  const monthWidth = (width - 2 * INSET.side) / months.length;
  const xOf = (at: number) => INSET.side + (at + 0.5) * monthWidth;
  const yOf = (value: number) =>
    floor - ((value - low) / (high - low)) * (floor - INSET.top);
  const pointAt = (value: number | null, at: number): Point | null =>
    value === null ? null : { x: xOf(at), y: yOf(value) };
  const marked = (valueOf: (month: ChartMonth) => number | null) =>
    months.flatMap((month, at) => pointAt(valueOf(month), at) ?? []);
  const columns = (has: (month: ChartMonth) => boolean | undefined) =>
    months.flatMap((month, at) => (has(month) ? xOf(at) : []));

  // The forecasts and the band set out from the last actual.
  const forecasts = months.map(({ actual, forecast }, at) => {
    const next = months.at(at + 1);
    return (
      forecast ??
      (next?.actual === null && next.forecast !== null ? actual : null)
    );
  });
  const befores = months.map(
    ({ actual, before }, at) =>
      before ?? (months.at(at + 1)?.before === undefined ? null : actual),
  );
  const bandEdge = (edge: 'low' | 'high') =>
    forecasts.flatMap(
      (value, at) => pointAt(months[at].range?.[edge] ?? value, at) ?? [],
    );

  return {
    width,
    floor,
    xOf,
    monthAt: (x: number) =>
      clamp(Math.floor((x - INSET.side) / monthWidth), 0, months.length - 1),
    columnWidth: clamp(monthWidth, 5, 24),
    gridLines: ticks.map(({ value, label }) => ({ y: yOf(value), label })),
    actualRuns: runsOf(months.map(({ actual }, at) => pointAt(actual, at))),
    forecastRuns: runsOf(forecasts.map(pointAt)),
    beforeRuns: runsOf(befores.map(pointAt)),
    band: [...bandEdge('high'), ...bandEdge('low').reverse()],
    overrides: marked(month => (month.override ? month.forecast : null)),
    outliers: marked(month => (month.outlier ? month.actual : null)),
    promotions: columns(month => month.promotion),
    events: columns(month => month.event),
  };
};
