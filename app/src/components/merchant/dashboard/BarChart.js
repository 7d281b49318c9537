import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { COLORS, FONT_FAMILIES } from '../../../constants/theme';

const CHART_HEIGHT = 168;
const PLOT_TOP = 10;
const PLOT_BOTTOM = 144;
const MAX_BAR_WIDTH = 48;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.64;
const LABEL_GAP = 8;
const LABEL_CHARACTER_WIDTH = 7;
const LABEL_PROPS = { fontFamily: FONT_FAMILIES[600], fontSize: 11, fill: COLORS.textSecondary };

/**
 * `bars` is `[{ id, value, label? }]` and `ticks` is the ascending `[{ value, label }]` of the
 * vertical axis. A screen reader reads `description` instead of the drawing.
 */
export function BarChart({ bars, ticks, color, description }) {
  const [width, setWidth] = useState(0);
  const axisWidth = ticks.at(-1).label.length * LABEL_CHARACTER_WIDTH + LABEL_GAP * 1.5;
  const slotWidth = (width - axisWidth) / bars.length;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const scaleToHeight = (value) => (value / ticks.at(-1).value) * (PLOT_BOTTOM - PLOT_TOP);

  function renderTick({ value, label }) {
    const y = PLOT_BOTTOM - scaleToHeight(value);
    return (
      <G key={value}>
        <Line x1={axisWidth} x2={width} y1={y} y2={y} stroke={COLORS.line} strokeDasharray="4 3" />
        <Text x={axisWidth - LABEL_GAP} y={y + 4} textAnchor="end" {...LABEL_PROPS}>
          {label}
        </Text>
      </G>
    );
  }

  function renderBar({ id, value, label }, index) {
    const centerX = axisWidth + slotWidth * (index + 0.5);
    const height = Math.max(scaleToHeight(value), MIN_BAR_HEIGHT);
    return (
      <G key={id}>
        <Rect
          testID="chart-bar"
          x={centerX - barWidth / 2}
          y={PLOT_BOTTOM - height}
          width={barWidth}
          height={height}
          rx={Math.min(barWidth / 4, height / 2)}
          fill={value > 0 ? color : COLORS.line}
        />
        {label ? (
          <Text
            x={Math.min(centerX, width - LABEL_GAP)}
            y={CHART_HEIGHT - 5}
            textAnchor="middle"
            {...LABEL_PROPS}
          >
            {label}
          </Text>
        ) : null}
      </G>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > axisWidth && (
        <Svg width={width} height={CHART_HEIGHT}>
          {ticks.map(renderTick)}
          {bars.map(renderBar)}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
