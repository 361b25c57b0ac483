import { useTranslation } from 'react-i18next';
import { ConsentButtons, ConsentDetails } from '../../components/ai/ConsentDetails';
import { useCore } from '../../core/CoreContext';
import { Intro } from '../../ui/Intro';
import { OnboardingStep } from './OnboardingStep';

export function ConsentScreen() {
  const { t } = useTranslation();
  const { settings } = useCore();

  function finishOnboarding(isAllowed) {
    settings.setAiConsent(isAllowed);
    settings.update({ isOnboarded: true });
  }

  return (
    <OnboardingStep stepNumber={3} footer={<ConsentButtons onAnswer={finishOnboarding} />}>
      <Intro title={t('ai.consent.title')} message={t('onboarding.consentMessage')} />
      <ConsentDetails />
    </OnboardingStep>
  );
}
