import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTile } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';

import type { HomeScope } from './useBranchRecords';
import { useStockAlerts } from './useStockAlerts';

export function LowStockTile({ branchIds }: HomeScope): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useSession();
  const { low } = useStockAlerts(branchIds);

  return (
    <StatTile
      icon="cube-outline"
      tone="error"
      label={t('dashboard.stock.low')}
      value={t('dashboard.stock.items', { count: low.length })}
      caption={t('dashboard.stock.soldOut', {
        count: low.filter((level) => level.qty === 0).length,
      })}
      onPress={
        can('manageStock') ? () => navigation.navigate('Stock', { filter: 'low' }) : undefined
      }
    />
  );
}
