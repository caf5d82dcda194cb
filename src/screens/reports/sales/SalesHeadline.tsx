import type { ReactElement } from 'react';

import { useSalesMovers } from '@/api/reports';
import { HeadlineFigure } from '@/components/reports/HeadlineFigure';
import { TrendChart } from '@/components/reports/TrendChart';
import { useWording } from '@/components/reports/useWording';
import { Card } from '@/components/ui';
import type { PanelProps } from '@/reports/definition';
import { describeSales } from '@/reports/sentences';

export function SalesHeadline({ report, query, onExplain }: PanelProps<'sales'>): ReactElement {
  const wording = useWording(query);
  const movers = useSalesMovers({ ...query, groupBy: 'department' });
  const sentence =
    movers.data && !movers.isPlaceholderData ? describeSales(report, movers.data, wording) : '';

  return (
    <Card grow>
      <HeadlineFigure figure="netSales" report={report} sentence={sentence} onPress={onExplain} />
      <TrendChart name="sales" figure="netSales" report={report} scope={query} />
    </Card>
  );
}
