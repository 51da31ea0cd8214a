import { anObservation } from '../../dev/api/records';
import { BACKENDS, serverForEachTest, START_TIME } from '../standIns/server';
import { expectRightCounters } from './recount';
import { DAY_MS, ownedSeries, sharedSeries } from './support';

describe.each(BACKENDS)('a series that comes back on %s', backend => {
  const server = serverForEachTest(backend);
  const send = async (user, series, fields) =>
    (await user.push({ series: [{ ...series, ...fields }] })).series[0].status;
  /** As a device does: once as it is, and after `gone` with a new stamp. */
  const restore = async (user, series) => {
    const first = await user.push({ series: [series] });
    expect(first.series).toEqual([{ status: 'gone' }]);
    return send(user, series, { updatedAt: first.latestStamp - 60_000 });
  };
  const purgedSeries = async () => {
    const { owner, ...rest } = await ownedSeries(server);
    await send(owner, rest.series, { deleted: true, updatedAt: 2000 });
    server.clock.advance(90 * DAY_MS);
    await server.upkeep();
    return { ...rest, owner: await server.signIn(owner.account.email) };
  };

  it('is called revived only to a device whose cursor is from before that', async () => {
    const { owner, series, id, cursor } = await ownedSeries(server);
    const joiner = await server.subscriber();
    const joinerCursor = (await joiner.pull()).cursor;
    const revivedSince = async (user, since) =>
      (await user.pull(since)).changes[0].revived;
    await send(owner, series, { deleted: true, updatedAt: 2000 });
    await send(owner, series, { updatedAt: 3000 });
    const after = (await owner.pull()).cursor;
    await joiner.join((await owner.share(id)).shareCode);

    expect(await revivedSince(owner, cursor)).toBe(true);
    expect(await revivedSince(owner, 0)).toBe(false);
    expect(await revivedSince(owner, after)).toBe(false);
    expect(await revivedSince(joiner, joinerCursor)).toBe(false);
    await send(owner, series, { deleted: true, updatedAt: 4000 });
    expect(await revivedSince(owner, cursor)).toBe(false);
  });

  it('fault 49: is taken after its purge only if live and stamped later', async () => {
    const { owner, series } = await purgedSeries();
    const purgedAt = START_TIME + 90 * DAY_MS;
    const updatedAt = purgedAt + 1;
    expect(await send(owner, series, { updatedAt: purgedAt })).toBe('gone');
    expect(await send(owner, series, { updatedAt, deleted: true })).toBe(
      'gone',
    );
    expect(await send(owner, series, { updatedAt })).toBe('applied');
  });

  it("fault 49: reaches the account's other devices whole", async () => {
    const { owner, series, id, cursor } = await purgedSeries();
    const told = await owner.pull(cursor);
    const observations = [anObservation(id, 7)];
    await owner.push({
      series: [{ ...series, updatedAt: server.clock.now() + 1 }],
      observations,
    });
    for (const since of [cursor, told.cursor]) {
      expect(await owner.pull(since)).toMatchObject({
        changes: [{ whole: true, revived: true, role: 'owner', observations }],
        removed: [],
      });
    }
    expectRightCounters(await server.dump());
  });

  it.each([-30, 0, 30])(
    "fault 49: needs one more try, with the server's clock moved %i days",
    async days => {
      const { owner, series } = await purgedSeries();
      server.clock.advance(days * DAY_MS);
      expect(await restore(owner, series)).toBe('applied');
    },
  );

  it("fault 40: becomes a former editor's own once its owner's account is deleted", async () => {
    const { owner, editor, series } = await sharedSeries(server);
    await owner.deleteAccount();
    expect(await restore(editor, series)).toBe('applied');
    expect(await editor.pull()).toMatchObject({
      changes: [
        {
          series: { ownerId: editor.id },
          role: 'owner',
          shared: false,
          observations: [],
        },
      ],
      removed: [],
    });
  });

  it("stays gone for a former editor while it is still the owner's, even deleted", async () => {
    const { owner, editor, series, id } = await sharedSeries(server);
    await owner.revoke(id, editor.id);
    expect(await restore(editor, series)).toBe('gone');
    await send(owner, series, { deleted: true, updatedAt: 2000 });
    expect(await restore(editor, series)).toBe('gone');
  });
});
