import { getFakePlaces } from '../../../dev/fakePlaceSearch';
import { isInCoverage } from '../../../helpers/coverage';
import { DAY_MS } from '../../../helpers/dates';
import { getDistanceMeters, getDistanceMiles } from '../../../helpers/distance';
import {
  getConfirmationSummary,
  getPublicReports,
  getPublicStation,
  getServerDate,
} from './publicViews';

const MAX_STATION_COUNT = 1000;
const MAX_PROPOSED_DISTANCE_METERS = 2000;
const NO_CONTENT = { status: 204 };

const createSuccess = (body, status = 200) => ({ status, body });
export const createError = (status, code) => ({ status, body: { code, message: code } });

const findOwnRow = (rows, id, deviceId) =>
  rows.find((row) => row.id === id && row.deviceId === deviceId);

const listOwnRows = (rows, deviceId) => rows.filter((row) => row.deviceId === deviceId).reverse();

function searchStations(database, { radiusMiles, ...center }) {
  if (!isInCoverage(center)) return createError(422, 'outside_coverage');
  const stations = database.stations
    .filter((station) => getDistanceMiles(center, station) <= radiusMiles)
    .sort((first, second) => getDistanceMiles(center, first) - getDistanceMiles(center, second))
    .slice(0, MAX_STATION_COUNT);
  return createSuccess(stations.map((station) => getPublicStation(database, station)));
}

function isProposedTooFar(station, { proposedLat: lat = null, proposedLon: lon }) {
  return lat !== null && getDistanceMeters(station, { lat, lon }) > MAX_PROPOSED_DISTANCE_METERS;
}

function storeSubmission(database, kind, fields) {
  const rows = database[`${kind}s`];
  if (fields.seenOn > getServerDate(database, 1)) return createError(422, 'invalid_request');

  const storedRow = findOwnRow(rows, fields.id, fields.deviceId);
  if (storedRow) return createSuccess(storedRow, 201);

  const station = database.stations.find(({ id }) => id === fields.stationId);
  if (!station) return createError(404, 'station_not_found');
  if (isProposedTooFar(station, fields)) return createError(422, 'location_too_far');

  const isDuplicate = (row) =>
    ['deviceId', 'stationId', 'type'].every((name) => row[name] === fields[name]) &&
    database.getTime() - Date.parse(row.createdAt) < DAY_MS;
  if (rows.some((row) => row.id === fields.id || isDuplicate(row))) {
    return createError(409, `duplicate_${kind}`);
  }

  rows.push({ ...fields, createdAt: new Date(database.getTime()).toISOString() });
  return createSuccess(rows.at(-1), 201);
}

function deleteSubmission(rows, { path, header }) {
  const row = findOwnRow(rows, path.id, header['X-Device-Id']);
  if (!row) return createError(404, 'not_found');
  if (['resolved', 'rejected'].includes(row.state)) return createError(409, 'already_moderated');
  rows.splice(rows.indexOf(row), 1);
  return NO_CONTENT;
}

function deleteDevice(database, deviceId) {
  database.reports = database.reports.filter((row) => row.deviceId !== deviceId);
  database.confirmations = database.confirmations.filter((row) => row.deviceId !== deviceId);
  return NO_CONTENT;
}

/** Each handler takes the database and a request, and returns `{status, body}`. */
export const ROUTE_HANDLERS = {
  'GET /stations': (database, { query }) => searchStations(database, query),
  'GET /stations/{id}/reports': (database, { path }) =>
    createSuccess(getPublicReports(database, path.id)),
  'GET /stations/{id}/confirmations': (database, { path }) =>
    createSuccess(getConfirmationSummary(database, path.id)),
  'GET /overrides': ({ overrides }, { query }) =>
    createSuccess(overrides.filter(({ stationId }) => query.ids.split(',').includes(stationId))),
  'GET /places': (database, { query }) =>
    getFakePlaces(query.q).then(createSuccess, ({ code }) => createError(422, code)),
  'POST /reports': (database, { body }) =>
    storeSubmission(database, 'report', { ...body, state: 'submitted' }),
  'POST /confirmations': (database, { body }) => storeSubmission(database, 'confirmation', body),
  'DELETE /reports/{id}': ({ reports }, request) => deleteSubmission(reports, request),
  'DELETE /confirmations/{id}': ({ confirmations }, request) =>
    deleteSubmission(confirmations, request),
  'GET /devices/{deviceId}/reports': ({ reports }, { path }) =>
    createSuccess(listOwnRows(reports, path.deviceId)),
  'GET /devices/{deviceId}/confirmations': ({ confirmations }, { path }) =>
    createSuccess(listOwnRows(confirmations, path.deviceId)),
  'DELETE /devices/{deviceId}': (database, { path }) => deleteDevice(database, path.deviceId),
};
