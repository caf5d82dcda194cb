import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { GradientCard, Row, Stack, Text } from '@/components/ui';
import { useFormat } from '@/i18n';

export function SegmentCount({ segment }: { segment: Schemas['Segment'] }): ReactElement {
  const { t } = useTranslation();
  const { quantity } = useFormat();
  const { contactCount, customerCount, withoutContactCount, noMarketingCount } = segment;

  return (
    <GradientCard>
      <Stack accessible role="status" gap="none">
        <Text variant="label">{t('customers.marketing.matching')}</Text>
        <Row wrap align="baseline">
          <Text variant="display">{quantity(contactCount)}</Text>
          <Text>
            {t('customers.marketing.ofTotal', {
              count: customerCount,
              total: quantity(customerCount),
            })}
          </Text>
        </Row>
        <Text variant="caption">
          {t('customers.marketing.leftOut', {
            withoutContact: quantity(withoutContactCount),
            noMarketing: quantity(noMarketingCount),
          })}
        </Text>
      </Stack>
    </GradientCard>
  );
}
