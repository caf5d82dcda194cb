import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Visit } from '@/api/types';
import { PetAvatar } from '@/components/pets/PetAvatar';
import { Badge, Card, Divider, Row, Stack, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { useRecord } from '@/sync/hooks';
import { tones } from '@/theme';

import { ProgressNoteBadge } from './ProgressNoteBadge';
import { useStaySummary } from './useStaySummary';

export function InpatientCard({ visit }: { visit: Visit }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const pet = useRecord('pet', visit.petId);
  const customer = useRecord('customer', pet?.customerId);
  const room = useRecord('room', visit.roomId);
  const doctor = useRecord('staff', visit.doctorId);
  const { nights, runningTotal, hasNoteToday } = useStaySummary(visit);
  if (!pet) return null;

  return (
    <Card
      grow
      onPress={() => navigation.navigate('Visit', { visitId: visit.id })}
      style={!hasNoteToday && { borderColor: tones.warning.solid }}
    >
      <Row gap="md">
        <PetAvatar pet={pet} size={48} />
        <Stack flex gap="none">
          <Text variant="card" numberOfLines={1}>
            {pet.name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {joinDetails([room?.name, customer?.name])}
          </Text>
        </Stack>
        <Badge tone="clinic" label={t('clinic.stay.dayCount', { count: nights.length })} />
      </Row>
      <Text variant="label" weight="regular" numberOfLines={2} style={{ flexGrow: 1 }}>
        {joinDetails([visit.diagnosis || t('clinic.visit.noDiagnosis'), doctor?.name])}
      </Text>
      {pet.alerts !== '' && (
        <Text variant="caption" weight="bold" tone="error" numberOfLines={2}>
          {pet.alerts}
        </Text>
      )}
      <Divider />
      <Row wrap justify="space-between">
        <ProgressNoteBadge hasNoteToday={hasNoteToday} />
        <Text weight="bold">{format.money(runningTotal)}</Text>
      </Row>
    </Card>
  );
}
