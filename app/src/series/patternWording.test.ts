import { wordPeaks } from './patternWording';

test.each([
  [[0, 0, 3, 0, 0, 3, 0, 0, 3, 0, 0, 3], 'March, June, September and December'],
  [[4, 0, 0, 0, 0, 0, 0, 0, 0, 0, 4, 4], 'November, December and January'],
  [[1, 0, 1, 0, 1, 1, 1, 1, 1, 1, 1, 3], 'December'],
  [[0, 2, 0, 2, 0, 2, 0, 2, 0, 2, 0, 2], null],
  [new Array(12).fill(1), null],
])('names the peaks of %j as %s', (factors, words) => {
  expect(wordPeaks(factors)).toBe(words);
});
