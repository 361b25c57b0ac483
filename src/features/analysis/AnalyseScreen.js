import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function AnalyseScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.analyse')} />;
}
