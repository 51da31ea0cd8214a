import { monthsFrom, runToEnd } from '@monthcast/domain';
import {
  addSeries,
  docsOf,
  launch,
  setValue,
} from '../../../../test/standIns/device';
import {
  addedUp,
  addGroup,
  addUp,
  groupIdOf,
  groupValuesOf,
  outlineOfGroups,
} from '../../../../test/support/groups';
import { repeated, withNoise } from '../../../../test/support/histories';
import { createStore } from '../../store/createStore';
import { selectGroupFigures } from '../../store/selectors/groups';
import { selectGroupLenders } from '../../store/selectors/offers';
import { selectDoc } from '../../store/selectors/series';
import {
  editAccount,
  editAccountWithUndo,
} from '../../store/thunks/accountDoc';
import { addExample, removeExample } from '../../store/thunks/example';
import { groupTotalsSteps } from '../../store/thunks/groupTotals';
import { editSeries } from '../../store/thunks/series';
import { openStorage, saveNow } from '../../store/thunks/storage';
import { setValues } from '../edits';
import { offeredPatternSteps } from '../patternOffer';
import { monthlyTargetsOf } from '../year/targets';
import { yearIn } from '../year/year';
import { wordLoss } from './loss';
import { changeGroup, setGroupTargets } from './records';
import { wordCountedTwice, wordGaps } from './wording';

const JAN = '2024-01';
const flat = (value, count = 6) => new Array(count).fill(value);

const wordedGaps = (device, id) => {
  const { total, timeline } = addedUp(device, id);
  return wordGaps(total, yearIn(timeline, JAN).total.figures);
};

test('adds, subtracts and converts, in actuals and in finals', async () => {
  const device = await launch();
  const [sales, beans, rent] = [
    ['Sales', 100],
    ['Beans', 4],
    ['Rent', 150],
  ].map(([name, value]) => addSeries(device, name, flat(value)));
  device.dispatch(
    editSeries(
      sales,
      setValues('overrides', [{ month: '2024-08', value: 500 }]),
    ),
  );
  const id = addGroup(device, 'Profit', {
    [sales]: 1,
    [beans]: 2.5,
    [rent]: -1,
  });

  expect(groupValuesOf(device, id, '2024-06', 3)).toEqual([-40, -40, 360]);
  const year = yearIn(addedUp(device, id).timeline, JAN);
  expect([year.toDate.value, year.total.value]).toEqual([-240, -80]);
});

test('a late start counts 0, a gap is named, and one that is behind is forecast', async () => {
  const device = await launch();
  const ids = [
    addSeries(device, 'Whole', flat(100)),
    addSeries(device, 'Late', [null, null, 10, 10, 10, 10]),
    addSeries(device, 'Gap', [5, null, 5, 5, 5, 5]),
    addSeries(device, 'Behind', flat(1, 5)),
  ];
  const id = addGroup(
    device,
    'All',
    Object.fromEntries(ids.map(one => [one, 1])),
  );

  expect(groupValuesOf(device, id, JAN, 7)).toEqual([
    106, 101, 116, 116, 116, 116, 116,
  ]);
  expect(yearIn(addedUp(device, id).timeline, JAN).toDate.value).toBe(670);
  expect(wordedGaps(device, id)).toBe(
    'Feb 2024 is incomplete: “Gap” has a missing value or no forecast, so the rest are added up. Jun 2024 is partly forecast: “Behind” has no actual yet.',
  );
});

test('a launch counts from its plan, and a series too young to forecast is named', async () => {
  const device = await launch();
  const old = addSeries(device, 'Old', flat(100));
  const planned = addSeries(device, 'Launch', []);
  const plan = monthsFrom('2024-09', 4).map(month => ({ month, value: 7 }));
  device.dispatch(editSeries(planned, setValues('overrides', plan)));
  const id = addGroup(device, 'All', { [old]: 1, [planned]: 1 });
  expect(groupValuesOf(device, id, '2024-08', 2)).toEqual([100, 107]);
  expect(wordedGaps(device, id)).toBe('');

  addGroup(
    device,
    'All',
    { [addSeries(device, 'Young', [null, null, null, null, 3, 3])]: 1 },
    id,
  );
  expect(wordedGaps(device, id)).toMatch(
    /^Jul–Dec 2024 are incomplete: “Young” has/,
  );
});

