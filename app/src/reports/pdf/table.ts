import { mapInSteps, type Steps } from '@monthcast/domain';
import { range, sum } from 'es-toolkit';
import { lightTheme } from '../../styles/theme';
import type { ReportTable } from '../types';
import { LINE_HEIGHT, MARGIN, type Pages } from './pages';
import type { TextStyle } from './pen';

const SIZE = 9;
const PADDING = { x: 5, y: 2.5 };
const { divider, muted, fill } = lightTheme.colors;

const HEADING: TextStyle = { size: SIZE, color: muted };
const BODY: TextStyle = { size: SIZE };
const TOTAL: TextStyle = { size: SIZE, bold: true, background: fill };

/** Draws a table, with its headings again on each new page. Yields the share that is done. */
export function* tableSteps(
  pages: Pages,
  { headings, widths, figures, rows, total }: ReportTable,
): Steps<void> {
  const { pdf, pen } = pages;
  const scale = pages.width / sum(widths);
  const edges = range(widths.length + 1).map(
    at => MARGIN + scale * sum(widths.slice(0, at)),
  );

  const drawRow = (cells: string[], style: TextStyle): void => {
    const lines = cells.map((cell, at) =>
      pen.wrap(cell, scale * widths[at] - 2 * PADDING.x, style),
    );
    const height =
      SIZE * LINE_HEIGHT * Math.max(...lines.map(({ length }) => length)) +
      2 * PADDING.y;
    if (pages.makeRoom(height) && cells !== headings) {
      drawRow(headings, HEADING);
    }
    if (style.background) {
      pdf
        .setFillColor(style.background)
        .rect(MARGIN, pages.y, pages.width, height, 'F');
    }
    lines.forEach((cell, at) =>
      cell.forEach((line, down) => {
        const y = pages.y + PADDING.y + SIZE * (1 + LINE_HEIGHT * down);
        return figures.includes(at)
          ? pen.write(line, edges[at + 1] - PADDING.x, y, style, 'right')
          : pen.write(line, edges[at] + PADDING.x, y, style);
      }),
    );
    pages.y += height;
    pdf
      .setDrawColor(divider)
      .setLineWidth(0.5)
      .line(MARGIN, pages.y, MARGIN + pages.width, pages.y);
  };

  drawRow(headings, HEADING);
  yield* mapInSteps(rows, cells => drawRow(cells, BODY));
  if (total) {
    drawRow(total, TOTAL);
  }
}
