import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Line, Path } from 'react-native-svg';

import { Row, Stack, Text } from '@/components/ui';
import { colors, spacing, type Tone } from '@/theme';

import { ChartLabel } from './ChartLabel';
import {
  createValueAxis,
  estimateLabelWidth,
  findNearestIndex,
  findPeakIndex,
  selectLabelIndexes,
  type ChartPoint,
} from './chartLayout';
import { ChartReadout } from './ChartReadout';
import { ChartSurface } from './ChartSurface';

export interface SeriesChartProps {
  /** Names the series for screen readers. */
  label: string;
  points: readonly ChartPoint[];
  formatValue: (value: number) => string;
  formatAxisValue?: (value: number) => string;
  /** Names the dashed line of the points' `comparisonValue`. */
  comparisonLabel?: string;
  tone?: Tone;
  height?: number;
  /** Makes the readout a button. */
  onOpenPoint?: (index: number) => void;
}

export interface Plot {
  getX: (index: number) => number;
  getY: (value: number) => number;
  top: number;
  bottom: number;
  /** The horizontal space of one point. */
  step: number;
  selectedIndex: number;
}

interface SeriesFrameProps extends SeriesChartProps {
  /** Ascending positions on the horizontal axis. The default spaces the points evenly. */
  positions?: readonly number[];
  includeZero: boolean;
  defaultIndex: number;
  renderMarks: (plot: Plot) => ReactNode;
}

const PLOT_TOP = 8;
const AXIS_HEIGHT = 22;
const COMPARISON_STROKE = { stroke: colors.textMuted, strokeWidth: 1.25, strokeDasharray: '3 3' };

/** The axes, comparison line and readout around the marks of a bar or line chart. */
export function SeriesChart({
  label,
  points,
  formatValue,
  formatAxisValue = formatValue,
  comparisonLabel,
  height = 148,
  onOpenPoint,
  positions = points.map((_, index) => index),
  includeZero,
  defaultIndex,
  renderMarks,
}: SeriesFrameProps): ReactElement | null {
  const { t } = useTranslation();
  const [touchedPoint, setTouchedPoint] = useState<{ index: number; label: string }>();
  // A selection does not carry over to another period's points.
  const isTouchCurrent = touchedPoint && points[touchedPoint.index]?.label === touchedPoint.label;
  const selectedIndex = isTouchCurrent ? touchedPoint.index : defaultIndex;
  const selectedPoint = points[selectedIndex];
  if (!selectedPoint) return null;

  const values = points.map((point) => point.value);
  const comparisonValues = points.flatMap((point) => point.comparisonValue ?? []);
  const bottom = height - AXIS_HEIGHT;
  const axisValues = [...values, ...comparisonValues, ...(includeZero ? [0] : [])];
  const { scale: getY, ticks } = createValueAxis(axisValues, PLOT_TOP, bottom);
  const left = estimateLabelWidth(ticks.map((tick) => formatAxisValue(tick))) + spacing.md;
  const labelWidth = estimateLabelWidth(points.map((point) => point.label));

  function getStep(width: number): number {
    return (width - left) / points.length;
  }

  function listXs(width: number): number[] {
    const margin = getStep(width) / 2;
    const domain = [Math.min(...positions), Math.max(...positions)];
    return positions.map(scaleLinear(domain, [left + margin, width - margin]));
  }

  function selectPoint(x: number, _y: number, width: number): void {
    const index = findNearestIndex(listXs(width), x);
    setTouchedPoint({ index, label: points[index]?.label ?? '' });
  }

  function renderPlot(width: number): ReactNode {
    const xs = listXs(width);
    const getX = (index: number) => xs[index] ?? left;
    const labelXs = xs.map((x) => Math.min(x, width - labelWidth / 2));
    const buildComparisonPath = line<ChartPoint>()
      .defined((point) => typeof point.comparisonValue === 'number')
      .x((_, index) => getX(index))
      .y((point) => getY(point.comparisonValue ?? 0))
      .curve(curveMonotoneX);

    return (
      <>
        {ticks.map((tick) => (
          <G key={tick}>
            <Line
              x1={left}
              x2={width}
              y1={getY(tick)}
              y2={getY(tick)}
              stroke={tick === 0 ? colors.border : colors.divider}
            />
            <ChartLabel x={0} y={getY(tick) + spacing.xs} anchor="start">
              {formatAxisValue(tick)}
            </ChartLabel>
          </G>
        ))}
        {renderMarks({ getX, getY, top: PLOT_TOP, bottom, step: getStep(width), selectedIndex })}
        <Path d={buildComparisonPath(points) ?? ''} fill="none" {...COMPARISON_STROKE} />
        {selectLabelIndexes(labelXs, labelWidth).map((index) => (
          <ChartLabel key={index} x={labelXs[index] ?? left} y={height - spacing.xs}>
            {points[index]?.label ?? ''}
          </ChartLabel>
        ))}
      </>
    );
  }

  function describePoint(index: number): string {
    const point = points[index];
    return point ? `${point.title ?? point.label}, ${formatValue(point.value)}` : '';
  }

  const summary = t('reports.charts.seriesSummary', {
    label,
    highest: describePoint(findPeakIndex(values)),
    lowest: describePoint(values.indexOf(Math.min(...values))),
    latest: describePoint(points.length - 1),
  });
  const { comparisonValue } = selectedPoint;
  const comparisonText =
    typeof comparisonValue === 'number'
      ? `${comparisonLabel} · ${formatAxisValue(comparisonValue)}`
      : comparisonLabel;
  const legend = comparisonLabel && comparisonValues.length > 0 && (
    <Row gap="xs">
      <Svg aria-hidden width={15} height={2}>
        <Line x1={0} x2={15} y1={1} y2={1} {...COMPARISON_STROKE} />
      </Svg>
      <Text variant="caption" tone="muted">
        {comparisonText}
      </Text>
    </Row>
  );

  return (
    <Stack gap="sm">
      <ChartSurface summary={summary} height={height} onTouch={selectPoint}>
        {renderPlot}
      </ChartSurface>
      <ChartReadout
        title={selectedPoint.title ?? selectedPoint.label}
        value={formatValue(selectedPoint.value)}
        legend={legend || null}
        onPress={onOpenPoint && (() => onOpenPoint(selectedIndex))}
      />
    </Stack>
  );
}
