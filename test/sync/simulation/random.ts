import { createHash } from 'node:crypto';
import { v4 as uuid } from 'uuid';

/** Draws by hashing, so that neighbouring seeds have nothing in common. */
export const createDice = seed => {
  let draws = 0;
  const draw = () => createHash('md5').update(`${seed} ${draws++}`).digest();
  const below = count => draw().readUInt32BE() % count;
  const pick = items => items[below(Math.max(1, items.length))];
  return {
    below,
    pick,
    favourFirst: items => (below(2) === 0 ? items[0] : pick(items)),
    percent: chance => below(100) < chance,
    id: () => uuid({ random: draw() }),
  };
};
