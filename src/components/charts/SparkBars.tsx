import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { colors } from '@/theme';

import { findCellIndex, getBarExtent } from './chartLayout';
import { ChartSurface } from './ChartSurface';

interface SparkBarsProps {
  /** What a screen reader says in place of the bars. */
  label: string;
  values: readonly number[];
  /** The default is the last bar. */
  selectedIndex?: number;
  onSelect?: (index: number) => void;
  height?: number;
}

const BAR_SHARE = 0.7;
const MAX_BAR_WIDTH = 28;
const MIN_BAR_HEIGHT = 2;
const UNSELECTED_OPACITY = 0.38;

/** Light bars without axes, for a GradientCard. */
export function SparkBars({
  label,
  values,
  selectedIndex = values.length - 1,
  onSelect,
  height = 44,
}: SparkBarsProps): ReactElement {
  const getY = scaleLinear([Math.min(0, ...values), Math.max(1, ...values)], [height, 0]);

  function selectBar(x: number, _y: number, width: number): void {
    onSelect?.(findCellIndex(x, width, values.length));
  }

  function renderBars(chartWidth: number): ReactElement[] {
    const step = chartWidth / values.length;
    const width = Math.min(step * BAR_SHARE, MAX_BAR_WIDTH);
    return values.map((value, index) => (
      <Rect
        key={index}
        x={(index + 0.5) * step - width / 2}
        width={width}
        {...getBarExtent(getY(0), value === 0 ? getY(0) - MIN_BAR_HEIGHT : getY(value))}
        rx={Math.min(width / 2, 3)}
        fill={colors.textInverse}
        opacity={index === selectedIndex ? 1 : UNSELECTED_OPACITY}
      />
    ));
  }

  return (
    <ChartSurface summary={label} height={height} onTouch={onSelect && selectBar}>
      {renderBars}
    </ChartSurface>
  );
}
