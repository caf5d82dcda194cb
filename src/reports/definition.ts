import type { Permission } from '@domain/permissions';
import type { ReportName } from '@domain/reports/definitions';
import type { Period } from '@domain/reports/periods';
import type { TFunction } from 'i18next';
import type { ComponentType } from 'react';

import type { RecordQuery, ReportQuery, ReportRow, Reports } from '@/api/reports';
import type { IconName } from '@/components/ui';
import type { Format } from '@/i18n';
import type { messages } from '@/i18n/en/reports';
import type { Tone } from '@/theme';

import type { FigureName } from './figures';

export type ViewName = keyof typeof messages.views;

/** What a definition needs to word a row. */
export interface Wording {
  t: TFunction;
  format: Format;
  period: Period;
  getBranchName: (branchId: string | undefined) => string;
}

export interface BreakdownDefinition {
  groupBy: string;
  /** The figures in the table and the sort menu. Those that the user may not see are left out. */
  columns: readonly FigureName[];
  /** What a phone row shows, and rows are ranked by, until another sort is chosen. */
  mainFigure: FigureName;
  /** What a phone row shows below its label. Without any, it shows the change. */
  captionFigures?: readonly FigureName[];
  /** The figure that the rows' `comparisonValue` holds. */
  comparedFigure?: FigureName;
  /** The field that orders rows in time. They are then listed by it instead of ranked. */
  timeField?: 'key' | 'closedAt';
  defaultDirection?: 'asc' | 'desc';
  /** Set where labels are names that users typed, which the server can search and sort. */
  isSearchable?: boolean;
  /** The rows are a selection, so they have no totals and no shares. */
  isSelection?: boolean;
  /** The message for a breakdown without rows, where that is good news. */
  emptyMessage?: keyof typeof messages.emptyViews;
  getLabel?: (row: ReportRow, wording: Wording) => string;
  getDetail?: (row: ReportRow, wording: Wording) => string;
  getTone?: (row: ReportRow) => Tone;
  /** Overrides which records a row opens. */
  getRecordQuery?: (row: ReportRow) => Partial<RecordQuery>;
  /** Replaces the phone's rows, and the table, with a card for each row. */
  RowCard?: ComponentType<{ row: ReportRow; query: ReportQuery }>;
}

export interface PanelProps<Name extends ReportName> {
  report: Reports[Name];
  query: ReportQuery;
  /** Opens a figure's definition. */
  onExplain: (figure: FigureName) => void;
}

/** One chip of a report: a panel of its own, a breakdown, or a panel above a breakdown. */
export interface ViewDefinition<Name extends ReportName> {
  name: ViewName;
  permission?: Permission;
  Panel?: ComponentType<PanelProps<Name>>;
  breakdown?: BreakdownDefinition;
}

export interface KeyFigure {
  figure: FigureName;
  /** The view that lists what the figure counts. */
  view?: ViewName;
}

export interface ReportDefinition<Name extends ReportName> {
  name: Name;
  Headline: ComponentType<PanelProps<Name>>;
  /** In order of importance. Those that the user may not see are left out. */
  keyFigures: readonly KeyFigure[];
  phoneKeyFigureCount: number;
  views: readonly [ViewDefinition<Name>, ...ViewDefinition<Name>[]];
  /** The default is a report without rows. */
  isEmpty?: (report: Reports[Name]) => boolean;
}

export const REPORT_ICONS = {
  sales: 'trending-up-outline',
  cashflow: 'wallet-outline',
  'doctor-fees': 'medkit-outline',
  stock: 'cube-outline',
  profit: 'pie-chart-outline',
} as const satisfies Record<ReportName, IconName>;

export const REPORT_ROUTES = {
  sales: 'SalesReport',
  cashflow: 'CashFlowReport',
  'doctor-fees': 'DoctorFeeReport',
  stock: 'StockReport',
  profit: 'ProfitReport',
} as const satisfies Record<ReportName, string>;
