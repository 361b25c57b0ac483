import { StyleSheet } from 'react-native';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { Column, FILL, Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useAnnounce } from '../../../ui/useAnnouncement';

/** Chooses a whole number from 1 to `maximum`. `formatValue(value)` is its text, with the unit. */
export function Stepper({ label, value, maximum, formatValue, decreaseLabel, increaseLabel, onChange }) {
  const announce = useAnnounce();

  function renderButton(icon, buttonLabel, nextValue) {
    function changeValue() {
      onChange(nextValue);
      announce(formatValue(nextValue));
    }
    return (
      <IconButton
        icon={icon}
        label={buttonLabel}
        variant="tinted"
        color="primary"
        isDisabled={nextValue < 1 || nextValue > maximum}
        onPress={changeValue}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <Inline>
        <Column accessible gap="xs" style={FILL}>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
          <Text variant="title">{formatValue(value)}</Text>
        </Column>
        {renderButton('minus', decreaseLabel, value - 1)}
        {renderButton('add', increaseLabel, value + 1)}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.md } });
