import { randomUUID } from 'node:crypto';
import { addMonths, monthsFrom, runToEnd } from '@monthcast/domain';
import { range, round, sumBy } from 'es-toolkit';
import { wordLeftOut } from '../../../app/src/components/ChangeMany/wording';
import { lastActualOf, valueAt } from '../../../app/src/records/column';
import { deleteGroups } from '../../../app/src/series/group/records';
import { wordGone } from '../../../app/src/series/group/wording';
import { planOf } from '../../../app/src/series/plan';
import { selectForecast } from '../../../app/src/store/selectors/forecasts';
import {
  selectGroupFigures,
  selectGroupTree,
} from '../../../app/src/store/selectors/groups';
import { editAccountWithUndo } from '../../../app/src/store/thunks/accountDoc';
import {
  adjustMany,
  batchPartsSteps,
} from '../../../app/src/store/thunks/many';
import { revokeMember } from '../../../app/src/store/thunks/sharing';
import { subscribe } from '../../../app/src/store/thunks/subscription';
import { seededRandom } from '../../../dev/seededRandom';
import { backupOf, restoreFrom } from '../../standIns/device';
import { addedUp, addGroup, addUp, groupValuesOf } from '../../support/groups';
import { JAN } from '../support/phone';
import { ANN, BEN, onEachBackend, share, syncAll } from '../support/world';

const MONTHS = monthsFrom(JAN, 20);

/** A member's month, worked out apart from the group's own code. */
const expectedAt = (phone, id, month) => {
  const links = phone.listed('groupMembers');
  const isGroup = one => phone.listed('groups').some(group => group.id === one);
  const membersOf = one =>
    isGroup(one) ? links.filter(({ groupId }) => groupId === one) : [];
  const reaches = (from, to, seen = []) =>
    from === to ||
    (!seen.includes(from) &&
      membersOf(from).some(({ memberId }) =>
        reaches(memberId, to, [...seen, from]),
      ));
  if (isGroup(id)) {
    return sumBy(
      membersOf(id).filter(({ memberId }) => !reaches(memberId, id)),
      ({ memberId, factor }) => factor * expectedAt(phone, memberId, month),
    );
  }
  const doc = phone.doc(id);
  if (!doc) {
    return 0;
  }
  const row = planOf(doc, phone.select(selectForecast, id), 24)?.rows.find(
    one => one.month === month,
  );
  const isPast = month <= (lastActualOf(doc.observations)?.month ?? '');
  return (
    row?.final ?? valueAt(isPast ? doc.observations : doc.overrides, month) ?? 0
  );
};

/** Whatever is shown is right, before the background pass and after it. */
const expectGroupsToAddUp = phone =>
  [false, true]
    .map(isAddedUp => {
      if (isAddedUp) {
        addUp(phone);
      }
      return phone.listed('groups').map(({ id }) => {
        const timeline = phone.select(selectGroupFigures, id, JAN)?.timeline;
        expect(timeline ?? !isAddedUp).toBeTruthy();
        const values = MONTHS.map(
          month => timeline?.figureAt(month)?.value ?? 0,
        );
        const offBy = MONTHS.map((month, at) =>
          timeline ? Math.abs(values[at] - expectedAt(phone, id, month)) : 0,
        );
        expect(Math.max(...offBy)).toBeLessThan(1e-6);
        return [id, values.map(value => round(value, 6) + 0)];
      });
    })
    .map(Object.fromEntries)[1];

const actionsFor = (world, { phones, sharedId }, random) => {
  const pick = items => items[Math.floor(random() * items.length)];
  const ownIds = phone =>
    phone
      .docs()
      .map(doc => doc.series.id)
      .filter(id => id !== sharedId);
  const groupIds = phone => phone.listed('groups').map(({ id }) => id);
  const anyMember = phone =>
    pick([
      ...phone.docs().map(doc => doc.series.id),
      ...groupIds(phone),
      ...groupIds(phone),
    ]);
  const group = (phone, id) => {
    const factors = range(3).map(() => [
      anyMember(phone),
      pick([1, 1, -1, 2.5]),
    ]);
    return addGroup(
      phone,
      'Group',
      Object.fromEntries(factors.filter(([memberId]) => memberId)),
      id,
    );
  };
  const onSeries = act => phone =>
    ownIds(phone).length > 0 && act(phone, pick(ownIds(phone)));
  const undoSometimes = (phone, undo) => {
    expectGroupsToAddUp(phone);
    return random() < 0.5 && phone.dispatch(undo);
  };
  const create = phone => {
    const start = pick([0, 0, 3, 6]);
    const values = range(pick([2, 6, 9, 10])).map(at =>
      at < start || random() < 0.15 ? null : Math.round(100 * random()),
    );
    phone.create('Series', values);
  };
  const actions = [
    create,
    create,
    phone => group(phone),
    phone => group(phone, pick(groupIds(phone))),
    phone => group(phone, pick(groupIds(phone))),
    onSeries((phone, id) =>
      phone.enter(id, pick(MONTHS.slice(0, 11)), pick([null, 0, 55])),
    ),
    onSeries((phone, id) =>
      phone.enter(id, pick(MONTHS.slice(8)), 77, 'overrides'),
    ),
    onSeries((phone, id) =>
      phone.tag(id, {
        id: randomUUID(),
        month: pick(MONTHS),
        label: '',
        upliftPct: 30,
      }),
    ),
    onSeries((phone, id) => undoSometimes(phone, phone.delete(id))),
    phone =>
      undoSometimes(
        phone,
        phone.dispatch(
          editAccountWithUndo(deleteGroups([pick(groupIds(phone))])),
        ),
      ),
    phone => syncAll(phone),
    phone => syncAll(phone),
    phone => phone.save().then(phone.restart),
  ];
  return () => {
    world.wait(1000);
    return pick(actions)(pick(phones));
  };
};

