import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState, Screen, SkeletonList } from '@/components/ui';
import { useCartStore } from '@/contexts/useCart';

interface PosGateProps {
  title: string;
  children: ReactElement;
}

/** Shows `children` once this tab is the POS and its carts are loaded. */
export function PosGate({ title, children }: PosGateProps): ReactElement {
  const { t } = useTranslation();
  const store = useCartStore();
  const status = useStore(store.state, (state) => state.status);
  useEffect(() => store.attachScreen(), [store]);

  if (status === 'ready') return children;
  return (
    <Screen title={title}>
      {status === 'loading' ? (
        <SkeletonList />
      ) : (
        <EmptyState
          icon="browsers-outline"
          title={t('pos.locked.title')}
          message={t('pos.locked.message')}
          action={{ label: t('pos.locked.takeOver'), onPress: () => store.takeOver() }}
        />
      )}
    </Screen>
  );
}
