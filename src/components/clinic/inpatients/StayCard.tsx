import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Visit } from '@/api/types';
import { Button, ListCard, ListRow, OptionSheet, useToast } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import { useRecord, useSyncActions } from '@/sync/hooks';

import { useRoomChoices } from './useRoomChoices';

interface StayCardProps {
  visit: Visit;
  onOpenExamination: () => void;
}

export function StayCard({ visit, onOpenExamination }: StayCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { can } = useSession();
  const { submitMutation } = useSyncActions();
  const room = useRecord('room', visit.roomId);
  const doctor = useRecord('staff', visit.doctorId);
  const choices = useRoomChoices(visit);
  const [isRoomListOpen, setIsRoomListOpen] = useState(false);

  async function changeRoom(roomId: string): Promise<void> {
    const newRoom = choices.find((choice) => choice.value === roomId)?.room;
    if (!newRoom) return;
    await submitMutation('visit.changeRoom', {
      id: visit.id,
      roomId,
      dailyRate: newRoom.dailyRate,
    });
    toast.show(t('clinic.stay.moved', { name: newRoom.name }));
  }

  const moveButton = (
    <Button
      variant="ghost"
      size="small"
      label={t('clinic.stay.move')}
      aria-label={t('clinic.stay.moveTitle')}
      onPress={() => setIsRoomListOpen(true)}
    />
  );

  return (
    <>
      <ListCard>
        <ListRow
          icon="bed-outline"
          tone="clinic"
          title={room?.name ?? t('clinic.stay.room')}
          subtitle={
            visit.admittedAt &&
            t('clinic.stay.admittedAt', { time: format.dateTime(visit.admittedAt) })
          }
          action={can('examinePets') && moveButton}
        />
        <ListRow
          icon="medkit-outline"
          tone="clinic"
          title={visit.diagnosis || t('clinic.visit.noDiagnosis')}
          subtitle={doctor?.name}
          onPress={onOpenExamination}
        />
      </ListCard>
      <OptionSheet
        visible={isRoomListOpen}
        title={t('clinic.stay.moveTitle')}
        options={choices}
        selectedValues={[]}
        onSelect={(roomId) => void changeRoom(roomId).catch(toast.showError)}
        onClose={() => setIsRoomListOpen(false)}
      />
    </>
  );
}
