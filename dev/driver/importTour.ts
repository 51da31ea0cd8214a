import { monthAt } from './sheets';
import { closeSheet, see, type Tour } from './tourSteps';

const PRODUCTS = [
  ['Candle', 'Home', 12.5],
  ['Gift box, large', 'Gifts', 39.9],
  ['Soap', 'Bath', 4.95],
  ['Bath salts', 'Bath', 8.25],
] as const;

/** A shop's order lines. In its last month soap hardly sells, and bath salts are new. */
const ordersOf = (offsets: readonly number[]): string[] =>
  offsets.flatMap(offset =>
    Array.from({ length: 40 }, (_, order) =>
      PRODUCTS.filter(([name]) =>
        offset < -1
          ? name !== 'Bath salts'
          : name !== 'Soap' || order % 9 === 0,
      ).map(([name, category, price], at) =>
        [
          `${monthAt(offset)}-${String(1 + Math.floor(order * 0.7)).padStart(2, '0')}`,
          order % 13 === 5 ? 'Cancelled' : 'Completed',
          `Customer ${(order * 7 + at) % 31}`,
          `"${name}"`,
          category,
          1 + ((order * order + at - offset) % 5),
          price,
        ].join(),
      ),
    ).flat(),
  );

const HEADINGS = 'Order date,Status,Customer,Product,Category,Quantity,Price';

const SHEETS = [
  ['Dates from', 'import-dates', 'Headings are in'],
  ['Amount', 'import-amount', 'makes its own series'],
  ['A series for each', 'import-key', 'tells your series apart'],
  ['Rows left out', 'import-rows', 'Cancelled ·'],
  ['Columns left out', 'import-columns', 'Customer 0'],
];

/** A list of orders is split by product, and next month's list is read the same way. */
export const importing = async (tour: Tour) => {
  const { phone } = tour;
  await phone.previewFile(
    'orders.csv',
    [HEADINGS, ...ordersOf([-7, -6, -5, -4, -3, -2])].join('\n'),
  );
  await see(tour, 'import-list', '2 found');
  await phone.tap('A series for each');
  await phone.control('checkbox', /^Product,/).click();
  await phone.tap('Done');
  await phone.text('Grouped by').waitFor();
  await phone.settle();
  for (const [line, name, sign] of SHEETS) {
    await phone.tap(line);
    await see(tour, name, sign);
    await closeSheet(tour);
  }
  await phone.tap('Import 3 series');
  await phone.row('Soap').click();
  await phone.tap('Forecast');
  await phone
    .button(/ Generated /)
    .first()
    .waitFor();
  await phone.tab('Series');

  await phone.previewFile(
    'orders-last-month.csv',
    [HEADINGS, ...ordersOf([-1])].join('\n'),
  );
  await see(tour, 'import-again', 'Far below');
  await phone.tap('Details of Bath salts');
  await see(tour, 'import-new-series', 'Include');
  await phone.tap('Goes to');
  await see(tour, 'import-send-to', 'Make a new series');
  await phone.tap('Make a new series');
  await phone.tap('Include');
  await phone.settle();
  await phone.back();

  const late = ordersOf([-5])[0];
  await phone.previewFile(
    'late.csv',
    [HEADINGS, late, ...ordersOf([-1])].join('\n'),
  );
  await see(tour, 'import-part-month', 'Add to mine');
  await phone.back();
  const otherShop = ordersOf([-3, -2]).filter((_, at) => at % 2 === 0);
  await phone.previewFile(
    'other-shop.csv',
    [HEADINGS, ...otherShop].join('\n'),
  );
  await see(tour, 'import-disagrees', 'Is it about the same thing?');
};
