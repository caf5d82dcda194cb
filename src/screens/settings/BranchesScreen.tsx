import { compareByName } from '@domain/compare';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Branch } from '@/api/types';
import { BranchSheet } from '@/components/settings/BranchSheet';
import { Badge, Button, ListCard, ListRow, Screen } from '@/components/ui';
import { useRecords } from '@/sync/hooks';

export function BranchesScreen(): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ branch?: Branch } | null>(null);
  const branches = [...useRecords('branch')].sort(compareByName);

  return (
    <Screen
      title={t('settings.branches.title')}
      width="form"
      footer={<Button icon="add" label={t('settings.branches.add')} onPress={() => setSheet({})} />}
    >
      <ListCard>
        {branches.map((branch) => (
          <ListRow
            key={branch.id}
            icon="storefront-outline"
            tone={branch.active ? 'brand' : 'neutral'}
            title={branch.name}
            subtitle={branch.address}
            trailing={
              branch.active ? (
                <Badge tone="brand" label={branch.code} />
              ) : (
                <Badge tone="neutral" label={t('settings.branches.inactive')} />
              )
            }
            onPress={() => setSheet({ branch })}
          />
        ))}
      </ListCard>
      {sheet && <BranchSheet branch={sheet.branch} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
