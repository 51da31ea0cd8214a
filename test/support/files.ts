import { read, utils } from '@e965/xlsx';
import { getDocumentProxy } from 'unpdf';

/** Each page's size and lines, a line being its pieces of text from left to right. */
export const readPdf = async bytes => {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  return Promise.all(
    Array.from({ length: pdf.numPages }, async (_, at) => {
      const page = await pdf.getPage(at + 1);
      const lines = new Map();
      for (const { str, transform } of (await page.getTextContent()).items) {
        const y = Math.round(transform[5]);
        lines.set(y, [...(lines.get(y) ?? []), ...(str.trim() ? [str] : [])]);
      }
      return {
        size: page.view.slice(2).map(Math.round),
        lines: [...lines.values()].map(line => line.join(' ')),
      };
    }),
  );
};

export const openWorkbook = bytes =>
  read(bytes, { cellNF: true, cellStyles: true });

/** Rows of values, with a date as its `YYYY-MM-DD`. */
export const rowsOf = sheet =>
  utils
    .sheet_to_json(sheet, {
      header: 1,
      defval: null,
      cellDates: true,
      UTC: true,
    })
    .map(row =>
      row.map(cell =>
        cell instanceof Date ? cell.toISOString().slice(0, 10) : cell,
      ),
    );
