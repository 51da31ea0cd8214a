import assert from 'node:assert/strict';
import {
  DEFAULT_HORIZON,
  DEFAULT_SETTINGS,
  isAccountKind,
  KIND_RULES,
  SERIES_KINDS,
} from '@monthcast/domain';
import { intersection, omit } from 'es-toolkit';
import { writeRecords } from '../../../../app/src/records/write';
import {
  changeAccountSettings,
  changePlanning,
} from '../../../../app/src/series/planning';
import { editAccount } from '../../../../app/src/store/thunks/accountDoc';
import { Refusal } from '../../../../app/src/utils/refusal';
import { JAN } from '../../support/phone';
import { mayWrite } from '../oracles/ledger';
import { deleted } from '../oracles/undoing';
import { isLive } from '../oracles/versions';
import { MONTHS, newChangeOf, newRecordOf, PLAYED_KINDS } from '../plays';
import { ACCOUNT_DOC, isMonthly, keyOf, kindOf, SERIES } from '../views';

/** Few, so that edits meet. */
export const ENOUGH_SERIES = 3;

export const idsOn = ({ phone }) => phone.docs().map(doc => doc.series.id);

/** The series in which the device's user may write this kind. */
export const writableIds = (device, kind) =>
  idsOn(device).filter(id => {
    const copy = device.ledger.own(id);
    return copy && mayWrite(copy, kind) && !device.ledger.isLocked(id);
  });

export const noteNewSeries = ({ phone, ledger }, id, name) =>
  ledger.write(id, SERIES, {
    ...DEFAULT_SETTINGS,
    technique: phone.getState().preferences.newSeriesTechnique,
    horizon: DEFAULT_HORIZON,
    name,
    unit: 'USD',
    startMonth: JAN,
    deleted: false,
  });

export const create = (run, device) => {
  if (writableIds(device, SERIES).length < ENOUGH_SERIES) {
    const name = `Series ${run.unique()}`;
    noteNewSeries(device, device.phone.create(name), name);
    run.count(`series made signed ${device.ledger.signedInId ? 'in' : 'out'}`);
  }
};

const liveIdsOf = (copy, kind) =>
  Object.entries(copy?.records ?? {})
    .filter(([key, version]) => kindOf(key) === kind && isLive(version))
    .map(([key]) => key.split(' ')[1]);

/** Which record to write, by its `id` or `month`, and with what `values`. */
const drawEdit = (run, { phone, ledger }, docId, kind) => {
  const { dice } = run;
  if (kind === SERIES || isMonthly(kind)) {
    const place =
      kind === SERIES ? { id: docId } : { month: dice.pick(MONTHS) };
    return { ...place, values: newChangeOf(run, kind) };
  }
  const liveIds = liveIdsOf(ledger.own(docId), kind);
  if (liveIds.length === 0 || dice.percent(15)) {
    return newRecordOf(run, phone, kind);
  }
  const values = dice.percent(25) ? { deleted: true } : newChangeOf(run, kind);
  return { id: dice.pick(liveIds), values };
};

/** The app writes these kinds only so, which notes a first edit's fields too. */
const SETTINGS_EDITS = {
  planningSettings: changePlanning,
  accountSettings: changeAccountSettings,
};

const enter = (phone, docId, kind, { values, ...place }) => {
  const isChild = !isAccountKind(kind) && kind !== SERIES && 'id' in place;
  const content = { ...place, ...values, ...(isChild && { seriesId: docId }) };
  const change =
    (!values.deleted && SETTINGS_EDITS[kind]?.(omit(values, ['deleted']))) ||
    ((doc, now) => writeRecords(doc, kind, [content], now));
  return isAccountKind(kind)
    ? phone.dispatch(editAccount(change))
    : phone.edit(docId, change);
};

const write = (run, { phone, ledger }, docId, kind, drawn) => {
  run.note(`writes ${kind} of ${docId}`, drawn);
  run.count('edits');
  enter(phone, docId, kind, drawn);
  ledger.write(docId, keyOf(kind, drawn), drawn.values);
  if (docId === ACCOUNT_DOC) {
    ledger.bindAccountDoc();
  }
};

const drawDocId = (run, device, kind) =>
  isAccountKind(kind)
    ? ACCOUNT_DOC
    : run.dice.favourFirst(run.mostSharedFirst(writableIds(device, kind)));

export const edit = (run, device, kind) => {
  const docId = drawDocId(run, device, kind);
  const drawn = docId && drawEdit(run, device, docId, kind);
  if (drawn) {
    write(run, device, docId, kind, drawn);
  }
  return drawn && { docId, drawn };
};

/** Another device that has the record changes it too, in the same millisecond or the next. */
export const editAtOnce = (run, device, kind) => {
  const { docId, drawn } = edit(run, device, kind) ?? {};
  const hasIt = other => {
    const version = other.ledger.own(docId)?.records[keyOf(kind, drawn)];
    return (
      (isMonthly(kind) || (version && isLive(version))) &&
      (docId === ACCOUNT_DOC || writableIds(other, kind).includes(docId))
    );
  };
  const rivals = run.devices.filter(other => other !== device);
  const rival = drawn && run.dice.pick(rivals.filter(hasIt));
  if (rival) {
    run.world.wait(run.dice.below(2));
    run.note(`and ${rival.name}`);
    write(run, rival, docId, kind, {
      ...drawn,
      values: newChangeOf(run, kind),
    });
  }
};

/** Deletes a record of each list that has one. */
export const deleteOfEachList = (run, device) => {
  for (const kind of PLAYED_KINDS.filter(
    one => KIND_RULES[one].layout === 'list',
  )) {
    const docId = drawDocId(run, device, kind);
    const [id] = liveIdsOf(device.ledger.own(docId), kind);
    if (id) {
      write(run, device, docId, kind, { id, values: { deleted: true } });
    }
  }
};

/** Another account's series, or an owner's kind in a joined one. */
export const editWithoutRights = (run, device) => {
  const kind = run.dice.pick(intersection(SERIES_KINDS, PLAYED_KINDS));
  const allowed = writableIds(device, kind);
  const id = run.dice.pick(idsOn(device).filter(one => !allowed.includes(one)));
  const drawn = id && drawEdit(run, device, id, kind);
  if (!drawn) {
    return;
  }
  try {
    assert(!enter(device.phone, id, kind, drawn), 'An edit was not refused.');
  } catch (error) {
    assert(error instanceof Refusal, error);
    run.count('edits refused');
  }
};

export const remove = (run, device) => {
  const { phone, ledger } = device;
  const id = run.dice.pick(writableIds(device, SERIES));
  if (!id) {
    return;
  }
  run.note(`deletes ${id}`);
  run.count('series deleted');
  const before = ledger.own(id);
  const thunk = phone.delete(id);
  deleted(ledger, id);
  const left = ledger.own(id) ?? before;
  device.undo = () => {
    phone.dispatch(thunk);
    if (!ledger.own(id)) {
      // Its tombstone has synced and gone, so it returns as the device had it.
      ledger.put(left, {
        [SERIES]: { ...left.records[SERIES], restored: true },
      });
    }
    ledger.write(id, SERIES, { deleted: false });
  };
};

export const undo = async (run, device) => {
  const act = device.undo;
  device.undo = null;
  if (act) {
    run.note(`${device.name} undoes`);
    run.count('undos');
    await act();
  }
};
