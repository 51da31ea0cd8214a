import { randomUUID } from 'node:crypto';
import { removalOf } from '../../../app/src/components/RemoveDialog/wording';
import { selectUnclaimedNames } from '../../../app/src/store/selectors/ownership';
import {
  deleteAccount,
  signOut,
  syncBeforeSignOut,
} from '../../../app/src/store/thunks/account';
import {
  leaveSeries,
  revokeMember,
} from '../../../app/src/store/thunks/sharing';
import { subscribe } from '../../../app/src/store/thunks/subscription';
import { claimAndSync } from '../../../app/src/store/thunks/sync';
import { backupOf, restoreFrom } from '../../standIns/device';
import { FEB, JAN, MAR } from '../support/phone';
import { ACCOUNT } from '../support/relay';
import { ANN, BEN, onEachBackend, share, syncAll } from '../support/world';

const lossOf = (phone, id) =>
  removalOf([phone.doc(id)], { accountId: phone.accountId(), signedIn: true })
    .loss;

const groupNamesOf = phone => phone.listed('groups').map(({ name }) => name);

onEachBackend(world => {
  /** Ann has an unsent edit there, of a series that Ben has joined. */
  const benOnAnnsPhone = async () => {
    const ben = await world.subscribed(BEN);
    const { id, a: phone, b } = await world.twoPhones();
    await share(b, id, ben);
    phone.enter(id, JAN, 11);
    await phone.signIn(BEN);
    const revokeBen = () =>
      b.run(revokeMember({ seriesId: id, userId: ben.accountId() }));
    return { id, phone, revokeBen };
  };

  test.each(['subscribed', 'signedIn'])(
    'fault 37: what Ann makes while %s, and never syncs, reaches only her cloud',
    async how => {
      const bensPhone = await world.subscribed(BEN);
      const phone = await world[how](ANN);
      const annId = phone.accountId();
      const id = phone.create('Payroll', [10]);
      await phone.import('Rent', [20]);
      phone.put('groups', { name: 'Costs', unit: '' });
      await phone.run(signOut());

      await phone.signIn(BEN);
      await syncAll(phone, bensPhone);
      expect([bensPhone.docs(), groupNamesOf(bensPhone)]).toEqual([[], []]);
      expect([phone.badges(id), groupNamesOf(phone)]).toEqual([
        ['otherAccount'],
        [],
      ]);
      expect(phone.select(selectUnclaimedNames)).toEqual([]);
      expect(lossOf(phone, id)).toContain('no other copy');

      await phone.signIn(ANN);
      await (how === 'signedIn' && phone.run(subscribe()));
      expect(await world.ownersByName()).toEqual({
        Payroll: annId,
        Rent: annId,
      });
      expect(groupNamesOf(await world.signedIn(ANN))).toEqual(['Costs']);
    },
  );

  test('fault 38: Ben’s import makes a series of his own, and Ann’s cannot be changed under him', async () => {
    await world.subscribed(BEN);
    const { id, a: phone, b: annsTablet } = await world.twoPhones();
    const annsBackup = await backupOf(phone);
    await phone.signIn(BEN);

    await phone.import('Lawn care', [7, 8]);
    await phone.import('Lawn care', [7, 9]);
    for (const change of [
      () => phone.enter(id, JAN, 1),
      () => phone.tune(id, { name: 'Mine' }),
      () => phone.tag(id, { id: randomUUID(), label: 'Mine' }),
    ]) {
      expect(change).toThrow('belongs to another account');
    }
    await restoreFrom(phone, annsBackup.replace('[10,20]', '[1,2]'), {
      prefer: 'backup',
    });
    await syncAll(phone);
    expect(await backupOf(phone)).not.toContain(id);
    await phone.signIn(ANN);
    await syncAll(annsTablet);

    const valuesOn = one => one.docs().map(doc => doc.observations.values);
    expect(valuesOn(annsTablet)).toEqual([[10, 20]]);
    expect(valuesOn(await world.signedIn(BEN))).toEqual([[7, 9]]);
  });

  test('signed out, the last account’s rights hold and edits queue for it', async () => {
    const { id, owner, editor: phone } = await world.sharedSeries();
    await phone.signIn('cat@example.com');
    const catsId = phone.create('Cat’s', [1]);
    await phone.signIn(BEN);
    await phone.run(signOut());
    await phone.save();
    await phone.restart();

    phone.enter(id, JAN, 11);
    expect(() => phone.tune(id, { alpha: 0.9 })).toThrow('Only the owner');
    expect(() => phone.enter(catsId, JAN, 2)).toThrow('another account');

    await phone.signIn(BEN);
    await syncAll(owner);
    expect(owner.values(id)).toEqual([11, 20]);
  });

  test('uploads what was made signed out, unasked only if nobody else has used the device', async () => {
    await world.subscribed(BEN);
    const phone = await world.subscribed(ANN);
    const annId = phone.accountId();
    await phone.run(signOut());
    phone.create('Hers', [1]);
    await phone.signIn(ANN);
    await phone.run(signOut());
    const id = phone.create('Whose', [2]);

    await phone.signIn(BEN);
    await phone.restart();
    expect(await world.ownersByName()).toEqual({ Hers: annId });
    expect(phone.select(selectUnclaimedNames)).toEqual(['Whose']);
    expect([phone.badges(id), phone.pending()]).toEqual([['unclaimed'], 0]);

    phone.dispatch(claimAndSync());
    await syncAll(phone);
    expect(await world.ownersByName()).toEqual({
      Hers: annId,
      Whose: phone.accountId(),
    });
  });

  test('syncs before a sign-out, and counts what it could not send', async () => {
    const { id, a } = await world.twoPhones();
    a.enter(id, JAN, 11);
    expect(await a.dispatch(syncBeforeSignOut())).toBe(0);
    expect(await world.storedValues()).toEqual([11, 20]);

    a.enter(id, FEB, 21);
    a.network.otherwise = call => call.drop();
    expect(await a.dispatch(syncBeforeSignOut())).toBe(1);
  });

  test('fault 39: the owner’s copy updates on a member’s device, and the member’s edits wait for the member', async () => {
    const { id, owner, editor: phone } = await world.sharedSeries();
    phone.enter(id, JAN, 11);
    owner.enter(id, FEB, 22);
    await syncAll(owner);

    await phone.signIn(ANN);
    await phone.restart();
    phone.tune(id, { name: 'Garden' });
    await syncAll(phone);
    expect([phone.values(id), phone.badges(id)]).toEqual([
      [10, 22],
      ['shared'],
    ]);
    expect(await world.storedValues()).toEqual([10, 22]);

    await phone.signIn(BEN);
    expect([phone.names(), phone.doc(id).link.role]).toEqual([
      ['Garden'],
      'editor',
    ]);
    expect(await world.storedValues()).toEqual([11, 22]);
  });

  test('fault 39: revoking the member leaves the owner’s copy, with its unsent edit', async () => {
    const { id, phone, revokeBen } = await benOnAnnsPhone();

    await revokeBen();
    await syncAll(phone);

    expect([phone.values(id), phone.badges(id)]).toEqual([
      [11, 20],
      ['otherAccount'],
    ]);
  });

  test('fault 40: after deleting her account, Ann is asked whether to move her series to a new one', async () => {
    const NEW_ADDRESS = 'ann@example.org';
    const { id, a, b } = await world.twoPhones();
    a.put('groups', { name: 'Costs', unit: '' });
    await a.run(deleteAccount());

    await a.signIn(NEW_ADDRESS);
    await a.run(subscribe());
    await b.signIn(NEW_ADDRESS);
    expect(a.select(selectUnclaimedNames)).toEqual(['Lawn care', 'Costs']);
    expect(await world.storedValues()).toEqual([]);
    expect(lossOf(b, id)).toContain('only if it is still there');

    a.dispatch(claimAndSync());
    await syncAll(a, b);
    expect(await world.ownersByName()).toEqual({ 'Lawn care': a.accountId() });
    expect([b.values(id), b.badges(id), groupNamesOf(b)]).toEqual([
      [10, 20],
      [],
      ['Costs'],
    ]);
  });

  test('undoing the removal of another account’s copy leaves the one that has arrived since', async () => {
    await world.subscribed(BEN);
    const { id, a: phone, b } = await world.twoPhones();
    phone.enter(id, JAN, 11);
    await phone.signIn(BEN);
    const undo = phone.delete(id);
    await share(b, id, phone);
    phone.enter(id, FEB, 22);

    phone.dispatch(undo);

    await syncAll(phone);
    await phone.signIn(ANN);
    expect(await world.storedValues()).toEqual([11, 22]);
  });

  test('a shared series restored while signed out is not sent by the next member, until they agree', async () => {
    const { id, owner } = await world.sharedSeries();
    const phone = await world.signedIn('cat@example.com');
    await phone.run(signOut());
    await restoreFrom(phone, await backupOf(owner));
    phone.enter(id, JAN, 11);
    owner.enter(id, MAR, 30);
    await syncAll(owner);

    await phone.signIn(BEN);
    expect(await world.storedValues()).toEqual([10, 20, 30]);
    expect(phone.select(selectUnclaimedNames)).toEqual(['Lawn care']);

    phone.dispatch(claimAndSync());
    await syncAll(phone, owner);
    expect([phone.values(id), owner.values(id)]).toEqual([
      [11, 20, 30],
      [11, 20, 30],
    ]);
  });

  test('groups restored before an account’s first sync are not offered to the next person', async () => {
    const old = await world.subscribed(ANN);
    old.put('groups', { name: 'Costs', unit: '' });
    const phone = await world.phone();
    phone.put('groups', { name: 'Trial', unit: '' });
    phone.network.loseRequest(ACCOUNT);
    await phone.signIn(ANN);

    await restoreFrom(phone, await backupOf(old));
    await phone.signIn(BEN);

    expect(phone.select(selectUnclaimedNames)).toEqual([]);
  });

  test('leaving a series after being revoked leaves the owner’s copy, with its unsent edit', async () => {
    const { id, phone, revokeBen } = await benOnAnnsPhone();
    phone.enter(id, FEB, 22);
    await revokeBen();

    await phone.run(leaveSeries(id));

    await phone.signIn(ANN);
    expect(await world.storedValues()).toEqual([11, 20]);
  });
});
