import { ACCOUNT_KINDS, byKind } from '@monthcast/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { groupBy, isEqual } from 'es-toolkit';
import { emptyAccountDoc, recordsOf } from '../../records/access';
import { combineCopies } from '../../records/copies';
import { mergeDocs } from '../../records/merge';
import type { AccountDoc } from '../../types/accountDoc';
import type { ImportMemory } from '../../types/importMemory';
import type { FieldRecord } from '../../types/records';
import type { SeriesDoc } from '../../types/seriesDoc';
import { displaced } from '../../utils/displaced';
import {
  declinedOffersFormat,
  type DeclinedOffers,
} from './declinedOffersFormat';
import { accountFormat, seriesFormat } from './docFormats';
import type { Format } from './format';
import { importMemoryFormat } from './importMemoryFormat';
import { packFormat, type Arrangement, type Pack } from './packs';
import { preferencesFormat, type Preferences } from './preferencesFormat';
import { syncFormat, type SavedSync } from './syncFormat';

/** What the entries hold, but for the cached forecasts. */
export interface Entries extends Arrangement {
  accounts: readonly AccountDoc[];
  preferences: Preferences;
  declinedOffers: DeclinedOffers;
  importMemories: readonly ImportMemory[];
  sync: SavedSync;
}

/** How a part of them is divided among keys that share a prefix. */
export interface Section<Value> {
  prefix: string;
  format: Format<Value>;
  valuesOf(entries: Entries): readonly Value[];
  /** What follows the prefix in a value's key. */
  idOf(value: Value): string;
  isSame?(one: Value, other: Value): boolean;
  /** For a key that has a second entry, because the first was once unreadable. */
  merge?(first: Value, second: Value): Value;
  entriesOf(values: Value[]): Partial<Entries>;
}

const looseSeries: Section<SeriesDoc> = {
  prefix: 'series:',
  format: seriesFormat,
  valuesOf: entries => entries.loose,
  idOf: doc => doc.series.id,
  merge: combineCopies,
  entriesOf: loose => ({ loose }),
};

const packedSeries: Section<Pack> = {
  prefix: 'pack:',
  format: packFormat,
  valuesOf: entries => entries.packs,
  idOf: pack => pack.id,
  entriesOf: packs => ({ packs }),
};

// An account's records could pass the size of one entry, so they are stored in
// parts, by the first two digits of their ids.
const partIdOf = ({ id }: FieldRecord): string => id.slice(0, 2);

const partsOf = weakMapMemoize((doc: AccountDoc): AccountDoc[] => {
  const parts: Record<string, AccountDoc> = {};
  for (const kind of ACCOUNT_KINDS) {
    for (const record of doc[kind]) {
      const part = (parts[partIdOf(record)] ??= emptyAccountDoc(doc.accountId));
      (part[kind] as FieldRecord[]).push(record);
    }
  }
  return Object.values(parts);
});

const joinParts = (parts: AccountDoc[]) =>
  ({
    accountId: parts[0].accountId,
    ...byKind(ACCOUNT_KINDS, kind =>
      parts.flatMap(part => recordsOf(part, kind)),
    ),
  }) as AccountDoc;

const holderOf = (doc: AccountDoc): string => doc.accountId ?? 'device';

const accounts: Section<AccountDoc> = {
  prefix: 'account:',
  format: accountFormat,
  valuesOf: entries => entries.accounts.flatMap(doc => partsOf(doc)),
  idOf: part => {
    const [first] = ACCOUNT_KINDS.flatMap<FieldRecord>(kind => part[kind]);
    return `${holderOf(part)}:${partIdOf(first)}`;
  },
  isSame: isEqual,
  merge: mergeDocs,
  entriesOf: parts => ({
    accounts: Object.values(groupBy(parts, holderOf)).map(joinParts),
  }),
};

const importMemories: Section<ImportMemory> = {
  prefix: 'import:',
  format: importMemoryFormat,
  valuesOf: entries => entries.importMemories,
  idOf: memory => memory.id,
  entriesOf: memories => ({ importMemories: memories }),
};

const singleEntry = <Name extends 'preferences' | 'declinedOffers' | 'sync'>(
  name: Name,
  format: Format<Entries[Name]>,
): Section<Entries[Name]> => ({
  prefix: name,
  format,
  valuesOf: entries => [entries[name]],
  idOf: () => '',
  entriesOf: ([value]) => (value ? { [name]: value } : {}),
});

export const SECTIONS: Section<unknown>[] = [
  looseSeries,
  packedSeries,
  accounts,
  importMemories,
  singleEntry('preferences', preferencesFormat),
  singleEntry('declinedOffers', declinedOffersFormat),
  singleEntry('sync', syncFormat),
];

/** The values that differ, with undefined for one that is absent. */
export const changesBetween = <Value>(
  oldValues: readonly Value[],
  newValues: readonly Value[],
  { idOf, isSame = Object.is }: Pick<Section<Value>, 'idOf' | 'isSame'>,
) => {
  const byId = (values: Value[]) =>
    new Map(values.map(value => [idOf(value), value]));
  const olds = byId(displaced(oldValues, newValues));
  const news = byId(displaced(newValues, oldValues));
  return [...new Set([...olds.keys(), ...news.keys()])]
    .map(id => ({ id, before: olds.get(id), after: news.get(id) }))
    .filter(({ before, after }) => !(before && after && isSame(before, after)));
};
