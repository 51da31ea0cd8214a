import {
  addMonths,
  localMonthOf,
  monthNumberOf,
  monthsFrom,
  monthToIndex,
  type Month,
} from '@monthcast/domain';

/** A month counted from the current one: −1 is last month. */
export const monthAt = (offset: number): Month =>
  addMonths(localMonthOf(new Date()), offset);

/** Invented sales with a season, a trend and noise: the same for an item and month. */
export const salesOf = (item: number, month: Month): number => {
  const age = monthToIndex(month) - monthToIndex(monthAt(0));
  const level = 200 + ((item * 7919) % 9000);
  const season =
    1 +
    (item % 4) * 0.1 * Math.sin(((monthNumberOf(month) + item) * Math.PI) / 6);
  const trend = 1 + ((item % 5) - 1) * 0.1 * Math.tanh(age / 60);
  const noise =
    1 + 0.06 * ((Math.sin(item * 91.7 + age * 12.9) * 43_758.5) % 1);
  return Math.round(level * season * trend * noise);
};

export const itemNames = (count: number): string[] =>
  Array.from({ length: count }, (_, at) => `Item ${at + 1}`);

/** A planner's CSV: a row for each name, and months across up to `last`. */
export const plannerSheet = (
  names: readonly string[],
  monthCount: number,
  last: Month,
  valueOf: (item: number, month: Month) => number | '' = salesOf,
): string => {
  const months = monthsFrom(addMonths(last, 1 - monthCount), monthCount);
  return [
    ['Item', ...months],
    ...names.map((name, at) => [
      name,
      ...months.map(month => valueOf(at + 1, month)),
    ]),
  ]
    .map(cells => cells.join(','))
    .join('\n');
};

/** Adds a second column, which gives the rows each of these categories in turn. */
export const withCategories = (
  sheet: string,
  categories: readonly string[],
): string =>
  categories.length === 0
    ? sheet
    : sheet
        .split('\n')
        .map((row, at) =>
          row.replace(
            ',',
            `,${at === 0 ? 'Category' : categories[(at - 1) % categories.length]},`,
          ),
        )
        .join('\n');
