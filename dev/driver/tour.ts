import { cloud, restoring, subscription, twoPeople } from './accountTours';
import { groups } from './groupTour';
import { importing } from './importTour';
import { patterns } from './patternTour';
import { monthLabel } from './phone';
import { reviews } from './reviewTour';
import { itemNames, monthAt, plannerSheet, salesOf } from './sheets';
import { closeSheet, see, type Tour } from './tourSteps';
import { typing } from './typingTour';
import { years } from './yearTour';

const LONG_NAME =
  'Wholesale espresso beans, northern region, all the contracts';

/** From Series Detail, and back to it. */
const seeAnalyses = async (tour: Tour, prefix: string) => {
  for (const [button, name, sign] of [
    ['Forecast', 'forecast', /total$/],
    ['Tuning', 'tuning', /^MAE/],
    ['Track record', 'track-record', 'Closest first'],
    ['Why this forecast', 'why', 'Corrected months'],
    ['Data Entry', 'data-entry', 'no activity'],
  ] as const) {
    await tour.phone.tap(button);
    await see(tour, prefix + name, sign);
    await tour.phone.back();
  }
};

const forecasting = async (tour: Tour) => {
  const { phone } = tour;
  await see(tour, 'empty', 'No series yet');
  await phone.tap('Try an example');
  await phone.tap('Events');
  await see(tour, 'events', 'Average lift');
  await phone.tab(/^Future/);
  await phone.tap('Add event');
  await phone.pickMonth('Month', monthAt(3));
  await phone.field('Label').fill('Spring sale');
  await phone.field('Uplift %').fill('20');
  await see(tour, 'event-sheet', 'Add event');
  await phone.tap('Save');
  await phone.back();
  await phone.tap('Forecast');
  await phone.tap(new RegExp(`^${monthLabel(monthAt(6))}`));
  await phone.field('Override').fill('20500');
  await see(tour, 'override-sheet', 'Replaces the generated');
  await phone.tap('Save');
  await phone.tap('Adjust several months');
  await see(tour, 'stretch-sheet', 'Adjust months');
  await closeSheet(tour);
  await phone.back();
  await see(tour, 'detail', 'Override');
  await seeAnalyses(tour, '');
  await phone.tap('More actions');
  await see(tour, 'menu', 'PDF report');
  await phone.tap('Export');
  await see(tour, 'export', 'Excel workbook');
  await closeSheet(tour);
  await phone.tap('More actions');
  await phone.tap('Share chart');
  await see(tour, 'chart-image', 'Share image');
  await closeSheet(tour);
  await phone.tap('More actions');
  await phone.tap('Delete series');
  await see(tour, 'delete-dialog', 'will be deleted');
};

const extremes = async (tour: Tour) => {
  const { phone } = tour;
  await phone.tap('Create');
  await phone
    .control('dialog', 'Create Series')
    .getByRole('button', { name: 'Create' })
    .click();
  await see(tour, 'create-invalid', 'Enter a name');
  await closeSheet(tour);
  await phone.create(LONG_NAME, 'kilowatt-hours a day', monthAt(-16));
  await phone.typeValues([-5]);
  await see(tour, 'entry-invalid', 'zero or more');
  await phone.back();
  await see(tour, 'detail-empty', 'No values yet');
  await phone.tap('Forecast');
  await see(tour, 'forecast-too-few', 'Need at least 3 months');
  await phone.tap('Enter values');
  await phone.typeValues(
    Array.from({ length: 16 }, (_, at) => 1e12 + (at % 5) * 3.7e10),
  );
  await phone.back();
  await phone.back();
  await see(tour, 'huge-detail', 'Likely range');
  await seeAnalyses(tour, 'huge-');
  await phone.back();
  await phone.addSeries(
    'Defect rate',
    '',
    monthAt(-5),
    [0.001, 0.0012, 0.0009, 0.001],
  );
  await see(tour, 'tiny-detail', 'Auto');
  await phone.tap('Forecast');
  await see(tour, 'tiny-forecast', 'too little history');
  await phone.tab('Series');
  await phone.page.context().setOffline(true);
  await see(tour, 'list-offline', 'Sync pending');
};

const SHOP = [
  'Café sales (USD)',
  'Catering (USD)',
  'Espresso beans (kg)',
  'Electricity (kWh)',
  'Loyalty sign-ups',
];

const routine = async (tour: Tour) => {
  const { phone } = tour;
  await phone.previewFile(
    'quarters.csv',
    'Quarter,Sales\n2024 Q1,5\n2024 Q2,6\n2024 Q3,7\n2024 Q4,8',
  );
  await see(tour, 'import-refused', 'This is quarterly data');
  await phone.giveFile(
    'Choose another file',
    'jobs.csv',
    'Date,Amount\n03/04/2024,5\n01/02/2024,6\n11/05/2024,7\n02/06/2024,7',
  );
  await see(tour, 'import-question', 'reads two ways');
  await phone.back();
  await phone.previewFile('shop.csv', plannerSheet(SHOP, 37, monthAt(0)));
  await see(tour, 'import-preview', '5 found');
  await phone.tap(/^Details of Catering/);
  await see(tour, 'import-months', 'Goes to');
  await closeSheet(tour);
  await phone.tap('Import 5 series');
  await phone.button('Undo').waitFor();
  await phone.restart();
  await see(tour, 'list', /is heading for$/);

  await phone.previewFile(
    'items.csv',
    plannerSheet(
      itemNames(12),
      36,
      monthAt(-2),
      (item, month) =>
        salesOf(item, month) * (item === 2 && month === monthAt(-2) ? 3 : 1),
    ),
  );
  await phone.tap('Import 12 series');
  await phone.control('radio', /^Needs attention/).click();
  await see(tour, 'list-attention', 'Go through them');
  await phone.restart();
  await phone.tap('Select');
  await phone.control('checkbox', /^Catering/).click();
  await see(tour, 'list-selecting', '1 selected');
  await phone.tap('Cancel');
  await phone.tap(/^Close /);
  await phone.typeValues([
    salesOf(1, monthAt(-1)),
    4 * salesOf(2, monthAt(-1)),
  ]);
  await see(tour, 'close-month', 'That is well above');
};

/** Between them, from a fresh install each, these show every screen. */
export const TOURS = {
  forecasting,
  extremes,
  routine,
  years,
  groups,
  reviews,
  importing,
  typing,
  patterns,
  cloud,
  subscription,
  twoPeople,
  restoring,
};
