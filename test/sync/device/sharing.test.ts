import { randomUUID } from 'node:crypto';
import { selectSubscription } from '../../../app/src/store/selectors/sync';
import { deleteCloudData } from '../../../app/src/store/thunks/account';
import {
  createShareCode,
  joinSeries,
  leaveSeries,
  listMembers,
  revokeMember,
} from '../../../app/src/store/thunks/sharing';
import { subscribe } from '../../../app/src/store/thunks/subscription';
import { DAY_MS } from '../../../server/services/durations';
import { FEB, JAN } from '../support/phone';
import { PULL, PUSH } from '../support/relay';
import { ANN, BEN, onEachBackend, share, syncAll } from '../support/world';

const CAT = 'cat@example.com';

const revoke = (owner, seriesId, member) =>
  owner.run(revokeMember({ seriesId, userId: member.accountId() }));

onEachBackend(world => {
  test('uploads a new series before sharing it, and reads the code as typed', async () => {
    const owner = await world.subscribed(ANN);
    const editor = await world.subscribed(BEN);
    const id = owner.create('Lawn care', [10, 20]);
    expect((await owner.run(listMembers(id))).members).toEqual([]);

    const { shareCode } = await owner.run(createShareCode(id));
    const typed = shareCode.toLowerCase().replace(/^.{4}/, ' $&-');

    expect(await editor.run(joinSeries(typed))).toEqual({
      seriesId: id,
      outcome: 'added',
    });
    expect(editor.values(id)).toEqual([10, 20]);
    expect(await owner.run(listMembers(id))).toMatchObject({
      shareCode,
      members: [{ email: ANN }, { email: BEN }],
    });
    expect([owner.badges(id), editor.badges(id)]).toEqual([
      ['shared'],
      ['shared'],
    ]);
  });

  test.each(['22222222', 'too short'])(
    'refuses the code %p in plain words',
    async code => {
      const phone = await world.subscribed(BEN);

      await expect(phone.run(joinSeries(code))).rejects.toThrow(
        'That code isn’t valid.',
      );
    },
  );

  test('says that a joined series will follow when its pull fails', async () => {
    const { owner, editor } = await world.sharedSeries();
    const id = owner.create('Snow', [5]);
    editor.network.loseReply(PULL);

    await expect(share(owner, id, editor)).rejects.toThrow('You joined “Snow”');

    await editor.foreground();
    expect(editor.values(id)).toEqual([5]);
  });

  test('fault 14: an old series arrives whole on all of the member’s devices', async () => {
    const owner = await world.subscribed(ANN);
    const id = owner.create('Lawn care', [10, 20]);
    owner.enter(id, '2021-01', 500, 'overrides');
    owner.tag(id, { id: randomUUID(), label: 'Fair' });
    await syncAll(owner);
    world.wait(30 * DAY_MS);
    const phone = await world.subscribed(BEN);
    phone.create('Newer than all of that', [1]);
    await syncAll(phone);
    const tablet = await world.signedIn(BEN);

    await share(owner, id, phone);
    await syncAll(tablet);

    for (const device of [phone, tablet]) {
      expect(device.values(id)).toEqual([10, 20]);
      expect(device.valueAt(id, '2021-01', 'overrides')).toBe(500);
      expect(device.labels(id)).toEqual(['Fair']);
    }
  });

  test.each([PULL, PUSH])(
    'fault 15: a member revoked before %s loses the series, and their edit is not stored',
    async route => {
      const { id, owner, editor } = await world.sharedSeries();
      editor.enter(id, JAN, 11);
      const syncing = editor.sync();
      const call = await editor.network.holdRequest(route);

      await revoke(owner, id, editor);
      call.pass();

      expect(await syncing).toBe('done');
      expect([editor.docs(), editor.pending()]).toEqual([[], 0]);
      expect(editor.notices()).toEqual([
        '“Lawn care” was removed because it is no longer shared with you. 1 change that had not synced was dropped.',
      ]);
      expect(await world.storedValues()).toEqual([10, 20]);
    },
  );

  test('sends a member’s last edits as they leave, and clears their other device', async () => {
    const { id, owner, editor } = await world.sharedSeries();
    const tablet = await world.signedIn(BEN);
    editor.enter(id, JAN, 11);

    await editor.run(leaveSeries(id));
    await syncAll(owner, editor, tablet);

    expect([owner.values(id), owner.badges(id)]).toEqual([[11, 20], []]);
    expect([editor.docs(), editor.notices(), tablet.docs()]).toEqual([
      [],
      [],
      [],
    ]);
  });

  test('stays a member when leaving cannot reach the server', async () => {
    const { id, editor } = await world.sharedSeries();
    editor.network.otherwise = call => call.drop();

    await expect(editor.run(leaveSeries(id))).rejects.toThrow('Can’t reach');

    expect(editor.values(id)).toEqual([10, 20]);
  });

  test('drops another account’s joined copy from the device alone', async () => {
    const { id, owner, editor: phone } = await world.sharedSeries();
    await phone.signIn(CAT);
    expect(phone.badges(id)).toContain('otherAccount');

    await phone.run(leaveSeries(id));

    expect(phone.docs()).toEqual([]);
    expect((await owner.run(listMembers(id))).members).toHaveLength(2);
  });

  test('adds nothing for the owner’s own code, or for a member’s second use of it', async () => {
    const { id, owner, editor } = await world.sharedSeries();
    const { shareCode } = await owner.run(listMembers(id));

    expect([
      await owner.run(joinSeries(shareCode)),
      await editor.run(joinSeries(shareCode)),
    ]).toEqual([
      { seriesId: id, outcome: 'own' },
      { seriesId: id, outcome: 'alreadyJoined' },
    ]);
  });

  test('fault 25: a lapsed owner can revoke and delete, while members sync on', async () => {
    const { id, owner, editor } = await world.sharedSeries();
    const third = await world.subscribed(CAT);
    await share(owner, id, third);
    await world.server.lapse(owner.accountId());

    expect(await owner.sync()).toBe('offer');
    editor.enter(id, JAN, 11);
    await syncAll(editor, third);
    expect(third.values(id)).toEqual([11, 20]);

    await revoke(owner, id, third);
    await syncAll(third, editor);
    expect([third.docs().length, editor.docs().length]).toEqual([0, 1]);

    await owner.run(deleteCloudData());
    await syncAll(editor);
    expect([editor.docs(), owner.values(id)]).toEqual([[], [10, 20]]);
  });

  test('fault 26: a lapsed member gets 402 and keeps the copy as last synced', async () => {
    const { id, owner, editor } = await world.sharedSeries();
    owner.enter(id, JAN, 11);
    await syncAll(owner);
    editor.enter(id, FEB, 21);
    const syncing = editor.sync();
    const pull = await editor.network.holdRequest(PULL);

    await world.server.lapse(editor.accountId());
    pull.pass();

    expect([await syncing, pull.reply.status]).toEqual(['offer', 402]);
    await editor.restart();
    expect(editor.select(selectSubscription).lapsed).toBe(true);
    expect([editor.values(id), editor.pending()]).toEqual([[10, 21], 1]);
    expect(editor.badges(id)).toEqual(['shared', 'syncPending']);

    await editor.run(subscribe());
    expect(editor.values(id)).toEqual([11, 21]);
    expect(await world.storedValues()).toEqual([11, 21]);
  });
});
