import { Icon } from './Icon';
import { Inline, SHRINK } from './Stack';
import { Text } from './Text';
import { SPACING } from './tokens';

/** Centred small print, with an optional `icon`. */
export function Footnote({ icon, color = 'textSecondary', children }) {
  return (
    <Inline gap="xs" justify="center" style={{ paddingHorizontal: SPACING.sm }}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="caption" color={color} align="center" style={SHRINK}>
        {children}
      </Text>
    </Inline>
  );
}
