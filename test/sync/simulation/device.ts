import { signOut } from '../../../app/src/store/thunks/account';
import { createLine } from './line';
import { createLedger } from './oracles/ledger';
import { signedIn } from './oracles/moves';
import { mayHaveDroppedTombstones } from './oracles/restarts';

/** A phone that these people use, with its ledger and its line to the server. */
export const createDevice = async (run, name, emails) => {
  const phone = await run.world.phone();
  const ledger = createLedger(phone);
  const line = createLine(run, { name, phone, ledger });

  const device = {
    name,
    emails,
    phone,
    ledger,
    line,
    /** Who signed in last, or is the first to. */
    email: emails[0],
    /** What the snackbar's Undo does, while it shows one. */
    undo: null,

    /** `tell` tells the ledger what the kill may have cost. */
    restart: async (tell = () => {}) => {
      run.count('restarts');
      run.note(`${name} restarts`);
      phone.kill();
      phone.freeStorage();
      device.undo = null;
      await phone.open();
      if (line.call) {
        line.abandon();
      }
      tell();
      ledger.check();
      await line.begin(phone.foreground, {
        onStart: () => mayHaveDroppedTombstones(ledger),
      });
    },

    signOut: async () => {
      if (ledger.signedInId) {
        await phone.run(signOut());
        await line.task;
        ledger.signedInId = null;
      }
      if (line.call) {
        line.abandon();
      }
    },

    /** Leaves the first sync waiting on its first call. */
    signIn: async email => {
      await device.signOut();
      run.note(`${name} signs in as ${email}`);
      Object.assign(device, { email, undo: null });
      await line.begin(() => phone.signIn(email), {
        onStart: () => {
          signedIn(ledger, run.accountIds[email]);
          mayHaveDroppedTombstones(ledger);
        },
      });
    },
  };
  return device;
};
