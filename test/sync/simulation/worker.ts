import { startTestServer } from '../../standIns/server';
import { startRelay } from '../support/relay';
import { createWorld } from '../support/world';
import { simulate } from './simulate';

// Plays each seed that main.ts sends, on a server of its own, and replies with
// the outcome.

const printStep = (words, ...details) =>
  console.log(words, ...details.map(detail => JSON.stringify(detail) ?? ''));

const play = async (world, { seed, trace }) => {
  const tally = {};
  const count = (name, times = 1) => {
    tally[name] = (tally[name] ?? 0) + times;
  };
  await world.server.reset();
  try {
    await simulate(world, seed, { count, note: trace ? printStep : undefined });
    return { tally };
  } catch (error) {
    return { tally, failure: trace ? error.stack : error.message };
  }
};

const serve = async backend => {
  const world = createWorld(await startTestServer(backend));
  world.relay = await startRelay(world.server);
  process.on('message', async order => process.send(await play(world, order)));
  process.on('disconnect', async () => {
    await world.relay.close();
    await world.server.close();
    process.exit();
  });
  process.send('ready');
};

serve(process.argv[2]);
