import { inBatches, type Steps } from '@monthcast/domain';
import { cellAt, placeAt, textAt, type Sheet } from '../../cells/cell';
import { isQuantityHeading, isSummary } from '../../cells/headings';
import type { PackedDate } from '../../cells/packedDate';
import { unitInBrackets, unitInHeading } from '../../cells/units';
import { findYear, isYear, type YearLabel } from '../../cells/year';
import { checkSeriesCount } from '../../limits';
import { cadenceOf, refuseRepeat } from '../../lines/cadence';
import { cautionByMonth, cautionOfHeading } from '../../lines/caution';
import { settleDates } from '../../lines/dates';
import { readFigures } from '../../lines/figures';
import { areBareMonths, dateMonths, yearOfTitles } from '../../lines/years';
import { groupBy } from '../../lists';
import type { Line, Table } from '../../series/line';
import type { Answers } from '../../types';
import { joinParts, spellPlace } from '../../wording';
import { checkRowWidths } from '../rowWidth';
import {
  findLabelColumns,
  findYearColumn,
  noteOtherColumns,
  readAcrossBody,
  type ItemRow,
} from './body';
import { readAcrossHeader, type MonthColumn } from './header';
import { nameRows } from './names';

const NAMES_PER_BATCH = 50;

interface YearRow extends ItemRow {
  year: YearLabel | null;
}

/** The rows of a pivot with their years. Rows such as "Average" have none. */
const readYearColumn = (
  items: readonly ItemRow[],
  yearColumn: number,
  labelColumns: readonly number[],
  notes: string[],
): YearRow[] => {
  let year: YearLabel | null = null;
  return items.flatMap(item => {
    const place = placeAt(item.row, yearColumn);
    const continues = labelColumns.some(column => textAt(item.row, column));
    if (place.text || !continues) {
      year = findYear(place.text);
    }
    if (!year && place.text && !isSummary(place.text)) {
      notes.push(`${spellPlace(place)} is not a year, so the row is left out.`);
    }
    return year ? { ...item, year } : [];
  });
};

const hasRepeats = (columns: readonly MonthColumn[]): boolean =>
  groupBy(columns, ({ period, measure, year }) =>
    JSON.stringify([period, measure, year?.year]),
  ).length < columns.length;

/** The columns of each measure. A band counts only where months repeat. */
const measuresOf = (columns: readonly MonthColumn[]) => {
  const banded = hasRepeats(columns);
  const nameOf = ({ band, measure }: MonthColumn) =>
    joinParts([banded ? band : '', measure]);
  const groups = groupBy(columns, column => nameOf(column).toLowerCase());
  const names = groups.map(([first]) => nameOf(first));
  const hasQuantity = names.some(isQuantityHeading);
  return names.map((name, at) => ({
    name,
    columns: groups[at],
    caution: cautionByMonth(cautionOfHeading(name), hasQuantity),
  }));
};

/** A row for each item or year, and a column for each month or day. */
export function* readAcross(
  sheet: Sheet,
  headerAt: number,
  answers: Answers,
): Steps<Table> {
  const titles = sheet.rows.slice(0, headerAt);
  const header = readAcrossHeader(sheet.rows, headerAt);
  const body = yield* readAcrossBody(sheet.rows, headerAt, header);
  if (sheet.commaSeparated) {
    checkRowWidths(
      body.items.map(({ row }) => row),
      header.headings.length,
    );
  }

  const labelColumns = findLabelColumns(header, body.items);
  const notes = noteOtherColumns(labelColumns, header, body.items);
  const needsYear = header.columns.every(
    ({ period, year }) => period.kind === 'bareMonth' && !year,
  );
  const yearColumn = needsYear
    ? findYearColumn(labelColumns, header, body.items)
    : undefined;
  let sectionYear = needsYear ? yearOfTitles(titles, sheet.name) : null;
  const items =
    yearColumn === undefined
      ? body.items.map(item => {
          if (needsYear && isYear(item.section)) {
            sectionYear = findYear(item.section);
          }
          return { ...item, year: sectionYear };
        })
      : readYearColumn(body.items, yearColumn, labelColumns, notes);

  const describe = yield* nameRows(
    { items, sections: body.sections },
    {
      headings: header.headings,
      labelColumns,
      yearColumn,
      slots: items.map(({ year }) => year?.year ?? 0),
    },
  );
  const described: ReturnType<typeof describe>[] = [];
  yield* inBatches(
    items.length,
    at => described.push(describe(at)),
    NAMES_PER_BATCH,
  );
  const measures = measuresOf(header.columns);
  const parts = described.filter(({ total }) => total === 'none');
  checkSeriesCount(groupBy(parts, ({ item }) => item).length * measures.length);

  const readAxis = (columns: MonthColumn[], rowYear: YearLabel | null) => {
    const placeOf = (at: number) =>
      placeAt(sheet.rows[headerAt], columns[at].column);
    const periods = columns.map(({ period }) => period);
    const dates: PackedDate[] = areBareMonths(periods)
      ? dateMonths(periods, at => columns[at].year ?? rowYear, placeOf, answers)
      : settleDates(periods, placeOf, answers);
    if (new Set(dates).size < dates.length) {
      const at = dates.findIndex((one, own) => dates.indexOf(one) < own);
      throw refuseRepeat(dates[at], placeOf(at), placeOf(at));
    }
    const cadence = cadenceOf(dates);
    notes.push(...cadence.notes);
    return { dates, monthly: cadence.monthly };
  };

  const axes = new Map<string, ReturnType<typeof readAxis>>();
  const lines: Line[] = [];
  for (const [at, { row, section, year }] of items.entries()) {
    for (const { name, columns, caution } of measures) {
      const peers = `${name} ${year?.year}`;
      const axis = axes.get(peers) ?? readAxis(columns, year);
      axes.set(peers, axis);
      const { item, unit, total } = described[at];
      lines.push({
        item,
        measure: measures.length > 1 || !item ? name : '',
        scopes: [section],
        unit: unit || unitInHeading(name) || unitInBrackets(item),
        total,
        peers,
        dates: axis.dates,
        figures: yield* readFigures(
          columns.length,
          place => cellAt(row, columns[place].column),
          () => row.number,
        ),
        summed: !axis.monthly,
        caution: axis.monthly ? caution : cautionOfHeading(name || item),
        quantities: null,
      });
    }
  }
  return { lines, titles, notes, splits: [], rest: [body.rest] };
}
