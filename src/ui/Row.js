import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from './Card';
import { Icon } from './Icon';
import { FILL } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme';
import { Tile } from './Tile';
import { Toggle } from './Toggle';
import { RADII, SPACING } from './tokens';
import { Touchable } from './Touchable';

/**
 * A tile (`icon`, or any `leading` element), title, subtitle and `trailing` element, which is a chevron
 * by default when the row has `onPress`. Further props go to the `Touchable`.
 */
export function Row({
  icon,
  color = 'primary',
  leading = icon && <Tile icon={icon} color={color} />,
  title,
  titleColor = 'text',
  titleLineCount,
  subtitle,
  label = [title, subtitle].filter(Boolean).join(', '),
  onPress,
  trailing = onPress && <Icon name="chevronRight" size={20} color="textSecondary" />,
  ...touchableProps
}) {
  const content = (
    <>
      {leading}
      <View style={FILL}>
        <Text weight="bold" color={titleColor} numberOfLines={titleLineCount}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="label" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

export function SwitchRow({ isOn, onChange, ...props }) {
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<Toggle isOn={isOn} />}
      {...props}
    />
  );
}

/** A radio button, or with `role="checkbox"` a check box. */
export function ChoiceRow({ isSelected, role = 'radio', ...props }) {
  const { colors } = useTheme();
  const markStyle = [
    styles.mark,
    { borderRadius: role === 'radio' ? RADII.pill : 8, borderColor: colors.textSecondary },
    isSelected && { backgroundColor: colors.primary, borderColor: colors.primary },
  ];
  const mark = (
    <View style={markStyle}>{isSelected && <Icon name="check" size={18} color="onPrimary" />}</View>
  );
  return <Row role={role} aria-checked={isSelected} trailing={mark} {...props} />;
}

/** One row's part of a shared card, for virtualised lists. */
export function RowSegment({ isFirst, isLast, children }) {
  const { colors } = useTheme();
  return (
    <View style={[{ backgroundColor: colors.card }, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <Divider inset={SPACING.lg} />}
    </View>
  );
}

/** Rows that share a card, with dividers between them. */
export function RowGroup({ children, ...props }) {
  const rows = Children.toArray(children);
  return (
    <View {...props}>
      {rows.map((row, index) => (
        <RowSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowSegment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  mark: { width: 24, height: 24, borderWidth: 1.5, alignItems: 'center', justifyContent: 'center' },
  first: { borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg, paddingTop: SPACING.xs },
  last: { borderBottomLeftRadius: RADII.lg, borderBottomRightRadius: RADII.lg, paddingBottom: SPACING.xs },
});
