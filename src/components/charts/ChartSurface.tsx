import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg from 'react-native-svg';

interface ChartSurfaceProps {
  /** What a screen reader says in place of the drawing. */
  summary: string;
  height: number;
  /** Called on a touch, and as the finger moves. */
  onTouch?: (x: number, y: number, width: number) => void;
  children: (width: number) => ReactNode;
}

/** An SVG canvas as wide as its column. */
export function ChartSurface({
  summary,
  height,
  onTouch,
  children,
}: ChartSurfaceProps): ReactElement {
  const [width, setWidth] = useState(0);

  function reportTouch({ nativeEvent }: GestureResponderEvent): void {
    onTouch?.(nativeEvent.locationX, nativeEvent.locationY, width);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => onTouch !== undefined}
      onResponderGrant={reportTouch}
      onResponderMove={reportTouch}
    >
      {/* A touch's location is relative to its target, which must not be a shape. */}
      <View style={{ position: 'absolute', pointerEvents: 'none' }}>
        {width > 0 && (
          <Svg width={width} height={height}>
            {children(width)}
          </Svg>
        )}
      </View>
    </View>
  );
}
