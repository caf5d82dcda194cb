import type { ReactElement } from 'react';

import { ReportShell } from '@/components/reports/ReportShell';
import { StatementCard } from '@/components/reports/StatementCard';
import type { PanelProps, ReportDefinition } from '@/reports/definition';
import { FEE_SPLIT_STATEMENT, FEE_STATEMENT } from '@/reports/statements';
import { useIsWideLayout } from '@/theme';

import { DoctorCard } from './DoctorCard';
import { FeeHeadline, FeeTrend } from './FeeHeadline';

/** The wide layout's headline already holds the chart. */
function FeeSummary(props: PanelProps<'doctor-fees'>): ReactElement {
  const isWide = useIsWideLayout();
  return (
    <>
      {!isWide && <FeeTrend {...props} />}
      <StatementCard {...props} name="doctor-fees" lines={FEE_STATEMENT} />
      <StatementCard {...props} name="doctor-fees" lines={FEE_SPLIT_STATEMENT} />
    </>
  );
}

const BY_FEES = {
  columns: [
    'serviceCount',
    'openingPayable',
    'accruedFees',
    'reversedFees',
    'paidFees',
    'closingPayable',
  ],
  mainFigure: 'accruedFees',
  comparedFigure: 'accruedFees',
  isSearchable: true,
  getTone: () => 'clinic' as const,
} as const;

const doctorFeeReport: ReportDefinition<'doctor-fees'> = {
  name: 'doctor-fees',
  Headline: FeeHeadline,
  keyFigures: [
    { figure: 'openingPayable' },
    { figure: 'reversedFees' },
    { figure: 'paidFees' },
    { figure: 'closingPayable', view: 'doctor' },
  ],
  phoneKeyFigureCount: 0,
  views: [
    { name: 'doctor', breakdown: { ...BY_FEES, groupBy: 'doctor', RowCard: DoctorCard } },
    {
      name: 'service',
      breakdown: {
        ...BY_FEES,
        groupBy: 'service',
        columns: [
          'serviceCount',
          'accruedFees',
          'clientPaidFees',
          'awaitingFees',
          'sinceReversedFees',
          'reversedFees',
        ],
        captionFigures: ['serviceCount'],
      },
    },
    {
      name: 'branch',
      breakdown: { ...BY_FEES, groupBy: 'branch', captionFigures: ['closingPayable'] },
    },
    { name: 'summary', Panel: FeeSummary },
  ],
};

export function DoctorFeeReportScreen(): ReactElement {
  return <ReportShell definition={doctorFeeReport} />;
}
