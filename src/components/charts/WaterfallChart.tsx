import { scaleLinear } from 'd3-scale';
import { useState, type ReactElement } from 'react';
import { G, Line, Rect } from 'react-native-svg';

import { Stack } from '@/components/ui';
import { colors, spacing, tones } from '@/theme';

import { ChartLabel } from './ChartLabel';
import { estimateLabelWidth, findCellIndex, getBarExtent } from './chartLayout';
import { ChartReadout } from './ChartReadout';
import { ChartSurface } from './ChartSurface';
import { stackWaterfallSteps, type WaterfallBar, type WaterfallStep } from './waterfallSteps';

interface WaterfallChartProps {
  label: string;
  steps: readonly WaterfallStep[];
  formatValue: (value: number) => string;
  /** The short form above each bar. */
  formatBarValue: (value: number) => string;
  height?: number;
}

const PLOT_TOP = 20;
const AXIS_HEIGHT = 24;
const BAR_SHARE = 0.72;
const MAX_BAR_WIDTH = 72;
const UNSELECTED_OPACITY = 0.82;

function getBarColor({ isTotal, value }: WaterfallBar, index: number): string {
  if (isTotal) return index === 0 ? colors.text : colors.primary;
  return tones[value < 0 ? 'error' : 'success'].solid;
}

/** Shows how an opening figure becomes a closing one. */
export function WaterfallChart({
  label,
  steps,
  formatValue,
  formatBarValue,
  height = 156,
}: WaterfallChartProps): ReactElement {
  const [touchedIndex, setTouchedIndex] = useState(Infinity);
  const bars = stackWaterfallSteps(steps);
  const selectedIndex = Math.min(touchedIndex, bars.length - 1);
  const selectedBar = bars[selectedIndex];
  const ends = bars.map((bar) => bar.end);
  const domain = [Math.min(0, ...ends), Math.max(1, ...ends)];
  const getY = scaleLinear(domain, [height - AXIS_HEIGHT, PLOT_TOP]);
  const descriptions = bars.map((bar) => `${bar.title ?? bar.label} ${formatValue(bar.value)}`);

  function renderBars(chartWidth: number): ReactElement {
    const step = chartWidth / bars.length;
    const width = Math.min(step * BAR_SHARE, MAX_BAR_WIDTH);
    const labels = bars.flatMap((bar) => [bar.label, formatBarValue(bar.value)]);
    const scale = Math.min(1, step / estimateLabelWidth(labels));
    return (
      <>
        <Line x1={0} x2={chartWidth} y1={getY(0)} y2={getY(0)} stroke={colors.border} />
        {bars.map((bar, index) => {
          const x = (index + 0.5) * step;
          const extent = getBarExtent(getY(bar.start), getY(bar.end));
          const isSelected = index === selectedIndex;
          return (
            <G key={index}>
              {index < bars.length - 1 && (
                <Line
                  x1={x + width / 2}
                  x2={x + step - width / 2}
                  y1={getY(bar.end)}
                  y2={getY(bar.end)}
                  stroke={colors.accentLight}
                />
              )}
              <Rect
                x={x - width / 2}
                width={width}
                {...extent}
                rx={3}
                fill={getBarColor(bar, index)}
                opacity={isSelected ? 1 : UNSELECTED_OPACITY}
              />
              <ChartLabel strong scale={scale} x={x} y={extent.y - spacing.xs}>
                {formatBarValue(bar.value)}
              </ChartLabel>
              <ChartLabel strong={isSelected} scale={scale} x={x} y={height - spacing.xs}>
                {bar.label}
              </ChartLabel>
            </G>
          );
        })}
      </>
    );
  }

  return (
    <Stack gap="sm">
      <ChartSurface
        summary={`${label}: ${descriptions.join('; ')}`}
        height={height}
        onTouch={(x, _y, width) => setTouchedIndex(findCellIndex(x, width, bars.length))}
      >
        {renderBars}
      </ChartSurface>
      {selectedBar && (
        <ChartReadout
          title={selectedBar.title ?? selectedBar.label}
          value={formatValue(selectedBar.value)}
        />
      )}
    </Stack>
  );
}
