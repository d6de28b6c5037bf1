import { getFailureStatus } from '../api/errors';
import { allDataDeleted } from './actions';

/**
 * Deletes on the server first: the deviceId is the only way to delete its reports, so it is kept
 * until that succeeds. Resolves to `deleted`, `offline`, `busy`, `storage_unreadable` or
 * `storage_failed`.
 */
export function deleteAllData() {
  return (dispatch, getState, { api, createId, isStorageReadable, runSerially, saveState }) =>
    runSerially(async () => {
      if (!isStorageReadable()) return 'storage_unreadable';
      const { device, settings } = getState();
      if (device.isOnline === false) return 'offline';
      try {
        await api.deleteDevice(settings.deviceId);
      } catch (error) {
        return getFailureStatus(error);
      }
      dispatch(allDataDeleted(createId()));
      return (await saveState()) ? 'deleted' : 'storage_failed';
    });
}
