import { selectCloudReset } from '../../../app/src/store/selectors/sync';
import {
  deleteAccount,
  deleteCloudData,
  signOut,
} from '../../../app/src/store/thunks/account';
import {
  leaveSeries,
  revokeMember,
} from '../../../app/src/store/thunks/sharing';
import { subscribe } from '../../../app/src/store/thunks/subscription';
import { uploadAgain } from '../../../app/src/store/thunks/sync';
import { FEB, JAN, MAR } from '../support/phone';
import { PUSH } from '../support/relay';
import { ANN, BEN, onEachBackend, share, syncAll } from '../support/world';

const agreeToUpload = async (...phones) => {
  for (const phone of phones) {
    expect(await phone.sync()).toBe('cloudReset');
    expect(await phone.dispatch(uploadAgain())).toEqual({ status: 'done' });
  }
};

onEachBackend(world => {
  test('fault 22: after Delete Cloud Data no foreground, other device or late push puts it back', async () => {
    const { id, owner, editor } = await world.sharedSeries();
    const tablet = await world.signedIn(ANN);
    tablet.enter(id, JAN, 11);
    tablet.tune(id, { alpha: 0.9 });
    const syncing = tablet.sync();
    const latePush = await tablet.network.holdRequest(PUSH);

    await owner.run(deleteCloudData());
    latePush.pass();
    expect(await syncing).toBe('cloudReset');
    owner.create('Made afterwards', [1]);
    await owner.foreground();
    await tablet.restart();
    await tablet.run(signOut());
    await tablet.signIn(ANN);
    await syncAll(editor);

    expect(await world.server.dump()).toMatchObject({
      series: [],
      observations: [],
    });
    expect([owner.values(id), owner.badges(id)]).toEqual([[10, 20], []]);
    expect([tablet.values(id), editor.docs()]).toEqual([[11, 20], []]);
    expect(owner.select(selectCloudReset)).toBe(true);
  });

  test('fault 22: the same holds when the reply to the deletion is lost', async () => {
    const { id, a } = await world.twoPhones();
    a.network.loseReply('DELETE /cloud-data');
    await expect(a.run(deleteCloudData())).rejects.toThrow('Can’t reach');
    a.tune(id, { alpha: 0.9 });

    expect(await a.sync()).toBe('cloudReset');
    expect((await world.server.dump()).series).toEqual([]);
  });

  test('uploads everything again once asked, and merges the devices’ edits', async () => {
    const { id, a, b } = await world.twoPhones();
    await a.run(deleteCloudData());
    a.enter(id, JAN, 11);
    b.enter(id, MAR, 30);

    await agreeToUpload(a, b);
    await syncAll(a);

    expect(await world.storedValues()).toEqual([11, 20, 30]);
    expect(a.doc(id)).toEqual(b.doc(id));
    expect(a.select(selectCloudReset)).toBe(false);
  });

  test('keeps a joined series read-only until it is joined again', async () => {
    const { id, owner, editor } = await world.sharedSeries();
    editor.enter(id, JAN, 11);
    await editor.run(deleteCloudData());
    await agreeToUpload(editor);

    expect([editor.badges(id), editor.pending()]).toEqual([['readOnly'], 0]);
    expect(() => editor.enter(id, FEB, 21)).toThrow('read-only');

    await share(owner, id, editor);
    expect(editor.badges(id)).toEqual(['shared']);
    expect(await world.storedValues()).toEqual([11, 20]);
  });

  test('drops a read-only copy without calling the server', async () => {
    const { id, editor } = await world.sharedSeries();
    await editor.run(deleteCloudData());
    editor.network.calls = [];

    await editor.run(leaveSeries(id));

    expect([editor.docs(), editor.network.calls]).toEqual([[], []]);
  });

  test('fault 23: after an account is deleted and made again, each device asks before any upload', async () => {
    const { id, a, b } = await world.twoPhones();
    await a.run(deleteAccount());
    await b.foreground();
    expect([a.accountId(), b.accountId()]).toEqual([null, null]);

    await a.signIn(ANN);
    await a.run(subscribe());
    await b.signIn(ANN);
    expect([await a.sync(), await b.sync()]).toEqual([
      'cloudReset',
      'cloudReset',
    ]);
    expect(await world.storedValues()).toEqual([]);

    await agreeToUpload(b);
    expect(await world.storedValues()).toEqual(a.values(id));
  });

  test('fault 24: after a server restore owners upload again, and nobody regains access', async () => {
    const { id, owner, editor } = await world.sharedSeries();
    const revokedId = owner.create('No longer for Ben');
    await share(owner, revokedId, editor);
    const backup = await world.server.dump();
    await owner.run(
      revokeMember({ seriesId: revokedId, userId: editor.accountId() }),
    );
    owner.enter(id, JAN, 11);
    editor.enter(id, MAR, 30);
    const newId = owner.create('Made after the backup');
    await syncAll(editor, owner, editor);

    await world.server.restore(backup);
    await owner.signIn(ANN);
    await editor.signIn(BEN);
    expect(await world.storedValues()).toEqual([10, 20]);
    await agreeToUpload(owner, editor);

    expect(await world.storedValues()).toEqual([11, 20, 30]);
    expect((await world.signedIn(ANN)).doc(newId)).toBeDefined();
    expect(editor.doc(revokedId)).toBeUndefined();
    expect(editor.badges(id)).toEqual(['readOnly']);
    expect((await world.signedIn(BEN)).docs()).toEqual([]);
  });

  test('sends a whole series that the server turns out to lack; an editor’s copy turns read-only', async () => {
    const { id, owner, editor } = await world.sharedSeries();
    const lost = { series: [], memberships: [], observations: [] };
    await world.server.load({ ...(await world.server.dump()), ...lost });
    owner.enter(id, JAN, 11);
    editor.enter(id, FEB, 21);

    await syncAll(editor, owner);

    expect(await world.storedValues()).toEqual([11, 20]);
    expect([editor.values(id), editor.badges(id)]).toEqual([
      [10, 21],
      ['readOnly'],
    ]);
  });
});
