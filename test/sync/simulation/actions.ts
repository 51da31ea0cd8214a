import { randomUUID } from 'node:crypto';
import { pendingCountOf } from '../../../app/src/series/marks';
import { isOfOtherAccount } from '../../../app/src/sync/link';
import {
  createShareCode,
  joinSeries,
  leaveSeries,
  revokeMember,
} from '../../../app/src/store/thunks/sharing';
import { DAY_MS, HOUR_MS } from '../../../server/services/durations';
import { FEB, JAN, MAR } from '../support/phone';
import { PUSH } from '../support/relay';
import { TIMEOUT_MS } from './editOracle';
import { NAME, keyOf } from './views';

const CLOCK_ERRORS_MS = [0, 20_000, 3 * HOUR_MS, 365 * DAY_MS];
// Few series and months, so that edits meet.
const ENOUGH_SERIES = 2;
const MONTHS = [JAN, FEB, MAR];

/** In the order of creation: ids are random, and must not steer the run. */
const seriesOn = ({ seriesIds }, { phone }, role = undefined) =>
  seriesIds.filter(id => {
    const doc = phone.doc(id);
    return doc && (!role || role === (doc.link?.role ?? 'owner'));
  });

/** An action on one of the device's series, if it has one in that role. */
const onSeries = (role, act) => (run, device) => {
  const id = run.dice.pick(seriesOn(run, device, role));
  return id && act(run, device, id);
};

export const passTime = async ({ world, devices }, ms) => {
  world.wait(ms);
  const now = world.server.clock.now();
  for (const device of devices) {
    while (device.call && now - device.call.sentAt > TIMEOUT_MS - 1000) {
      await device.loseCall();
    }
  }
};

/** Storage takes a few more writes, and then the app is killed. */
const crashWhileSaving = async ({ dice, count }, device) => {
  count('kills while saving');
  device.phone.fillStorage(dice.below(4));
  await device.deliver({ mayBeForgotten: true });
  await device.restart();
  device.phone.services.reports.length = 0;
};

/**
 * Moves the device's task on, until it ends or others get a turn. They get one
 * most often during a push, when what was just pulled can go out of date.
 */
const advance = async (run, device) => {
  while (
    device.call &&
    run.dice.percent(device.call.route === PUSH ? 75 : 95)
  ) {
    if (run.dice.percent(device.call.route === PUSH ? 8 : 2)) {
      await device.loseCall();
    } else if (!device.call.reply) {
      await device.serve();
    } else if (run.dice.percent(4)) {
      await crashWhileSaving(run, device);
    } else {
      await device.deliver();
    }
    await device.inspect();
  }
};

/** A device has one task at a time; while it is busy, that one goes on. */
const perform = async (run, device, task) => {
  if (!device.phone.accountId()) {
    await device.signIn(device.email);
  }
  if (!device.call) {
    await device.begin(task);
  }
  await advance(run, device);
};

/** Each device types its own value into one cell, in the same millisecond. */
const enter = ({ dice, unique }, devices, id) => {
  const column = dice.percent(80) ? 'observations' : 'overrides';
  const month = dice.pick(MONTHS);
  for (const device of devices) {
    const value = dice.percent(15) ? null : unique();
    const type = () => device.phone.enter(id, month, value, column);
    if (device.phone.doc(id)) {
      device.edit(keyOf(column, { month }), type, id);
    }
  }
};

const eventsOn = ({ eventIds }, { phone }, id) =>
  eventIds.filter(eventId =>
    phone.doc(id).events.some(event => event.id === eventId && !event.deleted),
  );

const changeEvent = (run, device, id, eventId, deleted) => {
  const event = { id: eventId, label: `Event ${run.unique()}`, deleted };
  device.edit(keyOf('events', event), () => device.phone.tag(id, event), id);
};

