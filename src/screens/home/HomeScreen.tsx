import type { Role } from '@domain/enums';
import { useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DoctorHome } from '@/components/home/DoctorHome';
import { GroomerHome } from '@/components/home/GroomerHome';
import { HomeHeader } from '@/components/home/HomeHeader';
import { InventoryHome } from '@/components/home/InventoryHome';
import { SalesHome } from '@/components/home/SalesHome';
import type { HomeScope } from '@/components/home/useBranchRecords';
import { Screen } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useRecords, useSyncActions } from '@/sync/hooks';

const ROLE_HOMES: Record<Role, ComponentType<HomeScope>> = {
  owner: SalesHome,
  cashier: SalesHome,
  doctor: DoctorHome,
  groomer: GroomerHome,
  inventory: InventoryHome,
};

/** Drawn from the local copy, so it works offline and follows other devices as they sync. */
export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { staff, branch, can } = useSession();
  const { refresh } = useSyncActions();
  const allBranches = useRecords('branch');
  const [prefersAllBranches, setPrefersAllBranches] = useState(false);
  const showsAllBranches = prefersAllBranches && can('viewAllBranches');
  const branchIds = useMemo(
    () => (showsAllBranches ? allBranches.map(({ id }) => id) : [branch.id]),
    [showsAllBranches, allBranches, branch.id],
  );
  const RoleHome = ROLE_HOMES[staff.role];

  return (
    <Screen
      title={t('navigation.destinations.Home')}
      header={
        <HomeHeader showsAllBranches={showsAllBranches} onShowAllBranches={setPrefersAllBranches} />
      }
      onRefresh={refresh}
    >
      <RoleHome branchIds={branchIds} />
    </Screen>
  );
}
