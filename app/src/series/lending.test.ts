import { runToEnd, yearlyPatternSchema } from '@monthcast/domain';
import { range } from 'es-toolkit';
import { docWith, QUARTERLY_BILL } from '../../../test/support/docs';
import { canLend, lentPatternSteps, likelyLendersOf } from './lending';

test.each([
  ['a quarterly bill', QUARTERLY_BILL],
  ['only zeros', new Array(12).fill(0)],
  ['one sale', [...new Array(23).fill(0), 1e15]],
  ['gaps', range(24).map(at => (at % 2 ? null : at))],
])('lends a pattern that can be stored from %s', (_name, values) => {
  const pattern = runToEnd(lentPatternSteps(docWith('Shop', values)));
  expect(yearlyPatternSchema.parse(pattern).sourceName).toBe('Shop');
});

test('lends nothing under 12 actuals', () => {
  const doc = docWith('Shop', [...range(10), null, 5]);
  expect([canLend(doc), runToEnd(lentPatternSteps(doc))]).toEqual([
    false,
    null,
  ]);
});

test('tries 20 lenders: those of the same unit, then the nearest by name', () => {
  const candidates = [
    ...range(100).map(at => docWith(`Item ${at}`, [], 'USD')),
    docWith('Zinc', [], 'kg'),
  ];
  const namesFor = (name, docs = candidates) =>
    likelyLendersOf(docWith(name, [], 'kg'), docs).map(doc => doc.series.name);
  const items = (from, to) => range(from, to).map(at => `Item ${at}`);

  expect(namesFor('Item 50 large')).toEqual(['Zinc', ...items(41, 60)]);
  expect(namesFor('Apples')).toEqual(['Zinc', ...items(0, 19)]);
  expect(namesFor('Apples', candidates.toReversed())).toEqual(
    namesFor('Apples'),
  );
});
