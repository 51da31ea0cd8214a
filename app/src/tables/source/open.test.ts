import { gzipSync } from 'node:zlib';
import { CFB, utils, write } from '@e965/xlsx';
import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';
import { openFiles, openText } from './open';

const MEGABYTE = 1024 * 1024;
const TEXT = 'Month,Sales\n2024-01,5\n';
const CSV = strToU8(TEXT);
const PDF = strToU8('%PDF-1.7 and so on');

const open = files =>
  openFiles(Object.entries(files).map(([name, bytes]) => ({ name, bytes })));

const refusal = (code, words) => ({
  status: 'refused',
  code,
  message: expect.stringMatching(words),
});

const gzip = bytes => new Uint8Array(gzipSync(bytes));

const letters = megabytes => new Uint8Array(megabytes * MEGABYTE).fill(97);

const workbook = (bookType = 'xlsx') =>
  new Uint8Array(
    write(utils.book_new(utils.aoa_to_sheet([['Tea']]), 'Sales'), {
      type: 'array',
      bookType,
    }),
  );

const SHEETS = [
  {
    name: 'Sales',
    rows: [{ number: 1, cells: ['Tea'] }],
    commaSeparated: false,
  },
];

const compound = (...streams) => {
  const container = CFB.utils.cfb_new();
  streams.forEach(stream => CFB.utils.cfb_add(container, stream, [1, 2, 3]));
  return new Uint8Array(CFB.write(container, { type: 'array' }));
};

/** An archive of one entry, after `edit` has changed its directory record. */
const editedZip = (path, content, edit) => {
  const bytes = zipSync({ [path]: content }, { level: 1 });
  const view = new DataView(bytes.buffer);
  edit(new DataView(bytes.buffer, view.getUint32(bytes.length - 6, true)));
  return bytes;
};

const understated = (path, content) =>
  editedZip(path, content, entry => entry.setUint32(24, 12, true));

const WORD = zipSync({ '[Content_Types].xml': CSV, 'word/document.xml': CSV });

test('opens pasted text as one file', () => {
  expect(openText(TEXT)).toEqual({
    status: 'open',
    files: [{ name: 'Pasted figures', text: TEXT }],
    skipped: [],
  });
});

test('opens several files in order, each by its bytes', async () => {
  expect(
    await open({
      'Downloads/orders.xlsx': CSV,
      'a.txt.gz': gzip(CSV),
      'book.csv': workbook(),
      'book.zip': workbook('ods'),
      'old.xls.gz': gzip(workbook('xls')),
    }),
  ).toEqual({
    status: 'open',
    files: [
      { name: 'orders.xlsx', text: TEXT },
      { name: 'a.txt', text: TEXT },
      { name: 'book.csv', sheets: SHEETS },
      { name: 'book.zip', sheets: SHEETS },
      { name: 'old.xls', sheets: SHEETS },
    ],
    skipped: [],
  });
});

test('opens the tables of an archive, and lists its other files', async () => {
  const archive = zipSync({
    sales: {
      'März.csv': new Uint8Array(Buffer.from(`\ufeff${TEXT}`, 'utf16le')),
    },
    '__MACOSX/sales/._März.csv': CSV,
    '.DS_Store': CSV,
    './day.txt.gz': gzip(CSV),
    'books\\book.xlsx': workbook(),
    'docs/invoice.pdf': PDF,
    'letter.docx': WORD,
    'letter.doc': compound('WordDocument'),
    'inner.zip': zipSync({ 'deep.csv': CSV }),
    'twice.gz.gz': gzip(gzip(CSV)),
  });
  expect(await open({ 'reports.zip': archive })).toEqual({
    status: 'open',
    files: [
      { name: 'März.csv', text: TEXT },
      { name: 'day.txt', text: TEXT },
      { name: 'book.xlsx', sheets: SHEETS },
    ],
    skipped: [
      'invoice.pdf',
      'letter.docx',
      'letter.doc',
      'inner.zip',
      'twice.gz.gz',
    ],
  });
});

test('opens a workbook in an archive that was written as a stream', async () => {
  const chunks = [];
  const archive = new Zip((_, chunk) => chunks.push(chunk));
  const entry = new ZipDeflate('book.xlsx', { level: 0 });
  archive.add(entry);
  entry.push(workbook(), true);
  archive.end();
  const { files } = await open({ 'Archive.zip': Buffer.concat(chunks) });
  expect(files).toEqual([{ name: 'book.xlsx', sheets: SHEETS }]);
});

test('opens a ZIP64 archive', async () => {
  // Written by Info-ZIP: zip -X -fz a.zip a.csv
  const archive = Buffer.from(
    'UEsDBC0AAAAAAHsmKF798/W1//////////8FABQAYS5jc3YBABAAFgAAAAAAAAAWAAAAAAAAAE1vbnRoLFNhbGVzCjIwMjQtMDEsNQpQSwECHgMtAAAAAAB7Jihe/fP1tRYAAAD/////BQAMAAAAAAABAAAApIEAAAAAYS5jc3YBAAgAFgAAAAAAAABQSwYGLAAAAAAAAAAeAy0AAAAAAAAAAAABAAAAAAAAAAEAAAAAAAAAPwAAAAAAAABNAAAAAAAAAFBLBgcAAAAAjAAAAAAAAAABAAAAUEsFBgAAAAABAAEAPwAAAP////8AAA==',
    'base64',
  );
  const { files } = await open({ 'a.zip': archive });
  expect(files).toEqual([{ name: 'a.csv', text: TEXT }]);
});

