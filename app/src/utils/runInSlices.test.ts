import { mapInSteps } from '@monthcast/domain';
import { Cancelled, runInSlices } from './runInSlices';

test('gives the result of the steps', async () => {
  expect(await runInSlices(mapInSteps([1, 2, 3], item => item * 2))).toEqual([
    2, 4, 6,
  ]);
});

test('lets other work run between slices, which can cancel it', async () => {
  function* endless() {
    for (;;) {
      yield 0.5;
    }
  }
  const signal = { aborted: false };
  const onProgress = jest.fn(() => setTimeout(() => (signal.aborted = true)));
  await expect(runInSlices(endless(), { signal, onProgress })).rejects.toThrow(
    Cancelled,
  );
  expect(onProgress).toHaveBeenCalledWith(0.5);
});
