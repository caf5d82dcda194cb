import { ApiError } from '@domain/errors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '@/components/ui';

import { useWeekdayFormatter, WEEKDAYS } from './weekdays';

/** Names the weekday of an overlap, which matters when several days are saved at once. */
export function SlotErrorBanner({ error }: { error: Error | null }): ReactElement {
  const { t } = useTranslation();
  const formatWeekday = useWeekdayFormatter();
  const details = error instanceof ApiError && error.code === 'slot_overlap' ? error.details : {};
  const weekday = WEEKDAYS.find((day) => day === details.weekday);
  if (weekday === undefined) return <ErrorBanner error={error} />;

  const values = { ...details, weekdayName: formatWeekday(weekday) };
  return <Banner tone="error" message={t('bookings.slots.overlap', { replace: values })} />;
}
