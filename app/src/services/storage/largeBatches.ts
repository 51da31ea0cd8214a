import { z } from 'zod';
import { chunk } from 'es-toolkit';
import type { KeyValueStorage } from '../types';
import { versionedFormat } from './format';

// SQLite on older Android takes at most 999 keys in a statement, and Android
// cannot read back a value of over 2 MB. A character is at most 3 bytes.
const BATCH_KEYS = 500;
const PAGE_CHARACTERS = 400_000;
const JOURNAL_PREFIX = 'journal:';

type Entries = Record<string, string>;

const pageFormat = versionedFormat(1, z.record(z.string(), z.string()));

const toPages = (entries: Entries): Entries => {
  const pages: Entries[] = [{}];
  let size = 0;
  for (const [key, value] of Object.entries(entries)) {
    if (size + value.length > PAGE_CHARACTERS) {
      pages.push({});
      size = 0;
    }
    pages[pages.length - 1][key] = value;
    size += key.length + value.length;
  }
  return Object.fromEntries(
    pages.map((page, at) => [JOURNAL_PREFIX + at, pageFormat.encode(page)]),
  );
};

/**
 * Lets a call name any number of keys, and keeps a write atomic. A write that
 * is too large for one batch first goes whole into a journal of a few keys;
 * if the app is killed while the journal is copied out, `getAllKeys` finds it
 * at the next start and reads see its values.
 */
export const withLargeBatches = (storage: KeyValueStorage): KeyValueStorage => {
  let journal: { pageKeys: string[]; entries: Entries } | null = null;

  const settleJournal = async (): Promise<void> => {
    if (journal) {
      for (const batch of chunk(Object.entries(journal.entries), BATCH_KEYS)) {
        await storage.setMany(Object.fromEntries(batch));
      }
      await storage.removeMany(journal.pageKeys);
      journal = null;
    }
  };

  return {
    getAllKeys: async () => {
      const keys = await storage.getAllKeys();
      const pageKeys = keys.filter(key => key.startsWith(JOURNAL_PREFIX));
      if (pageKeys.length === 0) {
        return keys;
      }
      const entries: Entries = {};
      for (const text of Object.values(await storage.getMany(pageKeys))) {
        const page = pageFormat.decode(text);
        Object.assign(entries, page.ok ? page.value : {});
      }
      journal = { pageKeys, entries };
      return [...new Set([...keys, ...Object.keys(entries)])].filter(
        key => !pageKeys.includes(key),
      );
    },

    getMany: async keys => {
      const found: Record<string, string | null> = {};
      for (const batch of chunk(keys, BATCH_KEYS)) {
        const stored = await storage.getMany(batch);
        for (const key of batch) {
          found[key] = journal?.entries[key] ?? stored[key] ?? null;
        }
      }
      return found;
    },

    setMany: async entries => {
      await settleJournal();
      if (Object.keys(entries).length <= BATCH_KEYS) {
        await storage.setMany(entries);
        return;
      }
      const pages = toPages(entries);
      await storage.setMany(pages);
      journal = { pageKeys: Object.keys(pages), entries };
      await settleJournal();
    },

    removeMany: async keys => {
      await settleJournal();
      for (const batch of chunk(keys, BATCH_KEYS)) {
        await storage.removeMany(batch);
      }
    },
  };
};
