import { useTranslation } from 'react-i18next';

import type { Staff } from '@/api/types';
import { useTable } from '@/sync/hooks';

/** Returns the function that words a role and its branches, such as "Cashier · Kemang". */
export function useAccessSummary(): (access: Pick<Staff, 'role' | 'branchIds'>) => string {
  const { t } = useTranslation();
  const branches = useTable('branch');

  return ({ role, branchIds }) => {
    const branchNames = branchIds.flatMap((id) => branches.get(id)?.name ?? []).join(', ');
    return `${t(`common.roles.${role}`)} · ${role === 'owner' ? t('common.allBranches') : branchNames}`;
  };
}
