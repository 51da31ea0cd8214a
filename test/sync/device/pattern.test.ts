import { inputKeyOf } from '../../../app/src/series/forecastInput';
import { isOpenToPattern } from '../../../app/src/series/patternOffer';
import { copySeries } from '../../../app/src/store/thunks/series';
import { setPatterns } from '../../../app/src/store/thunks/patterns';
import { aBorrowedPattern } from '../../../dev/api/records';
import { backupOf, restoreFrom } from '../../standIns/device';
import { PUSH } from '../support/relay';
import { onEachBackend, syncAll } from '../support/world';

const SHOP = aBorrowedPattern('Shop');
const CAFE = { sourceName: 'Café', factors: SHOP.factors.toReversed() };

onEachBackend(world => {
  test('gives an editor the owner’s forecast without the source, but not the right to change it', async () => {
    const { id, owner, editor } = await world.sharedSeries();
    owner.setPattern(id, SHOP);
    await syncAll(owner, editor);

    expect(editor.pattern(id)).toEqual(SHOP);
    expect(inputKeyOf(editor.doc(id))).toBe(inputKeyOf(owner.doc(id)));
    expect(() => editor.setPattern(id, 'none')).toThrow(
      'Only the owner can change this series’ planning settings.',
    );
  });

  test.each([
    ['earlier', (a, b) => [a, b, a]],
    ['later', (a, b) => [b, a, b]],
  ])(
    'keeps the later of two first patterns whole when the %s syncs first',
    async (_name, order) => {
      const { id, a, b } = await world.twoPhones();
      a.setPattern(id, SHOP);
      world.wait(1000);
      b.setPattern(id, CAFE);

      await syncAll(...order(a, b));

      expect([a.pattern(id), b.pattern(id)]).toEqual([CAFE, CAFE]);
      expect([a.pending(), b.pending()]).toEqual([0, 0]);
      expect((await world.server.dump()).planningSettings).toHaveLength(1);
    },
  );

  test('takes a pattern that was changed and changed back elsewhere as unchanged', async () => {
    const { id, a, b } = await world.twoPhones();
    a.setPattern(id, SHOP);
    await syncAll(a, b);
    a.setPattern(id, CAFE);
    world.wait(1000);
    b.setPattern(id, 'own');
    b.setPattern(id, SHOP);

    await syncAll(b, a, b);

    expect([a.pattern(id), b.pattern(id)]).toEqual([CAFE, CAFE]);
  });

  test('settles after a push whose reply was lost', async () => {
    const { id, a, b } = await world.twoPhones();
    a.setPattern(id, SHOP);
    a.network.loseReply(PUSH);
    await a.sync();

    await a.restart();
    await syncAll(b);

    expect([a.pending(), b.pattern(id)]).toEqual([0, SHOP]);
  });

  test('stops the offer on another device after a removal, but not after Undo', async () => {
    const { id, a, b } = await world.twoPhones();
    const { undo } = await a.dispatch(
      setPatterns([{ seriesId: id, pattern: SHOP }]),
    );
    await syncAll(a, b);
    await a.dispatch(undo);
    await syncAll(a, b);
    expect([b.pattern(id), isOpenToPattern(b.doc(id))]).toEqual(['none', true]);

    b.setPattern(id, SHOP);
    await syncAll(b, a);
    expect(a.pattern(id)).toEqual(SHOP);
    a.setPattern(id, 'none');
    await syncAll(a, b);
    expect([b.pattern(id), isOpenToPattern(b.doc(id))]).toEqual([
      'none',
      false,
    ]);
  });

  test('comes back with a deleted series, and is a duplicate’s own to change', async () => {
    const { id, a, b } = await world.twoPhones();
    a.setPattern(id, SHOP);
    const copyId = a.dispatch(copySeries(a.doc(id)));
    await syncAll(a, b);
    b.setPattern(copyId, CAFE);
    const undo = a.delete(id);
    await syncAll(a, b);
    expect(b.doc(id)).toBeUndefined();

    a.dispatch(undo);
    await syncAll(a, b);

    expect([b.pattern(id), a.pattern(copyId)]).toEqual([SHOP, CAFE]);
  });

  test('finds nothing to restore in an equal pattern, and restores one that was removed', async () => {
    const { id, a, b } = await world.twoPhones();
    a.setPattern(id, SHOP);
    await syncAll(a, b);
    const backup = await backupOf(a);
    const restore = () => restoreFrom(b, backup, { prefer: 'backup' });
    expect((await restore()).updatedCount).toBe(0);

    b.setPattern(id, 'none');
    await syncAll(b, a);
    await restore();
    await syncAll(b, a);

    expect(a.pattern(id)).toEqual(SHOP);
  });
});
