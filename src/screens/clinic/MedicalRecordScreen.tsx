import { NotFoundError } from '@domain/errors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWholeRecordRequest } from '@/api/clinic';
import { PatientCard } from '@/components/clinic/PatientCard';
import { EntryButtons } from '@/components/clinic/record/EntryButtons';
import { ExportButton } from '@/components/clinic/record/ExportButton';
import { RecordTimeline } from '@/components/clinic/record/RecordTimeline';
import { buildTimeline, mergeRecordParts } from '@/components/clinic/record/timeline';
import { useLocalRecordParts } from '@/components/clinic/record/useLocalRecordParts';
import { useVitalsHistory } from '@/components/clinic/record/useVitalsHistory';
import { WeightChart } from '@/components/clinic/record/WeightChart';
import { ErrorState, Row, Screen, Stack } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import type { ScreenProps } from '@/navigation/types';
import { useRecord, useSyncActions } from '@/sync/hooks';
import { useIsWideLayout } from '@/theme';

export function MedicalRecordScreen({
  navigation,
  route,
}: ScreenProps<'MedicalRecord'>): ReactElement {
  const { t } = useTranslation();
  const { petId } = route.params;
  const isWide = useIsWideLayout();
  const { can } = useSession();
  const { refresh } = useSyncActions();
  const pet = useRecord('pet', petId);
  const readings = useVitalsHistory(petId);
  const local = useLocalRecordParts(petId);
  const requestWholeRecord = useWholeRecordRequest(petId);

  if (!pet) {
    return (
      <Screen title={t('clinic.record.title')}>
        <ErrorState error={new NotFoundError('pet', petId)} onRetry={refresh} />
      </Screen>
    );
  }

  const overview = (
    <>
      <PatientCard pet={pet} />
      <WeightChart readings={readings} />
      <EntryButtons petId={petId} visitId={null} noteKind="note" />
    </>
  );
  const walkInAction = {
    label: t('clinic.walkIn.open'),
    onPress: () => navigation.navigate('WalkIn', { petId }),
  };
  const timeline = (
    <RecordTimeline
      petId={petId}
      header={!isWide && overview}
      emptyAction={can('manageBookings') && !pet.deceased ? walkInAction : undefined}
    />
  );

  return (
    <Screen
      title={t('clinic.record.title')}
      scroll={false}
      actions={
        <ExportButton
          scope="record"
          pet={pet}
          loadEntries={async () =>
            buildTimeline(mergeRecordParts(await requestWholeRecord(), local))
          }
        />
      }
    >
      {isWide ? (
        <Row flex gap="xxl" align="stretch">
          <Stack flex={2}>{overview}</Stack>
          <Stack flex={3}>{timeline}</Stack>
        </Row>
      ) : (
        timeline
      )}
    </Screen>
  );
}
