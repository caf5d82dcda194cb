import { sumCharges } from '@domain/charges/chargeAmounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pet, Visit } from '@/api/types';
import { Button, IconButton, KeyValueRow, Row, useConfirm } from '@/components/ui';
import { useFormat } from '@/i18n';
import { playSuccessHaptic } from '@/platform/haptics';
import { useSyncActions } from '@/sync/hooks';

import { useVisitCharges } from '../charges/useVisitCharges';
import { AdmitSheet } from '../inpatients/AdmitSheet';
import type { VisitEditor } from './useVisitEditor';

interface ConclusionActionsProps {
  visit: Visit;
  pet: Pet;
  editor: VisitEditor;
  onBack: () => void;
}

export function ConclusionActions({
  visit,
  pet,
  editor,
  onBack,
}: ConclusionActionsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const { enqueueMutation } = useSyncActions();
  const charges = useVisitCharges(visit.id);
  const [isAdmitOpen, setIsAdmitOpen] = useState(false);

  async function finishVisit(): Promise<void> {
    if (!(await editor.save())) return;
    const hasDiagnosis = Boolean(editor.getText('diagnosis')?.trim());
    const isConfirmed = await confirm({
      title: hasDiagnosis
        ? t('clinic.visit.finishTitle')
        : t('clinic.visit.finishUndiagnosedTitle'),
      message: t('clinic.visit.finishMessage'),
      confirmLabel: t('clinic.visit.finish'),
    });
    if (!isConfirmed) return;
    await enqueueMutation('visit.finish', { id: visit.id });
    playSuccessHaptic();
  }

  return (
    <>
      <KeyValueRow
        emphasis="strong"
        label={t('clinic.charges.runningTotal')}
        value={format.money(sumCharges(charges))}
      />
      <Row>
        <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />
        <Button
          variant="secondary"
          label={t('clinic.stay.admit')}
          onPress={async () => setIsAdmitOpen(await editor.save())}
        />
        <Button flex label={t('clinic.visit.finish')} onPress={finishVisit} />
      </Row>
      {isAdmitOpen && <AdmitSheet visit={visit} pet={pet} onClose={() => setIsAdmitOpen(false)} />}
    </>
  );
}
