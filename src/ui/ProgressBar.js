import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from './theme';
import { MOTION_DURATION_MS, RADII } from './tokens';

/** A bar filled to `fraction` (0–1). Without a `label` it is decorative, for use beside its number. */
export function ProgressBar({ fraction, label, color = 'primary', style }) {
  const { colors } = useTheme();
  const fillWidth = useAnimatedStyle(() => ({
    width: withTiming(`${fraction * 100}%`, { duration: MOTION_DURATION_MS }),
  }));
  const accessibilityProps = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(fraction * 100),
      }
    : { 'aria-hidden': true };
  return (
    <View {...accessibilityProps} style={[styles.track, { backgroundColor: colors.divider }, style]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillWidth]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { height: 8, borderRadius: RADII.pill },
});
