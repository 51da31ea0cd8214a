import { monthsFrom, runToEnd } from '@monthcast/domain';
import { partition, sum } from 'es-toolkit';
import fc from 'fast-check';
import { addSeries, docsOf, launch } from '../../../../test/standIns/device';
import { addGroup, groupValuesOf } from '../../../../test/support/groups';
import { withNoise } from '../../../../test/support/histories';
import { valueAt } from '../../records/column';
import { setValues } from '../../series/edits';
import { sumOver } from '../../series/many/batch';
import { eventEffectSteps, sharedEventsOf } from '../../series/many/events';
import { selectDoc } from '../selectors/series';
import { adjustMany, batchPartsSteps, changeSharedEvent } from './many';
import { editSeries } from './series';

const STRETCH = {
  from: '2024-07',
  to: '2024-09',
  sign: 1,
  holdsOverrides: false,
};
const flat = value => new Array(6).fill(value);

const batchOf = factors => ({
  members: Object.entries(factors).map(([memberId, factor]) => ({
    memberId,
    factor,
  })),
  unit: '',
});

const overridesOf = (device, id) =>
  monthsFrom('2024-07', 3).map(month =>
    valueAt(selectDoc(device.getState(), id).overrides, month),
  );

const override = (device, id, month, value) =>
  device.dispatch(editSeries(id, setValues('overrides', [{ month, value }])));

const partsOf = (device, batch) =>
  runToEnd(device.dispatch(batchPartsSteps(batch)));

test('an adjustment lands on its total, keeps proportions, and is undone exactly', async () => {
  const member = fc.record({
    level: fc.constantFrom(0.37, 12, 480, 9100, 2.4e6),
    factor: fc.constantFrom(1, 1, -1, 4.5, -0.92),
    length: fc.integer({ min: 5, max: 7 }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(member, { minLength: 1, maxLength: 8 }),
      fc.double({ min: 0.5, max: 2, noNaN: true }),
      async (members, ratio) => {
        const device = await launch();
        const factors = Object.fromEntries(
          members.map(({ level, factor, length }, at) => [
            addSeries(
              device,
              `Item ${at}`,
              withNoise(new Array(length).fill(level), 0.2, at + 1),
            ),
            factor,
          ]),
        );
        const id = addGroup(device, 'All', factors);
        const total = () => sum(groupValuesOf(device, id, '2024-07', 3));
        const sign = Math.sign(members[0].factor);
        const before = partsOf(device, batchOf(factors));
        const [docs, totalBefore] = [docsOf(device), total()];
        const moving = before.filter(part => Math.sign(part.factor) === sign);
        const value =
          totalBefore + (ratio - 1) * sumOver(moving, ['2024-08', '2024-09']);

        const { undo } = await device.dispatch(
          adjustMany(batchOf(factors), {
            ...STRETCH,
            sign,
            mode: 'value',
            value,
          }),
        );
        expect(Math.abs(total() - value)).toBeLessThan(1e-6);
        const rises = partsOf(device, batchOf(factors)).map(
          (part, at) =>
            sumOver([part], ['2024-09']) / sumOver([before[at]], ['2024-09']),
        );
        const [moved, kept] = partition(rises, (_, at) =>
          moving.includes(before[at]),
        );
        expect(kept).toEqual(kept.map(() => 1));
        expect(Math.max(...moved) - Math.min(...moved)).toBeLessThan(0.02);

        await device.dispatch(undo);
        expect(docsOf(device)).toEqual(docs);
      },
    ),
    { seed: 15, numRuns: 40 },
  );
});

test('a percentage scales overrides too unless they are held, and Clear removes them', async () => {
  const device = await launch();
  const [tea, idle] = [
    addSeries(device, 'Tea', flat(100)),
    addSeries(device, 'Idle', flat(0)),
  ];
  const batch = batchOf({ [tea]: 1, [idle]: 1 });
  override(device, tea, '2024-08', 500);
  const adjust = changes =>
    device.dispatch(
      adjustMany(batch, {
        ...STRETCH,
        mode: 'percent',
        percent: 10,
        ...changes,
      }),
    );

  await device.dispatch((await adjust({ holdsOverrides: true })).undo);
  await adjust({ holdsOverrides: true });
  expect(overridesOf(device, tea)).toEqual([110, 500, 110]);
  await adjust({ from: '2024-09', to: '2024-08' });
  expect([overridesOf(device, tea), overridesOf(device, idle)]).toEqual([
    [110, 550, 121],
    [null, null, null],
  ]);
  await adjust({ mode: 'clear', to: '2024-08' });
  expect(overridesOf(device, tea)).toEqual([null, null, 121]);
});

test('a total that cannot be reached is refused with the nearest that can', async () => {
  const device = await launch();
  const batch = batchOf({
    [addSeries(device, 'Sales', flat(100))]: 1,
    [addSeries(device, 'Rent', flat(40))]: -1,
  });
  const adjust = (sign, value) =>
    device.dispatch(
      adjustMany(batch, { ...STRETCH, sign, mode: 'value', value }),
    );

  await expect(adjust(-1, 301)).rejects.toThrow(
    'the total is still 300. Enter that or less.',
  );
  await expect(adjust(1, -121)).rejects.toThrow(
    'still −120. Enter that or more.',
  );
  await adjust(-1, 300);
  expect(overridesOf(device, batch.members[1].memberId)).toEqual([0, 0, 0]);
});

test('a promotion goes to each series once, says where it is hidden, and changes or goes in all', async () => {
  const device = await launch();
  const [tea, cake, rent] = ['Tea', 'Cake', 'Rent'].map(name =>
    addSeries(device, name, flat(100)),
  );
  const factors = { [tea]: 1, [cake]: 2, [rent]: -1 };
  const [batch, id] = [batchOf(factors), addGroup(device, 'Profit', factors)];
  const event = {
    month: '2024-08',
    kind: 'futurePromo',
    label: 'Sale',
    upliftPct: 20,
  };
  const change = async changes =>
    (await device.dispatch(changeSharedEvent(batch, 1, changes))).changes
      .length;
  const august = () => groupValuesOf(device, id, '2024-08', 1)[0];
  override(device, tea, '2024-08', 90);

  const parts = partsOf(device, batch);
  expect(
    runToEnd(eventEffectSteps(parts, parts.slice(0, 2), { event })),
  ).toMatchObject({ before: 190, after: 230, hidden: [{ name: 'Tea' }] });
  expect([await change({ event }), await change({ event }), august()]).toEqual([
    2, 0, 230,
  ]);
  expect([
    await change({ event: { ...event, upliftPct: 50 }, replaces: event }),
    august(),
  ]).toEqual([2, 290]);
  const [{ event: shared, names }] = sharedEventsOf(docsOf(device), '2024-07');
  expect(names).toEqual(['Cake', 'Tea']);
  expect([await change({ event: null, replaces: shared }), august()]).toEqual([
    2, 190,
  ]);
});
