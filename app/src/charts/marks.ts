import type { Theme } from '../styles';
import type { Point, Scale } from './scale';

/** An SVG path and its paint. The plot draws it with Skia, the legend as SVG. */
export interface Shape {
  path: string;
  color: string;
  /** Without one the path is filled. */
  strokeWidth?: number;
  dashes?: number[];
  opacity?: number;
}

/** The size of a mark in a legend. */
export const SAMPLE = { width: 16, height: 12 };

const moveTo = ({ x, y }: Point) => `M${x.toFixed(1)} ${y.toFixed(1)}`;

const lineThrough = (points: readonly Point[]): string =>
  points
    .map((point, at) =>
      at === 0 ? moveTo(point) : moveTo(point).replace('M', 'L'),
    )
    .join('');

/** One outline, given relative to its centre, at each of the points. */
const stamped = (points: readonly Point[], outline: string): string =>
  points.map(point => moveTo(point) + outline).join('');

const circle = (radius: number) =>
  `m${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

const DIAMOND = 'm0 -5l5 5l-5 5l-5 -5z';
const TRIANGLE_CAP = 'm-4 0h8l-4 6z';
const SQUARE_CAP = 'm-3 0h6v6h-6z';

const line = (runs: Point[][], color: string, dashes?: number[]): Shape[] => [
  {
    path: runs
      .filter(run => run.length > 1)
      .map(lineThrough)
      .join(''),
    color,
    strokeWidth: 2,
    dashes,
  },
  {
    path: stamped(runs.filter(run => run.length === 1).flat(), circle(2.5)),
    color,
  },
];

export interface Columns {
  centres: number[];
  width: number;
  height: number;
}

const shade = (
  { centres, width, height }: Columns,
  accent: Theme['accents']['amber'],
  cap: string,
): Shape[] => {
  const tops = centres.map(x => ({ x, y: 0 }));
  const column = `m${-width / 2} 0h${width}v${height}h${-width}z`;
  return [
    { path: stamped(tops, column), color: accent.base, opacity: 0.25 },
    { path: stamped(tops, cap), color: accent.text },
  ];
};

/** Each mark differs from the others in form as well as in colour. */
export const marksIn = ({ colors, accents }: Theme) => ({
  actual: (runs: Point[][]) => line(runs, colors.ink),
  forecast: (runs: Point[][]) => line(runs, accents.violet.text, [5, 3]),
  before: (runs: Point[][]) => line(runs, colors.edge, [2, 3]),
  range: (outline: Point[]): Shape[] => [
    { path: lineThrough(outline), color: colors.band },
  ],
  override: (points: Point[]): Shape[] => {
    const path = stamped(points, circle(4.5));
    return [
      { path, color: colors.override },
      { path, color: colors.ink, strokeWidth: 1.5 },
    ];
  },
  outlier: (points: Point[]): Shape[] => {
    const path = stamped(points, DIAMOND);
    return [
      { path, color: colors.card },
      { path, color: accents.red.text, strokeWidth: 1.5 },
    ];
  },
  promotion: (columns: Columns) => shade(columns, accents.amber, TRIANGLE_CAP),
  event: (columns: Columns) => shade(columns, accents.cyan, SQUARE_CAP),
  highlight: (columns: Columns) => shade(columns, accents.violet, ''),
});

export const gridOf = (
  { width, gridLines }: Scale,
  { colors }: Theme,
): Shape => ({
  path: gridLines.map(({ y }) => `M0 ${y.toFixed(1)}H${width}`).join(''),
  color: colors.fill,
  strokeWidth: 1,
});
