import { monthsFrom } from '@monthcast/domain';
import { valueAt } from '../../../app/src/records/column';
import {
  changeSeries,
  liveEventsOf,
  putEvent,
  setValues,
} from '../../../app/src/series/edits';
import { putAccountRecords } from '../../../app/src/series/group/records';
import { patternOf, setPattern } from '../../../app/src/series/pattern';
import { selectAccountDoc } from '../../../app/src/store/selectors/ownership';
import { selectDoc, selectDocs } from '../../../app/src/store/selectors/series';
import {
  selectAccountId,
  selectBadges,
  selectNotices,
  selectPendingCount,
} from '../../../app/src/store/selectors/sync';
import { rowOf } from '../../../app/src/store/table';
import { requestCode, verifyCode } from '../../../app/src/store/thunks/account';
import { editAccount } from '../../../app/src/store/thunks/accountDoc';
import {
  createSeries,
  deleteSeries,
  editSeries,
} from '../../../app/src/store/thunks/series';
import { saveNow } from '../../../app/src/store/thunks/storage';
import { appBecameActive, syncNow } from '../../../app/src/store/thunks/sync';
import {
  createDeviceServices,
  createMemoryStorage,
  importInto,
  launch,
} from '../../standIns/device';
import { createNetwork } from './relay';

export const [JAN, FEB, MAR] = monthsFrom('2020-01', 3);

export const fromJanuary = values =>
  setValues(
    'observations',
    monthsFrom(JAN, values.length).map((month, at) => ({
      month,
      value: values[at],
    })),
  );

const NEVER = () => new Promise(() => {});

/** A killed app's code may still be waiting to run, but reaches nothing. */
const whileAlive = (service, life) =>
  new Proxy(service, {
    get: (_, name) => (life.ended ? NEVER : service[name]),
  });

const idle = (_dispatch, _getState, { syncQueue }) =>
  syncQueue.run(async () => {});

/** A device that runs the app's real store, with a user's verbs on it. */
export const startPhone = async ({ server, relay }, overrides = {}) => {
  const network = createNetwork();
  const services = createDeviceServices({
    storage: createMemoryStorage(),
    clock: { now: () => server.clock.now() + phone.clockErrorMs },
    ...overrides,
  });
  let life;

  const phone = {
    network,
    services,
    clockErrorMs: 0,
    kill: () => {
      life.ended = true;
      life.line.close();
    },
    /** Opens storage, and stops short of the sync at start. */
    open: async () => {
      life = { ended: false, line: relay.open(network.onCall) };
      phone.store = await launch({
        ...services,
        apiUrl: life.line.url,
        storage: whileAlive(services.storage, life),
        tokenStore: whileAlive(services.tokenStore, life),
      });
    },
    foreground: () => phone.dispatch(appBecameActive()),
    save: () => phone.dispatch(saveNow()),
    restart: async () => {
      phone.kill();
      await phone.open();
      await phone.foreground();
    },
    /** Refuses every write after the next `spare`, until `freeStorage`. */
    fillStorage: (spare = 0, onRefusal = () => {}) => {
      services.storage.beforeCall = method => {
        if (/set|remove/.test(method) && spare-- <= 0) {
          onRefusal();
          throw new Error('The disk is full.');
        }
      };
    },
    freeStorage: () => {
      services.storage.beforeCall = () => {};
    },

    dispatch: action => phone.store.dispatch(action),
    getState: () => phone.store.getState(),
    /** Waits for any sync in the background. */
    idle: () => phone.dispatch(idle),
    /** Runs an async thunk, and any sync that it leaves in the background. */
    run: thunk => phone.dispatch(thunk).unwrap().finally(phone.idle),
    sync: async () => (await phone.dispatch(syncNow())).status,
    signIn: async email => {
      const challengeId = await phone.dispatch(requestCode(email)).unwrap();
      const code = await server.mailer.codeFor(email);
      await phone.run(verifyCode({ challengeId, code }));
    },

    create: (name, values = []) =>
      phone.dispatch(
        createSeries({ name, unit: 'USD', startMonth: JAN }, [
          fromJanuary(values),
        ]),
      ),
    edit: (id, edit) => phone.dispatch(editSeries(id, edit)),
    enter: (id, month, value, column = 'observations') =>
      phone.edit(id, setValues(column, [{ month, value }])),
    tune: (id, changes) => phone.edit(id, changeSeries(changes)),
    setPattern: (id, pattern) => phone.edit(id, setPattern(pattern)),
    tag: (id, event) =>
      phone.edit(
        id,
        putEvent({
          month: JAN,
          kind: 'special',
          upliftPct: null,
          deleted: false,
          ...event,
        }),
      ),
    put: (kind, ...records) =>
      phone.dispatch(editAccount(putAccountRecords(kind, records))),
    /** Resolves to the thunk that undoes it. */
    import: (name, values, start = JAN) =>
      importInto(phone, [{ name, unit: 'USD', start, values }]),
    /** Returns the thunk that undoes it. */
    delete: id => phone.dispatch(deleteSeries([id].flat())),

    select: (selector, ...args) => selector(phone.store.getState(), ...args),
    accountId: () => phone.select(selectAccountId),
    docs: () => phone.select(selectDocs),
    /** The series with their tombstones. */
    rows: () => phone.getState().series.rows,
    doc: id => phone.select(selectDoc, id),
    values: id => phone.doc(id).observations.values,
    valueAt: (id, month, column = 'observations') =>
      valueAt(phone.doc(id)[column], month),
    pattern: id => patternOf(phone.doc(id)),
    labels: id =>
      liveEventsOf(phone.doc(id))
        .map(event => event.label)
        .sort(),
    /** The live records of a kind that belongs to the account. */
    listed: kind =>
      phone.select(selectAccountDoc)[kind].filter(record => !record.deleted),
    names: () =>
      phone
        .docs()
        .map(doc => doc.series.name)
        .sort(),
    pending: () => phone.select(selectPendingCount),
    notices: () => phone.select(selectNotices).map(notice => notice.message),
    badges: id =>
      Object.entries(
        phone.select(selectBadges, rowOf(phone.getState().series, id)),
      ).flatMap(([badge, shown]) => (shown ? badge : [])),
  };
  await phone.open();
  await phone.foreground();
  return phone;
};
