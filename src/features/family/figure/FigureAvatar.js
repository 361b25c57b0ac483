import { View } from 'react-native';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { RADII } from '../../../ui/tokens';
import { getInitial } from '../model/figureFields';

// The light theme's `moderate` is a text colour and too dark for a filled mark, so it is the outline.
const FATE_FILL_COLOR = '#FFC857';

/** A dashed ring, the mark of an excluded figure. */
export function ExcludedMark() {
  const styles = useStyles();
  return <View style={[styles.circle, styles.excluded, styles.legendRing]} />;
}

/** A diamond, the mark of a difficult fate. */
export function DifficultFateMark({ size = 9, style }) {
  return <View style={[useStyles().diamond, { width: size, height: size }, style]} />;
}

export function FigureAvatar({ figure, size = 40 }) {
  const styles = useStyles();
  const { name, isSelf, excluded, difficultFate } = figure;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View style={[styles.circle, styles.avatar, isSelf && styles.self, excluded && styles.excluded]}>
        <Text weight="bold" color={isSelf && !excluded ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1}>
          {getInitial(name)}
        </Text>
      </View>
      {difficultFate && <DifficultFateMark size={13} style={styles.badge} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  circle: { borderRadius: RADII.pill, borderWidth: 1.5, alignItems: 'center', justifyContent: 'center' },
  avatar: { flex: 1, borderColor: colors.primary, backgroundColor: tints.primary },
  self: { backgroundColor: colors.primary },
  excluded: { borderStyle: 'dashed', borderColor: colors.textSecondary, backgroundColor: colors.card },
  legendRing: { width: 12, height: 12, borderWidth: 1 },
  diamond: {
    borderRadius: 2,
    borderWidth: 1,
    borderColor: colors.moderate,
    backgroundColor: FATE_FILL_COLOR,
    transform: [{ rotate: '45deg' }],
  },
  badge: { position: 'absolute', top: -1, right: -1 },
}));
