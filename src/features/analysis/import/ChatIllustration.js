import { View } from 'react-native';
import { withOpacity } from '../../../ui/colors';
import { Icon } from '../../../ui/Icon';
import { Column, Inline } from '../../../ui/Stack';
import { createThemedStyles } from '../../../ui/theme';
import { RADII } from '../../../ui/tokens';

/** A chat in which one message is marked. */
export function ChatIllustration() {
  const styles = useStyles();
  return (
    <Column aria-hidden gap="sm">
      <View style={[styles.bubble, styles.incoming]} />
      <View style={[styles.bubble, styles.outgoing]} />
      <Inline>
        <View style={[styles.bubble, styles.marked]} />
        <Icon name="eye" size={22} color="high" />
      </Inline>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: { height: 30, borderRadius: RADII.md - 1 },
  incoming: { width: '60%', backgroundColor: colors.divider, borderBottomLeftRadius: RADII.xs },
  outgoing: {
    width: '40%',
    alignSelf: 'flex-end',
    backgroundColor: colors.primary,
    borderBottomRightRadius: RADII.xs,
  },
  marked: {
    width: '52%',
    borderWidth: 1,
    borderColor: colors.high,
    backgroundColor: withOpacity(colors.high, 0.2),
    borderBottomLeftRadius: RADII.xs,
  },
}));
