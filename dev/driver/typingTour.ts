import type { Phone } from './phone';
import { monthAt, plannerSheet } from './sheets';
import { see, type Tour } from './tourSteps';

/** Pastes into the focused field. The app may read the clipboard unless `denied`. */
export const paste = async ({ page }: Phone, text: string, denied = false) => {
  await page
    .context()
    .grantPermissions([
      'clipboard-write',
      ...(denied ? [] : ['clipboard-read']),
    ]);
  await page.evaluate(copied => navigator.clipboard.writeText(copied), text);
  await page.keyboard.press('ControlOrMeta+V');
};

/** Long names that differ only at their end. */
export const LOOKALIKE_NAMES = Array.from(
  { length: 10 },
  (_, at) => `Wholesale espresso beans for the northern region: bag ${at + 1}`,
);

export const typing = async (tour: Tour) => {
  const { phone } = tour;
  await phone.create('Sales', 'USD', monthAt(-1));
  await phone.typeValues([4700]);
  await phone.page.getByRole('textbox').first().focus();
  await paste(phone, 'Sales\n3900\nclosed\n820\n2150');
  await see(tour, 'paste-sheet', 'Check the paste');
  await phone.tap(/^Paste 3 values/);
  await phone.button('Undo').waitFor({ state: 'hidden' });
  await see(tour, 'move-offer', 'past today');
  await phone.back();
  await phone.back();

  await phone.previewFile(
    'beans.csv',
    plannerSheet(LOOKALIKE_NAMES, 24, monthAt(-2)),
  );
  await phone.tap('Import 10 series');
  await phone.row('Sales').click();
  await phone.tap('More actions');
  await phone.tap('Edit series');
  await phone.field('Name').fill(LOOKALIKE_NAMES[0]);
  await see(tour, 'namesake', 'Another series');
  await phone.field('Name').fill('Sales');
  await phone.pickMonth('Start month', monthAt(-4));
  await see(tour, 'move-choice', 'Move the values');
  await phone.control('radio', /^Move the values/).click();
  await phone.tap('Save');
  await phone.back();

  await phone.control('radio', /^Needs attention/).click();
  await phone.search('USD');
  await phone.button('Undo').waitFor({ state: 'hidden' });
  await see(tour, 'list-hidden-match', 'filter hides');
};
