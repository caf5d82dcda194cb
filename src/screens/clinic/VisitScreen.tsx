import type { ReactElement } from 'react';

import { InpatientStay } from '@/components/clinic/inpatients/InpatientStay';
import { VisitView } from '@/components/clinic/visit/VisitView';
import type { ScreenProps } from '@/navigation/types';
import { useRecord } from '@/sync/hooks';

/** Follows the visit: its examination, then the stay if the pet is admitted, then its summary. */
export function VisitScreen({ route }: ScreenProps<'Visit'>): ReactElement {
  const { visitId } = route.params;
  const visit = useRecord('visit', visitId);
  const pet = useRecord('pet', visit?.petId);

  if (visit?.status === 'admitted' && pet) return <InpatientStay visit={visit} pet={pet} />;
  return <VisitView visitId={visitId} />;
}
