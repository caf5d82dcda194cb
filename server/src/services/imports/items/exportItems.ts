import { selectBatches } from '../../../database/cursor';
import { isStockedType } from '../../../domain/catalog/itemRules';
import { TEMPLATE_HEADERS } from '../../../domain/imports/importFields';
import { toMajorUnits } from '../../../domain/money';
import type { ReadContext } from '../../context';
import { encodeCsv, type CsvColumn } from '../../export/csv';
import { formatUnambiguously } from '../sheet/readings';
import { STORED_ITEMS_SQL, type StoredItem } from './storedItems';

export function exportItems(context: ReadContext, branchId: string): AsyncGenerator<string> {
  const { id: businessId, currencyExponent } = context.business;
  const headers = TEMPLATE_HEADERS.items;
  const textColumns = (['name', 'sku', 'barcode', 'category', 'unit'] as const).map(
    (field): CsvColumn<StoredItem> => ({ header: headers[field], getValue: (item) => item[field] }),
  );
  const amountColumns = (['price', 'cost'] as const).map((field): CsvColumn<StoredItem> => ({
    header: headers[field],
    getValue: (item) => formatUnambiguously(toMajorUnits(item[field], currencyExponent)),
    isNumeric: true,
  }));
  const stockColumns = (['qty', 'minQty'] as const).map((field): CsvColumn<StoredItem> => ({
    header: headers[field],
    getValue: (item) => (isStockedType(item.type) ? formatUnambiguously(item[field]) : null),
    isNumeric: true,
  }));
  const columns: CsvColumn<StoredItem>[] = [
    ...textColumns,
    ...amountColumns,
    ...stockColumns,
    { header: headers.type, getValue: (item) => item.type },
    { header: 'Service kind', getValue: (item) => item.serviceCategory },
    { header: 'Duration (min)', getValue: (item) => item.durationMin },
    { header: 'Archived', getValue: (item) => (item.archived ? 'yes' : null) },
    { header: 'Pawtally ID', getValue: (item) => item.id },
  ];
  const batches = selectBatches<StoredItem>(context, STORED_ITEMS_SQL, { businessId, branchId });
  return encodeCsv(columns, batches);
}
