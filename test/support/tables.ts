import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runToEnd } from '@monthcast/domain';
import { ensureString } from 'ensure-string';
import Papa from 'papaparse';
import { openText, readTable } from '../../app/src/tables';

export { readFileBytes, reportOf } from '../../dev/tools/tableReport';

const FOLDER = join(__dirname, '../fixtures/imports');

/** Each sample file with its cells and its right reading. */
export const SAMPLES = readdirSync(FOLDER)
  .filter(file => /\.(csv|tsv|txt)$/.test(file))
  .map(file => {
    const bytes = new Uint8Array(readFileSync(join(FOLDER, file)));
    const text = ensureString(bytes);
    const delimiter = ['\t', ';', ','].find(mark => text.includes(mark));
    const reading = join(FOLDER, file.replace(/\w+$/, 'expected.json'));
    return {
      file,
      bytes,
      delimiter,
      rows: Papa.parse<string[]>(text, { delimiter }).data,
      expected: JSON.parse(readFileSync(reading, 'utf8')),
    };
  });

/** Reads a table written as an indented template literal. */
export const read = (table, answers = {}) =>
  runToEnd(
    readTable(openText(table.replace(/^\n/, '').replace(/^ +/gm, '')), answers),
  );

/** Each series as "name [unit] (why it is unticked): start values". */
export const outline = reading =>
  reading.series?.map(({ name, unit, kind, reason, start, values }) => {
    const mark = kind === 'total' ? kind : reason?.code;
    const label = [name, unit && `[${unit}]`, mark && `(${mark})`];
    return `${label.filter(Boolean).join(' ')}: ${start} ${values}`;
  }) ?? reading;

export const seriesIn = (table, answers = {}) => outline(read(table, answers));

export const refusedFor = (code, words) => ({
  status: 'refused',
  code,
  message: expect.stringMatching(words),
});
