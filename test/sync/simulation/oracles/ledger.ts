import assert from 'node:assert/strict';
import { KIND_RULES } from '@monthcast/domain';
import { mapValues, pickBy } from 'es-toolkit';
import { ACCOUNT_DOC, kindOf, viewsOn } from '../views';
import { edited, valuesOf } from './versions';

export const mayWrite = ({ holder, role }, key) =>
  holder === null ||
  role === 'owner' ||
  KIND_RULES[kindOf(key)].writer === 'editor';

/**
 * What one device must hold: a copy of each document for each account, its
 * `holder`, or for nobody. A value enters a copy only by its user's act or by a
 * reply to that account, so whatever else is shown or sent there has leaked.
 *
 * A copy is `exchanged` once it has been pushed or pulled, and `restored` from
 * a backup until the server accepts it. Copies are replaced, never changed.
 */
export const createLedger = phone => {
  const agreed = new WeakMap();
  const find = (holder, docId) =>
    ledger.copies.find(copy => copy.holder === holder && copy.docId === docId);

  const accountCopy = () => {
    const own = find(ledger.actingId, ACCOUNT_DOC);
    const unclaimed = !ledger.mustAsk() && find(null, ACCOUNT_DOC);
    return own || unclaimed || ledger.blank(ACCOUNT_DOC, ledger.actingId);
  };

  const ledger = {
    copies: [],
    /** Who is signed in or, after a sign-out, who was. */
    actingId: null,
    signedInId: null,
    userIds: new Set(),
    /** What the app may take the server's time less its own to be. */
    offsets: [0],
    /** Each `direction` and `docId` that sync has handled, in order. */
    traffic: [],

    shown: () => viewsOn(phone),
    isLocked: docId =>
      Boolean(phone.doc(docId)) && phone.badges(docId).includes('readOnly'),
    mustAsk: () => ledger.signedInId !== null && ledger.userIds.size > 1,
    now: () => ({
      earliest: phone.services.clock.now() + Math.min(...ledger.offsets),
      latest: phone.services.clock.now() + Math.max(...ledger.offsets),
    }),

    blank: (docId, holder = ledger.signedInId) => ({
      holder,
      docId,
      role: 'owner',
      records: {},
    }),
    find,
    /** The copy that the user sees and may edit. */
    own: docId =>
      docId === ACCOUNT_DOC
        ? accountCopy()
        : (find(ledger.actingId, docId) ?? find(null, docId)),
    owned: () =>
      [...new Set([ACCOUNT_DOC, ...ledger.copies.map(copy => copy.docId)])]
        .map(ledger.own)
        .filter(Boolean),

    drop: ({ holder, docId }) => {
      const old = find(holder, docId);
      ledger.copies = ledger.copies.filter(copy => copy !== old);
    },
    /** `versions` replace the copy's. An undefined one removes its record. */
    put: (copy, versions = {}) => {
      ledger.drop(copy);
      const records = pickBy({ ...copy.records, ...versions }, Boolean);
      ledger.copies = [...ledger.copies, { ...copy, records }];
    },
    /** The user has entered these values. */
    write: (docId, key, values) => {
      const copy = ledger.own(docId) ?? ledger.blank(docId);
      const version = edited(copy.records[key], values, ledger.now());
      ledger.put(copy, { [key]: version });
    },
    /** Groups that are changed while someone is signed in are theirs. */
    bindAccountDoc: () => {
      const copy = accountCopy();
      ledger.drop(copy);
      ledger.put({ ...copy, holder: copy.holder ?? ledger.signedInId });
    },

    check: () => {
      const [shown, owned] = [ledger.shown(), ledger.owned()];
      assert.deepEqual(
        { ownDocuments: Object.keys(shown).sort() },
        { ownDocuments: owned.map(copy => copy.docId).sort() },
      );
      for (const { docId, records } of owned) {
        if (agreed.get(records) !== shown[docId]) {
          assert.deepEqual(
            { [docId]: mapValues(shown[docId], record => record.values) },
            { [docId]: mapValues(records, valuesOf) },
          );
          agreed.set(records, shown[docId]);
        }
      }
    },
  };
  return ledger;
};
