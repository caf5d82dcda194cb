import { recordEntryReducers } from './recordEntryReducers';
import type { Reducers } from './reducer';
import { visitReducers } from './visitReducers';

export const clinicReducers: Reducers = { ...visitReducers, ...recordEntryReducers };
