import type { ReactElement } from 'react';

import type { Pet } from '@/api/types';
import { PetAvatar } from '@/components/pets/PetAvatar';
import { Card, Row, Stack, Text } from '@/components/ui';

import { PatientAlerts } from './PatientAlerts';
import { usePatientDetails } from './usePatientDetails';

export function PatientCard({ pet }: { pet: Pet }): ReactElement {
  const details = usePatientDetails(pet);

  return (
    <Card gap="sm" padding="md">
      <Row gap="md">
        <PetAvatar pet={pet} size={52} />
        <Stack flex gap="none">
          <Text variant="section" numberOfLines={1}>
            {pet.name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {details}
          </Text>
        </Stack>
      </Row>
      <PatientAlerts alerts={pet.alerts} />
    </Card>
  );
}
