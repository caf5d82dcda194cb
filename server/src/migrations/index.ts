import { accountTables } from './001-accounts';
import { syncTables } from './002-sync';
import { catalogTables } from './003-catalog';
import { customerTables } from './004-customers';
import { bookingTables } from './005-bookings';
import { clinicTables } from './006-clinic';
import { cashTables } from './007-cash';
import { chargeTables } from './008-charges';
import { saleTables } from './009-sales';
import { stockTables } from './010-stock';
import { reportIndexes } from './011-report-indexes';

/** Applied in this order. A released migration never changes; add a new one. */
export const migrations = [
  { name: '001-accounts', sql: accountTables },
  { name: '002-sync', sql: syncTables },
  { name: '003-catalog', sql: catalogTables },
  { name: '004-customers', sql: customerTables },
  { name: '005-bookings', sql: bookingTables },
  { name: '006-clinic', sql: clinicTables },
  { name: '007-cash', sql: cashTables },
  { name: '008-charges', sql: chargeTables },
  { name: '009-sales', sql: saleTables },
  { name: '010-stock', sql: stockTables },
  { name: '011-report-indexes', sql: reportIndexes },
];
