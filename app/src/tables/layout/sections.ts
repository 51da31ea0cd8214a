import { memoize } from 'es-toolkit';
import { isText } from '../cells/amount';
import { textOf } from '../cells/cell';
import { holdsTotalWord, subjectOfTotal } from '../cells/headings';
import type { Block } from './blocks';

/** A row that holds one text alone heads the rows below it. */
interface Section {
  name: string;
  parent: Section | undefined;
  /** A row such as "Total Expenses" ends it. */
  isClosed: boolean;
}

const DEEPEST = 8;

const chainOf = (innermost: Section | undefined): Section[] => {
  const chain = [];
  for (let one = innermost; one && chain.length < DEEPEST; one = one.parent) {
    chain.push(one);
  }
  return chain;
};

const sectionsIn = ({ rows, across }: Block): (Section | undefined)[] => {
  const subjectOf = memoize(subjectOfTotal);
  let open: Section | undefined;
  return rows.map(({ cells }) => {
    const filled = cells[0] && cells[1] ? [] : cells.filter(Boolean);
    if (filled.length === 1 && isText(filled[0])) {
      return (open = {
        name: textOf(filled[0]),
        parent: open,
        isClosed: false,
      });
    }
    const label = across && open ? textOf(cells.find(Boolean) ?? '') : '';
    const closed =
      label && holdsTotalWord(label)
        ? chainOf(open).find(({ name }) => subjectOf(name) === subjectOf(label))
        : undefined;
    if (closed) {
      closed.isClosed = true;
      open = closed.parent;
    }
    return closed ?? open;
  });
};

/** Gives the names of the sections that a row of these blocks stands in. */
export const sectionFinder = (blocks: readonly Block[]) => {
  let found: (Section | undefined)[] | undefined;
  const sections = () => (found ??= blocks.flatMap(sectionsIn));
  return {
    nearestAt: (row: number): string => sections()[row]?.name ?? '',
    /** The widest one that has a total, so that "Payroll" is part of "Expenses". */
    widestAt: (row: number): string => {
      const chain = chainOf(sections()[row]);
      return (
        (chain.filter(({ isClosed }) => isClosed).pop() ?? chain[0])?.name ?? ''
      );
    },
  };
};
