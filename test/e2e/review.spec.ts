import { addMonths, monthsFrom } from '@monthcast/domain';
import { isEqual, sum } from 'es-toolkit';
import { join, makeShareCode } from '../../dev/driver/account';
import { monthLabel } from '../../dev/driver/phone';
import {
  rowOfShop,
  SHOP_NAMES,
  shopSheet,
  usualIn,
} from '../../dev/driver/reviewTour';
import {
  itemNames,
  monthAt,
  plannerSheet,
  salesOf,
  withCategories,
} from '../../dev/driver/sheets';
import { expect, importSheet, readForecast, test, toNumber } from './fixtures';
import {
  backToList,
  becomeSubscriber,
  explain,
  setMonth,
  syncNow,
} from './steps';

const whole = value => Math.round(value).toLocaleString('en-US');
const card = phone =>
  phone.button(/^(?!.*,\s).+[^·] (Plan|Forecast) [\d,.]+|No value$/);
const position = (phone, words) => phone.text(new RegExp(`^${words}$`));

const openOfShop = async (phone, name, screen) => {
  await phone.restart();
  await rowOfShop(phone, name).click();
  await phone.tap(screen);
};

const finalsOf = async (phone, name) => {
  await openOfShop(phone, name, 'Forecast');
  // A stored forecast of the series as it was may show first.
  await phone.tap('Recompute');
  await phone.text('Forecast recomputed').waitFor();
  return Object.fromEntries(
    (await readForecast(phone)).map(row => [row.month, row.final]),
  );
};

/** Types the month into Close the month, on the 3rd of the next, and ends on its review. */
const closeMonth = async (phone, month, odd = {}, names = SHOP_NAMES) => {
  await phone.travelTo(`${addMonths(month, 1)}-03T09:00`);
  await phone.tap(/^Close /);
  await expect(phone.text(`0 of ${names.length} entered`)).toBeVisible();
  await phone.typeValues(
    [...names].sort().map(name => odd[name] ?? usualIn(name, month)),
  );
  await phone.tap('Done');
};

const startShop = async phone => {
  await phone.travelTo('2027-07-10T09:00');
  await importSheet(phone, shopSheet('2027-06'));
};

const planJuly = async phone => {
  await openOfShop(phone, 'Sales', 'Forecast');
  const [{ generated }] = await readForecast(phone);
  await phone.tap(/^Jul 2027/);
  await phone.field('Override').fill('14000');
  await phone.field('Note').fill('Hotel order');
  await phone.tap('Save');
  await expect(phone.text('“Hotel order”')).toBeVisible();
  return generated;
};

const savedJuly = phone =>
  phone
    .text(/^Jul 2027$/)
    .first()
    .locator('../..');

