import assert from 'node:assert/strict';
import { ACCOUNT, PULL, PUSH } from '../support/relay';
import { received, sent } from './oracles/exchange';
import { claimed } from './oracles/moves';
import { CLOCK_LEAD_MS } from './oracles/versions';

/**
 * A phone's calls. Each waits until the simulation moves it, so that a seed
 * decides the order of all that happens, and each is shown to the oracles.
 */
export const createLine = (run, { name, phone, ledger }) => {
  const { world, access, cloud, orphans, count, note } = run;
  const { clock } = world.server;
  let wake = () => {};
  let pulledAt = 0;

  const serve = async call => {
    await call.forward();
    count('calls');
    const { status, body } = call.reply;
    note(`${name}: ${call.route} is served`, call.body, body);
    assert(
      [200, 401, 404, 409].includes(status),
      `The server answered ${status}.`,
    );
    if (status !== 200) {
      return;
    }
    access.served(call);
    call.servedAt = clock.now();
    call.cap = call.servedAt + CLOCK_LEAD_MS;
    const read = { [PULL]: cloud.pulled, [PUSH]: cloud.pushed }[call.route];
    call.news = read?.(call);
  };

  const setClockBy = ({ reply }) => {
    ledger.offsets = [reply.body.serverTime - phone.services.clock.now()];
  };

  const hear = call => {
    if (call.reply.status === 401) {
      ledger.signedInId = null;
    }
    if (call.reply.status !== 200) {
      return;
    }
    setClockBy(call);
    if (call.route === ACCOUNT && !ledger.mustAsk()) {
      claimed(ledger);
    }
    if (call.route === PULL) {
      pulledAt = call.servedAt;
    }
    if (call.news) {
      received(ledger, call, count);
    }
  };

  /** Waits until the app is done or waits on a call, and has `tell` tell the ledger. */
  const settle = async (act, tell = () => {}) => {
    const onEnd = await new Promise((resolve, reject) => {
      wake = resolve;
      Promise.resolve(act()).catch(reject);
    });
    tell();
    onEnd?.();
    ledger.check();
    const { call } = line;
    if (call) {
      const accountId = ledger.signedInId;
      Object.assign(call, { accountId, pulledAt, sentAt: clock.now() });
      call.versions = call.route === PUSH && sent(ledger, call);
    }
  };

  const takeCall = () => {
    const { call } = line;
    line.call = null;
    return call;
  };

  phone.network.otherwise = async call => {
    if (!call.route.startsWith('POST /auth/')) {
      line.call = call;
      return wake();
    }
    await call.forward();
    if (call.route.endsWith('signin')) {
      setClockBy(call);
    }
    call.answer();
  };

  const line = {
    /** The call on which the app's present task waits, if it has one. */
    call: null,
    task: null,

    /** `onStart` runs when the task first rests, and `onEnd` with its result. */
    begin: (task, { onStart, onEnd } = {}) =>
      settle(() => {
        const { store } = phone;
        line.task = task().then(
          result => store === phone.store && wake(() => onEnd?.(result)),
        );
        return line.task;
      }, onStart),
    serve: () => serve(line.call),
    deliver: () => {
      const call = takeCall();
      note(`${name}: ${call.route} is answered`);
      return settle(
        () => call.answer(),
        () => hear(call),
      );
    },
    /** A request that its sender has given up on may still reach the server. */
    abandon: () => {
      const call = takeCall();
      if (!call.reply) {
        orphans.push(() => serve(call));
      }
      note(`${name}: ${call.route} is lost`);
      count(call.reply ? 'lost replies' : 'lost or late requests');
      call.drop();
    },
    lose: () => settle(line.abandon),
    /** Runs the present task to its end on a sound network. */
    finish: async () => {
      while (line.call) {
        await (line.call.reply ? line.deliver() : line.serve());
      }
    },
  };
  return line;
};
