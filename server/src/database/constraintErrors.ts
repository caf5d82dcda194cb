import { DatabaseError, UniqueConstraintError } from 'sequelize';

import { ApiError, ConflictError, ValidationError } from '../domain/errors';

const NUMERIC_VALUE_OUT_OF_RANGE = '22003';

/** Returns the refusal that `error` stands for, or null when it is a server fault. */
export function toApiError(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error;

  if (error instanceof UniqueConstraintError) {
    const fields = Object.keys(error.fields);
    return new ConflictError(
      'duplicate_value',
      `a record with the same ${fields.join(', ')} exists`,
      { fields },
    );
  }
  if (
    error instanceof DatabaseError &&
    'code' in error.parent &&
    error.parent.code === NUMERIC_VALUE_OUT_OF_RANGE
  ) {
    return new ValidationError(
      'value_out_of_range',
      'a resulting amount or qty exceeds its column range',
    );
  }
  return null;
}
