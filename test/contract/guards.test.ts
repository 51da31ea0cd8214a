import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { replySchema } from '@monthcast/domain';
import { createCaller } from '../../dev/api/client';
import {
  anEvent,
  anObservation,
  anOverride,
  aSeries,
  monthsOf,
} from '../../dev/api/records';
import { BACKENDS, serverForEachTest, START_TIME } from '../standIns/server';
import { inParallel, outcomeOf, ownedSeries, sharedSeries } from './support';

const PAID_ROUTES = [
  'POST /sync/push',
  'GET /sync/pull',
  'POST /share/create',
  'POST /share/join',
];
const FREE_ROUTES = [
  'POST /share/revoke',
  'GET /share/members',
  'POST /subscription/confirm',
  'GET /account',
  'DELETE /cloud-data',
  'DELETE /account',
  'POST /auth/signout',
];
const BODY_PATHS = [
  '/auth/signin',
  '/sync/push',
  '/share/create',
  '/share/join',
  '/share/revoke',
  '/subscription/confirm',
];

const nested = depth => '['.repeat(depth) + ']'.repeat(depth);
const HUGE = JSON.stringify({ series: ['x'.repeat(1_100_000)] });

const BAD_BODIES = [
  ['cut short', () => ({ body: '{"email":' }), 400, /not valid JSON/],
  ['a bare value', () => ({ body: 'null' }), 400, /expected object/],
  ['a list', () => ({ body: '[]' }), 400, /expected object/],
  ['without its fields', () => ({ body: '{}' }), 400, /^\w+: /],
  [
    'deeply nested',
    () => ({ body: `{"series":${nested(2000)}}` }),
    400,
    /nested/,
  ],
  [
    'not UTF-8',
    () => ({ body: Buffer.from('{"a":"\xff"}', 'latin1') }),
    400,
    /UTF-8/,
  ],
  ['oversized', () => ({ body: HUGE }), 413, /larger than \d+ bytes/],
  [
    'oversized without a length',
    () => ({ body: Readable.from([Buffer.from(HUGE)]), duplex: 'half' }),
    413,
    /larger than \d+ bytes/,
  ],
  [
    'a form',
    () => ({ body: 'a=1', headers: { 'Content-Type': 'text/plain' } }),
    400,
    /application\/json/,
  ],
  [
    'compressed',
    () => ({ body: gzipSync('{}'), headers: { 'Content-Encoding': 'gzip' } }),
    400,
    /compressed/,
  ],
];

