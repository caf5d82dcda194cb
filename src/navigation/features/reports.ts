import { REPORT_PERMISSIONS, type CheckName, type ReportName } from '@domain/reports/definitions';

import type { ViewName } from '@/reports/definition';
import { CashFlowReportScreen } from '@/screens/reports/cashflow/CashFlowReportScreen';
import { DoctorFeeReportScreen } from '@/screens/reports/fees/DoctorFeeReportScreen';
import { DoctorPayoutScreen } from '@/screens/reports/fees/DoctorPayoutScreen';
import { DoctorStatementScreen } from '@/screens/reports/fees/DoctorStatementScreen';
import { LossesReportScreen } from '@/screens/reports/overview/LossesReportScreen';
import { ReportsScreen } from '@/screens/reports/overview/ReportsScreen';
import { ProfitReportScreen } from '@/screens/reports/profit/ProfitReportScreen';
import { CheckFailuresScreen } from '@/screens/reports/reconciliation/CheckFailuresScreen';
import { ReconciliationScreen } from '@/screens/reports/reconciliation/ReconciliationScreen';
import { ReportRecordsScreen } from '@/screens/reports/ReportRecordsScreen';
import { SalesReportScreen } from '@/screens/reports/sales/SalesReportScreen';
import { StockReportScreen } from '@/screens/reports/stock/StockReportScreen';

import type { ScreenDefinition } from '../types';

type ReportParams = { view?: ViewName } | undefined;

export type ReportsParamList = {
  Reports: undefined;
  SalesReport: ReportParams;
  CashFlowReport: ReportParams;
  DoctorFeeReport: ReportParams;
  StockReport: ReportParams;
  ProfitReport: ReportParams;
  LossesReport: undefined;
  ReportRecords: {
    report: ReportName;
    from: string;
    to: string;
    branch: string;
    figure?: string;
    groupBy?: string;
    rowKey?: string;
    title?: string;
  };
  DoctorStatement: { doctorId: string };
  DoctorPayout: { doctorId: string; branchId?: string };
  Reconciliation: { report?: ReportName } | undefined;
  CheckFailures: { check: CheckName };
};

const ANY_REPORT = Object.values(REPORT_PERMISSIONS);

export const reportsScreens: ScreenDefinition[] = [
  { name: 'Reports', component: ReportsScreen, path: 'reports', permission: ANY_REPORT },
  {
    name: 'SalesReport',
    component: SalesReportScreen,
    path: 'reports/sales',
    permission: REPORT_PERMISSIONS.sales,
  },
  {
    name: 'CashFlowReport',
    component: CashFlowReportScreen,
    path: 'reports/cashflow',
    permission: REPORT_PERMISSIONS.cashflow,
  },
  {
    name: 'DoctorFeeReport',
    component: DoctorFeeReportScreen,
    path: 'reports/doctor-fees',
    permission: REPORT_PERMISSIONS['doctor-fees'],
  },
  {
    name: 'StockReport',
    component: StockReportScreen,
    path: 'reports/stock',
    permission: REPORT_PERMISSIONS.stock,
  },
  {
    name: 'ProfitReport',
    component: ProfitReportScreen,
    path: 'reports/profit',
    permission: REPORT_PERMISSIONS.profit,
  },
  {
    name: 'LossesReport',
    component: LossesReportScreen,
    path: 'reports/losses',
    permission: REPORT_PERMISSIONS.profit,
  },
  {
    name: 'ReportRecords',
    component: ReportRecordsScreen,
    path: 'reports/:report/records',
    permission: ANY_REPORT,
  },
  {
    name: 'DoctorStatement',
    component: DoctorStatementScreen,
    path: 'reports/doctors/:doctorId',
    permission: REPORT_PERMISSIONS['doctor-fees'],
  },
  {
    name: 'DoctorPayout',
    component: DoctorPayoutScreen,
    path: 'reports/doctors/:doctorId/payout',
    permission: 'manageCash',
  },
  {
    name: 'Reconciliation',
    component: ReconciliationScreen,
    path: 'reports/reconciliation',
    permission: ANY_REPORT,
  },
  {
    name: 'CheckFailures',
    component: CheckFailuresScreen,
    path: 'reports/checks/:check',
    permission: ANY_REPORT,
  },
];
