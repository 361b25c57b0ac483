import { View } from 'react-native';
import { withOpacity } from './colors';
import { Icon } from './Icon';
import { createThemedStyles, useTheme } from './theme';
import { RADII, SPACING } from './tokens';

/** Three chat bubbles, the middle one holding `icon`. */
export function Illustration({ icon, color = 'primary' }) {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.sideBubble, styles.firstBubble]} />
      <View style={[styles.iconBubble, { backgroundColor: tints[color], borderColor: colors[color] }]}>
        <Icon name={icon} size={40} color={color} />
      </View>
      <View style={[styles.sideBubble, styles.lastBubble, { backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  illustration: { flexDirection: 'row', alignSelf: 'center', gap: SPACING.sm },
  iconBubble: {
    width: 96,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.lg,
    borderBottomLeftRadius: RADII.xs,
  },
  sideBubble: { width: 52, height: 28, borderRadius: RADII.sm },
  firstBubble: {
    marginTop: SPACING.sm,
    backgroundColor: withOpacity(colors.primary, 0.24),
    borderBottomLeftRadius: RADII.xs,
  },
  lastBubble: { alignSelf: 'flex-end', marginBottom: SPACING.sm, borderBottomRightRadius: RADII.xs },
}));
