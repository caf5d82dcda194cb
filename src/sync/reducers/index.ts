import type { MutationType, PayloadOf } from '@domain/mutations';

import { bookingReducers } from './bookingReducers';
import { cashReducers } from './cashReducers';
import { clinicReducers } from './clinicReducers';
import { customerReducers } from './customerReducers';
import type { RecordChange, ReducerContext, Reducers, RecordView } from './reducer';
import { saleReducers } from './saleReducers';

export const reducers: Reducers = {
  ...bookingReducers,
  ...cashReducers,
  ...clinicReducers,
  ...customerReducers,
  ...saleReducers,
};

export function reduceMutation<Type extends MutationType>(
  view: RecordView,
  mutation: { type: Type; payload: PayloadOf<Type> } & ReducerContext,
): RecordChange[] {
  return reducers[mutation.type]?.(view, mutation.payload, mutation) ?? [];
}
