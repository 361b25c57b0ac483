import { Text as NativeText } from 'react-native';
import { useTheme } from './theme';
import { FONT_FAMILIES, TEXT_VARIANTS } from './tokens';

// Text that is already large grows less with the system's text size.
const MAX_FONT_SCALES = { display: 1.2, headline: 1.5 };

/** `variant` is a key of `TEXT_VARIANTS`, `weight` of `FONT_FAMILIES`, and `color` a theme colour's name. */
export function Text({ variant = 'body', color = 'text', weight, align, style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...props}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
    />
  );
}
