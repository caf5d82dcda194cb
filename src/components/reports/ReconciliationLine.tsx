import type { ReportName } from '@domain/reports/definitions';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useReconciliation, type ReportScope } from '@/api/reports';
import { Banner, Icon, Skeleton, SkeletonGroup, Text, Touchable } from '@/components/ui';
import { useFormat } from '@/i18n';
import { CHECK_TONES, describeReconciliation } from '@/reports/reconciliation';
import { sizes, spacing } from '@/theme';

interface ReconciliationLineProps {
  scope: ReportScope;
  /** Without it, every check. */
  report?: ReportName;
}

/** Says whether a report's figures can be trusted, and opens its checks. */
export function ReconciliationLine({ scope, report }: ReconciliationLineProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { data, error, isPlaceholderData } = useReconciliation(scope, report);
  const openChecks = () => navigation.navigate('Reconciliation', { report });

  if (error) {
    return (
      <Banner tone="neutral" message={t('reports.reconciliation.unknown')} onPress={openChecks} />
    );
  }
  if (!data || isPlaceholderData) {
    return (
      <SkeletonGroup>
        <Skeleton height={sizes.touchTarget} />
      </SkeletonGroup>
    );
  }

  const message = describeReconciliation(data, { t, format });
  if (data.status !== 'passed') {
    return <Banner tone={CHECK_TONES[data.status]} message={message} onPress={openChecks} />;
  }
  return (
    <Touchable onPress={openChecks} style={styles.line}>
      <Icon name="checkmark-circle" size={18} tone="success" />
      <Text flex variant="label" weight="regular" tone="success">
        {message}
      </Text>
      <Icon name="chevron-forward" size={16} tone="success" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
