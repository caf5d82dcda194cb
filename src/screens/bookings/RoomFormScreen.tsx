import { roomFields } from '@domain/bookings/roomInputs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useCreateRoom, useUpdateRoom } from '@/api/bookings';
import { RoomArchiveSection } from '@/components/rooms/RoomArchiveSection';
import { OnlineSubmitButton } from '@/components/sync/OnlineSubmitButton';
import {
  EmptyState,
  FormAmountField,
  FormDecimalField,
  FormTextField,
  Screen,
  useToast,
  useUnsavedChangesGuard,
  useZodForm,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import type { ScreenProps } from '@/navigation/types';
import { useRecord } from '@/sync/hooks';

const NEW_ROOM = { name: '', type: '', capacity: 1, dailyRate: null };

export function RoomFormScreen({ navigation, route }: ScreenProps<'RoomForm'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { branch } = useSession();
  const roomId = route.params?.roomId;
  const room = useRecord('room', roomId);
  const [id] = useState(() => roomId ?? createUuid());
  const createRoom = useCreateRoom();
  const updateRoom = useUpdateRoom(id);
  const { control, handleSubmit, formState } = useZodForm(roomFields, room ?? NEW_ROOM);
  const { allowLeave } = useUnsavedChangesGuard(formState.isDirty);

  const save = handleSubmit(async (fields) => {
    if (room) await updateRoom.mutateAsync(fields);
    else await createRoom.mutateAsync({ ...fields, id, branchId: branch.id });
    toast.show(t('common.saved'));
    allowLeave();
    navigation.goBack();
  });

  if (roomId && !room) {
    return (
      <Screen title={t('bookings.rooms.editTitle')}>
        <EmptyState icon="bed-outline" title={t('errors.not_found')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t(room ? 'bookings.rooms.editTitle' : 'bookings.rooms.newTitle')}
      subtitle={room ? undefined : branch.name}
      width="form"
      footer={<OnlineSubmitButton label={t('common.save')} onPress={save} />}
    >
      <FormTextField control={control} name="name" label={t('common.name')} />
      <FormTextField
        control={control}
        name="type"
        label={t('bookings.rooms.type')}
        placeholder={t('bookings.rooms.typePlaceholder')}
      />
      <FormDecimalField
        control={control}
        name="capacity"
        label={t('bookings.rooms.capacity')}
        hint={t('bookings.rooms.capacityHint')}
        maxDecimals={0}
      />
      <FormAmountField control={control} name="dailyRate" label={t('bookings.rooms.dailyRate')} />
      {room && <RoomArchiveSection room={room} />}
    </Screen>
  );
}
