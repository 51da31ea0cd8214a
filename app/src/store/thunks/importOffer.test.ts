import { runToEnd } from '@monthcast/domain';
import { docsOf, importInto, launch } from '../../../../test/standIns/device';
import { QUARTERLY_BILL } from '../../../../test/support/docs';
import { changeSeries } from '../../series/edits';
import { patternOf } from '../../series/pattern';
import { selectImportOffers } from '../selectors/offers';
import { refreshForecast } from './forecasts';
import { answerImportOffer, importOfferSteps } from './importOffer';
import { deleteSeries, editSeries } from './series';
import { saveNow } from './storage';

const SUMMER = [20, 25, 60, 110, 170, 210, 200, 160, 100, 55, 30, 60];
const SHOP = [
  { name: 'Garden', values: [...SUMMER, ...SUMMER, ...SUMMER] },
  {
    name: 'Hoses',
    values: SUMMER.slice(0, 8).map((value, at) => value + (at % 2)),
  },
  { name: 'Insurance', values: QUARTERLY_BILL },
  { name: 'Rent', values: new Array(14).fill(900) },
];

/** By name, each series' source, after what the background pass would do. */
const search = async device => {
  for (const doc of docsOf(device)) {
    await device.dispatch(refreshForecast(doc, {}));
  }
  runToEnd(device.dispatch(importOfferSteps()));
  return Object.fromEntries(
    selectImportOffers(device.getState()).map(({ doc, pattern }) => [
      doc.series.name,
      pattern.sourceName ?? pattern,
    ]),
  );
};

const importShop = async () => {
  const device = await launch();
  await importInto(device, SHOP);
  const [garden, hoses, insurance] = docsOf(device).map(doc => doc.series.id);
  expect(await search(device)).toEqual({ Hoses: 'Garden', Insurance: 'own' });
  const acceptInsurance = () =>
    device.dispatch(
      answerImportOffer([{ seriesId: insurance, pattern: 'own' }], [hoses]),
    );
  return { device, garden, insurance, acceptInsurance };
};

const patternsOn = device => docsOf(device).map(patternOf);

test('offers nothing that was answered at the next import, even after a restart', async () => {
  const { device, acceptInsurance } = await importShop();
  await acceptInsurance();
  await device.dispatch(saveNow());

  const reopened = await launch(device.services);
  await importInto(reopened, [
    ...SHOP,
    { name: 'Water', values: QUARTERLY_BILL },
  ]);

  expect(await search(reopened)).toEqual({ Water: 'own' });
  expect(patternsOn(reopened)).toEqual(['none', 'none', 'own', 'none', 'none']);
});

test('Undo takes back both the patterns and the refusals', async () => {
  const { device, acceptInsurance } = await importShop();
  const { undo } = await acceptInsurance();
  expect(await search(device)).toEqual({});

  await device.dispatch(undo);

  expect(patternsOn(device)).not.toContain('own');
  expect(await search(device)).toEqual({ Hoses: 'Garden', Insurance: 'own' });
});

test('follows a source that is renamed or deleted', async () => {
  const { device, garden } = await importShop();
  device.dispatch(editSeries(garden, changeSeries({ name: 'Nursery' })));
  expect((await search(device)).Hoses).toBe('Nursery');
  device.dispatch(deleteSeries([garden]));
  expect((await search(device)).Hoses).not.toBe('Nursery');
});

test('undoing an import withdraws its offers, and not an earlier import’s', async () => {
  const { device } = await importShop();
  const undo = await importInto(device, [
    { name: 'Rent', values: QUARTERLY_BILL },
  ]);
  expect((await search(device)).Rent).toBe('own');
  await device.dispatch(undo);
  expect(await search(device)).toEqual({ Hoses: 'Garden', Insurance: 'own' });
});

test('sets and declines nothing if the device cannot store it', async () => {
  const { device, acceptInsurance } = await importShop();
  device.services.storage.beforeCall = () => {
    throw new Error('The disk is full.');
  };
  await expect(acceptInsurance()).rejects.toThrow('nothing was changed');
  expect(await search(device)).toEqual({ Hoses: 'Garden', Insurance: 'own' });
});

test('refuses the answer if one of its series has gone', async () => {
  const { device, insurance, acceptInsurance } = await importShop();
  device.dispatch(deleteSeries([insurance]));
  await expect(acceptInsurance()).rejects.toThrow('nothing was saved');
});
