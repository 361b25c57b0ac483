import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { VOICE_MAX_LENGTH } from '../../core/ai/operations';
import { isWithinLimit } from '../../core/utilities/text';
import { withOpacity } from '../../ui/colors';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { RemainingTurns } from './RemainingTurns';
import { useIsShortWindow } from './useIsShortWindow';
import { Waveform, WAVEFORM_HEIGHT } from './Waveform';

const HOLD_DELAY_MS = 250;
// A thumb that drifts off the button must not send the message.
const PRESS_RETENTION_OFFSET = 600;

function getHintName({ status, isHolding, isTooLong, isWaiting, wasSilent }) {
  if (isWaiting) return 'waiting';
  if (status === 'idle') return wasSilent ? 'silence' : 'idle';
  if (status !== 'listening') return status;
  if (isTooLong) return 'tooLong';
  return isHolding ? 'holding' : 'listening';
}

/**
 * A long press records until its release. A tap, which a screen reader also sends, starts and stops.
 * The button is no `Touchable`, whose pressed look would dim it for the whole recording.
 */
export function TalkControls({ recorder, unsentStore, isWaiting }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const buttonSize = useIsShortWindow() ? 64 : 96;
  const [isHolding, setIsHolding] = useState(false);
  const isTooLong = useStore(unsentStore, (text) => !isWithinLimit(text, VOICE_MAX_LENGTH));
  const { recognition, volumeHistory, wasSilent, startRecording, submitRecording } = recorder;
  const { status } = recognition;
  const isActive = status !== 'idle';
  const hint = t(`voice.hints.${getHintName({ status, isHolding, isTooLong, isWaiting, wasSilent })}`);
  // Hints during a recording are not announced, because the microphone would transcribe them.
  useAnnouncement((isWaiting || wasSilent) && hint);

  function startHold() {
    setIsHolding(true);
    if (!isActive) startRecording();
  }

  function endHold() {
    if (isHolding) submitRecording();
    setIsHolding(false);
  }

  return (
    <Column gap="sm" align="center">
      {isActive ? (
        <Waveform volumeHistory={volumeHistory} />
      ) : (
        <View style={styles.idleSlot}>
          <RemainingTurns />
        </View>
      )}
      <Pressable
        role="button"
        aria-label={t(isActive ? 'voice.stopAndSend' : 'voice.talk')}
        disabled={isWaiting}
        delayLongPress={HOLD_DELAY_MS}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        onPress={isActive ? submitRecording : startRecording}
        onLongPress={startHold}
        onPressOut={endHold}
        style={({ pressed }) => [
          styles.halo,
          (pressed || isActive) && styles.activeHalo,
          isWaiting && styles.disabled,
        ]}
      >
        <View style={[styles.button, { width: buttonSize, height: buttonSize }]}>
          <Icon
            name={status === 'listening' && !isHolding ? 'send' : 'microphone'}
            size={buttonSize * 0.4}
            color="onPrimary"
          />
        </View>
      </Pressable>
      <Text variant="label" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
        {hint}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  idleSlot: { minHeight: WAVEFORM_HEIGHT, justifyContent: 'flex-end' },
  halo: { padding: SPACING.md, borderRadius: RADII.pill, backgroundColor: withOpacity(colors.primary, 0.08) },
  activeHalo: { backgroundColor: withOpacity(colors.primary, 0.22) },
  disabled: { opacity: 0.45 },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
