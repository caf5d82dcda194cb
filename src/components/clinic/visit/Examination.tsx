import type { VitalSign } from '@domain/clinic/examination';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pet, Visit } from '@/api/types';
import { Banner, Button, ErrorBanner, Row, Screen, SplitView, useToast } from '@/components/ui';
import { useRecord } from '@/sync/hooks';

import { PatientAlerts } from '../PatientAlerts';
import { PatientCard } from '../PatientCard';
import { RecordTimeline } from '../record/RecordTimeline';
import { VisitEntries } from '../record/VisitEntries';
import { RecordButton } from '../RecordButton';
import { ConclusionActions } from './ConclusionActions';
import { DismissButton } from './DismissButton';
import { DraftTextField } from './DraftTextField';
import { ExamStep } from './ExamStep';
import { HandoverBanner } from './HandoverBanner';
import { StepBar } from './StepBar';
import { StepHeading } from './StepHeading';
import { STEPS, type Step } from './steps';
import { TreatmentStep } from './TreatmentStep';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';
import { useVisitEditor } from './useVisitEditor';
import { VitalsStep } from './VitalsStep';

export function Examination({ visit, pet }: { visit: Visit; pet: Pet }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const editor = useVisitEditor(visit);
  const isKeyboardOpen = useIsKeyboardOpen();
  const bookingNote = useRecord('booking', visit.bookingId)?.note;
  const [step, setStep] = useState<Step>('anamnesis');
  const [refusedSigns, setRefusedSigns] = useState<Partial<Record<VitalSign, boolean>>>({});
  const [areErrorsForced, setAreErrorsForced] = useState(false);

  function goToStep(nextStep: Step): void {
    const hasRefusedSign = Object.values(refusedSigns).includes(true);
    setAreErrorsForced(hasRefusedSign);
    if (hasRefusedSign) return;
    setStep(nextStep);
    editor.save().catch(toast.showError);
  }

  function renderFooter(): ReactElement {
    const previousStep = STEPS[STEPS.indexOf(step) - 1];
    const nextStep = STEPS[STEPS.indexOf(step) + 1];
    if (!nextStep && visit.status === 'open') {
      return (
        <ConclusionActions
          visit={visit}
          pet={pet}
          editor={editor}
          onBack={() => goToStep('diagnosis')}
        />
      );
    }
    return (
      <Row>
        {previousStep && (
          <Button
            variant="secondary"
            label={t('common.back')}
            onPress={() => goToStep(previousStep)}
          />
        )}
        {nextStep ? (
          <Button
            flex
            label={t('clinic.visit.next', { step: t(`clinic.steps.${nextStep}`).toLowerCase() })}
            onPress={() => goToStep(nextStep)}
          />
        ) : (
          <Button flex label={t('common.done')} onPress={() => navigation.goBack()} />
        )}
      </Row>
    );
  }

  const form = (
    <Screen
      // A new step starts at the top.
      key={step}
      title={t('clinic.visit.title')}
      subtitle={isKeyboardOpen ? pet.name : undefined}
      actions={<RecordButton petId={pet.id} />}
      toolbar={
        <>
          {isKeyboardOpen ? <PatientAlerts alerts={pet.alerts} /> : <PatientCard pet={pet} />}
          <StepBar step={step} onSelect={goToStep} />
        </>
      }
      footer={renderFooter()}
    >
      <StepHeading step={step} visit={visit} editor={editor} />
      <ErrorBanner error={editor.saveError} onRetry={editor.save} />
      {step === 'anamnesis' && (
        <>
          <HandoverBanner visit={visit} />
          {bookingNote ? (
            <Banner
              icon="calendar-outline"
              title={t('clinic.visit.bookingNote')}
              message={bookingNote}
            />
          ) : null}
          <DraftTextField editor={editor} field="anamnesis" />
          {!editor.hasUnsavedChanges && <DismissButton visit={visit} />}
        </>
      )}
      {step === 'vitals' && (
        <VitalsStep
          visit={visit}
          editor={editor}
          areErrorsForced={areErrorsForced}
          onValidityChange={(sign, isRefused) =>
            setRefusedSigns({ ...refusedSigns, [sign]: isRefused })
          }
        />
      )}
      {step === 'exam' && <ExamStep editor={editor} />}
      {step === 'diagnosis' && (
        <>
          <DraftTextField editor={editor} field="diagnosis" />
          <VisitEntries visit={visit} noteKind="note" />
        </>
      )}
      {step === 'treatment' && <TreatmentStep visit={visit} pet={pet} editor={editor} />}
    </Screen>
  );

  const history = (
    <Screen title={t('clinic.record.title')} scroll={false}>
      <RecordTimeline petId={pet.id} hiddenVisitId={visit.id} />
    </Screen>
  );
  return <SplitView fixedPane="detail" list={form} detail={history} />;
}
