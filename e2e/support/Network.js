const OFFLINE_KEY = 'e2e:offline';

/**
 * A device's connection to the API. The page's own files always load, as a phone's bundle does,
 * which is why this does not use Playwright's offline mode.
 *
 * An endpoint is a method and a path, such as `GET /stations`.
 */
export class Network {
  #isOffline = false;
  #handlerByEndpoint = new Map();
  #requests = [];

  static async attach(page, apiUrl) {
    const network = new Network(page);
    await page.route(`${apiUrl}/**`, (route) => network.#handleRoute(route));
    await page.addInitScript((key) => {
      Object.defineProperty(navigator, 'onLine', { get: () => sessionStorage[key] !== 'true' });
    }, OFFLINE_KEY);
    return network;
  }

  constructor(page) {
    this.page = page;
  }

  disconnect() {
    return this.#setOffline(true);
  }

  reconnect() {
    return this.#setOffline(false);
  }

  /** Leaves requests unanswered. */
  stall(endpoint) {
    this.#handlerByEndpoint.set(endpoint, () => {});
  }

  /** Answers in the server's place, with one of the API's errors. */
  respondWithError(endpoint, status, code) {
    const json = { code, message: code };
    this.#handlerByEndpoint.set(endpoint, (route) => route.fulfill({ status, json }));
  }

  /** Delivers requests to the server, and drops the responses. */
  dropResponses(endpoint) {
    this.#handlerByEndpoint.set(endpoint, async (route) => {
      await route.fetch();
      await route.abort('connectionreset');
    });
  }

  restore(endpoint) {
    this.#handlerByEndpoint.delete(endpoint);
  }

  listEndpoints() {
    return this.#requests.map(({ endpoint }) => endpoint);
  }

  /** Returns the query parameters of each request that the app has made to `endpoint`. */
  listQueries(endpoint) {
    return this.#requests.filter((item) => item.endpoint === endpoint).map(({ query }) => query);
  }

  #handleRoute(route) {
    const { pathname, searchParams } = new URL(route.request().url());
    const endpoint = `${route.request().method()} ${pathname}`;
    this.#requests.push({ endpoint, query: Object.fromEntries(searchParams) });
    if (this.#isOffline) return route.abort('internetdisconnected');
    const handleRequest = this.#handlerByEndpoint.get(endpoint);
    return handleRequest ? handleRequest(route) : route.continue();
  }

  async #setOffline(isOffline) {
    this.#isOffline = isOffline;
    await this.page.evaluate(
      ([key, value]) => {
        sessionStorage[key] = value;
        window.dispatchEvent(new Event(value ? 'offline' : 'online'));
      },
      [OFFLINE_KEY, isOffline],
    );
  }
}
