import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countVisitsAndStays } from '@/cart/bills';
import { Banner, Stack } from '@/components/ui';
import { useCart } from '@/contexts/useCart';
import { spacing } from '@/theme';

import { HeldCartsSheet } from './HeldCartsSheet';
import { useBills } from './useBills';

export function SellBanners(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const billCount = countVisitsAndStays(useBills());
  const heldCount = useCart().heldCarts.length;
  const [isHeldListOpen, setIsHeldListOpen] = useState(false);

  if (billCount === 0 && heldCount === 0 && !isHeldListOpen) return null;
  return (
    <Stack gap="sm" style={{ padding: spacing.md / 2 }}>
      {billCount > 0 && (
        <Banner
          icon="medkit-outline"
          message={t('pos.bills.banner', { count: billCount })}
          onPress={() => navigation.navigate('ReadyToBill')}
        />
      )}
      {heldCount > 0 && (
        <Banner
          icon="pause-circle-outline"
          message={t('pos.held.banner', { count: heldCount })}
          onPress={() => setIsHeldListOpen(true)}
        />
      )}
      {isHeldListOpen && <HeldCartsSheet onClose={() => setIsHeldListOpen(false)} />}
    </Stack>
  );
}
