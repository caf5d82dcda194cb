import { selectRows } from '../../database/queries';
import { NotFoundError } from '../../domain/errors';
import type { SaleRecord } from '../../domain/sales/buildSale';
import type { SaleWithReversals } from '../../domain/sales/reversal';
import type { SaleStatusFilter } from '../../domain/sales/saleInputs';
import { Sale } from '../../models/Sale';
import type { SalePage, SaleQuery } from '../../schemas/saleSchemas';
import type { ReadContext } from '../context';
import { getBranch, getOwnedRow, resolveBranches } from '../scope';
import { loadSaleRecords } from './saleRecords';

// Each condition is implied by the predicate of an index in the list's order.
const STATUS_CONDITIONS: Record<SaleStatusFilter, string> = {
  completed: "kind = 'sale' AND status = 'completed'",
  voided: "(kind = 'void' OR status = 'voided')",
  refund: "kind = 'refund'",
  flagged: "flags <> '{}' AND reviewed_at IS NULL",
};

function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

async function loadInOrder(context: ReadContext, rows: { id: string }[]): Promise<SaleRecord[]> {
  const ids = rows.map((row) => row.id);
  const salesById = new Map((await loadSaleRecords(context, ids)).map((sale) => [sale.id, sale]));
  return ids.flatMap((id) => salesById.get(id) ?? []);
}

async function buildSearchParameters(context: ReadContext, search: string): Promise<object> {
  const customers = await selectRows<{ id: string }>(
    context,
    `SELECT id FROM customers
     WHERE business_id = $businessId AND (name ILIKE $pattern OR phone LIKE $pattern)`,
    { businessId: context.business.id, pattern: `%${escapeLikePattern(search)}%` },
  );
  return {
    matchedCustomerIds: customers.map((customer) => customer.id),
    numberStart: `${escapeLikePattern(search)}%`,
    reversedNumberEnd: `${escapeLikePattern([...search].reverse().join(''))}%`,
  };
}

function buildConditions(query: SaleQuery, branchCount: number): string[] {
  const conditions = [
    'business_id = $businessId',
    // An equality lets the branch's index supply the order.
    branchCount === 1 ? 'branch_id = $branchId' : 'branch_id = ANY ($branchIds)',
  ];
  if (query.from) conditions.push('business_date >= $from');
  if (query.to) conditions.push('business_date <= $to');
  if (query.status) conditions.push(STATUS_CONDITIONS[query.status]);
  if (query.customerId) conditions.push('customer_id = $customerId');
  if (query.shiftId) conditions.push('shift_id = $shiftId');
  if (query.method) {
    conditions.push('EXISTS (SELECT FROM payments WHERE sale_id = sales.id AND method = $method)');
  }
  if (query.search) {
    conditions.push(`(upper(number) LIKE upper($numberStart)
      OR reverse(upper(number)) LIKE upper($reversedNumberEnd)
      OR customer_id = ANY ($matchedCustomerIds))`);
  }
  if (query.cursor) {
    conditions.push('(business_date, created_at, id) < ($cursorDate, $cursorTime, $cursor)');
  }
  return conditions;
}

/** Returns a page of sales and reversals, newest first. */
export async function listSales(context: ReadContext, query: SaleQuery): Promise<SalePage> {
  const branchIds = (await resolveBranches(context, query.branch)).map((branch) => branch.id);
  const cursorSale = query.cursor ? await getOwnedRow(context, Sale, query.cursor) : null;
  const searchParameters = query.search ? await buildSearchParameters(context, query.search) : {};

  const rows = await selectRows<{ id: string }>(
    context,
    `SELECT id FROM sales
     WHERE ${buildConditions(query, branchIds.length).join(' AND ')}
     ORDER BY business_date DESC, created_at DESC, id DESC
     LIMIT $limit + 1`,
    {
      ...query,
      ...searchParameters,
      businessId: context.business.id,
      branchIds,
      branchId: branchIds[0],
      cursorDate: cursorSale?.businessDate,
      cursorTime: cursorSale?.createdAt,
    },
  );
  const sales = await loadInOrder(context, rows.slice(0, query.limit));
  const lastSale = sales.at(-1);
  return { sales, nextCursor: lastSale && rows.length > query.limit ? lastSale.id : null };
}

export async function getSaleWithReversals(
  context: ReadContext,
  saleId: string,
): Promise<SaleWithReversals> {
  const reversalRows = await Sale.findAll({
    attributes: ['id'],
    where: { originalSaleId: saleId, businessId: context.business.id },
    order: ['createdAt', 'number'],
    transaction: context.transaction,
  });
  const [sale, ...reversals] = await loadInOrder(context, [{ id: saleId }, ...reversalRows]);
  if (!sale) throw new NotFoundError('Sale', saleId);
  await getBranch(context, sale.branchId);
  return { ...sale, reversals };
}
