import type { Reducers } from './reducer';

export const customerReducers: Reducers = {};
