import { Canvas, Circle, Group, Path } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Easing, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { BANDS } from '../../../core/ai/toxicity';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';

const WIDTH = 264;
const HEIGHT = 146;
const RADIUS = 118;
const CENTER = { x: WIDTH / 2, y: 132 };
const STROKE_WIDTH = 16;
const BAND_SIZE = 100 / BANDS.length;
// Half the gap between two bands, in score points.
const BAND_INSET = 2.9;
const SWEEP_DURATION_MS = 700;

function getPoint(score) {
  'worklet';
  const angle = Math.PI * (1 - score / 100);
  return { x: CENTER.x + RADIUS * Math.cos(angle), y: CENTER.y - RADIUS * Math.sin(angle) };
}

const BAND_PATHS = BANDS.map((_band, index) => {
  const start = getPoint(index * BAND_SIZE + (index === 0 ? 0 : BAND_INSET));
  const end = getPoint((index + 1) * BAND_SIZE - (index === BANDS.length - 1 ? 0 : BAND_INSET));
  return `M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 0 1 ${end.x} ${end.y}`;
});

const ARC_STYLE = { style: 'stroke', strokeWidth: STROKE_WIDTH, strokeCap: 'round' };

export function Gauge({ score, band }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const markerScore = useSharedValue(0);
  useEffect(() => {
    markerScore.set(withTiming(score, { duration: SWEEP_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [markerScore, score]);
  const markerTransform = useDerivedValue(() => {
    const { x, y } = getPoint(markerScore.get());
    return [{ translateX: x }, { translateY: y }];
  });
  const bandLabel = t(`toxicity.bandLabels.${band}`);

  return (
    <View
      accessible
      role="img"
      aria-label={t('toxicity.scoreLabel', { score, band: bandLabel })}
      style={styles.gauge}
    >
      <Canvas style={styles.canvas}>
        {BANDS.map((name, index) => (
          <Path
            key={name}
            path={BAND_PATHS[index]}
            color={colors[name]}
            opacity={name === band ? 1 : 0.28}
            {...ARC_STYLE}
          />
        ))}
        <Group transform={markerTransform}>
          <Circle cx={0} cy={0} r={14} color={colors.card} />
          <Circle cx={0} cy={0} r={10.5} color={colors.text} />
        </Group>
      </Canvas>
      <View style={styles.reading}>
        <Text variant="display" maxFontSizeMultiplier={1}>
          {score}
        </Text>
        <Text weight="bold" color={band} align="center" maxFontSizeMultiplier={1.3}>
          {bandLabel}
        </Text>
      </View>
    </View>
  );
}

export function GaugeSkeleton() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.gauge}>
      <Canvas style={styles.canvas}>
        {BAND_PATHS.map((path) => (
          <Path key={path} path={path} color={colors.divider} {...ARC_STYLE} />
        ))}
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignSelf: 'center', width: WIDTH, marginTop: 4 },
  canvas: { width: WIDTH, height: HEIGHT },
  reading: { marginTop: -86, paddingHorizontal: 28, alignItems: 'center' },
});
