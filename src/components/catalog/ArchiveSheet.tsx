import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateItem } from '@/api/items';
import type { Item } from '@/api/types';
import { useUpcomingBookings } from '@/components/bookings/bookingHooks';
import { UpcomingBookings } from '@/components/bookings/UpcomingBookings';
import { OnlineSubmitButton } from '@/components/sync/OnlineSubmitButton';
import { Banner, Sheet, Text, useToast } from '@/components/ui';
import { useRecords, useRecordsBy } from '@/sync/hooks';

export function ArchiveSheet({ item, onClose }: { item: Item; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  // A listed booking opens its own screen, which the sheet would cover.
  const isFocused = useIsFocused();
  const updateItem = useUpdateItem();
  const bookings = useUpcomingBookings('serviceId', item.id);
  const parentNames = useRecords('item')
    .filter(
      ({ archived, components }) =>
        !archived && components.some(({ itemId }) => itemId === item.id),
    )
    .map((parent) => parent.name);
  const hasStock = useRecordsBy('stock', 'itemId', item.id).some((stock) => stock.qty !== 0);

  async function archiveItem(): Promise<void> {
    await updateItem({ id: item.id, archived: true });
    onClose();
    toast.show(t('catalog.archive.done', { name: item.name }));
  }

  return (
    <Sheet
      visible={isFocused}
      title={t('catalog.archive.title', { name: item.name })}
      footer={
        <OnlineSubmitButton variant="danger" label={t('common.archive')} onPress={archiveItem} />
      }
      onClose={onClose}
    >
      <Text tone="muted">{t('catalog.archive.message')}</Text>
      {hasStock && <Banner tone="warning" message={t('catalog.archive.hasStock')} />}
      {parentNames.length > 0 && (
        <Banner
          tone="warning"
          message={t('catalog.archive.usedIn', { names: parentNames.join(', ') })}
        />
      )}
      {bookings.length > 0 && (
        <Banner tone="warning" message={t('catalog.archive.keepsBookings')} />
      )}
      <UpcomingBookings bookings={bookings} />
    </Sheet>
  );
}
