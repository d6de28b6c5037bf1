import { createSlice } from '@reduxjs/toolkit';

import { allDataDeleted } from './actions';

const initialState = { units: 'auto', radiusMiles: 25, deviceId: null, onboarded: false };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) => {
    builder.addCase(allDataDeleted, (state, { payload: deviceId }) => ({
      ...initialState,
      deviceId,
      onboarded: true,
    }));
  },
});

export const { settingsChanged } = settingsSlice.actions;
