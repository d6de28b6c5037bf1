import { AxiosError } from 'axios';

import { createDatabase } from './createDatabase';
import { checkRequest, checkResponse, matchRoute } from './openApi';
import { createError, ROUTE_HANDLERS } from './routes';

// Responses from something between the phone and the API. The request never reaches the API.
const PROXY_RESPONSES = {
  login_page: { status: 200, body: '<html><body>Campground Wi-Fi: sign in</body></html>' },
  rate_limited: createError(429, 'rate_limited'),
  unavailable: createError(503, 'database_unavailable'),
};

/** Errors inside the fake. The client would report them as network failures, so they go here. */
export const serverErrors = [];

const sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

function parseRequest({ method, url, params, headers, data }) {
  return {
    ...matchRoute(method, url),
    query: params,
    header: headers.toJSON(),
    body: data && JSON.parse(data),
  };
}

function settleResponse(config, { status, body }) {
  const response = { status, data: JSON.stringify(body) ?? '', headers: {}, config };
  if (config.validateStatus(status)) return response;
  throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

/** An in-memory API. Pass its `adapter` to createApi. */
export function createFakeServer(stations = []) {
  const database = createDatabase(stations);
  const requests = [];
  let faults = [];

  function takeFault(route) {
    const fault = faults.find((item) => item.count > 0 && (item.route ?? route) === route);
    if (fault) fault.count -= 1;
    return fault ?? {};
  }

  async function runRoute(request) {
    const response = await ROUTE_HANDLERS[request.route](database, request);
    checkResponse(request.route, response);
    return JSON.parse(JSON.stringify(response));
  }

  async function handleRequest(config) {
    const request = parseRequest(config);
    checkRequest(request);
    requests.push(request);

    const { kind, delayMs = 0 } = takeFault(request.route);
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (kind === 'unreachable') throw networkError;
    const response = PROXY_RESPONSES[kind] ?? (await runRoute(request));
    if (kind === 'lost_reply') throw networkError;

    // In axios, enforcing `timeout` is the adapter's job. A timeout of 0 means none.
    if (kind === 'timeout' || (config.timeout > 0 && delayMs > config.timeout)) {
      await sleep(config.timeout);
      throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
    }
    if (delayMs > 0) await sleep(delayMs);
    return settleResponse(config, response);
  }

  return {
    database,
    requests,
    adapter: (config) =>
      handleRequest(config).catch((error) => {
        if (!error.isAxiosError) serverErrors.push(error);
        throw error;
      }),

    /** Returns every request that the phone attempted on `route`, whether or not it arrived. */
    getRequests: (route) => requests.filter((request) => request.route === route),

    /**
     * Fails the next `count` requests to `route` (by default, all requests). `kind` is `unreachable`,
     * a key of PROXY_RESPONSES, or `lost_reply` or `timeout`, after which the request has had effect.
     */
    injectFault(kind, { route, count = Infinity } = {}) {
      faults.push({ kind, route, count });
    },
    /** The request has effect at once, and its reply arrives `delayMs` later. */
    delayReplies(delayMs, { route, count = Infinity } = {}) {
      faults.push({ delayMs, route, count });
    },
    clearFaults() {
      faults = [];
    },
  };
}
