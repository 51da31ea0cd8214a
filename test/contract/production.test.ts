import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { deployServer } from '../../dev/api/builtServer';
import { aSeries } from '../../dev/api/records';
import { dependencies } from '../../server/package.json';
import { outcomeOf } from './support';

describe('the production build', () => {
  let deployment;
  beforeAll(async () => {
    deployment = await deployServer();
  });
  afterAll(() => deployment?.remove());

  it('is tried with the packages that a deployment loads', () => {
    const resolveIn = cwd =>
      execFileSync(
        process.execPath,
        [
          '-p',
          'process.argv.slice(1).map(name => require.resolve(name))',
          ...Object.keys(dependencies),
        ],
        { cwd, encoding: 'utf8' },
      );
    expect(resolveIn(deployment.folder)).toBe(
      resolveIn(join(__dirname, '../../server')),
    );
  });

  it('does not start without its secret, and says so', async () => {
    await expect(deployment.start({ SERVER_SECRET: '' })).rejects.toThrow(
      /^Exit 1: SERVER_SECRET is missing\. Set it to .*\n$/,
    );
  });

  it('does not start when its verifier cannot be loaded', async () => {
    await expect(
      deployment.start({ RECEIPT_VERIFIER: 'absent.mjs' }),
    ).rejects.toThrow('Exit 1: RECEIPT_VERIFIER could not be loaded');
  });

  it('does not create a database that is missing', async () => {
    const url = Object.assign(new URL(deployment.databaseUrl), {
      pathname: '/monthcast_absent',
    });
    await expect(deployment.start({ DATABASE_URL: url.href })).rejects.toThrow(
      'Exit 1: The database at DATABASE_URL did not open',
    );
  });

  it('warns and confirms no receipt when no verifier is set', async () => {
    const server = await deployment.start({ RECEIPT_VERIFIER: '' });
    expect(await outcomeOf(deployment.subscriber(server.url))).toBe(
      '503 BILLING_UNAVAILABLE',
    );
    expect((await server.stop()).output).toContain(
      'RECEIPT_VERIFIER is not set',
    );
  });

  it('signs everyone out and keeps the series on the after-restore command', async () => {
    const { url } = await deployment.start();
    const before = await deployment.subscriber(url);
    await before.push({ series: [aSeries()] });
    await deployment.runCommand(['afterRestore.js']);

    expect(await outcomeOf(before.pull())).toBe('401 UNAUTHENTICATED');
    const after = await deployment.subscriber(url, before.account.email);
    expect(after.account.cloudId).not.toBe(before.account.cloudId);
    expect((await after.pull()).changes).toHaveLength(1);
  });
});
