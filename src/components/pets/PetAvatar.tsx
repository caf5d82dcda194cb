import { findCommonSpecies, type CommonSpecies } from '@domain/customers/species';
import type { ReactElement } from 'react';

import type { Pet } from '@/api/types';
import { Avatar } from '@/components/ui';
import type { Tone } from '@/theme';

const SPECIES_TONES: Record<CommonSpecies, Tone> = {
  Dog: 'hotel',
  Cat: 'brand',
  Rabbit: 'grooming',
  Bird: 'clinic',
};

interface PetAvatarProps {
  /** Undefined while the record has not arrived. */
  pet: Pick<Pet, 'name' | 'species' | 'photoUrl'> | undefined;
  size?: number;
}

export function PetAvatar({ pet, size }: PetAvatarProps): ReactElement {
  const species = findCommonSpecies(pet?.species ?? '');
  const tone = species ? SPECIES_TONES[species] : 'info';

  return <Avatar name={pet?.name ?? ''} icon="paw" tone={tone} size={size} />;
}
