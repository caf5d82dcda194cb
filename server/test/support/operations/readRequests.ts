import { MARCH } from '../reportFixtures';
import type { RequestBuilders } from './requestTypes';
import type { Scenario } from './scenario';

function createReportBuilder(query: object = {}, params?: Record<string, string>) {
  return ({ branchId }: Scenario) => ({ params, query: { ...MARCH, branch: branchId, ...query } });
}

function createRecordBuilder(idName: keyof Scenario) {
  return (scenario: Scenario) => ({ params: { id: scenario[idName] } });
}

export const readRequests: RequestBuilders = {
  'GET /sync': () => ({ query: { since: '' } }),
  'GET /audit-entries': () => ({}),
  'GET /business/export': () => ({}),
  'GET /invites': () => ({}),
  'GET /bookings': ({ branchId }) => ({ query: { ...MARCH, branchId } }),
  'GET /bookings/{id}': createRecordBuilder('bookingId'),
  'GET /cash-entries/{id}': createRecordBuilder('cashEntryId'),
  'GET /shifts/{id}': createRecordBuilder('shiftId'),
  'GET /branches/{id}/opening-balances': createRecordBuilder('branchId'),
  'GET /charges/{id}': createRecordBuilder('chargeId'),
  'GET /pets/{id}/medical-record': createRecordBuilder('petId'),
  'GET /pets/{id}/vitals': createRecordBuilder('petId'),
  'GET /visits/{id}': createRecordBuilder('visitId'),
  'GET /photos/{id}': createRecordBuilder('photoId'),
  'GET /customers/{id}/summary': createRecordBuilder('customerId'),
  'GET /marketing/segment': () => ({}),
  'GET /marketing/segment/export': () => ({}),
  'GET /exports/items': ({ branchId }) => ({ query: { branch: branchId } }),
  'GET /exports/customers': () => ({}),
  'GET /sales': ({ branchId, saleId }) => ({ query: { branch: branchId, cursor: saleId } }),
  'GET /sales/{id}': createRecordBuilder('saleId'),
  'GET /stock-movements': ({ branchId, productId }) => ({
    query: { branch: branchId, itemId: productId },
  }),
  'GET /stock-movements/{id}': createRecordBuilder('movementId'),
  'GET /reports/overview': createReportBuilder(),
  'GET /reports/sales': createReportBuilder(),
  'GET /reports/sales/movers': createReportBuilder(),
  'GET /reports/sales/records': createReportBuilder(),
  'GET /reports/cashflow': createReportBuilder(),
  'GET /reports/cashflow/shifts': createReportBuilder(),
  'GET /reports/cashflow/records': createReportBuilder(),
  'GET /reports/doctor-fees': createReportBuilder(),
  'GET /reports/doctor-fees/statement': (scenario) =>
    createReportBuilder({ doctorId: scenario.doctor.staffId })(scenario),
  'GET /reports/doctor-fees/records': createReportBuilder(),
  'GET /reports/stock': createReportBuilder(),
  'GET /reports/stock/records': createReportBuilder(),
  'GET /reports/profit': createReportBuilder(),
  'GET /reports/profit/records': createReportBuilder(),
  'GET /reports/reconciliation': createReportBuilder(),
  'GET /reports/reconciliation stock': createReportBuilder({ report: 'stock' }),
  'GET /reports/reconciliation/failures': createReportBuilder({ check: 'feeEntries' }),
  'GET /reports/{name}/export sales': createReportBuilder({}, { name: 'sales' }),
  'GET /reports/{name}/export cashflow': createReportBuilder({}, { name: 'cashflow' }),
  'GET /reports/{name}/export doctor-fees': createReportBuilder({}, { name: 'doctor-fees' }),
  'GET /reports/{name}/export stock': createReportBuilder({}, { name: 'stock' }),
  'GET /reports/{name}/export profit': createReportBuilder({}, { name: 'profit' }),
  'GET /reports/{name}/export reconciliation': createReportBuilder({}, { name: 'reconciliation' }),
  'GET /reports/{name}/export month-end': createReportBuilder({}, { name: 'month-end' }),
};
