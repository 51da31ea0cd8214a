import {
  addMonths,
  monthNumberOf,
  monthsBetween,
  monthsFrom,
  type Month,
} from '@monthcast/domain';
import { sumBy } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import type { AccountDoc } from '../types/accountDoc';
import type { MonthValue } from '../types/records';
import { addEvent, inTurn, setValues, type Edit } from './edits';
import { setGroupTargets } from './group/records';
import { saveGroup } from './group/save';
import type { Term } from './group/tree';

const MONTHS = 36;
const SEASON = [
  0.82, 0.8, 0.9, 0.99, 1.07, 1.14, 1.17, 1.13, 1.04, 0.97, 0.93, 1.04,
];
const PROMOTION_AT = 21;
const OUTLIER_AT = 15;
const TARGET_RISE = 1.01;

const seasonOf = (month: Month): number => SEASON[monthNumberOf(month) - 1];

const usualSalesIn = (month: Month, at: number): number =>
  (12_000 + 85 * at) * seasonOf(month) * (1 + 0.025 * Math.sin(at * 2.4));

const salesIn = (month: Month, at: number): number =>
  usualSalesIn(month, at) *
  (at === PROMOTION_AT ? 1.28 : at === OUTLIER_AT ? 0.55 : 1);

type Amount = (month: Month, at: number) => number;

const SALES = 'Example: Café sales';
const COSTS = 'Example: Costs';
const PROFIT = 'Example: Profit';

const COST_AMOUNTS: Record<string, Amount> = {
  'Example: Food and coffee': (month, at) =>
    salesIn(month, at) * (0.31 + 0.008 * Math.sin(at * 1.7)),
  'Example: Wages': (month, at) =>
    (4200 + 22 * at) *
    (0.6 + 0.4 * seasonOf(month)) *
    (1 + 0.012 * Math.sin(at * 3.1)),
  'Example: Rent': (_month, at) => (at < 24 ? 1800 : 1900),
  'Example: Insurance and tax': month =>
    monthNumberOf(month) % 3 === 1 ? 2700 : 90,
};

/** Whatever is renamed becomes the user's own. */
export const isExampleName = (name: string): boolean =>
  [SALES, COSTS, PROFIT, ...Object.keys(COST_AMOUNTS)].includes(name);

const inTens = (value: number): number => Math.round(value / 10) * 10;

/** An invented café, with a season, a promotion, a month shut, a quarterly bill and targets. */
export const exampleBusiness = (lastMonth: Month, thisYear: Month) => {
  const startMonth = addMonths(lastMonth, 1 - MONTHS);
  const months = monthsFrom(startMonth, MONTHS);
  const unit = 'USD';
  const seriesOf = (name: string, amount: Amount, ...edits: Edit[]) => ({
    fields: { name, unit, startMonth },
    edits: [
      setValues(
        'observations',
        months.map((month, at) => ({
          month,
          value: inTens(amount(month, at)),
        })),
      ),
      ...edits,
    ],
  });
  const targetsFrom = (amount: Amount): MonthValue[] =>
    monthsFrom(thisYear, 12).map(month => ({
      month,
      value: inTens(amount(month, monthsBetween(startMonth, month))),
    }));
  const targetIn: Amount = (month, at) => TARGET_RISE * usualSalesIn(month, at);
  const profitIn: Amount = (month, at) =>
    targetIn(month, at) -
    sumBy(Object.values(COST_AMOUNTS), amount => amount(month, at));

  return {
    sales: seriesOf(
      SALES,
      salesIn,
      addEvent(months[PROMOTION_AT], 'pastPromo', 'Two-for-one week'),
      setValues('targets', targetsFrom(targetIn)),
    ),
    costs: Object.entries(COST_AMOUNTS).map(([name, amount]) =>
      seriesOf(name, amount),
    ),
    makeGroups: (
      salesId: string,
      costIds: readonly string[],
    ): Edit<AccountDoc> => {
      const [costsId, profitId] = [uuid(), uuid()];
      const group = (id: string, name: string, members: Term[]) =>
        saveGroup({ id, fields: { name, unit }, isNew: true, members });
      return inTurn([
        group(
          costsId,
          COSTS,
          costIds.map(memberId => ({ memberId, factor: 1 })),
        ),
        group(profitId, PROFIT, [
          { memberId: salesId, factor: 1 },
          { memberId: costsId, factor: -1 },
        ]),
        setGroupTargets(profitId, targetsFrom(profitIn)),
      ]);
    },
  };
};
