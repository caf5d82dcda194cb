import { sumAmounts } from '@domain/money';
import { calculateIssue } from '@domain/stock/costing';
import { useTranslation } from 'react-i18next';

import { useItemText } from '@/components/catalog/useItemText';
import { toFiniteNumber } from '@/components/ui';
import { useTable } from '@/sync/hooks';

import { readLevel } from '../stockLevels';

interface OutboundLines {
  /** An estimate: the server costs the lines when they are posted. */
  totalValue: number;
  /** By line; set where the quantity exceeds the stock on hand. */
  warnings: (string | undefined)[];
}

/** Previews the lines of a write-off or transfer. */
export function useOutboundLines(
  branchId: string,
  lines: readonly { itemId: string; qty: number | null }[],
): OutboundLines {
  const { t } = useTranslation();
  const { formatQty } = useItemText();
  const stockTable = useTable('stock');
  const itemTable = useTable('item');

  const previews = lines.map((line) => {
    const item = itemTable.get(line.itemId);
    const level = readLevel(stockTable, branchId, line.itemId);
    const qty = toFiniteNumber(line.qty);
    const { balance, cost } = calculateIssue(
      { ...level, lastUnitCost: null },
      qty,
      item?.cost ?? 0,
    );
    const warning = t('stock.goesNegative', { qty: formatQty(balance.qty, item?.unit ?? '') });
    return { cost, warning: qty > 0 && balance.qty < 0 ? warning : undefined };
  });
  return {
    totalValue: sumAmounts(previews.map((preview) => preview.cost)),
    warnings: previews.map((preview) => preview.warning),
  };
}
