import {
  anEvent,
  anObservation,
  aSeries,
  monthsOf,
} from '../../dev/api/records';
import { BACKENDS, serverForEachTest } from '../standIns/server';
import { DAY_MS, ownedSeries, statusesOf, times } from './support';

describe.each(BACKENDS)('pull on %s', backend => {
  const server = serverForEachTest(backend);

  it('sends only what changed after the cursor', async () => {
    const { owner, id } = await ownedSeries(server);
    await owner.push({ series: [aSeries()] });
    const { cursor } = await owner.pull();
    expect(await owner.pull(cursor)).toMatchObject({ changes: [], cursor });

    const edit = anObservation(id, 1, { value: 5, updatedAt: 2000 });
    await owner.push({ observations: [edit] });
    expect((await owner.pull(cursor)).changes).toMatchObject([
      { series: { id }, whole: false, observations: [edit], events: [] },
    ]);
  });

  it('pages through series of one version, moving the cursor only at the end', async () => {
    const user = await server.subscriber();
    const series = times(1500, () => aSeries());
    await user.push({ series });
    await user.push({
      observations: series.map(({ id }) => anObservation(id, 0)),
    });

    const pages = [];
    await user.pullPages(0, page => pages.push(page));
    expect(pages.map(page => [page.changes.length, page.cursor > 0])).toEqual([
      [1000, false],
      [500, true],
    ]);
    const ids = pages.flatMap(page =>
      page.changes.map(change => change.series.id),
    );
    expect(ids).toEqual(series.map(({ id }) => id).sort());
  });

  it('sends a series again that changes between two pages', async () => {
    const user = await server.subscriber();
    const series = times(3, () => aSeries());
    for (const one of series) {
      await user.push({ series: [one], observations: monthsOf(one.id, 1000) });
    }
    const first = await user.pull();
    expect(first.changes).toHaveLength(2);

    const edit = anObservation(series[0].id, 0, { value: 1, updatedAt: 2000 });
    await user.push({ observations: [edit] });
    const second = await user.pull(0, first.nextPage);
    expect(second.changes.map(change => change.series.id)).toEqual([
      series[2].id,
      series[0].id,
    ]);
    expect(second.changes[1].observations[0]).toEqual(edit);
  });

  it('keeps an event tombstone 90 days from its arrival, then sends the series whole', async () => {
    const { owner, id, cursor } = await ownedSeries(server);
    const kept = anEvent(id);
    await owner.push({
      events: [kept, anEvent(id, { deleted: true, updatedAt: 2500 })],
    });

    server.clock.advance(89 * DAY_MS);
    await server.upkeep();
    expect((await owner.pull(cursor)).changes[0].events).toHaveLength(2);

    server.clock.advance(DAY_MS);
    await server.upkeep();
    expect((await owner.pull(cursor)).changes).toMatchObject([
      {
        whole: true,
        purgedThrough: 2500,
        events: [kept],
        observations: monthsOf(id, 3),
      },
    ]);
  });

  it('purges deleted series after 90 days, and still lets none come back', async () => {
    const { owner, series, id, cursor } = await ownedSeries(server);
    await owner.push({
      series: [
        { ...series, deleted: true, updatedAt: 2000 },
        ...times(120, () => aSeries({ deleted: true })),
      ],
    });
    server.clock.advance(89 * DAY_MS);
    await server.upkeep();
    expect((await owner.pull(cursor)).changes).toHaveLength(121);
    expect((await server.dump()).observations).toHaveLength(3);

    server.clock.advance(DAY_MS);
    await Promise.all([server.upkeep(), server.upkeep()]);
    expect(await server.dump()).toMatchObject({ series: [], observations: [] });
    expect((await owner.pull(cursor)).removed).toContainEqual({
      seriesId: id,
      reason: 'deleted',
    });
    const late = await owner.push({ series: [{ ...series, updatedAt: 3000 }] });
    expect(statusesOf(late.series)).toEqual(['gone']);
    expect(server.log.error).toEqual([]);
  });
});