/** Each with how often it is drawn. */
export const ACTIONS = {
  sync: [50, (run, device) => perform(run, device, device.phone.sync)],

  create: [
    4,
    (run, device) => {
      if (seriesOn(run, device).length < ENOUGH_SERIES) {
        device.edit(NAME, () => {
          run.seriesIds.push(device.phone.create(`Series ${run.unique()}`));
          return run.seriesIds.at(-1);
        });
      }
    },
  ],
  enter: [
    40,
    onSeries(undefined, (run, device, id) => enter(run, [device], id)),
  ],
  enterAtOnce: [
    4,
    onSeries(undefined, (run, device, id) =>
      enter(run, [device, run.dice.pick(run.devices)], id),
    ),
  ],
  tag: [
    20,
    onSeries(undefined, (run, device, id) => {
      const live = eventsOn(run, device, id);
      if (live.length === 0 || run.dice.percent(15)) {
        run.eventIds.push(randomUUID());
        changeEvent(run, device, id, run.eventIds.at(-1), false);
      } else {
        changeEvent(run, device, id, run.dice.pick(live), run.dice.percent(40));
      }
    }),
  ],
  rename: [
    8,
    onSeries('owner', ({ unique }, device, id) => {
      const name = `Series ${unique()}`;
      device.edit(NAME, () => device.phone.tune(id, { name }), id);
    }),
  ],
  delete: [
    4,
    onSeries('owner', (_run, device, id) => {
      const remove = () => {
        device.undo = { id, thunk: device.phone.delete(id) };
      };
      const doc = device.phone.doc(id);
      if (!isOfOtherAccount(doc, device.phone.accountId())) {
        device.edit(NAME, remove, id);
      } else if (pendingCountOf(doc) === 0) {
        // No deletion: only this copy goes. Warned of unsent edits, the user cancels.
        device.removeCopy(id);
      }
    }),
  ],
  undo: [
    8,
    (_run, device) => {
      const { undo, phone } = device;
      device.undo = null;
      if (undo) {
        device.edit(NAME, () => phone.dispatch(undo.thunk), undo.id);
      }
    },
  ],

  share: [
    8,
    onSeries('owner', (run, device, id) =>
      perform(run, device, async () => {
        const { payload } = await device.phone.dispatch(createShareCode(id));
        run.codes.push(...(payload.shareCode ? [payload.shareCode] : []));
      }),
    ),
  ],
  join: [
    12,
    (run, device) => {
      const code = run.dice.pick(run.codes.slice(-2));
      const join = () => device.phone.dispatch(joinSeries(code));
      return code && perform(run, device, join);
    },
  ],
  revoke: [
    8,
    onSeries('owner', (run, device, seriesId) => {
      const editors = run.access.known.get(seriesId)?.editors ?? [];
      const userId = run.dice.pick([...editors]);
      const revoke = () =>
        device.phone.dispatch(revokeMember({ seriesId, userId }));
      return userId && perform(run, device, revoke);
    }),
  ],
  leave: [
    2,
    onSeries('editor', (run, device, id) =>
      perform(run, device, () => {
        device.leavingId = id;
        return device.phone.dispatch(leaveSeries(id));
      }),
    ),
  ],

  restart: [2, (_run, device) => device.restart()],
  changePerson: [
    4,
    ({ dice }, device) =>
      device.emails.length > 1 && device.signIn(dice.pick(device.emails)),
  ],
  setClock: [
    6,
    ({ dice }, { phone }) => {
      phone.clockErrorMs = dice.pick(CLOCK_ERRORS_MS) * dice.pick([1, -1]);
    },
  ],
  lateRequest: [
    4,
    ({ dice, orphans }) =>
      orphans.length > 0 && orphans.splice(dice.below(orphans.length), 1)[0](),
  ],
  pause: [2, run => passTime(run, run.dice.below(5 * 60_000))],
};

const deleteAnEvent = onSeries(undefined, (run, device, id) => {
  const [oldestId] = eventsOn(run, device, id);
  return oldestId && changeEvent(run, device, id, oldestId, true);
});

/** Long enough for every token to expire and every tombstone to be purged. */
export const passHundredDays = async run => {
  const { server } = run.world;
  // A last deletion, which the other devices will hear of only by its absence.
  const device = run.dice.pick(run.devices);
  deleteAnEvent(run, device);
  await perform(run, device, device.phone.sync);
  await passTime(run, 100 * DAY_MS);
  const { series, events } = await server.dump();
  for (const { id } of series.filter(row => row.deleted)) {
    run.access.known.get(id).purged = true;
  }
  for (const event of events.filter(row => row.deleted)) {
    run.edits.purged(event.seriesId, keyOf('events', event));
  }
  await server.upkeep();
};
