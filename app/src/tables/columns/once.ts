import type { Steps } from '@monthcast/domain';

/** Keeps the result, so that guessing and each change of mapping parse nothing again. */
export const once = <Key extends object, Result>(
  work: (key: Key) => Steps<Result>,
) => {
  const results = new WeakMap<Key, Result>();
  return function* (key: Key): Steps<Result> {
    const result = results.get(key) ?? (yield* work(key));
    results.set(key, result);
    return result;
  };
};
