import type { Steps } from '@monthcast/domain';
import { cellAt, type Row } from '../../cells/cell';
import { isBareTotal, isProfitLine } from '../../cells/headings';
import type { PackedDate } from '../../cells/packedDate';
import { spellUnit } from '../../cells/units';
import { checkSeriesCount } from '../../limits';
import { readFigures, type Figures } from '../../lines/figures';
import { labelAt, totalSignOf, type Labels } from '../../lines/labels';
import { groupBy } from '../../lists';
import type { Caution, Line, TotalSign } from '../../series/line';
import { joinParts } from '../../wording';
import type { Column } from './columns';
import type { Grouping } from './groups';

/** A column of figures, with all that the table says about it. */
interface Measure extends Column {
  name: string;
  unit: string;
  units: Labels | undefined;
  caution: Caution | null;
  dates: readonly PackedDate[];
}

interface Plan extends Grouping {
  rows: readonly Row[];
  /** The row numbers of each item. */
  groups: number[][];
  measures: Measure[];
  quantity: Column | undefined;
}

/**
 * In a list of sales, "Total" is the very measure that its owner wants. So is
 * a named one, such as "Total sales", in any table.
 */
const totalSignOfMeasure = ({ name }: Measure, summed: boolean): TotalSign => {
  if (!summed && isProfitLine(name)) {
    return 'certain';
  }
  return !summed && isBareTotal(name) ? 'ifItAddsUp' : 'none';
};

/** Euros and dollars are never added together. */
const splitByUnit = (group: number[], units: Labels | undefined) =>
  units && units.texts.filter(Boolean).length > 1
    ? groupBy(group, at => units.ofRow[at]).map(picks => ({
        picks,
        unit: spellUnit(labelAt(units, picks[0])),
      }))
    : [{ picks: group, unit: spellUnit(units?.texts.find(Boolean) ?? '') }];

/** A line for each item and measure. */
export function* readDownLines(plan: Plan): Steps<Line[]> {
  const { rows, key, groups, measures, summed, quantity } = plan;
  const measureCount = new Set(measures.map(({ name }) => name)).size;
  const items = groups.map(group => {
    const labels = key.map(column => labelAt(column, group[0]));
    return { group, name: joinParts(labels), total: totalSignOf(labels) };
  });
  checkSeriesCount(
    items.filter(({ total }) => total === 'none').length *
      groupBy(
        measures.filter(one => totalSignOfMeasure(one, summed) === 'none'),
        ({ name }) => name,
      ).length,
  );

  const read = (picks: number[], { column }: Column): Steps<Figures> =>
    readFigures(
      picks.length,
      at => cellAt(rows[picks[at]], column),
      at => rows[picks[at]].number,
    );

  const until =
    summed && items.length > 1
      ? measures[0].dates.reduce((last, date) => Math.max(last, date))
      : undefined;
  yield 0;
  const lines: Line[] = [];
  for (const { group, name, total } of items) {
    // The one item of a report about it adds nothing to its measures' names.
    const item = items.length > 1 || measureCount === 1 ? name : '';
    for (const measure of measures) {
      const parts = splitByUnit(group, measure.units);
      const { caution } = measure;
      for (const { picks, unit } of parts) {
        const quantities =
          quantity &&
          caution === 'unitPrice' &&
          quantity.column !== measure.column
            ? yield* read(picks, quantity)
            : null;
        lines.push({
          item,
          measure: joinParts([
            item && measureCount === 1 ? '' : measure.name,
            parts.length > 1 ? unit : '',
          ]),
          scopes: [''],
          unit: unit || measure.unit,
          total: total === 'none' ? totalSignOfMeasure(measure, summed) : total,
          peers: items.length > 1 ? String(measure.column) : '',
          dates:
            picks.length === rows.length
              ? measure.dates
              : picks.map(at => measure.dates[at]),
          figures: yield* read(picks, measure),
          summed,
          until,
          caution,
          quantities,
        });
      }
    }
  }
  return lines;
}
