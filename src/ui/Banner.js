import { createContext, useContext } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, FILL, Inline } from './Stack';
import { Text } from './Text';
import { RADII, SPACING } from './tokens';
import { useAnnouncement } from './useAnnouncement';

/** Set inside a floating footer, where a taller banner scrolls so as not to cover the screen. */
export const BannerMaxHeightContext = createContext(null);

/** A tinted notice with one optional `action` (`{label, onPress}`). It is announced when it appears. */
export function Banner({ icon = 'info', color = 'primary', title, message, action }) {
  useAnnouncement([title, message].filter(Boolean).join('. '));
  const maxHeight = useContext(BannerMaxHeightContext);
  const card = (
    <Card tint={color} style={styles.banner}>
      <Inline gap="md" align="flex-start">
        <Icon name={icon} size={22} color={color} />
        <Column gap="xs" style={FILL}>
          {Boolean(title) && <Text weight="bold">{title}</Text>}
          {Boolean(message) && <Text variant="label">{message}</Text>}
          {action && <Button variant="text" color={color} isSmall style={styles.action} {...action} />}
        </Column>
      </Inline>
    </Card>
  );
  if (maxHeight === null) return card;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={[styles.scrollView, { maxHeight }]}>
      {card}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.md, paddingVertical: SPACING.md },
  scrollView: { flexGrow: 0, borderRadius: RADII.md },
  action: { alignSelf: 'flex-start', marginLeft: -SPACING.lg, marginVertical: -SPACING.sm },
});
