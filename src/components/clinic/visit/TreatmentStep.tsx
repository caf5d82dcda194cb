import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pet, Visit } from '@/api/types';
import { ListCard, SelectField, useToast } from '@/components/ui';
import { useSyncActions } from '@/sync/hooks';

import { ChargeButtons } from '../charges/ChargeButtons';
import { ChargeRow } from '../charges/ChargeRow';
import { useVisitCharges } from '../charges/useVisitCharges';
import { useDoctorOptions } from '../useDoctorOptions';
import { DraftTextField } from './DraftTextField';
import type { VisitEditor } from './useVisitEditor';

interface TreatmentStepProps {
  visit: Visit;
  pet: Pet;
  editor: VisitEditor;
}

export function TreatmentStep({ visit, pet, editor }: TreatmentStepProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { enqueueMutation } = useSyncActions();
  const charges = useVisitCharges(visit.id);
  const doctorOptions = useDoctorOptions(visit.branchId);

  function assignDoctor(doctorId: string): void {
    enqueueMutation('visit.start', { id: visit.id, doctorId }).catch(toast.showError);
  }

  return (
    <>
      {charges.length > 0 && (
        <ListCard>
          {charges.map((charge) => (
            <ChargeRow key={charge.id} charge={charge} />
          ))}
        </ListCard>
      )}
      <ChargeButtons visit={visit} pet={pet} />
      <DraftTextField editor={editor} field="treatment" />
      {visit.status === 'open' && doctorOptions.length > 0 && (
        <SelectField
          label={t('clinic.visit.examinedBy')}
          options={doctorOptions}
          value={visit.doctorId}
          warning={visit.doctorId ? undefined : t('clinic.visit.noDoctor')}
          onChange={assignDoctor}
        />
      )}
    </>
  );
}
