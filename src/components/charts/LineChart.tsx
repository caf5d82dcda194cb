import { area, curveMonotoneX } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, Line, Path } from 'react-native-svg';

import { colors, tones } from '@/theme';

import { SeriesChart, type Plot, type SeriesChartProps } from './SeriesChart';

interface LineChartProps extends SeriesChartProps {
  /** Ascending positions on the horizontal axis, such as timestamps, for unevenly spaced points. */
  positions?: readonly number[];
  /** Extends the vertical axis to zero and shades the area below the line. */
  includeZero?: boolean;
}

const MAX_POINTS_WITH_DOTS = 16;
const AREA_OPACITY = 0.1;

/** A level over time. The last point is selected until another is touched. */
export function LineChart({
  tone = 'brand',
  includeZero = false,
  ...props
}: LineChartProps): ReactElement {
  const values = props.points.map((point) => point.value);
  const color = tones[tone].solid;

  function renderLine({ getX, getY, top, bottom, selectedIndex }: Plot): ReactElement {
    const buildArea = area<number>()
      .x((_, index) => getX(index))
      .y0(getY(0))
      .y1((value) => getY(value))
      .curve(curveMonotoneX);
    const selectedX = getX(selectedIndex);

    return (
      <>
        {includeZero && <Path d={buildArea(values) ?? ''} fill={color} opacity={AREA_OPACITY} />}
        <Line x1={selectedX} x2={selectedX} y1={top} y2={bottom} stroke={colors.accentLight} />
        <Path d={buildArea.lineY1()(values) ?? ''} fill="none" stroke={color} strokeWidth={2} />
        {values.length <= MAX_POINTS_WITH_DOTS &&
          values.map((value, index) => (
            <Circle key={index} cx={getX(index)} cy={getY(value)} r={2.5} fill={color} />
          ))}
        <Circle
          cx={selectedX}
          cy={getY(values[selectedIndex] ?? 0)}
          r={4}
          fill={colors.surface}
          stroke={color}
          strokeWidth={2}
        />
      </>
    );
  }

  return (
    <SeriesChart
      {...props}
      includeZero={includeZero}
      defaultIndex={values.length - 1}
      renderMarks={renderLine}
    />
  );
}
