import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';

/** The app's own timeout: past it, nobody is waiting for the reply. */
const DRAIN_MS = 15_000;
const IDLE_SWEEP_MS = 50;

export interface Listening {
  url: string;
  /** Takes no new calls, and lets those under way finish. */
  close(): Promise<void>;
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
    close: async () => {
      const sweep = setInterval(
        () => server.closeIdleConnections(),
        IDLE_SWEEP_MS,
      );
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await new Promise(resolve => server.close(resolve));
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
};
