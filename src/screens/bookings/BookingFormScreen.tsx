import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingEditor } from '@/components/bookings/form/BookingEditor';
import { EmptyState, Screen } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useRecord } from '@/sync/hooks';

export function BookingFormScreen({ route }: ScreenProps<'BookingForm'>): ReactElement {
  const { t } = useTranslation();
  const params = route.params ?? {};
  const original = useRecord('booking', params.bookingId) ?? null;

  if (params.bookingId && !original) {
    return (
      <Screen title={t('bookings.form.editTitle')}>
        <EmptyState icon="calendar-outline" title={t('errors.not_found')} />
      </Screen>
    );
  }
  return <BookingEditor params={params} original={original} />;
}
