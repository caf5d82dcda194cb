import { scaleLinear } from 'd3-scale';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { Card, Row, SectionHeader, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { colors, tones } from '@/theme';

import type { VitalsReading } from './useVitalsHistory';

const CHART_HEIGHT = 72;
const CHART_INSET = 8;
const MAX_MARKER_COUNT = 20;

interface WeightChartProps {
  /** Oldest first. */
  readings: readonly VitalsReading[];
  action?: { label: string; onPress: () => void };
}

/** Draws nothing until there are two weights to compare. */
export function WeightChart({ readings, action }: WeightChartProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [width, setWidth] = useState(0);

  const weighings = readings.flatMap(({ id, createdAt, vitals: { weightKg } }) =>
    weightKg === null ? [] : [{ id, createdAt, weightKg }],
  );
  const [first] = weighings;
  const last = weighings[weighings.length - 1];
  if (!first || !last || first === last) return null;

  const weights = weighings.map((weighing) => weighing.weightKg);
  const toX = scaleLinear(
    [Date.parse(first.createdAt), Date.parse(last.createdAt)],
    [CHART_INSET, width - CHART_INSET],
  );
  const toY = scaleLinear(
    [Math.min(...weights), Math.max(...weights)],
    [CHART_HEIGHT - CHART_INSET, CHART_INSET],
  );
  const points = weighings.map(({ id, createdAt, weightKg }) => ({
    id,
    x: toX(Date.parse(createdAt)),
    y: toY(weightKg),
  }));
  const markers = points.length <= MAX_MARKER_COUNT ? points : points.slice(-1);
  const [from, to] = [first, last].map(({ createdAt, weightKg }) =>
    t('clinic.vitals.weighing', { date: format.date(createdAt), weight: format.quantity(weightKg) }),
  );

  return (
    <Card gap="sm">
      <SectionHeader title={t('clinic.vitals.weightChart')} action={action} />
      <View
        accessible
        role="img"
        aria-label={t('clinic.vitals.weightChartLabel', { from, to })}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width="100%" height={CHART_HEIGHT}>
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={tones.clinic.solid}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {markers.map(({ id, x, y }) => (
            <Circle key={id} cx={x} cy={y} r={4} fill={colors.surface} stroke={tones.clinic.solid} strokeWidth={2} />
          ))}
        </Svg>
      </View>
      <Row wrap justify="space-between">
        <Text variant="caption" tone="muted">{from}</Text>
        <Text variant="caption" tone="muted">{to}</Text>
      </Row>
    </Card>
  );
}
