import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';

/** Repeats what the user wrote in an earlier step. */
export function QuoteCard({ label, text, color }) {
  return (
    <Card accessible tint={color} gap="xs">
      <Text variant="label" weight="bold" color={color}>
        {label}
      </Text>
      <Text>{text}</Text>
    </Card>
  );
}
