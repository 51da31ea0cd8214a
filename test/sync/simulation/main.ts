import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { range } from 'es-toolkit';

const USAGE =
  'Usage: npm run simulate -- [seed or first-last] [--postgres] [--jobs count] [--trace]';

const readOptions = () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      postgres: { type: 'boolean' },
      jobs: { type: 'string', default: String(availableParallelism()) },
      trace: { type: 'boolean' },
    },
  });
  const [, first, last = first] =
    /^(\d+)(?:-(\d+))?$/.exec(positionals.join(' ') || '1-2000') ?? [];
  if (!(Number(first) <= Number(last)) || !/^[1-9]\d*$/.test(values.jobs)) {
    throw new Error(USAGE);
  }
  const seeds = range(Number(first), Number(last) + 1);
  return {
    seeds,
    jobs: Math.min(Number(values.jobs), seeds.length),
    backend: values.postgres ? 'postgres' : 'memory',
    trace: values.trace,
  };
};

/** Takes seeds off the list until there are none. */
const work = async ({ seeds, backend, trace }, onPlayed) => {
  const worker = fork(join(__dirname, 'worker.ts'), [backend], {
    // Spares the checks that Redux and Express make in development.
    env: { ...process.env, NODE_ENV: 'production' },
  });
  const exited = once(worker, 'exit').then(() => []);
  const reply = async () => {
    const [message] = await Promise.race([once(worker, 'message'), exited]);
    if (!message) {
      throw new Error('A process of the simulation has stopped.');
    }
    return message;
  };
  await reply();
  while (seeds.length > 0) {
    const seed = seeds.shift();
    worker.send({ seed, trace });
    onPlayed(seed, await reply());
  }
  worker.disconnect();
  await exited;
};

const main = async () => {
  const options = readOptions();
  const { seeds, jobs, backend } = options;
  const seedCount = seeds.length;
  const totals = {};
  const failed = [];
  const onPlayed = (seed, { tally, failure }) => {
    for (const [name, times] of Object.entries(tally)) {
      totals[name] = (totals[name] ?? 0) + times;
    }
    if (failure !== undefined) {
      failed.push(seed);
      console.log(`Seed ${seed} failed. ${failure}\n`);
    }
  };
  await Promise.all(range(jobs).map(() => work(options, onPlayed)));

  for (const name of Object.keys(totals).sort()) {
    console.log(totals[name].toLocaleString('en').padStart(9), name);
  }
  const seconds = Math.round(process.uptime());
  console.log(
    `\n${seedCount - failed.length} of ${seedCount} seeds passed on ${backend}, in ${seconds} s with ${jobs} at a time.`,
  );
  if (failed.length > 0) {
    throw new Error(`Failed: ${failed.sort((a, b) => a - b).join(', ')}`);
  }
};

main().catch(error => {
  console.error(error.message);
  process.exit(1);
});
