import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bubble } from '../../../ui/Bubble';
import { Button } from '../../../ui/Button';
import { Inline, SHRINK } from '../../../ui/Stack';
import { SPACING } from '../../../ui/tokens';

/** A message whose sender is unknown stands between the two buttons that assign it. */
export function MessageBubble({ message, onPress, onAssign }) {
  const { t } = useTranslation();
  const { direction, text } = message;
  const bubble = (
    <Bubble
      direction={direction}
      label={`${t(`toxicity.senders.${direction}`)}: ${text}`}
      style={SHRINK}
      onPress={onPress}
    >
      {text}
    </Bubble>
  );
  if (direction !== 'unknown') return <View style={styles.item}>{bubble}</View>;

  const renderAssignButton = (side) => (
    <Button
      label={t(`toxicity.senders.${side}`)}
      accessibilityLabel={t(`analysis.review.assign.${side}`, { text })}
      variant="tinted"
      isSmall
      style={styles.assignButton}
      onPress={() => onAssign(side)}
    />
  );
  return (
    <Inline justify="space-between" style={styles.item}>
      {renderAssignButton('incoming')}
      {bubble}
      {renderAssignButton('outgoing')}
    </Inline>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.sm },
  assignButton: { minWidth: 56, paddingHorizontal: SPACING.sm },
});
