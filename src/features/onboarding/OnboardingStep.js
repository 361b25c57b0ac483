import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Intro } from '../../ui/Intro';

const STEP_COUNT = 3;

export function OnboardingStep({ stepNumber, title, message, hero, footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={
        stepNumber === 1
          ? t('common.appName')
          : t('onboarding.step', { number: stepNumber, total: STEP_COUNT })
      }
      leading={stepNumber === 1 ? 'none' : 'back'}
      actions={[{ icon: 'call', label: t('help.title'), onPress: () => navigation.navigate('Help') }]}
      footer={footer}
    >
      {hero}
      <Intro title={title} message={message} />
      {children}
    </Screen>
  );
}
