import { expect, importSheet, test } from './fixtures';

const SHEET = 'Month,Tea,Cake\nJan 2024,1,10\nFeb 2024,2,20\nMar 2024,3,30';

const backUp = async phone => {
  await phone.tab('Account');
  return phone.takeFile('Back up');
};

const expectMonths = async (phone, february, march) => {
  await phone.tab('Series');
  await expect(phone.field('Feb 2024')).toHaveValue(february);
  await expect(phone.field('Mar 2024')).toHaveValue(march);
};

test('Restore shows what differs, undoes a mistake, and can be undone', async ({
  phone,
}) => {
  await phone.addSeries('Sales', '', '2024-01', [10, 20, 30]);
  const { name, bytes } = await backUp(phone);
  const openBackup = async () => {
    await phone.tab('Account');
    await phone.giveFile('Restore a backup', name, bytes);
  };
  const takeBackups = async () => {
    await openBackup();
    await expect(phone.text('Backup: 20')).toBeVisible();
    await expect(phone.button('Restore')).toBeDisabled();
    await phone.control('radio', 'Take the backup’s').click();
    await expect(phone.text('Now: 300')).toBeVisible();
    await phone.tap('Restore');
    await expect(phone.text('Restored: 1 series updated')).toBeVisible();
  };
  await phone.tab('Series');
  await phone.tap('Data Entry');
  await phone.field('Feb 2024').fill('');
  await phone.field('Mar 2024').fill('300');

  await takeBackups();
  await phone.tap('Undo');
  await expectMonths(phone, '', '300');

  await takeBackups();
  await expectMonths(phone, '20', '30');
  await phone.restart();
  await openBackup();
  await expect(phone.text('already has everything')).toBeVisible();
});

test('a backup picked under Import leads to Restore, which merges namesakes', async ({
  phone,
  openPhone,
}) => {
  await importSheet(phone, `${SHEET}\nApr 2024,4,40`);
  const { name, bytes } = await backUp(phone);
  const fresh = await openPhone();
  await importSheet(fresh, SHEET);

  await fresh.previewFile(name, bytes);
  const merging = fresh.control('switch', 'Merge series of the same name');
  await merging.click();
  await expect(fresh.text('“Tea” and “Cake” will be added')).toBeVisible();
  await merging.click();
  await fresh.tap('Restore');
  await expect(fresh.text('Restored: 2 series updated')).toBeVisible();

  await fresh.restart();
  await expect(fresh.button('Tea, 4, Apr 2024')).toBeVisible();
  await expect(fresh.button(/, \w+ 2024(,|$)/)).toHaveCount(2);
});

test('with storage full, Restore says that nothing was restored', async ({
  phone,
  openPhone,
}) => {
  await importSheet(phone, SHEET);
  const { name, bytes } = await backUp(phone);
  const full = await openPhone();
  await full.previewFile(name, bytes);
  await full.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('No room', 'QuotaExceededError');
    };
  });

  await full.tap('Restore');

  await expect(full.text('nothing was restored')).toBeVisible();
  expect(full.takeErrors()).toEqual([expect.stringMatching(/^Crash report/)]);
  await full.tap('Close');
  await expect(full.text('No series yet')).toBeVisible();
  await full.restart();
  await expect(full.text('No series yet')).toBeVisible();
});
