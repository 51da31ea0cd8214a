import { isShareCode } from '@monthcast/domain';
import {
  anEvent,
  anObservation,
  anOverride,
  monthsOf,
} from '../../dev/api/records';
import { BACKENDS, serverForEachTest, START_TIME } from '../standIns/server';
import {
  DAY_MS,
  inParallel,
  outcomeOf,
  ownedSeries,
  sharedSeries,
  statusesOf,
  times,
} from './support';

describe.each(BACKENDS)('sharing on %s', backend => {
  const server = serverForEachTest(backend);

  it('gives a joiner the whole series, and the code only to the owner', async () => {
    const { owner, id, cursor } = await ownedSeries(server);
    const editor = await server.subscriber();
    const editorCursor = (await editor.pull()).cursor;
    const { shareCode, shareCodeExpiresAt } = await owner.share(id);
    expect(isShareCode(shareCode)).toBe(true);

    const typed =
      ` ${shareCode.slice(0, 4)}-${shareCode.slice(4)} `.toLowerCase();
    expect(await editor.join(typed)).toMatchObject({
      seriesId: id,
      name: 'Lawn care',
      role: 'editor',
    });
    expect((await editor.pull(editorCursor)).changes).toMatchObject([
      {
        series: { ownerId: owner.id, shareCode: null },
        shareCodeExpiresAt: null,
        role: 'editor',
        shared: true,
        whole: true,
        observations: monthsOf(id, 3),
      },
    ]);
    expect((await owner.pull(cursor)).changes).toMatchObject([
      {
        series: { shareCode, updatedAt: 1000 },
        shareCodeExpiresAt,
        shared: true,
        observations: [],
      },
    ]);
  });

  it("passes an editor's months, events and overrides to the owner", async () => {
    const { owner, editor, id, cursor } = await sharedSeries(server);
    const edits = {
      observations: [anObservation(id, 4)],
      events: [anEvent(id)],
      overrides: [anOverride(id, 9)],
    };
    await editor.push(edits);
    expect((await owner.pull(cursor)).changes).toMatchObject([edits]);
  });

  it('lets a code work for 7 days, through changes of the settings', async () => {
    const { owner, series, id } = await ownedSeries(server);
    const editor = await server.subscriber();
    const { shareCode, shareCodeExpiresAt } = await owner.share(id);
    expect(shareCodeExpiresAt).toBe(START_TIME + 7 * DAY_MS);
    await owner.push({ series: [{ ...series, alpha: 0.9, updatedAt: 2000 }] });

    server.clock.advance(7 * DAY_MS - 1);
    expect(await outcomeOf(editor.join(shareCode))).toBe('ok');
    server.clock.advance(1);
    expect(await outcomeOf(editor.join(shareCode))).toBe('404 CODE_INVALID');
    expect((await owner.members(id)).shareCode).toBeNull();
  });

  it('voids a code by making the next', async () => {
    const { owner, editor, id, shareCode } = await sharedSeries(server);
    await owner.share(id);
    expect(await outcomeOf(editor.join(shareCode))).toBe('404 CODE_INVALID');
  });

  it('changes no membership when a member joins again', async () => {
    const { owner, editor, shareCode } = await sharedSeries(server);
    const { memberships } = await server.dump();
    expect((await owner.join(shareCode)).role).toBe('owner');
    expect((await editor.join(shareCode)).role).toBe('editor');
    expect((await server.dump()).memberships).toEqual(memberships);
  });

  it('lists all members to the owner, and no editor to another', async () => {
    const { owner, editor, id, shareCode } = await sharedSeries(server);
    const second = await server.subscriber();
    server.clock.advance(5);
    await second.join(shareCode);
    const member = ({ account }, role, joinedAt = START_TIME) => ({
      seriesId: id,
      userId: account.id,
      email: account.email,
      role,
      joinedAt,
    });
    const firstTwo = [member(owner, 'owner'), member(editor, 'editor')];

    expect(await owner.members(id)).toMatchObject({
      shareCode,
      members: [...firstTwo, member(second, 'editor', START_TIME + 5)],
    });
    expect(await editor.members(id)).toMatchObject({
      shareCode: null,
      members: firstTwo,
    });
  });

  it('removes the series from a revoked member, and tells the owner', async () => {
    const { owner, editor, id, cursor } = await sharedSeries(server);
    await owner.revoke(id, editor.id);

    const pulled = await editor.pull();
    expect(pulled).toMatchObject({
      changes: [],
      removed: [{ seriesId: id, reason: 'revoked' }],
    });
    const late = await editor.push({ observations: monthsOf(id, 1) });
    expect(statusesOf(late.observations)).toEqual(['gone']);
    expect(await outcomeOf(editor.members(id))).toBe('404 NOT_FOUND');
    expect((await owner.pull(cursor)).changes).toMatchObject([
      { shared: false, series: { shareCode: null } },
    ]);

    await owner.push({ observations: [anObservation(id, 8)] });
    expect((await editor.pull(pulled.cursor)).cursor).toBe(pulled.cursor);
  });

  it('keeps a new code when a revocation is retried', async () => {
    const { owner, editor, id } = await sharedSeries(server);
    await owner.revoke(id, editor.id);
    const { shareCode } = await owner.share(id);
    await owner.revoke(id, editor.id);
    expect((await owner.members(id)).shareCode).toBe(shareCode);
  });

  it('lets an editor leave, but not the owner', async () => {
    const { owner, editor, id, shareCode, cursor } = await sharedSeries(server);
    expect(await inParallel(2, () => editor.revoke(id, editor.id))).toEqual({
      ok: 2,
    });
    expect((await editor.pull()).removed).toEqual([
      { seriesId: id, reason: 'left' },
    ]);
    expect((await owner.pull(cursor)).changes).toMatchObject([
      { shared: false, series: { shareCode } },
    ]);
    expect(await outcomeOf(owner.revoke(id, owner.id))).toBe('400 BAD_REQUEST');
  });

  it('holds a series to 20 members when more join at once', async () => {
    const { owner, id } = await ownedSeries(server);
    const { shareCode } = await owner.share(id);
    const joiners = await Promise.all(times(22, () => server.subscriber()));
    expect(
      await inParallel(22, index => joiners[index].join(shareCode)),
    ).toEqual({ ok: 19, '409 LIMIT': 3 });
  });

  it('lets members sync on after the owner lapses, and the owner revoke them', async () => {
    const { owner, editor, id } = await sharedSeries(server);
    await server.lapse(owner.id);
    expect(await outcomeOf(owner.pull())).toBe('402 SUBSCRIPTION_REQUIRED');
    expect((await editor.pull()).changes).toHaveLength(1);
    await owner.revoke(id, editor.id);
    expect((await editor.pull()).changes).toEqual([]);
  });
});
