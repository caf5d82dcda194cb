import type { SaleStatusFilter } from '@domain/sales/saleInputs';
import { isAwaitingReview } from '@domain/sales/saleReview';

import type { SaleQuery } from '@/api/sales';
import type { Customer, Sale } from '@/api/types';

const STATUS_PREDICATES: Record<SaleStatusFilter, (sale: Sale) => boolean> = {
  completed: (sale) => sale.kind === 'sale' && sale.status === 'completed',
  voided: (sale) => sale.kind === 'void' || sale.status === 'voided',
  refund: (sale) => sale.kind === 'refund',
  flagged: isAwaitingReview,
};

type CustomerLookup = (id: string) => Customer | undefined;

function matchesSearch(sale: Sale, search: string, getCustomer: CustomerLookup): boolean {
  const number = sale.number.toLowerCase();
  if (number.startsWith(search) || number.endsWith(search)) return true;
  const customer = sale.customerId ? getCustomer(sale.customerId) : undefined;
  return (
    !!customer && (customer.name.toLowerCase().includes(search) || customer.phone.includes(search))
  );
}

/** Applies the query of `GET /sales` to the local copy. */
export function filterSales(
  sales: readonly Sale[],
  query: SaleQuery,
  getCustomer: CustomerLookup,
): Sale[] {
  const { from, to, branch = 'all', method, status, customerId, shiftId } = query;
  const search = query.search?.toLowerCase();
  return sales.filter(
    (sale) =>
      (branch === 'all' || sale.branchId === branch) &&
      (!from || sale.businessDate >= from) &&
      (!to || sale.businessDate <= to) &&
      (!method || sale.payments.some((payment) => payment.method === method)) &&
      (!status || STATUS_PREDICATES[status](sale)) &&
      (!customerId || sale.customerId === customerId) &&
      (!shiftId || sale.shiftId === shiftId) &&
      (!search || matchesSearch(sale, search, getCustomer)),
  );
}

/** Newest first. A sale that is in both lists is taken from `localSales`. */
export function mergeSales(localSales: readonly Sale[], serverSales: readonly Sale[]): Sale[] {
  const salesById = new Map([...serverSales, ...localSales].map((sale) => [sale.id, sale]));
  return [...salesById.values()]
    .map((sale) => ({ sale, key: sale.businessDate + sale.createdAt + sale.id }))
    .sort((a, b) => (a.key < b.key ? 1 : -1))
    .map(({ sale }) => sale);
}
