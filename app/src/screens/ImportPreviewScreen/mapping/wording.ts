import { difference, sumBy } from 'es-toolkit';
import {
  holdsFigures,
  idsOf,
  PLAN_COLUMNS,
  type ColumnMapping,
  type ColumnOutline,
  type Grain,
  type LeftOutRows,
  type Method,
  type Role,
  type TableReading,
} from '../../../tables';
import { formatMonthSpan } from '../../../utils/formatDate';
import { countOf, formatCount } from '../../../utils/formatNumber';

export const METHOD_NAMES: Record<Method, string> = {
  sum: 'Sum',
  timesQuantity: 'Times the quantity',
  oncePerOrder: 'Once for each order',
  positives: 'Positive amounts only',
  negatives: 'Negative amounts, without the minus',
  bySign: 'Money in and money out',
  last: 'Last value',
  average: 'Average',
};

export const ROLE_NAMES: Record<Role, string> = {
  date: 'Date',
  endDate: 'End of a month-long period',
  year: 'Year',
  day: 'Day of the month',
  key: 'Tells the series apart',
  name: 'Adds to the name',
  group: 'Group',
  order: 'Order number',
  amount: 'Amount',
  quantity: 'Quantity',
  price: 'Price',
  currency: 'Currency or unit',
  status: 'Status',
  ignored: 'Left out',
};

export const GRAIN_NAMES: Record<Grain, string> = {
  month: 'One figure. Without it, it is empty',
  monthRows: 'Rows to add up. Without any, it is 0',
  days: 'Days or sales to add up',
};

export const REASON_NAMES: Record<LeftOutRows['reason'], string> = {
  status: 'Marked to be left out',
  total: 'Totals',
  copy: 'Also in an earlier file',
  undated: 'Without a date',
  broken: 'With too many cells',
  noFigure: 'Without figures',
  heading: 'Titles',
};

export const samplesOf = ({ samples }: ColumnOutline): string =>
  samples.join(' · ') || 'Empty';

interface Summary {
  value: string;
  caption?: string;
}

const MOST_LISTED = 3;

const listed = (names: readonly string[], none: string): string =>
  names.length > MOST_LISTED
    ? `${names.slice(0, MOST_LISTED - 1).join(', ')} and ${formatCount(names.length - MOST_LISTED + 1)} more`
    : names.join(', ') || none;

const namesAs = (
  { mapping, outline }: TableReading,
  ...roles: Role[]
): string[] =>
  outline.columns
    .filter((_, at) => roles.includes(mapping.columns[at].role))
    .map(({ name }) => name);

export const roleSummary = (
  table: TableReading,
  role: Role,
  none: string,
): Summary => ({
  value: listed(namesAs(table, role), none),
});

export const datesSummary = (table: TableReading): Summary => {
  const { mapping, span } = table;
  return {
    value: mapping.across
      ? `Headings in row ${formatCount(mapping.headerRow)}`
      : listed(namesAs(table, 'date', 'year', 'day', 'endDate'), 'Choose'),
    caption: span ? formatMonthSpan(span.first, span.last) : undefined,
  };
};

export const amountSummary = (table: TableReading): Summary => {
  const { mapping, outline } = table;
  const [quantity] = namesAs(table, 'quantity');
  const nameOf = ({ method }: ColumnMapping, at: number) =>
    outline.columns[at].name +
    (method === 'timesQuantity' && quantity ? ` × ${quantity}` : '');
  const isTaken = (column: ColumnMapping) =>
    holdsFigures(column) && column.taken;
  const methods = new Set(
    mapping.columns.filter(isTaken).map(({ method }) => method),
  );
  const [method] = methods;
  return {
    value: listed(
      mapping.columns.flatMap((column, at) =>
        isTaken(column) ? nameOf(column, at) : [],
      ),
      'Choose',
    ),
    caption:
      methods.size === 1 && method !== 'sum' && method !== 'timesQuantity'
        ? METHOD_NAMES[method]
        : undefined,
  };
};

const capitalised = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1) || '(blank)';

export const rowsSummary = ({
  mapping,
  leftOut,
  outline,
}: TableReading): Summary => {
  const textsTo = (wanted: string) =>
    mapping.columns
      .flatMap(({ treatments }) => treatments)
      .flatMap(([text, treatment]) =>
        treatment === wanted ? capitalised(text) : [],
      );
  const names = [...leftOut]
    .reverse()
    .flatMap(({ reason }) =>
      reason === 'status' ? textsTo('skip') : REASON_NAMES[reason],
    );
  const count = sumBy(leftOut, rows => rows.count);
  const caption = [
    count > 0 && `${formatCount(count)} of ${countOf(outline.rowCount, 'row')}`,
    textsTo('subtract').length > 0 &&
      `${listed(textsTo('subtract'), '')} subtracted`,
  ];
  return {
    value: listed(names, 'None'),
    caption: caption.filter(Boolean).join(' · '),
  };
};

export const columnsSummary = ({ mapping, outline }: TableReading): Summary => {
  const own = outline.columns.filter(({ isContext }) => !isContext);
  const plans = mapping.literal ? PLAN_COLUMNS.map(([, id]) => id) : [];
  const ignored = new Set(difference(idsOf(mapping, 'ignored'), plans));
  const leftOut = own
    .filter(({ id }) => ignored.has(id))
    .map(({ name }) => name);
  return leftOut.length > 0
    ? {
        value: listed(leftOut, ''),
        caption: `${formatCount(leftOut.length)} of ${countOf(outline.columnCount, 'column')}`,
      }
    : { value: 'None' };
};
