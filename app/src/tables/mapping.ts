export const ROLES = [
  'date',
  'endDate',
  'year',
  'day',
  'key',
  'name',
  'group',
  'order',
  'amount',
  'quantity',
  'price',
  'currency',
  'status',
  'ignored',
] as const;
export type Role = (typeof ROLES)[number];

/**
 * How a month's rows become its value. `negatives` drops the minus sign, and
 * `bySign` makes a series of the positives and another of the negatives.
 */
export const METHODS = [
  'sum',
  'timesQuantity',
  'oncePerOrder',
  'positives',
  'negatives',
  'bySign',
  'last',
  'average',
] as const;
export type Method = (typeof METHODS)[number];

/**
 * What a series has in a month: one figure, several that are dated by the
 * month alone, or days and sales. Only the first leaves an absent month empty.
 */
export const GRAINS = ['month', 'monthRows', 'days'] as const;
export type Grain = (typeof GRAINS)[number];

export const TREATMENTS = ['count', 'skip', 'subtract'] as const;
export type Treatment = (typeof TREATMENTS)[number];

/** Rows that total others, repeat another file's, lack a date or are too wide. */
export const SKIPS = ['total', 'copy', 'undated', 'broken'] as const;
export type Skip = (typeof SKIPS)[number];

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DECIMAL_MARKS = ['.', ','] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** Whether a financial year is named after the year that it ends or starts in. */
export const FISCAL_YEARS = ['ends', 'starts'] as const;

export interface ColumnMapping {
  id: string;
  role: Role;
  method: Method;
  /** Its series start out ticked. Those of other figures are only offered. */
  taken: boolean;
  /** The column that gives these figures their unit, row by row. */
  currencyId: string | null;
  /** An empty cell stands for the one above. */
  carried: boolean;
  /** By the cell's text, in lower case. Rows with any other text count. */
  treatments: [text: string, treatment: Treatment][];
}

export interface Placement {
  /** As a spreadsheet numbers it, or 0 for a table without headings. */
  headerRow: number;
  /** The headings are months. */
  across: boolean;
}

/** All that says how a table is read. A null that matters is asked about. */
export interface Mapping extends Placement {
  used: boolean;
  columns: ColumnMapping[];
  grain: Grain;
  skips: Skip[];
  dateOrder: DateOrder | null;
  decimalMark: DecimalMark | null;
  fiscalYear: (typeof FISCAL_YEARS)[number] | null;
  /** For months and days to which the table gives no year. */
  year: number | null;
  /** The app's own export, in which no name is a total and no gap a quarter. */
  literal: boolean;
}

export const ignoredColumn = (id: string): ColumnMapping => ({
  id,
  role: 'ignored',
  method: 'sum',
  taken: false,
  currencyId: null,
  carried: false,
  treatments: [],
});

export const FIGURE_ROLES: readonly Role[] = ['amount', 'quantity', 'price'];

export const holdsFigures = ({ role }: ColumnMapping): boolean =>
  FIGURE_ROLES.includes(role);

/** Whether a month without rows is 0 by this method. */
export const addsUp = (method: Method): boolean =>
  method !== 'last' && method !== 'average';

export const idsOf = ({ columns }: Mapping, role: Role): string[] =>
  columns.filter(column => column.role === role).map(({ id }) => id);

const SINGLE_ROLES: readonly Role[] = [
  'date',
  'endDate',
  'year',
  'day',
  'group',
  'order',
];

export const withColumns = (
  mapping: Mapping,
  changesOf: (column: ColumnMapping) => Partial<ColumnMapping> | undefined,
): Mapping => ({
  ...mapping,
  columns: mapping.columns.map(column => ({ ...column, ...changesOf(column) })),
});

export const withColumn = (
  mapping: Mapping,
  id: string,
  changes: Partial<ColumnMapping>,
): Mapping => withColumns(mapping, column => (column.id === id ? changes : {}));

const inRole = (column: ColumnMapping, role: Role): ColumnMapping => ({
  ...column,
  role,
  method: role === 'price' ? 'timesQuantity' : 'sum',
  taken: FIGURE_ROLES.includes(role) && (column.taken || !holdsFigures(column)),
  treatments: column.treatments.map(([text, treatment]) => [
    text,
    role === 'ignored' ? 'count' : treatment,
  ]),
});

/** Gives the role to these columns and to no others. */
export const withRoleFor = (
  mapping: Mapping,
  role: Role,
  ids: readonly string[],
): Mapping => ({
  ...mapping,
  columns: mapping.columns.map(column => {
    if (ids.includes(column.id) === (column.role === role)) {
      return column;
    }
    const vacated = role === 'quantity' ? 'amount' : 'ignored';
    return inRole(column, column.role === role ? vacated : role);
  }),
});

/** A role that only one column can have is taken from the one that had it. */
export const withRole = (mapping: Mapping, id: string, role: Role): Mapping =>
  withRoleFor(
    mapping,
    role,
    SINGLE_ROLES.includes(role) || role === 'quantity'
      ? [id]
      : [...idsOf(mapping, role), id],
  );

export const withTreatment = (
  mapping: Mapping,
  id: string,
  text: string,
  treatment: Treatment,
): Mapping =>
  withColumns(mapping, column =>
    column.id === id
      ? {
          role: column.role === 'ignored' ? 'status' : column.role,
          treatments: [...new Map(column.treatments).set(text, treatment)],
        }
      : {},
  );

/** The methods that make a difference to a column, and the one that it has. */
export const methodsFor = (
  mapping: Mapping,
  column: ColumnMapping,
): Method[] => {
  const isSummed = mapping.grain !== 'month';
  const fits: Partial<Record<Method, boolean>> = {
    sum: true,
    timesQuantity: idsOf(mapping, 'quantity').some(id => id !== column.id),
    oncePerOrder: isSummed && idsOf(mapping, 'order').length > 0,
  };
  return METHODS.filter(
    method => method === column.method || (fits[method] ?? isSummed),
  );
};
