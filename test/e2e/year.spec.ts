import { monthsFrom } from '@monthcast/domain';
import { range, sum } from 'es-toolkit';
import { join, makeShareCode, signIn } from '../../dev/driver/account';
import { monthLabel } from '../../dev/driver/phone';
import { itemNames, monthAt, plannerSheet } from '../../dev/driver/sheets';
import { cafeFiguresAt, cafeSheet } from '../../dev/driver/yearTour';
import { expect, importSheet, readForecast, test, toNumber } from './fixtures';
import { backToList, becomeSubscriber, syncNow } from './steps';

const SALES = 'Sales (USD)';
const SUBSCRIBERS = 'Newsletter subscribers';

/** Months count from January 2025, so October 2027 is 33. */
const OCTOBER = 33;
const salesIn = (from, to) =>
  sum(range(from, to).map(at => cafeFiguresAt(at)[SALES]));
const whole = value => Math.round(value).toLocaleString('en-US');

const headline = phone => phone.button(/ · .* (is heading|came to)/);

/** The home screen's year, as its words and its large figure. */
const readHeadline = async phone => {
  const lines = (await headline(phone).innerText()).split('\n');
  return { label: lines[0].replace(/^\W+/, ''), total: toNumber(lines[1]) };
};

const finalsOf = async (phone, name = SALES) => {
  await phone.row(name).click();
  await phone.tap('Forecast');
  const rows = await readForecast(phone);
  await phone.tab('Series');
  return rows.map(({ final }) => final);
};

/** Each forecast in the table is rounded, so their sum may be off by a few. */
const expectYear = async (phone, year, { from, closedTo }) => {
  const finals = (await finalsOf(phone)).slice(0, from + 12 - closedTo);
  await phone.restart();
  const { label, total } = await readHeadline(phone);
  expect(label).toBe(`${SALES} · ${year} is heading for`);
  expect(
    Math.abs(total - salesIn(from, closedTo) - sum(finals)),
  ).toBeLessThanOrEqual(1 + finals.length / 2);
  const change = (total / salesIn(from - 12, from) - 1) * 100;
  await expect(headline(phone)).toContainText(
    `+${Number(change.toFixed(1))}% vs`,
  );
  return total;
};

const closeMonth = async (phone, at) => {
  await phone.tap(/^Close \w+,/);
  for (const [name, value] of Object.entries(cafeFiguresAt(at))) {
    await phone.field(name).fill(String(value));
    await phone.page.keyboard.press('Enter');
  }
  await phone.tap('Done');
  await phone.back();
  await expect(phone.button(/^Close \w+,/)).toHaveCount(0);
};

const typeThisMonth = async (phone, name, value) => {
  await phone.row(name).click();
  await phone.tap('Data Entry');
  await phone.tap('Add next month');
  await phone.typeValues([value]);
};

const setTarget = async (phone, figure) => {
  await phone.tap(/^(Set a target|Target )/);
  await phone.field('Target').fill(String(figure));
  await phone.tap('Save');
};

const openCafe = async phone => {
  await phone.travelTo('2027-10-14T09:00');
  await importSheet(phone, cafeSheet(OCTOBER));
};

