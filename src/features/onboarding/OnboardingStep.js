import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';

const STEP_COUNT = 3;
// Every step's button has the same position, and a double tap must not acknowledge or allow anything.
const DOUBLE_TAP_GUARD_MS = 500;

export function OnboardingStep({ stepNumber, footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [acceptsTaps, setAcceptsTaps] = useState(stepNumber === 1);

  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTaps(true), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen
      title={
        stepNumber === 1
          ? t('common.appName')
          : t('onboarding.step', { number: stepNumber, total: STEP_COUNT })
      }
      leading={stepNumber === 1 ? 'none' : 'back'}
      actions={[{ icon: 'call', label: t('help.title'), onPress: () => navigation.navigate('Help') }]}
      footer={<View style={!acceptsTaps && styles.inert}>{footer}</View>}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
