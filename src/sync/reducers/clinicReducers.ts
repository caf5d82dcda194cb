import type { Reducers } from './reducer';

export const clinicReducers: Reducers = {};
