import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, SectionHeader, Stack, Text } from '@/components/ui';
import { useFormat } from '@/i18n';

const COLLAPSED_ROW_COUNT = 5;

interface ExpandableListProps {
  title: string;
  /** The file may hold more than the preview lists. */
  totalCount: number;
  rows: ReactElement[];
}

export function ExpandableList({
  title,
  totalCount,
  rows,
}: ExpandableListProps): ReactElement | null {
  const { t } = useTranslation();
  const { quantity } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  if (rows.length === 0) return null;

  return (
    <Stack gap="sm">
      <SectionHeader title={title} />
      <ListCard>{visibleRows}</ListCard>
      {visibleRows.length < rows.length && (
        <Button
          variant="ghost"
          size="small"
          label={t('common.showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isExpanded && totalCount > rows.length && (
        <Text variant="caption" tone="muted" align="center">
          {t('imports.review.more', { total: quantity(totalCount - rows.length) })}
        </Text>
      )}
    </Stack>
  );
}
