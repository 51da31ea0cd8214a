import assert from 'node:assert/strict';
import { isEqual, mapValues, omit, pickBy } from 'es-toolkit';
import { ACCOUNT_DOC, SERIES } from '../views';
import { mayWrite } from './ledger';
import { newerOf, regrouped } from './moves';
import {
  CLOCK_LEAD_MS,
  edited,
  isDeleted,
  isLive,
  timeOfEither,
  valuesOf,
} from './versions';

/** What a backup made now must hold. */
export const backedUp = ledger => {
  const copies = ledger
    .owned()
    .filter(({ records }) => !records[SERIES] || !isDeleted(records[SERIES]))
    .map(copy => ({ ...copy, records: pickBy(copy.records, isLive) }));
  for (const { fields } of copies.flatMap(copy =>
    Object.values(copy.records),
  )) {
    Object.values(fields).forEach(field => (field.backedUp = true));
  }
  return copies;
};

/** A record from the future only fills a gap. */
const asRestored = (version, now) => ({
  ...version,
  ...(version.latest > now.earliest + CLOCK_LEAD_MS && { earliest: 1 }),
  ...(version.earliest > now.latest + CLOCK_LEAD_MS && { latest: 1 }),
  synced: false,
  restored: true,
});

const choose = (here, saved, shown, { prefer, now }) => {
  if (isEqual(valuesOf(here), valuesOf(saved))) {
    return here;
  }
  if (prefer === 'newer' || !here || saved.earliest > here.latest) {
    return newerOf(here, saved, shown);
  }
  const taken = edited(here, valuesOf(saved), now);
  return saved.latest > here.earliest
    ? { ...saved, ...timeOfEither(saved, taken) }
    : taken;
};

const mergeInto = (copy, records, shown, choices) =>
  mapValues(
    pickBy(records, (_version, key) => mayWrite(copy, key)),
    (saved, key) => choose(copy.records[key], saved, shown?.[key], choices),
  );

/** The two go on under one id. What that series takes of the other's settings is an edit. */
const mergeNamesake = (ledger, here, saved, choices) => {
  const views = ledger.shown();
  const moves = !views[here.docId];
  assert(!moves || !here.exchanged, 'A series that has synced lost its id.');
  const [kept, other] = moves ? [saved, here] : [here, saved];
  const shown = views[kept.docId];
  assert(shown, 'Both namesakes are gone.');
  const { values } = shown[SERIES];
  for (const [name, value] of Object.entries(values)) {
    const had = ({ records }) => records[SERIES].fields[name].value === value;
    assert(had(here) || had(saved), `Neither namesake had this ${name}.`);
  }
  ledger.drop(here);
  ledger.put(
    {
      ...here,
      docId: kept.docId,
      ...(moves && { restored: true, role: 'owner' }),
    },
    {
      ...mergeInto(here, omit(saved.records, [SERIES]), shown, choices),
      [SERIES]: edited(kept.records[SERIES], values, choices.now),
    },
  );
  regrouped(ledger, other.docId, kept.docId);
};

/**
 * `namesakes` has, by the id in the backup, the series that the user agreed to
 * merge it into. `lockedIds` are those of which the device's copy is read-only.
 */
export const restored = (ledger, backup, { prefer, namesakes, lockedIds }) => {
  const choices = { prefer, now: ledger.now() };
  const views = ledger.shown();
  for (const { docId, role, records: versions } of backup) {
    const records = mapValues(versions, one => asRestored(one, choices.now));
    const here = ledger.own(namesakes[docId] ?? docId);
    if (lockedIds.includes(docId) || Object.keys(records).length === 0) {
      continue;
    }
    if (namesakes[docId]) {
      assert(here, 'A backup was merged into another account’s series.');
      mergeNamesake(ledger, here, { docId, records }, choices);
    } else if (here) {
      ledger.put(here, mergeInto(here, records, views[docId], choices));
      if (docId !== ACCOUNT_DOC) {
        ledger.write(docId, SERIES, { deleted: false });
      }
    } else {
      ledger.put({ ...ledger.blank(docId), role, restored: true }, records);
    }
  }
};
