import { connect } from 'node:net';
import { DEFAULT_TIMEOUTS } from '../../server/services/timeouts';
import { serverForEachTest } from '../standIns/server';

const CHUNK = `8000\r\n${' '.repeat(0x8000)}\r\n`;

const server = serverForEachTest('postgres', {
  timeouts: { ...DEFAULT_TIMEOUTS, unreadBodyMs: 300 },
});

/** Sends chunks until the server hangs up, and returns all that it said. */
const postEndlessly = async (path, token) => {
  const { hostname, host, port } = new URL(server.url);
  const socket = connect(Number(port), hostname);
  const head = [
    `POST ${path} HTTP/1.1`,
    `Host: ${host}`,
    `Authorization: Bearer ${token}`,
    'Content-Type: application/json',
    'Transfer-Encoding: chunked',
  ];
  socket.write(`${head.join('\r\n')}\r\n\r\n`);
  const sending = setInterval(() => socket.write(CHUNK), 1);
  const received = [];
  // Being cut off in mid-write is the expected end.
  socket.on('data', bytes => received.push(bytes)).on('error', () => {});
  await new Promise(resolve => socket.on('close', resolve));
  clearInterval(sending);
  return Buffer.concat(received).toString();
};

it.each([
  ['/auth/signin', 4096],
  ['/sync/push', 1_048_576],
])(
  'answers an endless body to %s with 413, and hangs up',
  async (path, limit) => {
    const { token } = await server.subscriber();
    const reply = await postEndlessly(path, token);
    expect(reply).toMatch(/^HTTP\/1.1 413 /);
    expect(reply).toContain(`The body is larger than ${limit} bytes.`);
  },
);

it.each([
  ['/sync/push', 401],
  ['/nowhere', 404],
])(
  'hangs up on an endless body to %s that it refused unread',
  async (path, status) => {
    expect(await postEndlessly(path, 'made-up')).toContain(
      `HTTP/1.1 ${status} `,
    );
  },
);
