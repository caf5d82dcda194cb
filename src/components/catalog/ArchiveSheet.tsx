import { isActiveBooking } from '@domain/bookings/bookingStatus';
import { fromWallClockTime, getDatePart } from '@domain/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateItem } from '@/api/items';
import type { Booking, Item } from '@/api/types';
import { OnlineSubmitButton } from '@/components/sync/OnlineSubmitButton';
import { Banner, ListCard, ListRow, SectionHeader, Sheet, Text, useToast } from '@/components/ui';
import { useToday } from '@/contexts/useToday';
import { useFormat } from '@/i18n';
import { useRecord, useRecords, useRecordsBy } from '@/sync/hooks';

import { joinParts } from './useItemText';

function AffectedBookingRow({ booking }: { booking: Booking }): ReactElement {
  const { dateTime, timeZone } = useFormat();
  const pet = useRecord('pet', booking.petId);
  const branch = useRecord('branch', booking.branchId);
  // Read in the formatter's own zone, a wall-clock time is shown unchanged.
  const start = dateTime(fromWallClockTime(booking.start, timeZone));

  return (
    <ListRow
      icon="calendar-outline"
      title={pet?.name ?? ''}
      subtitle={joinParts([start, branch?.name])}
    />
  );
}

export function ArchiveSheet({ item, onClose }: { item: Item; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const today = useToday();
  const updateItem = useUpdateItem();
  const bookings = useRecordsBy('booking', 'serviceId', item.id)
    .filter((booking) => isActiveBooking(booking) && getDatePart(booking.end) >= today)
    .sort((a, b) => a.start.localeCompare(b.start));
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
      visible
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
        <>
          <SectionHeader title={t('catalog.archive.bookings', { count: bookings.length })} />
          <ListCard>
            {bookings.map((booking) => (
              <AffectedBookingRow key={booking.id} booking={booking} />
            ))}
          </ListCard>
        </>
      )}
    </Sheet>
  );
}
