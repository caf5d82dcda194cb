import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type LayoutRectangle, type ScrollView } from 'react-native';

import { sizes, useIsWideLayout } from '@/theme';

import { Chip } from './Chip';
import type { Option } from './Option';
import { Row } from './Row';
import { ScrollRow } from './ScrollRow';

export interface ChipRowProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Wraps onto more lines instead of scrolling. */
  wrap?: boolean;
}

export function ChipRow<Value extends string>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChipRowProps<Value>): ReactElement {
  // A mouse cannot drag a scroller, so the wide layout always wraps.
  const shouldWrap = useIsWideLayout() || wrap;
  const { width: windowWidth } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [chipCenters, setChipCenters] = useState<Record<string, number>>({});
  const selectedCenter = value ? chipCenters[value] : undefined;

  // Keeps the selected chip in view, also when a link selected it.
  useEffect(() => {
    if (selectedCenter === undefined) return;
    scrollRef.current?.scrollTo({
      x: Math.max(0, selectedCenter + sizes.gutter - windowWidth / 2),
    });
  }, [selectedCenter, windowWidth]);

  function storeChipCenter(chipValue: Value, { x, width }: LayoutRectangle): void {
    setChipCenters((centers) => ({ ...centers, [chipValue]: x + width / 2 }));
  }

  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={shouldWrap} style={{ rowGap: 0 }}>
      {options.map((option) => (
        <View
          key={option.value}
          style={{ maxWidth: '100%' }}
          onLayout={(event) => storeChipCenter(option.value, event.nativeEvent.layout)}
        >
          <Chip
            role="radio"
            label={option.label}
            icon={option.icon}
            disabled={option.disabled}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </Row>
  );

  return shouldWrap ? chips : <ScrollRow ref={scrollRef}>{chips}</ScrollRow>;
}
