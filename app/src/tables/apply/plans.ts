import { inBatches, type Steps } from '@monthcast/domain';
import { settleDecimalMark } from '../guess/decimalMark';
import { problemOf } from '../halt';
import { idsOf, withRoleFor } from '../mapping';
import { fewNotes, type MappedTable, type Read } from '../reading';
import { buildSeries } from '../series/build';
import type { FoundSeries } from '../types';
import { quote } from '../wording';
import { applyMapping } from './applyMapping';

export const PLAN_COLUMNS = [
  ['overrides', 'override'],
  ['targets', 'target'],
] as const;

/** The overrides or targets in one of the app's own exports, read like its actuals. */
function* foundSteps(
  { table, mapping }: MappedTable,
  id: string,
  notes: string[],
): Steps<FoundSeries[]> {
  const column = table.columns.find(one => one.id === id);
  const isFilled =
    column &&
    (yield* inBatches(column.cellCount, at => column.cellAt(at) !== '')) >= 0;
  if (!isFilled || !idsOf(mapping, 'ignored').includes(id)) {
    return [];
  }
  try {
    const own = yield* settleDecimalMark(
      table,
      withRoleFor(mapping, 'amount', [id]),
    );
    const { series, lost } = yield* buildSeries([
      (yield* applyMapping(table, own)).lines,
    ]);
    for (const { name, warning } of [...series, ...lost]) {
      notes.push(
        ...(warning
          ? [`Not every ${id} of ${quote(name)} is taken. ${warning.message}`]
          : []),
      );
    }
    return series.filter(({ warning }) => warning?.code !== 'allNegative');
  } catch (error) {
    notes.push(`The ${id}s are left out. ${problemOf(error).message}`);
    return [];
  }
}

/** Gives each series of an export its overrides and targets. One that has nothing else is added. */
export function* withPlansSteps(read: Read): Steps<Read> {
  const series = [...read.series];
  const notes = [...read.notes];
  for (const [tableAt, table] of read.tables.entries()) {
    if (!table.mapping.literal || !table.mapping.used) {
      continue;
    }
    const places = new Map(
      series.flatMap((one, at) =>
        one.tableAt === tableAt ? [[one.name, at] as const] : [],
      ),
    );
    for (const [kind, id] of PLAN_COLUMNS) {
      for (const found of yield* foundSteps(table, id, notes)) {
        const { name, start, values } = found;
        const at =
          places.get(name) ??
          series.push({
            ...found,
            tableAt,
            values: [],
            warning: null,
            leftOut: [],
          }) - 1;
        places.set(name, at);
        series[at] = {
          ...series[at],
          plans: { ...series[at].plans, [kind]: { start, values } },
        };
      }
    }
  }
  // An export of plans alone has no actuals, which is no fault.
  const tables = read.tables.map((table, at) =>
    table.problem?.status === 'refused' &&
    table.problem.code === 'noFigures' &&
    series.some(one => one.tableAt === at)
      ? { ...table, problem: null }
      : table,
  );
  return { ...read, tables, series, notes: fewNotes(notes) };
}
