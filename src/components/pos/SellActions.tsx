import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBadge } from '@/components/sync/SyncBadge';
import { IconButton, SelectPill } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useIsWideLayout } from '@/theme';

export function SellActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const { branch, branches, selectBranch } = useSession();

  return (
    <>
      <SyncBadge />
      {isWide && branches.length > 1 && (
        <SelectPill
          label={t('common.branch')}
          icon="storefront-outline"
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
          value={branch.id}
          onChange={selectBranch}
        />
      )}
      {!isWide && (
        <IconButton
          icon="receipt-outline"
          label={t('navigation.destinations.Transactions')}
          onPress={() => navigation.navigate('Transactions')}
        />
      )}
    </>
  );
}