test('a café lives from October to March, over New Year and a financial year’s end', async ({
  phone,
}) => {
  await openCafe(phone);
  const inOctober = await expectYear(phone, '2027', {
    from: 24,
    closedTo: OCTOBER,
  });
  await expect(headline(phone)).toContainText(
    `${whole(salesIn(24, OCTOBER))} so far`,
  );

  await headline(phone).click();
  await phone.tap('Set a target');
  await expect(phone.field('Target')).toBeFocused();
  await phone.page.keyboard.type('464000');
  await phone.tap('Save');
  await expect(phone.button(/^Target 464,000, Unlikely/)).toContainText(
    new RegExp(
      `takes ${whole((464_000 - inOctober) / 3).slice(0, -1)}\\d a month`,
    ),
  );
  await phone.back();

  const finals = await finalsOf(phone);
  await typeThisMonth(phone, SALES, 17_800);
  await expect(phone.control('radio', 'So far')).toBeChecked();
  await phone.tab('Series');
  await expect(phone.row('October so far')).toContainText(
    /17,800 by the 14th · heading for 3[89],\d{3}/,
  );
  expect(await finalsOf(phone)).toEqual(finals);
  await typeThisMonth(phone, 'Rent (USD)', 4600);
  await expect(phone.control('radio', 'Whole month')).toBeChecked();
  await phone.restart();
  expect(await readHeadline(phone)).toEqual({
    label: `${SALES} · 2027 is heading for`,
    total: inOctober,
  });

  await phone.travelTo('2027-11-02T09:00');
  await expect(phone.row('Close October')).toContainText('5 series');
  await phone.tap('Close October');
  await expect(phone.text('17,800 by the 14th')).toBeVisible();
  await expect(phone.field(SALES)).toHaveValue('');
  await expect(phone.field('Rent (USD)')).toHaveValue('4600');
  await phone.back();
  await closeMonth(phone, OCTOBER);
  await expectYear(phone, '2027', { from: 24, closedTo: 34 });

  await phone.travelTo('2027-12-01T09:00');
  await closeMonth(phone, 34);
  await expectYear(phone, '2027', { from: 24, closedTo: 35 });

  await phone.travelTo('2028-01-03T09:00');
  await expect(headline(phone)).toContainText('vs 2027 as expected');
  await closeMonth(phone, 35);
  await expectYear(phone, '2028', { from: 36, closedTo: 36 });
  await headline(phone).click();
  await phone.choose('Year', '2027');
  await expect(phone.text('2027 came to')).toBeVisible();
  await expect(phone.text(whole(salesIn(24, 36)))).toBeVisible();
  await expect(phone.row('Target 464,000')).toContainText(
    `${whole(464_000 - salesIn(24, 36))} under target`,
  );

  await phone.tab('Account');
  await phone.choose('Years start in', 'April');
  await phone.travelTo('2028-02-05T09:00');
  await closeMonth(phone, 36);
  await expectYear(phone, '2027/28', { from: 27, closedTo: 37 });
  await expect(headline(phone)).toContainText('vs target for Apr–Dec 2027');

  await phone.travelTo('2028-03-31T09:00');
  await closeMonth(phone, 37);
  await expectYear(phone, '2027/28', { from: 27, closedTo: 38 });
  await headline(phone).click();
  await phone.control('radio', 'Quarters').click();
  await expect(phone.text(whole(salesIn(33, 36)))).toBeVisible();
  await expect(phone.text('Partly forecast')).toHaveCount(1);

  await phone.travelTo('2028-04-01T09:00');
  await closeMonth(phone, 38);
  await expectYear(phone, '2028/29', { from: 39, closedTo: 39 });
});

test('one tap makes the month so far whole, and another takes that back', async ({
  phone,
}) => {
  await openCafe(phone);
  const finals = await finalsOf(phone);
  await typeThisMonth(phone, SALES, 17_800);
  await phone.control('radio', 'Whole month').click();
  await phone.back();
  await expect(phone.text('Last actual · Oct 2027')).toBeVisible();

  await phone.tap('Data Entry');
  await phone.control('radio', 'So far').click();
  await phone.choose('So far runs to', 'By the 4th');
  await expect(phone.text('Heading for')).toHaveCount(0);
  await phone.field('Oct 2027').fill('');
  await phone.page.keyboard.press('Enter');
  await phone.tap('Undo');
  await expect(phone.field('Oct 2027')).toHaveValue('17800');
  await phone.tab('Series');
  await expect(phone.row('October so far')).toContainText('17,800 by the 4th');
  expect(await finalsOf(phone)).toEqual(finals);
});

test('a bad target loses nothing, and a reopened sheet keeps a month that was changed', async ({
  phone,
}) => {
  await openCafe(phone);
  await headline(phone).click();
  await phone.tap('Set a target');
  await phone.control('radio', '2026 + %').click();
  await phone.field('Change %').fill('10');
  await phone.tap('Save');
  const target = sum(
    range(12, 24).map(at => Math.round(cafeFiguresAt(at)[SALES] * 1.1)),
  );
  await expect(phone.row(`Target ${whole(target)}`)).toBeVisible();

  await phone.tap(/^Dec /);
  const december = Number(await phone.field('Target').inputValue());
  await phone.field('Target').fill(String(december + 1000));
  await phone.tap('Save');
  await phone.settle();
  for (const [typed, message] of [
    ['-5', 'Enter zero or more.'],
    ['lots', 'Enter a number, such as 1250.'],
    ['', 'Enter a target.'],
  ]) {
    await setTarget(phone, typed);
    await expect(phone.page.getByRole('alert')).toHaveText(message);
    await phone.field('Target').fill(String(target + 1000));
    await phone.tap('Save');
    await phone.settle();
  }
  await expect(phone.button(/^Dec /)).toContainText(whole(december + 1000));

  await phone.tap(/^Target /);
  await phone.tap('Remove target');
  await expect(phone.button('Set a target')).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.row(`Target ${whole(target + 1000)}`)).toBeVisible();
});

