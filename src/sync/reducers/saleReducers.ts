import type { Reducers } from './reducer';

export const saleReducers: Reducers = {};
