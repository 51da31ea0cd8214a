import type { RecordKind } from '@monthcast/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { Mark, type HeldRecord } from '../types/records';
import {
  heldOf,
  kindsOf,
  layoutOf,
  overKinds,
  putRecords,
  recordsOf,
  type Doc,
} from './access';

/** Counts of a document's records, and their latest stamps. */
export const tallyOf = weakMapMemoize((doc: Doc) => {
  const tally = {
    total: 0,
    live: 0,
    pending: 0,
    refused: 0,
    latestStamp: 0,
    latestPendingStamp: 0,
  };
  const count = (stamp: number, mark: Mark, live: boolean) => {
    tally.total++;
    tally.live += Number(live);
    tally.refused += Number(mark === Mark.refused);
    tally.latestStamp = Math.max(tally.latestStamp, stamp);
    if (mark === Mark.pending) {
      tally.pending++;
      tally.latestPendingStamp = Math.max(tally.latestPendingStamp, stamp);
    }
  };
  kindsOf(doc).forEach(kind => layoutOf(kind).scan(heldOf(doc, kind), count));
  return tally;
});

/** The records that the server is not known to have. */
export const unsentCountOf = (doc: Doc): number =>
  tallyOf(doc).pending + tallyOf(doc).refused;

/** Changes the stamp or the mark of each record that `matches`. */
export const changeRecords = <D extends Doc>(
  doc: D,
  matches: (record: HeldRecord, kind: RecordKind) => boolean,
  changes: Partial<Pick<HeldRecord, 'updatedAt' | 'mark'>>,
): D =>
  overKinds(doc, (changed, kind) =>
    putRecords(
      changed,
      kind,
      recordsOf(doc, kind)
        .filter(record => matches(record, kind))
        .map(record => ({ ...record, ...changes })),
    ),
  );

export const queueAll = <D extends Doc>(doc: D): D =>
  changeRecords(doc, ({ mark }) => mark !== Mark.pending, {
    mark: Mark.pending,
  });

export const queueRefused = <D extends Doc>(doc: D): D =>
  tallyOf(doc).refused === 0
    ? doc
    : changeRecords(doc, ({ mark }) => mark === Mark.refused, {
        mark: Mark.pending,
      });

export const refusePending = <D extends Doc>(doc: D): D =>
  changeRecords(doc, ({ mark }) => mark === Mark.pending, {
    mark: Mark.refused,
  });
