import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { SPACING } from '../../../ui/tokens';

/** The background of one generation. Its label stays at the left edge while the map pans. */
export function GenerationRow({ row: { generation, top, height }, scale, offsetX }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const labelPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: -offsetX.get() / scale.get() }],
  }));
  return (
    <View aria-hidden style={[styles.row, top > 0 && styles.divided, { top, height }]}>
      <Animated.View style={labelPosition}>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2} style={styles.label}>
          {t(`family.generations.${generation}`)}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  label: { paddingTop: SPACING.sm },
}));
