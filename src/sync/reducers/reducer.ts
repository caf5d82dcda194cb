import type { MutationType, PayloadOf } from '@domain/mutations';
import type { RecordOf, RecordType } from '@domain/records';

import type { IndexField } from '../RecordTable';

export interface RecordView {
  get<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | undefined;
  list<Type extends RecordType>(type: Type): readonly RecordOf<Type>[];
  listBy<Type extends RecordType>(
    type: Type,
    field: IndexField<RecordOf<Type>>,
    value: string,
  ): readonly RecordOf<Type>[];
}

export interface RecordChange {
  type: RecordType;
  id: string;
  /** Null removes the record. */
  data: RecordOf<RecordType> | null;
}

export interface ReducerContext {
  createdAt: string;
  offlineCreated: boolean;
  staffId: string;
  deviceId: string;
}

/**
 * Predicts the server's effect of a mutation. It runs again after each pull until the mutation is
 * confirmed, so it must be deterministic, and return nothing once the record it creates exists.
 */
export type Reducer<Payload> = (
  view: RecordView,
  payload: Payload,
  context: ReducerContext,
) => RecordChange[];

export type Reducers = { [Type in MutationType]: Reducer<PayloadOf<Type>> };

export function upsertRecord<Type extends RecordType>(
  type: Type,
  data: RecordOf<Type>,
): RecordChange {
  return { type, id: data.id, data };
}

export function removeRecord(type: RecordType, id: string): RecordChange {
  return { type, id, data: null };
}
