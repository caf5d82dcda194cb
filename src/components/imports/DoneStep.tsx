import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportResult } from '@/api/imports';
import { Button, IconTile, Screen, Stack, Text } from '@/components/ui';
import { useFormat } from '@/i18n';

import { ImportCounts } from './ImportCounts';
import { ProblemRows } from './PreviewLists';

interface DoneStepProps {
  result: ImportResult;
  onRestart: () => void;
}

export function DoneStep({ result, onRestart }: DoneStepProps): ReactElement {
  const { t } = useTranslation();
  const { quantity } = useFormat();
  const navigation = useNavigation();
  const count = result.invalidRowCount;

  return (
    <Screen
      title={t('imports.title')}
      width="form"
      footer={
        <>
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
          <Button variant="ghost" label={t('imports.done.again')} onPress={onRestart} />
        </>
      }
    >
      <Stack align="center" gap="sm" padding="xl">
        <IconTile round icon="checkmark" tone="success" size={72} />
        <Text variant="page" role="heading" aria-level={2} align="center">
          {t('imports.done.heading')}
        </Text>
        <Text tone="muted" align="center">
          {count > 0
            ? t('imports.done.skipped', { count, total: quantity(count) })
            : t('imports.done.message')}
        </Text>
      </Stack>
      <ImportCounts result={result} />
      <ProblemRows preview={result} />
    </Screen>
  );
}
