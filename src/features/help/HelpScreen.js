import { useTranslation } from 'react-i18next';
import { Helplines } from '../../components/safety/Helplines';
import { Screen } from '../../components/Screen';
import { Banner } from '../../ui/Banner';
import { Footnote } from '../../ui/Footnote';
import { Intro } from '../../ui/Intro';

export function HelpScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('help.title')}>
      <Intro title={t('help.introTitle')} message={t('help.introMessage')} />
      <Helplines kinds={['crisis', 'abuse']} />
      <Banner icon="eye" title={t('help.traceTitle')} message={t('help.traceMessage')} />
      <Footnote>{t('help.numbersChange')}</Footnote>
    </Screen>
  );
}
