import { monthsBetween, type Steps } from '@monthcast/domain';
import type { KnownLayout } from './guess/recall';
import { refusalOf } from './halt';
import type { Table } from './layout/table';
import { checkSeriesCount } from './limits';
import { bestOf, countOf } from './lists';
import { withColumn, type Mapping, type Method } from './mapping';
import type { Outline } from './outline';
import { buildSeries } from './series/build';
import type { Line } from './series/line';
import type { Account, FoundSeries, Problem, Refused, Warning } from './types';
import { quote, unreadable } from './wording';

export interface MappedTable {
  table: Table;
  mapping: Mapping;
  /** The layout that it was recognised as. */
  known: KnownLayout | null;
  /** Where the mapping came from. */
  source: 'guess' | 'memory' | 'user';
}

export interface TableReading extends MappedTable, Account {
  outline: Outline;
  /** What keeps it from giving any series that can be stored whole. */
  problem: Problem | null;
  /** Its lines add up to a profit line. */
  isReport?: boolean;
}

export type Applied = TableReading & { lines: Line[] };

export interface Read {
  status: 'read';
  tables: TableReading[];
  /** The table to show first: one with a question, or else the one with most. */
  mainAt: number;
  series: FoundSeries[];
  notes: string[];
}

export type Reading = Read | Refused;

const monthCountOf = ({ span }: Account): number =>
  span ? monthsBetween(span.first, span.last) + 1 : 0;

const fileOf = ({ table }: MappedTable): number => table.blocks[0].sheet.fileAt;

/** So many times more rows make a list the source of the tables beside it. */
const SOURCE_RATIO = 10;

/**
 * Beside a history, a table of one month is an index or a print date. Beside a
 * long list in the same file, a small table is a pivot of it.
 */
const isAside = (one: Applied, tables: readonly Applied[]): boolean =>
  one.source === 'guess' &&
  one.span !== null &&
  tables
    .filter(other => other.span && fileOf(other) === fileOf(one))
    .some(
      other =>
        (monthCountOf(one) === 1 && monthCountOf(other) >= 3) ||
        (other.mapping.grain !== 'month' &&
          one.mapping.grain === 'month' &&
          other.table.rows.length >= one.table.rows.length * SOURCE_RATIO),
    );

const withoutAsides = (tables: readonly Applied[]): Applied[] =>
  tables.map(one =>
    isAside(one, tables)
      ? {
          ...one,
          mapping: { ...one.mapping, used: false },
          lines: [],
          partMonths: [],
          notes: [],
        }
      : one,
  );

const SIGN_REMEDIES: [Method, string][] = [
  ['positives', 'Count positive amounts only'],
  ['bySign', 'Keep money in and out apart'],
];

/** A fault stops a table only if every series has one. */
const faultOf = (
  { mapping }: MappedTable,
  series: readonly { warning: Warning | null; columnId: string }[],
): Refused | null => {
  const faults = series.flatMap(({ warning, columnId }) =>
    warning && warning.code !== 'allNegative' && warning.code !== 'mixedUnits'
      ? { code: warning.code, message: warning.message, columnId }
      : [],
  );
  if (faults.length === 0 || faults.length < series.length) {
    return null;
  }
  const [{ code, message, columnId }] = faults;
  const methods =
    code === 'negativeMonth' && mapping.grain !== 'month' ? SIGN_REMEDIES : [];
  const remedies = methods.map(([method, label]) => ({
    label,
    changes: withColumn(mapping, columnId, { method }),
  }));
  return { status: 'refused', code, message, remedies };
};

const MOST_NOTES = 6;

export const fewNotes = (notes: string[]): string[] => {
  const different = [...new Set(notes)];
  const more = different.length - MOST_NOTES;
  return more > 1
    ? [
        ...different.slice(0, MOST_NOTES),
        `There are ${more} more notes like these.`,
      ]
    : different;
};

/** Puts the tables' series together. A table that is refused blocks no other. */
export function* assemble(applied: readonly Applied[]): Steps<Read> {
  let used = withoutAsides(applied);
  try {
    checkSeriesCount(
      countOf(
        used.flatMap(({ lines }) => lines),
        ({ total }) => total === 'none',
      ),
    );
  } catch (error) {
    used = used.map(one => ({ ...one, lines: [], problem: refusalOf(error) }));
  }
  const { series, lost } = yield* buildSeries(used.map(({ lines }) => lines));
  const seriesOf = (at: number) =>
    [...series, ...lost].filter(({ tableAt }) => tableAt === at);
  const tables = used.map(({ lines: _lines, ...one }, at) => ({
    ...one,
    problem: one.problem ?? faultOf(one, seriesOf(at)),
    isReport: series.some(
      ({ tableAt, profitName }) => tableAt === at && profitName,
    ),
  }));
  const mainAt =
    bestOf([...tables.keys()], at => {
      const { problem } = tables[at];
      return [
        problem?.status === 'ask',
        seriesOf(at).length,
        problem?.status === 'refused' && problem.code !== 'noDates',
        tables[at].table.rows.length,
      ];
    }) ?? 0;
  const notes = [
    ...tables.flatMap(({ notes: own, problem, outline }, at) =>
      problem && at !== mainAt
        ? unreadable(outline.name, problem.message)
        : own,
    ),
    ...lost.flatMap(({ name, warning, tableAt }) =>
      tables[tableAt].problem
        ? []
        : `${quote(name)} is left out. ${warning.message}`,
    ),
  ];
  return { status: 'read', tables, mainAt, series, notes: fewNotes(notes) };
}
