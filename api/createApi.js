import { create as createAxios } from 'axios';

import { isStation } from '../helpers/station';
import { ApiError, toApiError } from './errors';

/** @typedef {import('./schema').components['schemas']} Schemas */

const REQUEST_TIMEOUT_MS = 15_000;

const hasList = ({ data }) => Array.isArray(data);
const hasStations = ({ data }) => Array.isArray(data) && data.every(isStation);
const hasSummary = ({ data }) => Number.isInteger(data?.confirmationCount);
const isCreated = ({ status, data }) => status === 201 && typeof data?.id === 'string';
const isDeleted = ({ status }) => status === 204;

/** Returns one function per route. Each rejects only with an ApiError. */
export function createApi({ baseUrl, adapter }) {
  const client = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter });

  async function readBody(request, isExpectedResponse) {
    const response = await request.catch((error) => Promise.reject(toApiError(error)));
    if (!isExpectedResponse(response)) throw new ApiError('intercepted');
    return response.data;
  }

  const getStationPath = (stationId) => `/stations/${encodeURIComponent(stationId)}`;
  const deleteOwned = (path, deviceId) =>
    readBody(client.delete(path, { headers: { 'X-Device-Id': deviceId } }), isDeleted);

  return {
    /** @returns {Promise<Schemas['Station'][]>} */
    getStations: ({ lat, lon, radiusMiles }) =>
      readBody(client.get('/stations', { params: { lat, lon, radiusMiles } }), hasStations),

    /** @returns {Promise<Schemas['PublicReport'][]>} */
    getStationReports: (stationId) =>
      readBody(client.get(`${getStationPath(stationId)}/reports`), hasList),

    /** @returns {Promise<Schemas['ConfirmationSummary']>} */
    getStationConfirmations: (stationId) =>
      readBody(client.get(`${getStationPath(stationId)}/confirmations`), hasSummary),

    /** @returns {Promise<Schemas['StationStatusOverride'][]>} */
    getOverrides: (stationIds) =>
      readBody(client.get('/overrides', { params: { ids: stationIds.join(',') } }), hasList),

    /** @returns {Promise<Schemas['Place'][]>} */
    getPlaces: (query) => readBody(client.get('/places', { params: { q: query } }), hasList),

    /**
     * @param {Schemas['ReportCreate']} report
     * @returns {Promise<Schemas['Report']>}
     */
    createReport: ({ id, stationId, deviceId, type, note, seenOn, proposedLat, proposedLon }) => {
      const body = { id, stationId, deviceId, type, note, seenOn, proposedLat, proposedLon };
      return readBody(client.post('/reports', body), isCreated);
    },

    /**
     * @param {Schemas['ConfirmationCreate']} confirmation
     * @returns {Promise<Schemas['Confirmation']>}
     */
    createConfirmation: ({ id, stationId, deviceId, seenOn }) =>
      readBody(client.post('/confirmations', { id, stationId, deviceId, seenOn }), isCreated),

    deleteReport: ({ id, deviceId }) => deleteOwned(`/reports/${id}`, deviceId),

    deleteConfirmation: ({ id, deviceId }) => deleteOwned(`/confirmations/${id}`, deviceId),

    /** @returns {Promise<Schemas['Report'][]>} */
    getDeviceReports: (deviceId) => readBody(client.get(`/devices/${deviceId}/reports`), hasList),

    /** @returns {Promise<Schemas['Confirmation'][]>} */
    getDeviceConfirmations: (deviceId) =>
      readBody(client.get(`/devices/${deviceId}/confirmations`), hasList),

    deleteDevice: (deviceId) => readBody(client.delete(`/devices/${deviceId}`), isDeleted),
  };
}
