import { inspect } from 'node:util';

import { toAnonymousError } from './anonymousError';

const everythingIn = error => inspect(error, { showHidden: true, depth: null });

test('keeps the name and the frames, and drops the message', () => {
  const fitBakery = () => new RangeError('Lawn care has 4711.5 in March');

  const anonymous = toAnonymousError(fitBakery());

  expect(anonymous).toBeInstanceOf(Error);
  expect(anonymous.name).toBe('RangeError');
  expect(anonymous.stack.split('\n')[1]).toContain('at fitBakery');
  expect(everythingIn(anonymous)).not.toMatch(/Lawn care|4711/);
});

test('keeps the frames of a Hermes release build', () => {
  const frames = [
    '    at parse (native)',
    '    at unpack (address at index.android.bundle:1:482113)',
  ];
  const error = new SyntaxError('Unexpected token in Lawn care');
  error.stack = [`SyntaxError: ${error.message}`, ...frames].join('\n');

  expect(toAnonymousError(error).stack.split('\n')).toEqual([
    'SyntaxError',
    ...frames,
  ]);
});

test('drops message lines that look like frames', () => {
  const error = new Error('Bad row\n    at Lawn care (2024:03:4711)');

  expect(everythingIn(toAnonymousError(error))).not.toContain('Lawn care');
});

test('drops a message that was replaced after the throw', () => {
  const error = new Error('Lawn care\nhas 4711.5');
  expect(error.stack).toContain('Lawn care');
  error.message = 'Saving failed';

  expect(everythingIn(toAnonymousError(error))).not.toMatch(/Lawn care|4711/);
});

test('drops a cause and attached data', () => {
  const error = Object.assign(
    new Error('Push failed', { cause: new Error('Lawn care') }),
    { config: { data: '{"value":4711.5}' } },
  );

  expect(everythingIn(toAnonymousError(error))).not.toMatch(/Lawn care|4711/);
});

test('reads an error that Redux has serialised', () => {
  const { name, message, stack } = new TypeError('Lawn care');

  const anonymous = toAnonymousError({ name, message, stack });

  expect(anonymous.name).toBe('TypeError');
  expect(anonymous.stack).toContain('anonymousError.test.ts');
  expect(everythingIn(anonymous)).not.toContain('Lawn care');
});

test.each([['Lawn care'], [4711.5], [{ name: 'Lawn care' }], [null]])(
  'tells nothing of a thrown %p',
  value => {
    const anonymous = toAnonymousError(value);

    expect(anonymous.message).toBe('ThrownValue');
    expect(everythingIn(anonymous)).not.toMatch(/Lawn care|4711/);
  },
);

test('changes nothing on a second pass', () => {
  const once = toAnonymousError(new TypeError('Lawn care'));

  expect(toAnonymousError(once).stack).toBe(once.stack);
});
