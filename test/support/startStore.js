import './testHooks';

import { createArea } from '../../helpers/area';
import { createAppStore } from '../../store/createAppStore';
import { handleConnectivityChange } from '../../store/lifecycleThunks';
import { searchArea } from '../../store/searchThunks';
import { selectResults, selectSubmissions } from '../../store/selectors';
import { submitReport } from '../../store/submissionThunks';
import { createPhone } from './createPhone';
import { createStation } from './factories';

// redux-persist stages one field per timer tick, so a write needs a few milliseconds.
const SETTLE_MS = 20;

export const RAPID_CITY = { lat: 44.08, lon: -103.23 };
export const QUARTZSITE = { lat: 33.664, lon: -114.23 };

export function advanceTime(durationMs = SETTLE_MS) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the real store on a new fake phone (see createPhone), with no screens. */
export async function startStore(phoneOptions) {
  const phone = createPhone(phoneOptions);
  let store;

  const app = {
    phone,
    server: phone.server,
    database: phone.server.database,
    getState: () => store.getState(),
    select: (selector) => selector(store.getState()),
    getResultIds: () => app.select(selectResults).map(({ station }) => station.id),
    getSubmissions: () => app.select(selectSubmissions),

    /** Dispatches `action` and lets it run. Resolves to its result, or undefined if it is waiting. */
    async run(action) {
      let result;
      Promise.resolve(store.dispatch(action)).then((value) => {
        result = value;
      });
      await advanceTime();
      return result;
    },

    searchAround: (center = RAPID_CITY, radiusMiles = 25) =>
      app.run(searchArea(createArea({ center, radiusMiles, origin: 'map' }))),

    sendReport: (fields, station = createStation()) =>
      app.run(submitReport(station, { type: 'closed', note: '', seenOn: '2026-06-15', ...fields })),

    async setOnline(isOnline) {
      phone.setOnline(isOnline);
      await advanceTime();
    },

    /** Kills the app without warning, and starts it again. */
    async restart() {
      const services = phone.startProcess();
      const newStore = await createAppStore(services);
      store = newStore;
      services.network.subscribe((value) => newStore.dispatch(handleConnectivityChange(value)));
      await advanceTime();
    },
  };

  await app.restart();
  return app;
}
