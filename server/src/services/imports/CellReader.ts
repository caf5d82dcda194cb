import Big from 'big.js';

import { isStorableText } from '../../domain/fields';
import type { DateOrder, DecimalSeparator, ProblemCode } from '../../domain/imports/importFields';
import { LIMITS } from '../../domain/limits';
import { countDecimals } from '../../domain/money';
import { removeFormulaGuard } from '../export/csv';
import type { ProblemInput, ProblemList } from './ProblemList';
import { abbreviateCell, normalizeHeader, type ColumnIndexes } from './sheet/columns';
import {
  inferConvention,
  listDateReadings,
  listNumberReadings,
  type Readings,
} from './sheet/readings';
import type { Cell, SheetRow } from './sheet/sheetRows';
import type { Table } from './sheet/table';

const BOOLEAN_NAMES = {
  yes: ['y', 'true', '1', 'x', 'ya', 'benar'],
  no: ['n', 'false', '0', 'tidak', 't', 'salah'],
};
/** Besides a dash, what people and databases write in place of a missing value. */
const PLACEHOLDER = /^(?:[-–—]+|#?n\/a|null)$/i;
const TEXT_FORMULA = /^="(.*)"$/;
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+)?e\+\d+$/i;
/** How data tools write a long code that they took for a number. */
const FLOAT_CODE = /^(\d{5,})\.0$/;
const TOTAL_LABEL = /^(?:(?:grand|sub)[ -]?)?(?:totals?|jumlah):?$/i;

export interface CellSource<Field extends string> {
  table: Table;
  indexes: ColumnIndexes<Field>;
  decimalSeparator?: DecimalSeparator;
  dateOrder?: DateOrder;
  /** Decides a column's ambiguous numbers when neither the user nor its other cells do. */
  defaultSeparators?: Partial<Record<Field, DecimalSeparator>>;
}

interface NumberRules {
  max: Big.BigSource;
  /** Without it, any number of decimals is accepted. */
  maxDecimals?: number;
  allowNegative?: boolean;
  units?: readonly string[];
}

interface Ambiguity<Convention extends string> {
  parameter: 'decimalSeparator' | 'dateOrder';
  code: ProblemCode;
  answer: Convention | undefined;
  fallback?: Convention;
  listReadings(text: string): Readings<Convention>;
}

/** Each `read` method returns undefined for an empty cell, and for one that it reports. */
export class CellReader<Field extends string> {
  private readonly inferredConventions = new Map<Field, string | undefined>();

  constructor(
    private readonly source: CellSource<Field>,
    private readonly problems: ProblemList,
  ) {}

  hasColumn(field: Field): boolean {
    return this.source.indexes.has(field);
  }

  isEmpty(row: SheetRow, field: Field): boolean {
    return this.getCell(row, field) === '';
  }

  report(row: SheetRow, field: Field, code: ProblemCode): undefined {
    this.problems.add(this.describeProblem(row, field, code));
  }

  /** Reports a row whose cells have shifted, and one that totals the others. */
  checkRow(row: SheetRow): void {
    const { rowNumber, cells } = row;
    const extraCell = cells.slice(this.source.table.headers.length).find((cell) => cell !== '');
    const label = abbreviateCell(cells.find((cell) => cell !== ''));
    if (extraCell !== undefined) {
      this.problems.add({ rowNumber, code: 'extra_cells', value: abbreviateCell(extraCell) });
    } else if (row === this.source.table.rows.at(-1) && TOTAL_LABEL.test(label)) {
      this.problems.add({ rowNumber, code: 'total_row', value: label });
    }
  }

  readText(row: SheetRow, field: Field, maxLength: number = LIMITS.nameLength): string | undefined {
    const cell = String(this.getCell(row, field));
    const text = (TEXT_FORMULA.exec(cell)?.[1] ?? removeFormulaGuard(cell)).replace(/\r\n/g, '\n');
    if (text.length > maxLength) return this.report(row, field, 'too_long');
    if (!isStorableText(text)) return this.report(row, field, 'invalid_text');
    return text || undefined;
  }

