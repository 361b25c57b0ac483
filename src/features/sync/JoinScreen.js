import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Screen } from '../../components/Screen';
import { useGoBack } from '../../components/useGoBack';
import { useCore } from '../../core/CoreContext';
import { normalizeSyncCode, parseSyncCode, SYNC_CODE_LENGTH } from '../../core/sync/syncCode';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Paragraph } from '../../ui/Paragraph';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { getErrorKey } from './errorMessages';
import { useDeviceAuthentication } from './useDeviceAuthentication';
import { useSyncCommand } from './useSyncCommand';

export function JoinScreen() {
  const goBack = useGoBack();
  const { t } = useTranslation();
  const { sync } = useCore();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const scrollRef = useRef(null);
  const { authenticateUser, noPasscodeSheet } = useDeviceAuthentication();
  const { runCommand, isBusy } = useSyncCommand(showError);
  useAnnouncement(errorMessage);

  /** On a small screen or with large text, the footer would cover the message. */
  function showError(message) {
    setErrorMessage(message);
    scrollRef.current?.scrollToEnd();
  }

  function changeText(nextText) {
    setText(nextText);
    setErrorMessage(null);
  }

  function submitCode() {
    Keyboard.dismiss();
    const { code, errorCode } = parseSyncCode(text);
    if (errorCode) {
      showError(t(getErrorKey(errorCode)));
      return;
    }
    setErrorMessage(null);
    runCommand(async () => {
      if (!(await authenticateUser())) return;
      await sync.joinGroup(code);
      goBack();
    });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      title={t('sync.join.title')}
      footer={<Button label={t('sync.join.submit')} isBusy={isBusy} onPress={submitCode} />}
    >
      <Banner
        icon="eye"
        color="moderate"
        title={t('sync.join.warningTitle')}
        message={t('sync.join.warningMessage')}
      />
      <Field
        label={t('sync.join.label')}
        value={text}
        placeholder={t('sync.join.placeholder')}
        error={errorMessage}
        counter={t('common.counter', { used: normalizeSyncCode(text).length, limit: SYNC_CODE_LENGTH })}
        multiline
        minHeight={72}
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        importantForAutofill="no"
        returnKeyType="go"
        submitBehavior="blurAndSubmit"
        onChangeText={changeText}
        onSubmitEditing={submitCode}
      />
      <Paragraph variant="label">{t('sync.join.message')}</Paragraph>
      {noPasscodeSheet}
    </Screen>
  );
}
