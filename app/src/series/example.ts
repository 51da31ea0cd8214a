import {
  addMonths,
  monthNumberOf,
  monthsFrom,
  type Month,
} from '@monthcast/domain';
import { addEvent, setValues } from './edits';

const MONTHS = 36;
const SEASON = [
  0.82, 0.8, 0.9, 0.99, 1.07, 1.14, 1.17, 1.13, 1.04, 0.97, 0.93, 1.04,
];
const PROMOTION_AT = 21;
const OUTLIER_AT = 15;

/** An invented café, with a season, growth, a promotion and a month shut. */
export const exampleSeries = (lastMonth: Month) => {
  const startMonth = addMonths(lastMonth, 1 - MONTHS);
  const months = monthsFrom(startMonth, MONTHS);
  const values = months.map((month, at) => {
    const usual = (12_000 + 85 * at) * SEASON[monthNumberOf(month) - 1];
    const wobble = 1 + 0.025 * Math.sin(at * 2.4);
    const shock = at === PROMOTION_AT ? 1.28 : at === OUTLIER_AT ? 0.55 : 1;
    return { month, value: Math.round((usual * wobble * shock) / 10) * 10 };
  });
  return {
    fields: { name: 'Example: Café sales', unit: 'USD', startMonth },
    edits: [
      setValues('observations', values),
      addEvent(months[PROMOTION_AT], 'pastPromo', 'Two-for-one week'),
    ],
  };
};
