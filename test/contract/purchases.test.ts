import { BACKENDS, serverForEachTest, START_TIME } from '../standIns/server';
import { DAY_MS, inParallel, outcomeOf, times } from './support';

const onDay = day => START_TIME + day * DAY_MS;

describe.each(BACKENDS)('the life of a purchase on %s', backend => {
  const server = serverForEachTest(backend);
  /** One subscription at the store. Every receipt for it gets its latest state. */
  let store;
  let ann;

  const goToDay = async day => {
    server.clock.advance(onDay(day) - server.clock.now());
    await server.upkeep();
    ann = await server.signIn(ann.account.email);
  };

  beforeEach(async () => {
    store = { expiresAt: onDay(10), calls: 0 };
    const verify = async ({ accountId }) => {
      store.calls++;
      await store.beforeAnswer?.(accountId);
      const {
        expiresAt,
        renewal,
        revoked = false,
        buyerId = accountId,
      } = store;
      return buyerId === accountId
        ? { purchaseKey: 'original', expiresAt, renewal, revoked }
        : null;
    };
    server.restart({ receipts: { verify } });
    ann = await server.signIn();
    await ann.confirm('first');
  });

  it('claims no renewal on the word of a verifier that gives none', async () => {
    expect(await ann.getAccount()).toMatchObject({
      subscriptionActive: true,
      renewal: null,
      purchasedOn: 'ios',
    });
  });

  it('hears of a cancellation within a day, and syncs until the expiry', async () => {
    store.renewal = 'cancelled';
    await goToDay(1);
    expect(ann.account).toMatchObject({
      subscriptionActive: true,
      renewal: 'cancelled',
    });
    await goToDay(10);
    expect(await outcomeOf(ann.pull())).toBe('402 SUBSCRIPTION_REQUIRED');
  });

  it('syncs through a grace period, stops after it, and resumes on payment', async () => {
    const stateOn = async day => {
      await goToDay(day);
      return [ann.account.renewal, await outcomeOf(ann.pull())];
    };
    Object.assign(store, { expiresAt: onDay(26), renewal: 'paymentFailed' });
    expect(await stateOn(25)).toEqual(['paymentFailed', 'ok']);
    expect(await stateOn(26)).toEqual([
      'paymentFailed',
      '402 SUBSCRIPTION_REQUIRED',
    ]);
    Object.assign(store, { expiresAt: onDay(392), renewal: 'automatic' });
    expect(await stateOn(27)).toEqual(['automatic', 'ok']);
  });

  it('notices a resubscription two years on, asking at most once a day', async () => {
    await goToDay(730);
    const { calls } = store;
    await ann.getAccount();
    expect(store.calls).toBe(calls);

    store.expiresAt = onDay(1095);
    await goToDay(731);
    expect(await outcomeOf(ann.pull())).toBe('ok');
  });

  it.each([11, 400])(
    'gives a lapsed purchase to the account that buys it again on day %i',
    async day => {
      await goToDay(day);
      const ben = await server.signIn();
      store.expiresAt = onDay(day + 365);

      expect(await outcomeOf(ben.confirm('second'))).toBe('ok');

      await goToDay(day + 2);
      expect([
        await outcomeOf(ben.pull()),
        await outcomeOf(ann.pull()),
        await outcomeOf(ann.confirm('first')),
      ]).toEqual(['ok', '402 SUBSCRIPTION_REQUIRED', '409 RECEIPT_IN_USE']);
    },
  );

  it('moves a purchase at once when the store says that another account bought it', async () => {
    const ben = await server.signIn();
    store.buyerId = ben.id;
    expect(await outcomeOf(ben.confirm('second'))).toBe('ok');
    expect(await outcomeOf(ann.pull())).toBe('402 SUBSCRIPTION_REQUIRED');
  });

  it('moves neither an expired purchase nor one that has renewed unseen', async () => {
    const ben = await server.signIn();
    store.expiresAt = onDay(20);
    server.clock.advance(11 * DAY_MS);
    expect(await outcomeOf(ben.confirm('first'))).toBe('409 RECEIPT_IN_USE');
    expect(await outcomeOf(ann.pull())).toBe('ok');

    await goToDay(21);
    expect(await outcomeOf(ben.confirm('first'))).toBe('409 RECEIPT_IN_USE');
  });

  it('fault 27: a lapsed purchase that several accounts claim at once entitles one', async () => {
    await goToDay(100);
    const users = [
      ann,
      ...(await Promise.all(times(5, () => server.signIn()))),
    ];
    store.expiresAt = onDay(465);
    expect(await inParallel(6, at => users[at].confirm('second'))).toEqual({
      ok: 1,
      '409 RECEIPT_IN_USE': 5,
    });
    expect(await inParallel(6, at => users[at].pull())).toEqual({
      ok: 1,
      '402 SUBSCRIPTION_REQUIRED': 5,
    });
  });

  it('fault 27: a purchase that moves during a recheck does not entitle its old account', async () => {
    await goToDay(100);
    const ben = await server.signIn();
    server.clock.advance(DAY_MS);
    store.expiresAt = onDay(465);
    store.beforeAnswer = id => id === ann.id && ben.confirm('first');

    expect(await outcomeOf(ann.pull())).toBe('402 SUBSCRIPTION_REQUIRED');
    expect(await outcomeOf(ben.pull())).toBe('ok');
  });
});
