import type { Reducers } from './reducer';

export const bookingReducers: Reducers = {};