onEachBackend(world => {
  const annWithBensSeries = async () => {
    const owner = await world.subscribed(BEN);
    const sharedId = owner.create('Ben’s', [10, 20, 30, 40, 50, 60]);
    const a = await world.subscribed(ANN);
    await share(owner, sharedId, a);
    const revoke = () =>
      owner.run(revokeMember({ seriesId: sharedId, userId: a.accountId() }));
    return { a, sharedId, revoke };
  };

  test.each(range(1, 5))(
    'a group always equals its members, on two devices and from a backup: seed %d',
    async seed => {
      const { a, sharedId, revoke } = await annWithBensSeries();
      addGroup(a, 'First', { [sharedId]: 1, [a.create('Own', [1, 2, 3])]: -1 });
      await syncAll(a);
      const phones = [a, await world.signedIn(ANN)];
      const act = actionsFor(world, { phones, sharedId }, seededRandom(seed));

      for (const step of range(60)) {
        try {
          await (step === 40 ? revoke() : act());
        } catch (error) {
          expect(error.message).toMatch(
            /already holds|member of itself|levels deep/,
          );
        }
        phones.forEach(expectGroupsToAddUp);
      }
      await syncAll(...phones, ...phones);
      const restored = await world.phone();
      await restoreFrom(restored, await backupOf(a));

      const [totals, ...others] = [...phones, restored].map(
        expectGroupsToAddUp,
      );
      expect(others).toEqual([totals, totals]);
      expect(a.doc(sharedId)).toBeUndefined();
    },
  );

  test('a revoked member leaves its group, which says so', async () => {
    const { a, sharedId, revoke } = await annWithBensSeries();
    const id = addGroup(a, 'All', {
      [sharedId]: 1,
      [a.create('Own', [1, 2, 3])]: 1,
    });
    expect(groupValuesOf(a, id, JAN, 2)).toEqual([11, 22]);

    await revoke();
    await syncAll(a);
    expect(groupValuesOf(a, id, JAN, 2)).toEqual([1, 2]);
    expect(wordGone(addedUp(a, id).total)).toMatch(/^1 member is left out/);
  });

  test('a circle that two devices make between them is left out on both', async () => {
    const { id, a, b } = await world.twoPhones();
    const [one, two] = ['One', 'Two'].map(name =>
      addGroup(a, name, { [id]: 1 }),
    );
    await syncAll(a, b);
    addGroup(a, 'One', { [two]: 1 }, one);
    addGroup(b, 'Two', { [one]: 1 }, two);
    await syncAll(a, b, a);

    for (const phone of [a, b]) {
      expect(groupValuesOf(phone, one, JAN, 2)).toEqual([10, 20]);
      expect(phone.select(selectGroupTree).circularOf(one)).toMatchObject([
        { memberId: two },
      ]);
    }
  });

  test('an adjustment leaves out and names a series that is read-only, and still lands', async () => {
    const { a, sharedId } = await annWithBensSeries();
    const copy = await world.phone();
    await restoreFrom(copy, await backupOf(a));
    await copy.signIn('cat@example.com');
    await copy.run(subscribe());
    await syncAll(copy);
    const factors = {
      [sharedId]: 1,
      [copy.create('Own', [5, 5, 5, 5, 5, 5])]: 1,
    };
    const id = addGroup(copy, 'All', factors);
    const batch = {
      members: copy.select(selectGroupTree).leavesOf(id),
      unit: '',
    };
    const month = addMonths(JAN, 6);

    expect(
      wordLeftOut(runToEnd(copy.dispatch(batchPartsSteps(batch))), 1),
    ).toBe('You can’t edit “Ben’s”, so it is left out.');
    await copy.dispatch(
      adjustMany(batch, {
        from: month,
        to: month,
        sign: 1,
        mode: 'value',
        value: 500,
      }),
    );
    expect(groupValuesOf(copy, id, month, 1)[0]).toBeCloseTo(500, 9);
    expect(copy.valueAt(sharedId, month, 'overrides')).toBeNull();
  });
});
