import type { Page } from '@playwright/test';
import {
  AXIS_TEXT_GROWTH,
  LARGEST_TEXT_SIZE,
  typography,
} from '../../app/src/styles/typography';

const doubleSizes = (largest: number) => {
  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  const limits = Object.entries({
    'font-size': largest,
    'line-height': largest * 1.25,
  });
  for (const { style } of rules.filter(rule => rule instanceof CSSStyleRule)) {
    for (const [property, limit] of limits) {
      const value = style.getPropertyValue(property);
      if (
        style.length === 1 &&
        value.endsWith('px') &&
        !style.getPropertyPriority(property)
      ) {
        style.setProperty(
          property,
          `${Math.min(limit, parseFloat(value) * 2)}px`,
          'important',
        );
      }
    }
  }
};

const AXIS_LABEL_RULE = `html [data-testid=axis-label] {
  font-size: ${typography.chip.fontSize * AXIS_TEXT_GROWTH}px !important;
  line-height: ${typography.chip.lineHeight * AXIS_TEXT_GROWTH}px !important;
}`;

/**
 * Doubles the text as a phone's largest setting does. The browser has no such
 * setting, so each size in the app's style sheet is rewritten.
 */
export const doubleTextSize = async (page: Page): Promise<void> => {
  await page.evaluate(doubleSizes, LARGEST_TEXT_SIZE);
  await page.addStyleTag({ content: AXIS_LABEL_RULE });
};
