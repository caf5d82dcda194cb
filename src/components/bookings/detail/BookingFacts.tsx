import { countMinutes } from '@domain/bookings/wallClock';
import { getDatePart } from '@domain/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { Badge, Card, Divider, IconTile, KeyValueRow, Row, Stack, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useIsPending, useRecord } from '@/sync/hooks';
import { bookingStatusTones, serviceCategoryTones } from '@/theme';

import { BOOKING_TYPE_ICONS } from '../bookingIcons';
import { useBookingText } from '../useBookingText';

/** When, where, with whom and in which status. */
export function BookingFacts({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useBookingText(booking);
  const service = useRecord('item', booking.serviceId);
  const isPending = useIsPending(booking.id);
  const isStay = booking.type === 'hotel';
  const length = isStay ? text.summary : t('bookings.minutes', { count: countMinutes(booking) });
  const startDate = getDatePart(booking.start);
  const dates = isStay
    ? format.dateRange(startDate, getDatePart(booking.end))
    : format.date(startDate, 'long');

  return (
    <Card>
      <Row gap="md">
        <IconTile
          icon={BOOKING_TYPE_ICONS[booking.type]}
          tone={serviceCategoryTones[booking.type]}
          size={48}
        />
        <Stack flex gap="none">
          <Text variant="section">{isStay ? length : text.period}</Text>
          <Text variant="label" weight="regular" tone="muted">
            {dates}
          </Text>
        </Stack>
      </Row>
      <Row wrap>
        <Badge tone={bookingStatusTones[booking.status]} label={text.status} />
        {isPending && (
          <Badge tone="warning" icon="cloud-offline-outline" label={t('common.savedHere')} />
        )}
      </Row>
      <Divider />
      <Stack gap="sm">
        <KeyValueRow label={t(`bookings.resources.${booking.type}`)} value={text.resourceName} />
        {service && <KeyValueRow label={t('bookings.form.service')} value={service.name} />}
        {!isStay && <KeyValueRow label={t('bookings.detail.length')} value={length} />}
      </Stack>
      {booking.note ? (
        <Stack gap="none">
          <Text tone="muted">{t('common.note')}</Text>
          <Text>{booking.note}</Text>
        </Stack>
      ) : null}
    </Card>
  );
}
