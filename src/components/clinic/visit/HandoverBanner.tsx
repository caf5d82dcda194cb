import { isPractisingDoctor } from '@domain/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Visit } from '@/api/types';
import { Banner } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useRecord, useSyncActions } from '@/sync/hooks';

/** Offers an examination that a colleague began to the doctor who has opened it. */
export function HandoverBanner({ visit }: { visit: Visit }): ReactElement | null {
  const { t } = useTranslation();
  const { staff } = useSession();
  const { enqueueMutation } = useSyncActions();
  const doctor = useRecord('staff', visit.doctorId);
  const isInExamination = visit.status === 'open' && visit.startedAt !== null;
  if (!isInExamination || !doctor || doctor.id === staff.id || !isPractisingDoctor(staff)) {
    return null;
  }

  return (
    <Banner
      message={t('clinic.visit.examinedByOther', { name: doctor.name })}
      action={{
        label: t('clinic.visit.takeOver'),
        onPress: () => enqueueMutation('visit.start', { id: visit.id, doctorId: staff.id }),
      }}
    />
  );
}
