import { Canvas, Circle, Group, Path, RadialGradient } from '@shopify/react-native-skia';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { mixColors } from '../../../ui/colors';
import { useTheme } from '../../../ui/theme';

const MAX_SIZE = 380;
const MIN_SIZE = 220;
const RING_WIDTH = 4;
// Radii as fractions of the ring's radius.
const ORB_RADIUS = 0.63;
const HALOS = [
  { radius: 0.88, opacity: 0.1 },
  { radius: 0.76, opacity: 0.2 },
];

const Drawing = memo(function Drawing({ size, progress, orbTransform }) {
  const { scheme, colors } = useTheme();
  // The light theme's cyan is darker than its primary colour.
  const highlightColor = scheme === 'dark' ? colors.cyan : mixColors(colors.card, colors.primary, 0.18);
  const center = { x: size / 2, y: size / 2 };
  const radius = size / 2 - RING_WIDTH;
  const arcTo = (y) => `A${radius} ${radius} 0 0 1 ${center.x} ${y}`;
  const ringPath = `M${center.x} ${RING_WIDTH}${arcTo(size - RING_WIDTH)}${arcTo(RING_WIDTH)}`;
  const highlight = { x: center.x - radius * 0.2, y: center.y - radius * 0.26 };
  return (
    <Canvas style={{ width: size, height: size }}>
      <Group style="stroke" strokeWidth={RING_WIDTH} strokeCap="round">
        <Path path={ringPath} color={colors.divider} />
        <Path path={ringPath} color={colors.primary} end={progress} />
      </Group>
      <Group origin={center} transform={orbTransform}>
        {HALOS.map((halo) => (
          <Circle
            key={halo.radius}
            c={center}
            r={radius * halo.radius}
            color={colors.primary}
            opacity={halo.opacity}
          />
        ))}
        <Circle c={center} r={radius * ORB_RADIUS}>
          <RadialGradient c={highlight} r={radius * 0.8} colors={[highlightColor, colors.primary]} />
        </Circle>
      </Group>
    </Canvas>
  );
});

/**
 * An orb around `children`, inside a ring filled to `progress` (0–1). `progress` and `orbTransform` can be
 * shared values. `label` is the text equivalent.
 */
export function Dial({ label, progress, orbTransform, children }) {
  const { width, height } = useWindowDimensions();
  const size = Math.round(Math.max(MIN_SIZE, Math.min(width - 50, height * 0.42, MAX_SIZE)));
  return (
    <View style={styles.area}>
      <View accessible role="timer" aria-label={label}>
        <Drawing size={size} progress={progress} orbTransform={orbTransform} />
        <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  content: { alignItems: 'center', justifyContent: 'center' },
});
