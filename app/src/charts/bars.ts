import type { Month } from '@monthcast/domain';
import { compact } from 'es-toolkit';
import type { MonthFigure, Timeline } from '../series/year/timeline';
import { isActual, isPartlyActual, yearBefore } from '../series/year/totals';
import { wordLikely, wordSource } from '../series/year/wording';
import type { Theme } from '../styles';
import { formatMonthInitial, formatYear } from '../utils/formatDate';
import { formatRounded } from '../utils/formatNumber';
import type { Drawing } from './drawing';
import { SAMPLE, type Shape } from './marks';
import { scaleOf } from './scale';

/** All that the bars show of one month. */
export interface BarMonth {
  month: Month;
  figure: MonthFigure | undefined;
  lastYear: number | undefined;
  target: number | null;
}

/** `plain` leaves out last year and the target. */
export const barMonthsOf = (
  timeline: Timeline,
  months: readonly Month[],
  plain = false,
): BarMonth[] =>
  months.map(month => ({
    month,
    figure: timeline.figureAt(month),
    lastYear: plain ? undefined : timeline.figureAt(yearBefore(month))?.value,
    target: plain ? null : timeline.targetAt(month),
  }));

interface Box {
  x: number;
  width: number;
  top: number;
  bottom: number;
}

const outlineOf = ({ x, width, top, bottom }: Box): string => {
  const height = Math.max(1, bottom - top);
  const corner = Math.min(3, height / 2, width / 2);
  const arc = (across: number, down: number) =>
    `a${corner} ${corner} 0 0 1 ${across * corner} ${down * corner}`;
  const [side, end] = [height - 2 * corner, width - 2 * corner];
  return `M${x - width / 2} ${top + corner}${arc(1, -1)}h${end}${arc(1, 1)}v${side}${arc(-1, 1)}h${-end}${arc(-1, -1)}z`;
};

const barMarksIn = ({ colors, accents }: Theme) => {
  const filled = (color: string) => (boxes: Box[]) => [
    { path: boxes.map(outlineOf).join(''), color },
  ];
  const stroked = (path: string, color: string, strokeWidth: number) => ({
    path,
    color,
    strokeWidth,
  });
  const { violet, green, red } = accents;
  return {
    lastYear: filled(colors.shadowBar),
    actual: filled(colors.ink),
    loss: filled(red.text),
    partly: filled(violet.text),
    forecast: (boxes: Box[]): Shape[] => [
      ...filled(violet.tint)(boxes),
      {
        ...stroked(boxes.map(outlineOf).join(''), violet.text, 1),
        dashes: [3, 2],
      },
    ],
    range: (boxes: Box[]): Shape[] => [
      stroked(
        boxes.map(({ x, top, bottom }) => `M${x} ${top}V${bottom}`).join(''),
        violet.text,
        1.5,
      ),
    ],
    target: (boxes: Box[]): Shape[] => [
      stroked(
        boxes
          .map(
            ({ x, width, top }) => `M${x - width / 2 - 3} ${top}h${width + 6}`,
          )
          .join(''),
        green.text,
        2.5,
      ),
    ],
  };
};

type MarkName = keyof ReturnType<typeof barMarksIn>;

const barWhere =
  (isMeant: (figure: MonthFigure) => boolean) =>
  ({ figure }: BarMonth) =>
    figure && isMeant(figure) ? [0, figure.value] : null;

/** The two values between which each mark runs, for a month that has it. */
const ENDS: Record<MarkName, (month: BarMonth) => number[] | null | undefined> =
  {
    lastYear: ({ lastYear }) => (lastYear === undefined ? null : [0, lastYear]),
    actual: barWhere(figure => isActual(figure) && figure.value >= 0),
    loss: barWhere(figure => isActual(figure) && figure.value < 0),
    partly: barWhere(isPartlyActual),
    forecast: barWhere(figure => !isActual(figure) && !isPartlyActual(figure)),
    range: ({ figure }) =>
      figure?.range && [figure.range.low, figure.range.high],
    target: ({ target }) => (target === null ? null : [target]),
  };

/** From the back to the front. */
const MARKS = Object.keys(ENDS) as MarkName[];

const wordsOf = (
  { figure, lastYear, target }: BarMonth,
  lastYearName: string,
): string[] =>
  compact([
    figure ? `${wordSource(figure)} ${formatRounded(figure.value)}` : 'No data',
    figure?.incomplete && 'Incomplete',
    figure?.range && wordLikely(figure.range),
    lastYear !== undefined && `${lastYearName}: ${formatRounded(lastYear)}`,
    target !== null && `Target ${formatRounded(target)}`,
  ]);

/** A year's months as bars, with the year before behind them. */
export const drawBars = (
  months: readonly BarMonth[],
  { width, height }: { width: number; height: number },
  theme: Theme,
): Drawing => {
  const values = MARKS.flatMap(mark => months.flatMap(ENDS[mark]));
  const scale = scaleOf(months.length, [0, ...values], width, height);
  const barWidth = Math.max(2, scale.monthWidth * 0.5);
  const marks = barMarksIn(theme);
  const boxesOf = (mark: MarkName): Box[] =>
    months.flatMap((month, at) => {
      const ends = ENDS[mark](month)?.map(scale.yOf);
      const shift = mark === 'lastYear' ? -0.3 * barWidth : 0.15 * barWidth;
      return ends
        ? {
            x: scale.xOf(at) + shift,
            width: barWidth,
            top: Math.min(...ends),
            bottom: Math.max(...ends),
          }
        : [];
    });

  const lastYearName = formatYear(yearBefore(months[0].month));
  const isPlan = months.every(({ figure }) => figure?.source !== 'forecast');
  const names: [MarkName, string][] = [
    ['actual', 'Actual'],
    ['loss', 'Loss'],
    ['partly', 'Partly forecast'],
    ['forecast', isPlan ? 'Plan' : 'Forecast'],
    ['range', 'Range'],
    ['lastYear', lastYearName],
    ['target', 'Target'],
  ];
  const sampleOf = (mark: MarkName): Box => ({
    x: SAMPLE.width / 2,
    width: 10,
    top: mark === 'target' ? SAMPLE.height / 2 : 1,
    bottom: SAMPLE.height - 1,
  });

  return {
    scale,
    shapes: MARKS.flatMap(mark => marks[mark](boxesOf(mark))),
    ticks: months.map(({ month }, at) => ({
      at,
      label: formatMonthInitial(month),
    })),
    legend: names
      .filter(([mark]) => months.some(ENDS[mark]))
      .map(([mark, name]) => ({ name, shapes: marks[mark]([sampleOf(mark)]) })),
    readingAt: at => ({
      month: months[at].month,
      lines: wordsOf(months[at], lastYearName),
    }),
  };
};
