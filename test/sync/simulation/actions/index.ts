import { PLAYED_KINDS } from '../plays';
import * as editing from './editing';
import * as files from './files';
import * as network from './network';
import * as people from './people';
import * as sharing from './sharing';

const USUAL_EDIT_WEIGHT = 5;
const EDIT_WEIGHTS = { series: 14, observations: 20, events: 16 };

const editsOf = kind => {
  const weight = EDIT_WEIGHTS[kind] ?? USUAL_EDIT_WEIGHT;
  const edit = (run, device) => editing.edit(run, device, kind);
  const editAtOnce = (run, device) => editing.editAtOnce(run, device, kind);
  return [
    [weight, edit],
    [Math.ceil(weight / 4), editAtOnce],
  ];
};

const WEIGHTED = [
  ...PLAYED_KINDS.flatMap(editsOf),
  [3, editing.create],
  [4, editing.editWithoutRights],
  [5, editing.remove],
  [10, editing.undo],
  [7, files.importTable],
  [5, files.backUp],
  [9, files.restore],
  [3, people.signOut],
  [12, people.changePerson],
  [3, people.answerClaim],
  [2, people.removeOthersCopy],
  [6, sharing.share],
  [9, sharing.join],
  [6, sharing.revoke],
  [2, sharing.leave],
  [55, network.sync],
  [2, network.restart],
  [7, network.setClock],
  [4, network.lateRequest],
  [2, network.pause],
];

/** Each action, as many times as its weight. */
export const ACTIONS = WEIGHTED.flatMap(([weight, act]) =>
  new Array(weight).fill(act),
);
