import type { ReactElement } from 'react';

import { VisitView } from '@/components/clinic/visit/VisitView';
import type { ScreenProps } from '@/navigation/types';

/** An inpatient's examination, which stays editable until the discharge. */
export function ExaminationScreen({ route }: ScreenProps<'Examination'>): ReactElement {
  return <VisitView visitId={route.params.visitId} />;
}
