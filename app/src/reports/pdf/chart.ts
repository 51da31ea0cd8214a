import svgpath from 'svgpath';
import { drawBars, type BarMonth } from '../../charts/bars';
import { gridOf, SAMPLE, type Shape } from '../../charts/marks';
import { lightTheme } from '../../styles/theme';
import { formatShortMonthName } from '../../utils/formatDate';
import { MARGIN, type Pages } from './pages';
import type { TextStyle } from './pen';

const PLOT_HEIGHT = 150;
const AXIS_WIDTH = 36;
const LABEL: TextStyle = { size: 8, color: lightTheme.colors.muted };

/** With its labels and legend. */
export const CHART_HEIGHT = PLOT_HEIGHT + 44;

/** An SVG path as the moves, lines and curves that a PDF has. */
const operationsOf = (path: string, left: number, top: number) => {
  const operations: { op: string; c: number[] }[] = [];
  svgpath(path)
    .abs()
    .unarc()
    .translate(left, top)
    .iterate(([command, ...numbers], _at, x, y) => {
      const c =
        { H: [numbers[0], y], V: [x, numbers[0]] }[command as string] ??
        numbers;
      operations.push({
        op: { M: 'm', C: 'c', Z: 'h' }[command.toUpperCase()] ?? 'l',
        c: c as number[],
      });
    });
  return operations;
};

const drawShapes = (
  { pdf }: Pages,
  shapes: readonly Shape[],
  left: number,
  top: number,
) => {
  for (const { path, color, strokeWidth, dashes = [] } of shapes.filter(
    shape => shape.path !== '',
  )) {
    if (strokeWidth) {
      pdf
        .setDrawColor(color)
        .setLineWidth(0.75 * strokeWidth)
        .setLineDashPattern(dashes, 0);
      pdf.path(operationsOf(path, left, top)).stroke();
    } else {
      pdf
        .setFillColor(color)
        .path(operationsOf(path, left, top))
        .fill();
    }
  }
  pdf.setLineDashPattern([], 0);
};

/** The Year screen's bars, as vectors. */
export const drawChart = (pages: Pages, months: readonly BarMonth[]): void => {
  const { pen } = pages;
  pages.makeRoom(CHART_HEIGHT);
  const [left, top] = [MARGIN + AXIS_WIDTH, pages.y];
  const { scale, shapes, legend } = drawBars(
    months,
    { width: pages.width - AXIS_WIDTH, height: PLOT_HEIGHT },
    lightTheme,
  );

  drawShapes(pages, [gridOf(scale, lightTheme), ...shapes], left, top);
  scale.gridLines.forEach(({ y, label }) =>
    pen.write(label, left - 6, top + y + 3, LABEL, 'right'),
  );
  months.forEach(({ month }, at) =>
    pen.write(
      formatShortMonthName(month),
      left + scale.xOf(at),
      top + PLOT_HEIGHT + 6,
      LABEL,
      'center',
    ),
  );

  let x = left;
  for (const { name, shapes: sample } of legend) {
    drawShapes(pages, sample, x, top + PLOT_HEIGHT + 17);
    pen.write(name, x + SAMPLE.width + 2, top + PLOT_HEIGHT + 26, LABEL);
    x += SAMPLE.width + pen.widthOf(name, LABEL) + 14;
  }
  pages.y += CHART_HEIGHT;
};
