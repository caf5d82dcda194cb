import { calculateBookingPrice } from '@domain/bookings/bookingCharges';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FittedText, Row, Stack, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { readBookingPrices } from '@/sync/localSchedule';

import { useScheduleView } from '../useScheduleView';
import { useTotalLabel } from '../useTotalLabel';
import { RefusalNotice } from './RefusalNotice';
import type { BookingForm } from './useBookingForm';

export function BookingFormFooter({ bookingForm }: { bookingForm: BookingForm }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const view = useScheduleView();
  const totalLabel = useTotalLabel();
  const { form, booking, original, refusal, save } = bookingForm;
  const isPriced = Boolean(booking.roomId ?? booking.serviceId) && refusal?.status !== 422;
  // The field at fault may be scrolled out of view.
  const [fieldError] = Object.values(form.formState.errors);

  return (
    <>
      <RefusalNotice bookingForm={bookingForm} />
      {fieldError && !refusal && (
        <Text variant="label" tone="error">
          {t('bookings.form.incomplete')}
        </Text>
      )}
      <Row gap="md">
        <Stack flex gap="none">
          <Text variant="caption" tone="muted">
            {totalLabel}
          </Text>
          <FittedText variant="section" tone="brand">
            {isPriced
              ? format.money(calculateBookingPrice(booking, readBookingPrices(view, booking)))
              : '—'}
          </FittedText>
        </Stack>
        <Button flex label={t(original ? 'common.save' : 'bookings.form.book')} onPress={save} />
      </Row>
    </>
  );
}
