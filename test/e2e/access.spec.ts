import axe from 'axe-core';
import { doubleTextSize } from '../../dev/driver/largeText';
import { TOURS } from '../../dev/driver/tour';
import { expect, test } from './fixtures';

const seriousViolations = async page => {
  await page.evaluate(`if (!window.axe) { ${axe.source} }`);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`,
      ),
    );
};

const layoutFaults = page =>
  page.evaluate(() => {
    const shown = selector =>
      [...document.querySelectorAll(selector)].filter(
        node => node.checkVisibility() && !node.closest('[aria-hidden=true]'),
      );
    const small = shown(
      'input, select, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]',
    )
      .filter(node => Math.min(node.offsetWidth, node.offsetHeight) < 44)
      .map(node => `Under 44 points: ${node.ariaLabel}`);
    const offScreen = shown('[dir=auto]')
      .filter(node => {
        const { left, right } = node.getBoundingClientRect();
        return left < 0 || right > window.innerWidth;
      })
      .map(node => `Off the screen: ${node.textContent}`);
    return [...small, ...offScreen];
  });

/** The top sheet has stopped fading, so that contrast is measured as it stays. */
const atRest = page =>
  page.waitForFunction(() =>
    [...document.querySelectorAll('[aria-modal]')]
      .slice(-1)
      .every(
        node =>
          getComputedStyle(node).opacity === '1' &&
          !node.closest('[aria-hidden=true]'),
      ),
  );

const DEVICES = {
  'light, 430 wide': {
    colorScheme: 'light',
    viewport: { width: 430, height: 900 },
  },
  'dark, 320 wide, text at 200%': {
    colorScheme: 'dark',
    viewport: { width: 320, height: 690 },
    largeText: true,
  },
};

for (const [device, { largeText, ...options }] of Object.entries(DEVICES)) {
  for (const [name, tour] of Object.entries(TOURS)) {
    test(`the ${name} screens are accessible: ${device}`, async ({
      openPhone,
    }) => {
      const faults = [];
      await tour({
        phone: await openPhone(options),
        otherPhone: () => openPhone(options),
        mailboxUrl: process.env.MAILBOX_URL,
        visit: async (screen, { page }) => {
          if (largeText) {
            await doubleTextSize(page);
          }
          await atRest(page);
          const found = [
            ...(await seriousViolations(page)),
            ...(await layoutFaults(page)),
          ];
          faults.push(...found.map(fault => `${screen}: ${fault}`));
        },
      });
      expect(faults).toEqual([]);
    });
  }
}
