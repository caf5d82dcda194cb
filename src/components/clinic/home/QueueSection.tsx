import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListCard, SectionHeader, Stack, Text } from '@/components/ui';

import type { ClinicQueue } from './clinicQueue';

const PAGE_SIZE = 8;

interface QueueSectionProps<Row> {
  stage: keyof ClinicQueue;
  rows: readonly Row[];
  /** The element needs a key. */
  renderRow: (row: Row) => ReactElement;
  action?: { label: string; onPress: () => void };
}

export function QueueSection<Row>({
  stage,
  rows,
  renderRow,
  action,
}: QueueSectionProps<Row>): ReactElement {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const name = t(`clinic.stages.${stage}`);

  return (
    <Stack role="group" aria-label={name} gap="sm">
      <SectionHeader title={rows.length > 0 ? `${name} · ${rows.length}` : name} action={action} />
      {rows.length > 0 ? (
        <ListCard>{rows.slice(0, shownCount).map(renderRow)}</ListCard>
      ) : (
        <Card padding="md">
          <Text variant="label" weight="regular" tone="muted" align="center">
            {t(`clinic.home.empty.${stage}`)}
          </Text>
        </Card>
      )}
      {rows.length > shownCount && (
        <Button
          variant="ghost"
          size="small"
          label={t('common.showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Stack>
  );
}
