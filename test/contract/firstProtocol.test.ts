import { z } from 'zod';
import {
  ACCOUNT_KINDS,
  byKind,
  CHILD_KINDS,
  RECORD_KINDS,
} from '@monthcast/domain';
import {
  aGroup,
  anEvent,
  anObservation,
  aSeries,
  aTarget,
} from '../../dev/api/records';
import { BACKENDS, serverForEachTest } from '../standIns/server';
import { ownedSeries, sharedSeries, statusesOf } from './support';

// A client that knows four kinds of record, and sees replies as they were sent:
// the current schemas would fill in a missing list and hide a new enum value.
const firstClient = ({ call, account: { cloudId } }) => ({
  push: records =>
    call('POST /sync/push', z.any(), {
      cloudId,
      series: [],
      observations: [],
      events: [],
      overrides: [],
      ...records,
    }),
  pull: (since = 0) =>
    call(`GET /sync/pull?cloudId=${cloudId}&since=${since}`, z.any()),
});

const emptyLists = kinds => byKind(kinds, () => []);

describe.each(BACKENDS)('a client of the first protocol on %s', backend => {
  const server = serverForEachTest(backend);

  it('is sent a list for every kind', async () => {
    const client = firstClient((await ownedSeries(server, 0)).owner);
    expect(await client.push({})).toMatchObject(emptyLists(RECORD_KINDS));
    expect(await client.pull()).toMatchObject({
      changes: [emptyLists(CHILD_KINDS)],
      accountRecords: emptyLists(ACCOUNT_KINDS),
    });
  });

  it('is sent the statuses, roles and reasons that it knows', async () => {
    const { owner, editor, series, id } = await sharedSeries(server);
    const client = firstClient(editor);
    const reply = await client.push({
      series: [series],
      observations: [
        anObservation(id, 5),
        anObservation(id, 0),
        anObservation(id, 1, { updatedAt: 9e12 }),
        anObservation(aSeries().id, 0),
        {},
      ],
    });
    expect(statusesOf([...reply.series, ...reply.observations]).join(' ')).toBe(
      'forbidden applied stale clock noSeries invalid',
    );
    expect((await client.pull()).changes[0].role).toBe('editor');
    await owner.revoke(id, editor.id);
    expect((await client.pull()).removed).toEqual([
      { seriesId: id, reason: 'revoked' },
    ]);
  });

  it('moves its cursor past changes of kinds that it does not know', async () => {
    const { owner, cursor } = await ownedSeries(server);
    const pushed = await owner.push({ groups: [aGroup()], since: cursor });
    expect(await firstClient(owner).pull(cursor)).toMatchObject({
      changes: [],
      removed: [],
      nextPage: null,
      cursor: pushed.cursor,
    });
  });

  it('fault 51: leaves targets in place when it edits, deletes and revives their series', async () => {
    const { owner, series, id } = await ownedSeries(server);
    const targets = [aTarget(id, 0), aTarget(id, 1)];
    await owner.push({ targets });
    const { cursor } = await owner.pull();

    const client = firstClient(owner);
    await client.push({
      series: [{ ...series, name: 'Renamed', updatedAt: 2000 }],
      observations: [anObservation(id, 0, { value: null, updatedAt: 2000 })],
      events: [anEvent(id)],
    });
    await client.push({
      series: [{ ...series, deleted: true, updatedAt: 3000 }],
    });
    await client.push({ series: [{ ...series, updatedAt: 4000 }] });
    expect((await owner.pull(cursor)).changes).toMatchObject([
      { series: { updatedAt: 4000 }, whole: true, targets },
    ]);
  });
});
