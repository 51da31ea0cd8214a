import { once } from 'node:events';
import { request } from 'node:http';
import { createProxyServer } from 'http-proxy-3';
import { deployServer } from '../../dev/api/builtServer';
import { LOOPBACK } from '../../dev/standIns/mailbox';
import { listen } from '../../server/listen';
import { tally, times } from './support';

/** macOS has one IPv4 loopback address, and a container may have no IPv6. */
const OTHER_LOOPBACK = process.platform === 'darwin' ? '::1' : '127.0.0.2';

let deployment;
beforeAll(async () => {
  deployment = await deployServer();
});
afterAll(() => deployment?.remove());

/** Asks for `count` codes from `host`, through a proxy, and counts statuses. */
const askThroughProxy = async (target, host, count) => {
  const proxy = createProxyServer({ target, xfwd: true });
  const { url, close } = await listen((call, reply) => proxy.web(call, reply), {
    host,
    port: 0,
  });
  const ask = async index => {
    const call = request(`${url}/auth/signin`, {
      method: 'POST',
      localAddress: host,
      headers: {
        'Content-Type': 'application/json',
        'X-Forwarded-For': `192.0.2.${index}`,
      },
    }).end(JSON.stringify({ email: `user${index}@example.com` }));
    const [response] = await once(call, 'response');
    return response.resume().statusCode;
  };
  return tally(await Promise.all(times(count, ask)).finally(close));
};

it('by default gives each caller of a loopback proxy 30 codes, whatever address it claims', async () => {
  const { url } = await deployment.start();
  expect(await askThroughProxy(url, OTHER_LOOPBACK, 31)).toEqual({
    200: 30,
    429: 1,
  });
  expect(await askThroughProxy(url, LOOPBACK, 1)).toEqual({ 200: 1 });
});

it('does not listen beyond loopback until it is told how many proxies there are', async () => {
  await expect(deployment.start({ HOST: '0.0.0.0' })).rejects.toThrow(
    /^Exit 1: TRUST_PROXY is missing\. Set it to the number of proxies .*\n$/,
  );
});
