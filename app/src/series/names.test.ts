import { nameForCopy, namesakesIn } from './names';

const named = (...names) => names.map(name => ({ series: { name } }));

test('finds namesakes whatever their case, and the spaces typed around a name', () => {
  expect(namesakesIn(named('Tea', 'Teas', 'TEA'), ' tea ')).toEqual(
    named('Tea', 'TEA'),
  );
});

test('gives each copy a name of its own, within the longest allowed', () => {
  const long = 'x'.repeat(60);
  const first = nameForCopy(long, named(long));
  expect(first).toBe(`Copy of ${'x'.repeat(52)}`);
  expect(nameForCopy(long, named(long, first))).toBe(
    `Copy 2 of ${'x'.repeat(50)}`,
  );
});
