import { insertRows } from '../../../database/bulkInsert';
import { toBusinessDate } from '../../../domain/dates';
import { CUSTOMER_FIELDS, REQUIRED_FIELDS } from '../../../domain/imports/importFields';
import { Customer } from '../../../models/Customer';
import { Pet } from '../../../models/Pet';
import type { CustomerImport, ImportQuery } from '../../../schemas/importSchemas';
import type { ReadContext, WriteContext } from '../../context';
import { trackChange } from '../../sync/changeLog';
import { CellReader } from '../CellReader';
import { ProblemList } from '../ProblemList';
import { countActions } from '../recordChanges';
import { resolveColumns } from '../resolveColumns';
import { describeColumns } from '../sheet/columns';
import type { Table } from '../sheet/table';
import { CUSTOMER_HEADERS } from './customerHeaders';
import { CustomerPlanner, type CustomerPlan, type RecordPlan } from './CustomerPlanner';
import { readCustomerRow } from './readCustomerRows';

const COLUMN_RULES = {
  fields: CUSTOMER_FIELDS,
  requiredFields: REQUIRED_FIELDS.customers,
  headerNames: CUSTOMER_HEADERS,
};

interface ImportPlan {
  plans: CustomerPlan[];
  problems: ProblemList;
  preview: CustomerImport;
}

async function planImport(
  context: ReadContext,
  table: Table,
  query: ImportQuery,
): Promise<ImportPlan> {
  const { business, actor, now, transaction } = context;
  const problems = new ProblemList();
  const indexes = resolveColumns(table, COLUMN_RULES, query, problems);
  const reader = new CellReader({ ...query, table, indexes }, problems);
  const today = toBusinessDate(now, actor.branches[0]?.timeZone ?? 'UTC');

  const options = { where: { businessId: business.id }, raw: true, transaction };
  const customers = await Customer.findAll(options);
  const pets = await Pet.findAll(options);
  const planner = new CustomerPlanner(context, problems, { customers, pets });
  for (const sheetRow of problems.hasQuestion ? [] : table.rows) {
    const row = readCustomerRow(reader, sheetRow, today);
    if (problems.isValidRow(row)) planner.addRow(row);
  }

  const plans = planner.listPlans();
  const preview = {
    ...problems.summarize(query.limit),
    columns: describeColumns(table, indexes),
    counts: countActions(plans),
    petCounts: countActions(plans.flatMap((plan) => plan.pets)),
    rows: plans.slice(0, query.limit).map((plan) => ({
      ...plan.record,
      rowNumber: plan.rowNumber,
      action: plan.action,
      pets: plan.pets.map((pet) => pet.record),
    })),
  };
  return { plans, problems, preview };
}

function listChangedRecords<Row>(plans: readonly RecordPlan<Row>[]): Row[] {
  return plans.filter((plan) => plan.action !== 'unchanged').map((plan) => plan.record);
}

export async function previewCustomers(
  context: ReadContext,
  table: Table,
  query: ImportQuery,
): Promise<CustomerImport> {
  const { preview } = await planImport(context, table, query);
  return preview;
}

export async function importCustomers(
  context: WriteContext,
  table: Table,
  query: ImportQuery,
): Promise<CustomerImport> {
  const { plans, problems, preview } = await planImport(context, table, query);
  problems.assertImportable(query);

  const customers = listChangedRecords(plans);
  const pets = listChangedRecords(plans.flatMap((plan) => plan.pets));
  await insertRows(context, Customer, customers, [
    'name',
    'phone',
    'email',
    'notes',
    'noMarketing',
  ]);
  await insertRows(context, Pet, pets, [
    'customerId',
    'name',
    'species',
    'breed',
    'sex',
    'birthDate',
    'weightKg',
    'alerts',
    'deceased',
  ]);
  customers.forEach(({ id }) => trackChange(context, { type: 'customer', id }));
  pets.forEach(({ id }) => trackChange(context, { type: 'pet', id }));
  return preview;
}
