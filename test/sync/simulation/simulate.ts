import assert from 'node:assert/strict';
import { SYNC_LIMITS } from '@monthcast/domain';
import axios from 'axios';
import { sortBy } from 'es-toolkit';
import { ANN, BEN } from '../support/world';
import { ACTIONS } from './actions';
import { create, edit, idsOn } from './actions/editing';
import { passHundredDays, passTime } from './actions/network';
import { createDevice } from './device';
import { checkEnding } from './ending';
import { createAccessOracle } from './oracles/access';
import { createCloudOracle } from './oracles/cloud';
import { createDice } from './random';

const CAT = 'cat@example.com';
const STEPS = 150;
const DEVICES = {
  'Ann’s phone': [ANN],
  'Ann’s tablet': [ANN],
  'Ben’s phone': [BEN],
  'the shop’s tablet': [BEN, CAT, ANN],
  // Nobody has signed in on the last one when the play begins.
  'the new phone': [CAT, ANN],
};

const createRun = (world, dice, { count, note = () => {} }) => {
  let lastValue = 0;
  const access = createAccessOracle();
  return {
    world,
    dice,
    count,
    note,
    access,
    cloud: createCloudOracle(world.server.clock, count),
    unique: () => ++lastValue,
    mostSharedFirst: ids =>
      sortBy(ids, [id => -(access.known.get(id)?.editors.size ?? -1)]),
    accountIds: {},
    devices: [],
    codes: [],
    backups: [],
    /** Requests that were given up on, each as the function that serves it. */
    orphans: [],
  };
};

/** Everyone starts with a series in common, so that edits meet from step one. */
const setUp = async run => {
  const members = [];
  for (const email of [ANN, BEN, CAT]) {
    members.push(await run.world.server.subscriber(email));
    run.accountIds[email] = members.at(-1).id;
  }
  for (const [name, emails] of Object.entries(DEVICES)) {
    run.devices.push(await createDevice(run, name, emails));
  }
  const start = async device => {
    await device.signIn(device.email);
    await device.line.finish();
  };
  const [owner, ...editors] = members;
  const [first, ...others] = run.devices;
  create(run, first);
  edit(run, first, 'groups');
  await start(first);
  const [seriesId] = idsOn(first);
  const known = run.access.known.get(seriesId);
  known.code = (await owner.share(seriesId)).shareCode;
  run.codes.push(known.code);
  for (const editor of editors) {
    await editor.join(known.code);
    known.editors.add(editor.id);
  }
  for (const device of others.slice(0, -1)) {
    await start(device);
  }
};

const play = async run => {
  const { dice } = run;
  const longBreakAt = dice.below(3 * STEPS);
  for (let step = 0; step < STEPS; step++) {
    await (step === longBreakAt
      ? passHundredDays(run)
      : passTime(run, dice.below(300)));
    const device = dice.pick(run.devices);
    const act = dice.pick(ACTIONS);
    run.note(`${step}. ${device.name}: ${act.name}`);
    await act(run, device);
    device.ledger.check();
  }
};

/**
 * Plays one seed on an empty world, and rejects if an oracle objects. `count`
 * tallies what it went through, and `note` is told each step.
 */
export const simulate = async (world, seed, listeners) => {
  const limits = { ...SYNC_LIMITS };
  if (seed % 2 === 0) {
    // Tiny pages and pushes, so that faults also fall between them.
    Object.assign(SYNC_LIMITS, { pullRecords: 8, pushRecords: 4 });
  }
  // Ids decide the order of pages and pushes, so the app's are seeded too.
  crypto.randomUUID = createDice(`ids ${seed}`).id;
  const { adapter } = axios.defaults;
  axios.defaults.adapter = world.relay.adapter;
  try {
    const run = createRun(world, createDice(seed), listeners);
    await setUp(run);
    await play(run);
    await checkEnding(run);
    assert.deepEqual({ crashReports: world.clear() }, { crashReports: [] });
  } finally {
    world.clear();
    axios.defaults.adapter = adapter;
    delete crypto.randomUUID;
    Object.assign(SYNC_LIMITS, limits);
  }
};
