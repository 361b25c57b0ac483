import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { mixColors, withOpacity } from './colors';
import { useTheme } from './theme';

const GRADIENT_END_FRACTION = 0.42;

/** Fills its parent with the app's background gradient. */
export function Background({ style, children, ...props }) {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  return (
    <View {...props} style={[styles.background, { backgroundColor: colors.background }, style]}>
      <LinearGradient
        colors={[colors.backgroundGradientStart, colors.background]}
        style={[styles.gradient, { height: height * GRADIENT_END_FRACTION }]}
      />
      {children}
    </View>
  );
}

/** Repeats the top `height` points of the background and fades out, to dim content under the header. */
export function TopFade({ height }) {
  const { colors } = useTheme();
  const gradientHeight = useWindowDimensions().height * GRADIENT_END_FRACTION;
  const getColorAt = (y) =>
    mixColors(colors.background, colors.backgroundGradientStart, Math.min(y / gradientHeight, 1));
  return (
    <LinearGradient
      colors={[
        getColorAt(0),
        withOpacity(getColorAt(height * 0.75), 0.98),
        withOpacity(getColorAt(height), 0),
      ]}
      locations={[0, 0.75, 1]}
      style={styles.fade}
    />
  );
}

/** Covers the content under a footer or the tab bar with the background colour, after a short fade. */
export function BottomFade({ fadeHeight, opacity }) {
  const { background } = useTheme().colors;
  const coverColor = withOpacity(background, opacity);
  return (
    <View style={styles.fade}>
      <LinearGradient colors={[withOpacity(background, 0), coverColor]} style={{ height: fadeHeight }} />
      <View style={{ flex: 1, backgroundColor: coverColor }} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, overflow: 'hidden' },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0 },
  fade: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0, pointerEvents: 'none' },
});
