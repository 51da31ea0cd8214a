import { randomUUID } from 'node:crypto';
import { RECORD_KINDS } from '@monthcast/domain';
import { contentOf } from '../../../app/src/records/content';
import { writeRecords } from '../../../app/src/records/write';
import { inTurn } from '../../../app/src/series/edits';
import { setOverrideNote } from '../../../app/src/series/overrides';
import { changeAccountSettings } from '../../../app/src/series/planning';
import { answerWith } from '../../../app/src/series/review/answers';
import { setYearly } from '../../../app/src/series/review/repeats';
import { setActuals, setSoFar, soFarsOf } from '../../../app/src/series/soFar';
import { deleteCloudData } from '../../../app/src/store/thunks/account';
import { editAccount } from '../../../app/src/store/thunks/accountDoc';
import { copySeries } from '../../../app/src/store/thunks/series';
import { uploadAgain } from '../../../app/src/store/thunks/sync';
import { aBorrowedPattern, aSavedForecast } from '../../../dev/api/records';
import { DAY_MS } from '../../../server/services/durations';
import { FEB, JAN, MAR } from '../support/phone';
import { PULL, PUSH } from '../support/relay';
import { ANN, onEachBackend, syncAll } from '../support/world';

const PROFIT = { id: randomUUID(), name: 'Profit', unit: 'USD' };

const memberOf = (memberId, factor = 1) => ({
  groupId: PROFIT.id,
  memberId,
  factor,
});

const factorsOn = phone =>
  Object.fromEntries(
    phone.listed('groupMembers').map(one => [one.memberId, one.factor]),
  );

/** Lets a test play a newer server, in the next reply on the route. */
const alterReply = (phone, route, alter) =>
  phone.network.holdReply(route).then(call => {
    alter(call.reply.body);
    call.pass();
  });

