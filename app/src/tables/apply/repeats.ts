import { monthOf } from '../cells/packedDate';
import { ask, refuse } from '../halt';
import { placeOf, rowOfCell, type Table } from '../layout/table';
import { idsOf, type Mapping } from '../mapping';
import type { Remedy } from '../types';
import { quote, spellMonth } from '../wording';
import type { Measure } from './measures';

const ADD_UP: Remedy[] = [
  { label: 'Add them up', changes: { grain: 'monthRows' } },
];

/** Stops at two cells for one month, unless they are in two blocks that agree. */
export const checkRepeat = (
  table: Table,
  mapping: Mapping,
  { column, values, dates }: Measure,
  name: string,
  cells: [first: number, again: number],
): void => {
  const [block, otherBlock] = cells.map(
    at => table.blockOf[rowOfCell(column, at)],
  );
  if (values[cells[0]] === values[cells[1]] && block !== otherBlock) {
    return;
  }
  const [first, again] = cells.map(at => placeOf(table, column, at).row);
  const twice = `Row ${again}: ${spellMonth(monthOf(dates[cells[0]]))} appears twice`;
  const where = first === again ? '' : `, here and in row ${first}`;
  throw idsOf(mapping, 'key').length > 0 && !table.across
    ? ask(
        `${twice} for ${quote(name)}${where}. Should such rows be added up?`,
        ADD_UP,
      )
    : refuse(
        'duplicateMonth',
        `${twice}${where}. Remove one, or correct its date.`,
        ADD_UP,
      );
};
