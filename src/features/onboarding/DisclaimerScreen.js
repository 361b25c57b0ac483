import { useTranslation } from 'react-i18next';
import { Disclaimer } from '../../components/Disclaimer';
import { useCore } from '../../core/CoreContext';
import { Button } from '../../ui/Button';
import { Intro } from '../../ui/Intro';
import { OnboardingStep } from './OnboardingStep';

export function DisclaimerScreen({ navigation }) {
  const { t } = useTranslation();
  const { settings } = useCore();

  function acknowledgeDisclaimer() {
    settings.update({ disclaimerAck: true });
    navigation.navigate('OnboardingConsent');
  }

  return (
    <OnboardingStep
      stepNumber={2}
      footer={<Button label={t('onboarding.acknowledge')} onPress={acknowledgeDisclaimer} />}
    >
      <Intro title={t('onboarding.disclaimerTitle')} message={t('onboarding.disclaimerMessage')} />
      <Disclaimer />
    </OnboardingStep>
  );
}
