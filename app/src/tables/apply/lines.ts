import type { Steps } from '@monthcast/domain';
import { isBareTotal, isProfitLine } from '../cells/headings';
import { monthOf } from '../cells/packedDate';
import { spellUnit, unitInBrackets } from '../cells/units';
import { labelAt, labelsOf, rowsBy, type Labels } from '../columns/labels';
import { columnsAs, type Mapped } from '../columns/mapped';
import { filledCellsOf, placeOf, type Table } from '../layout/table';
import { checkSeriesCount } from '../limits';
import { bestOf, countOf } from '../lists';
import type { Mapping } from '../mapping';
import type { Line } from '../series/line';
import type { TotalSign } from '../series/totals';
import { joinParts } from '../wording';
import type { Coverage } from './coverage';
import type { Item } from './items';
import { contributionsOf, type Factors, type Measure } from './measures';
import { checkRepeat } from './repeats';
import { tallyMonths, tallyRows, type Cells } from './tally';

interface Parts extends Factors {
  table: Table;
  measures: Measure[];
  currencies: Mapped[];
  keyIds: string[];
  items: Item[];
  coverage: Coverage;
}

/** What a column's series are known by, for as long as the same columns key them. */
export const measureIdOf = (
  columnId: string,
  keyIds: readonly string[],
): string => [columnId, ...keyIds].join('\n');

/** Past this many, the series of columns that are not taken would bury the rest. */
const MOST_OFFERED = 24;

const shownMeasuresOf = ({ measures, items, keyIds }: Parts): Measure[] => {
  // An order's total does not belong to any one of its products.
  const isOffered = ({ taken, method }: Measure) =>
    !taken && (method !== 'oncePerOrder' || keyIds.length === 0);
  const areFew =
    items.length === 1 ||
    countOf(measures, isOffered) * items.length <= MOST_OFFERED;
  return measures.filter(one => one.taken || (areFew && isOffered(one)));
};

/** In a list of sales "Total" is the very measure that its owner wants. */
const totalSignOfHeading = (heading: string, { grain }: Mapping): TotalSign => {
  if (grain === 'month' && isProfitLine(heading)) {
    return 'certain';
  }
  return grain === 'month' && isBareTotal(heading) ? 'ifItAddsUp' : 'none';
};

const unitOf = (currencies: Labels, rows: readonly number[]): string =>
  labelAt(currencies, rows.find(row => labelAt(currencies, row)) ?? rows[0]);

/** What one column's cells add to a series, or to one side of an account. */
interface Side {
  name: string;
  values: Float64Array;
}

function* sidesOf(measure: Measure, parts: Parts): Steps<Side[]> {
  if (measure.method !== 'bySign') {
    return [
      {
        name: '',
        values: yield* contributionsOf(measure, measure.method, parts),
      },
    ];
  }
  return [
    {
      name: 'money in',
      values: yield* contributionsOf(measure, 'positives', parts),
    },
    {
      name: 'money out',
      values: yield* contributionsOf(measure, 'negatives', parts),
    },
  ];
}

/** The parts of a line that come from its cells. */
function* tallyLine(
  measure: Measure,
  cells: Cells,
  { table, mapping, coverage }: Parts,
  { name, isPart }: { name: string; isPart: boolean },
): Steps<Pick<Line, 'start' | 'months' | 'cellUnits' | 'worstCellOf'>> {
  const { column, figures, method } = measure;
  const { picks, values, dates } = cells;
  const { start, months } =
    mapping.grain === 'month'
      ? tallyMonths(cells, (...both) =>
          checkRepeat(table, mapping, measure, name, both),
        )
      : yield* tallyRows(cells, method, coverage, isPart);
  yield months.length;
  const units =
    figures.units.length > 1
      ? [...new Set(picks.map(at => figures.unitOf[at]))]
      : [];
  return {
    start,
    months,
    cellUnits: units.flatMap(at => figures.units[at] || []),
    worstCellOf: (month, sign) => {
      const own = picks.filter(at => monthOf(dates[at]) === month);
      return placeOf(
        table,
        column,
        bestOf(own, at => [sign * values[at]]) ?? picks[0],
      );
    },
  };
}

/** The lines of one column, for each item in turn. With `named`, they carry its heading. */
function* linesOfMeasure(
  measure: Measure,
  parts: Parts,
  named: boolean,
): Steps<Line[][]> {
  const { table, mapping, items, keyIds } = parts;
  const { column, dates, method } = measure;
  const currency = parts.currencies.find(({ id }) => id === measure.currencyId);
  const currencies = currency ? [yield* labelsOf(currency)] : [];
  // Euros and dollars are never added together.
  const splitting = currencies.filter(({ count }) => count > 1);
  const hasFigures = (rows: number[]) =>
    column.spread !== null ||
    rows.some(row => !Number.isNaN(measure.values[row]));
  const sides = yield* sidesOf(measure, parts);
  const heading =
    column.heading + (method === 'timesQuantity' ? ' × quantity' : '');
  const total = totalSignOfHeading(column.heading, mapping);
  const measureId = measureIdOf(measure.id, keyIds);

  const linesByItem: Line[][] = [];
  for (const item of items) {
    const lines: Line[] = [];
    const rowSets = rowsBy(item.rows, splitting).filter(hasFigures);
    const isSplit = rowSets.length > 1;
    for (const rows of rowSets) {
      const written = currencies.map(labels => unitOf(labels, rows)).join('');
      const unit = mapping.literal ? written : spellUnit(written);
      for (const { name: side, values } of sides) {
        const picks = filledCellsOf(column, rows, values);
        if (picks.some(at => !side || values[at] !== 0)) {
          const place = {
            name: item.name,
            isPart: keyIds.length > 0 || isSplit,
          };
          const { start, months, cellUnits, worstCellOf } = yield* tallyLine(
            measure,
            { picks, values, dates },
            parts,
            place,
          );
          lines.push({
            item: items.length > 1 || table.across || !named ? item.name : '',
            measure: joinParts([
              named || !item.name ? heading : '',
              side,
              isSplit ? unit : '',
            ]),
            group: item.group,
            category: item.category,
            block: table.blocks[table.blockOf[rows[0]]],
            unit: unit || column.unit || unitInBrackets(item.name),
            total: item.total === 'none' ? total : item.total,
            peers: items.length > 1 ? measure.id : '',
            mapped: measure,
            measureId,
            key: `${item.key}\n${unit.toLowerCase()}\n${side}`,
            labels: item.labels,
            start,
            months,
            cellUnits,
            worstCellOf,
          });
        }
      }
    }
    linesByItem.push(lines);
  }
  return linesByItem;
}

/** A line for each item, measure, currency and sign. */
export function* readLines(parts: Parts): Steps<Line[]> {
  const { table, mapping, measures, items } = parts;
  const shown = shownMeasuresOf(parts);
  checkSeriesCount(
    countOf(items, ({ total }) => total === 'none') *
      countOf(
        shown,
        ({ column }) => totalSignOfHeading(column.heading, mapping) === 'none',
      ),
  );
  const hasItems = columnsAs(table, mapping, 'key', 'year').some(
    ({ column }) => column.position >= 0,
  );
  // A list's one main amount goes by the names of its items alone.
  const rivals = measures.filter(
    ({ taken }) => taken || mapping.grain !== 'days',
  );
  const byMeasure: Line[][][] = [];
  for (const measure of shown) {
    const isSole = rivals.length === 1 && rivals[0] === measure;
    byMeasure.push(yield* linesOfMeasure(measure, parts, !hasItems || !isSole));
  }
  return items.flatMap((_, at) => byMeasure.flatMap(lines => lines[at]));
}
