/** Park and Miller's generator: the same numbers in (0, 1) on every run. */
export const seededRandom = (seed: number): (() => number) => {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  const next = () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
  // The first number from a small seed is always small.
  next();
  return next;
};
