import { useTranslation } from 'react-i18next';
import { Disclaimer } from '../../components/Disclaimer';
import { Screen } from '../../components/Screen';

export function DisclaimerScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.disclaimer')}>
      <Disclaimer />
    </Screen>
  );
}
