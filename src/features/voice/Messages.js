import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SafetyCard } from '../../components/safety/SafetyCard';
import { useSafetyFlags } from '../../components/safety/useSafetyFlags';
import { detectSafetyFlags } from '../../core/safety/detectSafetyFlags';
import { isBlank } from '../../core/utilities/text';
import { Bubble } from '../../ui/Bubble';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { withOpacity } from '../../ui/colors';
import { IconButton } from '../../ui/IconButton';
import { Skeleton } from '../../ui/Skeleton';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

function UserBubble({ text, style }) {
  const { t } = useTranslation();
  return (
    <Bubble direction="outgoing" label={t('voice.userSaid', { text })} style={style}>
      {text}
    </Bubble>
  );
}

export const Exchange = memo(function Exchange({ exchange, isPlaying, onPlay, onStop }) {
  const { t } = useTranslation();
  return (
    <>
      <UserBubble text={exchange.transcript} />
      <Inline gap="xs" align="flex-end">
        <Bubble direction="incoming" label={t('voice.aiSaid', { text: exchange.reply })}>
          {exchange.reply}
        </Bubble>
        <IconButton
          icon={isPlaying ? 'stop' : 'speaker'}
          color={isPlaying ? 'primary' : 'textSecondary'}
          variant={isPlaying ? 'tinted' : 'plain'}
          label={t(isPlaying ? 'voice.stopPlayback' : 'voice.replay')}
          onPress={isPlaying ? onStop : () => onPlay(exchange)}
        />
      </Inline>
      <SafetyCard flags={exchange.safetyFlags} />
    </>
  );
});

/**
 * The user's next message, in one component so that its crisis card stays up from speech to reply.
 * `stage` is `live`, `unsent` or `pending`.
 */
function CurrentMessage({ text, stage, children }) {
  const styles = useStyles();
  const liveFlags = useSafetyFlags(text);
  // The delayed check would let a consent prompt or the paywall open before the card.
  const finalFlags = useMemo(() => (stage === 'live' ? [] : detectSafetyFlags(text)), [stage, text]);
  return (
    <>
      <UserBubble text={stage === 'live' ? `${text}…` : text} style={stage !== 'pending' && styles.unsent} />
      {children}
      <SafetyCard flags={[...liveFlags, ...finalFlags]} />
    </>
  );
}

function PendingReply({ onCancel }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Inline gap="xs">
      <Card gap="sm" style={styles.pendingReply}>
        <Skeleton style={styles.pendingLine} height={10} />
        <Skeleton style={styles.pendingLine} height={10} width="60%" />
      </Card>
      <Button label={t('common.cancel')} variant="text" isSmall onPress={onCancel} />
    </Inline>
  );
}

function UnsentActions({ onDiscard, onEdit, onSend }) {
  const { t } = useTranslation();
  return (
    <Inline gap="xs" justify="flex-end" wraps>
      <Text variant="caption" color="textSecondary">
        {t('voice.notSent')}
      </Text>
      <IconButton icon="delete" color="textSecondary" label={t('voice.discard')} onPress={onDiscard} />
      <IconButton icon="edit" color="textSecondary" label={t('voice.edit')} onPress={onEdit} />
      <Button label={t('voice.send')} icon="send" variant="tinted" isSmall onPress={onSend} />
    </Inline>
  );
}

/** Shows the message that has no reply yet. While the user types, the unsent text is in the field instead. */
export function UnansweredMessage({ conversation, isRecording, isTyping, onEdit, onSend }) {
  const { unsentStore, pendingText, request, discardMessage } = conversation;
  const unsentText = useStore(unsentStore, (text) => (isTyping ? '' : text));

  if (pendingText !== null) {
    return (
      <CurrentMessage text={pendingText} stage="pending">
        {request.isPending && <PendingReply onCancel={request.cancel} />}
      </CurrentMessage>
    );
  }
  if (isBlank(unsentText)) return null;
  return (
    <CurrentMessage text={unsentText} stage={isRecording ? 'live' : 'unsent'}>
      {!isRecording && <UnsentActions onDiscard={discardMessage} onEdit={onEdit} onSend={onSend} />}
    </CurrentMessage>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  unsent: { backgroundColor: withOpacity(colors.primary, 0.86) },
  pendingLine: { backgroundColor: withOpacity(colors.primary, 0.4) },
  pendingReply: {
    width: '50%',
    padding: SPACING.md,
    borderRadius: RADII.md,
    borderBottomLeftRadius: RADII.xs,
  },
}));
