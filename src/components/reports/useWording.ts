import type { Period } from '@domain/reports/periods';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import type { Wording } from '@/reports/definition';
import { useBranchName } from '@/reports/useReportFilters';

export function useWording(period: Period): Wording {
  const { t } = useTranslation();
  return { t, format: useFormat(), period, getBranchName: useBranchName() };
}