test('subscribers show their closing figure, and a pin outlasts a restart', async ({
  phone,
}) => {
  await openCafe(phone);
  await phone.row(SUBSCRIBERS).click();
  await phone.tap('Forecast');
  const rows = await readForecast(phone);
  await expect(phone.text('At the end of Sep 2028')).toBeVisible();
  await phone.back();
  await phone.tap('Year');
  await phone.tap('Pin to the home screen');
  await phone.restart();
  expect(await readHeadline(phone)).toEqual({
    label: `${SUBSCRIBERS} · 2027 is heading to close at`,
    total: Math.round(rows[2].final),
  });

  await headline(phone).click();
  await phone.tap(/^How a year adds up, Its last month, going by its name/);
  await phone.control('radio', /^The sum/).click();
  await phone.choose('Year', '2026');
  const total = sum(range(12, 24).map(at => cafeFiguresAt(at)[SUBSCRIBERS]));
  await expect(phone.text(whole(total))).toBeVisible();
});

test('a launch’s plan is its year, and stays when a forecast comes', async ({
  phone,
}) => {
  await phone.travelTo('2027-10-14T09:00');
  await phone.addSeries('Catering', 'USD', '2027-08', [900, 1100]);
  await phone.tap('Forecast');
  await phone.tap('Type a plan');
  await phone.typeValues([1500, 2500, 3000]);
  await phone.back();
  await expect(phone.text('Oct 2027 plan')).toBeVisible();
  await phone.tap('Year');
  await expect(phone.text('Aug–Dec 2027 is heading for')).toBeVisible();
  await expect(phone.text('9,000')).toBeVisible();

  await phone.travelTo('2027-11-02T09:00');
  await phone.tap('Close October');
  await phone.typeValues([1300]);
  await phone.tap('Done');
  await expect(phone.text('October review')).toBeVisible();
  await phone.back();
  expect((await finalsOf(phone, 'Catering')).slice(0, 2)).toEqual([2500, 3000]);
});

test('a target and the month so far reach a backup, another device and an editor', async ({
  phone,
  openPhone,
}) => {
  const thisMonth = monthLabel(monthAt(0));
  const expectBoth = async other => {
    await backToList(other);
    await expect(other.row('Item 1')).toContainText('123 by the');
    await other.row('Item 1').click();
    await other.tap('Year');
    await expect(other.text('Target 90,000')).toBeVisible();
  };
  await importSheet(
    phone,
    plannerSheet(itemNames(1), 30, monthAt(0), (_item, month) =>
      month === monthAt(0)
        ? 123
        : 7000 + monthsFrom(monthAt(-29), 30).indexOf(month) * 9,
    ),
  );
  await headline(phone).click();
  await setTarget(phone, 90_000);
  await phone.tab('Account');
  const { name, bytes } = await phone.takeFile('Back up');

  const restored = await openPhone();
  await restored.previewFile(name, bytes);
  await restored.tap('Restore');
  await restored.settle();
  await expectBoth(restored);

  const email = await becomeSubscriber(phone);
  const second = await openPhone();
  await signIn(second, email, process.env.MAILBOX_URL);
  await syncNow(second);
  await expectBoth(second);

  await backToList(phone);
  await phone.row('Item 1').click();
  const code = await makeShareCode(phone);
  const editor = await openPhone();
  await becomeSubscriber(editor);
  await join(editor, code);
  await expect(editor.button('Year')).toBeVisible();
  await expectBoth(editor);
  await expect(editor.button(/^Target /)).toHaveCount(0);
  await editor.back();
  await editor.tap('Data Entry');
  await editor.field(thisMonth).fill('456');
  await editor.back();
  await syncNow(editor);
  await syncNow(phone);
  await backToList(phone);
  await expect(phone.row('Item 1')).toContainText('456 by the');
});

test('with 200 series, the header and tools scroll away', async ({ phone }) => {
  await importSheet(phone, plannerSheet(itemNames(200), 12, monthAt(-1)));
  await expect(phone.field('Search')).toHaveCount(0);
  await phone.page.mouse.move(200, 500);
  await phone.page.mouse.wheel(0, 450);
  await expect(headline(phone)).not.toBeInViewport();
  for (const item of [3, 12]) {
    await expect(phone.row(`Item ${item}`)).toBeInViewport();
  }
});