test('a shop’s six months: a plan, a stock-out, a lost customer, a slip and an end', async ({
  phone,
}) => {
  await startShop(phone);
  await expect(phone.button(/ review,/)).toBeHidden();
  const generated = await planJuly(phone);
  await phone.restart();
  const outlook = (await phone.button(/is heading for/).innerText()).split(
    '\n',
  )[1];

  await test.step('July misses its plan', async () => {
    await closeMonth(phone, '2027-07', { Sales: 11_069, 'Hose reels': 31 });
    await expect(phone.text('6 of 6 closed')).toBeVisible();
    await expect(phone.text('−20.9% vs the plan of 14,000')).toBeVisible();
    await expect(phone.text(/% vs Jul 2026$/)).toBeVisible();
    await expect(phone.text(`From ${outlook} before July`)).toBeVisible();
    await expect(phone.text('The one override didn’t help')).toBeVisible();
    await expect(position(phone, '1 of 2')).toBeVisible();
    await expect(card(phone)).toContainText('Hose reels');
    await phone.tap('Skip');
    await expect(card(phone)).toContainText('Plan 14,000−2,931');
    await phone.tap('It’s right');
    await expect(position(phone, '2 of 2')).toBeVisible();

    await openOfShop(phone, 'Sales', 'Track record');
    await expect(
      phone.text('Missed by 26.5% on average, and ran high overall'),
    ).toBeVisible();
    await expect(savedJuly(phone)).toContainText(
      `Forecast${whole(generated)}Plan14,000Actual11,069“Hotel order”`,
    );
  });

  await test.step('a stock-out of two months stays out of next summer', async () => {
    await closeMonth(phone, '2027-08', { 'Hose reels': 22 });
    await phone.tap('What happened?');
    await expect(
      phone.control('dialog', 'What happened in Jul–Aug 2027?'),
    ).toContainText(/31 and 22, where .* about 1[89]\d a month/);
    await phone.control('radio', /^Out of stock/).click();
    const preview = await phone
      .control('group', /before, .* after$/)
      .getAttribute('aria-label');
    await phone.tap('Save');
    await expect(phone.text('Nothing more to look at')).toBeVisible();
    await phone.choose('Month', 'Jul 2027');
    await expect(phone.text('2 reviewed')).toBeVisible();

    const finals = await finalsOf(phone, 'Hose reels');
    expect(finals['Jul 2028']).toBeGreaterThan(180);
    expect(
      Math.abs(
        toNumber(preview.match(/([\d,]+) after/)[1]) -
          sum(Object.values(finals)),
      ),
    ).toBeLessThan(1);
  });

  await test.step('a lost customer is a new normal', async () => {
    await closeMonth(phone, '2027-09', { Soap: 300 });
    await explain(phone, 'A new normal');
    expect(
      Math.abs((await finalsOf(phone, 'Soap'))['Oct 2027'] - 300),
    ).toBeLessThan(15);
  });

  await test.step('a slip is mended, and an item is discontinued', async () => {
    await closeMonth(phone, '2027-10', {
      Soap: 302,
      Wages: 42_000,
      Candles: '',
    });
    await expect(card(phone)).toContainText('Wages');
    await phone.tap('What happened?');
    await phone.control('radio', /^A typing mistake/).click();
    await phone.tap('Open the value');
    await phone.field('Value').fill('4200');
    await phone.field('Value').press('Enter');
    await phone.settle();
    await expect(card(phone)).toContainText('Candles');
    await explain(phone, 'Discontinued');
    await expect(phone.text('5 of 5 closed')).toBeVisible();
    expect(sum(Object.values(await finalsOf(phone, 'Candles')))).toBe(0);
  });

  await test.step('ordinary months ask nothing, and July is as it was saved', async () => {
    for (const month of ['2027-11', '2027-12']) {
      await closeMonth(
        phone,
        month,
        { Soap: 301 },
        SHOP_NAMES.filter(name => name !== 'Candles'),
      );
      await expect(phone.text('Nothing to look at')).toBeVisible();
    }
    await openOfShop(phone, 'Sales', 'Tuning');
    await phone.choose('Technique', 'SMA');
    await phone.back();
    await expect(
      phone.text('What was forecast for 6 recent months missed by'),
    ).toBeVisible();
    await openOfShop(phone, 'Sales', 'Track record');
    await expect(savedJuly(phone)).toContainText(
      `Forecast${whole(generated)}Plan14,000`,
    );
  });
});

