import { getItemPermission, isStockedType } from '@domain/catalog/itemRules';
import type { ItemType } from '@domain/enums';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';

import { ITEM_TYPE_ICONS } from './ItemIcon';

interface EmptyCatalogProps {
  type: ItemType;
  title?: string;
  message?: string;
}

export function EmptyCatalog({ type, title, message }: EmptyCatalogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAdd = useSession().can(getItemPermission(type));
  const addAction = {
    label: t(`catalog.types.${type}.add`),
    icon: 'add' as const,
    onPress: () => navigation.navigate('ItemForm', { type }),
  };
  const importAction = {
    label: t('catalog.import'),
    onPress: () => navigation.navigate('Import', { kind: 'items' }),
  };

  return (
    <EmptyState
      icon={ITEM_TYPE_ICONS[type]}
      title={title ?? t(`catalog.types.${type}.emptyTitle`)}
      message={message ?? t(`catalog.types.${type}.emptyMessage`)}
      action={canAdd ? addAction : undefined}
      secondaryAction={isStockedType(type) ? importAction : undefined}
    />
  );
}
