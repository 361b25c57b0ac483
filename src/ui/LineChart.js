import { Canvas, Circle, DashPathEffect, Group, Line, Path } from '@shopify/react-native-skia';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FILL, Inline } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme';
import { SPACING } from './tokens';

const PLOT_HEIGHT = 160;
const PLOT_INSET = 8;
const MAX_MARKED_POINT_COUNT = 30;

/**
 * The axes of a chart: grid lines at `ticks` (ascending, evenly spaced) and labels for both ends.
 * `children({getX, getY})` returns the Skia drawing; `getX` takes a fraction of the width and `getY` a
 * value. `label` is the chart's text equivalent.
 */
export function ChartFrame({ label, ticks, startLabel, endLabel, children }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [minimum, maximum] = [ticks[0], ticks[ticks.length - 1]];
  const getX = (fraction) => PLOT_INSET + fraction * (width - 2 * PLOT_INSET);
  const getY = (value) =>
    PLOT_INSET + ((maximum - value) / (maximum - minimum)) * (PLOT_HEIGHT - 2 * PLOT_INSET);
  const renderAxisLabel = (text, key) => (
    <Text key={key} variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
      {text}
    </Text>
  );

  return (
    <Inline accessible role="img" aria-label={label} align="flex-start">
      <View style={styles.valueAxis}>{ticks.map((tick) => renderAxisLabel(tick, tick))}</View>
      <View style={FILL}>
        <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          {width > 0 && (
            <Canvas style={{ width, height: PLOT_HEIGHT }}>
              {ticks.map((tick) => (
                <Line
                  key={tick}
                  p1={{ x: 0, y: getY(tick) }}
                  p2={{ x: width, y: getY(tick) }}
                  color={colors.divider}
                  strokeWidth={1}
                />
              ))}
              {children({ getX, getY })}
            </Canvas>
          )}
        </View>
        <Inline justify="space-between" style={styles.timeAxis}>
          {renderAxisLabel(startLabel)}
          {renderAxisLabel(endLabel)}
        </Inline>
      </View>
    </Inline>
  );
}

/**
 * Lines through evenly spaced values. A series is `{color, values, dashIntervals?}`; with several series,
 * give each its own dashes, so that colour is not the only signal. Further props go to `ChartFrame`.
 */
export function LineChart({ series, ...frameProps }) {
  const { colors } = useTheme();

  function renderSeries({ color, values, dashIntervals }, { getX, getY }) {
    const points = values.map((value, index) => ({
      x: getX(values.length === 1 ? 0.5 : index / (values.length - 1)),
      y: getY(value),
    }));
    const path = points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join('');
    return (
      <Group key={color} color={colors[color]}>
        <Path path={path} style="stroke" strokeWidth={2.5} strokeCap="round" strokeJoin="round">
          {dashIntervals && <DashPathEffect intervals={dashIntervals} />}
        </Path>
        {points.length <= MAX_MARKED_POINT_COUNT &&
          points.map(({ x, y }) => <Circle key={x} cx={x} cy={y} r={4.5} />)}
      </Group>
    );
  }

  return (
    <ChartFrame {...frameProps}>{(scales) => series.map((line) => renderSeries(line, scales))}</ChartFrame>
  );
}

const styles = StyleSheet.create({
  valueAxis: { height: PLOT_HEIGHT, flexDirection: 'column-reverse', justifyContent: 'space-between' },
  plot: { height: PLOT_HEIGHT },
  timeAxis: { paddingTop: SPACING.xs },
});
