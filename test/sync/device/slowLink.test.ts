import { range } from 'es-toolkit';
import { selectSyncFailure } from '../../../app/src/store/selectors/sync';
import { PULL } from '../support/relay';
import { ANN, onEachBackend, syncAll } from '../support/world';

const TIMEOUT_MS = 15_000;

/** Each call takes as long as its bytes need. An unfinished upload never arrives. */
const throttle = (phone, bytesPerSecond) => {
  jest.useFakeTimers({
    advanceTimers: 1,
    doNotFake: ['nextTick', 'setImmediate'],
  });
  phone.network.otherwise = async call => {
    const neededMs = () => (1000 * call.bytes) / bytesPerSecond;
    if (neededMs() < TIMEOUT_MS) {
      await call.forward();
    }
    jest.advanceTimersByTime(Math.min(neededMs(), TIMEOUT_MS));
    if (neededMs() < TIMEOUT_MS) {
      call.answer();
    }
  };
};

/** Each is 100 records, with its Series record. */
const createMany = (phone, count) =>
  range(count).map(at => phone.create(`Item ${at}`, range(at, at + 99)));

const syncTimes = async (phone, count) => {
  const outcomes = [];
  while (outcomes.length < count) {
    outcomes.push(await phone.sync());
  }
  return outcomes;
};

const pullLimits = phone =>
  phone.network.callsTo(PULL).map(({ query }) => query.limit);

onEachBackend(world => {
  afterEach(() => jest.useRealTimers());

  const cloudWith = async seriesCount => {
    const a = await world.subscribed(ANN);
    const b = await world.signedIn(ANN);
    const ids = createMany(a, seriesCount);
    await syncAll(a);
    b.network.calls.length = 0;
    return { a, b, ids };
  };

  test('a pull that timed out comes in smaller pages at the next sync', async () => {
    const { a, b, ids } = await cloudWith(25);
    throttle(b, 8000);

    expect(await b.sync()).toBe('failed');
    expect(b.select(selectSyncFailure)).toContain('took too long');
    await syncAll(b);

    expect(pullLimits(b)).toEqual([undefined, ...Array(9).fill('250')]);
    expect(ids.map(b.values)).toEqual(ids.map(a.values));
  });

  test('pages grow back once the link is fast', async () => {
    const { b } = await cloudWith(25);
    throttle(b, 8000);
    await b.sync();

    throttle(b, 1e6);
    await syncAll(b);

    expect(pullLimits(b)).toEqual([undefined, '250', '500', '1000', undefined]);
    expect(b.docs()).toHaveLength(25);
  });

  test.each([
    [25, 8000, ['failed', 'done']],
    [10, 1000, ['failed', 'failed', 'done']],
    [2, 1000, ['failed', 'done']],
  ])(
    '%i series are pushed at %i bytes a second',
    async (seriesCount, bytesPerSecond, outcomes) => {
      const { a, b } = await cloudWith(0);
      const ids = createMany(a, seriesCount);
      throttle(a, bytesPerSecond);

      expect(await syncTimes(a, outcomes.length)).toEqual(outcomes);

      await syncAll(b);
      expect(a.pending()).toBe(0);
      expect(ids.map(b.values)).toEqual(ids.map(a.values));
    },
  );

  test('a lost connection shrinks nothing', async () => {
    const { b } = await cloudWith(5);
    b.network.loseReply(PULL);

    expect(await syncTimes(b, 2)).toEqual(['failed', 'done']);

    expect(pullLimits(b)).toEqual([undefined, undefined]);
  });

  test.each([
    ['1', 200, 1],
    ['101', 200, 2],
    ['1000000', 200, 20],
    ['0', 400, undefined],
    ['few', 400, undefined],
  ])(
    'the server answers a limit of %s with %i',
    async (limit, status, seriesCount) => {
      const { a } = await cloudWith(21);
      const [{ query, authorization }] = a.network.callsTo(PULL);

      const reply = await fetch(
        `${world.server.url}/sync/pull?cloudId=${query.cloudId}&limit=${limit}`,
        { headers: { authorization } },
      );

      const { changes } = await reply.json();
      expect([reply.status, changes?.length]).toEqual([status, seriesCount]);
    },
  );
});
