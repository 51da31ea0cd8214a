import assert from 'node:assert/strict';
import { intersection, isEqual, mapValues, union } from 'es-toolkit';
import { isMonthly, kindOf } from '../views';
import {
  fieldAfter,
  follows,
  isDeleted,
  onceHad,
  timeAfter,
  valuesOf,
  wordVersion,
} from './versions';

// The rules of docs/sync.md on which of two versions may stay. Nothing here
// merges: it is shown the outcome, and says whether that was fair.

const namesOf = version => Object.keys(version.fields);

export const differingIn = (one, other) =>
  namesOf(one).filter(
    name => one.fields[name].value !== other.fields[name].value,
  );

/** A tie goes to the server. */
const timesOf = (own, theirs) => ({
  mayWin: own.latest > theirs.earliest,
  mayLose: own.earliest <= theirs.latest,
  // Without unsent edits, or from a backup, a record counts as a whole.
  whole: own.synced || own.restored || theirs.restored,
});

const isFairField = (key, own, theirs, name, value) => {
  const { mayWin, mayLose, whole } = timesOf(own, theirs);
  const [ours, stored] = [own.fields[name], theirs.fields[name]];
  const byField = !isMonthly(kindOf(key));
  if (value === ours.value) {
    // A field that was changed back looks as if it was never changed.
    const replacedHere = byField && !own.synced && onceHad(ours, stored.value);
    // An unsent change may have been seen all the same: its reply was lost, or
    // a backup carried it.
    const mayBeSeen = byField ? own.changed.includes(name) : ours.backedUp;
    return (
      value === stored.value ||
      replacedHere ||
      (mayWin && (whole || mayBeSeen || !follows(stored, ours)))
    );
  }
  // After a purge, the server may get the record from a device that never saw
  // our value. Only unsent changes are put onto that copy.
  const yields =
    byField &&
    !whole &&
    !own.changed.includes(name) &&
    (mayLose || !follows(ours, stored));
  return (
    value === stored.value &&
    ((byField && follows(stored, ours)) ||
      yields ||
      (mayLose && (whole || !follows(ours, stored))))
  );
};

const isHorizonAlone = names => isEqual(names, ['horizon']);

/** Of a live and a deleted version, whether the one that stayed may have. */
export const isFairEnd = (own, theirs, deleted) => {
  const { mayWin, mayLose, whole } = timesOf(own, theirs);
  const [dead, live] = isDeleted(own) ? [own, theirs] : [theirs, own];
  const isLater = deleted === isDeleted(own) ? mayWin : mayLose;
  const unseen = namesOf(live).filter(
    name => !follows(dead.fields[name], live.fields[name]),
  );
  // A field that was changed back may count as unchanged. So may a return from
  // a deletion that this device does not know to have arrived.
  const differing = differingIn(live, dead);
  const lasting = intersection(unseen, differing).filter(
    name => live === own || !onceHad(dead.fields[name], valuesOf(live)[name]),
  );
  const visible = union(lasting, intersection(differing, ['horizon']));
  return deleted
    ? isLater || [unseen, visible].some(isHorizonAlone)
    : isLater && (whole || ![unseen, lasting].every(isHorizonAlone));
};

const isFair = (key, own, theirs, { values, synced }) => {
  if (synced && !isEqual(values, valuesOf(theirs))) {
    return false;
  }
  if (isDeleted(own) === isDeleted(theirs)) {
    if (Boolean(values.deleted) !== isDeleted(own)) {
      return false;
    }
  } else if (!isFairEnd(own, theirs, values.deleted)) {
    return false;
  }
  return (
    values.deleted ||
    namesOf(own).every(
      name =>
        name === 'deleted' || isFairField(key, own, theirs, name, values[name]),
    )
  );
};

/** Judges what a device shows after seeing the server's version, and gives that. */
export const afterMeeting = (key, own, theirs, shown) => {
  if (!shown || !isFair(key, own, theirs, shown)) {
    assert.fail(
      `An edit was lost: ${key} was ${wordVersion(own)}, met ${wordVersion(theirs)}, and is ${JSON.stringify(shown)}.`,
    );
  }
  if (shown.synced) {
    return theirs;
  }
  const fields = mapValues(theirs.fields, (stored, name) => {
    const [ours, value] = [own.fields[name], shown.values[name]];
    if (value === stored.value && !isMonthly(kindOf(key))) {
      return stored;
    }
    return follows(ours, stored) ? ours : fieldAfter(value, ours, stored);
  });
  const changed = differingIn({ fields }, theirs);
  return { ...own, fields, changed, ...timeAfter(theirs, own), synced: false };
};
