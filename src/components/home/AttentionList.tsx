import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionHeader, Stack } from '@/components/ui';

import { useAttentionItems } from './useAttentionItems';
import type { HomeScope } from './useBranchRecords';

export function AttentionList({ branchIds }: HomeScope): ReactElement | null {
  const { t } = useTranslation();
  const items = useAttentionItems(branchIds);
  if (items.length === 0) return null;

  return (
    <Stack gap="sm">
      <SectionHeader title={t('dashboard.attention.title')} />
      <ListCard>
        {items.map(({ key, ...rowProps }) => (
          <ListRow key={key} {...rowProps} />
        ))}
      </ListCard>
    </Stack>
  );
}
