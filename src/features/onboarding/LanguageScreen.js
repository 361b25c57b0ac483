import { useTranslation } from 'react-i18next';
import { PendingDeletionBanner } from '../../components/PendingDeletionBanner';
import { useCore } from '../../core/CoreContext';
import { LANGUAGE_NAMES, LANGUAGES } from '../../core/i18n/languages';
import { useSetting } from '../../core/settings/useSetting';
import { Button } from '../../ui/Button';
import { ChoiceRow, RowGroup } from '../../ui/Row';
import { SectionTitle } from '../../ui/SectionTitle';
import { OnboardingStep } from './OnboardingStep';

export function LanguageScreen({ navigation }) {
  const { t } = useTranslation();
  const { settings } = useCore();
  const selectedLanguage = useSetting('language');
  return (
    <OnboardingStep
      stepNumber={1}
      hero={<PendingDeletionBanner />}
      title={t('onboarding.welcomeTitle')}
      message={t('onboarding.welcomeMessage')}
      footer={
        <Button label={t('common.continue')} onPress={() => navigation.navigate('OnboardingDisclaimer')} />
      }
    >
      <SectionTitle title={t('onboarding.chooseLanguage')} />
      <RowGroup role="radiogroup" aria-label={t('onboarding.chooseLanguage')}>
        {LANGUAGES.map((language) => (
          <ChoiceRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            accessibilityLanguage={language}
            isSelected={language === selectedLanguage}
            onPress={() => settings.update({ language })}
          />
        ))}
      </RowGroup>
    </OnboardingStep>
  );
}
