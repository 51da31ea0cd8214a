import assert from 'node:assert/strict';
import { PULL, PUSH } from '../support/relay';
import { ANN, BEN } from '../support/world';
import { createAccessOracle } from './accessOracle';
import { ACTIONS, passHundredDays, passTime } from './actions';
import { createDevice } from './device';
import { createEditOracle } from './editOracle';
import { createDice } from './random';
import { NAME, viewOfDoc, viewOfRecords } from './views';

const CAT = 'cat@example.com';
const STEPS = 150;
const WEIGHTS = Object.fromEntries(
  Object.entries(ACTIONS).map(([name, [weight]]) => [name, weight]),
);
const DEVICES = {
  'Ann’s phone': [ANN],
  'Ann’s tablet': [ANN],
  'Ben’s phone': [BEN],
  'Cat’s phone': [CAT],
  'the shop’s tablet': [BEN, CAT, ANN],
};

/** Everyone starts with a series in common, so that edits meet from step one. */
const shareFirstSeries = async (run, [owner, ...editors]) => {
  const [first, ...others] = run.devices;
  const [, create] = ACTIONS.create;
  create(run, first);
  await first.signIn(first.email);
  const { shareCode } = await owner.share(run.seriesIds[0]);
  run.access.known.get(run.seriesIds[0]).code = shareCode;
  run.codes.push(shareCode);
  for (const editor of editors) {
    const { seriesId } = await editor.join(shareCode);
    run.access.known.get(seriesId).editors.add(editor.id);
  }
  for (const device of others) {
    await device.signIn(device.email);
  }
};

const syncEachAccount = async device => {
  const { phone, usedEmails } = device;
  await device.unattended(phone.sync);
  // A sign-in pulls from the start, which would hide a fault of the cursor.
  const signedIn = phone.accountId() && device.email;
  for (const email of [...usedEmails].filter(used => used !== signedIn)) {
    await device.signIn(email);
  }
};

/** Rounds on a sound network, until one in which nobody has anything to send. */
const syncEverything = async ({ devices }) => {
  const pushCount = () =>
    devices.flatMap(({ phone }) => phone.network.callsTo(PUSH)).length;
  for (const device of devices) {
    while (device.call) {
      await device.loseCall();
    }
  }
  for (let round = 0, before; round < 2 || pushCount() > before; round++) {
    assert(round < 4, 'The devices never stop sending.');
    before = pushCount();
    for (const device of devices) {
      await syncEachAccount(device);
    }
  }
};

/** All that the server gives each account, asked without the app. */
const readServer = async ({ world, access }, emails) => {
  const views = new Map();
  for (const email of emails) {
    const user = await world.server.signIn(email);
    await user.pullPages(0, body => {
      access.served({ route: PULL, accountId: user.id, reply: { body } });
      for (const pulled of body.changes.filter(item => !item.series.deleted)) {
        views.set(pulled.series.id, viewOfRecords(pulled));
      }
    });
    for (const id of access.known.keys()) {
      if (!access.isMember(user.id, id)) {
        await assert.rejects(user.members(id), { code: 'NOT_FOUND' });
      }
    }
  }
  return views;
};

const checkDevice = ({ access, accountIds, count }, device, views) => {
  const { phone, name, usedEmails } = device;
  const expected = [...views].filter(([id]) =>
    [...usedEmails].some(email => access.isMember(accountIds[email], id)),
  );
  // A device that never heard its first push answered cannot tell its copy from
  // a restored one. If the series is by now purged, it keeps it, "not synced".
  const isStranded = ({ series: { id, ownerId } }) =>
    ownerId === null &&
    access.known.get(id)?.purged &&
    phone.badges(id).includes('notSynced');
  const docs = phone.docs();
  docs.filter(isStranded).forEach(() => count('copies kept as not synced'));
  expect({
    [name]: Object.fromEntries(
      docs
        .filter(doc => !isStranded(doc))
        .map(doc => [doc.series.id, viewOfDoc(doc)]),
    ),
    pending: phone.pending(),
  }).toEqual({ [name]: Object.fromEntries(expected), pending: 0 });
};

/** Plays one seed and checks its end. `count` tallies what it went through. */
export const simulate = async (world, seed, count) => {
  let lastValue = 0;
  const dice = createDice(seed);
  const run = {
    world,
    dice,
    count,
    edits: createEditOracle(world.server.clock),
    access: createAccessOracle(),
    unique: () => lastValue++,
    accountIds: {},
    devices: [],
    seriesIds: [],
    eventIds: [],
    codes: [],
    orphans: [],
  };
  const emails = [ANN, BEN, CAT];
  const members = [];
  for (const email of emails) {
    members.push(await world.server.subscriber(email));
    run.accountIds[email] = members.at(-1).id;
  }
  for (const [name, users] of Object.entries(DEVICES)) {
    run.devices.push(await createDevice(run, name, users));
  }
  await shareFirstSeries(run, members);

  const longBreakAt = dice.below(3 * STEPS);
  for (let step = 0; step < STEPS; step++) {
    await (step === longBreakAt
      ? passHundredDays(run)
      : passTime(run, dice.below(300)));
    const device = dice.pick(run.devices);
    const [, act] = ACTIONS[dice.weighted(WEIGHTS)];
    await act(run, device);
    await device.inspect();
  }

  await syncEverything(run);
  const views = await readServer(run, emails);
  for (const [id, { purged }] of run.access.known) {
    if (purged) {
      run.edits.purged(id, NAME);
    }
  }
  run.edits.check(views);
  run.devices.forEach(device => checkDevice(run, device, views));
};
