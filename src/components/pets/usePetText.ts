import { findCommonSpecies } from '@domain/customers/species';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import type { Pet } from '@/api/types';
import { useToday } from '@/contexts/useToday';
import { joinDetails } from '@/i18n/joinDetails';

const MAX_MONTHS_SHOWN_AS_WEEKS = 2;
const MAX_MONTHS_SHOWN_AS_MONTHS = 23;

interface PetText {
  formatSpecies: (species: string) => string;
  /** Null without a birth date, and for a pet that has died. */
  formatAge: (pet: Pick<Pet, 'birthDate' | 'deceased'>) => string | null;
  /** "Beagle · Male · 4 years" */
  describePet: (pet: Pet) => string;
}

export function usePetText(): PetText {
  const { t } = useTranslation();
  const today = useToday();

  const formatSpecies: PetText['formatSpecies'] = (species) => {
    const commonSpecies = findCommonSpecies(species);
    return commonSpecies ? t(`customers.species.${commonSpecies}`) : species;
  };

  const formatAge: PetText['formatAge'] = ({ birthDate, deceased }) => {
    if (!birthDate || deceased || birthDate > today) return null;
    const monthCount = differenceInMonths(parseISO(today), parseISO(birthDate));
    if (monthCount > MAX_MONTHS_SHOWN_AS_MONTHS) {
      return t('customers.age.years', { count: Math.floor(monthCount / 12) });
    }
    if (monthCount > MAX_MONTHS_SHOWN_AS_WEEKS) {
      return t('customers.age.months', { count: monthCount });
    }
    const weekCount = differenceInWeeks(parseISO(today), parseISO(birthDate));
    return weekCount > 0
      ? t('customers.age.weeks', { count: weekCount })
      : t('customers.age.newborn');
  };

  const describePet: PetText['describePet'] = (pet) => {
    const sex = pet.sex !== 'unknown' && t(`common.petSexes.${pet.sex}`);
    // A no-break space keeps the number on the line of its unit.
    const age = formatAge(pet)?.replace(' ', '\u00a0');
    const parts = [pet.breed || formatSpecies(pet.species), sex, age];
    return joinDetails(parts);
  };

  return { formatSpecies, formatAge, describePet };
}
