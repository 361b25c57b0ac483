import { Text } from './Text';
import { SPACING } from './tokens';

/** Secondary text that stands directly on the background, inset to align with the cards around it. */
export function Paragraph({ style, ...props }) {
  return <Text color="textSecondary" {...props} style={[{ paddingHorizontal: SPACING.sm }, style]} />;
}
