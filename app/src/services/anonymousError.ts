/** A frame as Hermes and V8 print it: `at fit (bundle:1:2345)`. */
const STACK_FRAME = /^\s+at .*(:\d+:\d+\)?|\((native|<anonymous>)\))$/;

interface ErrorLike {
  name?: unknown;
  message?: unknown;
  stack: string;
}

// The stack tells an error, even one that Redux has serialised, from a thrown
// record whose `name` is a series' name.
const isErrorLike = (value: unknown): value is ErrorLike =>
  typeof value === 'object' &&
  value !== null &&
  'stack' in value &&
  typeof value.stack === 'string';

// A stack starts with the message, whose own lines may look like frames.
const framesOf = ({ stack, message }: ErrorLike): string[] =>
  stack
    .replace(typeof message === 'string' ? message : '', '')
    .split('\n')
    .filter(line => STACK_FRAME.test(line));

/**
 * Copies an error's name and stack frames, and nothing else: a message, a cause
 * or an attached request may quote a series' name or values.
 */
export const toAnonymousError = (error: unknown): Error => {
  if (!isErrorLike(error)) {
    return new Error('ThrownValue');
  }
  const name = typeof error.name === 'string' ? error.name : 'Error';
  // Crashlytics shows only the message, so the name goes there too.
  const anonymous = new Error(name);
  anonymous.name = name;
  anonymous.stack = [name, ...framesOf(error)].join('\n');
  return anonymous;
};
