import { calculateBookingPrice, summarizeRoomNights } from '@domain/bookings/bookingCharges';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { Divider, KeyValueRow, Stack } from '@/components/ui';
import { useFormat } from '@/i18n';
import { readBookingPrices } from '@/sync/localSchedule';

import { useScheduleView } from './useScheduleView';
import { useTotalLabel } from './useTotalLabel';

/** What `booking` costs at today's prices, line by line. */
export function BookingPriceRows({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const totalLabel = useTotalLabel();
  const prices = readBookingPrices(useScheduleView(), booking);

  return (
    <Stack gap="sm">
      {summarizeRoomNights(booking, prices.rooms).map((line) => (
        <KeyValueRow
          key={line.roomId}
          label={`${line.roomName} · ${t('bookings.nights', { count: line.nightCount })}`}
          value={format.money(line.amount)}
        />
      ))}
      {prices.service && (
        <KeyValueRow label={prices.service.name} value={format.money(prices.service.price)} />
      )}
      <Divider />
      <KeyValueRow
        emphasis="strong"
        label={totalLabel}
        value={format.money(calculateBookingPrice(booking, prices))}
      />
    </Stack>
  );
}
