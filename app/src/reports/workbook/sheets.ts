import {
  addMonths,
  mapInSteps,
  monthNumberOf,
  monthsBetween,
  monthsFrom,
  withProgress,
  yearOf,
  type Month,
  type Steps,
} from '@monthcast/domain';
import { compact, sumBy, upperFirst } from 'es-toolkit';
import type { CellObject, Row } from 'write-excel-file/universal-single-thread';
import { historyLengthOf, lastActualOf, valueAt } from '../../records/column';
import { targetOf } from '../../series/year/targets';
import {
  isActual,
  isSettled,
  totalOf,
  yearBefore,
} from '../../series/year/totals';
import { lightTheme } from '../../styles/theme';
import { sheetTitleOf, type WorkbookSheet } from '../../tables';
import type { MonthColumn } from '../../types/records';
import { neededDecimalsOf } from '../../utils/formatColumn';
import { formatYear } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import { Refusal } from '../../utils/refusal';
import type { OutlookLine, WorkbookContents } from './types';

/** A workbook is packed in one go, and a phone could not hold a larger one. */
const MOST_CELLS = 500_000;

type CellProperties = Omit<CellObject, 'type' | 'value'>;

export interface SheetContents {
  name: WorkbookSheet;
  rows: Row[];
  /** Of the columns before the months. */
  widths: number[];
}

const { colors, accents } = lightTheme;
const HEADING = {
  fontWeight: 'bold',
  textColor: colors.white,
  backgroundColor: colors.plum,
} as const;
const LOOKS = {
  actual: {},
  forecast: { textColor: accents.violet.text, fontStyle: 'italic' },
  override: {
    textColor: accents.green.text,
    backgroundColor: accents.green.header,
  },
  target: { textColor: accents.amber.text },
} as const;

const monthsBetweenEnds = (ends: readonly Month[]): Month[] => {
  const sorted = [...ends].sort();
  return sorted.length === 0
    ? []
    : monthsFrom(
        sorted[0],
        monthsBetween(sorted[0], sorted[sorted.length - 1]) + 1,
      );
};

const filledEndsOf = (column: MonthColumn): Month[] => {
  const last = lastActualOf(column)?.month;
  return last ? [addMonths(last, 1 - historyLengthOf(column)), last] : [];
};

/** Text is always typed as such, so no name can be a formula. */
const text = (value: string, look: CellProperties = {}): CellObject => ({
  type: String,
  value,
  ...look,
});

const headRows = (
  name: WorkbookSheet,
  about: Row,
  headings: string[],
  months: readonly Month[],
): Row[] => [
  [text(sheetTitleOf(name), { fontWeight: 'bold', fontSize: 14 })],
  about,
  [
    ...headings.map((heading, at) =>
      text(heading, { ...HEADING, align: at < 2 ? 'left' : 'right' }),
    ),
    ...months.map(month => ({
      ...HEADING,
      type: Date,
      value: new Date(Date.UTC(yearOf(month), monthNumberOf(month) - 1)),
      format: 'mmm yyyy',
    })),
  ],
];

/** The cell keeps every digit. Its format shows as many as the row needs. */
const figureRow = (
  figures: { value: number | null | undefined; look: CellProperties }[],
): Row => {
  const decimals = neededDecimalsOf(figures.map(({ value }) => value));
  const format = `#,##0${decimals > 0 ? '.' : ''}${'0'.repeat(decimals)}`;
  return figures.map(({ value, look }) =>
    typeof value === 'number' ? { value, format, ...look } : null,
  );
};

