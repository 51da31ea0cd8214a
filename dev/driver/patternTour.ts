import { monthLabel } from './phone';
import { monthAt, plannerSheet } from './sheets';
import { closeSheet, see, type Tour } from './tourSteps';
import { firewoodIn, youngSeriesSheet } from './youngSeries';

/** Scrolls to a button that is below the first screenful. */
const seeDownTo = async (
  { phone, visit }: Tour,
  name: string,
  button: string,
) => {
  await phone.button(button).scrollIntoViewIfNeeded();
  await visit(name, phone);
};

export const patterns = async (tour: Tour) => {
  const { phone } = tour;
  const pick = (option: RegExp) => phone.control('radio', option).click();
  await phone.previewFile('shop.csv', youngSeriesSheet());
  await phone.tap('Import 5 series');
  await see(tour, 'pattern-import-offer', '3 imported series');
  await phone.tap('Review');
  await phone.control('checkbox', /^Firewood/).click();
  await see(tour, 'pattern-import-sheet', '2 of 3 ticked');
  await closeSheet(tour);

  await phone.row('Insurance').click();
  await seeDownTo(tour, 'pattern-offer-own', 'Use pattern');
  await phone.back();
  await phone.row('Hose reels').click();
  await seeDownTo(tour, 'pattern-offer-borrowed', 'Use pattern');
  await phone.tap('Tuning');
  await phone.tap('Yearly pattern');
  await pick(/^From its own/);
  await see(tour, 'pattern-sheet-own', 'The twelve factors');
  await pick(/^Borrow/);
  await see(tour, 'pattern-lenders', '36 months');
  await phone.tap('Garden centre');
  await see(tour, 'pattern-sheet-borrowed', 'Choose another');
  await phone.tap('Save');
  await phone.settle();
  await seeDownTo(tour, 'pattern-tuning', 'Reset');
  await phone.tab('Series');
  await phone.row('Hose reels').click();
  await see(tour, 'pattern-detail', 'Borrowed from');
  await phone.back();

  await phone.row('Firewood').click({ delay: 800 });
  await phone.tap('Select all');
  await phone.tap('Pattern');
  await pick(/^From its own/);
  await see(tour, 'pattern-selection', '4 series will change');
  await phone.tap('Save');
  await phone.row('Firewood').click();
  await phone.tap('Data Entry');
  await phone.tap('Add next month');
  await phone
    .field(monthLabel(monthAt(0)))
    .fill(String(firewoodIn(monthAt(0))));
  await phone.back();
  await seeDownTo(tour, 'pattern-own-season', 'Remove it');
  await phone.back();

  await phone.previewFile('tea.csv', plannerSheet(['Tea'], 24, monthAt(-1)));
  await phone.tap('Import 1 series');
  await phone.row('Tea').click();
  await seeDownTo(tour, 'season-notice', 'Dismiss');
};
