import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useBottomMargin } from '../../components/ScreenFrame';
import { useCore } from '../../core/CoreContext';
import { Background } from '../../ui/Background';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { CONTENT_COLUMN, GUTTER, RADII, SPACING } from '../../ui/tokens';

/** No `EmptyState`, whose chat bubbles would hint at what the app is for. */
function LockMessage({ message }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="sm" align="center" style={styles.message}>
      <View style={styles.badge}>
        <Icon name="lock" size={40} color="primary" />
      </View>
      <Text role="heading" variant="title" align="center">
        {t('lock.title')}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}

export function LockScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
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
        <LockMessage message={t(hasReadFailed ? 'lock.readFailed' : 'lock.message')} />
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

const useStyles = createThemedStyles(({ tints }) => ({
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACING.md, paddingHorizontal: GUTTER },
  message: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
  badge: {
    marginBottom: SPACING.md,
    padding: SPACING.xxl,
    borderRadius: RADII.pill,
    backgroundColor: tints.primary,
  },
}));
