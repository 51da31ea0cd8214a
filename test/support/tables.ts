import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runToEnd } from '@monthcast/domain';
import { ensureString } from 'ensure-string';
import Papa from 'papaparse';
import { openText, readTable, remap, withRoleFor } from '../../app/src/tables';
import { readFileBytes } from '../../dev/tools/tableReport';

const samplesIn = folder => {
  const pathOf = file => join(__dirname, '../fixtures', folder, file);
  return readdirSync(pathOf(''))
    .filter(file => /\.(csv|tsv|txt|xlsx)$/.test(file))
    .map(file => ({
      file,
      bytes: new Uint8Array(readFileSync(pathOf(file))),
      expected: JSON.parse(
        readFileSync(pathOf(file.replace(/\w+$/, 'expected.json')), 'utf8'),
      ),
    }));
};

/** Files as programs export them, each with its cells and its right reading. */
export const SAMPLES = samplesIn('imports').map(sample => {
  const text = ensureString(sample.bytes);
  const delimiter = ['\t', ';', ','].find(mark => text.includes(mark));
  return {
    ...sample,
    delimiter,
    rows: Papa.parse<string[]>(text, { delimiter }).data,
  };
});

/** A file of each kind that is easily misread. */
export const MISREAD_SAMPLES = samplesIn('mapping');

/** A reading with its main table's parts, or else the problem that stops it. */
export const outcomeOf = reading => {
  const main = reading.tables?.[reading.mainAt];
  return main?.problem ?? { ...main, ...reading };
};

/** Changes the main table's mapping, as a user would. */
export const changed = (reading, changes) =>
  runToEnd(
    remap(
      reading,
      reading.mainAt,
      typeof changes === 'function'
        ? changes(reading.tables[reading.mainAt].mapping)
        : changes,
    ),
  );

export const splitBy =
  (...headings) =>
  mapping =>
    withRoleFor(
      mapping,
      'key',
      headings.map(heading => heading.toLowerCase()),
    );

/** A table that is written as an indented template literal. */
const unindented = table => table.replace(/^\n/, '').replace(/^ +/gm, '');

export const readingOf = (table, known = []) =>
  runToEnd(readTable(openText(unindented(table)), known));

export const read = (table, ...changes) =>
  outcomeOf(changes.reduce(changed, readingOf(table)));

/** Reads a file, and gives these answers if anything is asked. */
export const readFile = async (name, bytes, answers = {}) => {
  const reading = await readFileBytes(name, bytes);
  const asks = outcomeOf(reading).status === 'ask';
  return outcomeOf(asks ? changed(reading, answers) : reading);
};

/** Each series as "name [unit] (why it is unticked): start values". */
export const outline = outcome =>
  outcome.series?.map(({ name, unit, kind, warning, start, values }) => {
    const mark = kind === 'main' ? warning?.code : kind;
    const label = [name, unit && `[${unit}]`, mark && `(${mark})`];
    return `${label.filter(Boolean).join(' ')}: ${start} ${values}`;
  }) ?? outcome;

export const seriesIn = (table, ...changes) => outline(read(table, ...changes));

export const refusedFor = (code, words) =>
  expect.objectContaining({
    status: 'refused',
    code,
    message: expect.stringMatching(words),
  });
