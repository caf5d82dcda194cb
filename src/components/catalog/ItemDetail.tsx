import { getComponentUnitAmount } from '@domain/catalog/itemPricing';
import { getItemPermission, isStockedType } from '@domain/catalog/itemRules';
import { multiplyAmount } from '@domain/money';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateItem } from '@/api/items';
import type { Item } from '@/api/types';
import { BranchLevelList } from '@/components/stock/BranchLevelList';
import { StockActions } from '@/components/stock/StockActions';
import { OnlineSubmitButton } from '@/components/sync/OnlineSubmitButton';
import {
  Banner,
  Button,
  Card,
  FittedText,
  IconButton,
  KeyValueRow,
  ListCard,
  ListRow,
  Row,
  Screen,
  SectionHeader,
  Stack,
  Text,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { useTable } from '@/sync/hooks';

import { ArchiveSheet } from './ArchiveSheet';
import { ItemFigures } from './ItemFigures';
import { ItemIcon } from './ItemIcon';
import { useItemText } from './useItemText';

const CODE_FIELDS = ['sku', 'barcode', 'unit'] as const;

function PriceCard({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { business } = useSession();
  const taxNote = t(business.pricesIncludeTax ? 'catalog.taxIncluded' : 'catalog.taxExcluded');

  return (
    <Card>
      <Row gap="md">
        <ItemIcon item={item} size={56} />
        <Stack flex gap="none">
          <Text variant="section">{item.name}</Text>
          <Text variant="caption" tone="muted">
            {joinDetails([t(`common.departments.${item.department}`), item.category])}
          </Text>
        </Stack>
      </Row>
      <Stack gap="none">
        <FittedText variant="display">{money(item.price)}</FittedText>
        <Text variant="caption" tone="muted">
          {joinDetails([t('common.price'), business.taxRate > 0 && taxNote])}
        </Text>
      </Stack>
    </Card>
  );
}

function ComponentList({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const { amount } = useFormat();
  const { formatQty } = useItemText();
  const itemTable = useTable('item');

  function renderComponent({ itemId, qty }: Item['components'][number]): ReactElement | null {
    const component = itemTable.get(itemId);
    if (!component) return null;
    const qtyText = `× ${formatQty(qty, component.unit)}`;
    return (
      <ListRow
        key={itemId}
        leading={<ItemIcon item={component} />}
        title={component.name}
        subtitle={joinDetails([qtyText, component.archived && t('common.archived')])}
        value={amount(multiplyAmount(getComponentUnitAmount(component), qty))}
      />
    );
  }

  const type = item.type === 'package' ? 'package' : 'compound';
  return (
    <>
      <SectionHeader title={t(`catalog.components.${type}.title`)} />
      <ListCard>{item.components.map(renderComponent)}</ListCard>
    </>
  );
}

/** A screen of its own on phones, and the pane beside the catalog in the wide layout. */
export function ItemDetail({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can, branch } = useSession();
  const updateItem = useUpdateItem();
  const [isArchiving, setIsArchiving] = useState(false);
  const canEdit = can(getItemPermission(item.type));
  const codeFields = CODE_FIELDS.filter((field) => item[field] !== '');

  const editButton = (
    <IconButton
      icon="create-outline"
      label={t('common.edit')}
      onPress={() => navigation.navigate('ItemForm', { itemId: item.id })}
    />
  );
  const restoreButton = (
    <OnlineSubmitButton
      label={t('common.restore')}
      onPress={() => updateItem({ id: item.id, archived: false })}
    />
  );
  return (
    <Screen
      title={t(`common.itemTypes.${item.type}`)}
      width="form"
      actions={canEdit && editButton}
      footer={canEdit && item.archived && restoreButton}
    >
      {item.archived && (
        <Banner tone="warning" icon="archive-outline" message={t('catalog.detail.archived')} />
      )}
      <PriceCard item={item} />
      <ItemFigures item={item} />
      {item.components.length > 0 && <ComponentList item={item} />}
      {isStockedType(item.type) && (
        <>
          <SectionHeader title={t('catalog.sections.stock')} />
          <BranchLevelList item={item} />
          <StockActions branchId={branch.id} itemId={item.id} />
        </>
      )}
      {codeFields.length > 0 && (
        <>
          <SectionHeader title={t('catalog.sections.details')} />
          <ListCard>
            {codeFields.map((field) => (
              <KeyValueRow key={field} label={t(`catalog.fields.${field}`)} value={item[field]} />
            ))}
          </ListCard>
        </>
      )}
      {canEdit && !item.archived && (
        <Button
          variant="dangerGhost"
          icon="archive-outline"
          label={t('common.archive')}
          onPress={() => setIsArchiving(true)}
        />
      )}
      {isArchiving && <ArchiveSheet item={item} onClose={() => setIsArchiving(false)} />}
    </Screen>
  );
}
