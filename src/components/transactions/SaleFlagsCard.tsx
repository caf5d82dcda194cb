import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReviewSale } from '@/api/sales';
import type { Sale } from '@/api/types';
import { OnlineSubmitButton } from '@/components/sync/OnlineSubmitButton';
import { Card, Icon, Row, Text } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';

export function SaleFlagsCard({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { can } = useSession();
  const review = useReviewSale(sale.id);
  const { reviewedAt } = sale;

  return (
    <Card gap="sm">
      <Row>
        <Icon
          name={reviewedAt ? 'checkmark-circle-outline' : 'flag-outline'}
          tone={reviewedAt ? 'success' : 'warning'}
        />
        <Text flex variant="card">
          {reviewedAt
            ? t('transactions.review.reviewed', { date: format.date(reviewedAt) })
            : t('transactions.filters.statuses.flagged')}
        </Text>
      </Row>
      {sale.flags.map((flag) => (
        <Text key={flag} tone="muted">
          {t(`transactions.flags.${flag}`)}
        </Text>
      ))}
      {!reviewedAt && can('reverseSales') && (
        <OnlineSubmitButton
          size="small"
          variant="secondary"
          icon="checkmark"
          label={t('transactions.review.action')}
          onPress={() => review.mutateAsync()}
        />
      )}
    </Card>
  );
}