const outlookRowsOf = (
  { name, unit, factor, depth, timeline, doc }: OutlookLine,
  year: Month,
  months: Month[],
): Row[] => {
  const own: CellProperties = doc
    ? {}
    : { fontWeight: 'bold', backgroundColor: colors.fill };
  const years = [yearBefore(year), year].map(first => monthsFrom(first, 12));
  const totals = years.map(all => {
    const total = totalOf(timeline, all);
    return {
      value: total?.value,
      look: { ...own, ...(total && !isSettled(total) && LOOKS.forecast) },
    };
  });
  const figures = months.map(month => {
    const figure = timeline.figureAt(month);
    const isOverride = doc && valueAt(doc.overrides, month) !== null;
    const kind =
      !figure || isActual(figure)
        ? 'actual'
        : isOverride
          ? 'override'
          : 'forecast';
    return { value: figure?.value, look: { ...own, ...LOOKS[kind] } };
  });
  const targets = [
    ...years.map(all => targetOf(timeline, all)?.value),
    ...months.map(timeline.targetAt),
  ];
  const indent = (extra: number): CellProperties => ({
    align: 'left',
    indent: depth + extra || undefined,
  });
  return compact([
    [
      text(name, { ...own, ...indent(0) }),
      text(unit, own),
      factor === null ? text('', own) : { ...own, value: factor },
      ...figureRow([...totals, ...figures]),
    ],
    targets.some(value => typeof value === 'number') && [
      text('Target', { ...LOOKS.target, ...indent(1) }),
      null,
      null,
      ...figureRow(targets.map(value => ({ value, look: LOOKS.target }))),
    ],
  ]);
};

const INPUTS = [
  {
    name: 'Actuals',
    kind: 'observations',
    look: LOOKS.actual,
    about: 'What happened. An empty cell is a missing month.',
  },
  {
    name: 'Overrides',
    kind: 'overrides',
    look: LOOKS.override,
    about:
      'Type a value to replace that month’s forecast, then import this file.',
  },
  {
    name: 'Targets',
    kind: 'targets',
    look: LOOKS.target,
    about: 'Type a month’s target, then import this file.',
  },
] as const;

/** The outlook, and then a sheet for each kind of figure that can be imported again. */
export function* sheetsSteps({
  series,
  lines,
  year,
}: WorkbookContents): Steps<SheetContents[]> {
  const yearEnd = addMonths(year, 11);
  const ahead = monthsBetweenEnds([
    year,
    yearEnd,
    ...series.map(({ lastMonth }) => (lastMonth > year ? lastMonth : year)),
  ]);
  const shown = [...monthsFrom(yearBefore(year), 12), ...ahead];
  const inputs = INPUTS.map(input => ({
    ...input,
    months: monthsBetweenEnds([
      ...series.flatMap(({ doc }) => filledEndsOf(doc[input.kind])),
      ...(input.kind === 'observations' ? [] : ahead),
    ]),
  }));
  const cellCount =
    lines.length * shown.length +
    sumBy(series, ({ doc }) =>
      sumBy(INPUTS, ({ kind }) => historyLengthOf(doc[kind])),
    );
  if (cellCount > MOST_CELLS) {
    throw new Refusal(
      `A workbook holds at most ${formatCount(MOST_CELLS)} figures, and this one would have ${formatCount(cellCount)}. Export one group or a selection, or choose CSV.`,
    );
  }

  const key = [
    text('For reading. Make changes on the other sheets.', {
      textColor: colors.muted,
    }),
    null,
    null,
    ...Object.entries(LOOKS).map(([kind, look]) =>
      text(upperFirst(kind), { ...look, align: 'right' }),
    ),
  ];
  const headings = [
    'Series',
    'Unit',
    'Counts ×',
    formatYear(yearBefore(year)),
    formatYear(year),
  ];
  const outlook = yield* withProgress(
    mapInSteps(lines, line => outlookRowsOf(line, year, shown)),
    share => share / 2,
  );
  const sheets: SheetContents[] = [
    {
      name: 'Outlook',
      widths: [40, 9, 9, 13, 13],
      rows: [...headRows('Outlook', key, headings, shown), ...outlook.flat()],
    },
  ];
  for (const [at, { name, kind, look, about, months }] of inputs.entries()) {
    const rows = yield* withProgress(
      mapInSteps(series, ({ doc }) => [
        text(doc.series.name),
        text(doc.series.unit),
        ...figureRow(
          months.map(month => ({ value: valueAt(doc[kind], month), look })),
        ),
      ]),
      share => (1 + (at + share) / inputs.length) / 2,
    );
    const head = headRows(
      name,
      [text(about, { textColor: colors.muted })],
      ['Series', 'Unit'],
      months,
    );
    sheets.push({ name, widths: [40, 9], rows: [...head, ...rows] });
  }
  return sheets;
}
