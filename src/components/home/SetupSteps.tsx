import { useNavigation } from '@react-navigation/native';
import { differenceInDays } from 'date-fns/differenceInDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListCard, ListRow, ProgressBar, SectionHeader, Stack } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useNow, useRecords } from '@/sync/hooks';

/** Not every business has services, rooms or staff, so the list does not wait for them for ever. */
const SETUP_PERIOD_DAYS = 14;

export function SetupSteps(): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { business } = useSession();
  const businessAgeDays = differenceInDays(useNow(), business.createdAt);
  const items = useRecords('item');
  const hasSale = useRecords('sale').length > 0;

  const steps = [
    {
      name: 'product',
      icon: 'pricetag-outline',
      isDone: items.some((item) => item.type === 'product'),
      onPress: () => navigate('ItemForm', { type: 'product' }),
    },
    {
      name: 'service',
      icon: 'cut-outline',
      isDone: items.some((item) => item.type === 'service'),
      onPress: () => navigate('ItemForm', { type: 'service' }),
    },
    {
      name: 'customer',
      icon: 'paw-outline',
      isDone: useRecords('customer').length > 0,
      onPress: () => navigate('Customers'),
    },
    {
      name: 'staff',
      icon: 'person-add-outline',
      isDone: useRecords('staff').length > 1,
      onPress: () => navigate('Staff'),
    },
    { name: 'sale', icon: 'cart-outline', isDone: hasSale, onPress: () => navigate('Sell') },
  ] as const;
  const doneCount = steps.filter((step) => step.isDone).length;
  if (doneCount === steps.length || (hasSale && businessAgeDays >= SETUP_PERIOD_DAYS)) return null;

  const progress = t('dashboard.setup.progress', { done: doneCount, total: steps.length });
  return (
    <Stack gap="sm">
      <SectionHeader title={t('dashboard.setup.title')} caption={progress} />
      <ProgressBar value={doneCount / steps.length} label={progress} />
      <ListCard>
        {steps.map(({ name, icon, isDone, onPress }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={isDone ? 'success' : 'brand'}
            title={t(`dashboard.setup.steps.${name}`)}
            subtitle={isDone ? t('common.done') : t(`dashboard.setup.hints.${name}`)}
            trailing={isDone ? <Icon name="checkmark-circle" size={22} tone="success" /> : null}
            onPress={isDone ? undefined : onPress}
          />
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          icon="cloud-upload-outline"
          title={t('dashboard.setup.import.title')}
          subtitle={t('dashboard.setup.import.hint')}
          onPress={() => navigate('Import')}
        />
      </ListCard>
    </Stack>
  );
}
