import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { build } from 'esbuild';
import { createScratchDatabase } from '../postgres';
import { startMailbox } from '../standIns/mailbox';
import { writeReceipt } from '../standIns/receiptFormat';
import { DAY_MS } from '../../server/services/durations';
import { signIn } from './client';

const run = promisify(execFile);
const ROOT = join(__dirname, '../..');
/** Inside `server/`, like `dist/`, so a build loads the server's own packages. */
const BUILDS = join(ROOT, 'server/.cache');

type Settings = Record<string, string>;

/** Loaded before the server, to say at its exit how much memory it took. */
const MEMORY_PROBE = `process.on('exit', () =>
  console.log('Peak KB', process.resourceUsage().maxRSS))`;

const buildInto = (folder: string) =>
  Promise.all([
    run('npm', ['run', 'build', '-w', 'server', '--', `--outdir=${folder}`], {
      cwd: ROOT,
    }),
    build({
      entryPoints: [join(ROOT, 'dev/standIns/verifierModule.ts')],
      outfile: join(folder, 'verifier.mjs'),
      bundle: true,
      platform: 'node',
      format: 'esm',
    }),
    writeFile(join(folder, 'probe.js'), MEMORY_PROBE),
  ]);

const startProcess = async (cwd: string, env: Settings) => {
  const child = spawn(
    process.execPath,
    ['-r', join(cwd, 'probe.js'), 'main.js'],
    {
      cwd,
      env,
    },
  );
  const closed = once(child, 'close');
  let output = '';
  const record = (text: Buffer) => {
    output += text;
  };
  child.stdout.on('data', record);
  child.stderr.on('data', record);

  const address = () => /Listening on (\S+)\n/.exec(output)?.[1];
  let url = address();
  while (!url) {
    const ended = await Promise.race([
      once(child.stdout, 'data').then(() => false),
      closed.then(() => true),
    ]);
    if (ended) {
      throw new Error(
        `Exit ${child.exitCode}: ${output.replace(/Peak KB.*\n/, '')}`,
      );
    }
    url = address();
  }

  return {
    url,
    stop: async (signal: NodeJS.Signals = 'SIGTERM') => {
      child.kill(signal);
      await closed;
      const peakMemoryMb = Number(/Peak KB (\d+)/.exec(output)?.[1]) / 1024;
      return { exitCode: child.exitCode, output, peakMemoryMb };
    },
  };
};

type ServerProcess = Awaited<ReturnType<typeof startProcess>>;

/**
 * The production build in a folder of its own, with a scratch database, a
 * mailbox and the pretend store to run against.
 */
export const deployServer = async () => {
  const database = await createScratchDatabase();
  await mkdir(BUILDS, { recursive: true });
  const folder = await mkdtemp(join(BUILDS, 'server-'));
  await buildInto(folder);
  const mailbox = await startMailbox();
  const settings: Settings = {
    DATABASE_URL: database.url,
    SERVER_SECRET: 'A secret for a trial, which guards nothing.',
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'signin@monthcast.test',
    RECEIPT_VERIFIER: 'verifier.mjs',
    PORT: '0',
  };
  const processes: ServerProcess[] = [];
  let people = 0;

  return {
    folder,
    databaseUrl: database.url,
    start: async (changes: Settings = {}) => {
      const started = await startProcess(folder, { ...settings, ...changes });
      processes.push(started);
      return started;
    },
    /** Runs another entry of the build, such as `afterRestore.js`. */
    runCommand: (command: string[], changes: Settings = {}) =>
      run(process.execPath, command, {
        cwd: folder,
        env: { ...settings, ...changes },
      }),
    /** Each comes from a network of their own, as the sign-in limit expects. */
    subscriber: async (
      url: string,
      email = `user${people + 1}@example.com`,
    ) => {
      people++;
      const user = await signIn(url, email, mailbox.codeFor, {
        'X-Forwarded-For': `192.0.2.${people % 256}`,
      });
      const expiresAt = Date.now() + 365 * DAY_MS;
      await user.confirm(writeReceipt({ buyerId: user.id, expiresAt }));
      return user;
    },
    remove: async () => {
      await Promise.all(processes.map(started => started.stop('SIGKILL')));
      await mailbox.close();
      await database.drop();
      await rm(folder, { recursive: true });
    },
  };
};

export type Deployment = Awaited<ReturnType<typeof deployServer>>;
