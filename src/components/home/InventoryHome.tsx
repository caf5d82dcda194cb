import { sumAmounts } from '@domain/money';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns, FittedText, GradientCard, ListCard, ListRow, Stack, Text } from '@/components/ui';
import { useFormat } from '@/i18n';

import { AttentionList } from './AttentionList';
import { ReorderList } from './ReorderList';
import { useBranchRecords, type HomeScope } from './useBranchRecords';

export function InventoryHome({ branchIds }: HomeScope): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useNavigation();
  const levels = useBranchRecords('stock', branchIds);

  return (
    <Columns
      main={
        <>
          <GradientCard>
            <Stack gap="none">
              <Text variant="label" weight="regular" tone="muted">
                {t('dashboard.stock.value')}
              </Text>
              <FittedText variant="display">
                {format.money(sumAmounts(levels.map(({ value = 0 }) => value)))}
              </FittedText>
              <Text variant="label" weight="regular" tone="muted">
                {t('dashboard.stock.inStock', {
                  count: levels.filter(({ qty }) => qty > 0).length,
                })}
              </Text>
            </Stack>
          </GradientCard>
          <ListCard>
            <ListRow
              icon="download-outline"
              tone="success"
              title={t('dashboard.stock.receive')}
              onPress={() => navigate('ReceiveStock')}
            />
            <ListRow
              icon="clipboard-outline"
              tone="info"
              title={t('dashboard.stock.count')}
              onPress={() => navigate('CountStock')}
            />
            <ListRow
              icon="pricetag-outline"
              title={t('dashboard.setup.steps.product')}
              onPress={() => navigate('ItemForm', { type: 'product' })}
            />
          </ListCard>
        </>
      }
      side={
        <>
          <AttentionList branchIds={branchIds} />
          <ReorderList branchIds={branchIds} />
        </>
      }
    />
  );
}
