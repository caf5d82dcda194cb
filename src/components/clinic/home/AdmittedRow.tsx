import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Visit } from '@/api/types';
import { useRecord } from '@/sync/hooks';

import { ProgressNoteBadge } from '../inpatients/ProgressNoteBadge';
import { useStaySummary } from '../inpatients/useStaySummary';
import { PatientRow } from './PatientRow';

export function AdmittedRow({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const room = useRecord('room', visit.roomId);
  const { nights, hasNoteToday } = useStaySummary(visit);

  return (
    <PatientRow
      visitId={visit.id}
      petId={visit.petId}
      details={[room?.name, t('clinic.stay.dayCount', { count: nights.length })]}
      trailing={<ProgressNoteBadge hasNoteToday={hasNoteToday} />}
    />
  );
}
