import { createCaller, signIn } from '../../dev/api/client';
import { startMailbox } from '../../dev/standIns/mailbox';
import { DEFAULT_RATE_LIMITS } from '../../server/services/rateLimits';
import { createSmtpMailer } from '../../server/services/smtpMailer';
import { BACKENDS, serverForEachTest } from '../standIns/server';
import { DAY_MS, HOUR_MS, inParallel, MINUTE_MS, outcomeOf } from './support';

describe.each(BACKENDS)('sign-in on %s', backend => {
  const server = serverForEachTest(backend, {
    rateLimits: DEFAULT_RATE_LIMITS,
  });
  const ask = (email = 'ann@example.com') => server.visitor.askForCode(email);
  const askFrom = (ip, index) =>
    createCaller(server.url, { 'X-Forwarded-For': ip }).askForCode(
      `u${index}@example.com`,
    );

  it('signs in with a code that nodemailer delivered over SMTP', async () => {
    const mailbox = await startMailbox();
    server.restart({
      mailer: createSmtpMailer(mailbox.smtpUrl, 'app@monthcast.test'),
    });
    const user = await signIn(
      server.url,
      'ann@example.com',
      mailbox.codeFor,
    ).finally(mailbox.close);

    expect(mailbox.messages).toMatchObject([
      { to: 'ann@example.com', subject: 'Your Monthcast sign-in code' },
    ]);
    expect(await user.getAccount()).toMatchObject({
      email: 'ann@example.com',
      subscriptionActive: false,
      expiresAt: null,
    });
    expect(await outcomeOf(ask())).toBe('503 MAIL_UNAVAILABLE');
  });

  it('gives one account to an address however it is capitalised', async () => {
    const first = await server.signIn('ann@example.com');
    const second = await server.signIn(' Ann@Example.COM ');
    expect(second.account).toEqual(first.account);
    expect(second.token).not.toBe(first.token);
  });

  it('keeps an account when the secret is changed', async () => {
    const before = await server.signIn('ann@example.com');
    server.restart({ secret: 'Another secret' });
    expect((await server.signIn('ann@example.com')).account).toEqual(
      before.account,
    );
  });

  it.each([
    'ann',
    'ann@example.com, bob@example.com',
    'ann@example.com\r\nBcc: bob@example.com',
    'Ann <ann@example.com>',
    `${'a'.repeat(250)}@example.com`,
  ])('mails nothing to what is not one address (%#)', async email => {
    expect(await outcomeOf(ask(email))).toBe('400 BAD_REQUEST');
    expect(server.mailer.messages).toEqual([]);
  });

  it('sends an address 5 codes an hour and 10 a day, across restarts', async () => {
    expect(await inParallel(8, () => ask())).toEqual({
      ok: 5,
      '429 RATE_LIMITED': 3,
    });
    server.restart();
    server.clock.advance(59 * MINUTE_MS);
    await expect(ask()).rejects.toMatchObject({ retryAfterSeconds: 60 });
    server.clock.advance(MINUTE_MS);
    expect(await inParallel(5, () => ask())).toEqual({ ok: 5 });
    server.clock.advance(22 * HOUR_MS);
    await server.upkeep();
    expect(await outcomeOf(ask())).toBe('429 RATE_LIMITED');
    server.clock.advance(HOUR_MS);
    expect(await outcomeOf(ask())).toBe('ok');
    expect(server.mailer.messages).toHaveLength(11);
  });

  it('sends a network 30 codes an hour, whatever address it claims', async () => {
    expect(
      await inParallel(31, index => askFrom(`192.0.2.${index}`, index)),
    ).toEqual({
      ok: 30,
      '429 RATE_LIMITED': 1,
    });
  });

  it('tells networks apart behind a trusted proxy, by IPv6 subnet', async () => {
    server.restart({ proxyHops: 1 });
    expect(
      await inParallel(31, index => askFrom(`2001:db8::${index}`, index)),
    ).toEqual({
      ok: 30,
      '429 RATE_LIMITED': 1,
    });
    expect(await outcomeOf(askFrom('192.0.2.1', 99))).toBe('ok');
  });

  it('does not count codes that could not be mailed against the address', async () => {
    server.mailer.down = true;
    expect(await inParallel(5, () => ask())).toEqual({
      '503 MAIL_UNAVAILABLE': 5,
    });
    server.mailer.down = false;
    expect(await outcomeOf(ask())).toBe('ok');
  });

  it("does not count an address's refused requests against its network", async () => {
    expect(await inParallel(30, () => ask())).toEqual({
      ok: 5,
      '429 RATE_LIMITED': 25,
    });
    expect(await outcomeOf(ask('bob@example.com'))).toBe('ok');
  });

  it('ends only the token that signs out', async () => {
    const phone = await server.signIn('ann@example.com');
    const tablet = await server.signIn('ann@example.com');
    await phone.signOut();
    expect(await outcomeOf(phone.getAccount())).toBe('401 UNAUTHENTICATED');
    expect(await outcomeOf(tablet.getAccount())).toBe('ok');
  });

  it('ends a token after 90 idle days', async () => {
    const user = await server.signIn();
    server.clock.advance(90 * DAY_MS);
    expect(await outcomeOf(user.getAccount())).toBe('401 UNAUTHENTICATED');
  });

  it('ends a token in use after a year', async () => {
    const user = await server.signIn();
    const outcomes = [];
    for (let use = 0; use < 5; use++) {
      server.clock.advance(73 * DAY_MS);
      outcomes.push(await outcomeOf(user.getAccount()));
    }
    expect(outcomes).toEqual(['ok', 'ok', 'ok', 'ok', '401 UNAUTHENTICATED']);
  });

  it('stores neither codes nor tokens in the clear', async () => {
    const { token } = await server.signIn();
    await ask();
    const stored = JSON.stringify(await server.dump());
    expect(stored).not.toContain(token);
    expect(stored).not.toContain(server.mailer.codeFor('ann@example.com'));
  });

  it('clears away expired tokens, codes and counts', async () => {
    await server.signIn();
    await ask();
    server.clock.advance(90 * DAY_MS);
    await server.upkeep();
    expect(await server.dump()).toMatchObject({
      sessions: [],
      challenges: [],
      attempts: [],
    });
  });
});
