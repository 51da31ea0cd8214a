import fc from 'fast-check';
import { anObservation, aSeries } from '../../../dev/api/records';
import { expectRightCounters } from '../../contract/recount';
import { oneOfEach } from '../../contract/samples';
import {
  DAY_MS,
  outcomeOf,
  ownedSeries,
  sharedSeries,
  statusesOf,
  tally,
  times,
} from '../../contract/support';
import { BACKENDS, serverForEachTest } from '../../standIns/server';
import { createReader, holdLock, latestValues } from './races';

// These load every core, and slow down manyfold when other suites do too.
jest.setTimeout(180_000);

describe.each(BACKENDS)('concurrent devices on %s', backend => {
  const server = serverForEachTest(backend);

  it('fault 1: 4 paging readers miss nothing that 16 writers push', async () => {
    const users = await Promise.all(times(4, () => server.subscriber()));
    // Each account shares with the next, so their locks overlap in a ring.
    const reach = users.map(() => []);
    for (let index = 0; index < 24; index++) {
      const [owner, editor] = [index % 4, (index + 1) % 4];
      const series = aSeries();
      await users[owner].push({ series: [series] });
      await users[editor].join((await users[owner].share(series.id)).shareCode);
      reach[owner].push(series.id);
      reach[editor].push(series.id);
    }

    const written = [];
    const write = async writer => {
      const picks = fc.sample(
        fc.shuffledSubarray(reach[writer % 4], { minLength: 6 }),
        {
          seed: writer,
          numRuns: 5,
        },
      );
      for (const [round, ids] of picks.entries()) {
        // No month is written twice, so a later write cannot hide a miss.
        const first = (writer * 5 + round) * 15;
        const observations = ids.flatMap(id =>
          times(15, step => anObservation(id, first + step)),
        );
        await users[writer % 4].push({ observations });
        written.push(...observations);
        // Two processes' clocks differ, so time may go either way.
        server.clock.advance(writer % 2 ? 7 : -7);
      }
    };
    let writing = true;
    const writers = Promise.all(times(16, write)).finally(() => {
      writing = false;
    });
    // Each round adds a new device, whose first download takes several pages.
    const read = async user => {
      const readers = [createReader()];
      while (writing) {
        await readers[0].catchUp(user);
        readers.push(createReader());
        await readers.at(-1).catchUp(user);
      }
      return readers;
    };
    const [readersByUser] = await Promise.all([
      Promise.all(users.map(read)),
      writers,
    ]);

    expect(readersByUser.flat().some(reader => reader.pagesTurned > 0)).toBe(
      true,
    );
    for (const [index, readers] of readersByUser.entries()) {
      const expected = latestValues(
        written.filter(({ seriesId }) => reach[index].includes(seriesId)),
      );
      for (const reader of readers) {
        const values = await reader.catchUp(users[index]);
        expect(
          Object.keys(expected).filter(key => values[key] !== expected[key]),
        ).toEqual([]);
      }
    }
  });

  it('keeps the counts of records right while pushes race a purge and an erasure', async () => {
    const shares = await Promise.all(times(3, () => sharedSeries(server)));
    for (const { owner, id } of shares) {
      for (let step = 0; step < 8; step++) {
        await owner.push(oneOfEach(id, step, { deleted: true }));
      }
    }
    // Each owner also edits the next one's series, so their locks overlap.
    const writers = [];
    server.clock.advance(DAY_MS);
    for (const [index, share] of shares.entries()) {
      const neighbour = shares[(index + 1) % 3].owner;
      await neighbour.join(share.shareCode);
      await share.editor.pull();
      writers.push(
        ...[share.owner, share.editor, neighbour].map(user => ({
          user,
          ...share,
        })),
      );
    }
    server.clock.advance(89 * DAY_MS);

    const moves = fc.tuple(
      fc.nat(7),
      fc.boolean(),
      fc.integer({ min: 1, max: 9000 }),
    );
    const write = async ({ user, series, id }, seed) => {
      for (const [step, deleted, updatedAt] of fc.sample(moves, {
        seed,
        numRuns: 12,
      })) {
        await outcomeOf(
          user.push({
            series: [{ ...series, deleted: step === 0, updatedAt }, aSeries()],
            ...oneOfEach(id, step, { deleted, updatedAt }),
          }),
        );
      }
    };
    const writes = writers.map(write);
    await Promise.all([
      ...writes,
      server.upkeep(),
      Promise.race(writes).then(shares[0].owner.deleteCloudData),
    ]);

    const dump = await server.dump();
    expectRightCounters(dump);
    // Of nine writers, two used the erased account. The rest added 12 series each.
    expect(dump.series).toHaveLength(2 + 7 * 12);
    expect(server.log.error).toEqual([]);
  });

  it('gives a new series one owner when two accounts push it at once', async () => {
    const users = [await server.subscriber(), await server.subscriber()];
    for (let round = 0; round < 10; round++) {
      const series = times(20, () => aSeries());
      const replies = await Promise.all([
        users[0].push({ series }),
        users[0].push({ series: series.toReversed() }),
        users[1].push({ series: series.toReversed() }),
      ]);
      expect(
        tally(replies.flatMap(reply => statusesOf(reply.series))).applied,
      ).toBe(20);
    }
    expect((await server.dump()).memberships).toHaveLength(200);
  });
});

describe('a stalled push on postgres', () => {
  const server = serverForEachTest('postgres');
  const stallPush = async (user, edit) => {
    const lock = await holdLock(
      server.databaseUrl,
      'SELECT FROM observations WHERE series_id = $1 FOR UPDATE',
      [edit.seriesId],
    );
    const outcome = outcomeOf(user.push({ observations: [edit] }));
    await lock.untilWaiting(1);
    return { lock, outcome };
  };

  it('fault 1: is not skipped by a later push and a pull that overlap it', async () => {
    const { owner, editor, id } = await sharedSeries(server);
    const other = aSeries();
    await owner.push({ series: [other] });
    const edits = [id, other.id].map(seriesId =>
      anObservation(seriesId, 0, { value: 7, updatedAt: 2000 }),
    );

    const { lock, outcome } = await stallPush(editor, edits[0]);
    server.clock.advance(1000);
    const later = outcomeOf(owner.push({ observations: [edits[1]] }));
    await Promise.race([later, lock.untilWaiting(2)]);
    const reader = createReader();
    await reader.catchUp(owner);
    await lock.release();

    expect([await outcome, await later]).toEqual(['ok', 'ok']);
    expect(await reader.catchUp(owner)).toMatchObject(latestValues(edits));
  });

  it('holds up no other account, and ends in 503 with nothing stored', async () => {
    const { owner, id, cursor } = await ownedSeries(server);
    const { lock, outcome } = await stallPush(
      owner,
      anObservation(id, 0, { updatedAt: 2000 }),
    );
    const unrelated = ownedSeries(server).then(() => 'unrelated');
    expect(await Promise.race([outcome, unrelated])).toBe('unrelated');
    expect(await outcome).toBe('503 UNAVAILABLE');
    await lock.release();
    expect((await owner.pull(cursor)).changes).toEqual([]);
  });
});
