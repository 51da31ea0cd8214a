import { selectStatus } from '../../../app/src/screens/SyncScreen/status';
import { selectSubscription } from '../../../app/src/store/selectors/sync';
import { subscribe } from '../../../app/src/store/thunks/subscription';
import { sendPending } from '../../../app/src/store/thunks/sync';
import {
  createBillingStandIn,
  setBillingOutcome,
  setSubscriptionState,
} from '../../../dev/standIns/billing';
import { DAY_MS, HOUR_MS } from '../../../server/services/durations';
import { JAN } from '../support/phone';
import { ANN, BEN, onEachBackend, syncAll } from '../support/world';

const CONFIRM = 'POST /subscription/confirm';

onEachBackend(world => {
  const standIn = () =>
    createBillingStandIn(world.appStore, world.server.clock);
  const setState = state =>
    setSubscriptionState(world.appStore, world.server.clock, state);

  /** An adapter with only what version 1.0.0 asked of one. */
  const firstAdapter = () => {
    const { getPrice, getStatus, purchase, restore } = standIn();
    return {
      getPrice,
      purchase,
      restore: jest.fn(restore),
      getStatus: id =>
        getStatus(id).then(({ active, expiresAt }) => ({ active, expiresAt })),
    };
  };

  test('acknowledges only what the server has confirmed, and until the store takes it', async () => {
    const acknowledge = jest.fn().mockRejectedValueOnce(new Error('Offline'));
    const phone = await world.signedIn(ANN, {
      billing: { ...standIn(), acknowledge },
    });
    phone.network.loseRequest(CONFIRM);
    await expect(phone.run(subscribe())).rejects.toThrow('purchase is saved');
    expect(acknowledge).not.toHaveBeenCalled();

    await syncAll(phone, phone, phone, phone);

    expect(acknowledge).toHaveBeenCalledTimes(2);
  });

  test('neither acknowledges nor keeps sending the purchase of another account', async () => {
    const annId = (await world.subscribed(ANN)).accountId();
    const billing = {
      getStatus: () => standIn().getStatus(annId),
      restore: () => standIn().restore(annId),
      acknowledge: jest.fn(),
    };
    const ben = await world.signedIn(BEN, { billing });

    expect(await ben.sync()).toBe('offer');
    expect(ben.network.callsTo(CONFIRM)).toHaveLength(1);
    expect(billing.acknowledge).not.toHaveBeenCalled();
  });

  test.each([
    ['fails', () => Promise.reject(new Error('Disconnected'))],
    ['never answers', () => new Promise(() => {})],
  ])(
    'a subscriber syncs while the device’s store %s',
    async (_name, getStatus) => {
      const phone = await world.subscribed(ANN);
      phone.services.billing.getStatus = getStatus;
      phone.create('Lawn care', [10]);

      await syncAll(phone);

      expect(await world.storedValues()).toEqual([10]);
    },
  );

  test('an adapter of version 1.0.0 sells, and restores unasked only when sync depends on it', async () => {
    const billing = firstAdapter();
    const phone = await world.signedIn(ANN, { billing });
    expect(await phone.run(subscribe())).toBe('subscribed');
    await setState('cancelled');
    await phone.restart();
    expect(billing.restore).not.toHaveBeenCalled();

    await world.server.lapse(phone.accountId());
    await setState('renewing');
    billing.restore.mockResolvedValueOnce({ status: 'cancelled' });
    expect([await phone.sync(), await phone.sync()]).toEqual([
      'offer',
      'offer',
    ]);
    expect(billing.restore).toHaveBeenCalledTimes(1);

    world.wait(DAY_MS);
    expect(await phone.sync()).toBe('done');
  });

  test('a pending purchase is not shown to the next person, nor once it is declined', async () => {
    const phone = await world.signedIn(ANN);
    await setBillingOutcome(world.appStore, 'pending');
    expect(await phone.run(subscribe())).toBe('pending');

    await phone.signIn(BEN);
    expect(phone.select(selectStatus)).toBe('Off');
    await phone.signIn(ANN);
    expect(phone.select(selectStatus)).toBe('Purchase pending');

    world.appStore.entries.clear();
    await phone.foreground();
    expect(phone.select(selectStatus)).toBe('Off');
    expect(phone.network.callsTo(CONFIRM)).toEqual([]);
  });

  test('a pending purchase that the store never mentions again is dropped after a day', async () => {
    const purchase = async () => ({ status: 'pending' });
    const phone = await world.signedIn(ANN, {
      billing: { ...firstAdapter(), purchase },
    });
    await phone.run(subscribe());

    world.wait(23 * HOUR_MS);
    await phone.restart();
    expect(phone.select(selectStatus)).toBe('Purchase pending');
    world.wait(HOUR_MS);
    await phone.foreground();
    expect(phone.select(selectStatus)).toBe('Off');
  });

  test('fault 42: a renewal that only the device has seen brings no offer, and no sync', async () => {
    const phone = await world.subscribed(ANN);
    await setState('grace');
    await syncAll(phone);
    world.wait(16 * DAY_MS);
    await setState('renewing');
    world.server.receipts.down = true;

    expect(await phone.sync()).toBe('failed');
    expect(phone.select(selectStatus)).toBe("Can't be checked now");

    world.server.receipts.down = false;
    await syncAll(phone);
  });

  test('offline past the expiry it is neither active nor ended, and a renewal is found unasked', async () => {
    const { id, a: phone } = await world.twoPhones();
    await setState('grace');
    await syncAll(phone);
    const { otherwise } = phone.network;
    phone.network.otherwise = call => call.drop();
    world.wait(16 * DAY_MS);

    await phone.restart();
    phone.enter(id, JAN, 11);

    expect(await phone.sync()).toBe('failed');
    expect(phone.select(selectSubscription)).toMatchObject({
      active: false,
      lapsed: false,
      unchecked: true,
    });

    world.server.receipts.renew(
      phone.accountId(),
      world.server.clock.now() + DAY_MS,
    );
    phone.network.otherwise = otherwise;
    await phone.dispatch(sendPending());
    expect(await world.storedValues()).toEqual([11, 20]);
  });
});
