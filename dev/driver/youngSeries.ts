import { monthNumberOf, yearOf, type Month } from '@monthcast/domain';
import { monthAt, plannerSheet } from './sheets';

const SUMMER = [20, 25, 60, 110, 170, 210, 200, 160, 100, 55, 30, 60];
const WINTER = [240, 190, 120, 60, 25, 12, 10, 14, 45, 100, 170, 250];

/** Within 2% of the shape, and the same for a month whenever it is asked. */
const following = (shape: number[], scale: number) => (month: Month) => {
  const number = monthNumberOf(month);
  const noise = 0.02 * Math.sin(number * 7 + yearOf(month) * 3);
  return Math.round(shape[number - 1] * scale * (1 + noise));
};

export const firewoodIn = following(WINTER, 10);

/** Each with how many months it has, up to last month. */
const SERIES = {
  'Garden centre': { months: 36, valueIn: following(SUMMER, 100) },
  'Hose reels': { months: 8, valueIn: following(SUMMER, 4) },
  Firewood: { months: 23, valueIn: firewoodIn },
  Insurance: {
    months: 18,
    valueIn: (month: Month) => (monthNumberOf(month) % 3 === 0 ? 5500 : 0),
  },
  Rent: { months: 14, valueIn: () => 4600 },
};

/**
 * A shop's CSV up to `last`. Hose reels follows Garden centre, Firewood and
 * Insurance have yearly patterns of their own, and Rent has none.
 */
export const youngSeriesSheet = (last = monthAt(-1)): string =>
  plannerSheet(Object.keys(SERIES), 36, last, (item, month) => {
    const { months, valueIn } = Object.values(SERIES)[item - 1];
    return month < monthAt(-months) ? '' : valueIn(month);
  });