test('200 items over six imports: a short queue, the same as Needs attention, led by what was planted', async ({
  phone,
}) => {
  const names = itemNames(200);
  const PLANTED = { 17: 0.1, 88: 10, 151: 0.6 };
  await phone.travelTo('2027-07-10T09:00');
  await importSheet(phone, plannerSheet(names, 36, '2027-06'));

  for (const month of monthsFrom('2027-07', 6)) {
    const planted = month === '2027-12' ? PLANTED : {};
    await phone.travelTo(`${addMonths(month, 1)}-03T09:00`);
    await importSheet(
      phone,
      plannerSheet(names, 2, month, (item, one) =>
        Math.round(
          salesOf(item, one) * ((one === month && planted[item]) || 1),
        ),
      ),
    );
    await expect(phone.text('200 of 200 closed')).toBeVisible();
    await phone.back();
    const needing = phone.control('radio', /^Needs attention · \d+$/);
    await needing.waitFor({ timeout: 120_000 });
    expect(
      toNumber((await needing.innerText()).split('· ')[1]),
    ).toBeLessThanOrEqual(15);
  }

  await phone.control('radio', /^Needs attention/).click();
  await expect(phone.button('Go through them')).toBeVisible();
  const listed = await phone
    .button(/^Item \d+,/)
    .evaluateAll(rows =>
      rows.slice(0, 3).map(row => row.ariaLabel.split(',')[0]),
    );
  expect([...listed].sort()).toEqual(['Item 151', 'Item 17', 'Item 88']);
  await phone.tap('Go through them');
  for (const [at, name] of listed.entries()) {
    await expect(position(phone, `${at + 1} of \\d+`)).toBeVisible();
    await expect(card(phone)).toHaveAccessibleName(new RegExp(`^${name} `));
    await phone.tap('It’s right');
  }
  await phone.tap('Previous');
  await expect(card(phone)).toHaveAccessibleName(new RegExp(`^${listed[2]} `));
});

test('a tagged December leaves the forecast, and a repeat, which is suggested, brings it back', async ({
  phone,
}) => {
  await startShop(phone);
  const december = async () =>
    (await finalsOf(phone, 'Gift boxes'))['Dec 2027'];
  await openOfShop(phone, 'Gift boxes', 'Events');
  for (const month of ['Dec 2025', 'Dec 2026']) {
    await phone.tap('What happened?');
    await phone.choose('From', month);
    await expect(phone.text('December is tagged in another year')).toHaveCount(
      month === 'Dec 2026' ? 1 : 0,
    );
    await phone.control('radio', /^A promotion/).click();
    await phone.tap('Save');
    await phone.settle();
  }
  expect(await december()).toBeLessThan(110);

  await openOfShop(phone, 'Gift boxes', 'Events');
  await phone.tap('Repeat every year');
  expect(Math.abs((await december()) - 262)).toBeLessThan(12);
  await expect(phone.button(/^Dec 2027/)).toContainText(
    /Includes yearly \+1[56]\d/,
  );
});

test('each answer, asked from the chart or an outlier, can be taken back from Events', async ({
  phone,
}) => {
  await phone.travelTo('2027-07-10T09:00');
  await importSheet(phone, shopSheet('2027-06', { Soap: 2400 }));
  const before = await finalsOf(phone, 'Soap');
  const deleteEvent = async () => {
    await phone.tap(/^(Out of stock or closed|Promotion|Yearly event)/);
    await phone.tap('Delete event');
  };

  await openOfShop(phone, 'Soap', 'Track record');
  await phone.back();
  await phone.drag(phone.control('img', /^Chart/).locator('canvas'), 0.2, 0.3);
  await phone.page.mouse.up();
  await phone.tap(/^What happened in \w+ 202[56]\?$/);
  await expect(phone.control('dialog', /^What happened in/)).toContainText(
    'Soap',
  );

  for (const [answer, changes, takeBack] of [
    ['Out of stock', false, deleteEvent],
    ['It happens every year', true, deleteEvent],
    ['A new normal', true, () => phone.tap('Take back')],
    ['Don’t correct it', true, () => phone.tap('Take back')],
    ['Discontinued', true, () => phone.tap('Put back on sale')],
  ]) {
    await openOfShop(phone, 'Soap', 'Data Entry');
    await explain(phone, answer);
    expect(isEqual(await finalsOf(phone, 'Soap'), before), answer).toBe(
      !changes,
    );
    await openOfShop(phone, 'Soap', 'Events');
    await takeBack();
    expect(await finalsOf(phone, 'Soap')).toEqual(before);
  }
});

