import { useTranslation } from 'react-i18next';
import { useServices } from '../../core/CoreContext';
import { Button, ButtonRow } from '../../ui/Button';
import { Footnote } from '../../ui/Footnote';
import { InfoRows } from '../InfoRows';

const POINTS = [
  { name: 'sent', icon: 'send' },
  { name: 'recipient', icon: 'cloud' },
  { name: 'neverSent', icon: 'lock' },
];

/** What AI consent means: what is sent, to whom, and what never is. */
export function ConsentDetails() {
  const { t } = useTranslation();
  const { aiProviderName } = useServices().config;
  return (
    <>
      <InfoRows keyPrefix="ai.consent" points={POINTS} values={{ provider: aiProviderName }} />
      <Footnote>{t('ai.consent.revocable')}</Footnote>
    </>
  );
}

export function ConsentButtons({ onAnswer }) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button label={t('ai.consent.decline')} variant="tinted" onPress={() => onAnswer(false)} />
      <Button label={t('ai.consent.allow')} onPress={() => onAnswer(true)} />
    </ButtonRow>
  );
}
