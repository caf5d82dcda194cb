import { calculateChangePercent } from '@domain/reports/ratios';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui';
import { useFormat } from '@/i18n';

/** Which way a figure should move: sales up, discounts down, stock value neither. */
export type FavorableDirection = 'up' | 'down' | 'none';

interface ChangeBadgeProps {
  value: number;
  comparisonValue: number;
  /** Follows "vs": "November". */
  comparisonLabel?: string;
  favorableDirection?: FavorableDirection;
  /** `money` suits a figure that crosses zero, and `points` one that is itself a percentage. */
  unit?: 'percent' | 'money' | 'points';
}

const DIRECTION_ICONS = { up: 'arrow-up', down: 'arrow-down', flat: 'remove' } as const;

/** Shows nothing for a percentage of a zero base. */
export function ChangeBadge({
  value,
  comparisonValue,
  comparisonLabel,
  favorableDirection = 'up',
  unit = 'percent',
}: ChangeBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const change =
    unit === 'percent' ? calculateChangePercent(value, comparisonValue) : value - comparisonValue;
  if (change === null) return null;

  const size = Math.abs(change);
  const sizeText = {
    percent: format.percent(size, { maxDecimals: size < 10 ? 1 : 0 }),
    money: format.money(size, { compact: true }),
    points: t('reports.charts.points', { size: format.quantity(size, { maxDecimals: 1 }) }),
  }[unit];
  const label = comparisonLabel
    ? t('reports.charts.versus', { change: sizeText, period: comparisonLabel })
    : sizeText;
  const movement = change > 0 ? 'up' : 'down';
  const direction = change === 0 ? 'flat' : movement;
  const directionTone = direction === favorableDirection ? 'success' : 'error';
  const hasDirectionTone = direction !== 'flat' && favorableDirection !== 'none';

  return (
    <View
      accessible
      role="img"
      aria-label={t(`reports.charts.${direction}`, { change: label })}
      style={{ flexShrink: 1 }}
    >
      <Badge
        label={label}
        icon={DIRECTION_ICONS[direction]}
        tone={hasDirectionTone ? directionTone : 'neutral'}
      />
    </View>
  );
}
