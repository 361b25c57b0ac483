import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { TextField } from '../../components/TextField';
import { VOICE_MAX_LENGTH } from '../../core/ai/operations';
import { Button } from '../../ui/Button';
import { RemainingTurns } from './RemainingTurns';
import { isSendable } from './useConversation';

/** It lies in the scrolling content, because its notices and crisis card can be taller than a footer. */
export function MessageField({ unsentStore, scrollIntoView }) {
  const { t } = useTranslation();
  const text = useStore(unsentStore);
  return (
    <View style={styles.field} onLayout={scrollIntoView}>
      <TextField
        label={t('voice.messageLabel')}
        isLabelHidden
        placeholder={t('voice.placeholder')}
        multiline
        autoFocus
        onFocus={scrollIntoView}
        minHeight={56}
        maxHeight={180}
        maxLength={VOICE_MAX_LENGTH}
        value={text}
        onChangeText={unsentStore.setState}
      />
    </View>
  );
}

export function SendControls({ conversation: { unsentStore, pendingText, sendMessage } }) {
  const { t } = useTranslation();
  const canSend = useStore(unsentStore, isSendable);
  const isWaiting = pendingText !== null;

  return (
    <>
      <RemainingTurns />
      <Button
        label={t('voice.send')}
        icon="send"
        isBusy={isWaiting}
        isDisabled={!canSend && !isWaiting}
        onPress={sendMessage}
      />
    </>
  );
}

const styles = StyleSheet.create({ field: { marginTop: 'auto' } });
