// A loopback HTTP proxy between the app and the test emulators.
import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import pTimeout from 'p-timeout';
import { DEFAULT_TIMEOUTS } from '../../services/backend.js';
import { TEST_PORTS } from './testEnvironment.js';
import { expireTimersAfter } from './phone/clock.js';

export const COMMIT_URL_PATTERN = /:commit/;
export const UNCONFIRMED_MESSAGE = 'We couldn’t confirm the result. It’s safe to try again.';

const HOST = '127.0.0.1';
const EMULATOR_NAMES = ['auth', 'firestore', 'functions'];
// No other timer has this duration, and it outlasts a test.
const HUNG_TIMEOUT_MS = 654_321;
const INTERCEPT_TIMEOUT_MS = 30_000;

/** Reads request in full, so that it can be forwarded after the app has abandoned it. */
async function readExchange(request, response, port) {
  const { method, url, headers, socket } = request;
  const requestBody = await buffer(request);

  async function forwardRequest() {
    const upstreamRequest = http.request({ host: HOST, port, method, path: url, headers, agent: false });
    const [upstreamResponse] = await once(upstreamRequest.end(requestBody), 'response');
    return { upstreamResponse, body: await buffer(upstreamResponse) };
  }

  /** Forwards the request. Returns releaseResponse(), which sends the emulator's response to the app. */
  async function holdResponse() {
    const { upstreamResponse, body } = await forwardRequest();
    return () => response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers).end(body);
  }

  return {
    holdResponse,
    isClosed: () => socket.destroyed,
    refuseRequest: () => socket.destroy(),
    sendResponse: (status, body) => response.writeHead(status).end(body),
    /** Forwards a duplicate, whose response the app never receives. Returns its HTTP status. */
    repeatRequest: async () => (await forwardRequest()).upstreamResponse.statusCode,
    async dropResponse() {
      await forwardRequest();
      socket.destroy();
    },
    async deliverResponse() {
      const releaseResponse = await holdResponse();
      releaseResponse();
    },
  };
}

/** Returns a log entry. endedAt and responseBytes, which includes the headers, are set when the response ends. */
function trackRequest({ url, socket }, response) {
  const entry = { url, startedAt: Date.now(), endedAt: null, responseBytes: 0 };
  const initialBytes = socket.bytesWritten;
  response.once('close', () =>
    Object.assign(entry, { endedAt: Date.now(), responseBytes: socket.bytesWritten - initialBytes }),
  );
  return entry;
}

/** Pass the result's appOptions to renderApp. */
export async function startFaultProxy() {
  const timeouts = { ...DEFAULT_TIMEOUTS };
  const ports = {};
  const requestLog = [];
  const handlerPromises = [];
  let interceptor = null;
  let override = null;
  let isReachable = true;
  let latencyMs = 0;

  async function handleRequest(request, response, port) {
    const exchange = await readExchange(request, response, port);
    requestLog.push(trackRequest(request, response));
    if (latencyMs > 0) await sleep(latencyMs);
    if (!isReachable) return exchange.refuseRequest();
    if (override?.urlPattern.test(request.url)) return override.handleExchange(exchange);
    if (!interceptor?.urlPattern.test(request.url)) return exchange.deliverResponse();
    interceptor.onExchange(exchange);
    interceptor = null;
  }

  async function startServer(emulatorName) {
    const server = http.createServer((request, response) => {
      const handlerPromise = handleRequest(request, response, TEST_PORTS[emulatorName]);
      handlerPromises.push(handlerPromise.catch(() => response.destroy()));
    });
    await once(server.listen(0, HOST), 'listening');
    ports[emulatorName] = server.address().port;
    return server;
  }

  /**
   * Returns the next exchange that matches urlPattern, not yet forwarded. The optional sendRequest
   * causes the request, and must resolve without waiting for its response.
   */
  async function interceptRequest(urlPattern, sendRequest) {
    const exchangePromise = new Promise((resolve) => {
      interceptor = { urlPattern, onExchange: resolve };
    });
    await sendRequest?.();
    return pTimeout(exchangePromise, {
      milliseconds: INTERCEPT_TIMEOUT_MS,
      message: `No request matched urlPattern ${urlPattern} within ${INTERCEPT_TIMEOUT_MS} ms`,
    });
  }

  const servers = await Promise.all(EMULATOR_NAMES.map(startServer));

  return {
    appOptions: { serviceOptions: { ports, timeouts } },
    interceptRequest,
    /** Runs sendRequest, whose call times out as soon as it is intercepted. Returns the exchange and its `result`. */
    async hangRequest(urlPattern, sendRequest) {
      let requestPromise;
      Object.assign(timeouts, { requestMs: HUNG_TIMEOUT_MS, longRequestMs: HUNG_TIMEOUT_MS });
      const exchange = await expireTimersAfter(
        () =>
          interceptRequest(urlPattern, () => {
            requestPromise = sendRequest();
          }),
        HUNG_TIMEOUT_MS,
      );
      Object.assign(timeouts, DEFAULT_TIMEOUTS);
      return { ...exchange, result: await requestPromise };
    },
    async dropResponse(urlPattern, sendRequest) {
      const exchange = await interceptRequest(urlPattern, sendRequest);
      await exchange.dropResponse();
    },
    /** Passes every later exchange that matches urlPattern to handleExchange. */
    overrideRequests(urlPattern, handleExchange) {
      override = { urlPattern, handleExchange };
    },
    setReachable(value) {
      isReachable = value;
    },
    /** Delays each later request by delayMs. */
    setLatency(delayMs) {
      latencyMs = delayMs;
    },
    countRequests: (urlPattern) => requestLog.filter(({ url }) => urlPattern.test(url)).length,
    listRequests: () => [...requestLog],
    /** Resolves once the emulators have answered every forwarded request. */
    async closeServers() {
      servers.forEach((server) => server.close().closeAllConnections());
      await Promise.all(handlerPromises);
    },
  };
}
