import { monthKeyId, type Month } from '@monthcast/domain';
import { compact } from 'es-toolkit';
import { valueAt } from '../records/column';
import { writeRecords } from '../records/write';
import type { MonthValue } from '../types/records';
import type { SeriesDoc } from '../types/seriesDoc';
import { deleteOfMonths, inTurn, setValues, type Edit } from './edits';
import { nameAuthor, overrideAuthorOf } from './outsideChanges';

/** Sets or clears overrides. One that is cleared takes its note along. */
export const setOverrides = (entries: readonly MonthValue[]): Edit =>
  inTurn([
    setValues('overrides', entries),
    deleteOfMonths(
      'overrideNotes',
      entries.filter(({ value }) => value === null).map(({ month }) => month),
    ),
  ]);

/** Empty if the month has no override, or that has no note. */
export const overrideNoteOf = (doc: SeriesDoc, month: Month): string =>
  valueAt(doc.overrides, month) === null
    ? ''
    : (doc.overrideNotes.find(note => !note.deleted && note.month === month)
        ?.text ?? '');

export const setOverrideNote =
  (month: Month, text: string): Edit =>
  (doc, now) =>
    text === '' || valueAt(doc.overrides, month) === null
      ? deleteOfMonths('overrideNotes', [month])(doc, now)
      : writeRecords(
          doc,
          'overrideNotes',
          [
            {
              id: monthKeyId(month),
              seriesId: doc.series.id,
              month,
              text,
              deleted: false,
            },
          ],
          now,
        );

/** An override's note and, in a shared series, its author. Empty if there is neither. */
export const wordOverride = (doc: SeriesDoc, month: Month): string => {
  const note = overrideNoteOf(doc, month);
  const author = overrideAuthorOf(doc, month);
  const showsAuthor =
    valueAt(doc.overrides, month) !== null &&
    author !== 'unknown' &&
    (author !== null || doc.link?.shared);
  return compact([
    note && `“${note}”`,
    showsAuthor && `By ${author ? nameAuthor(author) : 'you'}`,
  ]).join(' · ');
};
