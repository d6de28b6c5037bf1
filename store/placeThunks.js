import { getFailureStatus } from '../api/errors';

/** Resolves to `{status, places}`, where `status` is a search status. */
export function fetchPlaces(query) {
  return async (dispatch, getState, { api }) => {
    try {
      return { status: 'loaded', places: await api.getPlaces(query) };
    } catch (error) {
      return { status: getFailureStatus(error), places: [] };
    }
  };
}
