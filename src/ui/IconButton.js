import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { useTheme } from './theme';
import { MIN_TARGET_SIZE, RADII } from './tokens';
import { Touchable } from './Touchable';

/** A round button. `variant` is `plain`, `tinted`, `filled` or `surface` (a header pill). */
export function IconButton({
  icon,
  color = 'text',
  variant = 'plain',
  size = MIN_TARGET_SIZE,
  style,
  ...props
}) {
  const { colors, tints } = useTheme();
  const backgroundColor = { tinted: tints[color], filled: colors[color], surface: colors.navigationSurface }[
    variant
  ];
  return (
    <Touchable {...props} style={[styles.button, { width: size, height: size, backgroundColor }, style]}>
      <Icon name={icon} size={22} color={variant === 'filled' ? 'onPrimary' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
