import { createSlice, isAnyOf, original } from '@reduxjs/toolkit';

import { addArea, EMPTY_CACHE, markAreaUsed, updateStation } from '../helpers/stationCache';
import { allDataDeleted, cacheCleared } from './actions';
import { areaChosen } from './searchSlice';

// The helpers take the plain state: they memoize by object identity, which a draft would defeat.
export const stationCacheSlice = createSlice({
  name: 'stationCache',
  initialState: EMPTY_CACHE,
  reducers: {
    areaLoaded: (state, { payload: { area, stations } }) =>
      addArea(original(state), area, stations),
    stationRefreshed: (state, { payload: { stationId, changes } }) =>
      updateStation(original(state), stationId, changes),
  },
  extraReducers: (builder) => {
    builder
      .addCase(areaChosen, (state, { payload }) => markAreaUsed(original(state), payload.area))
      .addMatcher(isAnyOf(allDataDeleted, cacheCleared), () => EMPTY_CACHE);
  },
});

export const { areaLoaded, stationRefreshed } = stationCacheSlice.actions;
