import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';

export function NoRoomsState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAdd = useSession().can('manageBusiness');
  const addRoom = (): void => navigation.navigate('RoomForm');

  return (
    <EmptyState
      icon="bed-outline"
      tone="hotel"
      title={t('bookings.rooms.emptyTitle')}
      message={t(canAdd ? 'bookings.rooms.emptyMessage' : 'bookings.rooms.emptyMessageForStaff')}
      action={
        canAdd ? { label: t('bookings.rooms.add'), icon: 'add', onPress: addRoom } : undefined
      }
    />
  );
}
