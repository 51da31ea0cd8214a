import { daysInMonth } from '@monthcast/domain';
import { join, makeShareCode, signIn } from '../../dev/driver/account';
import { monthLabel } from '../../dev/driver/phone';
import { monthAt } from '../../dev/driver/sheets';
import {
  chartPixels,
  expect,
  INK,
  override,
  readForecast,
  SEASON,
  stat,
  test,
  toNumber,
  TWO_YEARS,
  VIOLET,
} from './fixtures';
import {
  backToList,
  becomeSubscriber,
  holdLongTimers,
  newAddress,
  setMonth,
  syncNow,
} from './steps';

const LAWN = [0, 0, 0, 1800, 3200, 4100, 4300, 3900, 2900, 1500, 0, 0];
const SPIKED = [100, 104, 101, 98, 102, 1020, 103, 99, 101, 104, 100, 102];

const THIS_MONTH = monthLabel(monthAt(0));

const DAYS = { '1st': () => 1, '15th': () => 15, 'last day': daysInMonth };

// Each history ends in the current month, where a value might be the month so far.
for (const [dayName, dayOf] of Object.entries(DAYS)) {
  const goToDayIn = (phone, month) =>
    phone.travelTo(`${month}-${String(dayOf(month)).padStart(2, '0')}T12:00`);

  test.describe(`on the ${dayName}`, () => {
    test('check 1: a fresh install shows the empty state', async ({
      phone,
    }) => {
      await goToDayIn(phone, '2025-01');
      await expect(phone.text('No series yet')).toBeVisible();
      await expect(phone.button('Create')).toBeVisible();
      await expect(phone.page.getByRole('tab')).toHaveCount(3);
    });

    test('check 2: winter zeros are counted, drawn and not flagged', async ({
      phone,
    }) => {
      await goToDayIn(phone, '2025-12');
      const values = [1, 1.04, 1.07].flatMap(growth =>
        LAWN.map(value => Math.round(value * growth)),
      );
      await phone.addSeries('Lawn care', 'USD', '2023-01', values);

      await expect(phone.text('Last actual · Dec 2025')).toBeVisible();
      await expect(stat(phone, 'Zero months', 15)).toBeVisible();
      await expect(stat(phone, 'Outliers', 0)).toBeVisible();
      await expect.poll(() => chartPixels(phone, INK)).toBeGreaterThan(300);
      await expect.poll(() => chartPixels(phone, VIOLET)).toBeGreaterThan(50);
    });

    test('check 3: two months are too few for a forecast', async ({
      phone,
    }) => {
      await goToDayIn(phone, '2025-02');
      await phone.addSeries('Short', '', '2025-01', [10, 12]);
      await phone.tap('Forecast');
      await expect(
        phone.control('heading', 'Need at least 3 months'),
      ).toBeVisible();
      await expect(phone.button(/Generated/)).toHaveCount(0);
    });

    test('check 4: Auto finds the season in 24 months and repeats it', async ({
      phone,
    }) => {
      await goToDayIn(phone, '2024-12');
      await phone.addSeries('Toys', 'units', '2023-01', TWO_YEARS.slice(0, 23));
      await phone.tap('Tuning');
      await expect(phone.control('switch', 'Seasonal')).toBeDisabled();
      await expect(phone.text('This series has 23')).toBeVisible();
      await phone.choose('Technique', 'SMA');
      await phone.back();
      await phone.tap('Data Entry');
      await phone.tap('Add next month');
      await phone.typeValues([255]);
      await phone.back();

      await phone.tap('Tuning');
      await phone.choose('Technique', 'Auto');
      await expect(phone.control('switch', 'Seasonal')).toBeEnabled();
      await expect(phone.control('switch', 'Seasonal')).toBeChecked();
      await phone.back();
      await expect(phone.text(/^Holt-Winters$/)).toBeVisible();
      await phone.tap('Forecast');
      const rows = await readForecast(phone);
      expect(rows).toHaveLength(12);
      rows.forEach((row, at) =>
        expect(Math.abs(row.final / SEASON[at] - 1)).toBeLessThan(0.08),
      );
    });

    test('checks 5 and 6: a spike is corrected, until it is tagged as a promotion', async ({
      phone,
    }) => {
      await goToDayIn(phone, '2024-12');
      await phone.addSeries('Shop', 'USD', '2024-01', SPIKED);
      await phone.tap('Forecast');
      await phone.tap('Recompute');
      await expect(phone.text('Forecast recomputed')).toBeVisible();
      await phone.back();
      await expect(stat(phone, 'Outliers', 1)).toBeVisible();
      await phone.tap('Data Entry');
      await expect(phone.field('Jun 2024')).toHaveValue('1020');
      const note = await phone
        .text('Corrected to the fitted value')
        .innerText();
      const corrected = toNumber(note.split(', ')[1]);
      expect(Math.abs(corrected - 101.5)).toBeLessThan(3);
      await phone.back();

      await phone.tap('Events');
      await phone.tap('Add event');
      await phone.pickMonth('Month', '2024-06');
      await phone.field('Label').fill('Summer sale');
      await phone.tap('Save');
      await expect(phone.row('Summer sale')).toHaveAccessibleName(
        /Past promotion, Jun 2024/,
      );
      await expect(phone.text('Average lift of past promotions')).toBeVisible();
      const lift = parseFloat(
        await phone
          .text(/^\+[\d.]+%$/)
          .first()
          .innerText(),
      );
      expect(Math.abs(lift - (1020 / corrected - 1) * 100)).toBeLessThan(15);
      await phone.back();
      await expect(stat(phone, 'Outliers', 0)).toBeVisible();
    });

    test('check 7: a future promotion of 20% multiplies its month by 1.2', async ({
      phone,
    }) => {
      await goToDayIn(phone, '2024-12');
      await phone.addSeries('Toys', 'units', '2023-01', TWO_YEARS);
      await phone.tap('Events');
      await phone.tap('Add event');
      await phone.control('radio', 'Future promo').click();
      await expect(phone.button('Month, Jan 2025')).toBeVisible();
      await phone.pickMonth('Month', '2025-03');
      await phone.field('Uplift %').fill('20');
      await phone.tap('Save');
      await phone.back();
      await phone.tap('Forecast');

      (await readForecast(phone)).forEach(({ month, generated, final }) =>
        expect(final).toBeCloseTo(
          generated * (month === 'Mar 2025' ? 1.2 : 1),
          1,
        ),
      );
    });

    test('check 8: an override stays at 500 while alpha changes the other months', async ({
      phone,
    }) => {
      await goToDayIn(phone, '2024-12');
      await phone.addSeries('Toys', 'units', '2023-01', TWO_YEARS);
      await phone.tap('Forecast');
      await override(phone, '2025-04', 500);
      const before = await readForecast(phone);
      await phone.back();

      await phone.tap('Tuning');
      const preview = phone.control('img', /^Chart/);
      const drawn = await preview.getAttribute('aria-label');
      await phone.drag(phone.control('slider', 'Alpha'), 0.2, 0.9);
      await expect(preview).not.toHaveAttribute('aria-label', drawn);
      await phone.page.mouse.up();
      await expect(phone.control('combobox', 'Technique')).toHaveValue('hw');
      await phone.back();

      await phone.tap('Forecast');
      const after = await readForecast(phone);
      expect(after[3]).toMatchObject({ override: 500, final: 500 });
      expect(
        after.filter((row, at) => row.final !== before[at].final),
      ).toHaveLength(11);
    });

    test('check 9: editing and recomputing work offline, and sync is pending', async ({
      phone,
    }) => {
      await goToDayIn(phone, '2024-03');
      await phone.addSeries('Bills', 'EUR', '2024-01', [50, 50, 50]);
      await phone.back();
      await expect(phone.row('Bills')).toBeVisible();
      await expect(phone.text('Sync pending')).toBeHidden();

      await phone.page.context().setOffline(true);
      await phone.row('Bills').click();
      await phone.tap('Data Entry');
      await phone.field('Jan 2024').focus();
      await phone.typeValues([70, 70, 70]);
      await phone.back();
      await phone.tap('Forecast');
      await phone.tap('Recompute');
      expect((await readForecast(phone))[0].final).toBe(70);
      await phone.tab('Series');
      await expect(phone.text('Sync pending')).toBeVisible();
    });

    test('check 10: without a subscription, Sync Now shows the offer and uploads nothing', async ({
      phone,
    }) => {
      await goToDayIn(phone, monthAt(0));
      const calls = [];
      phone.page.on('request', request => calls.push(request.url()));
      await phone.addSeries('Sales', '', monthAt(-2), [1, 2, 3]);
      await signIn(phone, newAddress(), process.env.MAILBOX_URL);
      await phone.tap('Sync Now');
      const offer = phone.control('dialog', 'Subscribe to sync');
      await expect(offer).toContainText('$19.99 a year');
      await expect(
        offer.getByRole('button', { name: 'Restore' }),
      ).toBeVisible();
      expect(calls.filter(url => url.includes('/sync/'))).toEqual([]);
    });

    test('check 11: an edit on one device reaches the other', async ({
      phone,
      openPhone,
    }) => {
      await goToDayIn(phone, monthAt(0));
      await phone.addSeries('Sales', '', monthAt(-2), [1, 2, 3]);
      const email = await becomeSubscriber(phone);
      const other = await openPhone();
      await signIn(other, email, process.env.MAILBOX_URL);
      await expect(other.text('Up to date')).toBeVisible();

      await holdLongTimers(phone);
      await setMonth(phone, 'Sales', THIS_MONTH, 77);
      await phone.back();
      await expect(phone.text('Sync pending')).toBeVisible();
      await phone.tab('Sync');
      await expect(stat(phone, 'Pending changes', 1)).toBeVisible();
      await syncNow(phone);
      await expect(stat(phone, 'Pending changes', 0)).toBeVisible();
      await syncNow(other);
      await other.tab('Series');
      await expect(other.button(`Sales, 77, ${THIS_MONTH}`)).toBeVisible();
    });

    test('check 12: a member joins by code, edits, and loses the series when revoked', async ({
      phone,
      openPhone,
    }) => {
      await goToDayIn(phone, monthAt(0));
      await becomeSubscriber(phone);
      await phone.tab('Series');
      await phone.addSeries('Sales', '', monthAt(-2), [1, 2, 3]);
      const code = await makeShareCode(phone);
      expect(code).toMatch(/^\w{4} \w{4}$/);
      expect(String((await phone.takeFile('Share')).bytes)).toContain(code);

      const member = await openPhone();
      const email = await becomeSubscriber(member);
      await join(member, code.toLowerCase());
      await member.tap('Tuning');
      await expect(
        member.control('switch', 'Outlier correction'),
      ).toBeDisabled();
      await member.back();
      await member.tap('More actions');
      await expect(member.button('Leave series')).toBeVisible();
      await expect(member.button(/Delete|Edit series/)).toHaveCount(0);
      await member.tap('Close');
      await setMonth(member, 'Sales', THIS_MONTH, 9);
      await syncNow(member);

      await syncNow(phone);
      await backToList(phone);
      await phone.tap(new RegExp(`^Sales, 9, ${THIS_MONTH}, .*Shared$`));
      await phone.tap('Share');
      await phone.tap(`Revoke ${email}`);
      await phone.tap('Revoke');
      await expect(phone.text('Only you so far')).toBeVisible();

      await syncNow(member);
      await member.tab('Series');
      await expect(member.text('No series yet')).toBeVisible();
      await expect(member.text('“Sales”')).toBeVisible();
    });
  });
}
