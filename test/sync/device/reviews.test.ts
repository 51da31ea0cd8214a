import { randomUUID } from 'node:crypto';
import { addMonths, localMonthOf } from '@monthcast/domain';
import { inTurn } from '../../../app/src/series/edits';
import { requestOf } from '../../../app/src/series/forecastInput';
import { restoreChange } from '../../../app/src/series/outsideChanges';
import {
  setOverrideNote,
  setOverrides,
  wordOverride,
} from '../../../app/src/series/overrides';
import { answerWith } from '../../../app/src/series/review/answers';
import { selectOutsideChanges } from '../../../app/src/store/selectors/outsideChanges';
import { dismissChanges } from '../../../app/src/store/thunks/outsideChanges';
import { backupOf, restoreFrom } from '../../standIns/device';
import { FEB, JAN, MAR } from '../support/phone';
import { ANN, BEN, onEachBackend, share, syncAll } from '../support/world';

const changesOn = phone =>
  phone.select(selectOutsideChanges).map(({ change }) => change);
const briefly = phone =>
  changesOn(phone).map(({ kind, before, after, author, lost }) => [
    kind,
    before?.value,
    after.value,
    author?.email ?? author,
    lost,
  ]);

onEachBackend(world => {
  describe('a saved forecast', () => {
    /** Two phones with three months of 10, up to last month. */
    const setUp = async () => {
      const month = localMonthOf(new Date(world.server.clock.now()));
      const a = await world.subscribed(ANN);
      await a.import('Sales', [10, 10, 10], addMonths(month, -3));
      await syncAll(a);
      const { id } = a.docs()[0].series;
      const finalsOn = phone =>
        phone
          .doc(id)
          .savedForecasts.filter(({ deleted }) => !deleted)
          .map(({ final }) => final);
      return { id, month, a, b: await world.signedIn(ANN), finalsOn };
    };

    test('is the first to reach the server, on every device and after a restore', async () => {
      const { id, month, a, b, finalsOn } = await setUp();
      await a.import('Sales', [11], month);
      world.wait(1000);
      b.enter(id, month, 99, 'overrides');
      await b.import('Sales', [12], month);
      const backup = await backupOf(b);
      expect([finalsOn(a), finalsOn(b)]).toEqual([[10], [99]]);

      await syncAll(a, b, a);
      await restoreFrom(a, backup, { prefer: 'backup' });
      await syncAll(a, b);
      await b.restart();

      expect([finalsOn(a), finalsOn(b)]).toEqual([[10], [10]]);
      expect([a.pending(), b.pending()]).toEqual([0, 0]);
    });

    test('goes with an import that is undone after syncing, and is saved again by the next', async () => {
      const { id, month, a, b, finalsOn } = await setUp();
      const undo = await a.import('Sales', [11], month);
      await syncAll(a, b);
      await a.dispatch(undo);
      await syncAll(a, b);
      expect(finalsOn(b)).toEqual([]);

      b.enter(id, month, 15, 'overrides');
      await b.import('Sales', [12], month);
      await syncAll(b, a);
      expect(finalsOn(a)).toEqual([15]);
    });
  });

  test('an editor’s answers and notes reach the owner', async () => {
    const { id, owner, editor } = await world.sharedSeries();
    editor.edit(
      id,
      inTurn([
        answerWith('yearly', [JAN]),
        answerWith('asEntered', [FEB]),
        setOverrides([{ month: MAR, value: 40 }]),
        setOverrideNote(MAR, 'Hotel order'),
      ]),
    );
    await syncAll(editor, owner);
    await owner.restart();

    expect(requestOf(owner.doc(id))).toMatchObject({
      events: [{ month: JAN, yearly: true }],
      asEntered: [FEB],
    });
    expect(wordOverride(owner.doc(id), MAR)).toBe(`“Hotel order” · By ${BEN}`);
    expect(wordOverride(editor.doc(id), MAR)).toBe('“Hotel order” · By you');

    owner.enter(id, MAR, 45, 'overrides');
    await syncAll(owner, editor);
    expect(wordOverride(owner.doc(id), MAR)).toBe('“Hotel order” · By you');
    expect(wordOverride(editor.doc(id), MAR)).toBe(`“Hotel order” · By ${ANN}`);
  });

  describe('changes from others', () => {
    test('are listed with the first old value, outlast a restart, and are restored for all', async () => {
      const { id, owner, editor } = await world.sharedSeries();
      expect(changesOn(editor)).toEqual([]);
      for (const value of [31, 32]) {
        editor.enter(id, FEB, value);
        await syncAll(editor, owner);
      }
      await owner.restart();
      expect(briefly(owner)).toEqual([['observations', 20, 32, BEN, false]]);
      expect(changesOn(editor)).toEqual([]);

      owner.edit(id, restoreChange(changesOn(owner)[0]));
      await syncAll(owner, editor);

      expect(changesOn(owner)).toEqual([]);
      expect(briefly(editor)).toEqual([['observations', 32, 20, ANN, false]]);
    });

    test('name one editor to another only as a member', async () => {
      const { id, owner, editor } = await world.sharedSeries();
      const third = await world.subscribed('cat@example.com');
      await share(owner, id, third);
      third.enter(id, MAR, 5, 'overrides');
      await syncAll(third, editor);

      expect(briefly(editor)).toEqual([
        ['overrides', undefined, 5, 'member', false],
      ]);
      await editor.save();
      expect(
        [...editor.services.storage.entries.values()].join(),
      ).not.toContain('cat@');
    });

    test('leave out the account’s other devices, unless an edit here lost', async () => {
      const { id, a, b } = await world.twoPhones();
      b.enter(id, FEB, 21);
      world.wait(1000);
      a.enter(id, JAN, 11);
      a.enter(id, FEB, 22);
      await syncAll(a, b, a);

      expect(briefly(b)).toEqual([['observations', 21, 22, null, true]]);
      expect(changesOn(a)).toEqual([]);
    });

    test('count no edit as lost whose field was merged', async () => {
      const { id, a, b } = await world.twoPhones();
      b.tune(id, { name: 'Garden' });
      world.wait(1000);
      a.tune(id, { horizon: 6 });
      await syncAll(a, b);

      expect(changesOn(b)).toEqual([]);
    });

    test('bring back a deleted event, can be kept, and stay out of a backup', async () => {
      const { id, owner, editor } = await world.sharedSeries();
      const event = { id: randomUUID(), label: 'Fair' };
      owner.tag(id, event);
      await syncAll(owner, editor);
      editor.tag(id, { ...event, deleted: true });
      await syncAll(editor, owner);
      expect(await backupOf(owner)).not.toContain(BEN);

      const undo = owner.dispatch(
        dismissChanges(owner.select(selectOutsideChanges)),
      );
      expect([changesOn(owner), owner.pending()]).toEqual([[], 0]);
      owner.dispatch(undo);
      owner.edit(id, restoreChange(changesOn(owner)[0]));

      expect(owner.labels(id)).toEqual(['Fair']);
    });
  });
});
