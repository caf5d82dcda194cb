import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useDeviceShift } from '@/contexts/useOpenShifts';
import { useFormat } from '@/i18n';

export function ShiftBanner(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const shift = useDeviceShift(useSession().branch.id);
  const message = shift
    ? t('dashboard.shift.open', { time: format.time(shift.openedAt) })
    : t('dashboard.shift.none');

  return (
    <Banner icon="wallet-outline" message={message} onPress={() => navigation.navigate('Cash')} />
  );
}
