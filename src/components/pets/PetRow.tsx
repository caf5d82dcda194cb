import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pet } from '@/api/types';
import { Badge, ListRow } from '@/components/ui';
import { useIsPending, useRecord } from '@/sync/hooks';

import { PetAvatar } from './PetAvatar';
import { usePetText } from './usePetText';

interface PetRowProps {
  pet: Pet;
  showOwner?: boolean;
  selected?: boolean;
  chevron?: boolean;
  onPress?: () => void;
}

export function PetRow({ pet, showOwner, ...rowProps }: PetRowProps): ReactElement {
  const { t } = useTranslation();
  const { describePet } = usePetText();
  const owner = useRecord('customer', showOwner ? pet.customerId : null);
  const isPending = useIsPending(pet.id);

  function renderBadge(): ReactElement | null {
    if (pet.deceased) return <Badge tone="neutral" label={t('customers.pet.deceased')} />;
    if (pet.alerts)
      return <Badge tone="error" icon="warning-outline" label={t('customers.pet.alert')} />;
    return isPending ? <Badge tone="warning" label={t('common.savedHere')} /> : null;
  }

  return (
    <ListRow
      {...rowProps}
      leading={<PetAvatar pet={pet} size={44} />}
      title={pet.name}
      subtitle={[describePet(pet), owner?.name].filter(Boolean).join('\n')}
      trailing={renderBadge()}
    />
  );
}
