import { isEqual, mapValues, pickBy, union } from 'es-toolkit';
import { ACCOUNT_DOC } from '../views';
import { isDeleted, timeOfEither } from './versions';

export const snapshotOf = ledger => ({
  owned: ledger.owned(),
  shown: ledger.shown(),
  offsets: ledger.offsets,
  trafficCount: ledger.traffic.length,
});

export const copyIn = ({ owned }, docId) =>
  owned.find(copy => copy.docId === docId);

/** Killed while saving a reply, each document is as before it or as after it. */
export const mayHaveForgotten = (ledger, before, after) => {
  const shown = ledger.shown();
  ledger.offsets = union(before.offsets, after.offsets);
  for (const docId of Object.keys({ ...before.shown, ...after.shown })) {
    if (!isEqual(shown[docId], before.shown[docId])) {
      continue;
    }
    const [old, merged] = [copyIn(before, docId), copyIn(after, docId)];
    if (merged) {
      ledger.drop(merged);
    }
    if (isEqual(shown[docId], after.shown[docId])) {
      const either = mapValues(merged.records, (version, key) => ({
        ...version,
        ...timeOfEither(version, old.records[key]),
        changed: union(version.changed, old.records[key].changed),
      }));
      ledger.put({ ...old, restored: merged.restored }, either);
    } else if (old) {
      ledger.put(old);
    }
  }
};

/** At its start the app may forget a deletion that no server needs to hear of. */
export const mayHaveDroppedTombstones = ledger => {
  const shown = ledger.shown();
  for (const copy of ledger.owned()) {
    const { docId, holder, exchanged, restored, records } = copy;
    const mayBeInCloud = docId === ACCOUNT_DOC ? holder : exchanged || restored;
    const dropped = pickBy(
      records,
      (version, key) =>
        isDeleted(version) &&
        (version.synced || !mayBeInCloud) &&
        !shown[docId]?.[key],
    );
    if (Object.keys(dropped).length > 0) {
      ledger.put(
        copy,
        mapValues(dropped, () => undefined),
      );
    }
  }
};
