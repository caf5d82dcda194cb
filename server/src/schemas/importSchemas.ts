import { z } from 'zod';

import { idField, nameField } from '../domain/fields';
import {
  DATE_ORDERS,
  DECIMAL_SEPARATORS,
  PROBLEM_CODES,
  VENDORS,
} from '../domain/imports/importFields';

/** True when it is present without a value, as in `?dryRun`. */
const flagParameter = z
  .enum(['', 'true', '1', 'false', '0'])
  .transform((text) => text !== 'false' && text !== '0');

export const importQuery = z.object({
  dryRun: flagParameter.optional().describe('Previews the import and changes nothing.'),
  skipInvalidRows: flagParameter.optional().describe('Without it, any error refuses the file.'),
  columns: z
    .string()
    .regex(/^\w+:\d+(,\w+:\d+)*$/)
    .optional()
    .describe(
      'Fields and zero-based column indexes in place of header matching: `name:0,price:3`.',
    ),
  decimalSeparator: z
    .enum(DECIMAL_SEPARATORS)
    .optional()
    .describe('Decides numbers such as 1.250, which have two readings.'),
  dateOrder: z.enum(DATE_ORDERS).optional().describe('Decides dates such as 01/02/2020.'),
  encoding: z
    .enum(['utf-8', 'windows-1252'])
    .optional()
    .describe('Of a CSV file; utf-8 if absent.'),
  limit: z.coerce.number().int().min(0).optional().describe('The most rows and errors to list.'),
});
export type ImportQuery = z.infer<typeof importQuery>;

export const itemImportQuery = importQuery.extend({
  branch: idField.describe('The branch whose stock the file holds.'),
  location: nameField.optional().describe("The location to read from a vendor's file."),
  keepStock: flagParameter
    .optional()
    .describe('Leaves alone the stock that a branch already tracks.'),
});
export type ItemImportQuery = z.infer<typeof itemImportQuery>;

export const itemExportQuery = z.object({ branch: idField });
export type ItemExportQuery = z.infer<typeof itemExportQuery>;

const importProblem = z
  .object({
    rowNumber: z.number().describe('As a spreadsheet program numbers it.'),
    message: z.string(),
    code: z.enum(PROBLEM_CODES),
    column: z.string().describe('The header of the cell, or empty for a whole row.'),
    value: z.string(),
  })
  .meta({ id: 'ImportProblem' });
export type ImportProblem = z.infer<typeof importProblem>;

const importQuestion = z
  .object({
    parameter: z.enum(['columns', 'location', 'decimalSeparator', 'dateOrder']),
    example: importProblem,
    choices: z.array(
      z.object({ value: z.string(), reading: z.string().describe('What the example then means.') }),
    ),
  })
  .meta({ id: 'ImportQuestion' });
export type ImportQuestion = z.infer<typeof importQuestion>;

const importAction = z.enum(['create', 'update', 'unchanged']);
export type ImportAction = z.infer<typeof importAction>;

const importCounts = z.record(importAction, z.number()).meta({ id: 'ImportCounts' });
export type ImportCounts = z.infer<typeof importCounts>;

const importOutcome = z.object({
  columns: z.array(
    z.object({ header: z.string(), samples: z.array(z.string()), field: z.string().nullable() }),
  ),
  question: z
    .union([importQuestion, z.null()])
    .describe('The query parameter that must be given before the file can be imported.'),
  counts: importCounts,
  errors: z.array(importProblem),
  errorCount: z.number(),
  invalidRowCount: z.number(),
});
export type ImportOutcome = z.infer<typeof importOutcome>;

export const itemImportResponse = importOutcome
  .extend({
    vendor: z.enum(VENDORS).nullable(),
    locations: z.array(z.string()),
    location: z.string().nullable(),
    stockChangeCount: z.number().describe('Tracked stock levels from which the file differs.'),
    rows: z
      .array(
        z.object({
          rowNumber: z.number(),
          action: importAction,
          name: z.string(),
          sku: z.string(),
          barcode: z.string(),
          price: z.number(),
          cost: z.number(),
          qty: z.number(),
        }),
      )
      .describe('Each valid row as its item is after the import; amounts are in minor units.'),
  })
  .meta({ id: 'ItemImport' });
export type ItemImport = z.infer<typeof itemImportResponse>;

export const customerImportResponse = importOutcome
  .extend({
    petCounts: importCounts,
    rows: z
      .array(
        z.object({
          rowNumber: z.number(),
          action: importAction,
          name: z.string(),
          phone: z.string(),
          email: z.string().nullable(),
          pets: z.array(z.object({ name: z.string(), birthDate: z.string().nullable() })),
        }),
      )
      .describe('One for each customer, numbered by their first row.'),
  })
  .meta({ id: 'CustomerImport' });
export type CustomerImport = z.infer<typeof customerImportResponse>;
