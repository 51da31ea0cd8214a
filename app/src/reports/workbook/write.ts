import writeXlsxFile from 'write-excel-file/universal-single-thread';
import type { SheetContents } from './sheets';

const MONTH_WIDTH = 11;
const HEAD_ROWS = 3;

export const writeWorkbook = async (
  sheets: readonly SheetContents[],
): Promise<Uint8Array<ArrayBuffer>> =>
  new Uint8Array(
    await writeXlsxFile(
      sheets.map(({ name, rows, widths }) => ({
        sheet: name,
        data: rows,
        columns: rows[HEAD_ROWS - 1].map((_, at) => ({
          width: widths[at] ?? MONTH_WIDTH,
        })),
        stickyRowsCount: HEAD_ROWS,
        stickyColumnsCount: 1,
      })),
    ).toArrayBuffer(),
  );
