import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { PetAvatar } from '@/components/pets/PetAvatar';
import { ListRow } from '@/components/ui';
import { joinDetails } from '@/i18n/joinDetails';
import { useRecord } from '@/sync/hooks';

interface PatientRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'value' | 'valueCaption' | 'trailing' | 'children'
> {
  visitId: string;
  petId: string | null;
  details: (string | false | null | undefined)[];
}

export function PatientRow({
  visitId,
  petId,
  details,
  ...rowProps
}: PatientRowProps): ReactElement | null {
  const navigation = useNavigation();
  const pet = useRecord('pet', petId);
  const customer = useRecord('customer', pet?.customerId);
  if (!pet) return null;

  return (
    <ListRow
      {...rowProps}
      leading={<PetAvatar pet={pet} />}
      chevron={false}
      title={pet.name}
      subtitle={[customer?.name, joinDetails(details)].filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('Visit', { visitId })}
    />
  );
}
