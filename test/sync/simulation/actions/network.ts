import { DAY_MS, HOUR_MS } from '../../../../server/services/durations';
import { PUSH } from '../../support/relay';
import { mayHaveForgotten, snapshotOf } from '../oracles/restarts';
import { deleteOfEachList } from './editing';

const CLOCK_ERRORS_MS = [0, 20_000, 3 * HOUR_MS, 365 * DAY_MS];
/** Just short of the app's timeout. */
const LONGEST_WAIT_MS = 14_000;

export const passTime = async ({ world, devices }, ms) => {
  world.wait(ms);
  const now = world.server.clock.now();
  for (const { line } of devices) {
    while (line.call && now - line.call.sentAt > LONGEST_WAIT_MS) {
      await line.lose();
    }
  }
};

/** Storage takes a few more writes, and then the app is killed. */
const crashWhileSaving = async ({ dice, count }, device) => {
  const { phone, ledger, line } = device;
  count('kills while saving a reply');
  await phone.save();
  const before = snapshotOf(ledger);
  phone.fillStorage(dice.below(4));
  await line.deliver();
  const after = snapshotOf(ledger);
  await device.restart(() => mayHaveForgotten(ledger, before, after));
  phone.services.reports.length = 0;
};

/**
 * Moves the device's task on, until it ends or others get a turn. They get one
 * most often during a push, when what was just pulled can go out of date.
 */
export const advance = async (run, device) => {
  const { line } = device;
  while (line.call && run.dice.percent(line.call.route === PUSH ? 75 : 95)) {
    if (run.dice.percent(line.call.route === PUSH ? 8 : 2)) {
      await line.lose();
    } else if (!line.call.reply) {
      await line.serve();
    } else if (line.call.news && run.dice.percent(5)) {
      await crashWhileSaving(run, device);
    } else {
      await line.deliver();
    }
  }
};

/** A device has one task at a time; while it is busy, that one goes on. */
export const perform = async (run, device, task, hooks = undefined) => {
  if (!device.ledger.signedInId) {
    await (run.dice.percent(40) && device.signIn(device.email));
  } else if (!device.line.call) {
    await device.line.begin(task, hooks);
  }
  await advance(run, device);
};

export const sync = (run, device) => perform(run, device, device.phone.sync);

export const restart = async (_run, device) => {
  await device.phone.save();
  await device.restart();
};

export const setClock = ({ dice, note }, { phone }) => {
  phone.clockErrorMs = dice.pick(CLOCK_ERRORS_MS) * dice.pick([1, -1]);
  note(`its clock is off by ${phone.clockErrorMs} ms`);
};

export const lateRequest = ({ dice, orphans }) =>
  orphans.length > 0 && orphans.splice(dice.below(orphans.length), 1)[0]();

export const pause = run => passTime(run, run.dice.below(5 * 60_000));

/** Long enough for every token to expire and every tombstone to be purged. */
export const passHundredDays = async run => {
  // Last deletions, which other devices will hear of only by their absence.
  const deleter = run.dice.pick(run.devices);
  deleteOfEachList(run, deleter);
  await sync(run, deleter);
  run.note('100 days pass');
  run.count('breaks of 100 days');
  await passTime(run, 100 * DAY_MS);
  for (const device of run.devices) {
    device.undo = null;
  }
  run.access.purge();
  run.cloud.purge();
  await run.world.server.upkeep();
};
