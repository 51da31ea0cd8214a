import { isFigure, isText } from '../cells/amount';
import {
  cellAt,
  placeAt,
  textAt,
  tidy,
  widthOf,
  type Row,
} from '../cells/cell';
import { isSubtotalLabel, isYearHeading } from '../cells/headings';
import { monthOf } from '../cells/packedDate';
import { unitInHeading } from '../cells/units';
import { findYear } from '../cells/year';
import { isDate } from '../columns/periods';
import { countOf, fillForward, groupBy, upTo } from '../lists';
import type { Place } from '../types';
import { joinParts } from '../wording';
import { plainHeading, type Header } from './header';
import { readMonthHeadings, type MonthHeading } from './monthHeadings';

const textsUnder = (row: Row | undefined, months: readonly MonthHeading[]) =>
  months.map(({ column }) => textAt(row, column)).filter(Boolean);

/** Years count up from one to the next, which figures near 2000 do not. */
const holdsYears = (row: Row | undefined, months: readonly MonthHeading[]) => {
  const texts = textsUnder(row, months);
  const years = texts.map(text => findYear(text)?.year ?? NaN);
  return (
    texts.length > 0 &&
    new Set(years).size <= months.length / 12 + 2 &&
    years.every((year, at) => Math.abs(year - (years[at - 1] ?? year)) <= 1)
  );
};

const holdsMeasures = (row: Row | undefined, months: readonly MonthHeading[]) =>
  countOf(
    textsUnder(row, months),
    text => isText(text) && !/^#[A-Z]|^\W*\d/.test(text),
  ) >
  months.length / 2;

/** A month heads the empty cells beside it, as a merged cell does. */
const spreadOver = (
  header: Row,
  below: Row,
  months: readonly MonthHeading[],
): MonthHeading[] => {
  const isOpen = (column: number) =>
    !cellAt(header, column) && Boolean(cellAt(below, column));
  const [{ column: first }, second] = months;
  // The span starts before the month if the same measure precedes each one.
  let lead = 0;
  while (
    second &&
    isOpen(first - lead - 1) &&
    isOpen(second.column - lead - 1) &&
    textAt(below, first - lead - 1) ===
      textAt(below, second.column - lead - 1) &&
    !isOpen(months[months.length - 1].column + second.column - first - lead - 1)
  ) {
    lead++;
  }
  const widest = months
    .slice(1)
    .reduce(
      (most, { column }, at) => Math.max(most, column - months[at].column),
      1,
    );
  return months.flatMap((month, at) => {
    const next =
      months[at + 1]?.column ?? (second ? month.column + widest : Infinity);
    const columns = [];
    for (
      let column = month.column - lead;
      column < next - lead && (column <= month.column || isOpen(column));
      column++
    ) {
      columns.push({ ...month, column });
    }
    return columns;
  });
};

const monthIndexOf = ({ period }: MonthHeading): number =>
  isDate(period)
    ? monthOf(period.dayFirst || period.monthFirst)
    : period.monthNumber;

/** "Jna-24" has the pattern of "Feb-24". */
const patternOf = (text: string): string =>
  text.replace(/\d/g, '0').replace(/[a-z]/gi, 'a');

/** A mistyped month would otherwise drop its figures without a word. */
const findLostMonths = (
  header: Row,
  body: readonly Row[],
  months: readonly MonthHeading[],
): Place[] =>
  months.flatMap((month, at) =>
    [-1, 1].flatMap(step => {
      const column = month.column + step;
      const text = textAt(header, column);
      const beyond = months[at + step];
      if (beyond?.column === column || !text || isSubtotalLabel(text)) {
        return [];
      }
      const isSuspect = beyond
        ? Math.abs(monthIndexOf(beyond) - monthIndexOf(month)) ===
          Math.abs(beyond.column - month.column)
        : /\d/.test(text) &&
          patternOf(text) === patternOf(textAt(header, month.column));
      return isSuspect && body.some(row => isFigure(cellAt(row, column)))
        ? placeAt(header, column)
        : [];
    }),
  );

/** Reads the row of months, with the rows above and below that belong to it. */
export const readAcrossHeader = (
  rows: readonly Row[],
  headerAt: number,
): Header => {
  const [above, header, below] = [-1, 0, 1].map(step => rows[headerAt + step]);
  const written = readMonthHeadings(header);
  const yearRow = written.some(({ period }) => isDate(period))
    ? undefined
    : [above, below].find(
        row =>
          holdsYears(row, written) &&
          (row === above || !textAt(row, 0) || isYearHeading(textAt(row, 0))),
      );
  const measureRow =
    yearRow !== below && holdsMeasures(below, written) ? below : undefined;
  const hasSecondRow =
    below !== undefined && [yearRow, measureRow].includes(below);
  const months = hasSecondRow ? spreadOver(header, below, written) : written;
  const bodyAt = headerAt + (hasSecondRow ? 2 : 1);

  const everyColumn = upTo(widthOf(rows.slice(headerAt, bodyAt)));
  const spanning = (row: Row | undefined) =>
    fillForward(everyColumn.map(column => tidy(textAt(row, column))));
  const years = spanning(yearRow);
  const slots = months.map(({ column, period, measure }) => ({
    column,
    period,
    year: findYear(years[column]),
    measure: measure || tidy(textAt(measureRow, column)),
  }));
  // A band above, such as "Actual" or "Budget", counts where months repeat.
  const banded =
    groupBy(slots, ({ period, measure, year }) =>
      JSON.stringify([period, measure, year?.year]),
    ).length < slots.length;
  const bands = spanning(banded ? above : undefined);
  const textOfSlot = ({ column, measure }: (typeof slots)[number]) =>
    joinParts([bands[column], measure]);
  const taken = new Set(slots.map(({ column }) => column));

  return {
    headings: [
      ...everyColumn
        .filter(column => !taken.has(column))
        .map(column =>
          plainHeading(
            column,
            tidy(textAt(header, column) || textAt(measureRow, column)),
          ),
        ),
      ...groupBy(slots, slot => textOfSlot(slot).toLowerCase()).map(group => ({
        text: textOfSlot(group[0]),
        unit: unitInHeading(textOfSlot(group[0])),
        spread: true,
        slots: group,
      })),
    ],
    bodyAt,
    lostMonth: findLostMonths(header, rows.slice(bodyAt), months)[0] ?? null,
  };
};
