import type { RecordOf, RecordType } from '@domain/records';

import { RecordTable, type TableReader } from './RecordTable';
import type { RecordChange, RecordView } from './reducers/reducer';

/** One table for each record type. */
export class RecordDatabase {
  private readonly tables = new Map<RecordType, unknown>();

  readonly view: RecordView = {
    get: (type, id) => this.getReader(type).get(id),
    list: (type) => this.getReader(type).list(),
    listBy: (type, field, value) => this.getReader(type).listBy(field, value),
  };

  getReader<Type extends RecordType>(type: Type): TableReader<RecordOf<Type>> {
    return this.getTable(type).getReader();
  }

  applyChange({ type, id, data }: RecordChange): void {
    this.getTable(type).set(id, data);
  }

  clear(): void {
    this.tables.clear();
  }

  private getTable<Type extends RecordType>(type: Type): RecordTable<RecordOf<Type>> {
    if (!this.tables.has(type)) this.tables.set(type, new RecordTable());
    return this.tables.get(type) as RecordTable<RecordOf<Type>>;
  }
}
