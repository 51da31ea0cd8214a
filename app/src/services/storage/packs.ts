import { CHILD_KINDS } from '@monthcast/domain';
import { chunk, compact, partition, sumBy } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { combineCopies } from '../../records/copies';
import { mergeDocs } from '../../records/merge';
import type { SeriesDoc } from '../../types/seriesDoc';
import { seriesFormat } from './docFormats';
import { versionedFormat, type UnreadableReason } from './format';

// Most of the cost of reading thousands of series is in the number of keys, so
// they are stored in packs. An edited series is stored loose, under its own
// key, until enough of its pack has changed to be worth writing again.

const PACK_SIZE = 32;
const MOST_LOOSE_IN_A_PACK = 4;
/** Keeps a pack far below the size that Android can read back. */
const LARGEST_PACKED_BYTES = 15_000;
const MOST_BYTES = { month: 40, savedForecast: 150, other: 600 };

const itemSchema = z.object({ version: z.int(), data: z.unknown() });

export interface Pack {
  id: string;
  docs: SeriesDoc[];
  /** Series that could not be read. They are written back as they were. */
  unreadable: { item: z.infer<typeof itemSchema>; reason: UnreadableReason }[];
}

export interface Arrangement {
  packs: readonly Pack[];
  loose: readonly SeriesDoc[];
}

export const packFormat = versionedFormat<Pack>(
  z
    .object({ id: z.string(), items: z.array(itemSchema) })
    .transform(({ id, items }) => {
      const pack: Pack = { id, docs: [], unreadable: [] };
      for (const item of items) {
        const decoded = seriesFormat.fromData(item.data, item.version);
        if (decoded.ok) {
          pack.docs.push(decoded.value);
        } else {
          pack.unreadable.push({ item, reason: decoded.reason });
        }
      }
      return pack;
    }),
  {
    toData: ({ id, docs, unreadable }) => {
      const { version, toData } = seriesFormat;
      const items = docs.map(doc => ({ version, data: toData(doc) }));
      return { id, items: [...items, ...unreadable.map(({ item }) => item)] };
    },
  },
);

const isSmall = (doc: SeriesDoc): boolean =>
  doc.otherCopies.length === 0 &&
  !doc.link?.changes?.length &&
  sumBy(CHILD_KINDS, kind => {
    const held = doc[kind];
    return Array.isArray(held)
      ? held.length *
          MOST_BYTES[kind === 'savedForecasts' ? 'savedForecast' : 'other']
      : held.values.length * MOST_BYTES.month;
  }) <= LARGEST_PACKED_BYTES;

/** Whether the older copy has nothing to add, so that it may stay stored. */
const supersedes = (doc: SeriesDoc, older: SeriesDoc): boolean =>
  (!older.link || older.link.accountId === doc.link?.accountId) &&
  mergeDocs(doc, older) === doc;

/** Every series once, with its copies merged. */
export const seriesIn = ({ packs, loose }: Arrangement): SeriesDoc[] => {
  const docs = new Map<string, SeriesDoc>();
  for (const copy of loose.concat(...packs.map(pack => pack.docs))) {
    const doc = docs.get(copy.series.id);
    if (!doc || !supersedes(doc, copy)) {
      docs.set(copy.series.id, doc ? combineCopies(doc, copy) : copy);
    }
  }
  return [...docs.values()];
};

/** The series that have changed, with undefined for one that is gone. */
type Changes = readonly { id: string; after: SeriesDoc | undefined }[];

/** How to store the changes, rewriting as little as it can. */
const arrange = (
  changes: Changes,
  stored: Arrangement,
  packIdsOf: (seriesId: string) => string[],
): Arrangement => {
  const news = new Map([
    ...stored.loose.map(doc => [doc.series.id, doc] as const),
    ...changes.map(({ id, after }) => [id, after] as const),
  ]);
  const unplaced = new Map(news);
  const touchedIds = new Set([...news.keys()].flatMap(packIdsOf));
  const storedLoose = new Set(stored.loose);
  const packs: Pack[] = [];
  const loose: SeriesDoc[] = [];
  const smallOf = (candidates: SeriesDoc[]): SeriesDoc[] => {
    const [small, large] = partition(candidates, isSmall);
    loose.push(...large);
    return small;
  };

  for (const pack of stored.packs) {
    if (!touchedIds.has(pack.id)) {
      packs.push(pack);
      continue;
    }
    const members = pack.docs.map(doc =>
      news.has(doc.series.id) ? unplaced.get(doc.series.id) : doc,
    );
    pack.docs.forEach(({ series }) => unplaced.delete(series.id));
    const changed = members.filter((doc, at) => doc !== pack.docs[at]);
    const mayStay =
      changed.length <= MOST_LOOSE_IN_A_PACK &&
      members.every(
        (doc, at) =>
          doc === pack.docs[at] ||
          (doc && (storedLoose.has(doc) || supersedes(doc, pack.docs[at]))),
      );
    if (mayStay) {
      packs.push(pack);
      loose.push(...compact(changed));
    } else {
      packs.push({ ...pack, docs: smallOf(compact(members)) });
    }
  }
  for (const members of chunk(
    smallOf(compact([...unplaced.values()])),
    PACK_SIZE,
  )) {
    if (members.length === PACK_SIZE) {
      packs.push({ id: uuid(), docs: members, unreadable: [] });
    } else {
      loose.push(...members);
    }
  }
  return {
    packs: packs.filter(pack => pack.docs.length + pack.unreadable.length > 0),
    loose,
  };
};

/** Gives `arrange` with an index of the packs that each series has been in. */
export const createArranger = () => {
  const packIds = new Map<string, string[]>();
  const packIdsOf = (seriesId: string) => packIds.get(seriesId) ?? [];
  const indexedIds = new Set<string>();
  return (changes: Changes, stored: Arrangement): Arrangement => {
    // A pack never gains a series, so it is indexed once.
    for (const pack of stored.packs.filter(({ id }) => !indexedIds.has(id))) {
      indexedIds.add(pack.id);
      for (const { series } of pack.docs) {
        packIds.set(series.id, [...packIdsOf(series.id), pack.id]);
      }
    }
    return changes.length > 0 ? arrange(changes, stored, packIdsOf) : stored;
  };
};
