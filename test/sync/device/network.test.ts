import {
  selectLastSyncAt,
  selectSyncFailure,
  selectSyncing,
} from '../../../app/src/store/selectors/sync';
import { FEB, JAN } from '../support/phone';
import { ACCOUNT, PUSH } from '../support/relay';
import { syncAll, worldForEachTest } from '../support/world';

const world = worldForEachTest('memory');

const realPause = () => new Promise(resolve => setImmediate(resolve));

afterEach(() => jest.useRealTimers());

test('gives up on a silent server after 15 s, while local work goes on', async () => {
  const { id, a } = await world.twoPhones();
  a.enter(id, JAN, 11);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const syncing = a.sync();
  await a.network.holdRequest(ACCOUNT);

  await jest.advanceTimersByTimeAsync(14_999);
  await realPause();
  a.enter(id, FEB, 21);
  expect([await a.save(), a.select(selectSyncing)]).toEqual([true, true]);
  await jest.advanceTimersByTimeAsync(1);

  expect([await syncing, a.pending()]).toEqual(['failed', 2]);
  expect(a.select(selectSyncFailure)).toContain('took too long');
  jest.useRealTimers();
  await a.foreground();
  expect(await world.storedValues()).toEqual([11, 21]);
});

test.each([
  [429, '', 'Too many tries'],
  [500, { error: { code: 'INTERNAL', message: '' } }, 'having trouble'],
  [502, '<html>Bad gateway</html>', 'having trouble'],
  [200, '<html>Hotel Wi-Fi</html>', 'couldn’t be read'],
])(
  'keeps the queue and the sign-in on a %i %j',
  async (status, body, words) => {
    const { id, a } = await world.twoPhones();
    const lastSyncAt = a.select(selectLastSyncAt);
    a.enter(id, JAN, 11);
    a.network.answerWith(PUSH, status, body);

    expect([await a.sync(), a.pending()]).toEqual(['failed', 1]);
    expect(a.select(selectSyncFailure)).toContain(words);
    expect(a.select(selectLastSyncAt)).toBe(lastSyncAt);

    await syncAll(a);
    expect([a.pending(), a.select(selectSyncFailure)]).toEqual([0, null]);
    expect(a.select(selectLastSyncAt)).toBe(world.server.clock.now());
  },
);

test('stays signed in when the keychain cannot be read, and reports no detail', async () => {
  const { a } = await world.twoPhones();
  jest
    .spyOn(a.services.tokenStore, 'read')
    .mockRejectedValueOnce(new Error('Locked for ann@example.com'));

  expect(await a.sync()).toBe('failed');

  const [report] = a.services.reports.splice(0);
  expect(report.stack).not.toContain('example.com');
  await syncAll(a);
});

describe('the "sync pending" badge', () => {
  test('shows while sync is on, until the change is sent', async () => {
    const { id, a } = await world.twoPhones();

    a.enter(id, JAN, 11);
    expect(a.badges(id)).toEqual(['syncPending']);

    await syncAll(a);
    expect(a.badges(id)).toEqual([]);
  });

  test('shows with sync off only while the device is offline', async () => {
    let setOnline;
    const subscribe = listener => {
      setOnline = listener;
      return () => {};
    };
    const phone = await world.phone({ connectivity: { subscribe } });
    const stop = phone.store.startBackgroundWork();
    const id = phone.create('Lawn care', [10]);
    const online = phone.badges(id);

    setOnline(false);
    stop();

    expect([online, phone.badges(id)]).toEqual([[], ['syncPending']]);
  });
});
