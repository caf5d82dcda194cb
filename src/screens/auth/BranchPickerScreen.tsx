import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BranchList } from '@/components/auth/BranchList';
import { Screen } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import type { ScreenProps } from '@/navigation/types';

export function BranchPickerScreen({ navigation }: ScreenProps<'BranchPicker'>): ReactElement {
  const { t } = useTranslation();
  const { business, branch, branches, selectBranch } = useSession();

  function switchBranch(branchId: string): void {
    selectBranch(branchId);
    navigation.goBack();
  }

  return (
    <Screen title={t('navigation.switchBranch')} subtitle={business.name} width="form">
      <BranchList branches={branches} selectedId={branch.id} onSelect={switchBranch} />
    </Screen>
  );
}
