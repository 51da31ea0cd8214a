import { monthLabel } from '../../dev/driver/phone';
import { monthAt } from '../../dev/driver/sheets';
import { expect, forecastRow, override, test, valuesShown } from './fixtures';
import { tapWhileTyping } from './steps';

const MOVE = 'Move to end last month';

const cellAt = (phone, offset) => phone.field(monthLabel(monthAt(offset)));

test('36 months typed from the default start are moved to end last month in one tap', async ({
  phone,
}) => {
  const values = Array.from({ length: 36 }, (_, at) => String(100 + at));
  await phone.tap('Create');
  await phone.field('Name').fill('Lawn care');
  await phone.tap('Create');
  await phone.settle();
  await phone.typeValues(values.slice(0, 2));
  await expect(phone.button(MOVE)).toBeHidden();
  await phone.typeValues(values.slice(2, -1));
  await phone.page.keyboard.type(values[35]);

  await tapWhileTyping(phone, MOVE);
  await expect(cellAt(phone, -1)).toHaveValue('135');
  expect(await valuesShown(phone)).toEqual(values);
  await expect(phone.button(MOVE)).toBeHidden();

  await phone.tap('Undo');
  await expect(cellAt(phone, -1)).toHaveValue('100');
  expect(await valuesShown(phone)).toEqual(values);

  await phone.tap(MOVE);
  await phone.back();
  await expect(phone.control('img', /^Chart/)).toHaveAccessibleName(
    new RegExp(
      `to 135 in ${monthLabel(monthAt(-1))}.*Forecast from 136 in ${monthLabel(monthAt(0))}`,
    ),
  );
});

test('the question leaves the cell in view above a keypad', async ({
  phone,
}) => {
  await phone.create('Orders', '', monthAt(0));
  await phone.page.setViewportSize({ width: 320, height: 330 });
  await phone.typeValues([1, 2]);
  await expect(phone.text('past today')).toBeInViewport();
  await expect(cellAt(phone, 2)).toBeFocused();
  await expect(cellAt(phone, 2)).toBeInViewport({ ratio: 1 });
});

test('a history kept in the future is not asked about again', async ({
  phone,
}) => {
  await phone.create('Orders', '', monthAt(0));
  await phone.typeValues([1, 2]);
  await phone.tap('Keep');
  await phone.restart();
  await phone.row('Orders').click();
  await phone.tap('Data Entry');
  await phone.tap('Add next month');
  await phone.typeValues([3]);
  await expect(cellAt(phone, 2)).toHaveValue('3');
  await expect(phone.button(MOVE)).toBeHidden();
});

test('a new start month can take the values and their events along', async ({
  phone,
}) => {
  await phone.addSeries('Sales', '', '2024-01', [100, 100, 100, 300]);
  await phone.tap('Events');
  await phone.tap('Add event');
  await phone.pickMonth('Month', '2024-04');
  await phone.field('Label').fill('Fair');
  await phone.tap('Save');
  await phone.back();
  await phone.tap('Forecast');
  await override(phone, '2024-06', 500);
  await phone.back();
  const startIn = async (month, choice) => {
    await phone.tap('More actions');
    await phone.tap('Edit series');
    await phone.pickMonth('Start month', month);
    await phone.control('radio', choice).click();
    await phone.tap('Save');
    await phone.settle();
  };
  const move = () =>
    startIn('2023-10', /^Move the values, To Oct 2023 – Jan 2024/);

  await move();
  await expect(phone.text('Last actual · Jan 2024')).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.text('Last actual · Apr 2024')).toBeVisible();
  await move();
  await startIn('2023-01', /^Leave the values/);
  await expect(phone.text('Last actual · Jan 2024')).toBeVisible();

  await phone.tap('Events');
  await expect(phone.row('Fair')).toHaveAccessibleName(/Jan 2024/);
  await phone.back();
  await phone.tap('Forecast');
  await expect(forecastRow(phone, '2024-06')).toHaveAccessibleName(
    /Override 500 /,
  );
});
