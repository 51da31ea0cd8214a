import { chunk } from 'es-toolkit';
import { z } from 'zod';
import type { KeyValueStorage } from '../types';
import { versionedFormat } from './format';

// A write that takes several calls stores, with each call, a page of what its
// keys held before. Removing the pages commits it. For as long as they exist,
// they have the keys' true values.

// SQLite on older Android takes at most 999 keys in a statement, and Android
// cannot read back a value of over 2 MB. A character is at most 3 bytes.
const BATCH_KEYS = 500;
const PAGE_CHARACTERS = 500_000;
/** These two bound the text that a write has in memory at a time. */
const FEW_KEYS = 50;
const BATCH_CHARACTERS = 2_000_000;
const PAGE_PREFIX = 'journal:';

/** Null stands for a key that is absent. */
type Texts = Record<string, string | null>;

interface Journal {
  pageKeys: string[];
  texts: Texts;
}

/** The texts are made only when they are needed. */
export interface Change {
  key: string;
  before: () => string | null;
  after: () => string | null;
}

const pageFormat = versionedFormat(z.record(z.string(), z.string().nullable()));

export const emptyJournal = (): Journal => ({ pageKeys: [], texts: {} });

/** What a write that did not finish has left among these keys. */
export const readJournal = async (
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<Journal> => {
  const pageKeys = keys.filter(key => key.startsWith(PAGE_PREFIX));
  const pages = pageKeys.length > 0 ? await storage.getMany(pageKeys) : {};
  const texts = Object.values(pages).map(text => {
    const page = pageFormat.decode(text);
    return page.ok ? page.value : {};
  });
  return { pageKeys, texts: Object.assign({}, ...texts) };
};

/** Sets and removes keys, a batch at a time. */
export const writeTexts = async (
  storage: KeyValueStorage,
  texts: Texts,
): Promise<void> => {
  for (const batch of chunk(Object.entries(texts), BATCH_KEYS)) {
    const puts = batch.filter(
      (entry): entry is [string, string] => entry[1] !== null,
    );
    if (puts.length > 0) {
      await storage.setMany(Object.fromEntries(puts));
    }
    if (puts.length < batch.length) {
      await storage.removeMany(
        batch.flatMap(([key, text]) => (text === null ? key : [])),
      );
    }
  }
};

const commit = async (storage: KeyValueStorage, journal: Journal) => {
  await storage.removeMany(journal.pageKeys);
  Object.assign(journal, emptyJournal());
};

function* inBatches(changes: readonly Change[]) {
  const newBatch = () => ({
    page: {} as Texts,
    texts: {} as Texts,
    // One key of each call is the page's.
    keyCount: 1,
    pageSize: 0,
    size: 0,
  });
  let batch = newBatch();
  for (const change of changes) {
    const [before, after] = [change.before(), change.after()];
    if (
      batch.keyCount === BATCH_KEYS ||
      batch.size > BATCH_CHARACTERS ||
      batch.pageSize + (before?.length ?? 0) > PAGE_CHARACTERS
    ) {
      yield batch;
      batch = newBatch();
    }
    batch.page[change.key] = before;
    batch.texts[change.key] = after;
    batch.keyCount++;
    batch.pageSize += before?.length ?? 0;
    batch.size += after?.length ?? 0;
  }
  yield batch;
}

/**
 * Makes all of the changes or none. After a failure `journal` holds what must
 * be put back, which the next write does first.
 */
export const writeAtomically = async (
  storage: KeyValueStorage,
  journal: Journal,
  { puts, removals }: { puts: Change[]; removals: Change[] },
): Promise<void> => {
  const changes = [...removals, ...puts];
  if (changes.length === 0) {
    return;
  }
  if (journal.pageKeys.length > 0) {
    await writeTexts(storage, journal.texts);
    await commit(storage, journal);
  }
  const takesOneCall =
    changes.length <= FEW_KEYS && (puts.length === 0 || removals.length === 0);
  if (takesOneCall) {
    const entries = changes.map(({ key, after }) => [key, after()]);
    await writeTexts(storage, Object.fromEntries(entries));
    return;
  }
  for (const { page, texts } of inBatches(changes)) {
    const pageKey = PAGE_PREFIX + journal.pageKeys.length;
    journal.pageKeys.push(pageKey);
    Object.assign(journal.texts, page);
    await writeTexts(storage, { [pageKey]: pageFormat.encode(page), ...texts });
  }
  await commit(storage, journal);
};
