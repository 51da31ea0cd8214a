import { BACKENDS, serverForEachTest, START_TIME } from '../standIns/server';
import { DAY_MS, HOUR_MS, outcomeOf, times } from './support';

describe.each(BACKENDS)('subscriptions on %s', backend => {
  const server = serverForEachTest(backend);
  const subscriberFor = async days => {
    const user = await server.signIn();
    await user.confirm(server.receiptFor(user, days));
    return user;
  };

  it('entitles every device of an account once a receipt is confirmed', async () => {
    const phone = await subscriberFor(365);
    const tablet = await server.signIn(phone.account.email);
    expect(tablet.account).toMatchObject({
      subscriptionActive: true,
      expiresAt: START_TIME + 365 * DAY_MS,
    });
    expect(await outcomeOf(tablet.pull())).toBe('ok');
    expect(server.receipts.calls).toBe(1);
  });

  it('stops at the expiry, and starts again with a new purchase', async () => {
    const user = await subscriberFor(0.5);
    server.clock.advance(DAY_MS / 2);
    expect(await outcomeOf(user.pull())).toBe('402 SUBSCRIPTION_REQUIRED');
    expect(await user.getAccount()).toMatchObject({
      subscriptionActive: false,
      expiresAt: server.clock.now(),
    });
    expect(server.receipts.calls).toBe(2);
    await user.confirm(server.receiptFor(user));
    expect(await outcomeOf(user.pull())).toBe('ok');
  });

  it('finds a renewal at the expiry, without the app', async () => {
    const user = await subscriberFor(0.5);
    server.receipts.renew(user.id, START_TIME + 400 * DAY_MS);
    server.clock.advance(DAY_MS / 2);
    expect(await outcomeOf(user.pull())).toBe('ok');
  });

  it('keeps the stored expiry through an outage, and then answers 503', async () => {
    const user = await subscriberFor(3);
    server.receipts.down = true;
    server.clock.advance(2 * DAY_MS);
    expect([
      await outcomeOf(user.pull()),
      await outcomeOf(user.pull()),
    ]).toEqual(['ok', 'ok']);
    expect(server.receipts.calls).toBe(2);

    server.clock.advance(DAY_MS);
    expect(await outcomeOf(user.pull())).toBe('503 BILLING_UNAVAILABLE');
    expect(await outcomeOf(user.confirm(server.receiptFor(user)))).toBe(
      '503 BILLING_UNAVAILABLE',
    );
    server.receipts.down = false;
    expect(await outcomeOf(user.pull())).toBe('402 SUBSCRIPTION_REQUIRED');
  });

  it('fault 42: says that a renewal is unchecked while the store is unreachable', async () => {
    const user = await subscriberFor(3);
    const stateOf = account => [
      account.subscriptionActive,
      account.subscriptionUnchecked,
    ];
    server.receipts.down = true;
    server.clock.advance(2 * DAY_MS);
    expect(stateOf(await user.getAccount())).toEqual([true, false]);

    server.clock.advance(DAY_MS);
    expect(stateOf(await user.getAccount())).toEqual([false, true]);
    const { account } = await server.signIn(user.account.email);
    expect(stateOf(account)).toEqual([false, true]);

    server.receipts.down = false;
    expect(stateOf(await user.getAccount())).toEqual([false, false]);
  });

  it('rechecks each receipt once a day, however many processes run', async () => {
    await Promise.all(times(25, () => server.subscriber()));
    server.clock.advance(23 * HOUR_MS);
    await server.upkeep();
    expect(server.receipts.calls).toBe(25);
    server.clock.advance(HOUR_MS);
    await Promise.all(times(3, () => server.upkeep()));
    expect(server.receipts.calls).toBe(50);
  });

  it('stops asking about a subscription 60 days after its lapse', async () => {
    await subscriberFor(1);
    for (const days of [61, 1]) {
      server.clock.advance(days * DAY_MS);
      await server.upkeep();
      expect(server.receipts.calls).toBe(2);
    }
  });

  it.each([
    true,
    undefined,
    { purchaseKey: 'a', expiresAt: '2099-01-01', revoked: false },
  ])(
    'grants nothing on a malformed answer from the verifier (%#)',
    async answer => {
      server.restart({ receipts: { verify: async () => answer } });
      const user = await server.signIn();
      expect(await outcomeOf(user.confirm('any'))).toBe(
        '503 BILLING_UNAVAILABLE',
      );
      expect((await server.dump()).subscriptions).toEqual([]);
    },
  );
});
