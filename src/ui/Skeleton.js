import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useTheme } from './theme';
import { RADII } from './tokens';

/** A pulsing placeholder for content that is loading. */
export function Skeleton({ width = '100%', height = 16, radius = RADII.pill, style }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.divider }, pulse, style]}
    />
  );
}
