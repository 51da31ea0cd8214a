import { randomUUID } from 'node:crypto';
import { leaveSeries } from '../../../app/src/store/thunks/sharing';
import { uploadAgain } from '../../../app/src/store/thunks/sync';
import { DAY_MS } from '../../../server/services/durations';
import { backupOf, restoreFrom } from '../../standIns/device';
import { FEB, JAN, MAR } from '../support/phone';
import { PUSH } from '../support/relay';
import { ANN, BEN, onEachBackend, share, syncAll } from '../support/world';

onEachBackend(world => {
  describe('fault 45: an import is undone, and an earlier edit arrives', () => {
    const importAfterEdit = async () => {
      const { id, a, b } = await world.twoPhones();
      b.enter(id, FEB, 22);
      b.enter(id, MAR, 33);
      world.wait(1000);
      return { id, a, b, undo: await a.import('Lawn care', [1, 2, 3]) };
    };

    test('that edit wins', async () => {
      const { id, a, b, undo } = await importAfterEdit();

      await a.dispatch(undo);
      expect(a.pending()).toBe(0);
      await syncAll(a, b, a);

      expect(a.values(id)).toEqual([10, 22, 33]);
    });

    test.each(['letThrough', 'loseReply'])(
      'the Undo is sent too, if the import was (%s)',
      async fate => {
        const { id, a, b, undo } = await importAfterEdit();
        a.network[fate](PUSH);
        await a.sync();

        await a.dispatch(undo);
        await syncAll(a, b);

        expect(b.values(id)).toEqual([10, 20, null]);
      },
    );
  });

  test('undoing an import that has synced deletes the series that it made', async () => {
    const { a, b } = await world.twoPhones();
    const undo = await a.import('Snow', [5]);
    await syncAll(a, b);

    await a.dispatch(undo);
    await syncAll(a, b);

    expect(b.names()).toEqual(['Lawn care']);
  });

  test('what is taken from a backup reaches the other devices', async () => {
    const { id, a, b } = await world.twoPhones();
    const backup = await backupOf(a);
    b.enter(id, JAN, null);
    b.enter(id, FEB, 200);
    await syncAll(b, a);

    await restoreFrom(a, backup, { prefer: 'backup' });
    await syncAll(a, b);

    expect(b.values(id)).toEqual([10, 20]);
  });

  test('a namesake that is merged before signing in does not double afterwards', async () => {
    const { id, a } = await world.twoPhones();
    const fresh = await world.phone();
    await fresh.import('Lawn care', [10, 20, 30]);
    await restoreFrom(fresh, await backupOf(a));

    await fresh.signIn(ANN);
    await syncAll(a);

    expect([fresh.names(), a.names()]).toEqual([['Lawn care'], ['Lawn care']]);
    expect(a.values(id)).toEqual([10, 20, 30]);
  });

  test('a namesake that has synced keeps its id, and takes the backup’s place in groups', async () => {
    const old = await world.phone();
    const memberId = old.create('Lawn care', [10, 20, 30]);
    old.put('groupMembers', { groupId: randomUUID(), memberId, factor: 1 });
    const { id, a, b } = await world.twoPhones();

    await restoreFrom(a, await backupOf(old));
    await syncAll(a, b);

    expect([b.names(), b.values(id)]).toEqual([['Lawn care'], [10, 20, 30]]);
    expect(b.listed('groupMembers')).toMatchObject([{ memberId: id }]);
  });

  test.each(['the same', 'a new'])(
    'fault 46: later edits outlast a backup made a year ahead, on %s device',
    async which => {
      const phone = await world.subscribed(ANN);
      phone.clockErrorMs = 365 * DAY_MS;
      const id = phone.create('Lawn care', [10, 20]);
      const backup = await backupOf(phone);
      phone.clockErrorMs = 0;
      await syncAll(phone);
      phone.enter(id, JAN, 11);
      phone.tune(id, { name: 'Garden' });
      await syncAll(phone);
      const target = which === 'a new' ? await world.phone() : phone;

      await restoreFrom(target, backup);
      await target.signIn(ANN);

      expect([target.names(), target.values(id)]).toEqual([
        ['Garden'],
        [11, 20],
      ]);
      expect(await world.storedValues()).toEqual([11, 20]);
    },
  );

  test.each([
    ['says that it was joined', text => text],
    ['does not say so', text => text.replace('"editor"', '"owner"')],
  ])(
    'fault 48: after a server restore the owner still owns a series, if the editor’s backup %s',
    async (_how, rewrite) => {
      const owner = await world.subscribed(ANN);
      const editor = await world.subscribed(BEN);
      const serverBackup = await world.server.dump();
      const id = owner.create('Lawn care', [10, 20]);
      owner.put('groupMembers', {
        groupId: randomUUID(),
        memberId: id,
        factor: 1,
      });
      await share(owner, id, editor);
      const tablet = await world.signedIn(ANN);
      tablet.enter(id, MAR, 30);
      await world.server.restore(serverBackup);
      const bensNewPhone = await world.phone();
      await restoreFrom(bensNewPhone, rewrite(await backupOf(editor)));
      await bensNewPhone.signIn(BEN);

      for (const phone of [owner, tablet]) {
        await phone.signIn(ANN);
        await phone.dispatch(uploadAgain());
      }
      await syncAll(owner);

      expect(bensNewPhone.values(id)).toEqual([10, 20]);
      for (const phone of [owner, tablet, await world.signedIn(ANN)]) {
        expect(phone.docs()).toMatchObject([
          {
            series: { ownerId: owner.accountId() },
            observations: { values: [10, 20, 30] },
          },
        ]);
        const memberId = phone.docs()[0].series.id;
        expect(phone.listed('groupMembers')).toMatchObject([{ memberId }]);
        expect(phone.badges(memberId)).toEqual([]);
      }
    },
  );

  test.each(['the same', 'a new'])(
    'fault 49: a series restored after its purge syncs, from %s device',
    async which => {
      const { id, a, b } = await world.twoPhones();
      const backup = await backupOf(a);
      a.delete(id);
      for (const days of [0, 50, 50]) {
        world.wait(days * DAY_MS);
        await world.server.upkeep();
        await syncAll(a, b);
      }
      expect(await world.ownersByName()).toEqual({});
      const phone = which === 'a new' ? await world.phone() : a;

      await restoreFrom(phone, backup);
      await (phone === a ? phone.sync() : phone.signIn(ANN));
      await syncAll(b);

      expect([b.values(id), phone.badges(id)]).toEqual([[10, 20], []]);
    },
  );

  test('a restored series that is no longer joined is read-only, even with nothing to send', async () => {
    const owner = await world.subscribed(ANN);
    const editor = await world.subscribed(BEN);
    const id = await share(owner, owner.create('Empty'), editor);
    const backup = await backupOf(editor);
    await editor.run(leaveSeries(id));

    await restoreFrom(editor, backup);
    await syncAll(editor);

    expect(editor.badges(id)).toEqual(['readOnly']);
  });

  test('merging a namesake leaves the settings that were changed after the backup', async () => {
    const { id, a } = await world.twoPhones();
    const backup = await backupOf(a);
    a.tune(id, { name: 'Garden', alpha: 0.5 });
    await syncAll(a);
    const fresh = await world.phone();
    await fresh.import('Lawn care', [10, 20, 30]);

    await restoreFrom(fresh, backup);
    await fresh.signIn(ANN);

    expect(fresh.doc(id).series).toMatchObject({ name: 'Garden', alpha: 0.5 });
  });

  test('the deletion of a restored series’ event is sent, however long it waits', async () => {
    const { id, a } = await world.twoPhones();
    const event = { id: randomUUID(), label: 'Fair' };
    a.tag(id, event);
    await syncAll(a);
    const fresh = await world.phone();
    await restoreFrom(fresh, await backupOf(a));
    fresh.tag(id, { ...event, deleted: true });

    world.wait(100 * DAY_MS);
    await fresh.foreground();
    await fresh.signIn(ANN);

    expect(fresh.labels(id)).toEqual([]);
  });
});
