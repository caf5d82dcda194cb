/** Stored in English and translated for display. Any other species is stored as typed. */
export const COMMON_SPECIES = ['Dog', 'Cat', 'Rabbit', 'Bird'] as const;
export type CommonSpecies = (typeof COMMON_SPECIES)[number];

const SPECIES_NAMES: Record<CommonSpecies, string[]> = {
  Dog: ['dog', 'canine', 'anjing'],
  Cat: ['cat', 'feline', 'kucing'],
  Rabbit: ['rabbit', 'kelinci'],
  Bird: ['bird', 'avian', 'burung'],
};

export function findCommonSpecies(species: string): CommonSpecies | undefined {
  const name = species.trim().toLowerCase();
  return COMMON_SPECIES.find((candidate) => SPECIES_NAMES[candidate].includes(name));
}

export function normalizeSpecies(species: string): string {
  return findCommonSpecies(species) ?? species;
}
