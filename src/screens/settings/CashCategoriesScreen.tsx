import { getEntryType } from '@domain/cash/cashEntries';
import { compareByName } from '@domain/compare';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CashCategory } from '@/api/types';
import { CashCategorySheet } from '@/components/settings/CashCategorySheet';
import { Button, ListCard, ListRow, Screen, SectionHeader, Stack } from '@/components/ui';
import { useRecords } from '@/sync/hooks';

const SECTIONS = [
  { name: 'expense', icon: 'arrow-up-outline', tone: 'error' },
  { name: 'income', icon: 'arrow-down-outline', tone: 'success' },
  { name: 'archived', icon: 'archive-outline', tone: 'neutral' },
] as const;

function getSectionName(category: CashCategory): (typeof SECTIONS)[number]['name'] {
  return category.archived ? 'archived' : getEntryType(category.cashClass);
}

export function CashCategoriesScreen(): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ category?: CashCategory } | null>(null);
  const categories = [...useRecords('cashCategory')].sort(compareByName);
  const sections = SECTIONS.map((section) => ({
    ...section,
    rows: categories.filter((category) => getSectionName(category) === section.name),
  })).filter(({ rows }) => rows.length > 0);

  return (
    <Screen
      title={t('settings.categories.title')}
      width="form"
      gap="lg"
      footer={
        <Button icon="add" label={t('settings.categories.add')} onPress={() => setSheet({})} />
      }
    >
      {sections.map(({ name, icon, tone, rows }) => (
        <Stack key={name} gap="sm">
          <SectionHeader title={t(`settings.categories.sections.${name}`)} />
          <ListCard>
            {rows.map((category) => (
              <ListRow
                key={category.id}
                icon={icon}
                tone={tone}
                title={category.name}
                subtitle={t(`common.cashClasses.${category.cashClass}`)}
                onPress={() => setSheet({ category })}
              />
            ))}
          </ListCard>
        </Stack>
      ))}
      {sheet && <CashCategorySheet category={sheet.category} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
