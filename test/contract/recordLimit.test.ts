import { LIMITS } from '@monthcast/domain';
import { aGroup, anEvent, anObservation, aSeries } from '../../dev/api/records';
import { BACKENDS, serverForEachTest } from '../standIns/server';
import { expectRightCounters } from './recount';
import { oneOfEach } from './samples';
import {
  DAY_MS,
  ownedSeries,
  sharedSeries,
  statusesOf,
  tally,
  times,
} from './support';

describe.each(BACKENDS)("the limit on an account's records on %s", backend => {
  const server = serverForEachTest(backend);
  /** Sets the counters as if the account's series left only this much room. */
  const leaveRoom = async (user, live, stored = LIMITS.records) => {
    const dump = await server.dump();
    dump.accounts.find(({ id }) => id === user.id).seriesUsage = {
      live: LIMITS.records - live,
      stored: 2 * LIMITS.records - stored,
    };
    await server.load(dump);
  };
  const send = async (user, records) => {
    const reply = await user.push(records);
    return Object.keys(records)
      .flatMap(kind => statusesOf(reply[kind]))
      .join(' ');
  };

  it("counts series, their records and the account's own together", async () => {
    const { owner, id } = await ownedSeries(server);
    await leaveRoom(owner, 3);
    const three = () => ({
      series: [aSeries()],
      events: [anEvent(id)],
      groups: [aGroup()],
    });
    expect(await send(owner, three())).toBe('applied applied applied');
    expect(await send(owner, three())).toBe('limit limit limit');
  });

  it("counts an editor's records against the owner", async () => {
    const { owner, editor, id } = await sharedSeries(server);
    await leaveRoom(owner, 1);
    await leaveRoom(editor, 0);
    expect(await send(editor, { events: [anEvent(id), anEvent(id)] })).toBe(
      'applied limit',
    );
  });

  it('lets an account that is over it change, clear and delete', async () => {
    const { owner, series, id } = await ownedSeries(server);
    const group = aGroup();
    await owner.push({ groups: [group] });
    await leaveRoom(owner, -100, -100);
    const updatedAt = 2000;
    expect(
      await send(owner, {
        series: [{ ...series, name: 'Renamed', updatedAt }],
        observations: [
          anObservation(id, 0, { value: 1, updatedAt }),
          anObservation(id, 1, { value: null, updatedAt }),
          anObservation(id, 9),
        ],
        groups: [{ ...group, deleted: true, updatedAt }],
      }),
    ).toBe('applied applied applied limit applied');
    expect(
      await send(owner, {
        series: [{ ...series, deleted: true, updatedAt: 3000 }],
      }),
    ).toBe('applied');
  });

  it('frees all of a deleted series, and needs that room to revive it', async () => {
    const { owner, series } = await ownedSeries(server, 3);
    await leaveRoom(owner, 0);
    await owner.push({
      series: [{ ...series, deleted: true, updatedAt: 2000 }],
    });
    const groups = times(5, () => aGroup());
    expect(await send(owner, { groups })).toBe(
      'applied applied applied applied limit',
    );

    const revivals = [];
    for (const group of groups.slice(0, 4)) {
      await owner.push({
        groups: [{ ...group, deleted: true, updatedAt: 2000 }],
      });
      revivals.push(
        await send(owner, { series: [{ ...series, updatedAt: 3000 }] }),
      );
    }
    expect(revivals).toEqual(['limit', 'limit', 'limit', 'applied']);
  });

  it('stores at most twice as many, with tombstones and cleared months', async () => {
    const { owner, id } = await ownedSeries(server);
    await leaveRoom(owner, 100, 2);
    expect(
      await send(owner, {
        observations: [anObservation(id, 9, { value: null })],
        events: [anEvent(id, { deleted: true }), anEvent(id)],
      }),
    ).toBe('applied applied limit');
  });

  it('holds when the owner and an editor push at once', async () => {
    const { owner, editor, id } = await sharedSeries(server);
    await leaveRoom(owner, 5);
    const statuses = await Promise.all([
      ...times(6, () => send(editor, { events: [anEvent(id)] })),
      ...times(6, () => send(owner, { groups: [aGroup()] })),
    ]);
    expect(tally(statuses)).toEqual({ applied: 5, limit: 7 });
  });

  it('keeps its counters right through the life of a series', async () => {
    const { owner, editor, series, id } = await sharedSeries(server);
    const setDeleted = (deleted, updatedAt) =>
      owner.push({ series: [{ ...series, deleted, updatedAt }] });
    const steps = [
      () => owner.push(oneOfEach(id, 0, { updatedAt: 2000 })),
      () => editor.push(oneOfEach(id, 5)),
      () => owner.push(oneOfEach(id, 5, { deleted: true, updatedAt: 2000 })),
      () =>
        editor.push({
          observations: [null, 4, null].map((value, at) =>
            anObservation(id, 1, { value, updatedAt: 2000 + at }),
          ),
        }),
      () => editor.deleteCloudData(),
      () => setDeleted(true, 2000),
      () => setDeleted(false, 3000),
      () => setDeleted(true, 4000),
      () => {
        server.clock.advance(90 * DAY_MS);
        return server.upkeep();
      },
    ];
    for (const step of steps) {
      await step();
      expectRightCounters(await server.dump());
    }
    expect((await server.dump()).series).toEqual([]);
  });
});
