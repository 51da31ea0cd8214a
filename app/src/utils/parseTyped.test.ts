import fc from 'fast-check';
import {
  parseTyped,
  toTyped,
  typedPercentSchema,
  typedValueSchema,
} from './parseTyped';

test.each([
  ['1234.5', 1234.5, 1234.5],
  ['1234,5', 1234.5, 1234.5],
  ['1,234', 1234, 1.234],
  ['1.234', 1.234, 1234],
  ['0,234', 0.234, 0.234],
  ['1234,567', 1234.567, 1234.567],
  ['1,234,567.8', 1234567.8, 1234567.8],
  ['1.234.567,8', 1234567.8, 1234567.8],
  ['12,34,567', 1234567, 1234567],
  [' 1 234,5 ', 1234.5, 1234.5],
  ["1'234.5", 1234.5, 1234.5],
  [',5', 0.5, 0.5],
  ['7.', 7, 7],
  ['١٢٫٥', 12.5, 12.5],
  ['$1,234.50', 1234.5, 1234.5],
  ['12,5 €', 12.5, 12.5],
  ['１２３', 123, 123],
  ['￥１，２３４．５', 1234.5, 1234.5],
  ['۱۹۰', 190, 190],
  ['१९०', 190, 190],
  ['๑๙๐', 190, 190],
  ['1\u202F234,5', 1234.5, 1234.5],
  ['\u200E١٬٢٥٠\u200E', 1250, 1250],
  ['-0', 0, 0],
])(
  'reads %j as %d where the mark is a point and %d where it is a comma',
  (text, point, comma) => {
    expect([parseTyped(text, '.'), parseTyped(text, ',')]).toEqual([
      point,
      comma,
    ]);
  },
);

test.each([
  'lots',
  '.',
  '-',
  '1e5',
  '0x10',
  '1,2,3',
  '1.2.3',
  '12 34',
  '5kg',
  '10²',
  '1½',
  '⁻5',
  'Infinity',
])('takes %j for no number', text => expect(parseTyped(text, '.')).toBeNaN());

test('takes a character that normalises to digits only if it is a digit', () => {
  const characters = Array.from({ length: 0x20000 }, (_, code) =>
    String.fromCodePoint(code),
  ).filter(character => /\p{Nd}/u.test(character.normalize('NFKC')));

  expect(characters).toEqual(expect.arrayContaining([...'²₂②⒉㉑２𝟐']));
  for (const character of characters) {
    const read = parseTyped(`10${character}`, '.');
    expect([character, !Number.isNaN(read)]).toEqual([
      character,
      /\p{Nd}/u.test(character),
    ]);
  }
});

test('reads the digits of every numbering system that Intl writes', () => {
  const texts = Intl.supportedValuesOf('numberingSystem')
    .map(numberingSystem =>
      (9876543210).toLocaleString('en', {
        numberingSystem,
        useGrouping: false,
      }),
    )
    .filter(text => /^\p{Nd}+$/u.test(text));

  expect(new Set(texts.map(text => parseTyped(text, '.')))).toEqual(
    new Set([9876543210]),
  );
});

test('reads back whatever it offers for editing', () => {
  fc.assert(
    fc.property(
      fc.double({ min: 1e-6, max: 1e15, noNaN: true }),
      fc.constantFrom('.', ','),
      (value, mark) => {
        expect(parseTyped(toTyped(value, mark), mark)).toBe(value);
      },
    ),
    { seed: 1 },
  );
  expect(toTyped(1e-9, '.')).toBe('0.000000001');
});

test('tells an empty value from zero, and refuses one out of range', () => {
  expect([' ', '0'].map(text => typedValueSchema.parse(text))).toEqual([
    null,
    0,
  ]);
  expect(
    ['-1', '1000000000000001'].map(
      text => typedValueSchema.safeParse(text).error.issues[0].message,
    ),
  ).toEqual(['Enter zero or more.', 'That number is too large.']);
});

test('takes a percentage with or without its signs', () => {
  expect(
    ['+20%', '−100', ''].map(text => typedPercentSchema.parse(text)),
  ).toEqual([20, -100, null]);
});
