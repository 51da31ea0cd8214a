import { paste } from '../../dev/driver/typingTour';
import { expect, test, valuesShown } from './fixtures';

const expectValues = (phone, values) =>
  expect.poll(() => valuesShown(phone)).toEqual(values);

const sheetOf = phone => phone.control('dialog', 'Check the paste');

const accept = async phone => {
  await phone.tap(/^Paste /);
  await phone.settle();
};

test.beforeEach(({ phone }) => phone.create('Sales', '', '2024-01'));

test('a pasted column fills consecutive months', async ({ phone }) => {
  await paste(phone, '$ 1,200.50\n300\n\n400\n');
  await expectValues(phone, ['1200.5', '300', '', '400']);
  await phone.tap('Undo');
  await expectValues(phone, ['', '', '', '']);
});

for (const { text, denied, change, values } of [
  { text: 'closed\n0\n820\n2150', values: ['', '0', '820', '2150'] },
  {
    text: 'closed\n0\n820',
    change: '“closed” means 0',
    values: ['0', '0', '820'],
  },
  { text: '2026\n0\n0\n820', values: ['0', '0', '820'] },
  {
    text: '2026\n0\n820',
    change: '“2026” is a heading',
    values: ['2026', '0', '820'],
  },
  { text: '820 910 760', values: ['820', '910', '760'] },
  {
    text: '820 910 760',
    change: '“820 910 760” is one number',
    values: ['820910760'],
  },
  { text: '100\n200\n300', denied: true, values: ['100', '200', '300'] },
  { text: ' $1,200.00 \n $1,300.00 ', denied: true, values: ['1200', '1300'] },
  { text: '1 234', denied: true, values: ['1234'] },
]) {
  const how = `${denied ? ' with the clipboard denied' : ''}${change ? ', with its guess changed' : ''}`;
  test(`${JSON.stringify(text)} is shown first, and pasted${how}`, async ({
    phone,
  }) => {
    await paste(phone, text, denied);
    if (change) {
      await phone.control('switch', change).click();
    }
    await accept(phone);
    await expectValues(phone, values);
  });
}

for (const denied of [false, true]) {
  test(`empty cells skip months, with the clipboard ${denied ? 'denied' : 'read'}`, async ({
    phone,
  }) => {
    await phone.typeValues([4700]);
    await phone.field('Jan 2024').focus();
    await paste(phone, '\n\n30', denied);
    if (denied) {
      await accept(phone);
    }
    await expectValues(phone, ['4700', '', '30']);
    await phone.tap('Undo');
    await expectValues(phone, ['4700', '', '']);
  });
}

test('a paste over values shows what it replaces, and can be dropped or undone', async ({
  phone,
}) => {
  await phone.typeValues([10, 20, 30]);
  const pasteAtJanuary = async () => {
    await phone.field('Jan 2024').focus();
    await paste(phone, '10\n25\n\n40');
  };
  await pasteAtJanuary();
  await expect(sheetOf(phone)).toContainText(
    'Jan 2024 10 Unchanged Feb 2024 Changes 25 Was 20 Mar 2024 30 Skipped: empty Apr 2024 40 New Paste 2 values, replacing 1',
    { useInnerText: true },
  );
  await phone.tap('Close');
  await phone.settle();
  await expectValues(phone, ['10', '20', '30', '']);

  await pasteAtJanuary();
  await accept(phone);
  await expectValues(phone, ['10', '25', '30', '40']);
  await pasteAtJanuary();
  await expect(phone.text('have these values already')).toBeVisible();
  await phone.tap('Undo');
  await expectValues(phone, ['10', '20', '30', '']);
});

test('one figure pasted over a value waits in its cell, and can be undone', async ({
  phone,
}) => {
  await phone.typeValues([4700]);
  await phone.field('Jan 2024').focus();
  await paste(phone, '30\n');
  await phone.page.keyboard.press('Enter');
  await expectValues(phone, ['30', '']);
  await phone.tap('Undo');
  await expectValues(phone, ['4700', '']);
});

test('a paste that cannot be stored says why, and stores nothing', async ({
  phone,
}) => {
  await paste(phone, '10\n-4');
  await expect(phone.text('Value 2, “-4”, is negative')).toBeVisible();
  await paste(phone, 'Sales\n10\n-4');
  await expect(sheetOf(phone)).toContainText('is negative');
  await expect(phone.button('Nothing to change')).toBeDisabled();
  await phone.tap('Close');
  await expectValues(phone, ['']);
});
