import { onEachBackend } from '../support/world';
import { PLAYED_KINDS, playOf } from './plays';
import { simulate } from './simulate';

const SEEDS = [1, 2, 3, 4];

test.each(PLAYED_KINDS)('the simulation knows how to edit %s', kind => {
  expect(playOf(kind)).toBeDefined();
});

onEachBackend(world => {
  test('five devices end up agreeing on every kind, with no edit lost and nothing leaked', async () => {
    const seen = new Set();
    for (const seed of SEEDS) {
      await world.server.reset();
      await simulate(world, seed, { count: name => seen.add(name) }).catch(
        cause => Promise.reject(new Error(`Seed ${seed} failed.`, { cause })),
      );
    }
    const unplayed = PLAYED_KINDS.filter(kind => !seen.has(`stored: ${kind}`));
    expect(unplayed).toEqual([]);
  }, 300_000);
});
