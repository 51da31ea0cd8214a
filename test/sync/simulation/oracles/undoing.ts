import assert from 'node:assert/strict';
import { isEqual, mapValues, pickBy } from 'es-toolkit';
import { isMonthly, kindOf, SERIES } from '../views';
import { regrouped } from './moves';
import { copyIn } from './restarts';
import { edited, timeOfEither, valuesOf } from './versions';

/** A series that the server may have must leave a tombstone. */
export const deleted = (ledger, docId) => {
  const copy = ledger.own(docId);
  if (ledger.shown()[docId]) {
    ledger.write(docId, SERIES, { deleted: true });
  } else {
    assert(
      !copy.exchanged || copy.role === 'editor',
      'A deletion is not sent.',
    );
    ledger.drop(copy);
  }
};

const looksLike = (one, other) => isEqual(valuesOf(one), valuesOf(other));

const removalOf = key =>
  isMonthly(kindOf(key)) ? { value: null } : { deleted: true };

/** Each record that is still as the change left it goes back. */
const takeBack = (held, before, after, { handled, now }) =>
  mapValues(
    pickBy(
      after.records,
      (made, key) =>
        made !== before.records[key] && looksLike(made, held.records[key]),
    ),
    (made, key) => {
      const [old, current] = [before.records[key], held.records[key]];
      if (handled) {
        return edited(current, valuesOf(old) ?? removalOf(key), now);
      }
      return looksLike(old, made)
        ? { ...old, ...timeOfEither(old, current) }
        : old;
    },
  );

/** An import or a restore, between two snapshots, has been undone. */
export const undone = (ledger, before, after, namesakes) => {
  const traffic = ledger.traffic.slice(after.trafficCount);
  for (const made of after.owned) {
    const { docId } = made;
    const held = ledger.own(docId);
    const old = copyIn(before, docId) ?? copyIn(before, namesakes[docId]);
    const handled = traffic.filter(one => one.docId === docId);
    if (!held || ledger.isLocked(docId)) {
      continue;
    }
    if (old) {
      const how = { handled: handled.length > 0, now: ledger.now() };
      const { restored, role } = old;
      const back = !how.handled && { docId: old.docId, restored, role };
      ledger.drop(held);
      ledger.put({ ...held, ...back }, takeBack(held, old, made, how));
    } else if (
      // A restored series that was pulled may have been in the cloud all along.
      !(made.restored && handled.some(one => one.direction === 'pulled'))
    ) {
      deleted(ledger, docId);
    }
  }
  Object.entries(namesakes).forEach(ids => regrouped(ledger, ...ids));
};
