import type { Reducers } from './reducer';

export const cashReducers: Reducers = {};
