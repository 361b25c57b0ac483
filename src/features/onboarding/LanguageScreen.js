import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PendingDeletionBanner } from '../../components/PendingDeletionBanner';
import { Button } from '../../ui/Button';
import { Paragraph } from '../../ui/Paragraph';
import { Column } from '../../ui/Stack';
import { LanguagePicker } from './LanguagePicker';
import { OnboardingStep } from './OnboardingStep';
import { WelcomeIllustration } from './WelcomeIllustration';

const SHORT_WINDOW_HEIGHT = 640;

export function LanguageScreen({ navigation }) {
  const { t } = useTranslation();
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <OnboardingStep
      stepNumber={1}
      footer={
        <Button label={t('common.continue')} onPress={() => navigation.navigate('OnboardingDisclaimer')} />
      }
    >
      <PendingDeletionBanner />
      <Column gap={isShort ? 'sm' : 'xxl'} style={styles.welcome}>
        <Column gap={isShort ? 'xs' : 'md'}>
          <WelcomeIllustration />
          <Paragraph
            role="heading"
            variant={isShort ? 'title' : 'headline'}
            color="text"
            style={styles.title}
            align="center"
          >
            {t('onboarding.welcomeTitle')}
          </Paragraph>
          <Paragraph variant="label" align="center">
            {t('onboarding.welcomeMessage')}
          </Paragraph>
        </Column>
        <Column gap={isShort ? 'sm' : 'md'}>
          <Paragraph role="heading" variant="label" weight="bold" color="primary" align="center">
            {t('onboarding.chooseLanguage')}
          </Paragraph>
          <LanguagePicker label={t('onboarding.chooseLanguage')} />
        </Column>
      </Column>
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'center' },
  // Breaks the title between its two sentences.
  title: { maxWidth: 310, alignSelf: 'center' },
});
