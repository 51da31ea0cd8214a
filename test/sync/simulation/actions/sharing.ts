import {
  createShareCode,
  joinSeries,
  leaveSeries,
  revokeMember,
} from '../../../../app/src/store/thunks/sharing';
import { SERIES } from '../views';
import { idsOn, writableIds } from './editing';
import { perform } from './network';

export const share = (run, device) => {
  const id = run.dice.pick(writableIds(device, SERIES));
  const task = () => device.phone.dispatch(createShareCode(id));
  const onEnd = ({ payload: { shareCode } }) =>
    shareCode && run.codes.push(shareCode);
  return id && perform(run, device, task, { onEnd });
};

export const join = (run, device) => {
  const code = run.dice.pick(run.codes.slice(-2));
  const task = () => device.phone.dispatch(joinSeries(code));
  return code && perform(run, device, task);
};

export const revoke = (run, device) => {
  const seriesId = run.dice.pick(writableIds(device, SERIES));
  const editors = run.access.known.get(seriesId)?.editors ?? [];
  const userId = run.dice.pick([...editors]);
  const task = () => device.phone.dispatch(revokeMember({ seriesId, userId }));
  const onEnd = ({ error }) => error || run.count('memberships ended');
  return userId && perform(run, device, task, { onEnd });
};

export const leave = (run, device) => {
  const { phone, ledger } = device;
  const joined = id => ledger.find(ledger.actingId, id)?.role === 'editor';
  const docId = run.dice.pick(idsOn(device).filter(joined));
  const task = () => phone.dispatch(leaveSeries(docId));
  const onEnd = ({ error }) => {
    if (!error) {
      ledger.drop({ holder: ledger.actingId, docId });
      run.count('memberships ended');
    }
  };
  return docId && perform(run, device, task, { onEnd });
};
