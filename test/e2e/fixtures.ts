import { test as base, expect } from '@playwright/test';
import { monthLabel, phoneOf } from '../../dev/driver/phone';

export { expect };

/** `openPhone` gives a device of its own. Any console error fails the test. */
export const test = base.extend({
  openPhone: async ({ browser }, provide) => {
    const errors = [];
    const contexts = [];
    await provide(
      async ({ query = '', prepare, sameBrowserAs, ...options } = {}) => {
        const context =
          sameBrowserAs?.page.context() ?? (await browser.newContext(options));
        contexts.push(context);
        const page = await context.newPage();
        page.on('pageerror', error => errors.push(error.stack));
        page.on('console', message => {
          // Chromium logs every call that the server refuses or never gets.
          if (
            message.type() === 'error' &&
            !message.location().url.includes('/api/')
          ) {
            errors.push(message.text());
          }
        });
        await prepare?.(page);
        await page.goto(process.env.APP_URL + query);
        return { ...phoneOf(page), takeErrors: () => errors.splice(0) };
      },
    );
    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },
  phone: async ({ openPhone }, provide) => provide(await openPhone()),
});

export const SEASON = [80, 76, 91, 95, 99, 104, 101, 96, 100, 111, 139, 262];
export const TWO_YEARS = [
  ...SEASON,
  83,
  74,
  88,
  97,
  102,
  106,
  98,
  94,
  103,
  108,
  143,
  255,
];

export const toNumber = text =>
  text === undefined ? null : Number(text.replaceAll(',', ''));

export const valuesShown = phone =>
  phone.page
    .getByRole('textbox')
    .evaluateAll(cells => cells.map(cell => cell.value));

export const stat = (phone, label, value) =>
  phone.control('group', `${label}: ${value}`);

export const forecastRow = (phone, month) =>
  phone.button(new RegExp(`^${monthLabel(month)} `));

/** The Forecast screen's table, as numbers. */
export const readForecast = async phone => {
  const rows = phone.button(/ Generated /);
  await rows.first().waitFor();
  const labels = await rows.evaluateAll(all =>
    all.map(row => row.innerText.replace(/\s+/g, ' ')),
  );
  return labels.map(label => {
    const figure = pattern => toNumber(label.match(pattern)?.[1]);
    return {
      month: label.split(' Generated')[0],
      generated: figure(/Generated ([\d,.]+)/),
      override: figure(/Override ([\d,.]+)/),
      final: figure(/Final ([\d,.]+)/),
      low: figure(/Likely ([\d,.]+)/),
      high: figure(/–([\d,.]+)/),
    };
  });
};

export const override = async (phone, month, value) => {
  await forecastRow(phone, month).click();
  await phone.field('Override').fill(String(value));
  await phone.tap('Save');
  await phone.settle();
};

export const importSheet = async (phone, content) => {
  await phone.previewFile('items.csv', content);
  await phone.tap(/^Import [\d,]+ series$/);
  await expect(phone.text(/^Imported/)).toBeVisible();
};

/** How many pixels of the chart's canvas have this colour. */
export const chartPixels = async (phone, [red, green, blue]) => {
  const png = await phone
    .control('img', /^Chart/)
    .locator('canvas')
    .screenshot();
  return pixelsIn(phone, png, [red, green, blue]);
};

export const pixelsIn = (phone, png, color) =>
  phone.page.evaluate(
    async ([base64, wanted]) => {
      const image = Object.assign(new Image(), {
        src: `data:image/png;base64,${base64}`,
      });
      await image.decode();
      const context = new OffscreenCanvas(image.width, image.height).getContext(
        '2d',
      );
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      let count = 0;
      for (let at = 0; at < data.length; at += 4) {
        count += wanted.every(
          (part, offset) => Math.abs(data[at + offset] - part) < 8,
        );
      }
      return count;
    },
    [png.toString('base64'), color],
  );

export const INK = [0x25, 0x22, 0x33];
export const VIOLET = [0x65, 0x5b, 0xdc];
