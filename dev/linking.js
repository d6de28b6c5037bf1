/** Records each request instead of leaving the page. */
export function createLinking(scenario) {
  const requests = [];
  const listeners = new Set();

  async function recordRequest(request) {
    if (scenario.links === 'error') throw new Error(`No app handles this ${request.type} request.`);
    requests.push(request);
    listeners.forEach((listener) => listener(request));
  }

  return {
    openUrl: (url) => recordRequest({ type: 'url', url }),
    openSettings: () => recordRequest({ type: 'settings' }),
    share: ({ title, message }) => recordRequest({ type: 'share', title, message }),

    requests,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
