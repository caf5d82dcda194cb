import { listNextStatuses } from '@domain/bookings/bookingStatus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { Button, Row, useConfirm } from '@/components/ui';

import { useBookingText } from '../useBookingText';
import { useStatusChange } from '../useStatusChange';

const CANCELLATION_STATUSES = ['no_show', 'cancelled'] as const;

export function CancellationButtons({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { petName } = useBookingText(booking);
  const changeStatus = useStatusChange(booking);
  const statuses = CANCELLATION_STATUSES.filter((status) =>
    listNextStatuses(booking).includes(status),
  );
  if (statuses.length === 0) return null;

  async function cancelBooking(status: (typeof CANCELLATION_STATUSES)[number]): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`bookings.detail.${status}.title`, { petName }),
      message: t('bookings.detail.cancellationMessage'),
      confirmLabel: t(`bookings.detail.${status}.confirm`),
      cancelLabel: t('bookings.detail.keep'),
      destructive: true,
    });
    if (isConfirmed) await changeStatus({ status });
  }

  return (
    <Row>
      {statuses.map((status) => (
        <Button
          key={status}
          flex
          variant="dangerGhost"
          label={t(`bookings.detail.${status}.action`)}
          onPress={() => cancelBooking(status)}
        />
      ))}
    </Row>
  );
}
