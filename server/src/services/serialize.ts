import { recordSchemas, type RecordOf, type RecordType } from '../domain/records';

/** Converts a row to its API record: dates become ISO strings and undeclared columns are dropped. */
export function serializeRecord<Type extends RecordType>(type: Type, row: object): RecordOf<Type> {
  return recordSchemas[type].parse(JSON.parse(JSON.stringify(row))) as RecordOf<Type>;
}
