import { createSlice } from '@reduxjs/toolkit';

import { mergeSubmissions } from '../helpers/submissions';
import { allDataDeleted } from './actions';

const initialState = { items: [] };

const findItem = (state, id) => state.items.find((item) => item.id === id);

/** This device's reports and confirmations, oldest first, which is the order of sending. */
export const submissionsSlice = createSlice({
  name: 'submissions',
  initialState,
  reducers: {
    submissionAdded(state, { payload: submission }) {
      state.items.push(submission);
    },
    submissionChanged(state, { payload: changes }) {
      const item = findItem(state, changes.id);
      if (item) Object.assign(item, changes);
    },
    submissionRemoved(state, { payload: id }) {
      state.items = state.items.filter((item) => item.id !== id);
    },
    submissionsReceived(state, { payload: serverSubmissions }) {
      state.items = mergeSubmissions(state.items, serverSubmissions);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(allDataDeleted, () => initialState);
  },
});

export const { submissionAdded, submissionChanged, submissionRemoved, submissionsReceived } =
  submissionsSlice.actions;
