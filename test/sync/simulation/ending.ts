import assert from 'node:assert/strict';
import { mapValues, pickBy, sumBy } from 'es-toolkit';
import { PULL, PUSH } from '../support/relay';
import { ACCOUNT_DOC } from './views';

const MOST_ROUNDS = 6;

const liveIn = records =>
  pickBy(records, values => !values.deleted && values.value !== null);

/** Asks the server without the app, and holds all that it gives to the oracles. */
const checkServer = async ({ world, access, cloud, accountIds }) => {
  for (const email of Object.keys(accountIds)) {
    const user = await world.server.signIn(email);
    const pulledIds = [];
    await user.pullPages(0, body => {
      const call = { route: PULL, accountId: user.id, reply: { body } };
      access.served(call);
      cloud.pulled(call);
      pulledIds.push(...body.changes.map(({ series }) => series.id));
    });
    for (const id of access.known.keys()) {
      assert.equal(pulledIds.includes(id), access.isMember(user.id, id));
    }
    const closedId = [...access.known.keys()].find(
      id => !pulledIds.includes(id),
    );
    if (closedId) {
      await assert.rejects(user.members(closedId), { code: 'NOT_FOUND' });
    }
  }
};

/** What the signed-in account has on the device, in the shape of `cloudOf`. */
const holdingsOf = ({ access }, { name, email, phone, ledger }) => {
  const accountId = ledger.signedInId;
  const isFlagged = id =>
    phone.badges(id).some(badge => /notSynced|readOnly/.test(badge));
  // Restored, and not the account's to upload: it stays on the device alone.
  const isStranded = ({ docId, restored, role }) =>
    restored &&
    !access.isMember(accountId, docId) &&
    (role === 'editor' || access.known.get(docId)?.ownerId !== accountId) &&
    isFlagged(docId);
  const own = ledger.owned().filter(copy => copy.holder === accountId);
  const ids = own.filter(copy => !isStranded(copy)).map(copy => copy.docId);
  const shown = ledger.shown();
  const liveOf = id => liveIn(mapValues(shown[id], record => record.values));
  return {
    label: `${name}, as ${email}`,
    accountId,
    unclaimedIds: ledger.copies.flatMap(copy =>
      copy.holder ? [] : copy.docId,
    ),
    strandedCount: own.length - ids.length,
    state: {
      docs: Object.fromEntries(ids.map(id => [id, liveOf(id)])),
      flagged: ids.filter(id => id !== ACCOUNT_DOC && isFlagged(id)),
      pending: phone.pending(),
    },
  };
};

const cloudOf = ({ access, cloud }, { accountId, unclaimedIds }) => {
  const ids = [...access.known]
    .filter(([id, { deleted }]) => !deleted && access.isMember(accountId, id))
    .map(([id]) => id)
    .filter(id => !unclaimedIds.includes(id));
  const docs = Object.fromEntries(
    [ACCOUNT_DOC, ...ids].map(id => [
      id,
      liveIn(cloud.valuesIn(accountId, id)),
    ]),
  );
  return { docs, flagged: [], pending: 0 };
};

/** Syncs each account that has used the device, and gives what each then has. */
const syncEachAccount = async (run, device) => {
  const { phone, ledger, line } = device;
  const holdings = [];
  const finish = async () => {
    await line.finish();
    return ledger.signedInId && holdings.push(holdingsOf(run, device));
  };
  // A sign-in pulls from the start, which would hide a fault of the cursor.
  await line.begin(phone.sync);
  await finish();
  const { signedInId } = ledger;
  for (const email of device.emails) {
    const accountId = run.accountIds[email];
    if (accountId !== signedInId && ledger.userIds.has(accountId)) {
      await device.signIn(email);
      await finish();
    }
  }
  return holdings;
};

/** Syncs on a sound network until nobody has anything to send, and compares. */
export const checkEnding = async run => {
  const { devices } = run;
  const pushCount = () =>
    sumBy(devices, ({ phone }) => phone.network.callsTo(PUSH).length);
  for (const { line } of devices) {
    while (line.call) {
      await line.lose();
    }
  }
  /** The holdings of each device that has synced since the last push. */
  let settled = [];
  for (let turn = 0; settled.length < devices.length; turn++) {
    assert(
      turn < MOST_ROUNDS * devices.length,
      'The devices never stop sending.',
    );
    const before = pushCount();
    const holdings = await syncEachAccount(
      run,
      devices.at(-1 - (turn % devices.length)),
    );
    settled = pushCount() > before ? [] : [...settled, holdings];
  }
  await checkServer(run);
  for (const holdings of settled.flat()) {
    const { label, strandedCount, state } = holdings;
    assert.deepEqual({ [label]: state }, { [label]: cloudOf(run, holdings) });
    run.count('excused: restored copies that stay on a device', strandedCount);
  }
};
