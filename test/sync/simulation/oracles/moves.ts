import assert from 'node:assert/strict';
import { isEqual, mapValues, union } from 'es-toolkit';
import { ACCOUNT_DOC } from '../views';
import { mayWrite } from './ledger';
import { edited, valuesOf } from './versions';

// How copies change hands on a device, and how a series changes its id.

export const signedIn = (ledger, accountId) => {
  Object.assign(ledger, { actingId: accountId, signedInId: accountId });
  ledger.userIds.add(accountId);
  const shown = ledger.shown();
  // A joined copy with nothing unsent need not be kept: it is pulled again.
  const isSpare = copy =>
    copy.role === 'editor' &&
    Object.entries(copy.records).every(
      ([key, { synced }]) => synced || !mayWrite(copy, key),
    );
  ledger
    .owned()
    .filter(copy => copy.holder && isSpare(copy))
    .filter(({ docId }) => !shown[docId] || ledger.find(null, docId))
    .forEach(ledger.drop);
};

/** Of two versions on one device, the later. `shown` decides where either may be. */
export const newerOf = (here, other, shown) => {
  if (!here || other.earliest > here.latest) {
    return other;
  }
  const mayBeNewer = other.latest > here.earliest;
  return mayBeNewer && isEqual(shown?.values, valuesOf(other)) ? other : here;
};

/** All that had no account goes to the one that is signed in. */
export const claimed = ledger => {
  const holder = ledger.signedInId;
  for (const copy of ledger.copies.filter(one => one.holder === null)) {
    const own = ledger.find(holder, copy.docId);
    const shown = ledger.shown()[copy.docId];
    ledger.drop(copy);
    ledger.put(
      own ?? { ...copy, holder },
      mapValues(copy.records, (version, key) =>
        newerOf(own?.records[key], version, shown?.[key]),
      ),
    );
  }
};

/** Groups follow a series to another id. Those members are taken as shown. */
export const regrouped = (ledger, oldId, newId) => {
  const copy = ledger.own(ACCOUNT_DOC);
  const shown = ledger.shown()[ACCOUNT_DOC];
  const versions = {};
  for (const key of union(Object.keys(shown), Object.keys(copy.records))) {
    const [old, values] = [copy.records[key], shown[key]?.values];
    if ([oldId, newId].includes((values ?? valuesOf(old)).memberId)) {
      versions[key] = values && {
        ...edited(old, values, ledger.now()),
        earliest: 0,
        latest: Infinity,
        synced: shown[key].synced,
        restored: true,
      };
    }
  }
  ledger.put(copy, versions);
};

/** The groups in which a series is a member. */
const groupIdsOf = (records, seriesId) =>
  Object.values(records)
    .map(valuesOf)
    .filter(({ memberId, deleted }) => memberId === seriesId && !deleted)
    .map(({ groupId }) => groupId);

export const movedToId = (ledger, copy, docId) => {
  const groupsOf = id => groupIdsOf(ledger.own(ACCOUNT_DOC).records, id);
  const groupIds = groupsOf(copy.docId);
  ledger.drop(copy);
  ledger.put({ ...copy, docId });
  regrouped(ledger, copy.docId, docId);
  assert.deepEqual(groupsOf(copy.docId), [], 'A group kept an old id.');
  assert(
    groupIds.every(id => groupsOf(docId).includes(id)),
    'A series fell out of its group.',
  );
};
