import { runToEnd } from '@monthcast/domain';
import { offersOf } from '../../app/src/series/import/offers';
import {
  importPlanner,
  NO_CHOICES,
  withRowChoice,
} from '../../app/src/series/import/plan';
import { selectKnownLayouts } from '../../app/src/store/selectors/importing';
import { selectEditableDocs } from '../../app/src/store/selectors/ownership';
import {
  chooseTables,
  confirmImport,
} from '../../app/src/store/thunks/importing';
import { readTable } from '../../app/src/tables';
import { pickedFile } from '../standIns/files';
import { changed } from './tables';

const TODAY = { month: '2027-01', day: 20 };

/** `remaps` change the mapping, and `rows` holds the choices by series name. */
export const previewChosen = (
  device,
  { remaps = [], rows = {}, ...general } = {},
) => {
  const state = device.getState();
  const known = selectKnownLayouts(state);
  const reading = remaps.reduce(
    changed,
    runToEnd(readTable(state.import.source, known)),
  );
  const offers = runToEnd(
    offersOf({
      reading,
      docs: selectEditableDocs(state),
      known: state.importMemories,
      today: TODAY,
    }),
  );
  const choices = offers.offers
    .filter(({ name }) => rows[name])
    .reduce((others, { id, name }) => withRowChoice(others, id, rows[name]), {
      ...NO_CHOICES,
      ...general,
    });
  return { offers, choices, rows: importPlanner(offers)(choices) };
};

export const preview = async (
  device,
  content,
  choices = {},
  name = 'table.csv',
) => {
  await device.dispatch(chooseTables([pickedFile(name, content)]));
  return previewChosen(device, choices);
};

export const importFile = async (device, ...file) =>
  (await device.dispatch(confirmImport(await preview(device, ...file)))).undo;
