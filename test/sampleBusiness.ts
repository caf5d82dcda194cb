import type { FakeRoutes } from '@dev/fakeServer/routes';

import {
  bruno,
  buildAppointment,
  buildBookingRecords,
  customer,
  doctor,
  room,
} from './bookingRecords';
import { buildAdmittedVisit, buildConsultationCharge } from './clinicRecords';
import { buildRecord, TEST_BRANCH_ID, TEST_NOW, TEST_TODAY } from './records';
import {
  buildDoctorStatement,
  buildReport,
  buildSalesReport,
  CASH_FLOW_REPORT,
  FEE_TOTALS,
  OVERVIEW,
  PASSED_RECONCILIATION,
  PROFIT_TOTALS,
  SALES_MOVERS,
  STOCK_TOTALS,
} from './reports';
import { buildSaleRecord } from './sales';
import { kibble, kibbleStock, movement } from './stockRecords';

const booking = buildAppointment();
const visit = { ...buildAdmittedVisit(room, TEST_TODAY), petId: bruno.id, doctorId: doctor.id };
const charge = buildConsultationCharge({
  petId: bruno.id,
  customerId: customer.id,
  visitId: visit.id,
});
const sale = buildSaleRecord({ customerId: customer.id });
const shift = buildRecord('shift');
const cashEntry = buildRecord('cashEntry', { amount: 50_000 });
const bookingRecords = buildBookingRecords(booking);

/** A business in which every screen has something to show. */
export const sampleRecords = {
  ...bookingRecords,
  item: [...bookingRecords.item, kibble],
  stock: [kibbleStock],
  visit: [visit],
  charge: [charge],
  sale: [sale],
  shift: [shift],
  cashEntry: [cashEntry],
};

/** A value for each `:param` of a route's path. */
export const samplePathParams = {
  bookingId: booking.id,
  chargeId: charge.id,
  check: 'salePayments',
  customerId: customer.id,
  doctorId: doctor.id,
  entryId: cashEntry.id,
  itemId: kibble.id,
  movementId: String(movement.id),
  petId: bruno.id,
  report: 'sales',
  saleId: sale.id,
  shiftId: shift.id,
  staffId: doctor.id,
  visitId: visit.id,
};

const saleRecord = {
  type: 'sale',
  id: sale.id,
  key: sale.id,
  businessDate: TEST_TODAY,
  occurredAt: TEST_NOW,
  branchId: TEST_BRANCH_ID,
  kind: 'sale',
  label: sale.number,
  detail: '',
  qty: null,
  amount: 200_000,
};

/** The answers to what the screens request when they open. */
export const sampleRoutes: FakeRoutes = {
  'GET /audit-entries': () => ({ entries: [], nextCursor: null }),
  'GET /bookings': () => ({ bookings: [] }),
  'GET /charges/:id': () => ({ charge, reversalReason: '', sales: [], feeEntries: [] }),
  'GET /customers/:id/summary': () => ({
    visitCount: 1,
    totalSpend: 222_000,
    lastVisitDate: TEST_TODAY,
  }),
  'GET /invites': () => ({ invites: [] }),
  'GET /marketing/segment': () => ({
    contactCount: 1,
    customerCount: 1,
    withoutContactCount: 0,
    noMarketingCount: 0,
    topContacts: [],
  }),
  'GET /me/sessions': () => ({ sessions: [] }),
  'GET /pets/:id/medical-record': () => ({
    visits: [],
    treatments: [],
    prescriptions: [],
    notes: [],
    attachments: [],
    nextCursor: null,
  }),
  'GET /pets/:id/vitals': () => ({ readings: [] }),
  'GET /reports/:report/records': () => ({
    recordCount: 1,
    totalAmount: 200_000,
    records: [saleRecord],
  }),
  'GET /reports/cashflow': () => CASH_FLOW_REPORT,
  'GET /reports/doctor-fees': () => buildReport(FEE_TOTALS),
  'GET /reports/doctor-fees/statement': () => buildDoctorStatement(),
  'GET /reports/overview': () => OVERVIEW,
  'GET /reports/profit': () => buildReport(PROFIT_TOTALS),
  'GET /reports/reconciliation': () => PASSED_RECONCILIATION,
  'GET /reports/reconciliation/failures': () => ({ failureCount: 0, failures: [] }),
  'GET /reports/sales': () => buildSalesReport(),
  'GET /reports/sales/movers': () => SALES_MOVERS,
  'GET /reports/stock': () => buildReport(STOCK_TOTALS),
  'GET /sales': () => ({ sales: [], nextCursor: null }),
  'GET /sales/:id': () => ({ ...sale, reversals: [] }),
  'GET /stock-movements': () => ({ movements: [movement], nextCursor: null }),
  'GET /stock-movements/:id': () => movement,
};
