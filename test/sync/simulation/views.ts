import { monthsFrom } from '@monthcast/domain';

// A view is a series as its user sees it: a plain value for each key. Whatever
// is cleared, deleted or was never entered has no entry, and reads as null.

export const NAME = 'name';
const KINDS = ['series', 'observations', 'overrides', 'events'];

export const keyOf = (kind, { id, month }) =>
  kind === 'series' ? NAME : `${kind} ${kind === 'events' ? id : month}`;

const valueOf = record =>
  record.deleted
    ? null
    : (record.name ?? record.label ?? record.value ?? record.override ?? null);

/** From a series and its lists of records, as a pull brings them. */
export const viewOfRecords = records =>
  Object.fromEntries(
    KINDS.flatMap(kind =>
      [records[kind]]
        .flat()
        .map(record => [keyOf(kind, record), valueOf(record)]),
    ).filter(([, value]) => value !== null),
  );

const recordsOf = ({ start, values }) =>
  monthsFrom(start, values.length).map((month, at) => ({
    month,
    value: values[at],
  }));

export const viewOfDoc = doc =>
  doc
    ? viewOfRecords({
        ...doc,
        observations: recordsOf(doc.observations),
        overrides: recordsOf(doc.overrides),
      })
    : {};

/** Each record of a push, with its result once the server has answered. */
export const pushedRecords = ({ body, reply }) =>
  KINDS.flatMap(kind =>
    body[kind].map((record, at) => ({
      seriesId: record.seriesId ?? record.id,
      key: keyOf(kind, record),
      value: valueOf(record),
      result: reply?.body[kind][at],
    })),
  );

/** The server compared it with its own copy, and kept the later. */
export const wasJudged = ({ status }) =>
  status === 'applied' || status === 'stale';
