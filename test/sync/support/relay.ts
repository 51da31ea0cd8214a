import { Agent, request } from 'node:http';
import { text } from 'node:stream/consumers';
import axios, { AxiosError } from 'axios';
import { mapKeys } from 'es-toolkit';
import { LOOPBACK } from '../../../dev/standIns/mailbox';
import { listen } from '../../../server/listen';

export const ACCOUNT = 'GET /account';
export const PULL = 'GET /sync/pull';
export const PUSH = 'POST /sync/push';

/**
 * The network between devices and a test server: real HTTP on both sides, and
 * in the middle a handler that decides when, and whether, each call gets on.
 */
export const startRelay = async server => {
  const handlers = new Map();
  const agent = new Agent({ keepAlive: true });
  let opened = 0;

  const relay = async (incoming, sent, { answer, drop }) => {
    const [, line, target] = /^\/(\d+)(.*)$/.exec(incoming.url);
    const [path, query] = target.split('?');
    const { method } = incoming;
    // A test may change the body, so its length is counted anew.
    const headers = { ...incoming.headers };
    delete headers['content-length'];
    const call = {
      route: `${method} ${path}`,
      query: Object.fromEntries(new URLSearchParams(query)),
      authorization: headers.authorization,
      body: sent ? JSON.parse(sent) : undefined,
      bytes: Buffer.byteLength(sent),
      /** Lets the server act. Its reply waits in `call.reply`. */
      forward: async () => {
        // The test server's clock stands still, and no real call is instant.
        server.clock.advance(1);
        const response = await new Promise((resolve, reject) =>
          request(server.url + target, { method, headers, agent }, resolve)
            .on('error', reject)
            .end(JSON.stringify(call.body)),
        );
        const received = await text(response);
        call.bytes += Buffer.byteLength(received);
        call.reply = {
          status: response.statusCode,
          body: JSON.parse(received),
        };
      },
      answer: (reply = call.reply) =>
        answer(reply.status, JSON.stringify(reply.body)),
      drop,
      pass: async () => {
        if (!call.reply) {
          await call.forward();
        }
        call.answer();
      },
    };
    await (handlers.get(line) ?? call.drop)(call);
  };

  const http = await listen(
    (incoming, outgoing) => {
      const drop = () => outgoing.destroy();
      const answer = (status, body) =>
        outgoing
          .writeHead(status, { 'Content-Type': 'application/json' })
          .end(body);
      text(incoming)
        .then(sent => relay(incoming, sent, { answer, drop }))
        .catch(drop);
    },
    { host: LOOPBACK, port: 0 },
  );

  return {
    /** An address whose calls go to `onCall` until it is closed. */
    open: onCall => {
      const line = String(++opened);
      handlers.set(line, onCall);
      return { url: `${http.url}/${line}`, close: () => handlers.delete(line) };
    },
    /** An axios adapter, which spares the hop to the relay. It suits one call at a time. */
    adapter: config =>
      new Promise((resolve, reject) => {
        const fail = response =>
          reject(new AxiosError('', 'ERR_NETWORK', config, null, response));
        const drop = () => fail(undefined);
        const answer = (status, data) =>
          (status < 300 ? resolve : fail)({ status, data, config });
        const incoming = {
          url: axios.getUri(config).slice(http.url.length),
          method: config.method.toUpperCase(),
          headers: mapKeys(config.headers.toJSON(), (_, name) =>
            name.toLowerCase(),
          ),
        };
        if (config.signal) {
          config.signal.onabort = drop;
        }
        relay(incoming, config.data ?? '', { answer, drop }).catch(drop);
      }),
    close: async () => {
      agent.destroy();
      await http.close();
    },
  };
};

/** One device's traffic. Calls pass unless a test has asked for the next one. */
export const createNetwork = () => {
  const traps = [];
  const next = (route, handle) =>
    new Promise(resolve =>
      traps.push({
        route,
        spring: async call => {
          await handle(call);
          resolve(call);
        },
      }),
    );

  const network = {
    calls: [],
    callsTo: route => network.calls.filter(call => call.route === route),
    otherwise: call => call.pass(),
    onCall: call => {
      network.calls.push(call);
      const at = traps.findIndex(trap => trap.route === call.route);
      return at < 0
        ? network.otherwise(call)
        : traps.splice(at, 1)[0].spring(call);
    },
    letThrough: route => next(route, call => call.pass()),
    holdRequest: route => next(route, () => {}),
    holdReply: route => next(route, call => call.forward()),
    loseRequest: route => next(route, call => call.drop()),
    loseReply: route => next(route, call => call.forward().then(call.drop)),
    answerWith: (route, status, body = '') =>
      next(route, call => call.answer({ status, body })),
  };
  return network;
};
