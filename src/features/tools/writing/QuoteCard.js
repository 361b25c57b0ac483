import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';

/** Repeats what the user wrote in an earlier step. */
export function QuoteCard({ label, text }) {
  return (
    <Card accessible tint="violet" gap="xs">
      <Text variant="label" weight="bold" color="violet">
        {label}
      </Text>
      <Text>{text}</Text>
    </Card>
  );
}
