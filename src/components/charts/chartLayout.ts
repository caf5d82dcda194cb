import { scaleLinear, type ScaleLinear } from 'd3-scale';

export interface ChartPoint {
  /** On the horizontal axis: "19 Dec". */
  label: string;
  /** In the readout, if it says more than `label`: "Sat 19 Dec". */
  title?: string;
  value: number;
  comparisonValue?: number | null;
}

export interface ValueAxis {
  scale: ScaleLinear<number, number>;
  ticks: number[];
}

// The average width of a character of an axis label.
const CHARACTER_WIDTH = 6;
const LABEL_GAP = 16;
const PIXELS_PER_TICK = 44;

export function estimateLabelWidth(labels: readonly string[]): number {
  return Math.max(0, ...labels.map((label) => label.length)) * CHARACTER_WIDTH;
}

/** Maps `values` onto the pixel rows from `bottom` up to `top`. */
export function createValueAxis(values: readonly number[], top: number, bottom: number): ValueAxis {
  const min = Math.min(...values);
  const max = Math.max(...values);
  if (min === max) {
    return { scale: scaleLinear([min, min + 1], [bottom, top]), ticks: [min] };
  }
  const tickCount = Math.max(2, Math.round((bottom - top) / PIXELS_PER_TICK));
  const scale = scaleLinear([min, max], [bottom, top]);
  // An axis without zero is widened to round values, so that it has ticks at both ends.
  if (min > 0 || max < 0) scale.nice(tickCount);
  return { scale, ticks: scale.ticks(tickCount) };
}

/** Returns the indexes of the ascending `positions` whose centred labels do not overlap. */
export function selectLabelIndexes(positions: readonly number[], labelWidth: number): number[] {
  const indexes: number[] = [];
  let nextFreePosition = -Infinity;
  positions.forEach((position, index) => {
    if (position < nextFreePosition) return;
    indexes.push(index);
    nextFreePosition = position + labelWidth + LABEL_GAP;
  });
  return indexes;
}

export function findNearestIndex(positions: readonly number[], target: number): number {
  const distances = positions.map((position) => Math.abs(position - target));
  return distances.indexOf(Math.min(...distances));
}

export function findPeakIndex(values: readonly number[]): number {
  return values.indexOf(Math.max(...values));
}

/** A non-zero value keeps a visible bar. */
export function getBarExtent(startY: number, endY: number): { y: number; height: number } {
  const height = startY === endY ? 0 : Math.max(Math.abs(startY - endY), 2);
  return { y: endY < startY ? startY - height : startY, height };
}

/** Returns which of `cellCount` equal cells along `length` holds `offset`, or the nearest. */
export function findCellIndex(offset: number, length: number, cellCount: number): number {
  return Math.min(Math.max(Math.floor((offset / length) * cellCount), 0), cellCount - 1);
}
