import { View } from 'react-native';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { MIN_TARGET_SIZE, RADII, SPACING } from './tokens';
import { Touchable } from './Touchable';

/** A chat message. `direction` is `outgoing`, `incoming` or `unknown`; `label` names its sender too. */
export function Bubble({ direction, label, onPress, style, children }) {
  const styles = useStyles();
  const bubbleStyle = [styles.bubble, styles[direction], style];
  const text = <Text color={direction === 'outgoing' ? 'onPrimary' : 'text'}>{children}</Text>;
  if (onPress) {
    return (
      <Touchable label={label} onPress={onPress} style={bubbleStyle}>
        {text}
      </Touchable>
    );
  }
  return (
    <View accessible role="group" aria-label={label} style={bubbleStyle}>
      {text}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  bubble: {
    maxWidth: '80%',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
  },
  outgoing: { alignSelf: 'flex-end', backgroundColor: colors.primary, borderBottomRightRadius: RADII.xs },
  incoming: { alignSelf: 'flex-start', backgroundColor: colors.card, borderBottomLeftRadius: RADII.xs },
  unknown: {
    alignSelf: 'center',
    backgroundColor: tints.moderate,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.moderate,
  },
}));
