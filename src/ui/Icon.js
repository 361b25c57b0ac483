import { HugeiconsIcon } from '@hugeicons/react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { ICONS } from './icons';
import { useTheme } from './theme';

/** A decorative icon. `name` is a key of `ICONS` and `color` a theme colour's name. */
export const Icon = memo(function Icon({ name, size = 24, color = 'text' }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <HugeiconsIcon icon={ICONS[name]} size={size} color={colors[color]} strokeWidth={1.5} />
    </View>
  );
});
