import { COMPARISONS, getComparisonPeriod } from '@domain/reports/periods';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterPill, ScrollRow, SelectPill } from '@/components/ui';
import { useFormat } from '@/i18n';
import { setReportFilters } from '@/reports/filterStore';
import { formatPeriod } from '@/reports/periodLabels';
import { useNamingPreset, useReportBranches, useReportFilters } from '@/reports/useReportFilters';

import { PeriodSheet } from './PeriodSheet';

export function FilterBar({ hasComparison = true }: { hasComparison?: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useReportFilters();
  const branches = useReportBranches();
  const preset = useNamingPreset();
  const [isPeriodOpen, setIsPeriodOpen] = useState(false);

  const periodLabel = preset ? t(`reports.presets.${preset}`) : formatPeriod(format, query);

  return (
    <>
      <ScrollRow>
        <FilterPill
          icon="calendar-outline"
          label={periodLabel}
          aria-label={`${t('reports.filters.period')}: ${periodLabel}`}
          onPress={() => setIsPeriodOpen(true)}
        />
        {branches.length > 1 && (
          <SelectPill
            icon="storefront-outline"
            label={t('common.branch')}
            options={[
              { value: 'all', label: t('common.allBranches') },
              ...branches.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={query.branch}
            onChange={(branch) => setReportFilters({ branch })}
          />
        )}
        {hasComparison && (
          <SelectPill
            icon="git-compare-outline"
            label={t('reports.filters.comparison')}
            options={COMPARISONS.map((value) => ({
              value,
              label: t(`reports.comparisons.${value}`),
              description: formatPeriod(format, getComparisonPeriod(query, value)),
            }))}
            value={query.comparison}
            onChange={(comparison) => setReportFilters({ comparison })}
          />
        )}
      </ScrollRow>
      {isPeriodOpen && <PeriodSheet onClose={() => setIsPeriodOpen(false)} />}
    </>
  );
}
