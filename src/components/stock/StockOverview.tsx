import { sumAmounts } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FittedText, GradientCard, Grid, Text } from '@/components/ui';
import { useFormat } from '@/i18n';

import { StockActions } from './StockActions';
import type { ItemLevel } from './stockLevels';

interface StockOverviewProps {
  branchId: string;
  levels: readonly ItemLevel[];
}

export function StockOverview({ branchId, levels }: StockOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const inStockCount = levels.filter((level) => level.qty > 0).length;

  return (
    <Grid columns={1} wideColumns={2}>
      <GradientCard gap="none">
        <Text variant="caption" tone="muted">
          {t('stock.totalValue')}
        </Text>
        <FittedText variant="display">
          {money(sumAmounts(levels.map((level) => level.value)))}
        </FittedText>
        <Text variant="caption" tone="muted">
          {t('stock.inStockCount', { inStockCount, count: levels.length })}
        </Text>
      </GradientCard>
      <StockActions branchId={branchId} />
    </Grid>
  );
}
