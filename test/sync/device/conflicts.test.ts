import { randomUUID } from 'node:crypto';
import { selectForecast } from '../../../app/src/store/selectors/forecasts';
import { refreshForecast } from '../../../app/src/store/thunks/forecasts';
import { DAY_MS } from '../../../server/services/durations';
import { FEB, JAN, MAR } from '../support/phone';
import { PULL, PUSH } from '../support/relay';
import { ANN, onEachBackend, syncAll } from '../support/world';

const YEAR_MS = 365 * DAY_MS;

onEachBackend(world => {
  test('brings values, overrides, events and settings to the other device', async () => {
    const { id, a, b } = await world.twoPhones();
    a.enter(id, FEB, 0);
    a.enter(id, MAR, 0.1 + 0.2);
    a.enter(id, '2021-01', 500, 'overrides');
    a.tag(id, { id: randomUUID(), label: 'Fête 🎉', upliftPct: 12.5 });
    a.tune(id, { technique: 'hw', alpha: 0.57 });
    expect(a.pending()).toBe(5);

    await syncAll(a, b);

    expect(b.values(id)).toEqual([10, 0, 0.1 + 0.2]);
    expect(b.doc(id)).toEqual(a.doc(id));
    expect([a.pending(), b.pending()]).toEqual([0, 0]);
  });

  test('fault 2: a clock a year ahead is capped, and later edits win', async () => {
    const { id, a, b } = await world.twoPhones();
    a.clockErrorMs = YEAR_MS;
    a.enter(id, JAN, 11);
    a.enter(id, FEB, 21);
    await syncAll(a);
    expect(await world.storedValues()).toEqual([11, 21]);

    world.wait(61_000);
    b.enter(id, JAN, 12);
    await syncAll(b, a);

    expect(a.values(id)).toEqual([12, 21]);
    expect(b.values(id)).toEqual([12, 21]);
  });

  test('fault 2: a value stamped at the cap can be replaced at once', async () => {
    const { id, a, b } = await world.twoPhones();
    a.clockErrorMs = YEAR_MS;
    a.enter(id, JAN, 11);
    await syncAll(a, b);

    b.enter(id, JAN, 12);
    await syncAll(b, a);

    expect(a.values(id)).toEqual([12, 20]);
  });

  test('fault 2: a capped stamp is stored, so its retry beats no later edit', async () => {
    const { id, a, b } = await world.twoPhones();
    a.clockErrorMs = YEAR_MS;
    a.enter(id, JAN, 11);
    a.sync();
    const push = await a.network.holdReply(PUSH);
    a.kill();
    push.drop();
    world.wait(DAY_MS);
    b.enter(id, JAN, 12);
    await syncAll(b);

    await a.restart();

    expect(a.values(id)).toEqual([12, 20]);
  });

  test('fault 3: an edit on a clock a year behind beats the value it replaced', async () => {
    const { id, a, b } = await world.twoPhones();
    b.clockErrorMs = -YEAR_MS;
    b.enter(id, JAN, 11);
    await syncAll(b, a);
    expect(a.values(id)).toEqual([11, 20]);

    // That sync corrected the clock, so it now also beats what it has not seen.
    a.enter(id, FEB, 21);
    world.wait(1000);
    b.enter(id, FEB, 22);
    await syncAll(a, b, a);
    expect(a.values(id)).toEqual([11, 22]);
  });

  test('fault 3: a clock set back during a sync does not age pending edits', async () => {
    const { id, a } = await world.twoPhones();
    a.enter(id, JAN, 11);
    const syncing = a.sync();
    const pull = await a.network.holdReply(PULL);
    a.services.storage.beforeCall = () => {
      a.clockErrorMs = -YEAR_MS;
    };

    pull.pass();

    expect(await syncing).toBe('done');
    expect(await world.storedValues()).toEqual([11, 20]);
  });

  test('lowers a stamp again, and retries, when the server’s clock steps back', async () => {
    const { id, a } = await world.twoPhones();
    a.clockErrorMs = YEAR_MS;
    a.enter(id, JAN, 11);
    const syncing = a.sync();
    const push = await a.network.holdRequest(PUSH);

    world.wait(-5000);
    push.pass();

    expect(await syncing).toBe('done');
    expect(push.reply.body.observations).toEqual([{ status: 'clock' }]);
    expect(await world.storedValues()).toEqual([11, 20]);
  });

  test('fault 4: of equal stamps, the first to arrive wins everywhere', async () => {
    const { id, a, b } = await world.twoPhones();
    a.enter(id, JAN, 11);
    b.enter(id, JAN, 12);
    expect(a.doc(id).observations.stamps).toEqual(
      b.doc(id).observations.stamps,
    );

    await syncAll(b, a, b);

    expect([a.valueAt(id, JAN), b.valueAt(id, JAN)]).toEqual([12, 12]);
  });

  test('takes the server’s copy when a later edit lands between pull and push', async () => {
    const { id, a, b } = await world.twoPhones();
    a.enter(id, JAN, 11);
    const syncing = a.sync();
    const push = await a.network.holdRequest(PUSH);
    b.enter(id, JAN, 12);
    b.enter(id, FEB, 22);
    await syncAll(b);

    push.pass();
    await syncing;
    expect([a.valueAt(id, JAN), a.pending()]).toEqual([12, 0]);

    await syncAll(a);
    expect(a.values(id)).toEqual([12, 22]);
  });

  test('fault 5: two devices that create one month make one record, with the later value', async () => {
    const { id, a, b } = await world.twoPhones();
    a.enter(id, MAR, 31);
    world.wait(1000);
    b.enter(id, MAR, 32);

    await syncAll(a, b, a);

    expect(await world.storedValues()).toEqual([10, 20, 32]);
    expect(a.values(id)).toEqual([10, 20, 32]);
  });

  test('fault 6: a gap cell never beats a value, but a later clear does', async () => {
    const { id, a, b } = await world.twoPhones();
    a.enter(id, MAR, 30);
    world.wait(1000);
    b.enter(id, '2020-05', 50);

    await syncAll(b, a, b);
    expect(a.values(id)).toEqual([10, 20, 30, null, 50]);
    expect(b.values(id)).toEqual(a.values(id));

    b.enter(id, MAR, null);
    await syncAll(b, a);
    expect(a.values(id)).toEqual([10, 20, null, null, 50]);
  });

  test('fault 7: a recompute or a blur without typing leaves nothing pending', async () => {
    const phone = await world.subscribed(ANN);
    const id = phone.create('Bakery', [10, 11, 9, 10, 100, 11, 10, 9, 10, 11]);
    await syncAll(phone);

    await phone.dispatch(refreshForecast(phone.doc(id), { anew: true }));
    phone.enter(id, JAN, 10);
    phone.enter(id, '2020-11', null);

    expect(phone.select(selectForecast, id).status).toBe('ready');
    expect(phone.pending()).toBe(0);
    await syncAll(phone);
    expect(phone.network.callsTo(PUSH)).toHaveLength(1);
  });

  test.each([PULL, PUSH])(
    'fault 8: an edit during %s is kept, and pending until it is sent',
    async route => {
      const { id, a, b } = await world.twoPhones();
      b.enter(id, JAN, 11);
      b.enter(id, FEB, 21);
      await syncAll(b);
      a.enter(id, JAN, 12);
      const syncing = a.sync();
      const call = await a.network.holdReply(route);

      a.enter(id, JAN, 13);
      a.network.loseRequest(PUSH);
      call.pass();
      await syncing;
      expect([a.values(id), a.pending()]).toEqual([[13, 21], 1]);

      await syncAll(a, b);
      expect(b.values(id)).toEqual([13, 21]);
    },
  );

  test('fault 9: a retry after a lost reply leaves a rival’s later edit', async () => {
    const { id, a, b } = await world.twoPhones();
    a.enter(id, JAN, 11);
    a.network.loseReply(PUSH);
    expect([await a.sync(), a.pending()]).toEqual(['failed', 1]);
    b.enter(id, JAN, 12);

    await syncAll(b, a, b);

    expect([a.valueAt(id, JAN), b.valueAt(id, JAN)]).toEqual([12, 12]);
    expect(a.pending()).toBe(0);
  });

  test.each([
    ['before', { horizon: 3 }],
    ['after', { horizon: 3 }],
    ['after', { technique: 'hw', alpha: 0.9 }],
  ])(
    'fault 43: a rename stays beside a change made %s it: %j',
    async (when, changes) => {
      const { id, a, b } = await world.twoPhones();
      const edits = [
        () => a.tune(id, { name: 'Garden' }),
        () => b.tune(id, changes),
      ];
      for (const edit of when === 'after' ? edits : edits.reverse()) {
        edit();
        world.wait(1000);
      }
      await syncAll(a);
      await b.save();

      await b.restart();
      await syncAll(a);

      expect(a.doc(id).series).toMatchObject({ name: 'Garden', ...changes });
      expect([b.doc(id), b.pending()]).toEqual([a.doc(id), 0]);
    },
  );

  test('fault 43: of two changes to one field the later stays, beside the others', async () => {
    const { id, a, b } = await world.twoPhones();
    const event = { id: randomUUID(), label: 'Fair' };
    a.tag(id, event);
    await syncAll(a, b);
    b.tag(id, { ...event, label: 'Earlier', upliftPct: 20 });
    world.wait(1000);
    a.tag(id, { ...event, label: 'Later' });

    await syncAll(a, b, a);

    for (const phone of [a, b]) {
      expect(phone.doc(id).events).toMatchObject([
        { label: 'Later', upliftPct: 20 },
      ]);
    }
  });

  test('a later change wins even with a value that the other device passed through', async () => {
    const { id, a, b } = await world.twoPhones();
    a.tune(id, { alpha: 0.4 });
    a.tune(id, { alpha: 0.5 });
    world.wait(1000);
    b.tune(id, { alpha: 0.4 });

    await syncAll(b, a, b);

    expect([a, b].map(one => one.doc(id).series.alpha)).toEqual([0.4, 0.4]);
  });

  test('fault 43: a second rename stays after the reply to the first was lost', async () => {
    const { id, a, b } = await world.twoPhones();
    a.tune(id, { name: 'Gardn' });
    a.network.loseReply(PUSH);
    await a.sync();
    a.tune(id, { name: 'Garden' });
    world.wait(1000);
    b.tune(id, { horizon: 3 });

    await syncAll(b, a, b);

    expect(b.doc(id).series).toMatchObject({ name: 'Garden', horizon: 3 });
  });

  test('fault 47: after the server’s clock is set right, new edits and deletions hold', async () => {
    const { id, a, b } = await world.twoPhones();
    const event = { id: randomUUID(), label: 'Fair' };
    world.wait(30 * DAY_MS);
    a.enter(id, JAN, 11);
    a.tag(id, event);
    const doomedId = a.create('Doomed', []);
    await syncAll(a, b);
    world.wait(-30 * DAY_MS);
    await syncAll(a, b);

    b.enter(id, JAN, 12);
    b.tag(id, { ...event, deleted: true });
    b.delete(doomedId);
    await syncAll(b, a);
    expect([a.values(id), a.labels(id)]).toEqual([[12, 20], []]);
    a.enter(id, JAN, 13);
    await syncAll(a, b);

    expect([b.values(id), b.names(), a.names()]).toEqual([
      [13, 20],
      ['Lawn care'],
      ['Lawn care'],
    ]);
  });

  test('runs one sync at a time', async () => {
    const { id, a } = await world.twoPhones();
    a.enter(id, JAN, 11);
    a.network.calls = [];

    await Promise.all([a.sync(), a.foreground(), a.sync()]);

    expect(a.network.callsTo(PUSH)).toHaveLength(1);
  });
});
