import { monthAt, plannerSheet } from '../../dev/driver/sheets';
import {
  expect,
  forecastRow,
  importSheet,
  override,
  pixelsIn,
  readForecast,
  stat,
  test,
  TWO_YEARS,
  VIOLET,
} from './fixtures';

const swipe = async (phone, row) => {
  await phone.drag(row, 0.8, 0.3);
  await phone.page.mouse.up();
};

test('the example has a season, a promotion and an outlier', async ({
  phone,
}) => {
  await phone.tap('Try an example');
  await expect(phone.control('heading', /^Example/)).toBeVisible();
  await expect(phone.control('img', /^Chart/)).toHaveAccessibleName(
    /1 outlier\. 1 promotion\./,
  );
  await phone.tap('Why this forecast');
  await expect(phone.text(/The peak is July/)).toBeVisible();
  await expect(phone.text(/with a season missed by least/)).toBeVisible();
  await expect(phone.control('group', /^Trend per year: \+/)).toBeVisible();
  await expect(phone.text(/^Fitted /)).toHaveCount(2);
});

test('a name and a unit are checked, and typed text is not lost unasked', async ({
  phone,
}) => {
  await phone.tap('Create');
  await phone.field('Name').fill('x'.repeat(61));
  await phone.field('Unit').fill('y'.repeat(21));
  await phone.tap('Create');
  await expect(phone.text('Use at most 60 characters.')).toBeVisible();
  await expect(phone.text('Use at most 20 characters.')).toBeVisible();
  await phone.tap('Close');
  await phone.tap('Keep editing');
  await expect(phone.field('Unit')).toHaveValue('y'.repeat(21));
  await phone.tap('Close');
  await phone.tap('Discard');
  await expect(phone.text('No series yet')).toBeVisible();
});

test('a series is renamed, and deleted by a swipe after a confirmation', async ({
  phone,
}) => {
  await phone.addSeries('Old', '', '2024-01', [1, 2, 1234.5]);
  await phone.tap('More actions');
  await phone.tap('Edit series');
  await phone.field('Name').fill('<b>Beans</b>');
  await phone.field('Unit').fill('kg');
  await phone.tap('Save');
  await phone.back();
  const row = phone.button('<b>Beans</b>, 1,235, Mar 2024');
  await expect(row.locator('img')).toHaveAttribute('src', /^data:image\/png/);

  await swipe(phone, row);
  await phone.tap('Delete');
  await phone.tap('Cancel');
  await phone.settle();
  await swipe(phone, row);
  await phone.tap('Delete');
  await phone.tap('Delete');
  await expect(phone.text('No series yet')).toBeVisible();
  await phone.tap('Undo');
  await expect(row).toBeVisible();
});

test('the chart is read by dragging, cut to a year, and shared as an image', async ({
  phone,
}) => {
  await phone.addSeries('Toys / games', 'units', '2023-01', TWO_YEARS);
  const chart = phone.control('img', /^Chart/);
  await phone.drag(chart.locator('canvas'), 0.5, 0);
  await expect(phone.page.getByTestId('chart-readout')).toHaveText(
    'Jan 2023Actual 80',
  );
  await phone.page.mouse.up();
  await phone.tab('1 year');
  await expect(chart).toHaveAccessibleName(/Actual from 83 in Jan 2024/);

  await phone.tap('More actions');
  await phone.tap('Share chart');
  const { name, bytes } = await phone.takeFile('Share image');
  expect(name).toBe('Toys games.png');
  expect(await pixelsIn(phone, bytes, VIOLET)).toBeGreaterThan(80);
});

test('an event is edited, deleted and brought back', async ({ phone }) => {
  await phone.addSeries('Flat', '', '2024-01', [100, 100, 150, 100, 100, 100]);
  await phone.tap('Events');
  await phone.tab(/^Future/);
  await phone.tap('Add event');
  await phone.field('Label').fill('Fair');
  await phone.tap('Save');
  await expect(
    phone.text('Changes nothing until you enter an uplift.'),
  ).toBeVisible();

  await phone.tap('Add event');
  await phone.pickMonth('Month', '2024-03');
  await phone.tap('Save');
  await phone.tab(/^Future/);
  await expect(phone.row('Fair')).toHaveAccessibleName(
    /\+50%, Future promotion, Jul 2024, Uses the average past lift/,
  );

  await phone.row('Fair').click();
  await phone.field('Uplift %').fill('-101');
  await phone.tap('Save');
  await expect(phone.text('Enter -100 or more.')).toBeVisible();
  await phone.field('Uplift %').fill('-30');
  await phone.tap('Save');
  await phone.settle();
  await swipe(phone, phone.row('Fair'));
  await phone.tap('Delete');
  await expect(phone.text('No future events')).toBeVisible();
  await phone.tap('Undo');
  await phone.back();
  await phone.tap('Forecast');
  expect((await readForecast(phone))[0]).toMatchObject({
    generated: 100,
    final: 70,
  });
});

