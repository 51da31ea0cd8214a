import { expect, override, readForecast, test } from './fixtures';

test('values, overrides and settings survive a reload', async ({ phone }) => {
  await phone.addSeries('Sales', 'USD', '2024-01', [10, 0, null, 30]);
  await phone.tap('Forecast');
  await phone.choose('Horizon', '3 months');
  await override(phone, '2024-06', 99);
  const before = await readForecast(phone);

  await phone.restart();
  await phone.row('Sales').click();
  await phone.tap('Forecast');
  expect(await readForecast(phone)).toEqual(before);
});

test('a value still being typed is saved when the app is left', async ({
  phone,
  openPhone,
}) => {
  await phone.create('Sales', '', '2024-01');
  await phone.page.keyboard.type('123');
  await phone.page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  const restarted = await openPhone({ sameBrowserAs: phone });
  await expect(restarted.button('Sales, 123, Jan 2024')).toBeVisible();
});

test('a failed write is shown, reported without data, and retried', async ({
  phone,
}) => {
  await phone.create('Secret product', '', '2024-01');
  await phone.page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.freeSpace = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = value => {
      throw new DOMException(`No room for ${value}`, 'QuotaExceededError');
    };
  });
  await phone.typeValues([987654321]);
  await expect(phone.text('aren’t saved yet')).toBeVisible();
  const reports = phone.takeErrors();
  expect(reports).toEqual([expect.stringMatching(/^Crash report/)]);
  expect(reports[0]).not.toMatch(/Secret|987654321/);

  await phone.page.evaluate(() => window.freeSpace());
  await expect(phone.text('aren’t saved yet')).toBeHidden();
  await phone.restart();
  await expect(phone.row('Secret product, 987.7M')).toBeVisible();
});

test('a screen that throws is reported, and there is a way back', async ({
  phone,
}) => {
  await phone.create('Sales', '', '2024-01');
  await phone.typeValues([5, 6, 7]);
  await phone.page.evaluate(() => {
    const { log10 } = Math;
    window.mend = () => (Math.log10 = log10);
    Math.log10 = () => {
      throw new Error('Broken');
    };
  });
  await phone.back();
  await expect(phone.text('Something went wrong')).toBeVisible();
  expect(phone.takeErrors()).toContainEqual(
    expect.stringMatching(/^Crash report/),
  );
  await phone.page.evaluate(() => window.mend());
  await phone.tap('Back to your series');
  await expect(phone.button('Sales, 7, Mar 2024')).toBeVisible();
});
