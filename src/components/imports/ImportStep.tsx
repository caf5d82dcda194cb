import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar, Row, Screen, Stack, Text } from '@/components/ui';

const STEPS = ['file', 'check', 'review'] as const;

interface ImportStepProps {
  step: (typeof STEPS)[number];
  heading: string;
  fileName?: string;
  footer?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

export function ImportStep({
  step,
  heading,
  fileName,
  footer,
  onBack,
  children,
}: ImportStepProps): ReactElement {
  const { t } = useTranslation();
  const stepIndex = STEPS.indexOf(step);

  return (
    <Screen
      key={step}
      title={t('imports.title')}
      subtitle={fileName}
      width="form"
      footer={footer}
      onBack={onBack}
    >
      <Row gap="xs">
        {STEPS.map((name, index) => (
          <Stack key={name} flex>
            <ProgressBar value={index <= stepIndex ? 1 : 0} />
          </Stack>
        ))}
      </Row>
      <Row>
        <Text flex variant="section" role="heading" aria-level={2}>
          {heading}
        </Text>
        <Text variant="caption" tone="muted">
          {t('imports.step', { number: stepIndex + 1, total: STEPS.length })}
        </Text>
      </Row>
      {children}
    </Screen>
  );
}
