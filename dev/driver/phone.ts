import { midMonthDate, yearOf, type Month } from '@monthcast/domain';
import { expect, type Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

export const monthLabel = (month: Month): string =>
  midMonthDate(month).toLocaleDateString('en-US', {
    month: 'short',
    year: 'numeric',
  });

/** A row is called by its title, which a comma and its details follow. */
const titled = (title: string, after: string) =>
  new RegExp(`^${title.replace(/[^\w\s]/g, '\\$&')}${after}`);

/**
 * Runs in the page. A transaction on every store waits for those before it, so
 * storage is at rest once one ends with no other begun meanwhile.
 */
const UNTIL_STORED = `(async () => {
  const { transaction } = IDBDatabase.prototype;
  let busy = true;
  IDBDatabase.prototype.transaction = function (...args) {
    busy = true;
    return transaction.apply(this, args);
  };
  const opened = await Promise.all(
    (await indexedDB.databases()).map(({ name }) => new Promise(resolve => {
      indexedDB.open(name).onsuccess = ({ target }) => resolve(target.result);
    })),
  );
  while (busy) {
    busy = false;
    for (const database of opened) {
      await new Promise(resolve => {
        transaction.call(database, database.objectStoreNames, 'readwrite').oncomplete = resolve;
      });
    }
    await new Promise(resolve => setTimeout(resolve, 20));
  }
})()`;

export type Phone = ReturnType<typeof phoneOf>;

/** The preview as a person uses it: by what its controls are called. */
export const phoneOf = (page: Page) => {
  const control = (role: Role, name: Name) =>
    page.getByRole(role, { name, exact: true });
  const button = (name: Name) =>
    control('button', typeof name === 'string' ? titled(name, '(,|$)') : name);
  const field = (name: Name) => control('textbox', name);
  const tap = (name: Name) => button(name).click();
  const row = (name: string) => button(titled(name, ','));
  const choose = (name: string, label: string) =>
    control('combobox', name).selectOption({ label });

  /** Waits until every sheet and dialog has slid away. */
  const settle = () => expect(page.locator('[aria-modal]')).toHaveCount(0);

  /** A reload alone can cut off the write of the last tap, as no thumb could. */
  const restart = async () => {
    await page.evaluate(UNTIL_STORED);
    await page.reload();
  };

  const pickMonth = async (label: string, month: Month) => {
    await row(label).click();
    await choose('Year', String(yearOf(month)));
    await tap(monthLabel(month));
  };

  /** Types into the focused cell, and presses Next after each value. */
  const typeValues = async (values: readonly (number | string | null)[]) => {
    for (const value of values) {
      await page.keyboard.type(String(value ?? ''));
      await page.keyboard.press('Enter');
    }
  };

  /** Ends on Data Entry, with the first month focused. */
  const create = async (name: string, unit: string, start: Month) => {
    await tap(/^Create( Series)?$/);
    await field('Name').fill(name);
    await field('Unit').fill(unit);
    await pickMonth('Start month', start);
    await tap('Create');
    await settle();
    await expect(field(monthLabel(start))).toBeFocused();
  };

  /** Gives a file to the picker that tapping `opener` opens. */
  const giveFile = async (
    opener: string,
    name: string,
    content: string | Buffer,
  ) => {
    const chooser = page.waitForEvent('filechooser');
    await tap(opener);
    const buffer = Buffer.from(content);
    await (
      await chooser
    ).setFiles({ name, mimeType: 'application/octet-stream', buffer });
  };

  /** The file that tapping `sender` hands to the share sheet. */
  const takeFile = async (sender: string) => {
    const started = page.waitForEvent('download', { timeout: 0 });
    await tap(sender);
    const download = await started;
    const bytes = Buffer.concat(
      await (await download.createReadStream()).toArray(),
    );
    return { name: download.suggestedFilename(), bytes };
  };

  return {
    page,
    control,
    button,
    field,
    tap,
    row,
    choose,
    settle,
    restart,
    pickMonth,
    typeValues,
    create,
    giveFile,
    /** Moves the device's clock to a local time, from which it runs on, and restarts. */
    travelTo: async (time: string) => {
      await page.clock.setSystemTime(new Date(time));
      await restart();
    },
    /** Opens the list's search if it is folded away, and types into it. */
    search: async (words: string) => {
      await field('Search').or(button('Search and sort')).waitFor();
      if (await button('Search and sort').isVisible()) {
        await tap('Search and sort');
      }
      await field('Search').fill(words);
    },
    back: () => tap('Back'),
    tab: (name: Name) => control('tab', name).click(),

    /** Text that is in view: screens behind this one stay in the page. */
    text: (words: Name) =>
      page
        .getByText(words)
        .and(page.locator(':not([aria-hidden=true] *)'))
        .filter({ visible: true }),

    /** Ends on Series Detail. */
    addSeries: async (
      name: string,
      unit: string,
      start: Month,
      values: readonly (number | null)[],
    ) => {
      await create(name, unit, start);
      await typeValues(values);
      await tap('Back');
    },

    /** Ends on the import's preview. */
    previewFile: async (name: string, content: string | Buffer) => {
      await tap('Import');
      await giveFile('Choose a file', name, content);
    },

    takeFile,
    /** The file that tapping `opener` and then choosing a format exports. */
    exportAs: async (opener: string, format: 'CSV file' | 'Excel workbook') => {
      await tap(opener);
      return takeFile(format);
    },
    /** Drags across an element, between two shares of its width. It ends held. */
    drag: async (
      target: ReturnType<typeof control>,
      from: number,
      to: number,
      steps = 8,
    ) => {
      await target.hover();
      const { x, y, width, height } = (await target.boundingBox())!;
      await page.mouse.move(x + from * width, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + to * width, y + height / 2, { steps });
    },
  };
};
