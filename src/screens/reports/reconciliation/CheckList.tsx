import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ListCard, ListRow } from '@/components/ui';
import { useFormat } from '@/i18n';
import { CHECK_ICONS, CHECK_TONES, describeCheckFailures } from '@/reports/reconciliation';

export function CheckList({
  checks,
}: {
  checks: readonly Schemas['ReconciliationCheck'][];
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  return (
    <ListCard>
      {checks.map((check) => {
        const hasPassed = check.status === 'passed';
        return (
          <ListRow
            key={check.name}
            icon={CHECK_ICONS[check.status]}
            tone={CHECK_TONES[check.status]}
            title={
              hasPassed
                ? t(`reports.checkPasses.${check.name}`)
                : describeCheckFailures(check, { t, format })
            }
            subtitle={hasPassed ? null : t(`reports.checkAdvice.${check.name}`)}
            onPress={
              hasPassed
                ? undefined
                : () => navigation.navigate('CheckFailures', { check: check.name })
            }
          />
        );
      })}
    </ListCard>
  );
}
