import { randomUUID } from 'node:crypto';
import {
  anEvent,
  anObservation,
  anOverride,
  aSeries,
} from '../../../dev/api/records';
import { DEFAULT_RATE_LIMITS } from '../../../server/services/rateLimits';
import {
  DAY_MS,
  HOUR_MS,
  inParallel,
  MINUTE_MS,
  outcomeOf,
  ownedSeries,
  sharedSeries,
  statusesOf,
  tally,
  times,
} from '../../contract/support';
import { BACKENDS, serverForEachTest } from '../../standIns/server';

/** Notes the name of every method that is called on `target`, at any depth. */
const watched = (target, calls, path = '') =>
  new Proxy(target, {
    get: (object, name) => watched(object[name], calls, `${path}.${name}`),
    apply: (method, _self, values) => {
      calls.push(path);
      return method(...values);
    },
  });

describe.each(BACKENDS)('access on %s', backend => {
  const server = serverForEachTest(backend, {
    rateLimits: DEFAULT_RATE_LIMITS,
  });

  const challenge = async () => {
    const { challengeId } = await server.visitor.askForCode('ann@example.com');
    const code = server.mailer.codeFor('ann@example.com');
    const enter = (offset = 0) =>
      server.visitor.enterCode(
        challengeId,
        String((Number(code) + offset) % 1e8).padStart(8, '0'),
      );
    return enter;
  };
  const expectNoSync = async user => {
    for (const call of [user.push({ series: [aSeries()] }), user.pull()].map(
      outcomeOf,
    )) {
      expect(await call).toBe('402 SUBSCRIPTION_REQUIRED');
    }
    expect((await server.dump()).series).toEqual([]);
  };

  it('fault 16: a revoked member cannot come back with the old code', async () => {
    const { owner, editor, id, shareCode } = await sharedSeries(server);
    await owner.revoke(id, editor.id);
    expect(await outcomeOf(editor.join(shareCode))).toBe('404 CODE_INVALID');
    const { changes, cursor } = await editor.pull();
    expect(changes).toEqual([]);

    await editor.join((await owner.share(id)).shareCode);
    expect(await editor.pull(cursor)).toMatchObject({
      changes: [{ whole: true }],
      removed: [],
    });
  });

  it('fault 16: joins that race the revocation leave the member out', async () => {
    const { owner, editor, id, shareCode } = await sharedSeries(server);
    await inParallel(9, index =>
      index === 4 ? owner.revoke(id, editor.id) : editor.join(shareCode),
    );
    expect((await owner.members(id)).members).toHaveLength(1);
  });

  it('fault 17: an editor cannot change settings, owner or code, delete or share', async () => {
    const { owner, editor, series, id } = await sharedSeries(server);
    const before = await server.dump();
    const changes = [
      { alpha: 0.9 },
      { ownerId: editor.id },
      { shareCode: 'ABCDEFGH' },
      { deleted: true },
    ];
    const reply = await editor.push({
      series: changes.map(change => ({
        ...series,
        ...change,
        updatedAt: 2000,
      })),
    });
    expect(tally(statusesOf(reply.series))).toEqual({ forbidden: 4 });
    // Neither 402 nor 403, to which the app would show its offer.
    expect(await outcomeOf(editor.share(id))).toBe('409 NOT_OWNER');
    expect(await outcomeOf(editor.revoke(id, owner.id))).toBe('409 NOT_OWNER');
    expect(await server.dump()).toEqual(before);
  });

  it('fault 18: a stranger who names a series reads and writes nothing', async () => {
    const { editor, series, id } = await sharedSeries(server);
    const stranger = await server.subscriber();
    const before = await server.dump();

    // An old stamp asks for the stored record, and a new one to replace it.
    for (const updatedAt of [1, 2000]) {
      expect(
        await stranger.push({
          series: [{ ...series, updatedAt }],
          observations: [anObservation(id, 0, { updatedAt })],
          events: [anEvent(id, { updatedAt })],
          overrides: [anOverride(id, 0, { updatedAt })],
        }),
      ).toMatchObject({
        series: [{ status: 'forbidden' }],
        observations: [{ status: 'noSeries' }],
        events: [{ status: 'noSeries' }],
        overrides: [{ status: 'noSeries' }],
      });
    }
    const calls = [id, randomUUID()].flatMap(named => [
      () => stranger.share(named),
      () => stranger.members(named),
      () => stranger.revoke(named, editor.id),
      () => stranger.revoke(named, stranger.id),
    ]);
    expect(await inParallel(8, index => calls[index]())).toEqual({
      '404 NOT_FOUND': 8,
    });
    expect(await stranger.pull(0, `0_${id}`)).toMatchObject({
      changes: [],
      removed: [],
    });
    expect(await server.dump()).toEqual(before);
  });

  it("fault 18: a stranger who reuses an event's id does not reach the event", async () => {
    const victim = await ownedSeries(server);
    const stranger = await ownedSeries(server);
    const event = anEvent(victim.id);
    await victim.owner.push({ events: [event] });
    await stranger.owner.push({
      events: [
        { ...event, seriesId: stranger.id, label: 'Mine', updatedAt: 2000 },
      ],
    });
    expect((await victim.owner.pull()).changes[0].events).toEqual([event]);
  });

  it('fault 27: one receipt sent by several accounts at once entitles one', async () => {
    const users = await Promise.all(times(6, () => server.signIn()));
    const receipt = server.receiptFor(users[0]);
    expect(await inParallel(6, index => users[index].confirm(receipt))).toEqual(
      { ok: 1, '409 RECEIPT_IN_USE': 5 },
    );
    expect(await inParallel(6, index => users[index].pull())).toEqual({
      ok: 1,
      '402 SUBSCRIPTION_REQUIRED': 5,
    });
  });

  it('fault 28: a forged receipt grants nothing', async () => {
    const user = await server.signIn();
    expect(await outcomeOf(user.confirm('forged'))).toBe('422 RECEIPT_INVALID');
    await expectNoSync(user);
    expect((await server.dump()).subscriptions).toEqual([]);
  });

  it('fault 28: a refund ends sync within a day, and its receipt is refused', async () => {
    const user = await server.signIn();
    const receipt = server.receiptFor(user);
    await user.confirm(receipt);
    server.receipts.refund(user.id);
    server.clock.advance(DAY_MS);
    await expectNoSync(user);
    expect(await outcomeOf(user.confirm(receipt))).toBe('422 RECEIPT_INVALID');
    await expectNoSync(user);
  });

  it('fault 28: without a verifier even a stored subscription grants nothing', async () => {
    const user = await server.subscriber();
    server.restart({ receipts: null });
    expect(await outcomeOf(user.confirm(server.receiptFor(user)))).toBe(
      '503 BILLING_UNAVAILABLE',
    );
    await expectNoSync(user);
  });

  it('fault 29: of 50 parallel guesses 5 are compared, and the code is then dead', async () => {
    const enter = await challenge();
    expect(await inParallel(50, index => enter(index + 1))).toEqual({
      '401 SIGNIN_FAILED': 50,
    });
    expect(await outcomeOf(enter())).toBe('401 SIGNIN_FAILED');
    expect(await server.dump()).toMatchObject({
      challenges: [{ tries: 5 }],
      accounts: [],
    });
  });

  it('fault 29: a code works on the fifth try, and only once', async () => {
    const enter = await challenge();
    await inParallel(4, index => enter(index + 1));
    expect(await inParallel(10, () => enter())).toEqual({
      ok: 1,
      '401 SIGNIN_FAILED': 9,
    });
  });

  it('fault 29: a code is refused after 10 minutes', async () => {
    const [inTime, late] = [await challenge(), await challenge()];
    server.clock.advance(10 * MINUTE_MS - 1);
    expect(await outcomeOf(inTime())).toBe('ok');
    server.clock.advance(1);
    expect(await outcomeOf(late())).toBe('401 SIGNIN_FAILED');
  });

  it('fault 30: a known and an unknown address get the same reply and work', async () => {
    await server.subscriber('known@example.com');
    const { repository } = server.context;
    const observe = async email => {
      const calls = [];
      const watch = kind => work =>
        repository[kind](store => work(watched(store, calls)));
      server.restart({
        repository: {
          run: watch('run'),
          transaction: watch('transaction'),
          snapshot: watch('snapshot'),
        },
      });
      const reply = await server.visitor.askForCode(email);
      const { subject, text, code } = server.mailer.messages.at(-1);
      return {
        calls,
        reply: { ...reply, challengeId: '' },
        subject,
        text: text.replace(code, ''),
      };
    };
    const known = await observe('known@example.com');
    expect(await observe('unknown@example.com')).toEqual(known);
    expect(known.calls).toContain('.challenges.save');
    expect(known.calls.join()).not.toContain('accounts');
  });

  it('fault 31: the eleventh wrong share code in an hour gets 429', async () => {
    const { editor, shareCode } = await sharedSeries(server);
    const wrongCodes = ['22222222', 'not a code', '\u0000'];
    expect(
      await inParallel(11, index => editor.join(wrongCodes[index % 3])),
    ).toEqual({
      '404 CODE_INVALID': 10,
      '429 RATE_LIMITED': 1,
    });
    server.restart();
    expect(await outcomeOf(editor.join(shareCode))).toBe('429 RATE_LIMITED');
    server.clock.advance(HOUR_MS);
    expect(await outcomeOf(editor.join(shareCode))).toBe('ok');
  });
});
