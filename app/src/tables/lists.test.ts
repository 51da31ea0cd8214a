import { groupBy } from './lists';

test('groupBy keeps the order of first appearance, whatever the keys are', () => {
  const keys = ['Tea', '2024', '__proto__', '2023', 'constructor', ''];
  expect(groupBy([...keys, ...keys], key => key)).toEqual(
    keys.map(key => [key, key]),
  );
});
