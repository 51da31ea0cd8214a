import {
  ACCOUNT_KINDS,
  addMonths,
  isAccountKind,
  KIND_RULES,
  RECORD_KINDS,
  SERIES_KINDS,
} from '@monthcast/domain';
import {
  difference,
  isPlainObject,
  mapValues,
  memoize,
  pick,
} from 'es-toolkit';
import { selectAccountDoc } from '../../../app/src/store/selectors/ownership';
import { Mark } from '../../../app/src/types/records';

// A view has a document's records by key, each as its `values` and whether it
// is `synced`. It has no stamps. A document is a series, or the account's own.

export const ACCOUNT_DOC = 'account';
/** The key of a series' own record. */
export const SERIES = 'series';

export const isMonthly = kind => KIND_RULES[kind].layout === 'months';

export const keyOf = (kind, { id, month }) =>
  kind === SERIES ? SERIES : `${kind} ${isMonthly(kind) ? month : id}`;

export const kindOf = key => key.split(' ')[0];

const fieldNamesOf = memoize(kind =>
  difference(Object.keys(KIND_RULES[kind].schema.shape), [
    'id',
    'seriesId',
    'updatedAt',
    'ownerId',
    'shareCode',
  ]),
);

/** Equal objects become one, so that the oracles can compare any values with `===`. */
export const interned = memoize(object => object, {
  getCacheKey: object => JSON.stringify(object, Object.keys(object).sort()),
});

const fieldsIn = (kind, record) =>
  mapValues(pick(record, fieldNamesOf(kind)), value =>
    isPlainObject(value) || Array.isArray(value) ? interned(value) : value,
  );

/** A record of a push or a pull. */
export const readWire = (kind, record) => ({
  docId: isAccountKind(kind) ? ACCOUNT_DOC : (record.seriesId ?? record.id),
  key: keyOf(kind, record),
  values: isMonthly(kind)
    ? { value: record[KIND_RULES[kind].valueField] }
    : fieldsIn(kind, record),
});

/** Of a push's body, a pulled series or a pull's `accountRecords`. */
export const recordsIn = lists =>
  RECORD_KINDS.flatMap(kind =>
    [lists[kind] ?? []].flat().map(record => readWire(kind, record)),
  );

/** Each record of a push that was served, with its result. */
export const pushedRecords = ({ body, reply }) => {
  const results = RECORD_KINDS.flatMap(kind => reply.body[kind]);
  return recordsIn(body).map((one, at) => ({ ...one, result: results[at] }));
};

/** The server compared it with its own copy, and kept the later. */
export const wasJudged = ({ status }) =>
  status === 'applied' || status === 'stale';

/** A cell that nobody typed has no stamp, and is no record. */
const typedMonthsOf = ({ start, values, stamps, marks }) =>
  values.flatMap((value, at) =>
    stamps[at] ? { month: addMonths(start, at), value, mark: marks[at] } : [],
  );

const entriesOf = (doc, kind) =>
  (isMonthly(kind) ? typedMonthsOf(doc[kind]) : [doc[kind]].flat()).map(
    record => [
      keyOf(kind, record),
      {
        values: isMonthly(kind)
          ? { value: record.value }
          : fieldsIn(kind, record),
        synced: record.mark === Mark.synced,
      },
    ],
  );

const viewOf = memoize(
  doc =>
    Object.fromEntries(
      (doc.series ? SERIES_KINDS : ACCOUNT_KINDS).flatMap(kind =>
        entriesOf(doc, kind),
      ),
    ),
  { cache: new WeakMap() },
);

/** By id, all that the phone does not call another account's, even if deleted. */
export const viewsOn = phone =>
  Object.fromEntries([
    [ACCOUNT_DOC, viewOf(phone.select(selectAccountDoc))],
    ...phone
      .rows()
      .filter(doc => !phone.badges(doc.series.id).includes('otherAccount'))
      .map(doc => [doc.series.id, viewOf(doc)]),
  ]);