test('opens long .gz files that were joined into one', async () => {
  const text = Array.from({ length: 50_000 }, (_, at) => at ** 2).join('\n');
  const joined = Buffer.concat([gzip(text), gzip(CSV)]);
  const { files } = await open({ 'a.gz': joined });
  expect(files).toEqual([{ name: 'a', text: text + TEXT }]);
});

const withFiveAsSix = bytes => {
  const copy = Buffer.from(bytes);
  copy.write(',6', copy.indexOf(',5'));
  return copy;
};

test.each([
  ['a.numbers', zipSync({ 'Index/Document.iwa': PDF }), 'is a Numbers'],
  ['a.docx', WORD, 'is a Word file'],
  ['a.doc', compound('WordDocument'), 'is a Word file'],
  [
    'a.odt',
    zipSync({
      mimetype: strToU8('application/vnd.oasis.opendocument.text'),
      'content.xml': CSV,
      'META-INF/manifest.xml': CSV,
    }),
    'is a Word file or another document',
  ],
  ['a.pdf', PDF, 'is neither text nor a workbook'],
  ['a.pdf.gz', gzip(PDF), 'is neither text nor a workbook'],
  ['papers.zip', zipSync({ 'a.pdf': PDF }), 'holds no table'],
  ['empty.zip', zipSync({}), 'holds no table'],
  [
    'locked.xlsx',
    compound('EncryptionInfo', 'EncryptedPackage'),
    'has a password',
  ],
  [
    'locked.zip',
    editedZip('a.csv', CSV, entry => entry.setUint8(8, 1)),
    'has a password',
  ],
  [
    'bzip2.zip',
    editedZip('a.csv', CSV, entry => entry.setUint8(10, 12)),
    'is compressed in a way',
  ],
  ['cut.zip', zipSync({ 'a.csv': CSV }).slice(0, -30), 'is damaged'],
  ['cut.gz', gzip(CSV).slice(0, -12), 'is damaged'],
  ['stub.gz', gzip(CSV).slice(0, 3), 'is damaged'],
  [
    'changed.zip',
    withFiveAsSix(zipSync({ 'a.csv': CSV }, { level: 0 })),
    'is damaged',
  ],
  ['changed.gz', withFiveAsSix(gzipSync(CSV, { level: 0 })), 'is damaged'],
  ['understated.zip', understated('a.csv', CSV), 'is damaged'],
])('refuses %s by name, beside a sound file', async (name, bytes, cause) => {
  expect(await open({ 'sound.csv': CSV, [name]: bytes })).toEqual(
    refusal('unreadableFile', `^“${name}” ${cause}`),
  );
});

describe('limits', () => {
  const manyFiles = length =>
    zipSync(
      Object.fromEntries(Array.from({ length }, (_, at) => [`${at}.csv`, CSV])),
    );
  const lines = count => strToU8('1\n'.repeat(count));

  test.each([
    ['20 MB\\.', () => ({ a: letters(11), b: letters(10) })],
    [
      '20 MB of text',
      () => ({
        a: letters(7),
        b: gzip(letters(7)),
        c: zipSync({ d: letters(7) }),
      }),
    ],
    ['1,000 files', () => ({ a: manyFiles(500), b: manyFiles(500), c: CSV })],
    ['1,100,000 rows', () => ({ a: lines(600_000), b: lines(600_000) })],
  ])('holds the files together to %s', async (limit, files) => {
    expect(await open(files())).toEqual(refusal('fileTooLarge', limit));
  });

  test('opens files that just reach the limits', async () => {
    expect((await open({ a: manyFiles(1000) })).files).toHaveLength(1000);
    expect((await open({ a: gzip(letters(20)) })).status).toBe('open');
  });

  test.each([
    ['an archive', '20 MB of text', () => understated('a.csv', letters(21))],
    [
      'a workbook',
      '60 MB of workbooks',
      () => understated('xl/worksheets/sheet1.xml', letters(61)),
    ],
    ['a .gz', '20 MB of text', () => gzip(letters(21)).fill(0, -4)],
  ])('counts what %s really holds', async (_, limit, bytes) => {
    expect(await open({ a: bytes() })).toEqual(refusal('fileTooLarge', limit));
  });

  test('does not count an entry that is skipped', async () => {
    const archive = zipSync(
      { 'a.csv': CSV, 'a.bmp': new Uint8Array(61 * MEGABYTE) },
      { level: 1 },
    );
    expect(await open({ archive })).toMatchObject({ skipped: ['a.bmp'] });
  });
});
