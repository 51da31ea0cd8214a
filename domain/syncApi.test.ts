import { aGroup, anEvent, anObservation, aSeries } from '../dev/api/records';
import { RECORD_KINDS } from './kinds';
import { describeRecords, pullReplySchema, pushReplySchema } from './syncApi';

const series = aSeries();
const TIMES = { serverTime: 5, latestStamp: 60_005 };
const LISTS = { whole: true, purgedThrough: 0 };

const aChange = (fields = {}) => ({
  series,
  role: 'owner',
  shared: false,
  shareCodeExpiresAt: null,
  revived: false,
  ...LISTS,
  ...fields,
});

const readPull = fields =>
  pullReplySchema.parse({
    changes: [],
    removed: [],
    nextPage: null,
    cursor: 9,
    ...TIMES,
    ...fields,
  });

const readPush = fields =>
  pushReplySchema.parse({ cursor: null, ...TIMES, ...fields });

describe('a pull from a newer server', () => {
  it('is read past unknown kinds and fields', () => {
    const groups = [aGroup()];
    const reply = readPull({
      changes: [aChange({ notes: [{ id: 1 }] })],
      accountRecords: { ...LISTS, groups, pins: [{ id: 2 }] },
      region: 'north',
    });
    expect(reply).toMatchObject({
      changes: [{ series, targets: [] }],
      accountRecords: { groups },
      cursor: 9,
    });
    expect(JSON.stringify(reply)).not.toMatch(/notes|pins|region/);
  });

  it("keeps a record's unknown field and enum value", () => {
    const unknown = { kind: 'stockOut', yearly: true };
    const event = anEvent(series.id);
    const { changes } = readPull({
      changes: [aChange({ events: [{ ...event, ...unknown }] })],
    });
    expect(changes[0].events).toEqual([{ ...event, kind: 'special', unknown }]);
  });

  it('loses only the records and series that cannot be read', () => {
    const observations = [-1, 1].map(value =>
      anObservation(series.id, 0, { value }),
    );
    const { changes } = readPull({
      changes: [aChange({ series: { id: 'new' } }), aChange({ observations })],
    });
    expect(changes).toMatchObject([{ observations: [{ value: 1 }] }]);
  });

  it("gives an unknown role an editor's rights", () => {
    expect(
      readPull({ changes: [aChange({ role: 'viewer' })] }).changes[0].role,
    ).toBe('editor');
  });

  it('removes a series for an unknown reason as if revoked', () => {
    const seriesId = series.id;
    expect(
      readPull({ removed: [{ seriesId, reason: 'expired' }] }).removed,
    ).toEqual([{ seriesId, reason: 'revoked' }]);
  });
});

describe("a push's reply from a newer server", () => {
  it('has a refusal in the place of each result that cannot be read', () => {
    const { events } = readPush({
      events: [
        { status: 'locked' },
        { status: 'applied' },
        { status: 'stale', record: {} },
      ],
      notes: [],
    });
    expect(events.map(({ status }) => status)).toEqual([
      'invalid',
      'applied',
      'invalid',
    ]);
  });

  it("keeps what is unknown in the server's copy", () => {
    const record = { ...series, colour: 'teal' };
    expect(readPush({ series: [{ status: 'stale', record }] }).series).toEqual([
      { status: 'stale', record: { ...series, unknown: { colour: 'teal' } } },
    ]);
  });
});

it('describes every kind, field, enum value and bound that it can read', () => {
  const { role, ...kinds } = JSON.parse(describeRecords()).properties;
  expect(role.enum).toEqual(['owner', 'editor']);
  expect(Object.keys(kinds)).toEqual(RECORD_KINDS);
  expect(kinds).toMatchObject({
    series: { properties: { horizon: { maximum: 24 } } },
    events: {
      properties: { kind: { enum: ['pastPromo', 'futurePromo', 'special'] } },
    },
    groupMembers: { properties: { factor: { type: 'number' } } },
  });
});
