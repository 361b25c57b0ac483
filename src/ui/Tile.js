import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADII } from './tokens';

/** The tinted square at the start of a row, with an `icon` or a short `text` such as a score. */
export function Tile({ icon, text, color = 'primary' }) {
  const { tints } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: tints[color] }]}>
      {icon ? (
        <Icon name={icon} size={22} color={color} />
      ) : (
        <Text weight="bold" color={color} maxFontSizeMultiplier={1.2}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: RADII.sm, alignItems: 'center', justifyContent: 'center' },
});
