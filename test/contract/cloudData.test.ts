import { anObservation, aSeries, monthsOf } from '../../dev/api/records';
import { BACKENDS, serverForEachTest } from '../standIns/server';
import {
  outcomeOf,
  ownedSeries,
  sharedSeries,
  statusesOf,
  times,
} from './support';

describe.each(BACKENDS)('the cloud copy on %s', backend => {
  const server = serverForEachTest(backend);

  it("erases the caller's series, and lets no device put them back unasked", async () => {
    const { owner, editor, series, id } = await sharedSeries(server);
    await owner.push({ series: times(450, () => aSeries()) });
    await owner.deleteCloudData();

    expect(await outcomeOf(owner.pull())).toBe('409 CLOUD_RESET');
    expect(await outcomeOf(owner.push({ series: [series] }))).toBe(
      '409 CLOUD_RESET',
    );
    expect(
      statusesOf((await editor.push({ series: [series] })).series),
    ).toEqual(['gone']);
    expect((await editor.pull()).removed).toEqual([
      { seriesId: id, reason: 'deleted' },
    ]);
    expect(await server.dump()).toMatchObject({ series: [], observations: [] });
  });

  it('takes the same series again under the new cloud id', async () => {
    const { owner, series } = await sharedSeries(server);
    await owner.deleteCloudData();
    const asked = await server.signIn(owner.account.email);
    expect(await asked.pull()).toMatchObject({ changes: [], removed: [] });
    await asked.push({ series: [series] });
    expect((await asked.pull()).changes).toMatchObject([
      { role: 'owner', shared: false },
    ]);
  });

  it("leaves a joined series to its owner when an editor's data is erased", async () => {
    const { owner, editor, id, cursor } = await sharedSeries(server);
    await editor.deleteCloudData();
    expect((await owner.pull(cursor)).changes).toMatchObject([
      { shared: false },
    ]);
    expect((await owner.pull()).changes[0].observations).toEqual(
      monthsOf(id, 3),
    );
  });

  it.each(['deleteCloudData', 'deleteAccount'])(
    'leaves nothing when %s meets an upload',
    async erase => {
      const user = await server.subscriber();
      const upload = async () => {
        let outcome = 'ok';
        while (outcome === 'ok') {
          outcome = await outcomeOf(
            user.push({ series: times(5, () => aSeries()) }),
          );
        }
        return outcome;
      };
      const uploads = times(4, upload);
      await user.pull();
      await user[erase]();
      for (const outcome of await Promise.all(uploads)) {
        expect(outcome).toMatch(
          /CLOUD_RESET|UNAUTHENTICATED|SUBSCRIPTION_REQUIRED/,
        );
      }
      expect(await server.dump()).toMatchObject({
        series: [],
        memberships: [],
      });
    },
  );

  it('keeps no trace of a deleted account', async () => {
    const { owner } = await sharedSeries(server);
    await owner.deleteAccount();
    expect(await outcomeOf(owner.getAccount())).toBe('401 UNAUTHENTICATED');
    const stored = JSON.stringify(await server.dump());
    expect(stored).not.toContain(owner.id);
    expect(stored).not.toContain(owner.account.email);
  });

  it('gives an account that is made again its old id and a new cloud id', async () => {
    const before = await server.subscriber();
    await before.deleteAccount();
    const { account } = await server.signIn(before.account.email);
    expect(account).toMatchObject({ id: before.id, subscriptionActive: false });
    expect(account.cloudId).not.toBe(before.account.cloudId);
  });

  it('gives nobody their access back after a restore', async () => {
    const { owner, editor, id, shareCode } = await sharedSeries(server);
    const backup = await server.dump();
    await owner.revoke(id, editor.id);
    await server.restore(backup);

    expect(await outcomeOf(editor.pull())).toBe('401 UNAUTHENTICATED');
    const revoked = await server.signIn(editor.account.email);
    expect(await revoked.pull()).toMatchObject({ changes: [], removed: [] });
    expect(await outcomeOf(revoked.join(shareCode))).toBe('404 CODE_INVALID');
    const returned = await server.signIn(owner.account.email);
    expect(returned.account.cloudId).not.toBe(owner.account.cloudId);
    expect((await returned.pull()).changes).toMatchObject([
      { shared: false, observations: monthsOf(id, 3) },
    ]);
  });

  it('refuses a cursor from after the backup that it is serving', async () => {
    const { owner, id } = await ownedSeries(server);
    const backup = await server.dump();
    await owner.push({ observations: [anObservation(id, 5)] });
    const { cursor } = await owner.pull();
    await server.load(backup);
    expect(await outcomeOf(owner.pull(cursor))).toBe('409 CLOUD_RESET');
  });
});
