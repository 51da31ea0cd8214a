import { SSF, type CellObject, type WorkBook } from '@e965/xlsx';
import { isMonth, monthsBetween, yearOf } from '@monthcast/domain';
import { textOf, type Cell, type Row, type Sheet } from '../cells/cell';
import { isUnit } from '../cells/units';
import type { RowCounter } from './sheetSize';

const unitOfFormat = (format: string): string =>
  format
    .replace(/\[\$([^\]-]*)[^\]]*\]/g, ' $1 ')
    .replace(/\[[^\]]*\]|[_*].|\\/g, '')
    .split(/[\s"#0?.,;()@+-]+/)
    .find(isUnit) ?? '';

type NumberReader = (value: number) => Cell;

const twoDigits = (part: number): string => String(part).padStart(2, '0');

const readerOfFormat = (format: string, date1904: boolean): NumberReader => {
  if (/^00+$/.test(format)) {
    return value => SSF.format(format, value);
  }
  if (!SSF.is_date(format)) {
    const unit = unitOfFormat(format);
    return unit === '%'
      ? value => ({ value: Number((value * 100).toPrecision(15)), unit })
      : value => ({ value, unit });
  }
  if (!/[dy]|mmm/i.test(format.replace(/\[[^\]]*\]/g, ''))) {
    return value => SSF.format(format, value);
  }
  // The serial number is split without a `Date`, so no time zone touches it.
  return value => {
    const date = SSF.parse_date_code(value, { date1904 });
    return date
      ? `${date.y}-${twoDigits(date.m)}-${twoDigits(date.d)}`
      : String(value);
  };
};

/**
 * An American spreadsheet stores a typed "Jan-24" as 24 January of this year,
 * and shows it without the year. Dates like that which run on by one month when
 * the day is taken for the year (24 December, 25 January) are given back as such.
 */
const restoreShortYears = (
  data: CellObject[][],
  rows: readonly Row[],
): void => {
  const yearless = rows.flatMap(({ number, cells }) =>
    data[number - 1].flatMap((cell, column) =>
      cell?.t === 'n' && cell.z === 'd-mmm' ? { cells, column } : [],
    ),
  );
  const months = yearless.map(({ cells, column }) =>
    textOf(cells[column]).replace(/^\d+-(\d\d)-(\d\d)$/, '20$2-$1'),
  );
  const run = [...new Set(months)].filter(isMonth).sort();
  if (
    new Set(run.map(yearOf)).size > 1 &&
    monthsBetween(run[0], run[run.length - 1]) === run.length - 1
  ) {
    yearless.forEach(({ cells, column }, at) => (cells[column] = months[at]));
  }
};

/** The visible sheets. A formula counts as the value that was saved with it. */
export const sheetsOf = (book: WorkBook, countRow: RowCounter): Sheet[] => {
  const date1904 = Boolean(book.Workbook?.WBProps?.date1904);
  const readers = new Map<string, NumberReader>();

  const toCell = (cell: CellObject | undefined): Cell => {
    if (cell?.t === 'e') {
      const NOT_AVAILABLE = 0x2a;
      return cell.v === NOT_AVAILABLE ? '#N/A' : '#ERROR!';
    }
    if (typeof cell?.v !== 'number') {
      return String(cell?.v ?? '').trim();
    }
    const format = String(cell.z ?? '');
    const reader = readers.get(format) ?? readerOfFormat(format, date1904);
    readers.set(format, reader);
    return reader(cell.v);
  };

  return book.SheetNames.filter(
    (_, at) => !book.Workbook?.Sheets?.[at]?.Hidden,
  ).map(name => {
    const rows: Row[] = [];
    const data: CellObject[][] = book.Sheets[name]?.['!data'] ?? [];
    data.forEach((written, at) => {
      countRow({ sheet: name, number: at + 1, width: written?.length ?? 0 });
      const cells = Array.from(written ?? [], toCell);
      if (cells.some(Boolean)) {
        rows.push({ number: at + 1, cells });
      }
    });
    restoreShortYears(data, rows);
    return { name, rows, commaSeparated: false };
  });
};