test('three years typed in save no forecast, and a saved one travels by backup', async ({
  phone,
  openPhone,
}) => {
  await phone.addSeries(
    'Typed',
    '',
    monthAt(-35),
    monthsFrom(monthAt(-35), 36).map(month => usualIn('Soap', month)),
  );
  await phone.tap('Track record');
  await expect(phone.text('Nothing yet.')).toBeVisible();

  await startShop(phone);
  const generated = await planJuly(phone);
  await phone.travelTo('2027-08-03T09:00');
  await importSheet(phone, shopSheet('2027-07'));
  await phone.tab('Account');
  const backup = await phone.takeFile('Back up');

  const other = await openPhone();
  await other.travelTo('2027-08-04T09:00');
  await other.previewFile(backup.name, backup.bytes);
  await other
    .control('dialog', /Restore/)
    .getByRole('button', { name: /^Restore/ })
    .click();
  await other.settle();
  await openOfShop(other, 'Sales', 'Track record');
  await expect(savedJuly(other)).toContainText(
    `Forecast${whole(generated)}Plan14,000`,
  );
});

test('a group’s review and track record add up its members’ saved forecasts', async ({
  phone,
}) => {
  const sheet = (last, valueOf) =>
    withCategories(plannerSheet(itemNames(4), 24, last, valueOf), [
      'Garden',
      'Tools',
    ]);
  await phone.travelTo('2027-07-10T09:00');
  await importSheet(
    phone,
    sheet('2027-06', item => 100 * item),
  );
  await phone.travelTo('2027-08-03T09:00');
  await importSheet(
    phone,
    sheet(
      '2027-07',
      (item, month) =>
        (month === '2027-07' && { 1: 150, 3: 290 }[item]) || 100 * item,
    ),
  );
  await phone.restart();
  await phone.row('Garden').click();
  await phone.tap('Track record');
  // (50 + 10) / (150 + 290)
  await expect(phone.text('Missed by 13.6% on average')).toBeVisible();
  await expect(savedJuly(phone)).toContainText('Forecast400Actual440');

  await phone.back();
  await phone.tap('More actions');
  await phone.tap('Show its series on the list');
  await phone.tap('July review');
  await expect(phone.text('2 of 2 closed · Garden')).toBeVisible();
  await expect(phone.text('+10% vs the forecast of 400')).toBeVisible();
  await expect(phone.text('From 4,800 before July')).toBeVisible();
});

test('another person’s slip is listed with its author and restored, and their override is signed', async ({
  phone,
  openPhone,
}) => {
  const last = monthLabel(monthAt(-1));
  const other = await openPhone();
  await phone.addSeries('Sales', 'USD', monthAt(-3), [38_000, 38_500, 39_100]);
  await becomeSubscriber(phone);
  await phone.tab('Series');
  const code = await makeShareCode(phone);
  const editor = await becomeSubscriber(other);
  await join(other, code);
  await other.tap('Forecast');
  await other.tap(new RegExp(`^${monthLabel(monthAt(1))}`));
  await other.field('Override').fill('45000');
  await other.field('Note').fill('Trade fair');
  await other.tap('Save');
  await other.settle();
  await setMonth(other, 'Sales', last, 31_900);
  await syncNow(other);
  await syncNow(phone);

  await phone.restart();
  await phone.tap('Changes from others');
  await expect(phone.page.getByRole('group').first()).toHaveAccessibleName(
    `Sales · ${last}: from 39,100 to 31,900. By ${editor}`,
  );
  await phone.tap('Restore');
  await phone.tap('Keep them all');
  await expect(phone.text('Nothing new')).toBeVisible();
  await backToList(phone);
  await expect(phone.button('Changes from others')).toBeHidden();
  await phone.row('Sales').click();
  await phone.tap('Forecast');
  await expect(phone.text(`“Trade fair” · By ${editor}`)).toBeVisible();

  await syncNow(phone);
  await syncNow(other);
  await backToList(other);
  await expect(other.row('Sales')).toHaveAccessibleName(/39,100/);
});
