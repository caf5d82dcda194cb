import { sendDownload } from '../http/download';
import type { ControllerRequest } from '../http/route';
import type { IdParams } from '../schemas/commonSchemas';
import type { CustomerSummary, Segment, SegmentQuery } from '../schemas/customerSchemas';
import { getCustomerSummary } from '../services/customers/customerSummary';
import { exportSegment, getSegment } from '../services/customers/segmentService';
import { runReadTransaction } from '../services/transactions';

type SegmentRequest = ControllerRequest<{ query: SegmentQuery }>;

export function readSummary({
  context,
  params,
}: ControllerRequest<{ params: IdParams }>): Promise<CustomerSummary> {
  return runReadTransaction(context, (readContext) => getCustomerSummary(readContext, params.id));
}

export function readSegment({ context, query }: SegmentRequest): Promise<Segment> {
  return runReadTransaction(context, (readContext) => getSegment(readContext, query));
}

export function downloadSegment({ context, query, response }: SegmentRequest): Promise<void> {
  return runReadTransaction(context, (readContext) =>
    sendDownload(response, 'pawtally-marketing.csv', exportSegment(readContext, query)),
  );
}
