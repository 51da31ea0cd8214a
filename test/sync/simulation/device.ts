import assert from 'node:assert/strict';
import { signOut } from '../../../app/src/store/thunks/account';
import { PULL, PUSH } from '../support/relay';
import { pushedRecords, viewOfDoc, wasJudged } from './views';

/**
 * A phone whose every call waits until the simulation moves it, so that a seed
 * decides the order of all that happens. It tells the oracles what it sees.
 */
export const createDevice = async (run, name, emails) => {
  const { world, edits, access, orphans, count } = run;
  const phone = await world.phone();
  const { clock } = world.server;
  /** By series, the account that it was first sent or received under. */
  const holders = new Map();
  const mayVanish = new Set();
  let heldIds = [];
  /** What the app may take the server's time less its own to be. */
  let offsets = [0];
  let unattended = false;
  let wake = () => {};

  const noteSent = call => {
    call.accountId = run.accountIds[device.email];
    call.sentAt = clock.now();
    const records = call.route === PUSH ? pushedRecords(call) : [];
    call.edits = records.map(record => edits.carriedBy(device, record));
    for (const { seriesId } of records) {
      const holder = holders.get(seriesId) ?? call.accountId;
      assert.equal(holder, call.accountId, 'A series crossed accounts.');
      holders.set(seriesId, holder);
    }
  };

  const serve = async call => {
    await call.forward();
    count('calls');
    if (call.reply.status !== 200) {
      assert(call.reply.status < 500, 'The server failed.');
      return;
    }
    count(call.route);
    call.removable = access.served(call);
    const records = call.route === PUSH ? pushedRecords(call) : [];
    records.forEach(({ result }, at) => {
      count(`results: ${result.status}`);
      if (call.edits[at] && wasJudged(result)) {
        edits.arrived(call.edits[at]);
      }
    });
  };

  const answer = (call, { mayBeForgotten }) => {
    const { status, body } = call.reply;
    if (status === 200) {
      const offset = body.serverTime - phone.services.clock.now();
      offsets = mayBeForgotten ? [...offsets, offset] : [offset];
      call.removable.forEach(id => mayVanish.add(id));
      for (const edit of call.edits.filter(sent => sent?.arrived)) {
        edit.acknowledged ||= !mayBeForgotten;
      }
      for (const { series } of call.route === PULL ? body.changes : []) {
        if (!heldIds.includes(series.id) && !series.deleted) {
          holders.set(series.id, call.accountId);
        }
      }
    }
    call.answer();
  };

  /** Does something, then waits until the app is done or waits on a call. */
  const andSettle = act =>
    new Promise(resolve => {
      wake = resolve;
      act();
    });

  const takeCall = () => {
    const { call } = device;
    device.call = null;
    return call;
  };

  /** A request that its sender has given up on may still reach the server. */
  const abandon = call => {
    if (!call.reply) {
      orphans.push(() => serve(call));
    }
    count(call.reply ? 'lost replies' : 'lost or late requests');
    call.drop();
  };

  phone.network.otherwise = async call => {
    try {
      noteSent(call);
      if (unattended) {
        await serve(call);
        answer(call, { mayBeForgotten: false });
        return;
      }
      device.call = call;
      wake();
    } catch (error) {
      run.failure ??= error;
      call.drop();
    }
  };

  const device = {
    name,
    phone,
    emails,
    email: emails[0],
    usedEmails: new Set(),
    /** The call on which the app's present task waits, if it has one. */
    call: null,
    leavingId: null,
    undo: null,

    begin: task =>
      andSettle(() => {
        const { store } = phone;
        task().then(() => store === phone.store && wake());
      }),
    serve: () => serve(device.call),
    deliver: (options = { mayBeForgotten: false }) =>
      andSettle(() => answer(takeCall(), options)),
    loseCall: () => andSettle(() => abandon(takeCall())),

    restart: async () => {
      count('restarts');
      phone.kill();
      if (device.call) {
        abandon(takeCall());
      }
      phone.freeStorage();
      device.undo = null;
      await phone.open();
      await device.begin(phone.foreground);
    },

    /** Runs a task to its end on a sound network. */
    unattended: async task => {
      unattended = true;
      const result = await task();
      unattended = false;
      await device.inspect();
      return result;
    },

    signIn: email =>
      device.unattended(async () => {
        await phone.run(signOut());
        if (device.call) {
          abandon(takeCall());
        }
        Object.assign(device, { email, undo: null });
        device.usedEmails.add(email);
        await phone.signIn(email);
      }),

    /** Lets the user act on a series, and records what changed on screen. */
    edit: (key, act, knownId = undefined) => {
      const seen = viewOfDoc(knownId && phone.doc(knownId))[key] ?? null;
      const result = act();
      const seriesId = knownId ?? result;
      const value = viewOfDoc(phone.doc(seriesId))[key] ?? null;
      if (value !== seen) {
        const now = phone.services.clock.now();
        const believed = offsets.map(offset => now + offset);
        edits.made({ device, seriesId, key, value, seen, believed });
        count('edits');
      }
      if (!phone.doc(seriesId) && !holders.has(seriesId)) {
        mayVanish.add(seriesId);
      }
    },

    removeCopy: id => {
      mayVanish.add(id);
      phone.delete(id);
    },

    /** No series may leave the device without a cause. */
    inspect: async () => {
      await phone.save();
      const ids = phone.store.getState().series.rows.map(doc => doc.series.id);
      for (const id of heldIds.filter(held => !ids.includes(held))) {
        assert(
          mayVanish.has(id) || device.leavingId === id,
          `A series vanished from ${name}.`,
        );
        edits.droppedBy(device, id);
      }
      heldIds = ids;
      mayVanish.clear();
      device.leavingId = device.call && device.leavingId;
      if (run.failure) {
        throw run.failure;
      }
    },
  };
  return device;
};
