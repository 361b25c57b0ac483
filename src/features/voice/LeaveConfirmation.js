import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useCore } from '../../core/CoreContext';

/** Asks before the screen closes with unsent text, which has no draft. The audio stops at once either way. */
export function LeaveConfirmation({ hasUnsentText }) {
  const { t } = useTranslation();
  const { speech } = useCore();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsentText, ({ data }) => {
    speech.stopAudio();
    setBlockedAction(data.action);
  });

  function leaveScreen() {
    setBlockedAction(null);
    if (navigation.isFocused()) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t('voice.leave.title')}
      message={t('voice.leave.message')}
      confirmLabel={t('voice.discard')}
      onConfirm={leaveScreen}
      onClose={() => setBlockedAction(null)}
    />
  );
}
