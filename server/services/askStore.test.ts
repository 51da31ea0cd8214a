import { askStore } from './askStore';

jest.useFakeTimers();

it('gives up on a silent store before the app gives up on the server', async () => {
  const silent = { verify: () => new Promise(() => {}) };
  const asked = askStore(silent, {
    platform: 'ios',
    receipt: 'r',
    accountId: 'a',
  });
  jest.advanceTimersByTime(14_000);
  await expect(asked).rejects.toMatchObject({ code: 'BILLING_UNAVAILABLE' });
});
