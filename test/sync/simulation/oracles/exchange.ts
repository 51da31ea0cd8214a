import assert from 'node:assert/strict';
import { mapValues, omitBy } from 'es-toolkit';
import { PULL } from '../../support/relay';
import { ACCOUNT_DOC, recordsIn, SERIES } from '../views';
import { afterMeeting, isFairEnd } from './fairness';
import { mayWrite } from './ledger';
import { movedToId } from './moves';
import {
  capped,
  fieldAfter,
  isDeleted,
  timeAfter,
  valuesOf,
  wordVersion,
} from './versions';

// Holds a device's pushes, and what it makes of each reply, to its ledger.

/** Gives the version that each record of a push carries. */
export const sent = (ledger, { accountId, body }) =>
  recordsIn(body).map(({ docId, key, values }) => {
    const copy = ledger.find(accountId, docId);
    assert(copy, 'A series was sent under an account that it is not of.');
    assert.deepEqual({ [key]: values }, { [key]: valuesOf(copy.records[key]) });
    ledger.put({ ...copy, exchanged: true });
    ledger.traffic.push({ direction: 'pushed', docId });
    return copy.records[key];
  });

const checkRemoval = (copy, { versions, ended, tombstone }, cap) => {
  const own = capped(copy.records[SERIES], cap);
  assert(!copy.restored || isDeleted(own), 'A restored series was removed.');
  const theirs = (ended ? tombstone : undefined) ?? versions[SERIES];
  const deleted = theirs !== undefined && isDeleted(theirs);
  assert(ended || deleted, 'A series vanished.');
  if (deleted && copy.role === 'owner' && !isDeleted(own)) {
    assert(
      isFairEnd(own, theirs, true),
      `A deletion beat a later edit: ${wordVersion(own)} met ${wordVersion(theirs)}.`,
    );
  }
};

/** What whole lists lack was purged, and goes, or was lost, and is sent again. */
const settleAbsent = (copy, { versions, purged }) =>
  mapValues(
    omitBy(copy.records, (_version, key) => key in versions),
    (own, key) =>
      !mayWrite(copy, key) || (own.synced && purged.has(key))
        ? undefined
        : { ...own, synced: false },
  );

/** A restore is later than the deletion that it finds. */
const outliving = (own, tombstone) => ({
  ...own,
  ...timeAfter(tombstone, own),
  fields: mapValues(own.fields, (field, name) =>
    fieldAfter(field.value, field, tombstone.fields[name]),
  ),
  synced: false,
});

const merge = (ledger, copy, news, shown, call) => {
  // Only a pull is sure to lower stamps before it is merged.
  const cap = call.route === PULL ? call.cap : Infinity;
  const merged = mapValues(news.versions, (theirs, key) => {
    if (!copy.records[key] || !mayWrite(copy, key)) {
      return theirs;
    }
    const own = capped(copy.records[key], cap);
    const restores = key === SERIES && copy.restored && !isDeleted(own);
    return restores && isDeleted(theirs)
      ? outliving(own, theirs)
      : afterMeeting(key, own, theirs, shown[key]);
  });
  if (news.ended && copy.restored) {
    // After a purge, it is stamped anew at the sync that finds it gone.
    const own = copy.records[SERIES];
    merged[SERIES] = { ...own, latest: Math.max(own.latest, call.cap) };
  }
  const stored = news.versions[SERIES];
  const accepted = stored !== undefined && !isDeleted(stored);
  ledger.put(
    { ...copy, restored: copy.restored && !accepted },
    { ...(news.whole && settleAbsent(copy, news)), ...merged },
  );
};

/** The copy that a reply is about, as it stands once the reply has named a role. */
const copyFor = (ledger, { docId, role }, { accountId }) => {
  const own = ledger.find(accountId, docId);
  const isUnclaimed = docId !== ACCOUNT_DOC && ledger.find(null, docId);
  return role && !isUnclaimed
    ? { ...(own ?? ledger.blank(docId)), role, exchanged: true }
    : own;
};

/** From now on, the device may have lowered any unsent stamp to the cap. */
const allowLowering = (ledger, { accountId, cap }) => {
  const isAbove = version => version.earliest > cap;
  for (const copy of ledger.copies) {
    if (
      copy.holder === accountId &&
      Object.values(copy.records).some(isAbove)
    ) {
      ledger.put(
        copy,
        mapValues(copy.records, version =>
          isAbove(version) ? { ...version, earliest: cap } : version,
        ),
      );
    }
  }
};

export const received = (ledger, call, count) => {
  const views = ledger.shown();
  for (const news of call.news) {
    const { docId, versions } = news;
    const copy = copyFor(ledger, news, call);
    if (call.route === PULL) {
      ledger.traffic.push({ direction: 'pulled', docId });
    }
    if (!copy) {
      continue;
    }
    if (views[docId]) {
      merge(ledger, copy, news, views[docId], call);
    } else if (!copy.records[SERIES]) {
      assert(
        isDeleted(versions[SERIES]) || !news.whole,
        'A series never came.',
      );
    } else if (
      news.taken &&
      !copy.restored &&
      !isDeleted(copy.records[SERIES])
    ) {
      const { name } = valuesOf(copy.records[SERIES]);
      const newId = Object.keys(views).find(
        id => !ledger.own(id) && views[id][SERIES].values.name === name,
      );
      assert(newId, 'A series whose id was taken is lost.');
      movedToId(ledger, copy, newId);
      count('series moved from an id that was taken');
    } else {
      checkRemoval(
        copy,
        { ...news, ended: news.ended || news.taken },
        call.cap,
      );
      ledger.drop(copy);
    }
  }
  allowLowering(ledger, call);
};
