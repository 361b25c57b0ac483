import { View } from 'react-native';
import { SPACING } from './tokens';

/** A column. `gap` is a key of `SPACING`. */
export function Column({ gap = 'md', align, style, ...props }) {
  return <View {...props} style={[{ gap: SPACING[gap], alignItems: align }, style]} />;
}

/** Children side by side, centred vertically. */
export function Inline({ gap = 'sm', align = 'center', justify, wraps = false, style, ...props }) {
  const layout = {
    flexDirection: 'row',
    alignItems: align,
    justifyContent: justify,
    flexWrap: wraps ? 'wrap' : 'nowrap',
  };
  return <View {...props} style={[layout, { gap: SPACING[gap] }, style]} />;
}

/** Takes the remaining space of a row or a column. */
export const FILL = { flex: 1 };
/** Lets text in a row wrap instead of overflowing. */
export const SHRINK = { flexShrink: 1 };
