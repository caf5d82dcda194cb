import type { MutationType, PayloadOf } from '@domain/mutations';

import { bookingReducers } from './bookingReducers';
import { cashReducers } from './cashReducers';
import { customerReducers } from './customerReducers';
import { recordEntryReducers } from './recordEntryReducers';
import type { RecordChange, ReducerContext, Reducers, RecordView } from './reducer';
import { saleReducers } from './saleReducers';
import { visitReducers } from './visitReducers';

export const reducers: Reducers = {
  ...bookingReducers,
  ...cashReducers,
  ...customerReducers,
  ...recordEntryReducers,
  ...saleReducers,
  ...visitReducers,
};

export function reduceMutation<Type extends MutationType>(
  view: RecordView,
  mutation: { type: Type; payload: PayloadOf<Type> } & ReducerContext,
): RecordChange[] {
  return reducers[mutation.type](view, mutation.payload, mutation);
}