test('has no total between a change and its new one, and keeps it through a rename', async () => {
  const device = await launch();
  const tea = addSeries(device, 'Tea', flat(1));
  const id = addGroup(device, 'All', { [tea]: 1 });
  const shown = () => selectGroupFigures(device.getState(), id, JAN);
  addUp(device);
  device.dispatch(editAccount(changeGroup(id, { name: 'Drinks' })));
  expect(shown()).toBeDefined();

  addGroup(device, 'Drinks', { [addSeries(device, 'Coffee', flat(2))]: 1 }, id);
  runToEnd(device.dispatch(groupTotalsSteps()));
  expect(shown()).toBeUndefined();
  expect(groupValuesOf(device, id, JAN, 1)).toEqual([3]);

  device.dispatch(
    editSeries(tea, setValues('overrides', [{ month: '2024-09', value: 9 }])),
  );
  expect(shown()).toBeUndefined();
});

test('is added up unasked, at the start and after a change', async () => {
  const device = await launch();
  const tea = addSeries(device, 'Tea', flat(1));
  const id = addGroup(device, 'All', { [tea]: 2 });
  await device.dispatch(saveNow());
  const store = createStore(device.services);
  const stop = store.startBackgroundWork();
  const july = async () => {
    while (!selectGroupFigures(store.getState(), id, JAN)) {
      await new Promise(resolve => setTimeout(resolve, 10));
    }
    return selectGroupFigures(store.getState(), id, JAN).timeline.figureAt(
      '2024-07',
    ).value;
  };
  await store.dispatch(openStorage());
  expect(await july()).toBe(2);
  setValue(store, tea, '2024-07', 4);
  expect(await july()).toBe(8);
  addGroup(store, 'All', { [tea]: 3 }, id);
  expect(await july()).toBe(12);
  stop();
});

test('refuses a circle and a fourth level, from above or below, and changes nothing', async () => {
  const device = await launch();
  const tea = addSeries(device, 'Tea', [1]);
  const one = addGroup(device, 'One', { [tea]: 1 });
  const two = addGroup(device, 'Two', { [one]: 1 });
  const three = addGroup(device, 'Three', { [two]: 1 });
  const other = addGroup(device, 'Other', { [tea]: 1 });
  const before = device.getState().accountDocs;

  expect(() => addGroup(device, 'One', { [three]: 1 }, one)).toThrow(
    '“Three” already holds “One”, so it can’t also be its member.',
  );
  expect(() => addGroup(device, 'One', { [one]: 1 }, one)).toThrow(
    'a member of itself',
  );
  expect(() => addGroup(device, 'Four', { [three]: 1 })).toThrow(
    'at most 3 levels deep, and “Three” would give “Four” one more',
  );
  expect(() => addGroup(device, 'One', { [other]: 1 }, one)).toThrow(
    '“Other” would give “Three” one more',
  );
  expect(device.getState().accountDocs).toBe(before);
});

test('names a series that is counted twice, and counts it twice', async () => {
  const device = await launch();
  const tea = addSeries(device, 'Tea', flat(1));
  const id = addGroup(device, 'All', {
    [tea]: 1,
    [addGroup(device, 'Drinks', { [tea]: 1 })]: 1,
  });

  expect(groupValuesOf(device, id, JAN, 1)).toEqual([2]);
  expect(
    wordCountedTwice(addedUp(device, id).total.inputs, () => 'Tea'),
  ).toMatch(/^“Tea” is counted more than once/);
});

test('levels close a year together, and a level times a price is summed', async () => {
  const device = await launch();
  const [ios, android] = ['iOS subscribers', 'Android subscribers'].map(name =>
    addSeries(device, name, flat(10)),
  );
  const yearOfGroup = factors =>
    yearIn(addedUp(device, addGroup(device, 'All', factors)).timeline, JAN)
      .total.value;

  expect(yearOfGroup({ [ios]: 1, [android]: 1 })).toBe(20);
  expect(yearOfGroup({ [ios]: 3, [android]: 2 })).toBe(600);
});

