import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { createSerialRunner } from '../helpers/promises';
import { createGuardedStorage } from './createGuardedStorage';
import { createRootReducer, IRREPLACEABLE_KEYS, STATION_CACHE_KEY } from './createRootReducer';
import { prepareApp } from './lifecycleThunks';

/**
 * Resolves to the store once its saved state is read. Thunks receive `services`, and the other
 * members of `context` below, as their third argument.
 */
export async function createAppStore(services) {
  const { storage } = services;
  const guardedStorage = createGuardedStorage(storage, {
    irreplaceableKeys: IRREPLACEABLE_KEYS,
    freeSpace: () => Promise.allSettled([storage.removeItem(STATION_CACHE_KEY)]),
  });

  const context = {
    ...services,
    // Sends, withdrawals and deletions reach the server one at a time, in order.
    runSerially: createSerialRunner(),
    latestRefreshByStationId: new Map(),
    isStorageReadable: guardedStorage.isReadable,
    /** Resolves to true once everything but the station cache is in storage. */
    async saveState() {
      await persistor.flush();
      return guardedStorage.retryWrites();
    },
  };

  const store = configureStore({
    reducer: createRootReducer({ storage, guardedStorage }),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks would walk the whole station cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistor = await new Promise((resolve) => {
    const createdPersistor = persistStore(store, null, () => resolve(createdPersistor));
  });
  store.dispatch(prepareApp());
  return store;
}
