import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

const SIZE = 44;
const STROKE_WIDTH = 4;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** A 0–100 score in a ring. It is decorative: the row around it names the score in its label. */
export function ScoreRing({ score, color }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.divider} />
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Text variant="label" weight="bold" maxFontSizeMultiplier={1.2}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
