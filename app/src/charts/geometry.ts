import { clamp } from 'es-toolkit';
import type { Theme } from '../styles';
import type { ChartMonth } from './chartMonths';
import { marksIn, type Shape } from './marks';
import { scaleOf, type Point } from './scale';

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

type Geometry = ReturnType<typeof geometryOf>;

/** Where everything lies on a canvas of this size. */
export const geometryOf = (
  months: readonly ChartMonth[],
  width: number,
  height: number,
) => {
  const values = months.flatMap(({ actual, forecast, before, range }) => [
    actual,
    forecast,
    before,
    range?.low,
    range?.high,
  ]);
  const scale = scaleOf(months.length, values, width, height);
  const { xOf, yOf } = scale;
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
      (next && next.forecast !== null && (next.actual === null || next.range)
        ? actual
        : null)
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
    ...scale,
    columnWidth: clamp(scale.monthWidth, 5, 24),
    actualRuns: runsOf(months.map(({ actual }, at) => pointAt(actual, at))),
    forecastRuns: runsOf(forecasts.map(pointAt)),
    beforeRuns: runsOf(befores.map(pointAt)),
    band: [...bandEdge('high'), ...bandEdge('low').reverse()],
    overrides: marked(month => (month.override ? month.forecast : null)),
    outliers: marked(month => (month.outlier ? month.actual : null)),
    promotions: columns(month => month.promotion),
    events: columns(month => month.event),
    highlights: columns(
      month => month.highlighted && !month.event && !month.promotion,
    ),
  };
};

export const shapesOf = (geometry: Geometry, theme: Theme): Shape[] => {
  const marks = marksIn(theme);
  const column = { width: geometry.columnWidth, height: geometry.floor };
  return [
    ...marks.highlight({ ...column, centres: geometry.highlights }),
    ...marks.event({ ...column, centres: geometry.events }),
    ...marks.promotion({ ...column, centres: geometry.promotions }),
    ...marks.range(geometry.band),
    ...marks.before(geometry.beforeRuns),
    ...marks.forecast(geometry.forecastRuns),
    ...marks.actual(geometry.actualRuns),
    ...marks.outlier(geometry.outliers),
    ...marks.override(geometry.overrides),
  ];
};
