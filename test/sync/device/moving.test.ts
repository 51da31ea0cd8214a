import { randomUUID } from 'node:crypto';
import {
  historyMonthsOf,
  startHistoryAt,
} from '../../../app/src/series/history';
import { editWithUndo } from '../../../app/src/store/thunks/series';
import { FEB, JAN, MAR } from '../support/phone';
import { onEachBackend, syncAll } from '../support/world';

const moveToFebruary = (phone, id) =>
  phone.dispatch(editWithUndo(id, startHistoryAt(FEB)));

const historyOn = (phone, id) =>
  Object.fromEntries(
    historyMonthsOf(phone.doc(id)).map(month => [
      month,
      phone.valueAt(id, month),
    ]),
  );

onEachBackend(world => {
  test('a moved history reaches a member, and so does its Undo', async () => {
    const { id, owner, editor } = await world.sharedSeries();
    editor.tag(id, { id: randomUUID(), label: 'Fair' });
    await syncAll(editor, owner);

    const undo = moveToFebruary(owner, id);
    await syncAll(owner, editor);
    expect(historyOn(editor, id)).toEqual({ [FEB]: 10, [MAR]: 20 });
    expect(editor.doc(id)).toMatchObject({
      series: { startMonth: FEB },
      events: [{ month: FEB }],
    });

    owner.dispatch(undo);
    await syncAll(owner, editor);
    expect(historyOn(editor, id)).toEqual({ [JAN]: 10, [FEB]: 20 });
    expect(editor.doc(id)).toMatchObject({
      series: { startMonth: JAN },
      events: [{ month: JAN }],
    });
  });

  test('a move undone before it syncs spares an edit made elsewhere', async () => {
    const { id, a, b } = await world.twoPhones();
    b.enter(id, FEB, 25);
    world.wait(1000);

    a.dispatch(moveToFebruary(a, id));
    expect(a.pending()).toBe(0);
    await syncAll(a, b, a);

    expect(historyOn(a, id)).toEqual({ [JAN]: 10, [FEB]: 25 });
  });

  test('an editor cannot move a history', async () => {
    const { id, editor } = await world.sharedSeries();

    expect(() => moveToFebruary(editor, id)).toThrow('Only the owner');
    expect(historyOn(editor, id)).toEqual({ [JAN]: 10, [FEB]: 20 });
  });
});
