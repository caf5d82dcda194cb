import { selectBatches } from '../../database/cursor';
import { selectRow } from '../../database/queries';
import { normalizeSpecies } from '../../domain/customers/species';
import { toMajorUnits } from '../../domain/money';
import type { CustomerSummary, Segment, SegmentQuery } from '../../schemas/customerSchemas';
import type { ReadContext } from '../context';
import { encodeCsv, type CsvColumn } from '../export/csv';
import { getBranchIds } from '../scope';
import { ACTIVITY_SQL, SUMMARY_COLUMNS } from './customerSummary';

const TOP_CONTACT_COUNT = 5;

interface ContactRow extends CustomerSummary {
  name: string;
  phone: string;
  email: string | null;
  petNames: string | null;
}

/** Defines `matches`, who pass the filter, and `contacts`, those of them who may be reached. */
const SEGMENT_SQL = `
  WITH summaries AS (
    SELECT customer_id, ${SUMMARY_COLUMNS} FROM (${ACTIVITY_SQL}) activity GROUP BY customer_id
  ),
  matches AS (
    SELECT customers.id, name, phone, email, no_marketing,
           phone <> '' OR email IS NOT NULL AS has_contact,
           COALESCE("visitCount", 0) AS "visitCount",
           COALESCE("totalSpend", 0) AS "totalSpend",
           "lastVisitDate"
    FROM customers LEFT JOIN summaries ON summaries.customer_id = customers.id
    WHERE business_id = $businessId
      AND ($lastVisitBefore::date IS NULL OR "lastVisitDate"::date < $lastVisitBefore::date)
      AND ($spendAbove::bigint IS NULL OR "totalSpend" > $spendAbove::bigint)
      AND ($species::text IS NULL OR customers.id IN (
        SELECT customer_id FROM pets
        WHERE business_id = $businessId AND NOT deceased AND lower(species) = lower($species::text)
      ))
  ),
  contacts AS (SELECT * FROM matches WHERE has_contact AND NOT no_marketing)`;

function buildParameters(context: ReadContext, filter: SegmentQuery): Record<string, unknown> {
  return {
    businessId: context.business.id,
    branchIds: getBranchIds(context.actor),
    lastVisitBefore: filter.lastVisitBefore ?? null,
    spendAbove: filter.spendAbove ?? null,
    species: filter.species ? normalizeSpecies(filter.species) : null,
  };
}

export function getSegment(context: ReadContext, filter: SegmentQuery): Promise<Segment> {
  return selectRow(
    context,
    `${SEGMENT_SQL}
     SELECT
       (SELECT COUNT(*) FROM contacts) AS "contactCount",
       (SELECT COUNT(*) FROM customers WHERE business_id = $businessId) AS "customerCount",
       (SELECT COUNT(*) FROM matches WHERE no_marketing) AS "noMarketingCount",
       (SELECT COUNT(*) FROM matches WHERE NOT no_marketing AND NOT has_contact)
         AS "withoutContactCount",
       (SELECT COALESCE(json_agg(top ORDER BY "totalSpend" DESC, name), '[]') FROM (
          SELECT * FROM contacts ORDER BY "totalSpend" DESC, name LIMIT ${TOP_CONTACT_COUNT}
        ) top) AS "topContacts"`,
    buildParameters(context, filter),
  );
}

export function exportSegment(context: ReadContext, filter: SegmentQuery): AsyncGenerator<string> {
  const { currencyExponent } = context.business;
  const columns: CsvColumn<ContactRow>[] = [
    { header: 'Name', getValue: (row) => row.name },
    { header: 'Phone', getValue: (row) => row.phone },
    { header: 'E-mail', getValue: (row) => row.email },
    { header: 'Pets', getValue: (row) => row.petNames },
    { header: 'Visits', getValue: (row) => row.visitCount },
    {
      header: 'Total spend',
      getValue: (row) => toMajorUnits(row.totalSpend, currencyExponent),
      isNumeric: true,
    },
    { header: 'Last visit', getValue: (row) => row.lastVisitDate },
  ];
  const batches = selectBatches<ContactRow>(
    context,
    `${SEGMENT_SQL}
     SELECT contacts.*,
            (SELECT string_agg(pets.name, ', ' ORDER BY pets.name) FROM pets
             WHERE customer_id = contacts.id AND NOT deceased) AS "petNames"
     FROM contacts ORDER BY name, id`,
    buildParameters(context, filter),
  );
  return encodeCsv(columns, batches);
}
