import assert from 'node:assert/strict';
import { selectUnclaimedNames } from '../../../../app/src/store/selectors/ownership';
import { claimAndSync } from '../../../../app/src/store/thunks/sync';
import { claimed } from '../oracles/moves';
import { isLive, valuesOf } from '../oracles/versions';
import { create, idsOn } from './editing';
import { importTable, restore } from './files';
import { advance } from './network';

export const signOut = async (run, device) => {
  await device.signOut();
  await run.dice.pick([create, importTable, restore, () => {}])(run, device);
};

/** The app must ask about all that has no account. The answer may be no. */
export const answerClaim = async (run, device) => {
  const { phone, ledger, line } = device;
  const names = ledger.copies
    .filter(copy => copy.holder === null && ledger.mustAsk())
    .flatMap(copy => Object.values(copy.records).filter(isLive))
    .flatMap(version => valuesOf(version).name ?? []);
  assert.deepEqual(phone.select(selectUnclaimedNames).toSorted(), names.sort());
  if (names.length === 0 || line.call) {
    return;
  }
  const agrees = run.dice.percent(60);
  run.count(`claims answered ${agrees ? 'yes' : 'no'}`);
  if (agrees) {
    run.note(`${device.name} claims`, names);
    const task = async () => {
      await phone.dispatch(claimAndSync());
      await phone.idle();
    };
    await line.begin(task, { onStart: () => claimed(ledger) });
    await advance(run, device);
  }
};

export const changePerson = async (run, device) => {
  const email = run.dice.pick(device.emails);
  if (email !== device.email) {
    run.count('changes of person');
    await (run.dice.percent(40) && signOut(run, device));
    await device.signIn(email);
    await advance(run, device);
    await answerClaim(run, device);
  }
};

/** Only this device's copy goes, with the unsent edits that its user is warned of. */
export const removeOthersCopy = (run, device) => {
  const { phone, ledger } = device;
  const docId = run.dice.pick(idsOn(device).filter(id => !ledger.own(id)));
  if (docId) {
    const copy = ledger.find(phone.doc(docId).link.accountId, docId);
    const thunk = phone.delete(docId);
    run.note(`removes ${docId}`);
    ledger.drop(copy);
    device.undo = () => {
      phone.dispatch(thunk);
      ledger.put(copy);
    };
  }
};
