import { ValidationError } from '../../domain/errors';
import type { ProblemCode } from '../../domain/imports/importFields';
import type {
  ImportOutcome,
  ImportProblem,
  ImportQuery,
  ImportQuestion,
} from '../../schemas/importSchemas';

const MAX_ERRORS_IN_REFUSAL = 100;

const DESCRIPTIONS: Record<ProblemCode, string> = {
  missing_column: 'is a field that needs exactly one column; pass columns',
  ambiguous_location: 'lists locations that differ; pass location',
  ambiguous_number: 'is a number with two readings; pass decimalSeparator',
  ambiguous_date: 'is a date with two readings; pass dateOrder',
  extra_cells: 'lies beyond the last header; quote values that contain the delimiter',
  total_row: 'looks like a total, not a record',
  required: 'is empty but required',
  too_long: 'is too long',
  invalid_text: 'contains a character that cannot be stored',
  invalid_number: 'is not a number',
  negative_number: 'must not be negative',
  out_of_range: 'is outside the allowed range',
  too_many_decimals: 'has more decimals than allowed',
  rounded_code: 'was rounded to scientific notation; format the column as text',
  invalid_date: 'is not a date',
  future_date: 'is in the future',
  invalid_email: 'is not an e-mail address',
  unknown_value: 'is not one of the allowed values',
  duplicate_row: 'is the number of an earlier row for the same record',
  ambiguous_match: 'matches several stored records',
  sku_taken: 'belongs to another item',
  type_differs: 'differs from the type of the stored item',
  needs_components: 'needs components, so a file cannot create it',
  owner_only: 'is a service or package, which only an Owner may write',
};

export type ProblemInput = Pick<ImportProblem, 'rowNumber' | 'code'> &
  Partial<Pick<ImportProblem, 'column' | 'value'>>;

type ProblemSummary = Pick<ImportOutcome, 'question' | 'errors' | 'errorCount' | 'invalidRowCount'>;

/** Collects what is wrong with a file, and the first thing about which the user must be asked. */
export class ProblemList {
  private question: ImportQuestion | null = null;
  private readonly problems: ImportProblem[] = [];
  private readonly invalidRowNumbers = new Set<number>();

  get hasQuestion(): boolean {
    return this.question !== null;
  }

  add({ rowNumber, code, column = '', value = '' }: ProblemInput): ImportProblem {
    const subject = [column, value && JSON.stringify(value)].filter(Boolean).join(' ');
    const message = `${subject} ${DESCRIPTIONS[code]}`;
    const problem = { rowNumber, code, column, value, message };
    this.problems.push(problem);
    this.invalidRowNumbers.add(rowNumber);
    return problem;
  }

  addQuestion(input: ProblemInput, question: Omit<ImportQuestion, 'example'>): void {
    const example = this.add(input);
    this.question ??= { ...question, example };
  }

  isValidRow({ rowNumber }: { rowNumber: number }): boolean {
    return !this.invalidRowNumbers.has(rowNumber);
  }

  summarize(limit?: number): ProblemSummary {
    return {
      question: this.question,
      errors: [...this.problems].sort((a, b) => a.rowNumber - b.rowNumber).slice(0, limit),
      errorCount: this.problems.length,
      invalidRowCount: this.invalidRowNumbers.size,
    };
  }

  /** Invalid rows may be skipped on request, but a question is never skipped. */
  assertImportable({ skipInvalidRows }: ImportQuery): void {
    const summary = this.summarize(MAX_ERRORS_IN_REFUSAL);
    const problem = this.question?.example ?? (skipInvalidRows ? undefined : summary.errors[0]);
    if (!problem) return;

    const message = `nothing was imported; row ${problem.rowNumber}: ${problem.message}`;
    throw new ValidationError('import_has_problems', message, summary);
  }
}
