import { groupBy } from '@domain/groupBy';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, StatTile } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useTable } from '@/sync/hooks';

import type { HomeScope } from './useBranchRecords';
import { useStockAlerts } from './useStockAlerts';

export function LowStockTile({ branchIds }: HomeScope): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { can } = useSession();
  const branches = useTable('branch');
  const { low } = useStockAlerts(branchIds);
  const [isChoosingBranch, setIsChoosingBranch] = useState(false);
  const branchOptions = [...groupBy(low, (level) => level.branchId)].map(([branchId, levels]) => ({
    value: branchId,
    label: branches.get(branchId)?.name ?? '',
    description: t('dashboard.stock.items', { count: levels.length }),
  }));

  function openBranchStock(branchId: string | undefined): void {
    navigate('Stock', { filter: 'low', branchId });
  }

  // The stock list shows one branch at a time.
  function openLowStock(): void {
    if (branchOptions.length > 1) {
      setIsChoosingBranch(true);
    } else {
      openBranchStock(branchOptions[0]?.value);
    }
  }

  return (
    <>
      <StatTile
        icon="cube-outline"
        tone="error"
        label={t('dashboard.stock.low')}
        value={t('dashboard.stock.items', { count: low.length })}
        caption={t('dashboard.stock.soldOut', {
          count: low.filter((level) => level.qty === 0).length,
        })}
        onPress={can('manageStock') ? openLowStock : undefined}
      />
      <OptionSheet
        visible={isChoosingBranch}
        title={t('dashboard.stock.low')}
        options={branchOptions}
        onSelect={openBranchStock}
        onClose={() => setIsChoosingBranch(false)}
      />
    </>
  );
}
