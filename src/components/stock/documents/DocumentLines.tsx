import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemLines } from '@/components/catalog/ItemLines';
import { useItemText } from '@/components/catalog/useItemText';
import { useTable } from '@/sync/hooks';

import { readLevel } from '../stockLevels';

type DocumentLinesProps = Pick<
  ComponentProps<typeof ItemLines>,
  'lines' | 'filter' | 'emptyMessage' | 'renderFields' | 'onAdd' | 'onRemove'
> & { branchId: string };

/** The products and drugs of a stock document, each with its quantity on hand. */
export function DocumentLines(props: DocumentLinesProps): ReactElement {
  const { t } = useTranslation();
  const { formatQty } = useItemText();
  const stockTable = useTable('stock');

  return (
    <ItemLines
      {...props}
      title={t('stock.items')}
      addLabel={t('stock.addItems')}
      types={['product', 'drug']}
      getCaption={(item) => {
        const { qty } = readLevel(stockTable, props.branchId, item.id);
        return t('stock.onHand', { qty: formatQty(qty, item.unit) });
      }}
    />
  );
}
