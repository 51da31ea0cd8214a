import { toPortable } from '../../../app/src/series/backup';
import { seriesPut } from '../../../app/src/store/slices/seriesSlice';
import { revokeMember } from '../../../app/src/store/thunks/sharing';
import { syncNow, uploadAgain } from '../../../app/src/store/thunks/sync';
import { createMemoryStorage } from '../../standIns/device';
import { FEB, JAN } from '../support/phone';
import { ANN, BEN, onEachBackend, share, syncAll } from '../support/world';

const DAMAGED = '{"version":1,"da';

const cursorOf = phone => phone.store.getState().sync.saved.cursor;

const restoreBackup = (phone, doc) =>
  phone.dispatch(seriesPut([toPortable(doc)]));

onEachBackend(world => {
  /** The server has 11 for January, and `a` an unsent 21 for February. */
  const editsBothWays = async () => {
    const { id, a, b } = await world.twoPhones();
    b.enter(id, JAN, 11);
    await syncAll(b);
    a.enter(id, FEB, 21);
    await a.save();
    return { id, a, b };
  };

  test('fault 10: a kill after any write of a sync leaves a harmless replay', async () => {
    const { id, a, b } = await world.twoPhones();
    let writes = 0;
    for (let status; status !== 'done'; writes++) {
      const doomedId = b.create('Doomed');
      await syncAll(b, a);
      b.delete(doomedId);
      b.enter(id, JAN, 100 + writes);
      await syncAll(b);
      a.enter(id, FEB, 200 + writes);
      await a.save();

      a.fillStorage(writes);
      status = await a.sync();
      a.freeStorage();
      await a.restart();
      await syncAll(b);

      expect(a.values(id)).toEqual([100 + writes, 200 + writes]);
      expect([a.docs(), a.pending()]).toEqual([b.docs(), 0]);
    }
    expect(writes).toBeGreaterThan(3);
    a.services.reports.length = 0;
  });

  test('fault 33: with storage full the error is shown and the cursor held', async () => {
    const { id, a } = await editsBothWays();
    const cursor = cursorOf(a);
    a.fillStorage();

    expect(await a.dispatch(syncNow())).toEqual({
      status: 'failed',
      message: expect.stringContaining('this device can’t save'),
    });
    expect(cursorOf(a)).toEqual(cursor);
    expect(a.store.getState().storage.saveFailed).toBe(true);
    expect(a.services.reports.splice(0)).toHaveLength(1);

    a.freeStorage();
    await syncAll(a);
    await a.restart();
    expect(a.values(id)).toEqual([11, 21]);
  });

  test('fault 33: an unreadable series is fetched again, and its entry left alone', async () => {
    const { id, a } = await world.twoPhones();
    const { entries } = a.services.storage;
    entries.set(`series:${id}`, DAMAGED);

    await a.restart();

    expect(a.store.getState().storage.unreadable).toEqual(['damaged']);
    expect(a.values(id)).toEqual([10, 20]);
    expect(entries.get(`series:${id}`)).toBe(DAMAGED);
  });

  test('fault 33: changes to a series that storage has lost bring all of it', async () => {
    const { id, a } = await editsBothWays();
    a.services.storage.entries.delete(`series:${id}`);

    await a.restart();

    expect(a.values(id)).toEqual([11, 20]);
  });

  test('fault 33: an edit in an entry that is unreadable for one start is sent after the next', async () => {
    const { id, a } = await editsBothWays();
    a.services.storage.beforeCall = (method, keys) => {
      if (method === 'getMany' && keys.includes(`series:${id}`)) {
        throw new Error('The disk is busy.');
      }
    };
    await a.restart();
    expect(a.values(id)).toEqual([11, 20]);

    a.freeStorage();
    await a.restart();

    expect(await world.storedValues()).toEqual([11, 21]);
  });

  test('fault 33: with the sync entry unreadable, the user signs in and is asked, and nothing is lost', async () => {
    const { id, a } = await editsBothWays();
    a.services.storage.entries.set('sync', DAMAGED);

    await a.restart();
    expect([a.accountId(), a.values(id)]).toEqual([null, [10, 21]]);
    await a.signIn(ANN);
    expect(await a.sync()).toBe('cloudReset');
    await a.dispatch(uploadAgain());
    await a.restart();

    await syncAll(a);
    expect(a.values(id)).toEqual([11, 21]);
    expect(await world.storedValues()).toEqual([11, 21]);
    expect(a.services.storage.entries.get('sync')).toBe(DAMAGED);
  });

  test('fault 33: a sign-in lasts after the sync entry was unreadable for one start', async () => {
    const { a } = await editsBothWays();
    const { entries } = a.services.storage;
    const sound = entries.get('sync');
    entries.set('sync', DAMAGED);
    await a.restart();
    await a.save();
    entries.set('sync', sound);

    await a.restart();
    await a.signIn(ANN);
    await a.restart();

    await syncAll(a);
    expect(await world.storedValues()).toEqual([11, 21]);
  });

  test('storage of version 1 sends its unsent edits, and pulls what that version passed over', async () => {
    const entries = require('../../fixtures/device-v1.json');
    const { id, email, cloudId } = JSON.parse(entries.sync).data.account;
    const { lastPulledAt } = JSON.parse(entries.sync).data.cursor;
    await world.server.signIn(email);
    const [row] = (await world.server.dump()).accounts;
    await world.server.load({ accounts: [{ ...row, id, cloudId }] });
    const newer = await world.subscribed(email);
    newer.put('groups', { name: 'Profit', unit: '' });
    await syncAll(newer);
    const sync = entries.sync.replace(
      lastPulledAt,
      cursorOf(newer).lastPulledAt,
    );

    const updated = await world.phone({
      storage: createMemoryStorage({ ...entries, sync }),
      tokenStore: newer.services.tokenStore,
    });

    expect(await world.storedValues()).toEqual([1234.5, 0, null]);
    expect(updated.listed('groups')).toMatchObject([{ name: 'Profit' }]);
  });

  describe('a series restored from a backup', () => {
    test.each([
      [ANN, 'owner', 'Renamed'],
      [BEN, 'editor', 'Lawn care'],
    ])(
      'merges with the cloud’s copy for %s, its %s',
      async (email, role, name) => {
        const { id, owner } = await world.sharedSeries();
        const phone = await world.phone();
        restoreBackup(phone, owner.doc(id));
        owner.enter(id, JAN, 11);
        await syncAll(owner);
        phone.enter(id, FEB, 21);
        phone.tune(id, { name: 'Renamed' });

        await phone.signIn(email);

        expect(phone.doc(id)).toMatchObject({
          series: { name },
          link: { role },
        });
        expect([phone.values(id), phone.badges(id)]).toEqual([
          [11, 21],
          ['shared'],
        ]);
        expect(await world.storedValues()).toEqual([11, 21]);
      },
    );

    test.each(['the same', 'a new'])(
      'outlives its earlier deletion, on %s device',
      async which => {
        const { id, a, b } = await world.twoPhones();
        const backup = a.doc(id);
        a.delete(id);
        await syncAll(a, b);
        const phone = which === 'a new' ? await world.phone() : a;

        restoreBackup(phone, backup);
        await (phone === a ? phone.sync() : phone.signIn(ANN));
        await syncAll(b);

        expect(phone.values(id)).toEqual([10, 20]);
        expect(b.values(id)).toEqual([10, 20]);
      },
    );

    test.each([
      ['a stranger', 'cat@example.com'],
      ['a revoked member', BEN],
    ])('stays with %s, not synced until they join', async (_who, email) => {
      const { id, owner, editor } = await world.sharedSeries();
      await owner.run(
        revokeMember({ seriesId: id, userId: editor.accountId() }),
      );
      const phone = await world.subscribed(email);
      restoreBackup(phone, owner.doc(id));
      phone.enter(id, FEB, 21);

      await syncAll(phone);
      await phone.signIn(email);

      expect(phone.values(id)).toEqual([10, 21]);
      expect([phone.badges(id), phone.pending()]).toEqual([['notSynced'], 0]);
      expect(await world.storedValues()).toEqual([10, 20]);

      await share(owner, id, phone);
      expect(phone.badges(id)).toEqual(['shared']);
      expect(await world.storedValues()).toEqual([10, 21]);
    });

    test('is deleted by a stranger without a trace on either side', async () => {
      const { id, a } = await world.twoPhones();
      const stranger = await world.subscribed(BEN);
      restoreBackup(stranger, a.doc(id));
      await syncAll(stranger);

      stranger.delete(id);
      await syncAll(stranger, a);

      expect(stranger.store.getState().series.rows).toEqual([]);
      expect(a.values(id)).toEqual([10, 20]);
    });
  });
});
