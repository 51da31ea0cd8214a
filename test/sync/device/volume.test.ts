import { randomUUID } from 'node:crypto';
import { LIMITS, monthsFrom, RECORD_KINDS } from '@monthcast/domain';
import { newDoc, setValues } from '../../../app/src/series/edits';
import {
  selectRefusedCount,
  selectSyncProgress,
} from '../../../app/src/store/selectors/sync';
import { seriesPut } from '../../../app/src/store/slices/seriesSlice';
import { fromJanuary, JAN } from '../support/phone';
import { PULL, PUSH } from '../support/relay';
import { ANN, onEachBackend, syncAll } from '../support/world';

const range = length => Array.from({ length }, (_, at) => at);

const sum = numbers => numbers.reduce((total, number) => total + number, 0);

/** Adds the series in one step, as an import does. */
const importSeries = (phone, count, valuesOf) => {
  const now = phone.services.clock.now();
  const docs = range(count).map(at => {
    const fields = { id: randomUUID(), name: `Item ${at}`, unit: '' };
    const doc = newDoc({ ...fields, startMonth: JAN, technique: 'auto' }, now);
    return fromJanuary(valuesOf(at))(doc, now);
  });
  phone.dispatch(seriesPut(docs));
  return docs.map(doc => doc.series.id);
};

const resultsOf = phone =>
  phone.network
    .callsTo(PUSH)
    .flatMap(({ reply }) => RECORD_KINDS.flatMap(kind => reply.body[kind]))
    .map(result => result.status);

/** Kills the app while its call after `passed` others waits for its reply. */
const interrupt = async (phone, route, passed) => {
  range(passed).forEach(() => phone.network.letThrough(route));
  phone.sync();
  const call = await phone.network.holdReply(route);
  const progress = phone.select(selectSyncProgress);
  phone.kill();
  call.drop();
  return progress;
};

onEachBackend(world => {
  test('fault 19: one bad record in 500 is kept out of the queue, and 499 apply', async () => {
    const phone = await world.subscribed(ANN);
    const id = phone.create('Lawn care', range(498));
    const event = { id: randomUUID(), label: 'Fair' };
    phone.tag(id, event);
    const syncing = phone.sync();
    const push = await phone.network.holdRequest(PUSH);

    // The app strips control characters, so this one gets in on the way.
    push.body.events[0].label = 'Fa\0ir';
    push.pass();

    expect(await syncing).toBe('done');
    expect(resultsOf(phone)).toEqual([
      ...range(499).map(() => 'applied'),
      'invalid',
    ]);
    await phone.restart();
    expect([phone.pending(), phone.select(selectRefusedCount)]).toEqual([0, 1]);
    expect([phone.labels(id), phone.badges(id)]).toEqual([
      ['Fair'],
      ['notSynced'],
    ]);

    phone.tag(id, { ...event, label: 'Spring fair' });
    await syncAll(phone);
    expect(phone.badges(id)).toEqual([]);
  });

  test('fault 32: 1,000 series of 120 months resume after a kill, up and down', async () => {
    const a = await world.subscribed(ANN);
    const b = await world.signedIn(ANN);
    const valuesOf = number => range(120).map(at => number * 120 + at);
    const ids = importSeries(a, 1000, valuesOf);

    const upload = await interrupt(a, PUSH, 30);
    await a.restart();
    const download = await interrupt(b, PULL, 30);
    await b.restart();

    // A call of over 15 s would have timed out, and left these short.
    expect([a.pending(), b.docs().length]).toEqual([0, 1000]);
    expect(ids.map(id => b.values(id)).join()).toBe(range(120_000).join());
    expect(upload).toMatchObject({ phase: 'push', total: 121_000 });
    expect(upload.sent).toBeGreaterThan(50_000);
    expect(download.seriesCount).toBeGreaterThan(400);
    // Only the call that was cut off is made twice.
    expect(resultsOf(a).length).toBeLessThanOrEqual(121_000 + 2000);
    const pages = b.network.callsTo(PULL).map(call => call.reply.body.changes);
    expect(sum(pages.map(page => page.length))).toBeLessThanOrEqual(1017);
  }, 180_000);

  test('fault 34: a new series tuned after 600 months goes first, and no month is refused', async () => {
    const phone = await world.subscribed(ANN);
    // Four, so that one of them is cut in two by the size of a push.
    const ids = range(4).map(at => phone.create(`Line ${at}`, range(600)));
    world.wait(1000);
    phone.tune(ids, { alpha: 0.9 });

    await syncAll(phone);

    expect(phone.network.callsTo(PUSH)).toHaveLength(2);
    expect(resultsOf(phone)).toEqual(range(2404).map(() => 'applied'));
  });

  test('does not send a series that is deleted while it waits for the next push', async () => {
    const phone = await world.subscribed(ANN);
    // The first two fill a push exactly.
    const ids = importSeries(phone, 3, () => range(998));
    const syncing = phone.sync();
    const push = await phone.network.holdReply(PUSH);
    expect(push.body.series).toHaveLength(2);

    phone.delete(ids[2]);
    push.pass();

    expect(await syncing).toBe('done');
    expect((await world.server.dump()).series).toHaveLength(2);
  });

  test('fits series at every limit, with the longest text, into pushes', async () => {
    const phone = await world.subscribed(ANN);
    const ids = range(4).map(() =>
      phone.create('界'.repeat(LIMITS.nameLength)),
    );
    const label = '界'.repeat(LIMITS.labelLength);
    const upliftPct = -0.0000012345678901234567;
    range(LIMITS.eventsPerSeries).forEach(() =>
      phone.tag(ids, {
        id: randomUUID(),
        kind: 'futurePromo',
        label,
        upliftPct,
      }),
    );
    const cells = monthsFrom(JAN, LIMITS.monthsPerSeries).map(month => ({
      month,
      value: LIMITS.value / 3,
    }));
    phone.edit(ids[3], setValues('observations', cells));
    phone.edit(ids[3], setValues('overrides', cells));

    await syncAll(phone);

    expect(resultsOf(phone)).toEqual(range(4404).map(() => 'applied'));
  });

  test('syncs one value among 3,000 series in under 2 KB, touching only that series', async () => {
    const phone = await world.subscribed(ANN);
    const ids = importSeries(phone, 3000, at => [at]);
    await syncAll(phone);
    const written = new Set();
    phone.services.storage.beforeCall = (_method, keys) =>
      keys.forEach(key => written.add(key));
    phone.network.calls = [];

    phone.enter(ids[1500], JAN, 7);
    await syncAll(phone);

    expect(resultsOf(phone)).toEqual(['applied']);
    expect(sum(phone.network.calls.map(call => call.bytes))).toBeLessThan(2000);
    expect(written).toEqual(new Set([`series:${ids[1500]}`, 'sync']));
  });

  test('sends a series whose own record would straddle the end of a push', async () => {
    const phone = await world.subscribed(ANN);
    // The first two fill all but one of a push's 2,000 places.
    for (const monthCount of [1000, 995, 120]) {
      phone.create(`${monthCount} months`, new Array(monthCount).fill(1));
    }

    await syncAll(phone);

    expect(await world.storedValues()).toHaveLength(2115);
  });
});
