import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { tones } from '@/theme';

import { findPeakIndex, getBarExtent } from './chartLayout';
import { SeriesChart, type Plot, type SeriesChartProps } from './SeriesChart';

const BAR_SHARE = 0.72;
const MAX_BAR_WIDTH = 44;
const MAX_BAR_RADIUS = 4;
const UNSELECTED_OPACITY = 0.38;

/** Bars from zero. The highest is selected until another is touched. */
export function BarChart({ tone = 'brand', ...props }: SeriesChartProps): ReactElement {
  const values = props.points.map((point) => point.value);

  function renderBars({ getX, getY, step, selectedIndex }: Plot): ReactElement[] {
    const width = Math.min(step * BAR_SHARE, MAX_BAR_WIDTH);
    return values.map((value, index) => (
      <Rect
        key={index}
        x={getX(index) - width / 2}
        width={width}
        {...getBarExtent(getY(0), getY(value))}
        rx={Math.min(width / 3, MAX_BAR_RADIUS)}
        fill={tones[value < 0 ? 'error' : tone].solid}
        opacity={index === selectedIndex ? 1 : UNSELECTED_OPACITY}
      />
    ));
  }

  return (
    <SeriesChart
      {...props}
      includeZero
      defaultIndex={findPeakIndex(values)}
      renderMarks={renderBars}
    />
  );
}
