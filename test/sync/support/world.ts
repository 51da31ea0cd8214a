import {
  createShareCode,
  joinSeries,
} from '../../../app/src/store/thunks/sharing';
import { subscribe } from '../../../app/src/store/thunks/subscription';
import { createBillingStandIn } from '../../../dev/standIns/billing';
import { createMemoryStorage } from '../../standIns/device';
import { BACKENDS, serverForEachTest } from '../../standIns/server';
import { startPhone } from './phone';
import { startRelay } from './relay';

export const ANN = 'ann@example.com';
export const BEN = 'ben@example.com';

export const syncAll = async (...phones) => {
  for (const phone of phones) {
    expect(await phone.sync()).toBe('done');
  }
};

export const share = async (owner, id, member) => {
  const { shareCode } = await owner.run(createShareCode(id));
  return (await member.run(joinSeries(shareCode))).seriesId;
};

/** A server and the phones around it. It needs a `relay` to be set. */
export const createWorld = server => {
  const phones = [];

  const world = {
    server,
    appStore: createMemoryStorage(),
    phone: async (overrides = {}) => {
      const billing = createBillingStandIn(world.appStore, server.clock);
      const phone = await startPhone(world, { billing, ...overrides });
      phones.push(phone);
      return phone;
    },
    signedIn: async (email, overrides = {}) => {
      const phone = await world.phone(overrides);
      await phone.signIn(email);
      return phone;
    },
    subscribed: async email => {
      const phone = await world.signedIn(email);
      await phone.run(subscribe());
      return phone;
    },
    /** Two of Ann's phones, both holding her series of 10 and 20. */
    twoPhones: async () => {
      const a = await world.subscribed(ANN);
      const id = a.create('Lawn care', [10, 20]);
      await syncAll(a);
      return { id, a, b: await world.signedIn(ANN) };
    },
    /** Ann's series of 10 and 20, which Ben has joined. */
    sharedSeries: async () => {
      const owner = await world.subscribed(ANN);
      const editor = await world.subscribed(BEN);
      const id = owner.create('Lawn care', [10, 20]);
      await share(owner, id, editor);
      await syncAll(owner);
      return { id, owner, editor };
    },
    wait: ms => server.clock.advance(ms),
    storedValues: async () =>
      (await server.dump()).observations
        .sort((a, b) => a.month.localeCompare(b.month))
        .map(({ value }) => (value === null ? null : Number(value))),
    ownersByName: async () =>
      Object.fromEntries(
        (await server.dump()).series.map(row => [row.name, row.ownerId]),
      ),
    /** Switches every phone off, and returns their crash reports. */
    clear: () => {
      world.appStore = createMemoryStorage();
      return phones.splice(0).flatMap(phone => {
        phone.kill();
        return phone.services.reports;
      });
    },
  };
  return world;
};

/** A world that is new for each test of the `describe`. */
export const worldForEachTest = backend => {
  const world = createWorld(serverForEachTest(backend));
  beforeAll(async () => {
    world.relay = await startRelay(world.server);
  });
  // A test that provokes a report takes it out of `reports` itself.
  afterEach(() => expect(world.clear()).toEqual([]));
  afterAll(() => world.relay.close());
  return world;
};

export const onEachBackend = tests =>
  describe.each(BACKENDS)('on %s', backend => tests(worldForEachTest(backend)));
