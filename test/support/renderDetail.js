import { createStation } from './factories';
import { renderApp } from './renderApp';
import { press } from './userActions';

/** Renders the App and opens, through its pin, the detail of a station with `fields`. */
export async function renderDetail(fields, { otherStations = [], ...options } = {}) {
  const station = createStation(fields);
  const app = await renderApp({ stations: [station, ...otherStations], ...options });
  await press(new RegExp(`^${station.title.split(' ')[0]}`));
  await press('Details');
  return app;
}

export async function renderReportForm(options) {
  const app = await renderDetail({}, options);
  await press('Report issue');
  return app;
}
