import {
  DEFAULT_HORIZON,
  DEFAULT_SETTINGS,
  mapInSteps,
  mayWrite,
  type RecordKind,
  type Steps,
} from '@monthcast/domain';
import { omit } from 'es-toolkit';
import { isSeriesDoc, kindsOf, type Doc } from '../records/access';
import {
  differencesOf,
  isNewerInBackup,
  type Difference,
} from '../records/differences';
import { stampAfter } from '../records/write';
import type { Backup } from '../services/storage/backupFile';
import type { AccountDoc } from '../types/accountDoc';
import type { SeriesDoc } from '../types/seriesDoc';
import { withFields } from '../utils/withFields';
import { toPortable, toPortableAccount, withoutFutureStamps } from './backup';
import { matchSeries } from './import/matching';
import { withSeriesId } from './link';
import { canEdit, roleOf } from './rights';

/** A document of the device's, and the backup's copy of it. */
export interface Pair<D extends Doc = Doc> {
  ours: D;
  saved: D;
}

export interface Comparison extends Pair {
  /** Records that only the backup has. */
  missingCount: number;
  /** Differing records, by where they were changed last. */
  newerCount: number;
  olderCount: number;
}

interface PlannedRestore {
  saved: SeriesDoc;
  /** Null for a series that the device lacks. */
  comparison: Comparison | null;
  /** The comparison is with this series, which has the name but not the id. */
  namesakeId: string | null;
}

export interface RestorePlan extends Pick<
  Backup,
  'newSeriesTechnique' | 'imports'
> {
  series: PlannedRestore[];
  /** Series left out, because the user may not edit the device's copy. */
  readOnlyCount: number;
  account: Comparison & Pair<AccountDoc>;
}

interface Device {
  docs: readonly SeriesDoc[];
  /** Those that a series of the same name may be merged into. */
  mergeable: readonly SeriesDoc[];
  accountDoc: AccountDoc;
  accountId: string | null;
  now: number;
}

export const writableKindsOf = (doc: Doc): RecordKind[] =>
  kindsOf(doc).filter(kind => !isSeriesDoc(doc) || mayWrite(roleOf(doc), kind));

export const differencesIn = ({ ours, saved }: Pair): Difference[] =>
  writableKindsOf(ours).flatMap(kind => differencesOf(ours, saved, kind));

const compare = <D extends Doc>(pair: Pair<D>): Comparison & Pair<D> => {
  const differences = differencesIn(pair);
  const conflicts = differences.filter(({ here }) => here);
  const newerCount = conflicts.filter(isNewerInBackup).length;
  return {
    ...pair,
    missingCount: differences.length - conflicts.length,
    newerCount,
    olderCount: conflicts.length - newerCount,
  };
};

const DEFAULTS = { ...DEFAULT_SETTINGS, horizon: DEFAULT_HORIZON };

/**
 * Lines up two series that share only their name. The device's is newer for
 * having been imported again, but unless it was tuned its settings are not.
 */
export const pairNamesakes = ({
  ours,
  saved,
}: Pair<SeriesDoc>): Pair<SeriesDoc> => {
  const { id, name, unit, startMonth } = ours.series;
  const untuned = withFields(ours.series, DEFAULTS) === ours.series;
  const series = {
    ...omit(saved.series, ['unsent']),
    name,
    startMonth,
    unit: unit || saved.series.unit,
    ...(untuned && {
      updatedAt: stampAfter(ours.series, saved.series.updatedAt),
    }),
  };
  return { ours, saved: withSeriesId({ ...saved, series }, id) };
};

/** Each of the device's series goes to the one that agrees with it best. */
function* findNamesakes(
  strangers: readonly SeriesDoc[],
  candidates: readonly SeriesDoc[],
): Steps<Map<SeriesDoc, SeriesDoc>> {
  const matches = yield* matchSeries(
    strangers.map(({ observations, series }) => ({
      ...observations,
      ...series,
    })),
    candidates,
  );
  return new Map(
    matches.flatMap((match, at) =>
      match && !match.unitsClash ? [[strangers[at], match.doc]] : [],
    ),
  );
}

/** Compares a backup with the device. It changes nothing. */
export function* planRestore(
  backup: Backup,
  { docs, mergeable, accountDoc, accountId, now }: Device,
): Steps<RestorePlan> {
  const held = new Map(docs.map(doc => [doc.series.id, doc]));
  const savedIds = new Set(backup.series.map(doc => doc.series.id));
  const restorable = yield* mapInSteps(
    backup.series.filter(doc =>
      canEdit(held.get(doc.series.id) ?? doc, accountId),
    ),
    doc => withoutFutureStamps(toPortable(doc), now),
  );
  const namesakes = yield* findNamesakes(
    restorable.filter(doc => !held.has(doc.series.id)),
    mergeable.filter(
      doc => roleOf(doc) === 'owner' && !savedIds.has(doc.series.id),
    ),
  );
  const series = yield* mapInSteps(restorable, (saved): PlannedRestore => {
    const ours = held.get(saved.series.id);
    const namesake = namesakes.get(saved);
    const pair = namesake
      ? pairNamesakes({ ours: namesake, saved })
      : ours && !ours.series.deleted && { ours, saved };
    return {
      saved,
      comparison: pair ? compare(pair) : null,
      namesakeId: namesake?.series.id ?? null,
    };
  });
  return {
    newSeriesTechnique: backup.newSeriesTechnique,
    imports: backup.imports,
    series,
    readOnlyCount: backup.series.length - series.length,
    account: compare({
      ours: accountDoc,
      saved: withoutFutureStamps(toPortableAccount(backup.account), now),
    }),
  };
}
