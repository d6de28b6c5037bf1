import { createSlice } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  // The message outlives `isVisible`, so that the toast keeps its text while it fades out.
  initialState: { message: '', isVisible: false, showCount: 0 },
  reducers: {
    toastShown: (state, { payload: message }) => ({
      message,
      isVisible: true,
      showCount: state.showCount + 1,
    }),
    toastHidden(state) {
      state.isVisible = false;
    },
  },
});

export const { toastShown, toastHidden } = toastSlice.actions;
