import { selectBatches } from '../../../database/cursor';
import { TEMPLATE_HEADERS, type CustomerField } from '../../../domain/imports/importFields';
import type { ReadContext } from '../../context';
import { encodeCsv, type CsvColumn } from '../../export/csv';
import { formatUnambiguously } from '../sheet/readings';

type ExportRow = Record<CustomerField, string | null>;

const HEADERS = { ...TEMPLATE_HEADERS.customers, id: 'Pawtally ID', petId: 'Pawtally pet ID' };

const COLUMNS = Object.entries(HEADERS).map(([field, header]): CsvColumn<ExportRow> => {
  if (field !== 'weightKg') return { header, getValue: (row) => row[field as CustomerField] };
  return { header, getValue: (row) => formatUnambiguously(row.weightKg ?? ''), isNumeric: true };
});

/** One row for each pet, and one for each customer who has none. */
export function exportCustomers(context: ReadContext): AsyncGenerator<string> {
  const batches = selectBatches<ExportRow>(
    context,
    `SELECT customers.id, customers.name, phone, email, notes,
            CASE WHEN no_marketing THEN 'yes' END AS "noMarketing",
            pets.id AS "petId", pets.name AS "petName", species, breed, sex, alerts,
            birth_date::text AS "birthDate", trim_scale(weight_kg)::text AS "weightKg",
            CASE WHEN deceased THEN 'yes' END AS deceased
     FROM customers LEFT JOIN pets ON pets.customer_id = customers.id
     WHERE customers.business_id = $businessId
     ORDER BY customers.name, customers.id, pets.name, pets.id`,
    { businessId: context.business.id },
  );
  return encodeCsv(COLUMNS, batches);
}
