import { scaleLinear } from 'd3-scale';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Rect } from 'react-native-svg';

import { Row, Stack, Text } from '@/components/ui';
import { colors, spacing, tones } from '@/theme';

import { ChartLabel } from './ChartLabel';
import {
  estimateLabelWidth,
  findCellIndex,
  findPeakIndex,
  selectLabelIndexes,
} from './chartLayout';
import { ChartReadout } from './ChartReadout';
import { ChartSurface } from './ChartSurface';

export interface HeatmapCell {
  key: string;
  title: string;
  value: number;
}

interface HeatmapProps {
  label: string;
  rowLabels: readonly string[];
  columnLabels: readonly string[];
  /** Row by row, with a cell for every column. */
  cells: readonly HeatmapCell[];
  formatValue: (value: number) => string;
  /** Makes the readout a button. */
  onOpenCell?: (cell: HeatmapCell) => void;
}

const ROW_HEIGHT = 28;
const AXIS_HEIGHT = 20;
const CELL_GAP = 3;
const LEGEND_SHARES = [0, 0.25, 0.5, 0.75, 1];
const getShareColor = scaleLinear([0, 1], [colors.tint, colors.primary]);

/** The darker a cell, the higher its value. The highest is selected until another is touched. */
export function Heatmap({
  label,
  rowLabels,
  columnLabels,
  cells,
  formatValue,
  onOpenCell,
}: HeatmapProps): ReactElement | null {
  const { t } = useTranslation();
  const [touchedKey, setTouchedKey] = useState<string>();
  const peakCell = cells[findPeakIndex(cells.map((cell) => cell.value))];
  if (!peakCell) return null;

  const selectedCell = cells.find((cell) => cell.key === touchedKey) ?? peakCell;
  const peakValue = peakCell.value;
  const left = estimateLabelWidth(rowLabels) + spacing.md;
  const gridHeight = rowLabels.length * ROW_HEIGHT;

  function getCellColor(value: number): string {
    if (value === 0) return colors.background;
    return value < 0 ? tones.error.tint : getShareColor(value / peakValue);
  }

  function selectCell(x: number, y: number, width: number): void {
    const columnIndex = findCellIndex(x - left, width - left, columnLabels.length);
    const rowIndex = findCellIndex(y, gridHeight, rowLabels.length);
    setTouchedKey(cells[rowIndex * columnLabels.length + columnIndex]?.key);
  }

  function renderGrid(width: number): ReactElement {
    const step = (width - left) / columnLabels.length;
    const columnXs = columnLabels.map((_, index) => left + (index + 0.5) * step);
    return (
      <>
        {rowLabels.map((rowLabel, index) => (
          <ChartLabel
            key={rowLabel}
            x={0}
            y={(index + 0.5) * ROW_HEIGHT + spacing.xs}
            anchor="start"
          >
            {rowLabel}
          </ChartLabel>
        ))}
        {cells.map((cell, index) => (
          <Rect
            key={cell.key}
            x={left + (index % columnLabels.length) * step + CELL_GAP / 2}
            y={Math.floor(index / columnLabels.length) * ROW_HEIGHT + CELL_GAP / 2}
            width={step - CELL_GAP}
            height={ROW_HEIGHT - CELL_GAP}
            rx={4}
            fill={getCellColor(cell.value)}
            stroke={cell === selectedCell ? colors.text : 'none'}
            strokeWidth={2}
          />
        ))}
        {selectLabelIndexes(columnXs, estimateLabelWidth(columnLabels)).map((index) => (
          <ChartLabel key={index} x={columnXs[index] ?? left} y={gridHeight + spacing.lg}>
            {columnLabels[index] ?? ''}
          </ChartLabel>
        ))}
      </>
    );
  }

  const highest = `${peakCell.title}, ${formatValue(peakValue)}`;
  const legend = (
    <Row aria-hidden gap="xs">
      <Text variant="caption" tone="muted">
        {t('reports.charts.low')}
      </Text>
      <Row gap="none">
        {LEGEND_SHARES.map((share) => (
          <View
            key={share}
            style={{ width: 8, height: 8, backgroundColor: getShareColor(share) }}
          />
        ))}
      </Row>
      <Text variant="caption" tone="muted">
        {t('reports.charts.high')}
      </Text>
    </Row>
  );

  return (
    <Stack gap="sm">
      <ChartSurface
        summary={t('reports.charts.heatmapSummary', { label, highest })}
        height={gridHeight + AXIS_HEIGHT}
        onTouch={selectCell}
      >
        {renderGrid}
      </ChartSurface>
      <ChartReadout
        title={selectedCell.title}
        value={formatValue(selectedCell.value)}
        legend={legend}
        onPress={onOpenCell && (() => onOpenCell(selectedCell))}
      />
    </Stack>
  );
}
