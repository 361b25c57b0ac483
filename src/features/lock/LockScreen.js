import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useBottomMargin } from '../../components/ScreenFrame';
import { useCore } from '../../core/CoreContext';
import { Background } from '../../ui/Background';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { CONTENT_COLUMN, GUTTER, SPACING } from '../../ui/tokens';

export function LockScreen() {
  const { t } = useTranslation();
  const { lock } = useCore();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomMargin();
  const hasReadFailed = useStore(lock.store, (state) => state.hasReadFailed);
  const shouldPrompt = useStore(lock.store, (state) => state.isPromptDue && state.isForeground);
  const [lastResult, setLastResult] = useState(null);

  const unlockApp = () => lock.unlock(t('lock.prompt'), t('common.cancel')).then(setLastResult);
  const startPrompt = useEffectEvent(() => unlockApp());
  useEffect(() => {
    if (shouldPrompt && !hasReadFailed) startPrompt();
  }, [shouldPrompt, hasReadFailed]);

  return (
    <Background>
      <ScrollView contentContainerStyle={[styles.content, { paddingTop, paddingBottom }]}>
        <EmptyState
          icon="lock"
          title={t('lock.title')}
          message={t(hasReadFailed ? 'lock.readFailed' : 'lock.message')}
        />
        {lastResult === 'failed' && <Banner icon="alert" color="moderate" message={t('lock.failed')} />}
        {hasReadFailed ? (
          <Button label={t('common.retry')} icon="refresh" onPress={lock.retryRead} />
        ) : (
          <Button label={t('lock.unlock')} icon="fingerprint" onPress={unlockApp} />
        )}
      </ScrollView>
    </Background>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACING.md, paddingHorizontal: GUTTER },
});
