import { findCommonSpecies, type CommonSpecies } from '@domain/customers/species';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Pet } from '@/api/types';
import { PhotoLayer } from '@/components/photos/PhotoLayer';
import { Avatar } from '@/components/ui';
import { radii, type Tone } from '@/theme';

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

export function PetAvatar({ pet, size = 40 }: PetAvatarProps): ReactElement {
  const species = findCommonSpecies(pet?.species ?? '');
  const tone = species ? SPECIES_TONES[species] : 'info';

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Avatar name={pet?.name ?? ''} icon="paw" tone={tone} size={size} />
      {pet?.photoUrl && <PhotoLayer key={pet.photoUrl} photoUrl={pet.photoUrl} label={pet.name} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.pill },
});
