import { ensureString } from 'ensure-string';
import { v4, validate } from 'uuid';

beforeAll(() => {
  if (globalThis.crypto || globalThis.TextDecoder) {
    throw new Error('The environment should lack what Hermes lacks.');
  }
  require('../../app/src/native/polyfills');
});

test('lets uuid make ids', () => {
  expect(validate(v4())).toBe(true);
  expect(v4()).not.toBe(v4());
});

test.each([
  ['UTF-8', [0xc3, 0xa9, 0xe2, 0x82, 0xac]],
  ['UTF-16LE', [0xff, 0xfe, 0xe9, 0x00, 0xac, 0x20]],
  ['UTF-16BE', [0xfe, 0xff, 0x00, 0xe9, 0x20, 0xac]],
  ['Windows-1252', [0xe9, 0x80]],
])('lets the importer decode %s', (_encoding, bytes) => {
  expect(ensureString(Uint8Array.from(bytes))).toBe('é€');
});

test("leaves an engine's own TextDecoder in place", () => {
  const polyfill = globalThis.TextDecoder;
  const { TextDecoder } = require('node:util');
  globalThis.TextDecoder = TextDecoder;

  jest.isolateModules(() => require('../../app/src/native/polyfills'));

  expect(globalThis.TextDecoder).toBe(TextDecoder);
  globalThis.TextDecoder = polyfill;
});
