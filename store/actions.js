import { createAction } from '@reduxjs/toolkit';

// Actions that several slices handle.

/** Payload: the new deviceId. */
export const allDataDeleted = createAction('allDataDeleted');

export const cacheCleared = createAction('cacheCleared');
