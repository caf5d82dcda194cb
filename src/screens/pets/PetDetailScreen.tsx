import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PetDetail } from '@/components/pets/PetDetail';
import { MissingRecordScreen } from '@/components/customers/MissingRecordScreen';
import type { ScreenProps } from '@/navigation/types';
import { useRecord } from '@/sync/hooks';

export function PetDetailScreen({ route }: ScreenProps<'PetDetail'>): ReactElement {
  const { t } = useTranslation();
  const pet = useRecord('pet', route.params.petId);

  if (!pet) return <MissingRecordScreen title={t('customers.pet.label')} />;
  return <PetDetail key={pet.id} pet={pet} />;
}
