import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pet, Visit } from '@/api/types';
import {
  Banner,
  Button,
  KeyValueRow,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
  Stack,
  useConfirm,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import { playSuccessHaptic } from '@/platform/haptics';
import { useSyncActions } from '@/sync/hooks';

import { ChargeButtons } from '../charges/ChargeButtons';
import { ChargeRow } from '../charges/ChargeRow';
import { useTaxCaption } from '../charges/useTaxCaption';
import { useVisitCharges } from '../charges/useVisitCharges';
import { ColumnPair } from '../ColumnPair';
import { PatientCard } from '../PatientCard';
import { NoteSheet } from '../record/NoteSheet';
import { VisitEntries } from '../record/VisitEntries';
import { RecordButton } from '../RecordButton';
import { StayCard } from './StayCard';
import { useStaySummary } from './useStaySummary';

export function InpatientStay({ visit, pet }: { visit: Visit; pet: Pet }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const taxCaption = useTaxCaption();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { can } = useSession();
  const { enqueueMutation } = useSyncActions();
  const { nights, roomTotal, runningTotal, hasNoteToday } = useStaySummary(visit);
  const charges = useVisitCharges(visit.id);
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const dayCount = t('clinic.stay.dayCount', { count: nights.length });

  async function discharge(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('clinic.stay.dischargeTitle', { name: pet.name }),
      message: t('clinic.stay.dischargeMessage', { dayCount, total: format.money(runningTotal) }),
      confirmLabel: t('clinic.stay.discharge'),
    });
    if (!isConfirmed) return;
    await enqueueMutation('visit.discharge', { id: visit.id });
    playSuccessHaptic();
  }

  const care = (
    <>
      <Stack>
        {!hasNoteToday && (
          <Banner
            tone="warning"
            message={t('clinic.stay.noteMissing')}
            onPress={() => setIsNoteOpen(true)}
          />
        )}
        <StayCard
          visit={visit}
          onOpenExamination={() => navigation.navigate('Examination', { visitId: visit.id })}
        />
      </Stack>
      <VisitEntries visit={visit} noteKind="progress" />
    </>
  );

  const bill = (
    <Stack>
      <SectionHeader title={t('clinic.charges.section')} caption={taxCaption} />
      <ChargeButtons visit={visit} pet={pet} />
      <ListCard>
        <ListRow
          title={t('clinic.stay.room')}
          subtitle={dayCount}
          value={format.money(roomTotal)}
        />
        {charges.map((charge) => (
          <ChargeRow key={charge.id} charge={charge} />
        ))}
      </ListCard>
    </Stack>
  );

  return (
    <Screen
      title={t('clinic.stay.title')}
      subtitle={dayCount}
      actions={<RecordButton petId={pet.id} />}
      toolbar={<PatientCard pet={pet} />}
      footer={
        <ColumnPair
          side={
            <Stack gap="sm">
              <KeyValueRow
                emphasis="strong"
                label={t('clinic.charges.runningTotal')}
                value={format.money(runningTotal)}
              />
              {can('examinePets') && (
                <Button label={t('clinic.stay.discharge')} onPress={discharge} />
              )}
            </Stack>
          }
        />
      }
    >
      <ColumnPair main={care} side={bill} />
      {isNoteOpen && (
        <NoteSheet
          kind="progress"
          petId={pet.id}
          visitId={visit.id}
          onClose={() => setIsNoteOpen(false)}
        />
      )}
    </Screen>
  );
}
