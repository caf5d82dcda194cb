import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Branch } from '@/api/types';
import { Badge, ListCard, ListRow } from '@/components/ui';

interface BranchListProps {
  branches: Branch[];
  selectedId?: string;
  onSelect: (branchId: string) => void;
}

export function BranchList({ branches, selectedId, onSelect }: BranchListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      {branches.map((branch) => (
        <ListRow
          key={branch.id}
          icon="storefront-outline"
          title={branch.name}
          subtitle={branch.address || branch.code}
          selected={branch.id === selectedId}
          trailing={branch.id === selectedId && <Badge label={t('account.branches.current')} />}
          onPress={() => onSelect(branch.id)}
        />
      ))}
    </ListCard>
  );
}
