import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADII, SPACING } from './tokens';

export function Tag({ text, color = 'primary' }) {
  const { tints } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: tints[color] }]}>
      <Text variant="caption" weight="bold" color={color}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADII.pill },
});
