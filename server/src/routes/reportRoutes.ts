import { createReportController, exportReport } from '../controllers/reportController';
import type { Permission } from '../domain/permissions';
import { REPORT_PERMISSIONS } from '../domain/reports/definitions';
import { defineRoute } from '../http/route';
import {
  cashQuery,
  cashRecordsQuery,
  cashResponse,
  shiftsQuery,
  shiftsResponse,
} from '../schemas/reports/cashReportSchemas';
import {
  comparedQuery,
  exportParams,
  recordsResponse,
} from '../schemas/reports/commonReportSchemas';
import {
  feeQuery,
  feeRecordsQuery,
  feeResponse,
  statementQuery,
  statementResponse,
} from '../schemas/reports/feeReportSchemas';
import {
  overviewResponse,
  profitQuery,
  profitRecordsQuery,
  profitResponse,
} from '../schemas/reports/profitReportSchemas';
import {
  failuresQuery,
  failuresResponse,
  reconciliationQuery,
  reconciliationResponse,
} from '../schemas/reports/reconciliationSchemas';
import {
  moversQuery,
  moversResponse,
  salesQuery,
  salesRecordsQuery,
  salesResponse,
} from '../schemas/reports/salesReportSchemas';
import {
  stockQuery,
  stockRecordsQuery,
  stockResponse,
} from '../schemas/reports/stockReportSchemas';
import { getCashReport, listCashRecords } from '../services/reports/cashflow/cashReport';
import { getShiftReport } from '../services/reports/cashflow/shiftReport';
import { getDoctorStatement } from '../services/reports/fees/doctorStatement';
import { getFeeReport, listFeeRecords } from '../services/reports/fees/feeReport';
import { getOverviewReport } from '../services/reports/overviewReport';
import { getProfitReport, listProfitRecords } from '../services/reports/profit/profitReport';
import {
  getReconciliation,
  listFailures,
} from '../services/reports/reconciliation/reconciliationReport';
import { getSalesMovers } from '../services/reports/sales/salesMovers';
import { listSalesRecords } from '../services/reports/sales/salesRecords';
import { getSalesReport } from '../services/reports/sales/salesReport';
import { getStockReport, listStockRecords } from '../services/reports/stock/stockReport';

/** The service narrows this to the report or check that the request names. */
const ANY_REPORT_ACCESS: Permission[] = [...new Set(Object.values(REPORT_PERMISSIONS))];

export const reportRoutes = [
  defineRoute({
    method: 'get',
    path: '/reports/overview',
    summary: 'Get the main figure of each report',
    access: REPORT_PERMISSIONS.overview,
    query: comparedQuery,
    response: overviewResponse,
    controller: createReportController(getOverviewReport),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/sales',
    summary: 'Get the sales report',
    access: REPORT_PERMISSIONS.sales,
    query: salesQuery,
    response: salesResponse,
    controller: createReportController(getSalesReport),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/sales/movers',
    summary: 'List the largest rises and falls in net sales',
    access: REPORT_PERMISSIONS.sales,
    query: moversQuery,
    response: moversResponse,
    controller: createReportController(getSalesMovers),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/sales/records',
    summary: 'List the records behind a sales figure',
    access: REPORT_PERMISSIONS.sales,
    query: salesRecordsQuery,
    response: recordsResponse,
    controller: createReportController(listSalesRecords),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/cashflow',
    summary: 'Get the cash flow report',
    access: REPORT_PERMISSIONS.cashflow,
    query: cashQuery,
    response: cashResponse,
    controller: createReportController(getCashReport),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/cashflow/shifts',
    summary: 'List closed shifts with their expected and counted cash',
    access: REPORT_PERMISSIONS.cashflow,
    query: shiftsQuery,
    response: shiftsResponse,
    controller: createReportController(getShiftReport),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/cashflow/records',
    summary: 'List the records behind a cash flow figure',
    access: REPORT_PERMISSIONS.cashflow,
    query: cashRecordsQuery,
    response: recordsResponse,
    controller: createReportController(listCashRecords),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/doctor-fees',
    summary: 'Get the doctor fee report',
    access: REPORT_PERMISSIONS['doctor-fees'],
    query: feeQuery,
    response: feeResponse,
    controller: createReportController(getFeeReport),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/doctor-fees/statement',
    summary: "Get one doctor's statement",
    access: REPORT_PERMISSIONS['doctor-fees'],
    query: statementQuery,
    response: statementResponse,
    controller: createReportController(getDoctorStatement),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/doctor-fees/records',
    summary: 'List the records behind a doctor fee figure',
    access: REPORT_PERMISSIONS['doctor-fees'],
    query: feeRecordsQuery,
    response: recordsResponse,
    controller: createReportController(listFeeRecords),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/stock',
    summary: 'Get the stock valuation report',
    access: REPORT_PERMISSIONS.stock,
    query: stockQuery,
    response: stockResponse,
    controller: createReportController(getStockReport),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/stock/records',
    summary: 'List the movements behind a stock figure',
    access: REPORT_PERMISSIONS.stock,
    query: stockRecordsQuery,
    response: recordsResponse,
    controller: createReportController(listStockRecords),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/profit',
    summary: 'Get the profit report',
    access: REPORT_PERMISSIONS.profit,
    query: profitQuery,
    response: profitResponse,
    controller: createReportController(getProfitReport),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/profit/records',
    summary: 'List the records behind a profit figure',
    access: REPORT_PERMISSIONS.profit,
    query: profitRecordsQuery,
    response: recordsResponse,
    controller: createReportController(listProfitRecords),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/reconciliation',
    summary: 'Run the reconciliation checks',
    access: ANY_REPORT_ACCESS,
    query: reconciliationQuery,
    response: reconciliationResponse,
    controller: createReportController(getReconciliation),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/reconciliation/failures',
    summary: 'List the records that fail one check',
    access: ANY_REPORT_ACCESS,
    query: failuresQuery,
    response: failuresResponse,
    controller: createReportController(listFailures),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/{name}/export',
    summary: 'Download a report, or all of them as month-end, as a ZIP of CSV files',
    access: ANY_REPORT_ACCESS,
    params: exportParams,
    query: comparedQuery,
    responseFileType: 'application/zip',
    controller: exportReport,
  }),
];
