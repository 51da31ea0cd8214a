import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { LOOPBACK } from '../../../dev/standIns/mailbox';

/**
 * A relay in front of the test's database. Cutting it is a restart as a server
 * process sees one, without touching a PostgreSQL that others may be using.
 */
export const startDatabaseLink = async databaseUrl => {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let up = true;
  const relay = createServer({ noDelay: true }, near => {
    if (!up) {
      near.resetAndDestroy();
      return;
    }
    const far = connect({
      host: hostname,
      port: Number(port || 5432),
      noDelay: true,
    });
    sockets.add(near);
    pipeline(near, far, near, () => sockets.delete(near));
  });
  await once(relay.listen(0, LOOPBACK), 'listening');
  const host = `${LOOPBACK}:${relay.address().port}`;

  const cut = () => {
    up = false;
    sockets.forEach(socket => socket.destroy());
  };
  return {
    url: Object.assign(new URL(databaseUrl), { host }).href,
    cut,
    mend: () => {
      up = true;
    },
    close: () => {
      cut();
      relay.close();
    },
  };
};
