import { firstStays, type RecordKind } from '@monthcast/domain';
import { partition } from 'es-toolkit';
import type { HeldRecord } from '../types/records';
import { finderOf, keyOf, putRecords, recordsOf, type Doc } from './access';
import { contentOf, sameContent } from './content';
import { checkLimit, writeRecords } from './write';

/** A record of a backup that the device lacks, or has otherwise. */
export interface Difference {
  kind: RecordKind;
  here: HeldRecord | undefined;
  saved: HeldRecord;
}

/** Which of two differing records stays. */
export type Preference = 'newer' | 'backup';

export const differencesOf = (
  ours: Doc,
  backup: Doc,
  kind: RecordKind,
): Difference[] => {
  const find = finderOf(ours, kind);
  return recordsOf(backup, kind)
    .map(saved => ({ kind, here: find(keyOf(saved)), saved }))
    .filter(
      ({ here, saved }) =>
        !here || !(sameContent(here, saved) || firstStays(kind, here, saved)),
    );
};

export const isNewerInBackup = ({ here, saved }: Difference): boolean =>
  !here || saved.updatedAt > here.updatedAt;

/** An older record is taken as a new edit, or the next sync would undo it. */
export const takeDifferences = <D extends Doc>(
  ours: D,
  backup: D,
  kind: RecordKind,
  { prefer, now }: { prefer: Preference; now: number },
): D => {
  const [newer, older] = partition(
    differencesOf(ours, backup, kind),
    isNewerInBackup,
  );
  const merged = putRecords(
    ours,
    kind,
    newer.map(({ saved }) => saved),
  );
  checkLimit(ours, merged, kind);
  const taken = prefer === 'backup' ? older : [];
  return writeRecords(
    merged,
    kind,
    taken.map(({ saved }) => contentOf(saved)),
    now,
  );
};
