import { Children } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { SHRINK } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme';
import { MIN_TARGET_SIZE, RADII, SPACING } from './tokens';
import { Touchable } from './Touchable';

/** `variant` is `filled`, `tinted` or `text`. A busy button shows a spinner and ignores presses. */
export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  icon,
  variant = 'filled',
  color = 'primary',
  isSmall = false,
  isBusy = false,
  isDisabled = false,
  style,
}) {
  const { colors, tints } = useTheme();
  const backgroundColor = { filled: colors[color], tinted: tints[color], text: 'transparent' }[variant];
  const contentColor = variant === 'filled' ? 'onPrimary' : color;
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={isBusy ? undefined : onPress}
      isDisabled={isDisabled}
      aria-busy={isBusy}
      style={[styles.button, isSmall && styles.small, { backgroundColor }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isBusy && <Icon name={icon} size={isSmall ? 18 : 22} color={contentColor} />}
      <Text
        variant={isSmall ? 'label' : 'body'}
        weight="bold"
        color={contentColor}
        align="center"
        style={SHRINK}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, which stack when their labels do not fit. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.rowItem}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    maxWidth: '100%',
  },
  small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.lg, gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  rowItem: { flexGrow: 1, minWidth: '42%', maxWidth: '100%' },
});
