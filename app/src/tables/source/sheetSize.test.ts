import { CFB, utils, write } from '@e965/xlsx';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { openFiles } from './open';

const written = bookType =>
  new Uint8Array(
    write(utils.book_new(utils.aoa_to_sheet([[1]]), 'P&L'), {
      type: 'array',
      bookType,
    }),
  );

const edited = (bookType, path, pattern, xml) => {
  const parts = unzipSync(written(bookType));
  parts[path] = strToU8(strFromU8(parts[path]).replace(pattern, xml));
  return zipSync(parts);
};

const xlsx = (rows, after = '') =>
  edited(
    'xlsx',
    'xl/worksheets/sheet1.xml',
    /<dimension.*<\/sheetData>/s,
    `<dimension ref="A1:XFD1048576"/><sheetData>${rows}</sheetData>${after}`,
  );

const xlsxRows = (length, cellsOf) =>
  Array.from(
    { length },
    (_, at) => `<row r="${at + 1}">${cellsOf(at + 1)}</row>`,
  ).join('');

const one = reference => `<c r="${reference}"><v>1</v></c>`;

const ods = (...rows) =>
  edited(
    'ods',
    'content.xml',
    /<table:table-row.*<\/table:table-row>/s,
    rows.join(''),
  );

const odsRow = (repeats, cells) =>
  `<table:table-row table:number-rows-repeated="${repeats}">${cells}</table:table-row>`;

const ones = repeats =>
  `<table:table-cell table:number-columns-repeated="${repeats}" office:value-type="float" office:value="1"><text:p>1</text:p></table:table-cell>`;

const blanks = repeats =>
  `<table:table-cell table:number-columns-repeated="${repeats}"/>`;

/** Excel stops at 256 columns in this format, but a record can name any. */
const xlsWithCellIn = column => {
  const container = CFB.read(written('xls'), { type: 'array' });
  const stream = CFB.find(container, 'Workbook');
  stream.content = Buffer.from(stream.content);
  const numberRecord = stream.content.indexOf('03020e00', 0, 'hex');
  stream.content.writeUInt16LE(column - 1, numberRecord + 6);
  return new Uint8Array(CFB.write(container, { type: 'array' }));
};

/** The width of each row, or the refusal. */
const widthsIn = async (...books) => {
  const source = await openFiles(books.map(bytes => ({ name: 'Book', bytes })));
  return (
    source.message ??
    source.files[0].sheets[0].rows.map(({ cells }) => cells.length)
  );
};

test.each([
  [
    'one row of an .xlsx',
    4000,
    xlsx(xlsxRows(5000, row => one(`${row === 4000 ? 'XFD' : 'A'}${row}`))),
  ],
  ['every row of an .xlsx', 1, xlsx(xlsxRows(5000, row => one(`XFD${row}`)))],
  [
    'an .xlsx without references',
    2,
    xlsx(`<row></row><row>${'<c><v>1</v></c>'.repeat(16_384)}</row>`),
  ],
  [
    'an .ods',
    8,
    ods(odsRow(7, ones(2)), odsRow(5000, blanks(16_383) + ones(1))),
  ],
  ['an .ods filled by repeats', 1, ods(odsRow(1_048_576, ones(16_384)))],
  ['an .xls', 1, xlsWithCellIn(16_384)],
])('refuses a cell in the last column of %s', async (_, row, bytes) => {
  expect(await widthsIn(bytes)).toMatch(
    `Row ${row} of sheet “P&L” in “Book” is 16,384 columns wide, and the limit is 5,000. Delete`,
  );
});

test.each([
  ['its stated range', xlsx(xlsxRows(1, () => one('A1')))],
  [
    'formatting',
    xlsx(
      xlsxRows(
        1,
        () => `${one('A1')}<c r="XFC1" s="0"></c><c r="XFD1" s="0"/>`,
      ),
    ),
  ],
  [
    'a link',
    xlsx(
      xlsxRows(1, () => one('A1')),
      '<hyperlinks><hyperlink ref="A1:XFD1048576" location="A1"/></hyperlinks>',
    ),
  ],
  [
    'a repeated empty cell',
    ods(odsRow(1, ones(1) + blanks(16_383)), odsRow(1_048_575, blanks(16_384))),
  ],
])('reads a sheet where only %s reaches the last column', async (_, bytes) => {
  expect(await widthsIn(bytes)).toEqual([1]);
});

test('reads repeated cells up to the widest row', async () => {
  expect(await widthsIn(ods(odsRow(2, ones(5000))))).toEqual([5000, 5000]);
});

test.each([
  ['repeats', [ods(odsRow(1_000_000, ones(1000)))]],
  ['gaps', [xlsx(xlsxRows(5000, row => one(`GAA${row}`)))]],
  [
    'two workbooks',
    Array(2).fill(xlsx(xlsxRows(300, row => one(`GAA${row}`)))),
  ],
])('refuses too many cells that come from %s', async (_, books) => {
  expect(await widthsIn(...books)).toMatch('limit of 2,000,000 cells');
});
