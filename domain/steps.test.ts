import { inBatches, runToEnd, withProgress } from './steps';

test('inBatches visits every index, and pauses after each batch', () => {
  const visited = [];
  expect([...inBatches(5, at => visited.push(at), 2)]).toEqual([2, 2, 1]);
  expect(visited).toEqual([0, 1, 2, 3, 4]);
});

test('inBatches stops at the first visit that returns true', () => {
  const visit = jest.fn(at => at >= 3);
  expect(runToEnd(inBatches(9, visit, 2))).toBe(3);
  expect(visit).toHaveBeenCalledTimes(4);
  expect(runToEnd(inBatches(3, visit, 2))).toBe(-1);
});

test('withProgress converts each step’s progress, and keeps the result', () => {
  function* work() {
    yield;
    yield 0.5;
    return 'result';
  }
  const secondHalf = () => withProgress(work(), own => (1 + own) / 2);
  expect([...secondHalf()]).toEqual([0.5, 0.75]);
  expect(runToEnd(secondHalf())).toBe('result');
});
