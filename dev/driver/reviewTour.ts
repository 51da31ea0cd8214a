import {
  monthNumberOf,
  monthsBetween,
  monthToIndex,
  type Month,
} from '@monthcast/domain';
import type { Phone } from './phone';
import { plannerSheet } from './sheets';
import { see, type Tour } from './tourSteps';

const SUMMERY = [60, 65, 90, 130, 170, 200, 195, 185, 130, 90, 70, 60];

const SHAPES: Record<string, (month: Month) => number> = {
  Sales: () => 11_000,
  Wages: () => 4200,
  'Hose reels': month => SUMMERY[monthNumberOf(month) - 1],
  'Gift boxes': month => (monthNumberOf(month) === 12 ? 262 : 100),
  Candles: () => 320,
  Soap: () => 490,
};

export const SHOP_NAMES = Object.keys(SHAPES);

/** An invented shop's usual figure, within 2% of its shape. */
export const usualIn = (name: string, month: Month): number =>
  Math.round(
    SHAPES[name](month) *
      (1 + 0.02 * Math.sin(2.4 * monthToIndex(month) + name.length)),
  );

/** Its months from January 2025 to `last`, in which `odd` replaces some figures. */
export const shopSheet = (
  last: Month,
  odd: Record<string, number | ''> = {},
): string =>
  plannerSheet(
    SHOP_NAMES.map(
      name =>
        `${name} (${name === 'Sales' || name === 'Wages' ? 'USD' : 'units'})`,
    ),
    monthsBetween('2024-12', last),
    last,
    (item, month) =>
      (month === last ? odd[SHOP_NAMES[item - 1]] : undefined) ??
      usualIn(SHOP_NAMES[item - 1], month),
  );

export const rowOfShop = (phone: Phone, name: string) =>
  phone.button(new RegExp(`^${name}( \\(\\w+\\))?,`));

const answer = async (phone: Phone, title: string) => {
  await phone.control('radio', new RegExp(`^${title}`)).click();
  await phone.text(/ total$/).waitFor();
};

const save = async (phone: Phone) => {
  await phone.tap('Save');
  await phone.settle();
};

export const reviews = async (tour: Tour) => {
  const { phone } = tour;
  await phone.travelTo('2027-07-10T09:00');
  await phone.previewFile('shop.csv', shopSheet('2027-06'));
  await phone.tap('Import 6 series');
  await phone.button('Undo').waitFor();
  await phone.restart();
  await rowOfShop(phone, 'Sales').click();
  await phone.tap('Forecast');
  await phone.tap(/^Jul 2027/);
  await phone.field('Override').fill('14000');
  await phone.field('Note').fill('Hotel order');
  await see(tour, 'override-note', 'Replaces the generated');
  await save(phone);

  await phone.travelTo('2027-08-03T09:00');
  await phone.previewFile(
    'shop.csv',
    shopSheet('2027-07', {
      Sales: 11_069,
      'Hose reels': 31,
      Soap: 300,
      Candles: '',
    }),
  );
  await phone.tap(/^Import \d series$/);
  await phone.button('Undo').waitFor();
  await phone.restart();
  await see(tour, 'list-review', '4 to look at');
  await phone.tap('July review');
  await phone.text('2027 is down').waitFor();
  await see(tour, 'review', /^1 of 4$/);
  await phone.tap('What happened?');
  await answer(phone, 'A promotion');
  await see(tour, 'what-happened', 'was forecast');
  await answer(phone, 'A new normal');
  await save(phone);
  await phone.tap('What happened?');
  await answer(phone, 'Out of stock');
  await save(phone);
  await phone.tap('It’s right');
  await phone.text('Largest differences').scrollIntoViewIfNeeded();
  await see(tour, 'review-missing', 'Leave it empty');
  await phone.tap('What happened?');
  await answer(phone, 'Discontinued');
  await see(tour, 'what-happened-missing', 'No value,');
  await save(phone);
  await see(tour, 'review-done', 'Nothing more to look at');

  await phone.restart();
  await rowOfShop(phone, 'Sales').click();
  await phone.tap('Track record');
  await see(tour, 'track-record-saved', 'Closest first');
  await phone.restart();
  await rowOfShop(phone, 'Candles').click();
  await see(tour, 'detail-discontinued', 'Put back on sale');
  await phone.restart();
  await rowOfShop(phone, 'Gift boxes').click();
  await phone.tap('Events');
  for (const [month, title] of [
    ['Dec 2025', 'A promotion'],
    ['Dec 2026', 'A promotion'],
    ['May 2027', 'A new normal'],
  ]) {
    await phone.tap('What happened?');
    await phone.choose('From', month);
    await answer(phone, title);
    await save(phone);
  }
  await see(tour, 'events-answers', 'Repeat every year');
  await phone.tap('Repeat every year');
  await phone
    .button(/^Promotion/)
    .first()
    .click();
  await see(tour, 'event-yearly', 'Every year');
};
