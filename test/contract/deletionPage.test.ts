import { DEFAULT_RATE_LIMITS } from '../../server/services/rateLimits';
import { BACKENDS, serverForEachTest } from '../standIns/server';
import { outcomeOf, sharedSeries } from './support';

describe.each(BACKENDS)('the page that deletes an account on %s', backend => {
  const server = serverForEachTest(backend);

  const submit = async (fields, headers = {}) => {
    const response = await fetch(`${server.url}/delete-account`, {
      method: 'POST',
      headers,
      body: new URLSearchParams(fields),
    });
    return { status: response.status, page: await response.text() };
  };
  const askForCode = async email => {
    const { page } = await submit({ email });
    const [, challengeId] = /name="challengeId".* value="(.*)"/.exec(page);
    return { challengeId, code: server.mailer.codeFor(email) };
  };

  it('erases the account and its data for the mailed code, and for no other', async () => {
    const { owner, editor, id } = await sharedSeries(server);
    const { challengeId, code } = await askForCode(owner.account.email);
    const wrongCode = code.replace(/^./, digit => (Number(digit) + 1) % 10);

    expect(await submit({ challengeId, code: wrongCode })).toEqual({
      status: 401,
      page: expect.stringContaining('wrong, used or expired'),
    });
    expect(await outcomeOf(owner.pull())).toBe('ok');

    expect((await submit({ challengeId, code })).page).toContain(
      'Account deleted',
    );
    expect(await server.dump()).toMatchObject({
      accounts: [{ id: editor.id }],
      sessions: [{ accountId: editor.id }],
      subscriptions: [{ accountId: editor.id }],
      series: [],
      observations: [],
    });
    expect((await editor.pull(1)).removed).toEqual([
      { seriesId: id, reason: 'deleted' },
    ]);
    expect((await submit({ challengeId, code })).status).toBe(401);
  });

  it('leaves nothing behind for an address without an account', async () => {
    expect((await submit(await askForCode('new@example.com'))).status).toBe(
      200,
    );
    expect(await server.dump()).toMatchObject({
      accounts: [],
      sessions: [],
      challenges: [],
    });
  });

  it('shares the limit on codes with sign-in', async () => {
    server.restart({
      rateLimits: { ...DEFAULT_RATE_LIMITS, codesPerAddressPerHour: 1 },
    });
    await server.visitor.askForCode('ann@example.com');
    expect(await submit({ email: 'ann@example.com' })).toEqual({
      status: 429,
      page: expect.stringContaining('Too many tries'),
    });
  });

  it.each(['email', 'challengeId'])('gives %s back as text', async field => {
    const { status, page } = await submit({ [field]: '"><b>' });
    expect(status).toBe(400);
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;"');
  });

  it('mails nothing for a form on another site, or an oversized one', async () => {
    const email = 'ann@example.com';
    const foreign = await submit({ email }, { 'Sec-Fetch-Site': 'cross-site' });
    const large = await submit({ email, more: 'x'.repeat(5000) });
    expect([foreign.status, large.status]).toEqual([400, 413]);
    expect(server.mailer.messages).toEqual([]);
  });
});
