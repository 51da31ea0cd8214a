import { SYNC_LIMITS } from '@monthcast/domain';
import { onEachBackend } from '../support/world';
import { simulate } from './simulate';

// SYNC_SEEDS=1-2000 plays a range and prints a tally; SYNC_SEEDS=17 plays one.
const { SYNC_SEEDS } = process.env;
const [first, last = first] = (SYNC_SEEDS ?? '1-4').split('-').map(Number);
const seeds = Array.from({ length: last - first + 1 }, (_, at) => first + at);

const tally = {};
const count = name => {
  tally[name] = (tally[name] ?? 0) + 1;
};

afterEach(() => jest.restoreAllMocks());

afterAll(() => {
  if (SYNC_SEEDS) {
    process.stdout.write(`${JSON.stringify(tally, null, 2)}\n`);
  }
});

onEachBackend(world => {
  test.each(seeds)(
    'seed %i: five devices end up agreeing, with no edit lost and nothing leaked',
    async seed => {
      if (seed % 2 === 0) {
        // Tiny pages and pushes, so that faults also fall between them.
        jest.replaceProperty(SYNC_LIMITS, 'pullRecords', 3);
        jest.replaceProperty(SYNC_LIMITS, 'pushRecords', 3);
      }
      await simulate(world, seed, count);
    },
    180_000,
  );
});
