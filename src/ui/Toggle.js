import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from './theme';
import { MOTION_DURATION_MS, RADII } from './tokens';

const THUMB_TRAVEL = 20;

/** The picture of a switch. The row around it is the control. */
export function Toggle({ isOn }) {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.divider }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onPrimary : colors.textSecondary },
          thumbPosition,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, height: 28, padding: 3, borderRadius: RADII.pill },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill },
});
