import { axisTop } from '@agency/core/pace/chart-series';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';
import { colors } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { isolate } from '@/utils/bidi';

const MARGIN = { top: 18, bottom: 22, side: 6 };
const LABEL = {
  fontSize: 11,
  fill: colors.muted,
  fontFamily: Platform.select({ web: 'system-ui, sans-serif' }),
};

export interface Scale {
  x: (position: number) => number;
  y: (value: number) => number;
}

type Props = {
  /** The text alternative. */
  label: string;
  height: number;
  /** The horizontal axis runs from 0 to this. */
  span: number;
  highest: number;
  ticks: { position: number; label: string }[];
  /** Where the finger or the pointer is; `null` once a pointer leaves. */
  onPoint: (position: number | null) => void;
  children: (scale: Scale) => ReactNode;
};

/** Axes, grid and pointing for a chart over days. Time runs left to right in every language. */
export function Plot({ label, height, span, highest, ticks, onPoint, children }: Props): ReactElement {
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const top = axisTop(highest);
  const innerWidth = width - 2 * MARGIN.side;
  const scale: Scale = {
    x: (position) => MARGIN.side + (position / span) * innerWidth,
    y: (value) => MARGIN.top + (1 - value / top) * (height - MARGIN.top - MARGIN.bottom),
  };
  const pointAt = (x: number): void => onPoint(((x - MARGIN.side) / innerWidth) * span);
  const touch = (event: GestureResponderEvent): void => pointAt(event.nativeEvent.locationX);
  const anchorAt = (position: number): 'start' | 'middle' | 'end' =>
    position <= 1 ? 'start' : position >= span - 1 ? 'end' : 'middle';

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.plot, { height }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={touch}
      onResponderMove={touch}
      onPointerMove={(event) => pointAt(event.nativeEvent.offsetX)}
      onPointerLeave={(event) => event.nativeEvent.pointerType === 'mouse' && onPoint(null)}
    >
      <View style={styles.drawing}>
        {width > 0 && (
          <Svg width={width} height={height}>
            {[0, top / 2, top].map((value) => (
              <Line
                key={value}
                x1={0}
                x2={width}
                y1={scale.y(value)}
                y2={scale.y(value)}
                stroke={value === 0 ? colors.tintStrong : colors.border}
              />
            ))}
            {children(scale)}
            <G {...LABEL}>
              {[top / 2, top].map((value) => (
                <SvgText key={value} x={0} y={scale.y(value) - 5}>
                  {isolate(format.compact(value))}
                </SvgText>
              ))}
              {ticks.map((tick) => (
                <SvgText
                  key={tick.position}
                  x={scale.x(tick.position)}
                  y={height - 4}
                  textAnchor={anchorAt(tick.position)}
                >
                  {isolate(tick.label)}
                </SvgText>
              ))}
            </G>
          </Svg>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: Platform.OS === 'web' ? { writingDirection: 'ltr', userSelect: 'none' } : { direction: 'ltr' },
  drawing: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});
