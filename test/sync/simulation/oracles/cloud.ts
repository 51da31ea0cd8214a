import assert from 'node:assert/strict';
import { mapValues } from 'es-toolkit';
import {
  ACCOUNT_DOC,
  kindOf,
  pushedRecords,
  readWire,
  recordsIn,
  SERIES,
  wasJudged,
} from '../views';
import { differingIn } from './fairness';
import {
  capped,
  CLOCK_LEAD_MS,
  fieldAfter,
  follows,
  isDeleted,
  timeAfter,
  valuesOf,
  wordVersion,
} from './versions';

/**
 * Knows which version of each record the server must hold, and judges each push
 * and pull by that. A reply's `news` is what it tells of each document.
 */
export const createCloudOracle = (clock, count) => {
  const docs = new Map();
  const docOf = (accountId, docId) => {
    const id = docId === ACCOUNT_DOC ? accountId : docId;
    if (!docs.has(id)) {
      docs.set(id, { records: {}, purged: new Set() });
    }
    return docs.get(id);
  };

  const overwrite = (key, stored, sent, pulledAt) => {
    const story = `${key}: ${wordVersion(sent)} replaced ${wordVersion(stored)}`;
    assert(sent.latest > stored.earliest, `An earlier edit won, in ${story}.`);
    const unseen = differingIn(sent, stored).filter(
      name => !follows(sent.fields[name], stored.fields[name]),
    );
    if (unseen.some(name => follows(stored.fields[name], sent.fields[name]))) {
      const inWindow = stored.arrivedAt > pulledAt;
      assert(
        inWindow || sent.restored || isDeleted(sent),
        `A field went back, in ${story}.`,
      );
      count('excused: fields undone by a whole record');
    }
    return mapValues(sent.fields, (field, name) =>
      follows(field, stored.fields[name])
        ? field
        : fieldAfter(field.value, field, stored.fields[name]),
    );
  };

  const judge = ({ records }, { key, result }, sent, pulledAt) => {
    const stored = records[key];
    if (result.status === 'stale') {
      const { values } = readWire(kindOf(key), result.record);
      assert.deepEqual(values, valuesOf(stored));
      assert(
        sent.earliest <= stored.latest,
        `A later edit was refused, in ${key}: ${wordVersion(sent)} lost to ${wordVersion(stored)}.`,
      );
      return;
    }
    count(`stored: ${kindOf(key)}`);
    records[key] = {
      ...sent,
      ...timeAfter(stored, sent),
      fields: stored ? overwrite(key, stored, sent, pulledAt) : sent.fields,
      changed: [],
      synced: true,
      arrivedAt: clock.now(),
    };
  };

  const newsOfPulled = (accountId, docId, pulled) => {
    const { records, purged } = docOf(accountId, docId);
    const versions = {};
    for (const { key, values } of recordsIn(pulled)) {
      assert.deepEqual(values, valuesOf(records[key]));
      versions[key] = records[key];
    }
    const whole = pulled.whole && !pulled.series?.deleted;
    if (whole) {
      assert.deepEqual(
        Object.keys(versions).sort(),
        Object.keys(records).sort(),
      );
    }
    const { role = 'owner' } = pulled;
    return { docId, versions, role, whole, purged: new Set(purged) };
  };

  return {
    valuesIn: (accountId, docId) =>
      mapValues(docOf(accountId, docId).records, valuesOf),

    pushed: call => {
      const news = {};
      pushedRecords(call).forEach((record, at) => {
        const { docId, key, result } = record;
        const doc = docOf(call.accountId, docId);
        const told = (news[docId] ??= { docId, versions: {} });
        count(`results: ${result.status}`);
        if (wasJudged(result)) {
          const sent = capped(call.versions[at], clock.now() + CLOCK_LEAD_MS);
          judge(doc, record, sent, call.pulledAt);
          told.versions[key] = doc.records[key];
        } else if (result.status === 'gone') {
          Object.assign(told, { ended: true, tombstone: doc.records[SERIES] });
        }
        told.taken ||= key === SERIES && result.status === 'forbidden';
      });
      return Object.values(news);
    },

    pulled: ({ accountId, reply }) => {
      const { changes, removed, accountRecords } = reply.body;
      return [
        ...changes.map(one => newsOfPulled(accountId, one.series.id, one)),
        ...removed.map(({ seriesId: docId }) => ({
          docId,
          versions: {},
          ended: true,
        })),
        ...(accountRecords
          ? [newsOfPulled(accountId, ACCOUNT_DOC, accountRecords)]
          : []),
      ];
    },

    /** Every tombstone has outlived its 90 days. */
    purge: () => {
      for (const [id, { records, purged }] of docs) {
        for (const key of Object.keys(records)) {
          if (isDeleted(records[key])) {
            purged.add(key);
            delete records[key];
          }
        }
        if (purged.has(SERIES)) {
          docs.delete(id);
        }
      }
    },
  };
};
