import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Visit } from '@/api/types';
import { Badge } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useIsPending, useNow, useRecord } from '@/sync/hooks';

import { PatientRow } from './PatientRow';

const LONG_WAIT_MINUTES = 30;
const MAX_SHOWN_MINUTES = 120;

/** A pet that is waiting or in examination, with how long it has been. */
export function QueueRow({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const service = useRecord('item', visit.serviceId);
  const doctor = useRecord('staff', visit.doctorId);
  const isPending = useIsPending(visit.id);

  const since = visit.startedAt ?? visit.createdAt;
  const minuteCount = Math.max(0, differenceInMinutes(now, since));
  const isLongWait = !visit.startedAt && minuteCount >= LONG_WAIT_MINUTES;
  const duration =
    minuteCount < MAX_SHOWN_MINUTES
      ? t('clinic.home.minutes', { minuteCount })
      : format.relativeTime(since, now);

  return (
    <PatientRow
      visitId={visit.id}
      petId={visit.petId}
      details={[doctor?.name ?? service?.name, isPending && t('common.savedHere')]}
      trailing={
        <Badge icon="time-outline" label={duration} tone={isLongWait ? 'warning' : 'neutral'} />
      }
    />
  );
}
