import type { Interval } from '@domain/reports/periods';

import type { BreakdownDefinition } from '@/reports/definition';
import {
  createTimeLabel,
  formatHourRange,
  getCategoryLabel,
  getDepartmentLabel,
  getDepartmentTone,
  getMethodLabel,
} from '@/reports/rowLabels';

const BY_LINE = {
  columns: [
    'qty',
    'grossSales',
    'discounts',
    'returns',
    'netSales',
    'grossProfit',
    'marginPercent',
    'total',
  ],
  mainFigure: 'netSales',
  comparedFigure: 'netSales',
} as const;

const BY_SALE = {
  columns: [
    'transactionCount',
    'averageSale',
    'netSales',
    'grossProfit',
    'marginPercent',
    'tax',
    'total',
  ],
  mainFigure: 'netSales',
  comparedFigure: 'netSales',
} as const;

function defineTimeBreakdown(interval: Interval): BreakdownDefinition {
  return {
    ...BY_SALE,
    groupBy: interval,
    timeField: 'key',
    captionFigures: ['transactionCount'],
    getLabel: createTimeLabel(interval),
  };
}

export const SALES_BREAKDOWNS = {
  department: {
    ...BY_LINE,
    groupBy: 'department',
    getLabel: getDepartmentLabel,
    getTone: getDepartmentTone,
  },
  item: { ...BY_LINE, groupBy: 'item', isSearchable: true, captionFigures: ['qty'] },
  category: { ...BY_LINE, groupBy: 'category', isSearchable: true, getLabel: getCategoryLabel },
  method: {
    groupBy: 'method',
    columns: ['transactionCount', 'total'],
    mainFigure: 'total',
    comparedFigure: 'total',
    captionFigures: ['transactionCount'],
    getLabel: getMethodLabel,
  },
  branch: { ...BY_SALE, groupBy: 'branch', isSearchable: true },
  cashier: {
    ...BY_SALE,
    groupBy: 'cashier',
    isSearchable: true,
    captionFigures: ['transactionCount'],
  },
  customer: {
    ...BY_SALE,
    groupBy: 'customer',
    isSearchable: true,
    captionFigures: ['transactionCount'],
    getLabel: ({ key, label }, { t }) => (key ? label : t('reports.rows.noCustomer')),
  },
  hour: {
    ...BY_SALE,
    groupBy: 'hour',
    timeField: 'key',
    defaultDirection: 'asc',
    getLabel: ({ key }) => formatHourRange(Number(key)),
  },
  day: defineTimeBreakdown('day'),
  week: defineTimeBreakdown('week'),
  month: defineTimeBreakdown('month'),
  belowCost: {
    groupBy: 'belowCost',
    columns: ['qty', 'discounts', 'netSales', 'costOfGoods', 'grossProfit'],
    mainFigure: 'grossProfit',
    defaultDirection: 'asc',
    captionFigures: ['netSales', 'costOfGoods'],
    isSearchable: true,
    isSelection: true,
    emptyMessage: 'belowCost',
  },
  taxRate: {
    groupBy: 'taxRate',
    columns: ['transactionCount', 'netSales', 'tax', 'rounding', 'total'],
    mainFigure: 'tax',
    captionFigures: ['netSales'],
    getLabel: ({ key }, { t, format }) =>
      t('reports.rows.taxRate', { rate: format.percent(Number(key), { maxDecimals: 3 }) }),
  },
  discounts: {
    groupBy: 'cashier',
    columns: ['grossSales', 'discounts', 'returns', 'voidCount', 'refundCount', 'netSales'],
    mainFigure: 'discounts',
    captionFigures: ['grossSales'],
    isSearchable: true,
    getTone: () => 'warning',
  },
  returns: {
    groupBy: 'cashier',
    columns: ['grossSales', 'discounts', 'returns', 'voidCount', 'refundCount', 'netSales'],
    mainFigure: 'returns',
    captionFigures: ['voidCount', 'refundCount'],
    isSearchable: true,
    getTone: () => 'warning',
  },
} satisfies Record<string, BreakdownDefinition>;
