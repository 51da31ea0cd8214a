import { randomUUID } from 'node:crypto';
import { isAccountKind, KIND_RULES, RECORD_KINDS } from '@monthcast/domain';
import pg from 'pg';
import {
  aBorrowedPattern,
  aGroup,
  anObservation,
  monthsOf,
} from '../../dev/api/records';
import { NESTED_KINDS } from '../../server/services/nestedKinds';
import { BACKENDS, serverForEachTest } from '../standIns/server';
import { expectRightCounters } from './recount';
import { oneOfEach, SAMPLES } from './samples';
import {
  DAY_MS,
  ownedSeries,
  sharedSeries,
  statusesOf,
  tally,
  times,
} from './support';

const kindsWhere = test => NESTED_KINDS.filter(kind => test(KIND_RULES[kind]));

/** The part of a pull that holds the kind's list. */
const pullParent = async (user, kind, since = 0) => {
  const { accountRecords, changes } = await user.pull(since);
  return isAccountKind(kind) ? accountRecords : changes[0];
};

describe.each(BACKENDS)('every kind of record on %s', backend => {
  const server = serverForEachTest(backend);
  const setUp = async kind => {
    const { owner, id, cursor } = await ownedSeries(server, 0);
    return {
      owner,
      cursor,
      make: (step, fields = {}) => SAMPLES[kind](id, step, fields),
      send: async records => (await owner.push({ [kind]: records }))[kind],
    };
  };

  it.each(kindsWhere(({ limit, writeOnce }) => limit > 1 && !writeOnce))(
    'keeps the later of two %s',
    async kind => {
      const { owner, make, send } = await setUp(kind);
      await send([make(0), make(1)]);
      const { cursor } = await owner.pull();
      const later = make(1, { updatedAt: 1001 });
      expect(await send([make(0, { updatedAt: 999 }), later])).toEqual([
        { status: 'stale', record: make(0) },
        { status: 'applied' },
      ]);
      expect((await pullParent(owner, kind, cursor))[kind]).toEqual([later]);
      expect((await pullParent(owner, kind))[kind]).toEqual([make(0), later]);
    },
  );

  it.each(kindsWhere(({ idOf, writeOnce }) => idOf && !writeOnce))(
    'derives the ids of %s again',
    async kind => {
      const { owner, make, send } = await setUp(kind);
      for (const updatedAt of [1000, 2000]) {
        await send([make(0, { id: randomUUID(), updatedAt })]);
      }
      expect((await pullParent(owner, kind))[kind]).toEqual([
        make(0, { updatedAt: 2000 }),
      ]);
    },
  );

  it.each(kindsWhere(({ layout, limit }) => layout === 'list' && limit > 1))(
    'keeps deleted %s 90 days from their arrival, then sends their parent whole',
    async kind => {
      const { owner, make, send } = await setUp(kind);
      await send([
        make(0),
        make(1, { deleted: true, updatedAt: 2500 }),
        make(2, { deleted: true }),
      ]);
      const { cursor } = await owner.pull();
      server.clock.advance(90 * DAY_MS - 1);
      await server.upkeep();
      expect((await pullParent(owner, kind))[kind]).toHaveLength(3);

      server.clock.advance(1);
      await Promise.all([server.upkeep(), server.upkeep()]);
      expect(await pullParent(owner, kind, cursor)).toMatchObject({
        whole: true,
        purgedThrough: 2500,
        [kind]: [make(0)],
      });
      expectRightCounters(await server.dump());
    },
  );

  it.each(kindsWhere(({ layout }) => layout === 'months'))(
    'holds a series to 1,200 %s, of which a cleared month is not one',
    async kind => {
      const { make, send } = await setUp(kind);
      const first = await send(times(1201, step => make(step)));
      expect(tally(statusesOf(first))).toEqual({ applied: 1200, limit: 1 });

      const next = await send([
        make(1300),
        make(1301),
        make(0, { updatedAt: 2000 }),
        make(1, { updatedAt: 2000, [KIND_RULES[kind].valueField]: null }),
      ]);
      expect(statusesOf(next)).toEqual([
        'applied',
        'limit',
        'applied',
        'applied',
      ]);
      expect(await send([make(1, { updatedAt: 3000 })])).toEqual([
        { status: 'limit' },
      ]);
    },
  );

  it('keeps the first saved forecast of a month, until it is deleted', async () => {
    const { make, send } = await setUp('savedForecasts');
    const rival = make(0, { id: randomUUID(), final: 7, updatedAt: 2000 });
    await send([make(0)]);

    expect(await send([rival])).toEqual([{ status: 'stale', record: make(0) }]);

    await send([make(0, { deleted: true, updatedAt: 1500 })]);
    expect(await send([rival])).toEqual([{ status: 'applied' }]);
  });

  it('holds an account to 500 groups, and to 1,000 with their tombstones', async () => {
    const { send } = await setUp('groups');
    for (const deleted of [false, true]) {
      const results = await send(times(501, () => aGroup({ deleted })));
      expect(tally(statusesOf(results))).toEqual({ applied: 500, limit: 1 });
    }
  });

  it('keeps one record of planning settings for a series, the latest', async () => {
    const { owner, make, send } = await setUp('planningSettings');
    const patterns = [aBorrowedPattern('Crème “brûlée”'), 'own', 'none', null];
    for (const [at, pattern] of patterns.entries()) {
      const record = make(0, { pattern, updatedAt: 2000 + at });
      await send([{ ...record, id: randomUUID() }]);
      expect(await send([make(0)])).toEqual([{ status: 'stale', record }]);
      expect((await owner.pull()).changes[0].planningSettings).toEqual([
        record,
      ]);
    }

    await send([make(0, { deleted: true, updatedAt: 3000 })]);
    await owner.pull();
    server.clock.advance(90 * DAY_MS);
    await server.upkeep();
    const dump = await server.dump();
    expect(dump.planningSettings).toEqual([]);
    expectRightCounters(dump);
  });

  it('refuses a pattern that lacks a name, or twelve factors that average 1', async () => {
    const { make, send } = await setUp('planningSettings');
    const ones = count => times(count, () => 1);
    const results = await send(
      [
        { factors: ones(11) },
        { factors: ones(13) },
        { factors: [-1, 3, ...ones(10)] },
        { factors: [2, ...ones(11)] },
        { factors: [Infinity, ...ones(11)] },
        { sourceName: '' },
        { sourceName: 'Nul\u0000' },
      ].map(fault => make(0, { pattern: { ...aBorrowedPattern(), ...fault } })),
    );
    expect(tally(statusesOf(results))).toEqual({ invalid: 7 });
  });

  it("lets an editor read the owner's targets and planning settings, but not write them", async () => {
    const { owner, editor, id } = await sharedSeries(server);
    const { targets, planningSettings } = oneOfEach(id, 0);
    await owner.push({ targets, planningSettings });
    expect(
      await editor.push(oneOfEach(id, 0, { updatedAt: 2000 })),
    ).toMatchObject({
      observations: [{ status: 'applied' }],
      targets: [{ status: 'forbidden' }],
      planningSettings: [{ status: 'forbidden' }],
    });
    expect((await editor.pull()).changes[0]).toMatchObject({
      targets,
      planningSettings,
    });
  });

  it.each(['deleteCloudData', 'deleteAccount'])(
    "erases them all on %s, and no other account's",
    async erase => {
      const [erased, kept] = await Promise.all(
        times(2, () => ownedSeries(server, 0)),
      );
      await erased.owner.push(oneOfEach(erased.id, 0));
      await kept.owner.push(oneOfEach(kept.id, 0, { updatedAt: 7 }));
      await erased.owner[erase]();

      const dump = await server.dump();
      for (const kind of NESTED_KINDS) {
        expect(dump[kind]).toMatchObject([{ updatedAt: 7 }]);
      }
      expectRightCounters(dump);
    },
  );
});

describe("a push's statements on postgres", () => {
  const server = serverForEachTest('postgres');
  const statementsOf = async (user, records) => {
    const query = jest.spyOn(pg.Client.prototype, 'query');
    await user.push(records);
    const statements = query.mock.calls.map(([text]) => text);
    query.mockRestore();
    return statements;
  };

  it('name only the kinds that it holds, and do not grow with its records', async () => {
    const { owner, id } = await ownedSeries(server);
    const one = await statementsOf(owner, {
      observations: [anObservation(id, 5)],
    });
    const many = await statementsOf(owner, {
      observations: monthsOf(id, 1000),
    });
    expect(many).toHaveLength(one.length);
    const text = many.join().replaceAll('_', '');
    expect(
      RECORD_KINDS.filter(kind => text.includes(kind.toLowerCase())),
    ).toEqual(['series', 'observations']);
  });
});
