import { latestAllowedStamp } from '@monthcast/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { Mark, type MonthColumn, type SeriesDoc } from '../types/seriesDoc';
import { changeRecords } from './remark';

const TOMBSTONE_LIFE_MS = 90 * 24 * 60 * 60 * 1000;

const pendingStampsOf = ({ stamps, marks }: MonthColumn): number[] =>
  stamps.filter((_, at) => marks[at] === Mark.pending);

const latestPendingStampOf = weakMapMemoize((doc: SeriesDoc): number =>
  Math.max(
    doc.seriesMark === Mark.pending ? doc.series.updatedAt : 0,
    ...pendingStampsOf(doc.observations),
    ...pendingStampsOf(doc.overrides),
    ...doc.events
      .filter(event => event.mark === Mark.pending)
      .map(event => event.updatedAt),
  ),
);

/** Caps unsent stamps, so that a fast clock cannot outvote later edits. */
export const lowerStamps = (doc: SeriesDoc, serverTime: number): SeriesDoc => {
  const limit = latestAllowedStamp(serverTime);
  return latestPendingStampOf(doc) > limit
    ? changeRecords(
        doc,
        ({ mark, updatedAt }) => mark === Mark.pending && updatedAt > limit,
        { updatedAt: limit },
      )
    : doc;
};

/** Drops events deleted 90 days ago, unless the server has yet to hear. */
export const dropOldTombstones = (doc: SeriesDoc, now: number): SeriesDoc => {
  const events = doc.events.filter(
    ({ deleted, updatedAt, mark }) =>
      !deleted ||
      updatedAt > now - TOMBSTONE_LIFE_MS ||
      (doc.link !== null && mark !== Mark.synced),
  );
  return events.length === doc.events.length ? doc : { ...doc, events };
};
