import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Illustration } from './Illustration';
import { Column } from './Stack';
import { Text } from './Text';
import { SPACING } from './tokens';

/** An illustration, one line, and one optional `action` (the props of a `Button`). */
export function EmptyState({ icon, color, title, message, action }) {
  return (
    <Column gap="xl" align="center" style={styles.emptyState}>
      <Illustration icon={icon} color={color} />
      <Column gap="sm">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  emptyState: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxxl,
  },
});