describe('a profit with a quarterly bill', () => {
  let device, id;
  beforeEach(async () => {
    device = await launch();
    const [sales, rent, bill] = [
      addSeries(device, 'Sales', flat(5000, 36)),
      addSeries(device, 'Rent', flat(3000, 36)),
      addSeries(device, 'Insurance', repeated([100, 100, 5500], 36)),
    ];
    id = addGroup(device, 'Profit', { [sales]: 1, [rent]: -1, [bill]: -1 });
  });

  test('names the month of a loss, and the member that does it', () => {
    const { total, timeline } = addedUp(device, id);
    expect(wordLoss(total, timeline, '2027-01')).toBe(
      'Mar 2027 is heading for a loss of 3,500. “Insurance” comes to 5,500, against 1,900 in an average month. Jun 2027, Sep 2027 and Dec 2027 may be losses too.',
    );
  });

  test.each([
    [20, /^Mar 2027 may be a loss/],
    [9000, /^none$/],
  ])('allows for a new income of %d that has no forecast', (value, words) => {
    addGroup(
      device,
      'Profit',
      { [addSeries(device, 'New', [...flat(null, 35), value])]: 1 },
      id,
    );
    const { total, timeline } = addedUp(device, id);
    expect(wordLoss(total, timeline, '2027-01') ?? 'none').toMatch(words);
  });

  test.each([2400, 0, -1200])(
    'spreads a target of %d by an equal amount a month',
    figure => {
      const months = monthsFrom('2027-01', 12);
      const targets = monthlyTargetsOf(addedUp(device, id).timeline, months, {
        mode: 'figure',
        figure,
      });
      const rise = (figure - 1200) / 12;
      expect(targets.map(({ value }) => value)).toEqual(
        repeated([1900 + rise, 1900 + rise, rise - 3500], 12),
      );

      const undo = device.dispatch(
        editAccountWithUndo(setGroupTargets(id, targets)),
      );
      expect(yearIn(addedUp(device, id).timeline, months[0]).target.value).toBe(
        figure,
      );
      device.dispatch(undo);
      expect(yearIn(addedUp(device, id).timeline, months[0]).target).toBeNull();
    },
  );
});

describe('a young member', () => {
  const SEASON = [50, 50, 80, 100, 140, 180, 180, 140, 100, 80, 50, 50];
  const offerFor = async (values, factor = 1) => {
    const device = await launch();
    const members = [
      addSeries(device, 'Hoses', withNoise(repeated(SEASON, 36), 0.1, 1)),
      addSeries(device, 'Seeds', [
        ...flat(null, 6),
        ...repeated(SEASON, 36)
          .slice(6)
          .map(value => 9 * value),
      ]),
    ];
    const young = addSeries(device, 'Gloves', [...flat(null, 30), ...values]);
    addGroup(device, 'Garden', {
      [members[0]]: factor,
      [members[1]]: 1,
      [young]: 1,
    });
    const state = device.getState();
    const groups = selectGroupLenders(state, [young]);
    return runToEnd(
      offeredPatternSteps({
        doc: selectDoc(state, young),
        seasonalDocs: [],
        groups,
      }),
    );
  };

  test('is offered its group’s pattern, which a late start does not bend', async () => {
    const { sourceName, factors } = await offerFor([20, 11, 13, 6]);
    expect(sourceName).toBe('Garden');
    factors.forEach((factor, at) =>
      expect(factor).toBeCloseTo(SEASON[at] / 100, 0.6),
    );
  });

  test('is not offered one that its months contradict, or that of a difference', async () => {
    expect(await offerFor([20, 20, 20, 20])).toBeNull();
    expect(await offerFor([20, 11, 13, 6], -1)).toBeNull();
  });
});

test('the example has a profit, a target and a loss to come, and goes in one step with Undo', async () => {
  const device = await launch();
  const own = addSeries(device, 'Tea', [1]);
  const sales = device.dispatch(addExample('2026-12', '2027-01'));
  const names = () => docsOf(device).map(doc => doc.series.name);
  const before = [names(), outlineOfGroups(device)];
  const { total, timeline } = addedUp(
    device,
    groupIdOf(device, 'Example: Profit'),
  );
  const year = yearIn(timeline, '2027-01');
  expect(selectDoc(device.getState(), sales).series.name).toBe(
    'Example: Café sales',
  );
  expect(Math.min(year.total.value, year.target.value)).toBeGreaterThan(0);
  expect(wordLoss(total, timeline, '2027-01')).toMatch(/^Jan 2027 .* loss/);

  const undo = device.dispatch(removeExample());
  expect([
    docsOf(device).map(doc => doc.series.id),
    outlineOfGroups(device),
  ]).toEqual([[own], {}]);
  device.dispatch(undo);
  expect([names(), outlineOfGroups(device)]).toEqual(before);
});
