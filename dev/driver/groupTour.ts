import { addMonths } from '@monthcast/domain';
import { itemNames, plannerSheet, withCategories } from './sheets';
import { closeSheet, see, type Tour } from './tourSteps';

const CATEGORIES = ['Garden', 'Kitchen', 'Tools'];

/** A planner's sheet of items in three categories, from January 2025. */
export const categorySheet = (itemCount: number, monthCount: number): string =>
  withCategories(
    plannerSheet(
      itemNames(itemCount),
      monthCount,
      addMonths('2025-01', monthCount - 1),
    ),
    CATEGORIES,
  );

const seeExample = async (tour: Tour) => {
  const { phone } = tour;
  await phone.tap('Try an example');
  await phone.back();
  await see(tour, 'groups', /vs 2026$/);
  await phone.row('Example: Profit').click();
  await see(tour, 'group', 'Group of 4');
  await phone.tap('Year');
  await see(tour, 'group-year', /^Target \d/);
  await phone.tap('Pin to the home screen');
  await phone.back();
  await phone.tap('Adjust');
  await phone.control('radio', /^What is subtracted/).click();
  await phone.field('Change %').fill('5');
  await phone.text('Writes').scrollIntoViewIfNeeded();
  await see(tour, 'group-adjust', 'Writes');
  await phone.tap('Apply');
  await phone.settle();
  await phone.tap('Event');
  await phone.control('radio', /^What is added/).click();
  await phone.field('Label').fill('Autumn menu');
  await phone.field('Uplift %').fill('10');
  await phone.text('Goes to').scrollIntoViewIfNeeded();
  await see(tour, 'group-event', 'Goes to');
  await phone.tap('Save');
  await phone.settle();
  await phone.tap('Forecast');
  await phone.button('Undo').waitFor({ state: 'hidden' });
  await see(tour, 'group-forecast', 'Coming events');
  await phone.back();
  await phone.tap('Track record');
  await see(tour, 'group-track-record', 'Nothing yet');
  await phone.back();
  await phone.tap('More actions');
  await see(tour, 'group-menu', 'Delete group');
  await closeSheet(tour);
  await phone.back();
  await see(tour, 'home-group', /^.*Example: Profit · 2027/);
};

export const groups = async (tour: Tour) => {
  const { phone } = tour;
  await phone.travelTo('2027-10-14T09:00');
  await seeExample(tour);

  await phone.previewFile('items.csv', categorySheet(9, 32));
  await phone.text('Make 3 groups').scrollIntoViewIfNeeded();
  await see(tour, 'import-groups', 'Make 3 groups');
  await phone.tap('Import 9 series');
  await phone.addSeries('Beans', 'kg', '2027-05', [40, 42, null, 45, 47]);
  await phone.back();

  await phone.tap('Create Series');
  await phone.tap('Make a group instead');
  await phone.field('Name').fill('Shop');
  await phone.tap('Add members');
  for (const name of [/^Garden/, /^Example: Costs/, /^Beans/]) {
    await phone.control('checkbox', name).click();
  }
  await see(tour, 'group-picker', 'Add 3 members');
  await phone.tap('Add 3 members');
  await phone.control('checkbox', 'Subtract Example: Costs').click();
  await phone.tap('Save');
  await see(tour, 'group-sheet', 'is in kg');
  await phone.field('Price or rate of Beans').fill('18.5');
  await phone.tap('Save');
  await phone.settle();
  await phone.button('Undo').waitFor({ state: 'hidden' });
  await phone.text('is incomplete').scrollIntoViewIfNeeded();
  await see(tour, 'group-gaps', '× 18.5');

  await phone.tap('More actions');
  await phone.tap('Show its series on the list');
  await phone.tap('Select');
  await phone.tap('Select all');
  await see(tour, 'group-filter', '8 selected');
  await phone.tap('More');
  await see(tour, 'selection-menu', 'Adjust months');
};
