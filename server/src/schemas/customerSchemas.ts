import { z } from 'zod';

import { segmentFilter } from '../domain/customers/segmentInputs';

export const customerSummaryResponse = z
  .object({
    visitCount: z.number().describe('Days with a sale, a clinic visit or an attended booking.'),
    totalSpend: z.number().describe('Sale totals with tax, less voids and refunds.'),
    lastVisitDate: z.string().nullable(),
  })
  .meta({ id: 'CustomerSummary' });
export type CustomerSummary = z.infer<typeof customerSummaryResponse>;

export const segmentQuery = segmentFilter
  .extend({ spendAbove: z.coerce.number().pipe(segmentFilter.shape.spendAbove) })
  .partial();
export type SegmentQuery = z.infer<typeof segmentQuery>;

const segmentContact = customerSummaryResponse
  .extend({ id: z.string(), name: z.string() })
  .meta({ id: 'SegmentContact' });

export const segmentResponse = z
  .object({
    contactCount: z.number().describe('The rows of the export.'),
    customerCount: z.number().describe('Every customer, whatever the filter.'),
    withoutContactCount: z.number().describe('Matches that have neither phone nor e-mail.'),
    noMarketingCount: z.number().describe('Matches that are marked "no marketing".'),
    topContacts: z.array(segmentContact).describe('The contacts who spent most.'),
  })
  .meta({ id: 'Segment' });
export type Segment = z.infer<typeof segmentResponse>;
