import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PLAN_IDS, type Billing, type PlanId } from '@/billing/Billing';
import {
  Badge,
  Banner,
  Button,
  Card,
  GradientCard,
  ListRow,
  QueryView,
  SkeletonCard,
  Text,
  useToast,
} from '@/components/ui';
import { useFormat } from '@/i18n';

export function SubscriptionPanel({ billing }: { billing: Billing }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const entitlementQuery = useQuery({
    queryKey: ['entitlement'],
    queryFn: () => billing.getEntitlement(),
  });

  async function purchasePlan(planId: PlanId): Promise<void> {
    toast.show(t(`settings.subscription.${await billing.purchase(planId)}`));
  }

  async function restorePurchase(): Promise<void> {
    const entitlement = await billing.restore();
    toast.show(
      t(entitlement ? 'settings.subscription.restored' : 'settings.subscription.nothingToRestore'),
    );
  }

  const storeRequest = useMutation({
    mutationFn: (request: PlanId | 'restore') =>
      request === 'restore' ? restorePurchase() : purchasePlan(request),
    onSuccess: () => entitlementQuery.refetch(),
  });
  const getButtonProps = (
    request: PlanId | 'restore',
  ): { loading: boolean; disabled: boolean; onPress: () => void } => ({
    loading: storeRequest.isPending && storeRequest.variables === request,
    disabled: storeRequest.isPending,
    onPress: () => storeRequest.mutate(request),
  });

  return (
    <QueryView query={entitlementQuery} skeleton={<SkeletonCard />}>
      {(entitlement) => (
        <>
          <GradientCard>
            <Text variant="label" tone="muted">
              {t('settings.subscription.yourPlan')}
            </Text>
            <Text variant="display">
              {entitlement
                ? t(`settings.subscription.plans.${entitlement.planId}`)
                : t('common.none')}
            </Text>
            {entitlement && (
              <Text variant="label" tone="muted">
                {t('settings.subscription.renews', { date: format.date(entitlement.renewsAt) })}
              </Text>
            )}
          </GradientCard>
          {storeRequest.isError && (
            <Banner tone="error" message={t('settings.subscription.failed')} />
          )}
          {PLAN_IDS.map((planId) => {
            const isCurrent = planId === entitlement?.planId;
            const name = t(`settings.subscription.plans.${planId}`);
            return (
              <Card key={planId} gap="none" selected={isCurrent}>
                <ListRow
                  icon="ribbon-outline"
                  title={name}
                  subtitle={t(`settings.subscription.planHints.${planId}`)}
                  trailing={
                    isCurrent ? (
                      <Badge tone="success" label={t('settings.subscription.current')} />
                    ) : null
                  }
                />
                {!isCurrent && (
                  <Button
                    label={t('settings.subscription.choose', { name })}
                    {...getButtonProps(planId)}
                  />
                )}
              </Card>
            );
          })}
          <Button
            variant="ghost"
            label={t('settings.subscription.restore')}
            {...getButtonProps('restore')}
          />
        </>
      )}
    </QueryView>
  );
}