describe.each(BACKENDS)('guards on %s', backend => {
  const server = serverForEachTest(backend);
  const post = async (user, path, { headers = {}, ...request }) => {
    const response = await fetch(server.url + path, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${user.token}`,
        'Content-Type': 'application/json',
        ...headers,
      },
      ...request,
    });
    return { path, status: response.status, ...(await response.json()).error };
  };

  it('reports its health to anyone', async () => {
    expect(await server.visitor.call('GET /health', replySchema)).toEqual({
      serverTime: START_TIME,
    });
  });

  it.each([...PAID_ROUTES, ...FREE_ROUTES])(
    'answers %s with 401 without a valid token',
    async route => {
      const { token } = await server.subscriber();
      const headers = [
        {},
        { Authorization: 'Bearer made-up' },
        { Authorization: `Basic ${token}` },
      ];
      for (const header of headers) {
        const { call } = createCaller(server.url, header);
        expect(await outcomeOf(call(route, replySchema))).toBe(
          '401 UNAUTHENTICATED',
        );
      }
    },
  );

  it('asks for a subscription on push, pull, create and join only', async () => {
    const refused = [];
    for (const route of [...PAID_ROUTES, ...FREE_ROUTES]) {
      const { call } = await server.signIn();
      if (
        (await outcomeOf(call(route, replySchema))) ===
        '402 SUBSCRIPTION_REQUIRED'
      ) {
        refused.push(route);
      }
    }
    expect(refused).toEqual(PAID_ROUTES);
  });

  it.each(['GET /', 'GET /sync/push', 'GET /%zz'])(
    'answers %s with a JSON 404',
    async route => {
      expect(await outcomeOf(server.visitor.call(route, replySchema))).toBe(
        '404 NOT_FOUND',
      );
    },
  );

  it.each(BAD_BODIES)(
    'names the cause of a body that is %s, and stores nothing',
    async (_name, request, status, cause) => {
      const user = await server.subscriber();
      const before = await server.dump();
      for (const path of BODY_PATHS) {
        expect(await post(user, path, request())).toMatchObject({
          path,
          status,
          message: expect.stringMatching(cause),
        });
      }
      expect(await server.dump()).toEqual(before);
    },
  );

  it('refuses a whole push that hides deep nesting in one record', async () => {
    const user = await server.subscriber();
    const body = JSON.stringify({
      cloudId: user.account.cloudId,
      series: [aSeries(), { ...aSeries(), extra: 'DEEP' }],
    }).replace('"DEEP"', nested(400_000));
    expect((await post(user, '/sync/push', { body })).message).toMatch(
      /nested/,
    );
    expect((await server.dump()).series).toEqual([]);
  });

  it('refuses a whole push of more than 2,000 records', async () => {
    const user = await server.subscriber();
    const series = aSeries();
    await expect(
      user.push({ series: [series], observations: monthsOf(series.id, 2000) }),
    ).rejects.toMatchObject({
      status: 413,
      message: expect.stringContaining('2001'),
    });
    expect((await server.dump()).series).toEqual([]);
  });

  it('refuses a misspelt list rather than drop its records', async () => {
    const user = await server.subscriber();
    await expect(user.push({ observation: [] })).rejects.toThrow(
      /"observation"/,
    );
  });

  it.each([
    ['since', -1],
    ['since', 'yesterday'],
    ['since', '1e30'],
    ['since', '1&since=2'],
    ['page', '0&page=1_x'],
    ['page', `0&page=${'9'.repeat(30)}_${randomUUID()}`],
  ])('names %s as the fault of a malformed pull (%#)', async (field, query) => {
    const user = await server.subscriber();
    await expect(user.pull(query)).rejects.toMatchObject({
      status: 400,
      message: expect.stringMatching(`^${field}: `),
    });
  });

  it("limits an account's calls over all routes, and no other's", async () => {
    const [busy, quiet] = [
      await server.subscriber(),
      await server.subscriber(),
    ];
    const { rateLimits } = server.context;
    server.restart({
      rateLimits: { ...rateLimits, callsPerAccountPerMinute: 5 },
    });
    expect(
      await inParallel(6, index =>
        index % 2 ? busy.pull() : busy.getAccount(),
      ),
    ).toEqual({ ok: 5, '429 RATE_LIMITED': 1 });
    expect(await outcomeOf(quiet.pull())).toBe('ok');
  });

  it('refuses a receipt that cannot be stored', async () => {
    const user = await server.signIn();
    expect(await outcomeOf(user.confirm('a\u0000b'))).toBe('400 BAD_REQUEST');
  });

  it('answers each record whatever is put in one of its fields', async () => {
    const { owner, id } = await ownedSeries(server);
    const oddValues = fc.sample(
      fc.oneof(
        fc.jsonValue({ maxDepth: 2 }),
        fc.string({ unit: 'binary' }),
        fc.double(),
        fc.constantFrom('\u0000', '\ud800', '$1', 5e-324, 2 ** 53, 1e15 + 1),
      ),
      { seed: 3, numRuns: 1500 },
    );
    const makers = {
      series: () => aSeries(),
      observations: step => anObservation(id, step),
      events: () => anEvent(id),
      overrides: step => anOverride(id, step),
    };
    for (const [kind, make] of Object.entries(makers)) {
      const records = oddValues.map((value, index) => {
        const fields = Object.keys(make(index));
        return { ...make(index), [fields[index % fields.length]]: value };
      });
      expect((await owner.push({ [kind]: records }))[kind]).toHaveLength(1500);
    }
    // Whatever was taken still has to pass the contract on its way back.
    expect(await outcomeOf(owner.pullPages(0, () => {}))).toBe('ok');
  });

  it('keeps codes, tokens, addresses and values out of the log', async () => {
    const { owner, id, shareCode } = await sharedSeries(server);
    await owner.push({
      observations: [anObservation(id, 9, { value: 987654.5 })],
    });
    server.mailer.down = true;
    await outcomeOf(server.visitor.askForCode(owner.account.email));
    await outcomeOf(server.visitor.call(`GET /${owner.token}`, replySchema));
    const failure = new Error('Failing row contains (987654.5)');
    server.restart({
      repository: {
        ...server.context.repository,
        snapshot: () => Promise.reject(failure),
      },
    });
    await expect(owner.pull()).rejects.toMatchObject({
      status: 500,
      message: 'The server failed.',
    });

    const log = [...server.log.info, ...server.log.error].join('\n');
    expect(log).toMatch(/POST \/sync\/push 200.*MAIL_UNAVAILABLE.*INTERNAL/s);
    const code = server.mailer.codeFor(owner.account.email);
    for (const secret of [
      code,
      shareCode,
      owner.token,
      '@example.com',
      '987654',
    ]) {
      expect(log).not.toContain(secret);
    }
  });
});
