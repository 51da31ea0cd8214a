import { runToEnd } from '@monthcast/domain';
import { aBorrowedPattern } from '../../../dev/api/records';
import { docWith, QUARTERLY_BILL } from '../../../test/support/docs';
import { writeRecords } from '../records/write';
import { changeSeries } from './edits';
import { inputKeyOf, requestOf } from './forecastInput';
import { patternOf, restorePattern, setPattern } from './pattern';
import { planPatternChange } from './patternChange';
import { patternEffectSteps } from './patternEffect';
import { isOpenToPattern } from './patternOffer';
import { resetTuning, undoReset } from './reset';

const bill = docWith('Insurance', QUARTERLY_BILL);
const given = (pattern, doc = bill) => setPattern(pattern)(doc, 2000);

test('puts a quarterly bill in its months', () => {
  const { before, after } = runToEnd(
    patternEffectSteps({ doc: bill, pattern: 'own' }),
  );
  const billsIn = rows => rows.map(row => Math.round(row.final / 5500));
  expect(billsIn(after.rows)).toEqual([0, 0, 1, 0, 0, 1, 0, 0, 1, 0, 0, 1]);
  expect(billsIn(before)).not.toEqual(billsIn(after.rows));
});

test('gives the engine the factors, and not the name of their source', () => {
  const borrowed = given(aBorrowedPattern('Shop'));
  expect(requestOf(borrowed).pattern).toEqual(aBorrowedPattern().factors);
  expect(inputKeyOf(given(aBorrowedPattern('Café')))).toBe(
    inputKeyOf(borrowed),
  );
  expect(inputKeyOf(given('none', borrowed))).toBe(inputKeyOf(bill));
});

test('changes nothing if the series has an equal pattern, or none to remove', () => {
  const borrowed = given(aBorrowedPattern());
  expect(given(aBorrowedPattern(), borrowed)).toBe(borrowed);
  expect(given('none')).toBe(bill);
});

test('stores no factors that could not be read back', () => {
  const factors = new Array(12).fill(NaN);
  expect(() => given({ sourceName: 'Shop', factors })).toThrow();
});

test('is open to an offer again after Undo, but not after a removal', () => {
  const own = given('own');
  const docs = [bill, own, restorePattern(bill)(own, 3000), given('none', own)];
  expect(docs.map(isOpenToPattern)).toEqual([true, false, true, false]);
});

test('takes a pattern again after its record was deleted', () => {
  const own = given('own');
  const [{ id }] = own.planningSettings;
  const deleted = writeRecords(
    own,
    'planningSettings',
    [{ id, deleted: true }],
    3000,
  );
  expect([deleted, given('own', deleted)].map(patternOf)).toEqual([
    'none',
    'own',
  ]);
});

test('Reset removes the pattern, and its Undo brings back only what it changed', () => {
  const tuned = changeSeries({ technique: 'sma' })(bill, 1500);
  const borrowed = given(aBorrowedPattern(), tuned);
  const reset = resetTuning(borrowed, 3000);
  expect(requestOf(reset)).toEqual(requestOf(bill));
  expect(requestOf(undoReset(borrowed)(reset, 4000))).toEqual(
    requestOf(borrowed),
  );

  const setMeanwhile = given('own', resetTuning(tuned, 1800));
  expect(patternOf(undoReset(tuned)(setMeanwhile, 4000))).toBe('own');
});

test('sorts a selection into those that change and those skipped', () => {
  const lender = docWith('Shop', QUARTERLY_BILL);
  const young = docWith('New', [1, 2, 3]);
  const own = given('own');
  const joined = {
    ...docWith('Theirs', []),
    link: { accountId: 'me', role: 'editor' },
  };
  const plan = choice =>
    planPatternChange([lender, young, own, joined], choice, 'me');

  expect(plan({ pattern: 'own' })).toEqual({
    changed: [lender],
    tooFewMonths: [young],
    alreadySo: [own],
    notOwner: [joined],
    lender: [],
  });
  expect(
    plan({ pattern: aBorrowedPattern(), lenderId: lender.series.id }),
  ).toMatchObject({ changed: [young, own], lender: [lender] });
  expect(plan({ pattern: 'none' })).toMatchObject({
    changed: [own],
    alreadySo: [lender, young],
  });
});
