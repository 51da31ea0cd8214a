import { plannerSheet } from '../../dev/driver/sheets';
import {
  expect,
  forecastRow,
  importSheet,
  override,
  stat,
  test,
  valuesShown,
} from './fixtures';

test('either decimal mark is taken, and 1,234 follows the locale', async ({
  openPhone,
}) => {
  for (const [locale, expected] of [
    ['en-US', ['1234.5', '1234.5', '1234', '1.234', '']],
    ['de-DE', ['1234,5', '1234,5', '1,234', '1234', '']],
  ]) {
    const phone = await openPhone({ locale });
    await phone.tap('Create');
    await phone.field('Name').fill('Sales');
    await phone.tap('Create');
    await phone.settle();
    await phone.typeValues(['1234.5', '1234,5', '1,234', '1.234']);
    expect(await valuesShown(phone)).toEqual(expected);
  }
});

test('a negative number or a word gets a message, and the old value stays', async ({
  phone,
}) => {
  await phone.create('Sales', '', '2024-01');
  await phone.typeValues([40]);
  for (const [text, message] of [
    ['-5', 'Enter zero or more'],
    ['lots', 'Enter a number'],
  ]) {
    await phone.field('Jan 2024').fill(text);
    await phone.field('Feb 2024').focus();
    await expect(phone.text(message)).toBeVisible();
    await expect(phone.field('Jan 2024')).toHaveValue('40');
  }
});

test('an empty cell is missing, not zero, and clearing can be undone', async ({
  phone,
}) => {
  await phone.create('Sales', '', '2024-01');
  await phone.typeValues([10, 0, 30, 50]);
  await phone.field('Mar 2024').fill('');
  await phone.back();
  await expect(stat(phone, 'Zero months', 1)).toBeVisible();
  await expect(stat(phone, 'Mean', 20)).toBeVisible();
  await phone.tap('Undo');
  await expect(stat(phone, 'Mean', 22.5)).toBeVisible();
});

test('earlier and later months are added, with the gap left empty', async ({
  phone,
}) => {
  await phone.create('Sales', '', '2024-03');
  await phone.typeValues([30]);
  await phone.tap('Add earlier month');
  await phone.page.keyboard.type('20');
  await phone.tap('Other month');
  await phone.pickMonth('Month', '2024-07');
  await phone.tap('Go to month');
  await phone.settle();
  await phone.page.keyboard.type('70');
  await phone.tap('Add next month');
  await phone.tap('Add next month');
  expect(await valuesShown(phone)).toEqual([
    '20',
    '30',
    '',
    '',
    '',
    '70',
    '',
    '',
  ]);
  await phone.back();
  await phone.tap('Data Entry');
  await phone.tap('Add next month');
  await expect(phone.field('Aug 2024')).toBeFocused();

  await phone.tap('Other month');
  await phone.pickMonth('Month', '1901-01');
  await phone.tap('Go to month');
  await expect(phone.text('at most 100 years')).toBeVisible();
});

test('months are the same in Los Angeles and Auckland', async ({
  openPhone,
}) => {
  for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
    const phone = await openPhone({ timezoneId });
    await phone.addSeries('Sales', '', '2023-11', [5, 5, 5]);
    await expect(phone.control('img', /^Chart/)).toHaveAccessibleName(
      /Actual from 5 in Nov 2023 to 5 in Jan 2024.*Forecast from 5 in Feb 2024 to 5 in Jan 2025/,
    );
  }
});

test('typing replaces a value that takes focus, and never adds to its digits', async ({
  phone,
}) => {
  await importSheet(phone, plannerSheet(['Long'], 240, '2024-12'));
  await phone.row('Long').click();
  await phone.tap('Data Entry');
  await phone.tap('Other month');
  await phone.pickMonth('Month', '2010-01');
  await phone.tap('Go to month');
  await phone.settle();
  await phone.typeValues([500]);
  await phone.field('Dec 2011').focus();
  await phone.typeValues([111, 222]);
  for (const [month, value] of [
    ['Jan 2010', '500'],
    ['Dec 2011', '111'],
    ['Jan 2012', '222'],
  ]) {
    await expect(phone.field(month)).toHaveValue(value);
  }

  await phone.back();
  await phone.tap('Forecast');
  await override(phone, '2025-01', 500);
  await forecastRow(phone, '2025-01').click();
  await phone.typeValues([600]);
  await expect(forecastRow(phone, '2025-01')).toHaveAccessibleName(
    /Override 600 /,
  );
});

test('a space typed inside a number is no paste', async ({ phone }) => {
  await phone.create('Sales', '', '2024-01');
  await phone.page.keyboard.type('12500');
  for (const key of ['ArrowLeft', 'ArrowLeft', 'ArrowLeft', 'Space', 'Enter']) {
    await phone.page.keyboard.press(key);
  }
  expect(await valuesShown(phone)).toEqual(['12500', '']);
});

test('Undo goes once a newer value is typed, and an unsaved text is told of on leaving', async ({
  phone,
}) => {
  await phone.create('Sales', '', '2024-01');
  await phone.typeValues([10]);
  for (const [text, undoCount] of [
    ['', 1],
    ['44', 0],
  ]) {
    await phone.field('Jan 2024').fill(text);
    await phone.page.keyboard.press('Enter');
    expect(await phone.button('Undo').count()).toBe(undoCount);
  }
  await phone.page.keyboard.type('12..5');
  await phone.back();
  await expect(phone.page.getByRole('status')).toContainText(
    'Feb 2024: “12..5” isn’t saved',
  );
});

for (const [order, entries, errorCount] of [
  ['before', { 'Jul 2024': '-9', 'Aug 2024': '' }, 0],
  ['after', { 'Aug 2024': '', 'Jul 2024': '-9' }, 1],
]) {
  test(`a mistake ${order} clearing a month leaves its Undo in reach`, async ({
    phone,
  }) => {
    await phone.create('Sales', '', '2024-07');
    await phone.typeValues([10, 30]);
    for (const [month, text] of Object.entries(entries)) {
      await phone.field(month).fill(text);
    }
    await phone.back();
    await expect(stat(phone, 'Mean', 10)).toBeVisible();
    expect(await phone.text('isn’t saved').count()).toBe(errorCount);
    await phone.tap('Undo');
    await expect(stat(phone, 'Mean', 20)).toBeVisible();
  });
}

test('correcting a tagged month asks whether the tag still holds', async ({
  phone,
}) => {
  await phone.addSeries('Sales', '', '2024-01', [100, 100, 1000]);
  await phone.tap('Events');
  await phone.tap('Add event');
  await phone.tap('Save');
  await phone.back();
  await phone.tap('Data Entry');
  for (const [value, answer, tagCount] of [
    [900, 'Keep tag', 1],
    [100, 'Remove tag', 0],
  ]) {
    await expect(phone.text('still a promotion?')).toBeHidden();
    await phone.field('Mar 2024').focus();
    await phone.typeValues([value]);
    await phone.tap(answer);
    await expect(phone.text(/^Promo$/)).toHaveCount(tagCount);
  }
  await phone.tap('Undo');
  await expect(phone.text(/^Promo$/)).toBeVisible();
  await expect(phone.field('Mar 2024')).toHaveValue('100');
});
