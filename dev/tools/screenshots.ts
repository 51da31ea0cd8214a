import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { launchOptions } from '../chromium';
import { doubleTextSize } from '../driver/largeText';
import { phoneOf } from '../driver/phone';
import { startStack } from '../driver/stack';
import { TOURS } from '../driver/tour';
import type { Tour } from '../driver/tourSteps';

const README_FOLDER = join(__dirname, '../../docs/screenshots');
const README_SCREENS = ['home', 'detail', 'group', 'review'];
const ANIMATION_MS = 500;

// With --all, every screen and state goes to that folder, to be looked over.
// --tour limits that to the tours that it names.
const { values: options } = parseArgs({
  options: {
    all: { type: 'string' },
    tour: { type: 'string', multiple: true },
    width: { type: 'string', default: '390' },
    dark: { type: 'boolean' },
    'large-text': { type: 'boolean' },
  },
});

const visit: Tour['visit'] = async (name, { page }) => {
  if (!options.all && !README_SCREENS.includes(name)) {
    return;
  }
  if (options['large-text']) {
    await doubleTextSize(page);
  }
  await page.waitForTimeout(ANIMATION_MS);
  await page.screenshot({
    path: join(options.all ?? README_FOLDER, `${name}.png`),
  });
};

const main = async () => {
  const { appUrl, mailboxUrl, close } = await startStack();
  const browser = await chromium.launch(launchOptions());
  const otherPhone = async () => {
    const page = await browser.newPage({
      viewport: { width: Number(options.width), height: 800 },
      deviceScaleFactor: options.all ? 1 : 2,
      colorScheme: options.dark ? 'dark' : 'light',
      locale: 'en-US',
    });
    await page.goto(appUrl);
    return phoneOf(page);
  };
  try {
    for (const [name, tour] of Object.entries(TOURS)) {
      if (options.tour?.includes(name) ?? true) {
        await tour({
          phone: await otherPhone(),
          otherPhone,
          mailboxUrl,
          visit,
        });
      }
    }
  } finally {
    await browser.close();
    await close();
  }
};

main();
