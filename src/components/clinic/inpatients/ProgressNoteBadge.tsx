import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';

export function ProgressNoteBadge({ hasNoteToday }: { hasNoteToday: boolean }): ReactElement {
  const { t } = useTranslation();
  return hasNoteToday ? (
    <Badge tone="success" icon="checkmark" label={t('clinic.stay.noteWritten')} />
  ) : (
    <Badge tone="warning" icon="alert-circle-outline" label={t('clinic.stay.noteDue')} />
  );
}
