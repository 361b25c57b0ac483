import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { FILL, Inline } from './Stack';
import { Text } from './Text';
import { SPACING } from './tokens';

/** A section's heading, with an optional `action` (`{label, onPress}`) at its end. */
export function SectionTitle({ title, action }) {
  return (
    <Inline style={styles.section}>
      <Text role="heading" variant="label" weight="bold" color="primary" style={FILL}>
        {title}
      </Text>
      {action && <Button variant="text" isSmall style={styles.action} {...action} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  section: { paddingLeft: SPACING.md, paddingTop: SPACING.xs },
  action: { marginVertical: -SPACING.md, paddingHorizontal: SPACING.md },
});
