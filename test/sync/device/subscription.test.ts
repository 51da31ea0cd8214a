import { selectStatus } from '../../../app/src/screens/SyncScreen/status';
import { selectSubscription } from '../../../app/src/store/selectors/sync';
import { createShareCode } from '../../../app/src/store/thunks/sharing';
import {
  getPrice,
  restoreSubscription,
  subscribe,
} from '../../../app/src/store/thunks/subscription';
import { syncNow } from '../../../app/src/store/thunks/sync';
import { setBillingOutcome } from '../../../dev/standIns/billing';
import { JAN } from '../support/phone';
import { PULL, PUSH } from '../support/relay';
import { ANN, BEN, onEachBackend } from '../support/world';

const CONFIRM = 'POST /subscription/confirm';

const isActive = phone => phone.select(selectSubscription).active;

onEachBackend(world => {
  test('shows the offer and uploads nothing until the user subscribes', async () => {
    const phone = await world.signedIn(ANN);
    const id = phone.create('Lawn care', [10]);

    expect(await phone.sync()).toBe('offer');
    await expect(phone.run(createShareCode(id))).rejects.toThrow(
      'need an active subscription',
    );
    expect(phone.network.callsTo(PUSH)).toEqual([]);

    expect(await phone.run(getPrice())).toBe('$19.99');
    expect(await phone.run(subscribe())).toBe('subscribed');
    expect(await world.storedValues()).toEqual([10]);
  });

  test.each([402, 403])('shows the offer on a %i', async status => {
    const { id, a } = await world.twoPhones();
    a.enter(id, JAN, 11);
    a.network.answerWith(PULL, status);

    expect([await a.sync(), isActive(a), a.pending()]).toEqual([
      'offer',
      false,
      1,
    ]);
    expect(await world.storedValues()).toEqual([10, 20]);
  });

  test('learns on foreground of a subscription bought on another device', async () => {
    const phone = await world.signedIn(ANN);
    await world.subscribed(ANN);

    await phone.foreground();

    expect(isActive(phone)).toBe(true);
  });

  test('takes a cancelled purchase quietly, and words the other refusals', async () => {
    const phone = await world.signedIn(ANN);

    await expect(phone.run(restoreSubscription())).rejects.toThrow(
      'no subscription to restore',
    );
    await setBillingOutcome(world.appStore, 'cancelled');
    expect(await phone.run(subscribe())).toBe('cancelled');
    await setBillingOutcome(world.appStore, 'failed');
    await expect(phone.run(subscribe())).rejects.toThrow('didn’t go through');
    await setBillingOutcome(world.appStore, 'expired');
    await expect(phone.run(restoreSubscription())).rejects.toThrow('expired');

    expect([isActive(phone), phone.network.callsTo(CONFIRM)]).toEqual([
      false,
      [],
    ]);
  });

  test('says that a build without billing cannot subscribe', async () => {
    const phone = await world.signedIn(ANN, { billing: null });

    for (const thunk of [subscribe, restoreSubscription, getPrice]) {
      await expect(phone.run(thunk())).rejects.toThrow(
        "Subscriptions aren't available in this version",
      );
    }
  });

  test('does not resend a receipt that belongs to another account', async () => {
    const ann = await world.subscribed(ANN);
    const { billing } = ann.services;
    const ben = await world.signedIn(BEN, {
      billing: { ...billing, restore: () => billing.restore(ann.accountId()) },
    });

    await expect(ben.run(restoreSubscription())).rejects.toThrow(
      'belongs to another Monthcast account',
    );

    expect(await ben.sync()).toBe('offer');
    expect(ben.network.callsTo(CONFIRM)).toHaveLength(1);
  });

  test('fault 42: with the store unreachable at renewal, there is no offer', async () => {
    const phone = await world.subscribed(ANN);
    phone.create('Lawn care', [10]);
    const { expiresAt } = phone.select(selectSubscription);
    world.server.receipts.down = true;
    world.wait(expiresAt - world.server.clock.now() + 1000);
    await phone.signIn(ANN);

    expect(await phone.dispatch(syncNow())).toEqual({
      status: 'failed',
      message: expect.stringContaining('can’t be checked'),
    });
    expect(phone.select(selectStatus)).toBe("Can't be checked now");
    expect(await world.storedValues()).toEqual([]);

    world.server.receipts.down = false;
    expect(await phone.sync()).toBe('offer');
    expect(phone.select(selectStatus)).toBe('Stopped');
  });

  test('fault 35: a receipt whose confirmation was lost is resent on foreground', async () => {
    const phone = await world.signedIn(ANN);
    phone.create('Lawn care', [10]);
    phone.network.loseRequest(CONFIRM);
    await expect(phone.run(subscribe())).rejects.toThrow(
      'Your purchase is saved',
    );

    world.server.receipts.down = true;
    await phone.restart();
    expect([await phone.sync(), isActive(phone)]).toEqual(['failed', false]);

    world.server.receipts.down = false;
    await phone.foreground();
    expect(isActive(phone)).toBe(true);
    expect(await world.storedValues()).toEqual([10]);
  });

  test('fault 35: so is one that the app was killed too soon to store', async () => {
    const phone = await world.signedIn(ANN);
    const { billing } = phone.services;
    const { purchase } = billing;
    await new Promise(killed => {
      billing.purchase = accountId =>
        purchase(accountId).finally(() => killed(phone.kill()));
      phone.dispatch(subscribe());
    });

    await phone.restart();

    expect(isActive(phone)).toBe(true);
  });
});
