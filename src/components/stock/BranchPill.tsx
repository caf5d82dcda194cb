import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectPill } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';

interface BranchPillProps {
  /** A branch id, or `all`. */
  value: string;
  offersAll?: boolean;
  onChange: (value: string) => void;
}

export function BranchPill({ value, offersAll, onChange }: BranchPillProps): ReactElement | null {
  const { t } = useTranslation();
  const { branches } = useSession();
  if (branches.length < 2) return null;

  const options = branches.map((branch) => ({ value: branch.id, label: branch.name }));
  return (
    <SelectPill
      icon="storefront-outline"
      label={t('common.branch')}
      options={offersAll ? [{ value: 'all', label: t('common.allBranches') }, ...options] : options}
      value={value}
      onChange={onChange}
    />
  );
}
