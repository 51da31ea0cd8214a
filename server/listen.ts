import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { DEFAULT_TIMEOUTS } from './services/timeouts';

const IDLE_SWEEP_MS = 50;

interface Listening {
  url: string;
  /** Takes no new calls, and gives those under way `drainMs` to finish. */
  close(drainMs?: number): Promise<void>;
}

export const listen = async (
  app: RequestListener,
  { host, port }: { host: string; port: number },
): Promise<Listening> => {
  const server = createServer(
    // Idle connections outlast a proxy's usual 60 s, so the proxy closes first.
    { requestTimeout: 30_000, keepAliveTimeout: 65_000 },
    app,
  );
  await once(server.listen(port, host), 'listening');
  const bound = server.address() as AddressInfo;

  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${bound.port}`,
    close: async (drainMs = DEFAULT_TIMEOUTS.shutdownMs) => {
      const sweep = setInterval(
        () => server.closeIdleConnections(),
        IDLE_SWEEP_MS,
      );
      const deadline = setTimeout(() => server.closeAllConnections(), drainMs);
      await new Promise(resolve => server.close(resolve));
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
};
