import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '@/api/client';
import { useCustomerSummary } from '@/api/customers';
import {
  Banner,
  Button,
  Card,
  Divider,
  ErrorBanner,
  FittedText,
  Row,
  SkeletonCard,
  Stack,
  Text,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import { useIsPending } from '@/sync/hooks';

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Stack accessible role="group" aria-label={`${label}: ${value}`} flex gap="none">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <FittedText variant="section">{value}</FittedText>
    </Stack>
  );
}

export function CustomerFigures({ customerId }: { customerId: string }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { can } = useSession();
  // The server does not know a new customer until the mutation has arrived.
  const isPending = useIsPending(customerId);
  const { data, error, savedAt, refetch } = useCustomerSummary(customerId, !isPending);

  if (!data && isPending) return null;
  if (!data && isConnectionError(error)) {
    return <Banner icon="cloud-offline-outline" message={t('customers.detail.figuresOffline')} />;
  }
  if (!data)
    return error ? (
      <ErrorBanner error={error} onRetry={refetch} />
    ) : (
      <SkeletonCard bodyHeight={96} />
    );

  const lastVisit = data.lastVisitDate
    ? format.date(data.lastVisitDate)
    : t('customers.detail.neverVisited');
  return (
    <Card>
      <Row>
        <Figure label={t('customers.detail.totalSpend')} value={format.money(data.totalSpend)} />
      </Row>
      <Divider />
      <Row align="flex-start">
        <Figure label={t('customers.detail.visits')} value={format.quantity(data.visitCount)} />
        <Figure label={t('customers.detail.lastVisit')} value={lastVisit} />
      </Row>
      {!can('viewAllBranches') && (
        <Text variant="caption" tone="muted">
          {t('customers.detail.ownBranches')}
        </Text>
      )}
      {savedAt && (
        <Text variant="caption" tone="warning">
          {t('customers.detail.figuresAsOf', { time: format.dateTime(savedAt) })}
        </Text>
      )}
      {data.visitCount > 0 && (
        <Button
          size="small"
          variant="secondary"
          icon="receipt-outline"
          label={t('customers.detail.transactions')}
          onPress={() => navigation.navigate('Transactions', { customerId })}
        />
      )}
    </Card>
  );
}
