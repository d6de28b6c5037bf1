import { combineReducers } from '@reduxjs/toolkit';
import { createMigrate, persistReducer } from 'redux-persist';

import { isArea, RADIUS_CHOICES_MILES } from '../helpers/area';
import { isStation } from '../helpers/station';
import { isSubmission } from '../helpers/submissions';
import { deviceSlice } from './deviceSlice';
import { searchSlice } from './searchSlice';
import { settingsSlice } from './settingsSlice';
import { stationCacheSlice } from './stationCacheSlice';
import { submissionsSlice } from './submissionsSlice';
import { toastSlice } from './toastSlice';
import { visitSlice } from './visitSlice';

const FORMAT_VERSION = 1;

const getStorageKey = (slice) => `persist:${slice.name}`;

export const STATION_CACHE_KEY = getStorageKey(stationCacheSlice);
export const IRREPLACEABLE_KEYS = [settingsSlice, submissionsSlice].map(getStorageKey);

/**
 * Stores `slice` under a key of its own, so that damage to one costs no other. `fields` maps each
 * persisted field to a function that returns its undamaged part, or undefined for the default.
 * With `isAtomic`, one damaged field resets them all.
 * `migrations` maps a format version to the function that upgrades the slice to it.
 */
function persistSlice(slice, { storage, fields, migrations = {}, isAtomic = false }) {
  const migrate = createMigrate(migrations);
  const config = {
    key: slice.name,
    version: FORMAT_VERSION,
    storage,
    whitelist: Object.keys(fields),
    // By default, a read slower than 5 s is abandoned and the stored value is overwritten.
    timeout: 0,
    migrate: async (storedState, version) => {
      const state = await migrate(storedState, version);
      const entries = Object.entries(fields).map(([name, read]) => [name, read(state?.[name])]);
      const keptEntries = entries.filter(([, value]) => value !== undefined);
      return isAtomic && keptEntries.length < entries.length ? {} : Object.fromEntries(keptEntries);
    },
  };
  return persistReducer(config, slice.reducer);
}

const keepIf = (isValid) => (value) => (isValid(value) ? value : undefined);
const keepOneOf = (choices) => keepIf((value) => choices.includes(value));
const keepItems = (isValid) => (value) =>
  Array.isArray(value) ? value.filter(isValid) : undefined;

const isObject = (value) => typeof value === 'object' && value !== null;
const isSavedArea = (area) => isArea(area) && typeof area.queriedAt === 'string';
const isPlace = (place) => typeof place?.name === 'string' && Number.isFinite(place.lat);

export function createRootReducer({ storage, guardedStorage }) {
  return combineReducers({
    device: deviceSlice.reducer,
    toast: toastSlice.reducer,
    settings: persistSlice(settingsSlice, {
      storage: guardedStorage,
      fields: {
        units: keepOneOf(['auto', 'miles', 'km']),
        radiusMiles: keepOneOf(RADIUS_CHOICES_MILES),
        deviceId: keepIf((value) => typeof value === 'string'),
        onboarded: keepOneOf([true, false]),
      },
    }),
    submissions: persistSlice(submissionsSlice, {
      storage: guardedStorage,
      fields: { items: keepItems(isSubmission) },
    }),
    search: persistSlice(searchSlice, {
      storage: guardedStorage,
      fields: {
        area: keepIf(isArea),
        filters: keepIf(isObject),
        sortOrder: keepOneOf(['distance', 'reliability']),
        recentPlaces: keepItems(isPlace),
      },
    }),
    stationCache: persistSlice(stationCacheSlice, {
      storage,
      // A saved area without its stations would read as an area that has none.
      isAtomic: true,
      fields: {
        areas: keepItems(isSavedArea),
        stations: keepIf((value) => isObject(value) && Object.values(value).every(isStation)),
      },
    }),
    visit: persistSlice(visitSlice, {
      storage: guardedStorage,
      fields: { started: keepIf((visit) => typeof visit?.station?.id === 'string') },
    }),
  });
}
