import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { G, Line, Rect, Svg, Text } from 'react-native-svg';
import { useTheme } from '../../../contexts/ThemeContext';
import { computeChartLayout } from '../../../domain/hourChart';
import { selectFontFamily } from '../../../styles/typography';

const CHART_HEIGHT = 150;
const WIDTH_BEFORE_LAYOUT = 250;
const UNSELECTED_BAR_OPACITY = 0.45;

interface HourChartProps {
  hourMs: number[];
  /** The accessibility label of each hour. */
  hourDescriptions: string[];
  selectedHour: number | null;
  onSelectHour: (hour: number) => void;
}

export function HourChart({
  hourMs,
  hourDescriptions,
  selectedHour,
  onSelectHour,
}: HourChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(WIDTH_BEFORE_LAYOUT);
  const { plot, columnWidth, nightBands, bars, axisLabels, hourLabels } = computeChartLayout(
    hourMs,
    width,
    CHART_HEIGHT,
  );
  const labelStyle = {
    fill: colors.textCaption,
    fontSize: 11,
    fontFamily: selectFontFamily('en', 'regular'),
  };
  const selectionX = plot.x + ((selectedHour ?? 0) + 0.5) * columnWidth;

  return (
    // A screen that is not showing can report a width of 0.
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <Svg width={width} height={CHART_HEIGHT} aria-hidden>
        {nightBands.map((band) => (
          <Rect key={band.x} {...band} rx={6} fill={colors.nightTint} />
        ))}
        {axisLabels.map(({ value, x, y }) => (
          <G key={value}>
            <Line
              x1={plot.x}
              x2={plot.x + plot.width}
              y1={y}
              y2={y}
              stroke={colors.outline}
              opacity={value === 0 ? 0.6 : 0.2}
            />
            <Text {...labelStyle} x={x} y={y + 4} textAnchor="end">
              {String(value)}
            </Text>
          </G>
        ))}
        {selectedHour !== null && (
          <Line
            x1={selectionX}
            x2={selectionX}
            y1={0}
            y2={plot.height}
            stroke={colors.textCaption}
            strokeDasharray={[2, 3]}
          />
        )}
        {bars.map(({ hour, isNight, bounds }) => (
          <Rect
            key={hour}
            {...bounds}
            rx={2.5}
            fill={isNight ? colors.nightAccent : colors.dayAccent}
            opacity={selectedHour === null || selectedHour === hour ? 1 : UNSELECTED_BAR_OPACITY}
          />
        ))}
        {hourLabels.map(({ value, x, y }) => (
          <Text key={value} {...labelStyle} x={x} y={y} textAnchor="middle">
            {String(value)}
          </Text>
        ))}
      </Svg>
      {/* The columns tile the whole chart: hour 0 also covers the axis, and hour 23 the margin. */}
      {hourDescriptions.map((description, hour) => (
        <Pressable
          key={hour}
          role="button"
          aria-label={description}
          onPress={() => onSelectHour(hour)}
          style={[
            StyleSheet.absoluteFill,
            hour > 0 && { left: plot.x + hour * columnWidth },
            hour < hourMs.length - 1 && { right: width - plot.x - (hour + 1) * columnWidth },
          ]}
        />
      ))}
    </View>
  );
}
