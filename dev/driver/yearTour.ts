import { monthsFrom, type Month } from '@monthcast/domain';
import { closeSheet, see, type Tour } from './tourSteps';

const SEASON = [
  0.86, 0.85, 0.95, 0.99, 1.04, 1.07, 1.12, 1.09, 0.97, 1, 1.01, 1.15,
];

/** An invented café's figures for the month that is so many after January 2025. */
export const cafeFiguresAt = (at: number) => {
  const trade = (33_000 + 130 * at) * SEASON[at % 12];
  const sales = trade * (1 + 0.02 * Math.sin(at * 2.4));
  return {
    'Sales (USD)': Math.round(sales * 10) / 10,
    'Wages (USD)': Math.round(trade * 43.7) / 100,
    'Insurance and tax (USD)': at % 3 === 0 ? 5500 : 165,
    'Rent (USD)': at < 24 ? 4400 : 4600,
    'Newsletter subscribers': 400 + 14 * at + ((at * 7) % 5),
  };
};

/** Its table from January 2025, a row a month. */
export const cafeSheet = (monthCount: number): string =>
  [
    ['Month', ...Object.keys(cafeFiguresAt(0))],
    ...monthsFrom('2025-01' as Month, monthCount).map((month, at) => [
      month,
      ...Object.values(cafeFiguresAt(at)),
    ]),
  ]
    .map(cells => cells.join(','))
    .join('\n');

export const years = async (tour: Tour) => {
  const { phone } = tour;
  await phone.travelTo('2027-10-14T09:00');
  await phone.previewFile('cafe.csv', `${cafeSheet(33)}\n2027-10,17800,,,,`);
  await see(tour, 'import-so-far', 'This month isn’t over');
  await phone.tap('Import 5 series');
  await phone.tap(/is heading for/);
  await phone.tap('Set a target');
  await phone.field('Target').fill('-5');
  await phone.tap('Save');
  await see(tour, 'target-invalid', 'zero or more');
  await phone.field('Target').fill('464000');
  await phone.tap('Save');
  await phone.settle();
  await phone.tap('Pin to the home screen');
  await phone.button('Unpin from the home screen').waitFor();
  await phone.restart();
  await see(tour, 'home', 'vs target');
  await phone.tap(/is heading for/);
  await see(tour, 'year', 'Target 464,000');
  await phone.control('radio', 'Quarters').click();
  await phone.text('Q4').scrollIntoViewIfNeeded();
  await see(tour, 'year-quarters', 'Q4');
  await phone.tap('How a year adds up');
  await see(tour, 'year-rule', 'For a price or a rate');
  await closeSheet(tour);
  await phone.back();
  await phone.row('Sales (USD)').click();
  await see(tour, 'detail-so-far', 'Tried on your recent months');
  await phone.tap('Share');
  await see(tour, 'share-offline', 'As a picture');
  await phone.back();
  await phone.tap('Data Entry');
  await see(tour, 'entry-so-far', 'Heading for');
  await phone.tab('Series');
  await phone.row('Newsletter subscribers').click();
  await phone.tap('Year');
  await see(tour, 'year-level', 'heading to close at');
  await phone.tab('Series');
  await phone.row('Rent (USD)').click();
  await phone.tap('Data Entry');
  await phone.tap('Add next month');
  await phone.typeValues([4600]);
  await phone.tab('Series');

  await phone.addSeries('Catering', 'USD', '2027-11', []);
  await phone.tap('Forecast');
  await phone.tap('Type a plan');
  await phone.typeValues([1500, 2500, 3000]);
  await see(tour, 'launch-plan', 'These are overrides');
  await phone.back();
  await phone.tap('Year');
  await see(tour, 'year-plan', 'are no values for');

  await phone.travelTo('2027-11-02T09:00');
  await phone.tap('Close October');
  await see(tour, 'close-early', '17,800 by the 14th');
};
