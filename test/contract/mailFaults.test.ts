import { EventEmitter, once } from 'node:events';
import { createCaller } from '../../dev/api/client';
import { startMailbox } from '../../dev/standIns/mailbox';
import { DEFAULT_RATE_LIMITS } from '../../server/services/rateLimits';
import { createSmtpMailer } from '../../server/services/smtpMailer';
import { DEFAULT_TIMEOUTS } from '../../server/services/timeouts';
import { BACKENDS, serverForEachTest } from '../standIns/server';
import { inParallel, outcomeOf } from './support';
import { serveDatabase } from './wholeServer';

const EMAIL = 'ann@example.com';
const REFUSAL = new Error('Try again later');
const ONE_CODE = {
  ...DEFAULT_RATE_LIMITS,
  codesPerAddressPerHour: 1,
  codesPerIpPerHour: 1,
};

/** Emits `recipient` with the function that gives the mail server's reply. */
let smtp;
let mailbox;
let mailer;
beforeEach(async () => {
  smtp = new EventEmitter();
  mailbox = await startMailbox({
    onRcptTo: (_address, _session, reply) =>
      smtp.emit('recipient', reply) || reply(),
  });
  mailer = createSmtpMailer(mailbox.smtpUrl, 'app@monthcast.test');
});
afterEach(() => mailbox.close());

/** Gets a challenge while the mail server has yet to `reply`. */
const askWhileMailIsSlow = async url => {
  const [[reply], { challengeId }] = await Promise.all([
    once(smtp, 'recipient'),
    createCaller(url).askForCode(EMAIL),
  ]);
  return { reply, challengeId };
};

describe.each(BACKENDS)('a failing or slow mail server, on %s', backend => {
  const server = serverForEachTest(backend, { rateLimits: ONE_CODE });
  const ask = () => {
    server.restart({ mailer, timeouts: DEFAULT_TIMEOUTS });
    return server.visitor.askForCode(EMAIL);
  };
  const askSlowly = async () => {
    server.restart({
      mailer,
      timeouts: { ...DEFAULT_TIMEOUTS, mailWaitMs: 1 },
    });
    const { reply, challengeId } = await askWhileMailIsSlow(server.url);
    return {
      enter: code => outcomeOf(server.visitor.enterCode(challengeId, code)),
      finishSending: (refusal = null) => {
        reply(refusal);
        return server.context.background.finished();
      },
    };
  };

  it('costs neither the address nor the network a code when it refuses', async () => {
    smtp.once('recipient', reply => reply(REFUSAL));
    expect(await outcomeOf(ask())).toBe('503 MAIL_UNAVAILABLE');
    expect((await server.dump()).challenges).toEqual([]);
    expect(await inParallel(2, ask)).toEqual({ ok: 1, '429 RATE_LIMITED': 1 });
  });

  it('delivers a working code after the reply, and counts it', async () => {
    const { enter, finishSending } = await askSlowly();
    expect(mailbox.messages).toEqual([]);
    await finishSending();
    expect(await enter(mailbox.codeFor(EMAIL))).toBe('ok');
    expect(await outcomeOf(ask())).toBe('429 RATE_LIMITED');
  });

  it('costs no code when it refuses after the reply, and is logged', async () => {
    const { finishSending } = await askSlowly();
    await finishSending(REFUSAL);
    expect(server.log.error).toEqual([
      expect.stringMatching(/^MAIL_UNAVAILABLE: Error EENVELOPE/),
    ]);
    expect(await outcomeOf(ask())).toBe('ok');
  });

  it('gives no free guesses at a code that it then refuses', async () => {
    const { enter, finishSending } = await askSlowly();
    expect(await enter('00000000')).toBe('401 SIGNIN_FAILED');
    await finishSending(REFUSAL);
    expect(await outcomeOf(ask())).toBe('429 RATE_LIMITED');
  });
});

describe('a shutdown', () => {
  const server = serverForEachTest('postgres');

  it('waits for mail that is still being sent', async () => {
    const stopping = await serveDatabase(server.databaseUrl, {
      mailer,
      timeouts: { mailWaitMs: 1 },
    });
    const { reply } = await askWhileMailIsSlow(stopping.url);
    setTimeout(reply, 500);
    await stopping.close();
    expect(mailbox.messages).toHaveLength(1);
  });
});
