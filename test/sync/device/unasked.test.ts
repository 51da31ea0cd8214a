import { selectSyncFailure } from '../../../app/src/store/selectors/sync';
import { sendPending } from '../../../app/src/store/thunks/sync';
import { FEB, JAN } from '../support/phone';
import { ACCOUNT, PUSH } from '../support/relay';
import { ANN, worldForEachTest } from '../support/world';

const world = worldForEachTest('memory');

const stops = [];
afterEach(async () => {
  for (const stop of stops.splice(0)) {
    stop();
    // Work in slices shares one timer, which must not be left behind.
    await jest.advanceTimersByTimeAsync(100);
  }
  jest.useRealTimers();
});

/** Starts the app's timers on a clock that the test can also move on. */
const runInBackground = phone => {
  jest.useFakeTimers({
    advanceTimers: 1,
    doNotFake: ['nextTick', 'setImmediate'],
  });
  let setOnline;
  phone.services.connectivity.subscribe = listener => {
    setOnline = listener;
    return () => {};
  };
  stops.push(phone.store.startBackgroundWork());
  phone.network.calls = [];
  return {
    setOnline,
    wait: ms => jest.advanceTimersByTimeAsync(ms).then(phone.idle),
  };
};

test('syncs once, a few seconds after the last of a run of edits', async () => {
  const { id, a } = await world.twoPhones();
  const { wait } = runInBackground(a);

  a.enter(id, JAN, 11);
  await wait(3000);
  a.enter(id, FEB, 21);
  await wait(3000);
  expect(a.network.calls).toEqual([]);

  await wait(3000);
  expect(await world.storedValues()).toEqual([11, 21]);
  await wait(12_000);
  expect(a.network.callsTo(ACCOUNT)).toHaveLength(1);
});

test('waits quietly while offline, and syncs when the connection returns', async () => {
  const { id, a } = await world.twoPhones();
  const { wait, setOnline } = runInBackground(a);
  setOnline(false);

  a.enter(id, JAN, 11);
  await wait(6000);
  expect([a.network.calls, a.select(selectSyncFailure)]).toEqual([[], null]);

  setOnline(true);
  await wait(6000);
  expect(await world.storedValues()).toEqual([11, 20]);
});

test('calls nobody without a subscription', async () => {
  const phone = await world.signedIn(ANN);
  const { wait } = runInBackground(phone);

  phone.create('Lawn care', [10]);
  await wait(6000);

  expect(phone.network.calls).toEqual([]);
});

test('on leaving the app, sends a value that is saved as it leaves', async () => {
  const { id, a } = await world.twoPhones();
  a.network.calls = [];
  await a.dispatch(sendPending());
  expect(a.network.calls).toEqual([]);

  const leaving = a.dispatch(sendPending());
  a.enter(id, JAN, 11);
  await leaving;

  expect(a.network.callsTo(PUSH)).toHaveLength(1);
  expect(await world.storedValues()).toEqual([11, 20]);
});
