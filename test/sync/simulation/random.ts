import { createHash } from 'node:crypto';

/** Draws by hashing, so that neighbouring seeds have nothing in common. */
export const createDice = seed => {
  let draws = 0;
  const below = count =>
    createHash('md5').update(`${seed} ${draws++}`).digest().readUInt32BE() %
    count;
  const pick = items => items[below(Math.max(1, items.length))];
  return {
    below,
    pick,
    percent: chance => below(100) < chance,
    weighted: weights =>
      pick(
        Object.entries(weights).flatMap(([name, weight]) =>
          new Array(weight).fill(name),
        ),
      ),
  };
};
