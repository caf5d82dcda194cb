import type { MovementReason } from '@domain/enums';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MovementSummary } from '@/api/stock';
import { useItemText } from '@/components/catalog/useItemText';
import { ListRow, type IconName } from '@/components/ui';
import { useFormat } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import type { Tone } from '@/theme';

export const MOVEMENT_STYLES: Record<MovementReason, { icon: IconName; tone: Tone }> = {
  opening: { icon: 'flag-outline', tone: 'success' },
  receipt: { icon: 'download-outline', tone: 'success' },
  sale: { icon: 'cart-outline', tone: 'brand' },
  return: { icon: 'arrow-undo-outline', tone: 'brand' },
  transfer: { icon: 'swap-horizontal-outline', tone: 'info' },
  count: { icon: 'clipboard-outline', tone: 'warning' },
  write_off: { icon: 'trash-outline', tone: 'error' },
  revaluation: { icon: 'calculator-outline', tone: 'neutral' },
  cost_correction: { icon: 'construct-outline', tone: 'neutral' },
};

/** Returns a movement's headline: its quantity, or its value when only that changed. */
export function useMovementChange(): (movement: MovementSummary, unit: string) => string {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { formatQty } = useItemText();

  return ({ qty, value }, unit) => {
    if (qty !== 0) return formatQty(qty, unit, { signed: true });
    return value === 0 ? t('stock.count.matches') : money(value, { signed: true });
  };
}

interface MovementRowProps {
  movement: MovementSummary;
  unit: string;
  showsBranch: boolean;
  selected: boolean;
  onPress: () => void;
}

export function MovementRow({
  movement,
  unit,
  showsBranch,
  selected,
  onPress,
}: MovementRowProps): ReactElement {
  const { t } = useTranslation();
  const { date, quantity } = useFormat();
  const formatChange = useMovementChange();
  const dateLine = joinDetails([date(movement.businessDate), showsBranch && movement.branchName]);
  const reference = movement.saleNumber ?? (movement.supplier || movement.note);

  return (
    <ListRow
      {...MOVEMENT_STYLES[movement.reason]}
      title={t(`common.movementReasons.${movement.reason}`)}
      subtitle={`${dateLine}\n${reference}`.trim()}
      value={formatChange(movement, unit)}
      valueTone={movement.qty > 0 ? 'success' : 'default'}
      valueCaption={t('stock.left', { qty: quantity(movement.qtyAfter) })}
      chevron={false}
      selected={selected}
      onPress={onPress}
    />
  );
}
