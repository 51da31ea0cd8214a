import { setTimeout as sleep } from 'node:timers/promises';
import { replySchema } from '@monthcast/domain';
import { deployServer } from '../../../dev/api/builtServer';
import { createUser } from '../../../dev/api/client';
import { anObservation, aSeries, monthsOf } from '../../../dev/api/records';
import { outcomeOf, times } from '../../contract/support';
import { startDatabaseLink } from './databaseLink';
import { createReader, holdLock, latestValues } from './races';

// These load every core, and slow down manyfold when other suites do too.
jest.setTimeout(180_000);

describe('two processes of the production build', () => {
  let deployment;
  let link;
  let processes = [];
  /** One account, through each of the processes. */
  let devices;
  let series;

  beforeAll(async () => {
    deployment = await deployServer();
    link = await startDatabaseLink(deployment.databaseUrl);
  });
  afterAll(async () => {
    link?.close();
    await deployment?.remove();
  });
  beforeEach(async () => {
    // The first time, they also race to migrate the empty database.
    processes = await Promise.all(
      times(2, () => deployment.start({ DATABASE_URL: link.url })),
    );
    const user = await deployment.subscriber(processes[0].url);
    devices = processes.map(({ url }) => createUser(url, user));
    series = aSeries();
    await user.push({ series: [series] });
  });
  afterEach(() => Promise.all(processes.map(started => started.stop())));

  /** Stops a push after it has written its months, and before it commits. */
  const pushHalfway = async observations => {
    const lock = await holdLock(
      deployment.databaseUrl,
      'LOCK memberships IN SHARE MODE',
    );
    const outcome = outcomeOf(devices[0].push({ observations })).catch(
      () => 'no reply',
    );
    await lock.untilWaiting(1);
    return { lock, outcome };
  };

  it('fault 36: one killed mid-push stores none of it, and the other takes the retry', async () => {
    const observations = monthsOf(series.id, 100);
    const acknowledged = observations.slice(0, 10);
    await devices[0].push({ observations: acknowledged });
    const { lock, outcome } = await pushHalfway(observations);
    await processes[0].stop('SIGKILL');
    await lock.release();

    expect(await outcome).toBe('no reply');
    const reader = createReader();
    expect(await reader.catchUp(devices[1])).toEqual(
      latestValues(acknowledged),
    );
    await devices[1].push({ observations });
    expect(await reader.catchUp(devices[1])).toEqual(
      latestValues(observations),
    );
  });

  it('fault 36: both answer 503 while PostgreSQL is down, and recover by themselves', async () => {
    const observations = monthsOf(series.id, 100);
    const { lock, outcome } = await pushHalfway(observations);
    await lock.terminateServerSessions();
    expect(await outcome).toBe('503 UNAVAILABLE');
    await lock.release();
    link.cut();
    for (const device of devices) {
      expect(await outcomeOf(device.pull())).toBe('503 UNAVAILABLE');
      expect(await outcomeOf(device.call('GET /health', replySchema))).toBe(
        '503 UNAVAILABLE',
      );
    }

    link.mend();
    expect(await createReader().catchUp(devices[1])).toEqual({});
    await devices[0].push({ observations });
    expect(await createReader().catchUp(devices[1])).toEqual(
      latestValues(observations),
    );
  });

  it('fault 36: nothing acknowledged is lost through dropped connections and a kill', async () => {
    const failures = new Set();
    let turn = 0;
    const persist = async call => {
      for (;;) {
        const outcome = await outcomeOf(call(devices[turn++ % 2])).catch(
          () => 'no reply',
        );
        if (outcome === 'ok') {
          return;
        }
        failures.add(outcome);
        await sleep(5);
      }
    };

    const acknowledged = [];
    const write = async () => {
      const own = aSeries();
      for (let step = 0; step < 25; step++) {
        const observations = [anObservation(own.id, step)];
        await persist(device => device.push({ series: [own], observations }));
        acknowledged.push(...observations);
        if (acknowledged.length === 110) {
          await processes[0].stop('SIGKILL');
        } else if (acknowledged.length % 15 === 0) {
          link.cut();
          link.mend();
        }
      }
    };
    const read = async () => {
      const reader = createReader();
      while (acknowledged.length < 200) {
        await persist(reader.catchUp);
      }
      await persist(reader.catchUp);
      return reader.values;
    };
    const [first, second] = await Promise.all([
      ...times(2, read),
      ...times(8, write),
    ]);

    expect(first).toEqual(latestValues(acknowledged));
    expect(second).toEqual(first);
    expect([...failures].sort()).toEqual(['503 UNAVAILABLE', 'no reply']);
    expect((await processes[1].stop()).exitCode).toBe(0);
  });

  it('finishes the push in hand before it shuts down', async () => {
    const observations = monthsOf(series.id, 5);
    const { lock, outcome } = await pushHalfway(observations);
    const stopped = processes[0].stop();
    const isListening = () =>
      fetch(processes[0].url).then(
        () => true,
        () => false,
      );
    while (await isListening()) {
      await sleep(10);
    }
    await lock.release();

    expect(await outcome).toBe('ok');
    expect(await stopped).toMatchObject({
      exitCode: 0,
      output: expect.stringContaining('Stopped.'),
    });
    expect(await createReader().catchUp(devices[1])).toEqual(
      latestValues(observations),
    );
  });
});
