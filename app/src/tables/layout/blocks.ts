import { inBatches, type Steps } from '@monthcast/domain';
import { filledTexts, loneTexts, type Row, type Sheet } from '../cells/cell';
import { asName } from '../cells/titles';
import { findYear, type YearLabel } from '../cells/year';
import type { Placement } from '../mapping';
import { readAcrossHeader } from './acrossHeader';
import { headingTestFor, isTitle, spellingOf, splitSideBySide } from './breaks';
import { readDownHeader } from './downHeader';
import type { Header } from './header';
import { locate, type Site } from './locate';

export interface FileSheet extends Sheet {
  /** The file's name, without its extension. */
  file: string;
  fileAt: number;
}

/** The rows under one row of headings. */
export interface Block extends Omit<Header, 'bodyAt'>, Placement {
  sheet: FileSheet;
  title: string;
  /** From the nearest title that has one, or the name of the sheet or file. */
  year: YearLabel | null;
  /** The column in which dates were found. */
  datePosition: number | undefined;
  titles: Row[];
  /** None, one, or one with years or measures under it. */
  headerRows: Row[];
  rows: Row[];
}

// A comment, a rule, a code fence, or the line that tells Excel the separator.
const MARKUP = /^([`#=*-]|sep=)/;

const titleAmong = (texts: readonly string[]): string | undefined =>
  texts
    .map(asName)
    .filter(name => name && !MARKUP.test(name))
    .pop();

/** A later block may have more than its title on that row, or go on under the last title. */
const titleOf = (titles: readonly Row[], above: Block | undefined): string =>
  titleAmong(loneTexts(titles)) ??
  (above && titleAmong(titles.slice(0, 1).map(row => filledTexts(row)[0]))) ??
  above?.title ??
  '';

const yearOf = (
  titles: readonly Row[],
  sheet: FileSheet,
  above: Block | undefined,
): YearLabel | null =>
  [
    ...titles.flatMap(filledTexts).reverse().map(findYear),
    above?.year,
    findYear(sheet.name),
    findYear(sheet.file),
  ].find(Boolean) ?? null;

/** Adds blocks for as long as the site's headings come again, and gives the rows that are left. */
function* takeBlocks(
  rows: Row[],
  site: Site,
  sheet: FileSheet,
  blocks: Block[],
): Steps<Row[]> {
  const {
    across,
    headerAt,
    dateColumns: [dates],
  } = site;
  const header = across
    ? readAcrossHeader(rows, headerAt)
    : readDownHeader(rows, site);
  const isHeading = headingTestFor(rows, site, header);
  const headerLength = headerAt < 0 ? 0 : header.bodyAt - headerAt;
  const firstDataAt = across ? 0 : (dates?.firstAt ?? rows.length);
  let topAt = 0;
  let headedAt = Math.max(
    0,
    headerAt < 0 ? rows.findIndex(row => !isTitle(row)) : headerAt,
  );

  do {
    const bodyAt = headedAt + headerLength;
    const from = Math.max(bodyAt, firstDataAt, topAt + 1);
    const found = yield* inBatches(rows.length - from, at =>
      isHeading(from + at),
    );
    const nextAt = found < 0 ? rows.length : from + found;
    let endAt = nextAt;
    while (found >= 0 && endAt > from && isTitle(rows[endAt - 1])) {
      endAt--;
    }
    const [titles, above] = [
      rows.slice(topAt, headedAt),
      blocks[blocks.length - 1],
    ];
    blocks.push({
      ...header,
      across,
      headerRow: rows[headerAt]?.number ?? 0,
      sheet,
      title: titleOf(titles, above),
      year: yearOf(titles, sheet, above),
      datePosition: dates?.column,
      titles,
      headerRows: rows.slice(headedAt, bodyAt),
      rows: rows.slice(bodyAt, endAt),
    });
    [topAt, headedAt] = [endAt, nextAt];
  } while (
    !across &&
    rows[headedAt] &&
    spellingOf(rows[headedAt]) === spellingOf(rows[headerAt])
  );
  return rows.slice(topAt);
}

/** Cuts a sheet at each row of headings. `given` places the first of them. */
export function* blocksOf(sheet: FileSheet, given?: Placement): Steps<Block[]> {
  const blocks: Block[] = [];
  const waiting = [sheet.rows];
  for (let rows = waiting.shift(); rows; rows = waiting.shift()) {
    const site = yield* locate(rows, blocks.length > 0 ? undefined : given);
    const halves = site.across ? [] : splitSideBySide(rows, site);
    const rest =
      halves.length > 0
        ? halves
        : [yield* takeBlocks(rows, site, sheet, blocks)];
    waiting.unshift(...rest.filter(part => part.length > 0));
  }
  return blocks;
}
