import assert from 'node:assert/strict';
import { monthKeyId } from '@monthcast/domain';
import { isEqual, uniq } from 'es-toolkit';
import { restoreBackup } from '../../../../app/src/store/thunks/backup';
import { Refusal } from '../../../../app/src/utils/refusal';
import { backupOf, importInto, previewOf } from '../../../standIns/device';
import { JAN } from '../../support/phone';
import { snapshotOf } from '../oracles/restarts';
import { backedUp, restored } from '../oracles/restores';
import { undone } from '../oracles/undoing';
import { valuesOf } from '../oracles/versions';
import { MONTHS } from '../plays';
import { ACCOUNT_DOC, keyOf, SERIES } from '../views';
import {
  ENOUGH_SERIES,
  idsOn,
  noteNewSeries,
  undo,
  writableIds,
} from './editing';
import { sync } from './network';

/** Resolves to what the app said, if it lived to say anything. */
const withFailingStorage = ({ dice }, { phone }, act) =>
  new Promise((resolve, reject) => {
    const kill = () => {
      phone.kill();
      resolve('nothing');
    };
    phone.fillStorage(
      dice.pick([0, 0, 1, 2]),
      dice.percent(50) ? kill : undefined,
    );
    act().then(
      () => resolve('done'),
      error => (error instanceof Refusal ? resolve('refused') : reject(error)),
    );
  });

/** A restart must show what the app said: all of the change, or none of it. */
const failInBulk = async (run, device, { act, tell }) => {
  const { phone, ledger } = device;
  await phone.save();
  const before = ledger.shown();
  const said = await withFailingStorage(run, device, act);
  run.note(`storage fails, and the app says: ${said}`);
  run.count(`imports and restores on failing storage, told ${said}`);
  if (said === 'refused') {
    ledger.check();
  }
  await device.restart(() => {
    const isChanged = !isEqual(ledger.shown(), before);
    return (said === 'nothing' ? isChanged : said === 'done') && tell();
  });
  phone.services.reports.length = 0;
};

/** `act` resolves to the thunk that undoes it, and `tell` tells the ledger. */
const changeInBulk = async (run, device, { act, tell, namesakes = {} }) => {
  const { phone, ledger } = device;
  // A failed restore may or may not have given the account the device's groups.
  const isSettled = ledger.own(ACCOUNT_DOC).holder || !ledger.signedInId;
  if (isSettled && run.dice.percent(20)) {
    return failInBulk(run, device, { act, tell });
  }
  const before = snapshotOf(ledger);
  const thunk = await act();
  tell();
  ledger.check();
  const after = snapshotOf(ledger);
  device.undo = async () => {
    await phone.dispatch(thunk);
    undone(ledger, before, after, namesakes);
  };
  if (run.dice.percent(35)) {
    await (run.dice.percent(40) && sync(run, device));
    await undo(run, device);
  }
};

/** It goes into a namesake that is the user's, or else into a new series. */
const noteImported = (device, { name, values }, targetIds) => {
  const { phone, ledger } = device;
  const ids = idsOn(device).filter(id => phone.valueAt(id, JAN) === values[0]);
  assert.equal(ids.length, 1, `“${name}” was not imported once.`);
  const [id] = ids;
  if (targetIds.length > 0) {
    assert(targetIds.includes(id), 'An import missed its namesake.');
  } else {
    const isNew = ledger.copies.every(copy => copy.docId !== id);
    assert(isNew, 'An import changed a series that is not its user’s.');
    noteNewSeries(device, id, name);
  }
  values.forEach((value, at) => {
    const month = MONTHS[at];
    ledger.write(id, keyOf('observations', { month }), { value });
    const soFar = keyOf('monthsSoFar', { id: monthKeyId(month) });
    if (ledger.own(id).records[soFar]) {
      ledger.write(id, soFar, { deleted: true });
    }
  });
};

const importNames = (run, device, names) => {
  const { dice, unique } = run;
  const { phone, ledger } = device;
  const mergeable = writableIds(device, 'observations').filter(
    id => ledger.own(id).holder || !ledger.mustAsk(),
  );
  const table = uniq(names)
    .map(name => ({
      name,
      unit: 'USD',
      start: JAN,
      values: MONTHS.slice(dice.below(MONTHS.length)).map(() => unique()),
      targetIds: mergeable.filter(id => phone.doc(id).series.name === name),
    }))
    .filter(
      one => one.targetIds.length > 0 || mergeable.length < ENOUGH_SERIES,
    );
  if (table.length === 0) {
    return;
  }
  run.note('imports', table);
  run.count('imports');
  return changeInBulk(run, device, {
    act: () => importInto(phone, table),
    tell: () => table.forEach(one => noteImported(device, one, one.targetIds)),
  });
};

/** The names are those on any device, so some are of another account's series. */
export const importTable = (run, device) => {
  const { dice, unique } = run;
  const drawName = () =>
    dice.pick(dice.pick([device, dice.pick(run.devices)]).phone.names()) ??
    `Series ${unique()}`;
  return importNames(
    run,
    device,
    Array.from({ length: 1 + dice.below(2) }, drawName),
  );
};

export const backUp = async (run, { phone, ledger, email }) => {
  run.count('backups');
  run.note(`makes backup ${run.backups.length}`);
  const text = await backupOf(phone);
  run.backups.push({ email, text, copies: backedUp(ledger) });
};

export const restore = async (run, device) => {
  const { dice } = run;
  const { phone, ledger } = device;
  const backup = dice.pick(run.backups.filter(b => b.email === device.email));
  if (!backup) {
    return backUp(run, device);
  }
  // As on a new phone, where the spreadsheet is at hand before the backup is.
  const lacking = backup.copies
    .filter(({ docId }) => !ledger.own(docId))
    .map(({ records }) => valuesOf(records[SERIES]).name);
  await (dice.percent(40) && importNames(run, device, lacking));
  const plan = await previewOf(phone, backup.text);
  const prefer = dice.pick(['newer', 'backup']);
  const mergeNamesakes = dice.percent(75);
  const namesakes = Object.fromEntries(
    plan.series
      .filter(({ namesakeId }) => mergeNamesakes && namesakeId)
      .map(({ saved, namesakeId }) => [saved.series.id, namesakeId]),
  );
  const lockedIds = phone
    .rows()
    .map(doc => doc.series.id)
    .filter(id => !ledger.own(id) || ledger.isLocked(id));
  run.note(`restores backup ${run.backups.indexOf(backup)}`, prefer, namesakes);
  run.count('restores');
  Object.keys(namesakes).forEach(() => run.count('namesakes merged'));
  return changeInBulk(run, device, {
    act: async () =>
      (await phone.dispatch(restoreBackup(plan, { prefer, mergeNamesakes })))
        .undo,
    tell: () => {
      restored(ledger, backup.copies, { prefer, namesakes, lockedIds });
      ledger.bindAccountDoc();
    },
    namesakes,
  });
};