onEachBackend(world => {
  const emptyKinds = async () => {
    const dump = await world.server.dump();
    return RECORD_KINDS.filter(kind => dump[kind].length === 0);
  };

  test('takes every kind made before signing in to the database and back, and erases them all', async () => {
    await world.subscribed(ANN);
    const phone = await world.phone();
    const id = phone.create('Sales', [10]);
    phone.enter(id, FEB, 500, 'overrides');
    phone.enter(id, FEB, 0.1 + 0.2, 'targets');
    phone.tag(id, { id: randomUUID(), label: 'Fair' });
    phone.setPattern(id, aBorrowedPattern());
    phone.edit(id, setSoFar({ month: FEB, day: 14, value: 4 }));
    phone.edit(
      id,
      inTurn([
        answerWith('right', [JAN]),
        setYearly([phone.doc(id).events[0].id], true),
        setOverrideNote(FEB, 'Hotel order'),
        (doc, now) =>
          writeRecords(
            doc,
            'savedForecasts',
            [contentOf(aSavedForecast(id, 0))],
            now,
          ),
      ]),
    );
    phone.put('accountSettings', { pinnedId: id, yearStart: 4 });
    phone.put('groups', PROFIT);
    phone.put('groupMembers', memberOf(id, -1.08));
    phone.put('groupTargets', { groupId: PROFIT.id, month: FEB, value: -50 });
    const copyId = phone.dispatch(copySeries(phone.doc(id)));

    await phone.signIn(ANN);
    const other = await world.signedIn(ANN);
    await other.restart();

    expect(await emptyKinds()).toEqual([]);
    expect(other.doc(id)).toEqual(phone.doc(id));
    expect(other.valueAt(copyId, FEB, 'targets')).toBe(0.1 + 0.2);
    expect(soFarsOf(other.doc(copyId))).toEqual([
      { month: FEB, day: 14, value: 4 },
    ]);
    expect(other.listed('accountSettings')).toMatchObject([
      { pinnedId: id, yearStart: 4 },
    ]);
    expect(other.pattern(copyId)).toEqual(aBorrowedPattern());
    expect([other.labels(id), other.labels(copyId)]).toEqual([
      ['Fair'],
      ['Fair'],
    ]);
    expect(other.listed('groups')).toMatchObject([PROFIT]);
    expect(factorsOn(other)).toEqual({ [id]: -1.08 });
    expect(other.listed('groupTargets')).toMatchObject([
      { month: FEB, value: -50 },
    ]);
    expect([phone.pending(), other.pending()]).toEqual([0, 0]);

    await phone.run(deleteCloudData());
    expect(await emptyKinds()).toEqual(RECORD_KINDS);
    await phone.dispatch(uploadAgain());
    expect(await emptyKinds()).toEqual([]);
  });

  test('shows an editor the targets, but lets only the owner set them, and shares no group', async () => {
    const { id, owner, editor } = await world.sharedSeries();
    owner.enter(id, FEB, 25, 'targets');
    owner.put('groups', PROFIT);

    await syncAll(owner, editor);

    expect(editor.valueAt(id, FEB, 'targets')).toBe(25);
    expect(editor.listed('groups')).toEqual([]);
    expect(() => editor.enter(id, FEB, 1, 'targets')).toThrow(
      'Only the owner can change this series’ targets.',
    );
  });

  test('a figure so far keeps its own day, and gives way to another device’s actual', async () => {
    const { id, owner, editor } = await world.sharedSeries();
    owner.edit(id, setSoFar({ month: MAR, day: 5, value: 50 }));
    await syncAll(owner, editor);
    owner.edit(id, setSoFar({ month: MAR, day: 5, value: 55 }));
    world.wait(1000);
    editor.edit(id, setSoFar({ month: MAR, day: 9, value: 50 }));

    await syncAll(owner, editor, owner);
    expect(soFarsOf(owner.doc(id))).toEqual([
      { month: MAR, day: 9, value: 50 },
    ]);

    owner.edit(id, setActuals([{ month: MAR, value: 300 }]));
    world.wait(1000);
    editor.edit(id, setSoFar({ month: MAR, day: 20, value: 200 }));
    await syncAll(owner, editor, owner);
    for (const phone of [owner, editor]) {
      expect([phone.valueAt(id, MAR), soFarsOf(phone.doc(id))]).toEqual([
        300,
        [],
      ]);
    }
  });

  test('a pin made on one device and a financial year on another both stay', async () => {
    const { id, a, b } = await world.twoPhones();
    a.dispatch(editAccount(changeAccountSettings({ pinnedId: id })));
    world.wait(1000);
    b.dispatch(editAccount(changeAccountSettings({ yearStart: 7 })));

    await syncAll(a, b, a);

    for (const phone of [a, b]) {
      expect(phone.listed('accountSettings')).toMatchObject([
        { pinnedId: id, yearStart: 7 },
      ]);
    }
  });

  test('fault 52: members that two devices add to one group both stay, and a common one is one', async () => {
    const { id, a, b } = await world.twoPhones();
    const [wages, rent] = ['Wages', 'Rent'].map(name => a.create(name));
    a.put('groups', PROFIT);
    await syncAll(a, b);
    a.put('groupMembers', memberOf(wages, -1), memberOf(id, 1));
    world.wait(1000);
    b.put('groupMembers', memberOf(rent, -1), memberOf(id, 2));

    await syncAll(a, b, a);

    for (const phone of [a, b]) {
      expect(phone.listed('groupMembers')).toHaveLength(3);
      expect(factorsOn(phone)).toEqual({ [wages]: -1, [rent]: -1, [id]: 2 });
    }
  });

  test('fault 11: a group’s deletion holds on a device that missed its tombstone', async () => {
    const { a, b } = await world.twoPhones();
    a.put('groups', PROFIT, { name: 'Kept', unit: '' });
    await syncAll(a, b);
    a.put('groups', { ...PROFIT, deleted: true });
    await syncAll(a);
    world.wait(100 * DAY_MS);
    await world.server.upkeep();

    await b.signIn(ANN);

    expect(b.listed('groups')).toMatchObject([{ name: 'Kept' }]);
    expect((await world.server.dump()).groups).toHaveLength(1);
  });

  describe('fault 50: from a newer server', () => {
    test('an unknown kind, field or value stops nothing, and an edit sends them back', async () => {
      const { id, a, b } = await world.twoPhones();
      const event = { id: randomUUID(), label: 'Fair' };
      a.tag(id, event);
      a.enter(id, JAN, 11);
      await syncAll(a);
      alterReply(b, PULL, body => {
        const [pulled] = body.changes;
        body.pins = [{ id }];
        body.removed.push({ seriesId: randomUUID(), reason: 'expired' });
        pulled.notes = [{ id, text: 'Hello' }];
        pulled.observations[0].writtenBy = 'someone';
        Object.assign(pulled.series, { technique: 'prophet', colour: 'red' });
        Object.assign(pulled.events[0], { kind: 'holiday', yearly: true });
      });
      await syncAll(b);
      expect([b.values(id), b.labels(id)]).toEqual([[11, 20], ['Fair']]);

      b.tune(id, { name: 'Garden' });
      b.tag(id, { ...event, label: 'Fête' });
      await b.save();
      const pushing = b.network.loseRequest(PUSH);
      await b.restart();
      expect((await pushing).body).toMatchObject({
        series: [{ name: 'Garden', technique: 'prophet', colour: 'red' }],
        events: [{ label: 'Fête', kind: 'holiday', yearly: true }],
      });

      b.tune(id, { technique: 'sma' });
      await syncAll(b, a);
      expect(a.doc(id).series.technique).toBe('sma');
    });

    test('an unknown result marks that record alone as not synced', async () => {
      const { id, a } = await world.twoPhones();
      a.enter(id, JAN, 11);
      a.enter(id, FEB, 21);
      alterReply(a, PUSH, body => {
        body.observations[0] = { status: 'frozen' };
      });

      await syncAll(a);

      expect(a.doc(id).observations).toMatchObject({
        values: [11, 21],
        marks: [2, 0],
      });
    });

    test('what the app passed over arrives once it is updated', async () => {
      const { id, a, b } = await world.twoPhones();
      a.enter(id, FEB, 25, 'targets');
      a.put('groups', PROFIT);
      await syncAll(a);
      alterReply(b, PULL, body => {
        delete body.accountRecords;
        delete body.changes[0].targets;
      });
      await syncAll(b, b);
      expect(b.valueAt(id, FEB, 'targets')).toBeNull();
      const { entries } = b.services.storage;
      const olderReader = '"cursorReadBy":"an older version"';
      entries.set(
        'sync',
        entries.get('sync').replace(/"cursorReadBy":".*?"/, olderReader),
      );

      await b.restart();

      expect(b.valueAt(id, FEB, 'targets')).toBe(25);
      expect(b.listed('groups')).toMatchObject([PROFIT]);
    });
  });
});