  /** For a SKU, barcode or phone, whose digits a spreadsheet program may have rounded. */
  readCode(row: SheetRow, field: Field): string | undefined {
    const code = this.readText(row, field)?.replace(FLOAT_CODE, '$1');
    return code && SCIENTIFIC_NOTATION.test(code) ? this.report(row, field, 'rounded_code') : code;
  }

  /** `names` holds the other spellings of each value. */
  readChoice<Value extends string>(
    row: SheetRow,
    field: Field,
    names: Record<Value, readonly string[]>,
  ): Value | undefined {
    const name = normalizeHeader(this.getCell(row, field));
    if (this.isEmpty(row, field)) return undefined;

    const values = Object.keys(names) as Value[];
    const value = values.find((candidate) => candidate === name || names[candidate].includes(name));
    return value ?? this.report(row, field, 'unknown_value');
  }

  readBoolean(row: SheetRow, field: Field): boolean | undefined {
    const choice = this.readChoice(row, field, BOOLEAN_NAMES);
    return choice && choice === 'yes';
  }

  readNumber(row: SheetRow, field: Field, rules: NumberRules): Big | undefined {
    const cell = this.getCell(row, field);
    const reading =
      typeof cell === 'number'
        ? cell
        : this.chooseReading(row, field, 'invalid_number', {
            parameter: 'decimalSeparator',
            code: 'ambiguous_number',
            answer: this.source.decimalSeparator,
            fallback: this.source.defaultSeparators?.[field],
            listReadings: (text) => listNumberReadings(removeFormulaGuard(text), rules.units ?? []),
          });
    if (reading === undefined) return undefined;

    const value = new Big(reading);
    if (value.lt(0) && !rules.allowNegative) return this.report(row, field, 'negative_number');
    if (value.abs().gt(rules.max)) return this.report(row, field, 'out_of_range');
    if (countDecimals(value) > (rules.maxDecimals ?? Infinity)) {
      return this.report(row, field, 'too_many_decimals');
    }
    return value;
  }

  readPastDate(row: SheetRow, field: Field, today: string): string | undefined {
    const date = this.chooseReading(row, field, 'invalid_date', {
      parameter: 'dateOrder',
      code: 'ambiguous_date',
      answer: this.source.dateOrder,
      listReadings: (text) => listDateReadings(text, today),
    });
    return date && date > today ? this.report(row, field, 'future_date') : date;
  }

  private getCell(row: SheetRow, field: Field): Cell {
    const index = this.source.indexes.get(field);
    const cell = index === undefined ? '' : (row.cells[index] ?? '');
    return typeof cell === 'string' && PLACEHOLDER.test(cell) ? '' : cell;
  }

  private describeProblem(row: SheetRow, field: Field, code: ProblemCode): ProblemInput {
    const header = this.source.table.headers[this.source.indexes.get(field) ?? -1];
    const value = abbreviateCell(this.getCell(row, field));
    return { rowNumber: row.rowNumber, code, column: abbreviateCell(header || field), value };
  }

  private chooseReading<Convention extends string>(
    row: SheetRow,
    field: Field,
    invalidCode: ProblemCode,
    ambiguity: Ambiguity<Convention>,
  ): string | undefined {
    if (this.isEmpty(row, field)) return undefined;
    const readings = ambiguity.listReadings(String(this.getCell(row, field)));
    const choices = [...readings].map(([value, reading]) => ({ value, reading }));
    const [first, second = first] = choices;
    if (!first) return this.report(row, field, invalidCode);
    if (first.reading === second?.reading) return first.reading;

    const convention =
      ambiguity.answer ?? this.inferColumnConvention(field, ambiguity) ?? ambiguity.fallback;
    if (convention) return choices.find((choice) => choice.value === convention)?.reading;

    const problem = this.describeProblem(row, field, ambiguity.code);
    this.problems.addQuestion(problem, { parameter: ambiguity.parameter, choices });
    return undefined;
  }

  private inferColumnConvention(field: Field, ambiguity: Ambiguity<string>): string | undefined {
    if (!this.inferredConventions.has(field)) {
      const cells = this.source.table.rows.map((row) => this.getCell(row, field));
      const texts = cells.filter((cell) => typeof cell === 'string');
      this.inferredConventions.set(field, inferConvention(texts.map(ambiguity.listReadings)));
    }
    return this.inferredConventions.get(field);
  }
}
