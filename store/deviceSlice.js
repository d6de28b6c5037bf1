import { createSlice } from '@reduxjs/toolkit';

import { areaChosen } from './searchSlice';

/** What the phone reports about itself. None of it is persisted. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: () => ({
    now: Date.now(),
    regionCode: null,
    isMotionReduced: false,
    // Null until the first connectivity event.
    isOnline: null,
    // undetermined, granted, denied or blocked
    permission: 'undetermined',
    // idle, locating, services_off or timed_out
    locationStatus: 'idle',
    position: null,
  }),
  reducers: {
    deviceChanged: (state, { payload }) => ({ ...state, ...payload }),
    permissionChanged(state, { payload: permission }) {
      state.permission = permission;
      if (permission !== 'granted') {
        state.position = null;
        state.locationStatus = 'idle';
      }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(areaChosen, (state) => {
      state.locationStatus = 'idle';
    });
  },
});

export const { deviceChanged, permissionChanged } = deviceSlice.actions;
