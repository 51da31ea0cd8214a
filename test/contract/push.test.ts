import { randomUUID } from 'node:crypto';
import { byKind, CHILD_KINDS } from '@monthcast/domain';
import {
  anEvent,
  anObservation,
  anOverride,
  aSeries,
  aTarget,
  monthsOf,
} from '../../dev/api/records';
import { BACKENDS, serverForEachTest } from '../standIns/server';
import {
  outcomeOf,
  ownedSeries,
  sharedSeries,
  statusesOf,
  tally,
  times,
} from './support';

describe.each(BACKENDS)('push on %s', backend => {
  const server = serverForEachTest(backend);

  it('gives back every kind of record exactly as it came', async () => {
    const user = await server.subscriber();
    const series = aSeries({
      name: `Ω "$1" \\ '; [[[[[[[[[{ 🌱`,
      unit: '',
      alpha: 0.07,
    });
    const values = [0, null, 0.1 + 0.2, 5e-324, 1e15, 123456789.12345679];
    const children = {
      observations: values.map((value, step) =>
        anObservation(series.id, step, { value }),
      ),
      events: [
        anEvent(series.id, {
          kind: 'futurePromo',
          label: '$$ ? :x',
          upliftPct: -12.5,
        }),
      ],
      overrides: [
        anOverride(series.id, 7),
        anOverride(series.id, 8, { override: null }),
      ],
      targets: [aTarget(series.id, 7, { value: 0.1 + 0.2 })],
    };
    await user.push({ series: [series], ...children });

    expect((await user.pull()).changes).toEqual([
      {
        series: { ...series, ownerId: user.id },
        role: 'owner',
        authors: [],
        shared: false,
        shareCodeExpiresAt: null,
        whole: true,
        revived: false,
        purgedThrough: 0,
        ...byKind(CHILD_KINDS, () => []),
        ...children,
      },
    ]);
  });

  it('takes a later stamp, and returns its copy for an equal or earlier one', async () => {
    const { owner, id } = await ownedSeries(server);
    const { observations } = await owner.push({
      observations: [1001, 1000, 999].map((updatedAt, step) =>
        anObservation(id, step, { value: 7, updatedAt }),
      ),
    });
    expect(observations).toEqual([
      { status: 'applied' },
      { status: 'stale', record: anObservation(id, 1) },
      { status: 'stale', record: anObservation(id, 2) },
    ]);
  });

  it('keeps the latest of several records for one month, whatever their ids', async () => {
    const { owner, id, cursor } = await ownedSeries(server);
    const edit = stamp =>
      anObservation(id, 9, { value: stamp, updatedAt: stamp });
    await owner.push({
      observations: [5, 9, 7].map(stamp => ({
        ...edit(stamp),
        id: randomUUID(),
      })),
    });
    expect((await owner.pull(cursor)).changes[0].observations).toEqual([
      edit(9),
    ]);
  });

  it('names what is wrong with a record, and applies the rest', async () => {
    const { owner, id } = await ownedSeries(server);
    const { events } = await owner.push({
      events: [anEvent(id, { label: 'a\u0000b' }), anEvent(id), null],
    });
    expect(statusesOf(events)).toEqual(['invalid', 'applied', 'invalid']);
    expect(events[0].reason).toBe('label: Control characters are not allowed.');
  });

  it('sets the owner and the code itself, and keeps no computed field', async () => {
    const user = await server.subscriber();
    const series = aSeries({ ownerId: randomUUID(), shareCode: 'ABCDEFGH' });
    const observation = anObservation(series.id, 0);
    await user.push({
      series: [series],
      observations: [{ ...observation, correctedValue: 1, isOutlier: true }],
    });
    const [change] = (await user.pull()).changes;
    expect(change.series).toMatchObject({ ownerId: user.id, shareCode: null });
    expect(JSON.stringify(await server.dump())).not.toMatch(
      /correctedValue|isOutlier/,
    );
  });

  it('keeps no value in a deleted month', async () => {
    const { owner, id, cursor } = await ownedSeries(server);
    await owner.push({
      observations: [anObservation(id, 0, { deleted: true, updatedAt: 2000 })],
    });
    expect((await owner.pull(cursor)).changes[0].observations).toMatchObject([
      { deleted: true, value: null },
    ]);
  });

  it('answers noSeries before the series arrives, and gone once it is deleted', async () => {
    const user = await server.subscriber();
    const series = aSeries({ deleted: true });
    const observations = monthsOf(series.id, 1);
    const early = await user.push({ observations });
    const late = await user.push({ series: [series], observations });
    expect(statusesOf([...early.observations, ...late.observations])).toEqual([
      'noSeries',
      'gone',
    ]);
    expect((await server.dump()).observations).toEqual([]);
  });

  it('brings a deleted series back whole and unshared for a later edit', async () => {
    const { owner, editor, series, id, shareCode } = await sharedSeries(server);
    await owner.push({
      series: [{ ...series, deleted: true, updatedAt: 2000 }],
    });
    const { cursor, changes } = await owner.pull();
    expect(changes).toMatchObject([
      { series: { deleted: true }, observations: [] },
    ]);

    const reply = await owner.push({
      series: [{ ...series, updatedAt: 3000 }],
      since: cursor,
    });
    expect(reply.cursor).toBeNull();
    expect((await owner.pull(cursor)).changes).toMatchObject([
      { whole: true, shared: false, observations: monthsOf(id, 3) },
    ]);
    expect((await editor.pull()).removed).toEqual([
      { seriesId: id, reason: 'deleted' },
    ]);
    expect(await outcomeOf(editor.join(shareCode))).toBe('404 CODE_INVALID');
  });

  it('moves the cursor past a push only if nothing else happened', async () => {
    const { owner, editor, id, cursor } = await sharedSeries(server);
    const alone = await owner.push({
      observations: [anObservation(id, 5)],
      since: cursor,
    });
    expect(alone.cursor).toBeGreaterThan(cursor);
    expect((await owner.pull(alone.cursor)).changes).toEqual([]);

    await editor.push({ observations: [anObservation(id, 6)] });
    const overtaken = await owner.push({
      observations: [anObservation(id, 7)],
      since: alone.cursor,
    });
    expect(overtaken.cursor).toBeNull();
  });

  it('changes nothing when a push is repeated', async () => {
    const { owner, series, id } = await ownedSeries(server);
    const before = await server.dump();
    await owner.push({ series: [series], observations: monthsOf(id, 3) });
    expect(await server.dump()).toEqual(before);
  });

  it('holds a series to 500 events, and lets a deletion make room', async () => {
    const { owner, id } = await ownedSeries(server);
    const events = times(500, () => anEvent(id));
    await owner.push({ events });
    const swap = await owner.push({
      events: [
        anEvent(id),
        anEvent(id),
        { ...events[0], deleted: true, updatedAt: 2000 },
      ],
    });
    expect(statusesOf(swap.events)).toEqual(['applied', 'limit', 'applied']);
    const revival = await owner.push({
      events: [{ ...events[0], updatedAt: 3000 }],
    });
    expect(statusesOf(revival.events)).toEqual(['limit']);
  });

  it('holds an account to 10,000 series, owned and joined together', async () => {
    const { editor } = await sharedSeries(server);
    const statuses = [];
    for (let batch = 0; batch < 5; batch++) {
      const reply = await editor.push({ series: times(2000, () => aSeries()) });
      statuses.push(...statusesOf(reply.series));
    }
    expect(tally(statuses)).toEqual({ applied: 9999, limit: 1 });

    const { owner, id } = await ownedSeries(server);
    const { shareCode } = await owner.share(id);
    expect(await outcomeOf(editor.join(shareCode))).toBe('409 LIMIT');
  });
});
