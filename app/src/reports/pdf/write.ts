import { withProgress, type Steps } from '@monthcast/domain';
import { range, sumBy } from 'es-toolkit';
import { jsPDF } from 'jspdf';
import type { Lettering } from '../../services/types';
import { lightTheme } from '../../styles/theme';
import { formatDay } from '../../utils/formatDate';
import { currentLocale } from '../../utils/locale';
import { runInSlices, type SliceOptions } from '../../utils/runInSlices';
import type { Report } from '../types';
import { CHART_HEIGHT, drawChart } from './chart';
import { LINE_HEIGHT, MARGIN, pagesOf, type Pages } from './pages';
import { paperFor } from './paper';
import { createPen, type TextStyle } from './pen';
import { tableSteps } from './table';

const { colors, accents } = lightTheme;
const BODY: TextStyle = { size: 10 };
const SMALL: TextStyle = { size: 8, color: colors.muted };
const LEAD_INSET = 16;

/** A heading stays with about this much of what follows it. */
const LEAST_UNDER_HEADING = 70;

const drawLead = (pages: Pages, { label, figure, lines }: Report['lead']) => {
  const background = accents.violet.header;
  const paragraphs: [string, TextStyle][] = [
    [label, { size: 11, background }],
    [figure, { size: 28, bold: true, background }],
    ...lines.map((line): [string, TextStyle] => [
      line,
      { ...BODY, background },
    ]),
  ];
  const height = sumBy(
    paragraphs,
    ([text, style]) =>
      pages.pen.wrap(text, pages.width - 2 * LEAD_INSET, style).length *
      style.size *
      LINE_HEIGHT,
  );
  pages.pdf
    .setFillColor(background)
    .roundedRect(MARGIN, pages.y, pages.width, height + 24, 12, 12, 'F');
  pages.y += 12;
  paragraphs.forEach(([text, style]) =>
    pages.paragraph(text, style, LEAD_INSET),
  );
  pages.y += 12;
};

function* drawSteps(
  pages: Pages,
  { title, subtitle, lead, sections }: Report,
  madeOn: string,
): Steps<void> {
  const { pdf, pen } = pages;
  pages.paragraph('Monthcast', {
    ...BODY,
    bold: true,
    color: accents.violet.text,
  });
  pages.paragraph(title, { size: 22, bold: true });
  pages.paragraph(subtitle, { ...BODY, color: colors.muted });
  pages.y += 10;
  drawLead(pages, lead);

  const rowCount = sumBy(sections, ({ table }) => table?.rows.length ?? 0);
  let drawn = 0;
  for (const { title: heading, paragraphs = [], chart, table } of sections) {
    pages.y += 16;
    pages.makeRoom(LEAST_UNDER_HEADING + (chart ? CHART_HEIGHT : 0));
    pages.paragraph(heading, { size: 13, bold: true });
    paragraphs.forEach(text => pages.paragraph(text, BODY));
    if (chart) {
      drawChart(pages, chart);
    }
    if (table) {
      const [before, count] = [drawn, table.rows.length];
      yield* withProgress(
        tableSteps(pages, table),
        share => (before + share * count) / rowCount,
      );
      drawn += count;
    }
  }

  const pageCount = pdf.getNumberOfPages();
  const y = pdf.internal.pageSize.getHeight() - MARGIN + 8;
  for (const page of range(1, pageCount + 1)) {
    pdf.setPage(page);
    pen.write(`Made with Monthcast on ${madeOn}`, MARGIN, y, SMALL);
    pen.write(
      `Page ${page} of ${pageCount}`,
      MARGIN + pages.width,
      y,
      SMALL,
      'right',
    );
    yield;
  }
}

export const writePdf = async (
  report: Report,
  { lettering, now }: { lettering: Lettering; now: number },
  options?: SliceOptions,
): Promise<Uint8Array<ArrayBuffer>> => {
  const format = paperFor(currentLocale().languageTag);
  const pdf = new jsPDF({
    unit: 'pt',
    format,
    compress: true,
    putOnlyUsedFonts: true,
    floatPrecision: 2,
  });
  pdf.setProperties({ creator: 'Monthcast' }).setLanguage('en');
  const pages = pagesOf(pdf, await createPen(pdf, lettering));
  await runInSlices(drawSteps(pages, report, formatDay(now)), options);
  return new Uint8Array(pdf.output('arraybuffer'));
};
