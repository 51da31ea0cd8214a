import {
  selectAccount,
  selectSyncFailure,
} from '../../../app/src/store/selectors/sync';
import {
  requestCode,
  signOut,
  verifyCode,
} from '../../../app/src/store/thunks/account';
import { JAN } from '../support/phone';
import { PULL, PUSH } from '../support/relay';
import { ANN, BEN, onEachBackend, share, syncAll } from '../support/world';

onEachBackend(world => {
  test('keeps the token in the keychain alone, and sends it on every call', async () => {
    const { a } = await world.twoPhones();
    const token = await a.services.tokenStore.read();

    await a.restart();

    const afterSignIn = a.network.calls.slice(2);
    expect(new Set(afterSignIn.map(call => call.authorization))).toEqual(
      new Set([`Bearer ${token}`]),
    );
    expect([...a.services.storage.entries].join()).not.toContain(token);
    expect(a.select(selectAccount).email).toBe(ANN);
  });

  test('calls nobody while signed out', async () => {
    const phone = await world.phone();
    phone.create('Lawn care', [10]);
    await phone.save();

    await phone.restart();
    await phone.foreground();

    expect(await phone.sync()).toBe('failed');
    expect(phone.network.calls).toEqual([]);
  });

  test('changes nothing when sign-in fails', async () => {
    const phone = await world.phone();
    phone.create('Lawn care', [10]);
    const challengeId = await phone.run(requestCode(ANN));
    const right = await world.server.mailer.codeFor(ANN);
    const wrong = right.replace(/^\d/, digit => (Number(digit) + 1) % 10);
    const before = phone.store.getState();

    await expect(
      phone.run(verifyCode({ challengeId, code: wrong })),
    ).rejects.toThrow("Sign-in didn't complete. Check the code");
    phone.network.otherwise = call => call.drop();
    await expect(
      phone.run(verifyCode({ challengeId, code: right })),
    ).rejects.toThrow("Sign-in didn't complete. Can’t reach");

    expect(phone.store.getState()).toBe(before);
    expect(await phone.services.tokenStore.read()).toBeNull();
  });

  test('says so when the code cannot be mailed', async () => {
    const phone = await world.phone();
    world.server.mailer.down = true;

    await expect(phone.run(requestCode(ANN))).rejects.toThrow(
      "Sign-in didn't complete. The code couldn’t be sent.",
    );
  });

  test('ends the token at sign-out, and signs out offline too', async () => {
    const { id, a, b } = await world.twoPhones();
    b.network.otherwise = call => call.drop();

    for (const phone of [a, b]) {
      await phone.run(signOut());
      expect(phone.accountId()).toBeNull();
      expect(await phone.services.tokenStore.read()).toBeNull();
      expect([phone.values(id), phone.notices()]).toEqual([[10, 20], []]);
    }
    expect((await world.server.dump()).sessions).toHaveLength(1);
  });

  test('clears the keychain on a fresh install', async () => {
    const { a } = await world.twoPhones();
    a.services.storage.entries.clear();

    await a.restart();

    expect(await a.services.tokenStore.read()).toBeNull();
    expect([a.accountId(), a.docs()]).toEqual([null, []]);
  });

  test('fault 20: nothing crosses to another person who signs in', async () => {
    const { id, a: phone, b: annsTablet } = await world.twoPhones();
    const bensTablet = await world.subscribed(BEN);
    phone.enter(id, JAN, 11);
    await phone.run(signOut());
    phone.network.calls = [];

    await phone.signIn(BEN);
    phone.create('Snow', [5]);
    await syncAll(phone);

    expect([phone.badges(id), phone.pending()]).toEqual([['otherAccount'], 0]);
    expect(JSON.stringify(phone.network.calls)).not.toContain(id);
    expect(await world.ownersByName()).toEqual({
      'Lawn care': annsTablet.accountId(),
      Snow: bensTablet.accountId(),
    });

    await phone.signIn(ANN);
    await syncAll(annsTablet);
    expect(annsTablet.docs()).toHaveLength(1);
    expect(annsTablet.values(id)).toEqual([11, 20]);
  });

  test('fault 20: a pull that is answered after the change of person is dropped', async () => {
    await world.subscribed(BEN);
    const { a, b } = await world.twoPhones();
    const secretId = b.create('Ann’s secret', [1]);
    await syncAll(b);
    const syncing = a.sync();
    const pull = await a.network.holdReply(PULL);

    await a.signIn(BEN);
    pull.pass();

    expect(await syncing).not.toBe('done');
    expect(a.select(selectSyncFailure)).toBeNull();
    await syncAll(a);
    expect(a.doc(secretId)).toBeUndefined();
  });

  test('fault 20: a series whose first push is under way stays with the first person', async () => {
    await world.subscribed(BEN);
    const phone = await world.subscribed(ANN);
    const id = phone.create('Lawn care', [10]);
    phone.sync();
    const push = await phone.network.holdRequest(PUSH);

    await phone.signIn(BEN);
    push.drop();
    await syncAll(phone);

    expect(phone.badges(id)).toEqual(['otherAccount']);
    expect(await world.ownersByName()).toEqual({});
  });

  test('fault 20: joining a series that the device holds for someone else leaves that copy alone', async () => {
    await world.subscribed(BEN);
    const { id, a, b } = await world.twoPhones();
    a.enter(id, JAN, 11);
    await a.signIn(BEN);

    await share(b, id, a);

    expect([a.values(id), a.badges(id)]).toEqual([[10, 20], ['shared']]);
    expect(await world.storedValues()).toEqual([10, 20]);
    await a.signIn(ANN);
    expect(await world.storedValues()).toEqual([11, 20]);
  });

  test.each(['the server', 'the keychain'])(
    'fault 41: a sign-in that is cancelled while it waits for %s uploads nothing',
    async waitsFor => {
      await world.subscribed(ANN);
      const phone = await world.phone();
      phone.create('Lawn care', [10]);
      const challengeId = await phone.run(requestCode(ANN));
      const code = await world.server.mailer.codeFor(ANN);
      const { tokenStore } = phone.services;
      const { write } = tokenStore;
      const signedOut = phone.network.letThrough('POST /auth/signout');
      const attempt = phone.dispatch(verifyCode({ challengeId, code }));
      const call = await phone.network.holdReply('POST /auth/signin');

      if (waitsFor === 'the server') {
        attempt.abort();
      } else {
        tokenStore.write = token => write(token).then(() => attempt.abort());
      }
      call.pass();
      await signedOut;

      expect([phone.accountId(), await tokenStore.read()]).toEqual([
        null,
        null,
      ]);
      await phone.restart();
      expect(await world.storedValues()).toEqual([]);
      expect((await world.server.dump()).sessions).toHaveLength(1);
    },
  );

  test('fault 20: a token that is not the stored account’s signs the device out', async () => {
    const { id, a } = await world.twoPhones();
    const ben = await world.subscribed(BEN);
    await a.services.tokenStore.write(await ben.services.tokenStore.read());
    a.enter(id, JAN, 11);

    expect([await a.sync(), a.accountId()]).toEqual(['failed', null]);
    expect(await world.storedValues()).toEqual([10, 20]);
  });

  test('fault 21: a 401 signs out of sync only, and pending edits go after sign-in', async () => {
    const { id, a } = await world.twoPhones();
    a.enter(id, JAN, 11);
    await world.server.load({ ...(await world.server.dump()), sessions: [] });

    expect(await a.sync()).toBe('failed');

    expect([a.accountId(), a.values(id), a.pending()]).toEqual([
      null,
      [11, 20],
      1,
    ]);
    expect(await a.services.tokenStore.read()).toBeNull();
    expect(a.notices()).toEqual([expect.stringContaining('signed out')]);

    await a.signIn(ANN);
    expect(await world.storedValues()).toEqual([11, 20]);
    expect([a.notices(), a.pending()]).toEqual([[], 0]);
  });
});
