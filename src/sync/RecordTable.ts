/** The fields of `Row` that hold a string, and so can be indexed. */
export type IndexField<Row> = {
  [Field in keyof Row & string]: Row[Field] extends string | null ? Field : never;
}[keyof Row & string];

export interface TableReader<Row> {
  get(id: string): Row | undefined;
  list(): readonly Row[];
  listBy(field: IndexField<Row>, value: string): readonly Row[];
}

export const NO_ROWS: readonly never[] = [];

/** Rows by id. Their array is built on demand and keeps its identity until a row changes. */
class RowSet<Row> {
  private readonly rowsById = new Map<string, Row>();
  private cachedRows: readonly Row[] | null = null;

  get(id: string): Row | undefined {
    return this.rowsById.get(id);
  }

  list(): readonly Row[] {
    this.cachedRows ??= Array.from(this.rowsById.values());
    return this.cachedRows;
  }

  set(id: string, row: Row | null): void {
    if (row) this.rowsById.set(id, row);
    else this.rowsById.delete(id);
    this.cachedRows = null;
  }
}

type Index<Row> = Map<unknown, RowSet<Row>>;

function addToIndex<Row extends { id: string }>(index: Index<Row>, value: unknown, row: Row): void {
  const rows = index.get(value) ?? new RowSet<Row>();
  rows.set(row.id, row);
  index.set(value, rows);
}

/** The records of one type. Changing one row takes the same time however many there are. */
export class RecordTable<Row extends { id: string }> {
  private readonly rows = new RowSet<Row>();
  private readonly indexes = new Map<IndexField<Row>, Index<Row>>();
  private reader: TableReader<Row> | null = null;

  /** The reader's identity changes with the table, which makes it a dependency for memoisation. */
  getReader(): TableReader<Row> {
    this.reader ??= {
      get: (id) => this.rows.get(id),
      list: () => this.rows.list(),
      listBy: (field, value) => this.getIndex(field).get(value)?.list() ?? NO_ROWS,
    };
    return this.reader;
  }

  /** A null `row` removes the record. */
  set(id: string, row: Row | null): void {
    const previousRow = this.rows.get(id) ?? null;
    if (row === previousRow) return;

    this.rows.set(id, row);
    this.reader = null;
    for (const [field, index] of this.indexes) {
      if (previousRow && previousRow[field] !== row?.[field]) {
        index.get(previousRow[field])?.set(id, null);
      }
      if (row) addToIndex(index, row[field], row);
    }
  }

  private getIndex(field: IndexField<Row>): Index<Row> {
    const existingIndex = this.indexes.get(field);
    if (existingIndex) return existingIndex;

    const index: Index<Row> = new Map();
    for (const row of this.rows.list()) addToIndex(index, row[field], row);
    this.indexes.set(field, index);
    return index;
  }
}
