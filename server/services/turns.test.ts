import { setImmediate as nextTick } from 'node:timers/promises';
import { createTurns } from './turns';

it('starts waiting work in order as turns end, well or badly', async () => {
  const inTurn = createTurns(2);
  const started = new Map();
  const begin = (key, name) =>
    inTurn(
      key,
      () => new Promise((finish, fail) => started.set(name, { finish, fail })),
    ).catch(error => error);
  const [first, second] = ['a', 'b', 'c', 'd', 'e'].map(name =>
    begin('busy', name),
  );
  begin('quiet', 'x');
  await nextTick();
  expect([...started.keys()].join('')).toBe('abx');

  started.get('a').fail('failure');
  started.get('b').finish('result');
  await nextTick();
  expect([await first, await second]).toEqual(['failure', 'result']);
  expect([...started.keys()].join('')).toBe('abxcd');
});
