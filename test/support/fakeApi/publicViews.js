import { DAY_MS } from '../../../helpers/dates';

const REPORT_WINDOW_DAYS = 180;
const CONFIRMATION_WINDOW_DAYS = 90;
const CONTRADICTING_TYPES = ['closed', 'not_a_dump_station'];

export function getServerDate(database, dayOffset) {
  return new Date(database.getTime() + dayOffset * DAY_MS).toISOString().slice(0, 10);
}

function getSubmittedReports(database, stationId) {
  return database.reports.filter(
    (report) => report.stationId === stationId && report.state === 'submitted',
  );
}

export function getPublicReports(database, stationId) {
  const reports = getSubmittedReports(database, stationId)
    .filter(({ seenOn }) => seenOn >= getServerDate(database, -REPORT_WINDOW_DAYS))
    .reverse()
    .sort((first, second) => second.seenOn.localeCompare(first.seenOn));
  const deviceIds = [...new Set(reports.map(({ deviceId }) => deviceId))];
  return reports.map(({ type, seenOn, createdAt, deviceId }) => ({
    type,
    seenOn,
    createdAt,
    reporterIndex: deviceIds.indexOf(deviceId),
  }));
}

export function getConfirmationSummary(database, stationId) {
  const contradictions = getSubmittedReports(database, stationId).filter(({ type }) =>
    CONTRADICTING_TYPES.includes(type),
  );
  const confirmations = database.confirmations
    .filter((confirmation) => confirmation.stationId === stationId)
    .filter(({ seenOn }) => contradictions.every((report) => report.seenOn < seenOn));
  const dates = confirmations.map(({ seenOn }) => seenOn).sort();
  const recentDeviceIds = confirmations
    .filter(({ seenOn }) => seenOn >= getServerDate(database, -CONFIRMATION_WINDOW_DAYS))
    .map(({ deviceId }) => deviceId);
  return { confirmedOn: dates.at(-1) ?? null, confirmationCount: new Set(recentDeviceIds).size };
}

export function getPublicStation(database, station) {
  return {
    ...station,
    ...getConfirmationSummary(database, station.id),
    reports: getPublicReports(database, station.id),
    statusOverride: database.overrides.find(({ stationId }) => stationId === station.id) ?? null,
  };
}
