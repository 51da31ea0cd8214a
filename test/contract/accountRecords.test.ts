import {
  aGroup,
  aGroupMember,
  anObservation,
  aSeries,
  monthsOf,
} from '../../dev/api/records';
import { BACKENDS, serverForEachTest } from '../standIns/server';
import { DAY_MS, ownedSeries, sharedSeries, times } from './support';

describe.each(BACKENDS)("an account's own records on %s", backend => {
  const server = serverForEachTest(backend);

  it('are pulled from the start, and afterwards only when one has changed', async () => {
    const { owner, id, cursor } = await ownedSeries(server);
    expect((await owner.pull()).accountRecords).toMatchObject({
      whole: true,
      purgedThrough: 0,
      groups: [],
    });

    const groups = [aGroup()];
    await owner.push({ groups });
    const changed = await owner.pull(cursor);
    expect(changed).toMatchObject({
      changes: [],
      accountRecords: { whole: false, groups, groupMembers: [] },
    });

    await owner.push({ groups, observations: [anObservation(id, 5)] });
    const next = await owner.pull(changed.cursor);
    expect(next.changes).toHaveLength(1);
    expect(next.accountRecords).toBeUndefined();
  });

  it('come on the last page, as they are by then', async () => {
    const user = await server.subscriber();
    for (const series of times(3, () => aSeries())) {
      await user.push({
        series: [series],
        observations: monthsOf(series.id, 1000),
      });
    }
    const first = await user.pull();
    expect(first.accountRecords).toBeUndefined();

    const groups = [aGroup()];
    await user.push({ groups });
    expect(await user.pull(0, first.nextPage)).toMatchObject({
      nextPage: null,
      accountRecords: { whole: true, groups },
    });
  });

  it("move the cursor past their own push, and not past another device's", async () => {
    const { owner, id, cursor } = await ownedSeries(server);
    const alone = await owner.push({ groups: [aGroup()], since: cursor });
    expect(alone.cursor).toBe(cursor + 1000);
    expect((await owner.pull(alone.cursor)).accountRecords).toBeUndefined();

    const overtaken = await owner.push({
      observations: [anObservation(id, 5)],
      since: cursor,
    });
    expect(overtaken.cursor).toBeNull();
  });

  it("are out of reach of the members of the account's series", async () => {
    const { owner, editor } = await sharedSeries(server);
    const group = aGroup();
    await owner.push({ groups: [group] });
    expect((await editor.pull()).accountRecords.groups).toEqual([]);
    await editor.push({
      groups: [
        { ...group, name: 'Mine', updatedAt: 2000, accountId: owner.id },
      ],
    });
    expect((await owner.pull()).accountRecords.groups).toEqual([group]);
  });

  it('are not taken for purged after Delete Cloud Data', async () => {
    const user = await server.subscriber();
    await user.push({ groups: [aGroup({ deleted: true })] });
    server.clock.advance(90 * DAY_MS);
    await server.upkeep();
    const before = await server.signIn(user.account.email);
    expect((await before.pull()).accountRecords.purgedThrough).toBe(1000);

    await before.deleteCloudData();
    const after = await server.signIn(user.account.email);
    expect((await after.pull()).accountRecords.purgedThrough).toBe(0);
  });

  it('fault 52: keep both members that two devices add to one group', async () => {
    const user = await server.subscriber();
    const group = aGroup();
    const members = times(2, () => aGroupMember(group.id, aSeries().id));
    await Promise.all(
      members.map(member =>
        user.push({ groups: [group], groupMembers: [member] }),
      ),
    );
    const { groups, groupMembers } = (await user.pull()).accountRecords;
    expect(groups).toEqual([group]);
    expect(new Set(groupMembers)).toEqual(new Set(members));
  });
});
