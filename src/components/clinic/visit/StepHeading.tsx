import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Visit } from '@/api/types';
import { Row, Text } from '@/components/ui';
import { joinDetails } from '@/i18n/joinDetails';
import { useIsOnline } from '@/sync/hooks';

import { STEPS, type Step } from './steps';
import type { VisitEditor } from './useVisitEditor';

interface StepHeadingProps {
  step: Step;
  visit: Visit;
  editor: VisitEditor;
}

export function StepHeading({ step, visit, editor }: StepHeadingProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  function getSaveState(): string | null {
    if (editor.saveError) return t('clinic.visit.notSaved');
    if (editor.hasUnsavedChanges) return t('clinic.visit.saving');
    if (!visit.startedAt) return null;
    return isOnline ? t('clinic.visit.saved') : t('clinic.visit.savedHere');
  }

  return (
    <Row wrap justify="space-between" gap="none">
      <Text variant="section" role="heading" aria-level={2}>
        {t(`clinic.steps.${step}`)}
      </Text>
      <Text variant="caption" tone="muted">
        {joinDetails([
          t('clinic.visit.stepCount', { number: STEPS.indexOf(step) + 1, total: STEPS.length }),
          getSaveState(),
        ])}
      </Text>
    </Row>
  );
}
