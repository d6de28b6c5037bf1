import { createSlice } from '@reduxjs/toolkit';

import { DAY_MS, MINUTE_MS } from '../helpers/dates';
import { allDataDeleted } from './actions';
import { submissionAdded } from './submissionsSlice';

const MIN_VISIT_DURATION_MS = 10 * MINUTE_MS;

// Each visit is `{station, startedAt}`. Only `started` is persisted, so the question is asked once.
const initialState = { started: null, due: null };

export const visitSlice = createSlice({
  name: 'visit',
  initialState,
  reducers: {
    visitStarted: (state, { payload: visit }) => ({ started: visit, due: null }),
    visitCancelled: () => initialState,
    visitQuestionClosed(state) {
      state.due = null;
    },
    travelerReturned({ started }, { payload: now }) {
      const elapsedMs = started ? now - started.startedAt : 0;
      const hasMinDuration = elapsedMs >= MIN_VISIT_DURATION_MS;
      return {
        started: hasMinDuration ? null : started,
        due: hasMinDuration && elapsedMs <= DAY_MS ? started : null,
      };
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(allDataDeleted, () => initialState)
      .addCase(submissionAdded, (state, { payload: submission }) => {
        if (state.started?.station.id === submission.stationId) state.started = null;
      });
  },
});

export const { visitStarted, visitCancelled, visitQuestionClosed, travelerReturned } =
  visitSlice.actions;
