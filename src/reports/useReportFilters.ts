import { compareByName } from '@domain/compare';
import { worksInBranch } from '@domain/permissions';
import { getPresetPeriod, type PeriodPreset } from '@domain/reports/periods';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportQuery } from '@/api/reports';
import type { Branch } from '@/api/types';
import { useSession } from '@/contexts/SessionContext';
import { useToday } from '@/contexts/useToday';
import { useRecords } from '@/sync/hooks';

import { useFilterStore } from './filterStore';

/** Includes closed branches, whose history stays in the reports. */
export function useReportBranches(): Branch[] {
  const { staff } = useSession();
  const branches = useRecords('branch');
  return useMemo(
    () => branches.filter((branch) => worksInBranch(staff, branch.id)).sort(compareByName),
    [branches, staff],
  );
}

/** Returns a function that names a branch by its id, or by `all`. */
export function useBranchName(): (branch: string | null | undefined) => string {
  const { t } = useTranslation();
  const branches = useReportBranches();
  return (branch) => {
    if (branch !== 'all') return branches.find(({ id }) => id === branch)?.name ?? '';
    return branches.length === 1 ? (branches[0]?.name ?? '') : t('common.allBranches');
  };
}

/** The preset that names the chosen period. Null where its month or its dates name it better. */
export function useNamingPreset(): PeriodPreset | null {
  const period = useFilterStore((filters) => filters.period);
  return typeof period === 'string' && period !== 'lastMonth' ? period : null;
}

/** The chosen filters as dates. A stored branch that this user may not see becomes `all`. */
export function useReportFilters(): ReportQuery {
  const { period, branch, comparison } = useFilterStore();
  const today = useToday();
  const isBranchVisible = useReportBranches().some(({ id }) => id === branch);
  const { from, to } = typeof period === 'string' ? getPresetPeriod(period, today) : period;
  return { from, to, branch: isBranchVisible ? branch : 'all', comparison };
}
