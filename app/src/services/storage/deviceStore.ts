import { chunk, noop, omit } from 'es-toolkit';
import pLimit from 'p-limit';
import type { CachedForecast } from '../../types/cachedForecast';
import type { SeriesDoc } from '../../types/seriesDoc';
import type { KeyValueStorage } from '../types';
import {
  changesBetween,
  SECTIONS,
  type Entries,
  type Section,
} from './entries';
import { forecastFormat } from './forecastFormat';
import type { Decoded, Format, UnreadableReason } from './format';
import {
  emptyJournal,
  readJournal,
  writeAtomically,
  writeTexts,
  type Change,
} from './journal';
import { createArranger, seriesIn, type Arrangement } from './packs';

const FORECAST_PREFIX = 'forecast:';
/** Follows the key of an entry that stands in for an unreadable one. */
const ASIDE = '+';
const READ_KEYS = 100;
/** The next batch is fetched while one is decoded. */
const READS_AT_ONCE = 2;

/** All that a device stores, but for its cached forecasts. */
export interface Contents extends Omit<Entries, keyof Arrangement> {
  series: readonly SeriesDoc[];
}

export interface Opened {
  contents: Contents;
  /** One reason for each entry that could not be read. */
  unreadable: UnreadableReason[];
}

const changedSeries = (before: readonly SeriesDoc[], { series }: Contents) =>
  changesBetween(before, series, { idOf: doc => doc.series.id });

export type DeviceStore = ReturnType<typeof createDeviceStore>;

/**
 * All of a device's storage. A save is atomic at any size, and an entry that
 * could not be read is never overwritten or removed.
 */
export const createDeviceStore = (storage: KeyValueStorage) => {
  const inTurn = pLimit(1);
  const arrange = createArranger();
  let journal = emptyJournal();
  let keysAtOpen: string[] = [];
  const unreadableKeys = new Map<string, UnreadableReason>();
  /** By key, the further readable entries that its next write replaces. */
  const spareEntries = new Map<string, Change[]>();
  /** What a restart would find; null until the store is open. */
  let stored: (Contents & Entries) | null = null;
  let waitingSave: Promise<void> | null = null;

  // One bad entry fails its whole batch, so the others are then read singly.
  const readTexts = (keys: string[]): Promise<(string | null)[]> =>
    storage.getMany(keys).then(
      found => keys.map(key => journal.texts[key] ?? found[key]),
      async () =>
        keys.length === 1
          ? [null]
          : (await Promise.all(keys.map(key => readTexts([key])))).flat(),
    );

  const readEntries = async <Value>(
    prefix: string,
    format: Format<Value>,
  ): Promise<[key: string, Decoded<Value>][]> => {
    const keys = keysAtOpen.filter(key => key.startsWith(prefix)).sort();
    const batches = await pLimit(READS_AT_ONCE).map(
      chunk(keys, READ_KEYS),
      async batch => (await readTexts(batch)).map(format.decode),
    );
    return batches.flat().map((decoded, at) => [keys[at], decoded]);
  };

  const readSection = async <Value>(section: Section<Value>) => {
    const { prefix, format, merge, entriesOf } = section;
    const values = new Map<string, Value>();
    for (const [key, decoded] of await readEntries(prefix, format)) {
      const [mainKey] = key.split(ASIDE);
      const first = values.get(mainKey);
      if (!decoded.ok) {
        unreadableKeys.set(key, decoded.reason);
      } else if (first) {
        values.set(mainKey, merge?.(first, decoded.value) ?? first);
        spareEntries.set(mainKey, [
          ...(spareEntries.get(mainKey) ?? []),
          {
            key,
            before: () => format.encode(decoded.value),
            after: () => null,
          },
        ]);
      } else {
        values.set(mainKey, decoded.value);
      }
    }
    return entriesOf([...values.values()]);
  };

  const writableKey = (key: string): string =>
    unreadableKeys.has(key) ? writableKey(key + ASIDE) : key;

  const write = async (old: Entries, current: Contents & Entries) => {
    const puts: Change[] = [];
    const removals: Change[] = [];
    const keys: string[] = [];
    for (const section of SECTIONS) {
      const textOf = (value: unknown) => () =>
        value === undefined ? null : section.format.encode(value);
      const { prefix, valuesOf } = section;
      const changes = changesBetween(valuesOf(old), valuesOf(current), section);
      for (const { id, before, after } of changes) {
        const key = prefix + id;
        keys.push(key);
        removals.push(...(spareEntries.get(key) ?? []));
        (after === undefined ? removals : puts).push({
          key: writableKey(key),
          before: textOf(before),
          after: textOf(after),
        });
      }
    }
    await writeAtomically(storage, journal, { puts, removals });
    keys.forEach(key => spareEntries.delete(key));
    stored = current;
  };

  return {
    /**
     * Reads everything, as it was before any write that did not finish, and
     * migrates it to the current formats.
     */
    open: (defaults: Contents): Promise<Opened> =>
      inTurn(async () => {
        const keys = await storage.getAllKeys();
        journal = await readJournal(storage, keys);
        keysAtOpen = [
          ...new Set([...keys, ...Object.keys(journal.texts)]),
        ].filter(key => journal.texts[key] !== null);
        const parts = await Promise.all(SECTIONS.map(readSection));
        const entries: Entries = Object.assign({ ...defaults }, ...parts);
        const contents = {
          ...omit(entries, ['loose', 'packs']),
          series: seriesIn(entries),
        };
        stored = { ...entries, ...contents };
        // Only packs can be due, so a full disk need not stop the app.
        const packed = {
          ...contents,
          ...arrange(changedSeries([], contents), entries),
        };
        await write(entries, packed).catch(noop);
        const unreadable = [
          ...unreadableKeys.values(),
          ...entries.packs.flatMap(pack =>
            pack.unreadable.map(({ reason }) => reason),
          ),
        ];
        return { contents, unreadable };
      }),

    /**
     * Stores what differs from the last save that succeeded, so it covers a
     * failed one. Calls that wait for the same turn share one write.
     */
    save: (read: () => Contents): Promise<void> =>
      (waitingSave ??= inTurn(() => {
        waitingSave = null;
        if (!stored) {
          throw new Error('The device store is not open.');
        }
        const contents = read();
        const arranged = arrange(
          changedSeries(stored.series, contents),
          stored,
        );
        return write(stored, { ...arranged, ...contents });
      })),

    /** One that cannot be read is left out, and may be overwritten. */
    readForecasts: async (): Promise<CachedForecast[]> =>
      (await readEntries(FORECAST_PREFIX, forecastFormat)).flatMap(
        ([, decoded]) => (decoded.ok ? decoded.value : []),
      ),

    /** Null removes one. One that is not stored is computed again at the next start. */
    writeForecasts: (
      forecasts: [seriesId: string, CachedForecast | null][],
    ): Promise<void> => {
      const entries = forecasts.map(([seriesId, forecast]) => [
        FORECAST_PREFIX + seriesId,
        forecast && forecastFormat.encode(forecast),
      ]);
      return inTurn(() =>
        writeTexts(storage, Object.fromEntries(entries)).catch(noop),
      );
    },
  };
};