test('an override outlasts the horizon, and is cleared', async ({ phone }) => {
  await phone.addSeries('Flat', '', '2024-01', [16, 16, 16]);
  await phone.tap('Forecast');
  await override(phone, '2024-09', 0);
  await phone.choose('Horizon', '1 month');
  expect(await readForecast(phone)).toHaveLength(1);
  await phone.choose('Horizon', '24 months');
  const rows = await readForecast(phone);
  expect(rows.map(row => row.final)).toEqual(Array(24).fill(16).with(5, 0));
  await forecastRow(phone, '2024-09').click();
  await phone.tap('Clear override');
  await expect(forecastRow(phone, '2024-09')).toHaveAccessibleName(
    /Generated 16 Final 16/,
  );
});

test('settings step, belong to one series, and reset to Auto', async ({
  phone,
}) => {
  await phone.addSeries('One', '', '2024-01', [10, 12, 11, 13, 12, 90]);
  await phone.tap('Tuning');
  await phone.choose('Technique', 'SMA');
  await phone
    .control('slider', 'SMA window')
    .click({ position: { x: 2, y: 20 } });
  await phone.tap('Increase SMA window');
  await expect(phone.control('slider', 'SMA window')).toHaveAttribute(
    'aria-valuetext',
    '3 months',
  );
  await phone.control('switch', 'Outlier correction').click();
  await phone.back();
  await phone.tap('Forecast');
  expect((await readForecast(phone))[0].final).toBeCloseTo(
    (13 + 12 + 90) / 3,
    1,
  );
  await phone.back();
  await phone.tap('Why this forecast');
  await expect(phone.text('flat because a moving average')).toBeVisible();

  await phone.tab('Series');
  await phone.addSeries('Two', '', '2024-01', [1, 2, 4]);
  await phone.tap('Tuning');
  await expect(phone.control('combobox', 'Technique')).toHaveValue('auto');
  await phone.tab('Series');
  await phone.row('One').click();
  await phone.tap('Tuning');
  await phone.tap('Reset');
  await expect(phone.control('combobox', 'Technique')).toHaveValue('auto');
  await phone.back();
  await expect(stat(phone, 'Outliers', 1)).toBeVisible();
});

test('each month has a likely range, except an overridden one', async ({
  phone,
}) => {
  await phone.tap('Try an example');
  await phone.tap('Forecast');
  await override(phone, monthAt(0), 9000);
  const [overridden, ...others] = await readForecast(phone);
  expect(overridden.low).toBeNull();
  expect(
    others.filter(({ low, final, high }) => low < final && final < high),
  ).toHaveLength(11);
});

test('the track record compares techniques, and Blend is one tap away', async ({
  phone,
}) => {
  await phone.tab('Account');
  await phone.tap('Technique for new series');
  await phone.choose('Technique', 'SMA');
  await phone.tap('Save');
  await phone.tab('Series');
  await importSheet(
    phone,
    plannerSheet(['A', 'B', 'Seasonal'], 48, monthAt(-1)),
  );
  await phone.row('Seasonal').click();
  await expect(phone.text(/^SMA$/)).toBeVisible();
  await expect(phone.button('Use Blend')).toBeVisible();

  await phone.tap('Track record');
  await expect(phone.text(/^Missed by [\d.]+% on average/)).toBeVisible();
  await expect(phone.control('radio', /[\d.]+% Bias/)).toHaveCount(5);
  await expect(phone.page.getByRole('radio').last()).toHaveAccessibleName(
    /^SMA In use/,
  );
  await phone.back();
  await phone.tap('Forecast');
  await phone.tap('Use Blend');
  await expect(phone.button('Use Blend')).toBeHidden();
  await phone.back();
  await expect(phone.text(/^Blend$/)).toBeVisible();
});

test('a duplicate forecasts as its original does', async ({ phone }) => {
  await phone.tap('Try an example');
  await phone.tap('Forecast');
  await override(phone, monthAt(1), 500);
  const original = await readForecast(phone);
  await phone.back();
  await phone.tap('More actions');
  await phone.tap('Duplicate');
  await expect(phone.control('heading', /^Copy of Example/)).toBeVisible();
  await phone.tap('Forecast');
  expect(await readForecast(phone)).toEqual(original);
});

test('a name that another series has is warned of, and copies get their own', async ({
  phone,
}) => {
  const warning = phone.text('Another series is called “Tea”');
  await phone.addSeries('Tea', '', '2024-01', []);
  for (const name of ['Copy of Tea', 'Copy 2 of Tea']) {
    await phone.back();
    await phone.row('Tea').click();
    await phone.tap('More actions');
    await phone.tap('Duplicate');
    await expect(phone.control('heading', name)).toBeVisible();
  }
  await phone.tap('More actions');
  await phone.tap('Edit series');
  await expect(phone.field('Name')).toHaveValue('Copy 2 of Tea');
  await expect(phone.text('Another series')).toBeHidden();
  await phone.field('Name').fill('TEA');
  await expect(warning).toBeVisible();
  await phone.field('Name').fill('Green tea');
  await expect(warning).toBeHidden();
  await phone.tap('Save');
  await phone.back();
  await phone.tap('Create Series');
  await phone.field('Name').fill('tea ');
  await expect(warning).toBeVisible();
});
