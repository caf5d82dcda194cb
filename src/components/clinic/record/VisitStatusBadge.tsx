import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Visit } from '@/api/types';
import { Badge } from '@/components/ui';

const STAGE_TONES = {
  waiting: 'warning',
  open: 'brand',
  admitted: 'clinic',
  finished: 'success',
  discharged: 'success',
} as const;

export function VisitStatusBadge({
  visit,
}: {
  visit: Pick<Visit, 'status' | 'startedAt'>;
}): ReactElement {
  const { t } = useTranslation();
  const stage = visit.status === 'open' && !visit.startedAt ? 'waiting' : visit.status;
  return <Badge label={t(`clinic.stages.${stage}`)} tone={STAGE_TONES[stage]} />;
}
