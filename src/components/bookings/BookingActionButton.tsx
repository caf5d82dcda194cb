import { getDatePart } from '@domain/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { Button, useConfirm, useToast } from '@/components/ui';
import { useToday } from '@/contexts/useToday';
import { useFormat } from '@/i18n';

import { CheckOutSheet } from './CheckOutSheet';
import { getNextStep } from './nextStep';
import { useBookingText } from './useBookingText';
import { useStatusChange } from './useStatusChange';

interface BookingActionButtonProps {
  booking: Booking;
  /** The small form, for a list row. */
  compact?: boolean;
}

/** Moves a booking one step on: check in, start, mark done or check out. */
export function BookingActionButton({
  booking,
  compact,
}: BookingActionButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const today = useToday();
  const { petName, summary } = useBookingText(booking);
  const changeStatus = useStatusChange(booking);
  const [isCheckingOut, setIsCheckingOut] = useState(false);

  async function checkIn(): Promise<void> {
    const date = getDatePart(booking.start);
    const isConfirmed =
      date <= today ||
      (await confirm({
        title: t('bookings.earlyCheckIn.title', { petName }),
        message: t(`bookings.earlyCheckIn.${booking.type === 'hotel' ? 'stay' : 'appointment'}`, {
          date: format.date(date, 'weekdayDayMonth'),
        }),
        confirmLabel: t('bookings.earlyCheckIn.confirm'),
      }));
    if (!isConfirmed) return;

    await changeStatus({ status: 'checked_in' });
    toast.show(t('bookings.checkedInToast', { petName }));
  }

  async function finish(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('bookings.finish.title', { petName }),
      message: t('bookings.finish.message', { serviceName: summary }),
      confirmLabel: t('bookings.finish.confirm'),
    });
    if (!isConfirmed) return;

    await changeStatus({ status: 'done' });
    toast.show(t('bookings.readyToBillToast', { petName }));
  }

  const step = getNextStep(booking);
  if (!step) return null;

  const actions = {
    checkIn,
    start: () => changeStatus({ status: 'in_service' }),
    finish,
    checkOut: () => setIsCheckingOut(true),
  };
  const label = t(`bookings.steps.${step}`);

  return (
    <>
      <Button
        label={label}
        aria-label={compact ? `${label}: ${petName}` : label}
        variant={compact ? 'secondary' : 'primary'}
        size={compact ? 'small' : 'regular'}
        onPress={actions[step]}
      />
      {isCheckingOut && <CheckOutSheet booking={booking} onClose={() => setIsCheckingOut(false)} />}
    </>
  );
}
