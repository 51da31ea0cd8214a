import { addSeries, launch } from '../../../../test/standIns/device';
import { changeAccountSettings } from '../../series/planning';
import { selectHeadline } from '../selectors/planning';
import { editAccount } from '../thunks/accountDoc';
import { deleteSeries } from '../thunks/series';
import { saveNow } from '../thunks/storage';

let stop;
afterEach(() => stop());

const started = async services => {
  const device = await launch(services);
  stop = device.startBackgroundWork();
  return device;
};
const headlineOn = device => selectHeadline(device.getState())?.series.name;

test('the home screen keeps its first choice, until that goes or something is pinned', async () => {
  const device = await started();
  addSeries(device, 'Too short', [9000]);
  expect(headlineOn(device)).toBeUndefined();
  const rent = addSeries(device, 'Rent', [50, 50, 50]);
  const tax = addSeries(device, 'Tax', [900, 900, 900]);
  addSeries(device, 'Shop sales', [200, 210, 220]);
  expect(headlineOn(device)).toBe('Rent');

  const undo = device.dispatch(deleteSeries([rent]));
  expect(headlineOn(device)).toBe('Shop sales');
  device.dispatch(undo);
  expect(headlineOn(device)).toBe('Rent');

  device.dispatch(editAccount(changeAccountSettings({ pinnedId: tax })));
  expect(headlineOn(device)).toBe('Tax');
  device.dispatch(deleteSeries([tax]));
  await device.dispatch(saveNow());
  expect(headlineOn(await launch(device.services))).toBe('Rent');
});
