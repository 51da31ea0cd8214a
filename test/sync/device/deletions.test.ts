import { randomUUID } from 'node:crypto';
import { noticeDismissed } from '../../../app/src/store/slices/syncSlice';
import { DAY_MS } from '../../../server/services/durations';
import { FEB, JAN } from '../support/phone';
import { PUSH } from '../support/relay';
import { ANN, onEachBackend, syncAll } from '../support/world';

const newEvent = label => ({ id: randomUUID(), label });

const DELETED_WITH_EDIT =
  '“Lawn care” was removed because it was deleted elsewhere. 1 change that had not synced was dropped.';

onEachBackend(world => {
  const passDays = async (days, ...activePhones) => {
    world.wait(days * DAY_MS);
    await world.server.upkeep();
    await syncAll(...activePhones);
  };

  test('fault 11: after 120 days offline deletions hold, edits upload, and only an unsent edit revives an event', async () => {
    const { id, a, b } = await world.twoPhones();
    const events = ['Untouched', 'Edited', 'Deleted offline'].map(newEvent);
    const [untouched, edited, deletedOffline] = events;
    const oldId = a.create('Old line', [1]);
    events.forEach(event => a.tag(id, event));
    await syncAll(a, b);
    b.enter(id, JAN, 11);
    b.tag(id, { ...edited, label: 'Edited offline' });
    b.tag(id, { ...deletedOffline, deleted: true });
    world.wait(1000);
    a.tag(id, { ...untouched, deleted: true });
    a.tag(id, { ...edited, deleted: true });
    a.delete(oldId);
    await syncAll(a);
    await passDays(60, a);
    await passDays(60, a);
    const purged = await world.server.dump();
    expect([purged.series.length, purged.events.length]).toEqual([1, 1]);

    // Its token has expired meanwhile.
    await b.restart();
    await b.signIn(ANN);
    await a.restart();

    for (const phone of [a, b]) {
      expect(phone.doc(oldId)).toBeUndefined();
      expect(phone.values(id)).toEqual([11, 20]);
      expect(phone.labels(id)).toEqual(['Edited offline']);
      expect(phone.pending()).toBe(0);
    }
  });

  test('keeps an event’s tombstone on the device for 90 days', async () => {
    const { id, a } = await world.twoPhones();
    a.tag(id, { ...newEvent('Fair'), deleted: true });
    await syncAll(a);

    world.wait(89 * DAY_MS);
    await a.foreground();
    expect(a.doc(id).events).toHaveLength(1);

    world.wait(2 * DAY_MS);
    await a.foreground();
    expect(a.doc(id).events).toEqual([]);
  });

  test('fault 12: a series deleted elsewhere goes, and the user is told of dropped edits', async () => {
    const { id, a, b } = await world.twoPhones();
    a.delete(id);
    await syncAll(a);
    b.enter(id, JAN, 11);

    await syncAll(b, a);
    await b.restart();

    expect([a.docs(), b.docs(), b.pending()]).toEqual([[], [], 0]);
    expect(a.store.getState().series.rows).toEqual([]);
    expect([a.notices(), b.notices()]).toEqual([[], [DELETED_WITH_EDIT]]);
    b.dispatch(noticeDismissed('deleted'));
    expect(b.notices()).toEqual([]);
  });

  test('fault 12: the same holds when the deletion lands between pull and push', async () => {
    const { id, a, b } = await world.twoPhones();
    b.enter(id, JAN, 11);
    const syncing = b.sync();
    const push = await b.network.holdRequest(PUSH);
    a.delete(id);
    await syncAll(a);

    push.pass();

    expect(await syncing).toBe('done');
    expect([b.docs(), b.notices()]).toEqual([[], [DELETED_WITH_EDIT]]);
  });

  test('tells of many deleted series in one notice', async () => {
    const { id, a, b } = await world.twoPhones();
    const others = ['Snow', 'Leaves'].map(name => a.create(name));
    await syncAll(a, b);
    a.delete(id);
    await syncAll(a);
    a.delete(others);

    await syncAll(a, b);

    expect(b.notices()).toEqual([
      '“Lawn care” and 2 more were removed because they were deleted elsewhere.',
    ]);
  });

  test('fault 13: the owner’s later tuning brings a deleted series back whole and unshared', async () => {
    const { id, owner, editor } = await world.sharedSeries();
    const tablet = await world.signedIn(ANN);
    editor.enter(id, FEB, 21);
    await syncAll(editor);
    owner.delete(id);
    await syncAll(owner);
    tablet.tune(id, { alpha: 0.9 });

    await syncAll(tablet, owner, editor, tablet);

    for (const phone of [owner, tablet]) {
      expect(phone.doc(id).series).toMatchObject({
        alpha: 0.9,
        shareCode: null,
      });
      expect([phone.values(id), phone.badges(id)]).toEqual([[10, 21], []]);
      expect(phone.notices()).toEqual([
        expect.stringMatching(/^“Lawn care” was deleted, .* so it is back/),
      ]);
    }
    expect(editor.docs()).toEqual([]);
  });

  test.each(['deletion', 'horizon'])(
    'fault 13: a later change of horizon alone revives nothing, if the %s syncs first',
    async first => {
      const { id, a, b } = await world.twoPhones();
      a.delete(id);
      world.wait(1000);
      b.tune(id, { horizon: 3 });

      await (first === 'deletion' ? syncAll(a, b, a) : syncAll(b, a, b));

      expect([a.docs(), b.docs()]).toEqual([[], []]);
      expect(b.notices()).toEqual([expect.stringContaining('was removed')]);
    },
  );

  test('undoes a deletion that has already synced, unsent edits included', async () => {
    const { id, a, b } = await world.twoPhones();
    b.enter(id, FEB, 21);
    await syncAll(b);
    a.enter(id, JAN, 11);
    const undo = a.delete(id);
    await syncAll(a, b);
    expect(b.docs()).toEqual([]);

    a.dispatch(undo);
    await syncAll(a, b, a);

    expect(a.values(id)).toEqual([11, 21]);
    expect(b.values(id)).toEqual([11, 21]);
  });

  test('sends the deletion of a series whose first push was never answered', async () => {
    const phone = await world.subscribed(ANN);
    const id = phone.create('Lawn care', [10]);
    phone.sync();
    const push = await phone.network.holdReply(PUSH);
    phone.kill();
    push.drop();
    await phone.open();

    phone.delete(id);
    await syncAll(phone);

    expect(phone.docs()).toEqual([]);
    expect((await world.signedIn(ANN)).docs()).toEqual([]);
  });

  test('a later change to a field that was also changed before the deletion revives, with the other changes', async () => {
    const { id, a, b } = await world.twoPhones();
    a.tune(id, { name: 'Garden', alpha: 0.4 });
    a.delete(id);
    world.wait(1000);
    b.tune(id, { alpha: 0.5, horizon: 6 });

    await syncAll(b, a, b);

    expect(b.doc(id).series).toMatchObject({
      name: 'Garden',
      alpha: 0.5,
      horizon: 6,
    });
  });

  test('fault 13: a horizon revives nothing after a rename whose reply was lost', async () => {
    const { id, a, b } = await world.twoPhones();
    a.tune(id, { name: 'Garden' });
    a.network.loseReply(PUSH);
    await a.sync();
    await syncAll(b);
    b.delete(id);
    await syncAll(b);
    a.tune(id, { horizon: 6 });

    await syncAll(a, b);

    expect([a.names(), b.names()]).toEqual([[], []]);
  });

  test('fault 43: a series that comes back keeps a change to another field of its event', async () => {
    const { id, a, b } = await world.twoPhones();
    const event = newEvent('Fair');
    a.tag(id, event);
    await syncAll(a, b);
    a.tag(id, { ...event, label: 'Fête' });
    await syncAll(a);
    a.delete(id);
    await syncAll(a);
    b.tag(id, { ...event, upliftPct: 20 });
    b.tune(id, { alpha: 0.5 });

    await syncAll(b, a);

    expect(a.doc(id).events).toMatchObject([{ label: 'Fête', upliftPct: 20 }]);
  });
});
