// Written by hand from the product's permission table, and never derived from `permissions.ts`.

/** A `user` is signed in and has no business. A `trustedCashier` has every switch on. */
const OWNER = ['owner'];
const SELLERS = ['owner', 'cashier', 'trustedCashier', 'restrictedCashier'];
const UNRESTRICTED_SELLERS = ['owner', 'cashier', 'trustedCashier'];
const SALES_READERS = ['owner', 'trustedCashier'];
const FRONT_DESK = [...SELLERS, 'doctor'];
const PET_STAFF = [...FRONT_DESK, 'groomer'];
const DOCTORS = ['owner', 'doctor'];
const STOCK_KEEPERS = ['owner', 'inventory'];
const STAFF = [...PET_STAFF, 'inventory'];
const USERS = [...STAFF, 'user'];
const ANYONE = [...USERS, 'visitor'];

/**
 * What the request's ids belong to. `branch`: staff of another branch get 403, and another
 * business 404. `business`: only another business is refused. `caller`: it names no shared record.
 */
type Scope = 'branch' | 'business' | 'caller';

/** A visitor who is not listed gets 401, and any other caller `refusalStatus`, by default 403. */
type AccessRow = [operation: string, callers: string[], scope: Scope, refusalStatus?: number];

export const ACCESS_TABLE: AccessRow[] = [
  ['GET /health', ANYONE, 'caller'],
  ['POST /auth/register', ANYONE, 'caller'],
  ['POST /auth/login', ANYONE, 'caller'],
  ['POST /auth/password-reset', ANYONE, 'caller'],
  ['POST /auth/password-reset/confirm', ANYONE, 'caller'],
  ['POST /auth/logout', USERS, 'caller'],
  ['GET /me', USERS, 'caller'],
  ['POST /me/password', USERS, 'caller'],
  ['GET /me/sessions', USERS, 'caller'],
  ['DELETE /me/sessions/{id}', USERS, 'caller'],
  ['POST /businesses', ['user'], 'caller', 409],
  ['POST /invites/accept', ['user'], 'caller', 409],
  ['POST /devices', STAFF, 'caller'],
  ['GET /sync', STAFF, 'caller'],
  ['POST /sync', STAFF, 'business'],

  // Sell, shifts, transactions
  ['sale.complete', SELLERS, 'branch'],
  ['sale.complete of a charge', SELLERS, 'branch'],
  ['shift.open', SELLERS, 'branch'],
  ['shift.close', ['owner', 'cashier'], 'branch'], // A cashier closes only their own.
  ['GET /shifts/{id}', SELLERS, 'branch'],
  ['GET /sales', SELLERS, 'branch'],
  ['GET /sales/{id}', SELLERS, 'branch'],
  ['GET /customers/{id}/summary', SELLERS, 'business'],

  // Give discounts, record drawer expenses
  ['sale.complete with a discount', UNRESTRICTED_SELLERS, 'branch'],
  ['cashEntry.create', UNRESTRICTED_SELLERS, 'branch'],
  ['cashEntry.transfer', UNRESTRICTED_SELLERS, 'branch'],
  ['GET /cash-entries/{id}', UNRESTRICTED_SELLERS, 'branch'], // Its author, or with the report.

  // Void, refund, override a price, write off, payouts
  ['POST /sales/{id}/void', OWNER, 'branch'],
  ['POST /sales/{id}/refunds', OWNER, 'branch'],
  ['POST /sales/{id}/review', OWNER, 'branch'],
  ['sale.complete at another price', OWNER, 'branch'],
  ['POST /charges/{id}/write-off', OWNER, 'branch'],
  ['POST /doctor-payouts', OWNER, 'branch'],
  ['POST /cash-entries/{id}/reversal', OWNER, 'branch'],
  ['POST /shifts/{id}/review', OWNER, 'branch'],
  ['cashEntry.create from the bank', OWNER, 'branch'],
  ['cashEntry.addOpeningBalance', OWNER, 'branch'],
  ['GET /branches/{id}/opening-balances', OWNER, 'branch'],
  ['POST /stock/deliveries from a drawer', OWNER, 'branch'],
  ['POST /rejected-mutations/{id}/record', OWNER, 'business'],
  ['POST /rejected-mutations/{id}/dismiss', OWNER, 'business'],

  // Create and move bookings, register customers and pets, open a walk-in
  ['booking.create', FRONT_DESK, 'branch'],
  ['booking.create of a stay', FRONT_DESK, 'branch'],
  ['booking.update', FRONT_DESK, 'branch'],
  ['customer.create', FRONT_DESK, 'caller'],
  ['customer.update', FRONT_DESK, 'business'],
  ['pet.create', FRONT_DESK, 'business'],
  ['pet.update', FRONT_DESK, 'business'],
  ['visit.open', FRONT_DESK, 'branch'],
  ['visit.dismiss', FRONT_DESK, 'branch'],

  // See a booking and change its status; this one is the groomer's own
  ['GET /bookings', PET_STAFF, 'branch'],
  ['GET /bookings/{id}', PET_STAFF, 'branch'],
  ['booking.setStatus', PET_STAFF, 'branch'],

  // Examine, prescribe, admit, discharge
  ['visit.start', DOCTORS, 'branch'],
  ['visit.update', DOCTORS, 'branch'],
  ['visit.finish', DOCTORS, 'branch'],
  ['visit.admit', DOCTORS, 'branch'],
  ['visit.changeRoom', DOCTORS, 'branch'],
  ['visit.discharge', DOCTORS, 'branch'],
  ['charge.add', DOCTORS, 'branch'],
  ['charge.remove', DOCTORS, 'branch'],
  ['prescription.add', DOCTORS, 'branch'],

  // Read the medical record; add notes, photos and inpatient charges. The visit is in progress.
  ['GET /pets/{id}/medical-record', PET_STAFF, 'business'],
  ['GET /pets/{id}/vitals', PET_STAFF, 'business'],
  ['GET /visits/{id}', PET_STAFF, 'branch'],
  ['GET /charges/{id}', PET_STAFF, 'branch'],
  ['GET /photos/{id}', PET_STAFF, 'business'],
  ['PUT /photos/{id}', PET_STAFF, 'caller'],
  ['note.add', PET_STAFF, 'business'],
  ['note.add to a visit', PET_STAFF, 'branch'],
  ['attachment.add', PET_STAFF, 'branch'],
  ['charge.add to an inpatient', PET_STAFF, 'branch'],

  // Products, drugs, compounds, stock, costs, stock report
  ['POST /items product', STOCK_KEEPERS, 'branch'],
  ['PATCH /items/{id} product', STOCK_KEEPERS, 'branch'],
  ['PATCH /items/{id} compound', STOCK_KEEPERS, 'business'],
  ['POST /imports/items', STOCK_KEEPERS, 'branch'],
  ['GET /exports/items', STOCK_KEEPERS, 'branch'],
  ['GET /stock-movements', STOCK_KEEPERS, 'branch'],
  ['GET /stock-movements/{id}', STOCK_KEEPERS, 'branch'],
  ['POST /stock-movements', STOCK_KEEPERS, 'branch'],
  ['POST /stock/deliveries', STOCK_KEEPERS, 'branch'],
  ['POST /stock/counts', STOCK_KEEPERS, 'branch'],
  ['POST /stock/write-offs', STOCK_KEEPERS, 'branch'],
  ['POST /stock/revaluations', STOCK_KEEPERS, 'branch'],
  ['POST /stock/transfers', ['owner'], 'branch'], // These inventory staff work at only one end.
  ['GET /reports/stock', STOCK_KEEPERS, 'branch'],
  ['GET /reports/stock/records', STOCK_KEEPERS, 'branch'],
  ['GET /reports/reconciliation stock', STOCK_KEEPERS, 'branch'],
  ['GET /reports/{name}/export stock', STOCK_KEEPERS, 'branch'],

  // Sales and cash flow reports, marketing export
  ['GET /reports/sales', SALES_READERS, 'branch'],
  ['GET /reports/sales/movers', SALES_READERS, 'branch'],
  ['GET /reports/sales/records', SALES_READERS, 'branch'],
  ['GET /reports/cashflow', SALES_READERS, 'branch'],
  ['GET /reports/cashflow/shifts', SALES_READERS, 'branch'],
  ['GET /reports/cashflow/records', SALES_READERS, 'branch'],
  ['GET /reports/{name}/export sales', SALES_READERS, 'branch'],
  ['GET /reports/{name}/export cashflow', SALES_READERS, 'branch'],
  ['GET /marketing/segment', SALES_READERS, 'caller'],
  ['GET /marketing/segment/export', SALES_READERS, 'caller'],

  // Services, packages, rooms, slots, staff, fees, settings, other reports
  ['POST /items service', OWNER, 'caller'],
  ['POST /items package', OWNER, 'business'],
  ['PATCH /items/{id} service', OWNER, 'business'],
  ['POST /rooms', OWNER, 'branch'],
  ['PATCH /rooms/{id}', OWNER, 'branch'],
  ['POST /doctor-slots', OWNER, 'branch'],
  ['PUT /doctor-slots/{id}', OWNER, 'branch'],
  ['DELETE /doctor-slots/{id}', OWNER, 'branch'],
  ['PATCH /staff/{id}', OWNER, 'business'],
  ['PATCH /staff/{id}/fees', OWNER, 'business'],
  ['GET /invites', OWNER, 'caller'],
  ['POST /invites', OWNER, 'business'],
  ['POST /invites/{id}/resend', OWNER, 'business'],
  ['POST /invites/{id}/revoke', OWNER, 'business'],
  ['PATCH /business', OWNER, 'caller'],
  ['GET /business/export', OWNER, 'caller'],
  ['GET /audit-entries', OWNER, 'caller'],
  ['POST /branches', OWNER, 'caller'],
  ['PATCH /branches/{id}', OWNER, 'business'],
  ['POST /cash-categories', OWNER, 'caller'],
  ['PATCH /cash-categories/{id}', OWNER, 'business'],
  ['POST /imports/customers', OWNER, 'caller'],
  ['GET /exports/customers', OWNER, 'caller'],
  ['GET /reports/overview', OWNER, 'branch'],
  ['GET /reports/doctor-fees', OWNER, 'branch'],
  ['GET /reports/doctor-fees/statement', OWNER, 'branch'],
  ['GET /reports/doctor-fees/records', OWNER, 'branch'],
  ['GET /reports/profit', OWNER, 'branch'],
  ['GET /reports/profit/records', OWNER, 'branch'],
  ['GET /reports/reconciliation', OWNER, 'branch'],
  ['GET /reports/reconciliation/failures', OWNER, 'branch'],
  ['GET /reports/{name}/export doctor-fees', OWNER, 'branch'],
  ['GET /reports/{name}/export profit', OWNER, 'branch'],
  ['GET /reports/{name}/export reconciliation', OWNER, 'branch'],
  ['GET /reports/{name}/export month-end', OWNER, 'branch'],
];
