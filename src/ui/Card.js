import { View } from 'react-native';
import { Column } from './Stack';
import { useTheme } from './theme';
import { RADII, SPACING } from './tokens';

/** A padded column on the card colour, or on the tint of the colour named by `tint`. */
export function Card({ tint, style, ...props }) {
  const { colors, tints } = useTheme();
  const surface = {
    backgroundColor: tint ? tints[tint] : colors.card,
    borderRadius: RADII.lg,
    padding: SPACING.lg,
  };
  return <Column {...props} style={[surface, style]} />;
}

export function Divider({ inset = 0 }) {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginHorizontal: inset, backgroundColor: colors.divider }} />;
}
