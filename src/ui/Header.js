import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Inline, SHRINK } from './Stack';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { HEADER_PILL_SIZE, RADII, SPACING } from './tokens';
import { Touchable } from './Touchable';

/**
 * Separate pills: `leadingAction`, the title, and `actions`. An action has the props of an `IconButton`.
 * With `titleAction` (`{label, onPress}`) the title is a button.
 */
export function Header({ title, titleAction, leadingAction, actions }) {
  const styles = useStyles();
  const renderAction = (action) => (
    <IconButton key={action.icon} variant="surface" size={HEADER_PILL_SIZE} {...action} />
  );
  const titleText = (
    <Text
      role="heading"
      variant="lead"
      weight="bold"
      numberOfLines={2}
      maxFontSizeMultiplier={1.4}
      style={[SHRINK, styles.title]}
    >
      {title}
    </Text>
  );
  return (
    <Inline>
      {leadingAction && renderAction(leadingAction)}
      {titleAction ? (
        <Touchable {...titleAction} style={styles.titlePill}>
          {titleText}
          <Icon name="chevronDown" size={20} color="textSecondary" />
        </Touchable>
      ) : (
        <View style={styles.titlePill}>{titleText}</View>
      )}
      {actions.map(renderAction)}
    </Inline>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  titlePill: {
    flex: 1,
    minHeight: HEADER_PILL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.md,
    borderRadius: RADII.lg,
    backgroundColor: colors.navigationSurface,
  },
  title: { lineHeight: 21 },
}));
