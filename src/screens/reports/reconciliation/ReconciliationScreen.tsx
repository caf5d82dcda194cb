import { LEDGER_CHECKS, REPORT_PERMISSIONS, REVIEW_CHECKS } from '@domain/reports/definitions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReconciliation } from '@/api/reports';
import type { Schemas } from '@/api/types';
import { ReportFrame } from '@/components/reports/ReportFrame';
import { ResultView } from '@/components/reports/ResultView';
import { Card, Grid, IconTile, Row, SectionHeader, Stack, Text } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import { CHECK_ICONS, CHECK_TONES, describeReconciliation } from '@/reports/reconciliation';
import { findEnumValue } from '@/reports/rowLabels';
import { useReportFilters } from '@/reports/useReportFilters';

import { CheckList } from './CheckList';

const CHECK_GROUPS = [
  { name: 'review', checkNames: REVIEW_CHECKS },
  { name: 'ledger', checkNames: LEDGER_CHECKS },
] as const;

export function ReconciliationScreen({ route }: ScreenProps<'Reconciliation'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const seesAllChecks = useSession().can(REPORT_PERMISSIONS.reconciliation);
  const result = useReconciliation(
    useReportFilters(),
    seesAllChecks ? undefined : route.params?.report,
  );

  function renderChecks(reconciliation: Schemas['Reconciliation']): ReactElement {
    const { status, checks } = reconciliation;
    const groups = status === 'failed' ? [...CHECK_GROUPS].reverse() : CHECK_GROUPS;
    return (
      <>
        <Card>
          <Row gap="lg">
            <IconTile round size={56} icon={CHECK_ICONS[status]} tone={CHECK_TONES[status]} />
            <Stack flex gap="none">
              <Text variant="section">{t(`reports.reconciliation.statuses.${status}`)}</Text>
              <Text variant="label" weight="regular" tone="muted">
                {describeReconciliation(reconciliation, { t, format })}
              </Text>
            </Stack>
          </Row>
        </Card>
        <Grid columns={1} wideColumns={2}>
          {groups.map(({ name, checkNames }) => (
            <Stack key={name}>
              <SectionHeader title={t(`reports.reconciliation.groups.${name}`)} />
              <CheckList checks={checks.filter((check) => findEnumValue(checkNames, check.name))} />
            </Stack>
          ))}
        </Grid>
      </>
    );
  }

  return (
    <ReportFrame
      title={t('reports.titles.reconciliation')}
      exportName={seesAllChecks ? 'reconciliation' : undefined}
      hasComparison={false}
    >
      <ResultView hasOfflineNotice result={result}>
        {renderChecks}
      </ResultView>
    </ReportFrame>
  );
}
