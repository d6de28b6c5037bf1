import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { FILTERS } from '../helpers/results';
import { allDataDeleted, cacheCleared } from './actions';

const MAX_RECENT_PLACE_COUNT = 5;

const initialState = {
  area: null,
  // The area that the map should move to. "Search this area" leaves it unchanged.
  cameraArea: null,
  // idle, loading, loaded, offline, busy or outside_coverage
  status: 'idle',
  // Only the reply to the latest request may change the results.
  requestNumber: 0,
  filters: Object.fromEntries(FILTERS.map(({ name }) => [name, false])),
  sortOrder: 'distance',
  recentPlaces: [],
};

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    areaChosen(state, { payload: { area, movesMap } }) {
      state.area = area;
      if (movesMap) state.cameraArea = area;
    },
    searchStarted(state) {
      state.status = 'loading';
      state.requestNumber += 1;
    },
    searchEnded(state, { payload: status }) {
      state.status = status;
    },
    filterToggled(state, { payload: name }) {
      state.filters[name] = !state.filters[name];
    },
    filtersCleared(state) {
      state.filters = initialState.filters;
    },
    sortOrderChanged(state, { payload: sortOrder }) {
      state.sortOrder = sortOrder;
    },
    placeChosen(state, { payload: place }) {
      const otherPlaces = state.recentPlaces.filter(({ id }) => id !== place.id);
      state.recentPlaces = [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(allDataDeleted, ({ requestNumber }) => ({ ...initialState, requestNumber }))
      .addMatcher(isAnyOf(allDataDeleted, cacheCleared), (state) => {
        state.status = 'idle';
        state.requestNumber += 1;
      });
  },
});

export const {
  areaChosen,
  searchStarted,
  searchEnded,
  filterToggled,
  filtersCleared,
  sortOrderChanged,
  placeChosen,
} = searchSlice.actions;
