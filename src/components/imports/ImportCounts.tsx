import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportResult } from '@/api/imports';
import type { Schemas } from '@/api/types';
import { Card, Divider, FittedText, Row, Stack, Text } from '@/components/ui';
import { useFormat } from '@/i18n';

const ACTIONS = ['create', 'update', 'unchanged'] as const;

function CountRow({
  title,
  counts,
}: {
  title: string;
  counts: Schemas['ImportCounts'];
}): ReactElement {
  const { t } = useTranslation();
  const { quantity } = useFormat();

  return (
    <Stack role="group" aria-label={title} gap="xs">
      <Text variant="card">{title}</Text>
      <Row align="flex-start">
        {ACTIONS.map((action) => {
          const label = t(`imports.actions.${action}`);
          const value = quantity(counts[action] ?? 0);
          return (
            <Stack
              key={action}
              accessible
              role="group"
              aria-label={`${label}: ${value}`}
              flex
              gap="none"
            >
              <FittedText variant="page" tone={counts[action] ? 'brand' : 'muted'}>
                {value}
              </FittedText>
              <Text variant="caption" tone="muted">
                {label}
              </Text>
            </Stack>
          );
        })}
      </Row>
    </Stack>
  );
}

export function ImportCounts({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      <CountRow title={t(`imports.kinds.${result.kind}.name`)} counts={result.counts} />
      {result.kind === 'customers' && (
        <>
          <Divider />
          <CountRow title={t('navigation.destinations.Pets')} counts={result.petCounts} />
        </>
      )}
    </Card>
  );
}
