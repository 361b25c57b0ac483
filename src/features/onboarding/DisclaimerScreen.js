import { useTranslation } from 'react-i18next';
import { Disclaimer } from '../../components/Disclaimer';
import { useCore } from '../../core/CoreContext';
import { Button } from '../../ui/Button';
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
      title={t('onboarding.disclaimerTitle')}
      message={t('onboarding.disclaimerMessage')}
      footer={<Button label={t('onboarding.acknowledge')} onPress={acknowledgeDisclaimer} />}
    >
      <Disclaimer />
    </OnboardingStep>
  );
}
