import { GROWTH, LAWN_YEARS } from '../support/patterns';
import {
  expect,
  forecastRow,
  override,
  readForecast,
  SEASON,
  stat,
  test,
} from './fixtures';
import { holdLongTimers } from './steps';

const add = (phone, values) => phone.addSeries('Shop', '', '2023-01', values);

const addPromotion = async (phone, month, label, upliftPct) => {
  await phone.tap('Add event');
  await phone.pickMonth('Month', month);
  await phone.field('Label').fill(label);
  if (upliftPct) {
    await phone.field('Uplift %').fill(upliftPct);
  }
  await phone.tap('Save');
  await phone.settle();
};

const contender = (phone, name) =>
  phone.control('radio', new RegExp(`^${name}`));

const scoreOf = async (phone, name) =>
  (await contender(phone, name).innerText()).match(/[\d.]+%\s+Bias .+/)[0];

test('a step of alpha and back leaves Auto’s forecast as it was', async ({
  phone,
}) => {
  const seasonal = phone.control('switch', 'Seasonal');
  await add(phone, GROWTH);
  await holdLongTimers(phone);
  await phone.tap('Forecast');
  const underAuto = await readForecast(phone);
  await phone.back();
  await phone.tap('Tuning');
  await expect(phone.text('Not used, as Auto chose no season')).toBeVisible();
  await phone.tap('Increase Alpha');
  await expect(phone.text('with Seasonal off')).toBeVisible();
  await phone.tap('Decrease Alpha');
  await expect(seasonal).not.toBeChecked();
  await phone.back();
  await phone.tap('Forecast');
  await expect.poll(() => readForecast(phone)).toEqual(underAuto);

  await phone.back();
  await phone.tap('Tuning');
  await phone.choose('Technique', 'Auto');
  await expect(seasonal).toBeChecked();
  await phone.tap('Undo');
  await expect(phone.control('combobox', 'Technique')).toHaveValue('hw');
  await expect(seasonal).not.toBeChecked();
});

test('a season gets no verdict from a replay that could not use it', async ({
  phone,
}) => {
  await add(phone, [...SEASON, ...SEASON]);
  await phone.tap('Tuning');
  await expect(phone.text('these settings change nothing')).toBeVisible();
  await phone.tap('Increase Alpha');
  await phone.back();
  await expect(stat(phone, 'MAPE', '0%')).toBeVisible();
  await phone.tap('Track record');
  await expect(contender(phone, 'Holt-Winters')).toContainText('No score yet');
  await expect(phone.text(/takes 30 months.+ has 24/)).toBeVisible();
  await phone.back();
  await expect(phone.button('Use Blend')).toBeHidden();
});

test('a row of the track record keeps its score when it is chosen', async ({
  phone,
}) => {
  await add(phone, GROWTH);
  await holdLongTimers(phone);
  await phone.tap('Track record');
  await expect(phone.text(/^Missed by [\d.]+% on average/)).toBeVisible();
  await expect(phone.text(/^Auto uses .+ today, but picked/)).toBeVisible();
  const promised = await scoreOf(phone, 'Holt-Winters');
  await phone.back();
  await phone.tap('Tuning');
  await phone.choose('Technique', 'Holt-Winters');
  await phone.back();
  await phone.tap('Track record');
  expect(await scoreOf(phone, 'Holt-Winters In use')).toBe(promised);

  for (const name of ['SMA', 'Blend', 'Auto']) {
    const score = await scoreOf(phone, name);
    await contender(phone, name).click();
    await phone.tap(`Use ${name}`);
    await phone.back();
    await phone.tap('Track record');
    expect(await scoreOf(phone, `${name} In use`)).toBe(score);
  }
  await contender(phone, 'SMA').click();
  await phone.tap('Use SMA');
  await phone.tap('Undo');
  await expect(contender(phone, 'Auto In use')).toBeVisible();
});

test('four recent promotions leave a track record', async ({ phone }) => {
  await add(phone, GROWTH);
  await phone.tap('Events');
  for (const month of ['09', '10', '11', '12']) {
    await addPromotion(phone, `2024-${month}`, 'Sale');
  }
  await phone.back();
  await phone.tap('Track record');
  await expect(phone.text(/^Missed by/)).toBeVisible();
  await expect(phone.text(/^Tagged$/)).toHaveCount(4);
});

test('Why gives the reasons of a young series with zeros and a gap', async ({
  phone,
}) => {
  await add(phone, LAWN_YEARS.fiveIdle.with(6, null));
  await phone.tap('Tuning');
  await phone.choose('Technique', 'SMA');
  await phone.back();
  await phone.tap('Why this forecast');
  await expect(phone.text('activity comes in 1 unbroken run')).toBeVisible();
  await expect(phone.text('Tuning can give it a yearly pattern')).toBeVisible();
  await expect(phone.text('Jul 2023 has no value')).toBeVisible();
});

test('a fit that is exact by chance gets no notice', async ({ phone }) => {
  await add(phone, [100, 120, 110]);
  await phone.tap('Tuning');
  await phone
    .control('slider', 'SMA window')
    .click({ position: { x: 2, y: 20 } });
  await expect(phone.text(/^MAE 0$/)).toBeVisible();
  await expect(phone.text('change nothing')).toBeHidden();
});

test('Events and Forecast agree on what each promotion does', async ({
  phone,
}) => {
  await add(phone, [100, 100, 150, 100, 100, 100]);
  await phone.tap('Events');
  await addPromotion(phone, '2023-03', 'Spring');
  await addPromotion(phone, '2023-07', 'Fair');
  await addPromotion(phone, '2023-07', 'Flyer');
  await addPromotion(phone, '2023-08', 'Radio', '20');
  await expect(phone.row('Flyer')).toHaveAccessibleName(/already takes/);
  await phone.back();
  await phone.tap('Forecast');
  await expect(forecastRow(phone, '2023-07')).toHaveAccessibleName(
    /Final 150 2 promos \+50%/,
  );
  await override(phone, '2023-08', 90);
  await expect(forecastRow(phone, '2023-08')).toHaveAccessibleName(
    /Final 90 Promo, overridden$/,
  );
  await phone.back();
  await phone.tap('Events');
  await phone.tab(/^Future/);
  await expect(phone.row('Radio')).toHaveAccessibleName(/has an override/);
});

test('a stretch keeps a percentage from a value, and says what it did', async ({
  phone,
}) => {
  const mode = name => phone.control('radio', name).click();
  const clear = async () => {
    await phone.settle();
    await phone.tap('Adjust several months');
    await mode('Clear');
    await phone.tap('Apply');
  };
  await add(phone, [100, 100, 100]);
  await phone.tap('Forecast');
  await phone.choose('Horizon', '3 months');
  await phone.tap('Adjust several months');
  await phone.field('Change %').fill('20');
  await mode('To a value');
  await expect(phone.field('Value')).toHaveValue('');
  await mode('By percent');
  await expect(phone.field('Change %')).toHaveValue('20');
  await phone.tap('Apply');
  await expect(phone.text('3 months adjusted')).toBeVisible();
  await clear();
  await expect(phone.text('3 overrides cleared')).toBeVisible();
  await clear();
  await expect(phone.text('There were no overrides to clear')).toBeVisible();
  await expect(phone.button('Undo')).toBeHidden();
});
