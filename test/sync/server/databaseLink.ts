import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { LOOPBACK } from '../../../dev/standIns/mailbox';

/**
 * A relay in front of the test's database. Cutting it is a restart as a server
 * process sees one, without touching a PostgreSQL that others may be using.
 */
export const startDatabaseLink = async databaseUrl => {
  const { hostname, port } = new URL(databaseUrl);
  /** From the server's end of each connection to the database's. */
  const sockets = new Map();
  let up = true;
  const relay = createServer({ noDelay: true, allowHalfOpen: true }, near => {
    if (!up) {
      near.resetAndDestroy();
      return;
    }
    const far = connect({
      host: hostname,
      port: Number(port || 5432),
      noDelay: true,
    });
    const drop = () => {
      sockets.delete(near);
      near.destroy();
      far.destroy();
    };
    sockets.set(near, far);
    near.on('error', drop).on('close', drop);
    far.on('error', drop);
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, LOOPBACK), 'listening');
  const host = `${LOOPBACK}:${relay.address().port}`;

  const cut = () => {
    up = false;
    sockets.forEach((_far, near) => near.destroy());
  };
  return {
    url: Object.assign(new URL(databaseUrl), { host }).href,
    cut,
    /** Open connections neither answer nor close again. New ones work. */
    silence: () =>
      sockets.forEach((far, near) => {
        near.unpipe(far).resume();
        far.destroy();
      }),
    mend: () => {
      up = true;
    },
    close: () => {
      cut();
      relay.close();
    },
  };
};
