import { getCheckOutDateRange, getCheckOutTime } from '@domain/bookings/bookingChanges';
import { getDatePart } from '@domain/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { Button, Card, DateField, Sheet, useToast } from '@/components/ui';
import { useFormat } from '@/i18n';

import { useWallClockNow } from './bookingHooks';
import { BookingPriceRows } from './BookingPriceRows';
import { useBookingText } from './useBookingText';
import { useStatusChange } from './useStatusChange';

interface CheckOutSheetProps {
  booking: Booking;
  onClose: () => void;
}

export function CheckOutSheet({ booking, onClose }: CheckOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const now = useWallClockNow();
  const { petName } = useBookingText(booking);
  const changeStatus = useStatusChange(booking);
  const dateRange = getCheckOutDateRange(booking, getDatePart(now));
  const [checkOutDate, setCheckOutDate] = useState(() =>
    getDatePart(getCheckOutTime(booking, now)),
  );
  const plannedDate = getDatePart(booking.end);
  const plannedDateWarning = t('bookings.checkOut.plannedDate', { date: format.date(plannedDate) });

  async function checkOut(): Promise<void> {
    await changeStatus({ status: 'done', checkOutDate });
    onClose();
    toast.show(t('bookings.readyToBillToast', { petName }));
  }

  return (
    <Sheet
      visible
      title={t('bookings.checkOut.title', { petName })}
      onClose={onClose}
      footer={<Button label={t('bookings.checkOut.confirm')} onPress={checkOut} />}
    >
      <DateField
        label={t('bookings.checkOut.date')}
        value={checkOutDate}
        onChange={setCheckOutDate}
        {...dateRange}
        warning={checkOutDate === plannedDate ? undefined : plannedDateWarning}
      />
      <Card>
        <BookingPriceRows
          booking={{ ...booking, end: getCheckOutTime(booking, now, checkOutDate) }}
        />
      </Card>
    </Sheet>
  );
}
