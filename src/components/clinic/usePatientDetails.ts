import type { Pet } from '@/api/types';
import { usePetText } from '@/components/pets/usePetText';
import { joinDetails } from '@/i18n/joinDetails';
import { useRecord } from '@/sync/hooks';

/** Returns a caption such as "Beagle · male · 4 years · Dewi Lestari". */
export function usePatientDetails(pet: Pet): string {
  const { describePet } = usePetText();
  const customer = useRecord('customer', pet.customerId);
  return joinDetails([describePet(pet), customer?.name]);
}
