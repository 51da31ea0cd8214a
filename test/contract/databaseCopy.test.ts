import { replySchema } from '@monthcast/domain';
import { deployServer } from '../../dev/api/builtServer';
import { createUser } from '../../dev/api/client';
import { aSeries } from '../../dev/api/records';
import { createScratchDatabase, withClient } from '../../dev/postgres';
import { outcomeOf } from './support';

const NOTICE =
  /is a copy.*\n {2}npm run after-restore -w server\n.*\n {2}npm run after-move -w server\n/s;

const COPY_ROWS = 'CREATE TEMP TABLE dumped AS TABLE database_identity';
const LOAD_ROWS = 'INSERT INTO database_identity TABLE dumped';

// What each kind of copy leaves behind, since the tests may assume neither
// PostgreSQL's client programs nor a second cluster.
const COPIES = {
  'a restore in place': `${COPY_ROWS}; TRUNCATE database_identity; ${LOAD_ROWS}`,
  'a data-only restore': `${COPY_ROWS}; ${LOAD_ROWS}`,
  'a restore that is half done': 'TRUNCATE database_identity',
  'another cluster':
    "UPDATE database_identity SET location[1] = '1', written_by = DEFAULT",
  'a promoted replica':
    "UPDATE database_identity SET location[3] = '0', written_by = DEFAULT",
};

let deployment;
beforeAll(async () => {
  deployment = await deployServer();
});
afterAll(() => deployment?.remove());

const query = statement =>
  withClient(deployment.databaseUrl, client => client.query(statement));

const startWithSeries = async () => {
  const server = await deployment.start();
  const user = await deployment.subscriber(server.url);
  await user.push({ series: [aSeries()] });
  return { server, user };
};

it.each([
  ['afterRestore.js', '401 UNAUTHENTICATED'],
  ['afterMove.js', 'ok'],
])(
  'starts on a copy only after %s, when an old token gets %s',
  async (command, outcome) => {
    const { server, user } = await startWithSeries();
    await server.stop();
    const copy = await createScratchDatabase(deployment.databaseUrl);
    const settings = { DATABASE_URL: copy.url };
    try {
      await expect(deployment.start(settings)).rejects.toThrow(NOTICE);
      await expect(
        deployment.runCommand([command, '--help'], settings),
      ).rejects.toThrow('Unknown option');
      await expect(deployment.start(settings)).rejects.toThrow(
        /^Exit 1: .* is a copy/,
      );

      await deployment.runCommand([command], settings);
      const { url, stop } = await deployment.start(settings);
      expect(await outcomeOf(createUser(url, user).pull())).toBe(outcome);
      const again = await deployment.subscriber(url, user.account.email);
      expect((await again.pull()).changes).toHaveLength(1);
      await stop();
    } finally {
      await copy.drop();
    }
  },
);

it.each(Object.entries(COPIES))(
  'serves nothing from %s under a running server until told, and says so once',
  async (_name, statement) => {
    const { server, user } = await startWithSeries();
    await query(statement);
    const calls = [
      user.pull(),
      user.push({ series: [aSeries()] }),
      user.call('GET /health', replySchema),
    ];
    expect(await Promise.all(calls.map(outcomeOf))).toEqual(
      calls.map(() => '503 UNAVAILABLE'),
    );

    await deployment.runCommand(['afterMove.js']);
    expect((await user.pull()).changes).toHaveLength(1);
    const { output } = await server.stop();
    expect(output).toMatch(NOTICE);
    expect(output.match(/is a copy/g)).toHaveLength(1);
  },
);

it('answers 503 while a restore has its tables dropped', async () => {
  const { server, user } = await startWithSeries();
  await query('ALTER TABLE database_identity RENAME TO dropped');
  const outcome = await outcomeOf(user.pull());
  await query('ALTER TABLE dropped RENAME TO database_identity');
  await server.stop();
  expect(outcome).toBe('503 UNAVAILABLE');
});

it('knows its database by cluster, id and timeline, and through a full vacuum', async () => {
  const { server, user } = await startWithSeries();
  await query('VACUUM (FULL, FREEZE) database_identity');
  expect(await outcomeOf(user.pull())).toBe('ok');
  await server.stop();
  const { rows } = await query('SELECT location FROM database_identity');
  expect(rows[0].location.join(' ')).toMatch(/^\d{19} \d+ [\dA-F]{8}$/);
});
