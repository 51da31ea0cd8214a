import { filledTexts } from '../cells/cell';
import { cadenceOfHeading } from '../cells/headings';
import { isYear } from '../cells/year';
import { refuse, type Halt } from '../halt';
import type { Table } from '../layout/table';
import { quote, spellMonth } from '../wording';

export const refuseCadence = (cadence: string, evidence: string): Halt =>
  refuse(
    'notMonthly',
    `This is ${cadence} data: ${evidence}. Forecasts need a figure for each month, so export it by month or by day.`,
  );

const COARSE_CADENCES = [
  { months: 12, name: 'yearly' },
  { months: 6, name: 'half-yearly' },
  { months: 3, name: 'quarterly' },
];

/** `months` are those that have a figure, in order. */
export const checkNotCoarse = (months: number[], ofDays: boolean): void => {
  const coarse = COARSE_CADENCES.find(cadence =>
    months.every(month => (month - months[0]) % cadence.months === 0),
  );
  // Three sales may fall a quarter apart by chance; five bills do not.
  if (coarse && months.length >= (ofDays ? 5 : 3)) {
    const examples = months.slice(0, 3).map(spellMonth).join(', ');
    throw refuseCadence(coarse.name, `its dates go ${examples}`);
  }
};

const SEARCHED = 40;

/** Says what the table has in place of months. */
export const refuseUndated = ({ blocks: [block] }: Table): Halt => {
  const lines = [...block.headerRows, ...block.rows.slice(0, SEARCHED)].map(
    row => filledTexts(row).slice(0, SEARCHED),
  );
  const signs = [...new Set(lines.flat())].filter(cadenceOfHeading);
  const cadence = cadenceOfHeading(signs[0] ?? '');
  // In the body, a single "Q1" or "WK" may be anything's code.
  if (cadence && (signs.length > 1 || lines[0].includes(signs[0]))) {
    return refuseCadence(cadence, `it has ${quote(signs[0])} and no months`);
  }
  const years = [...lines, lines.map(line => line[0])]
    .map(line => line.filter(isYear))
    .find(
      line => Math.abs(parseInt(line[1], 10) - parseInt(line[0], 10)) === 1,
    );
  return years
    ? refuseCadence('yearly', `it has ${quote(years[0])} and no months`)
    : refuse(
        'noDates',
        `No dates were found in the table that starts with ${quote(lines[0].join(', '))}. Choose their column under Dates, or write them like Jan 2025 or 2025-01-31.`,
      );
};
