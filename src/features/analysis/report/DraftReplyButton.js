import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';

export function DraftReplyButton({ quote }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openRewrite = () => navigation.popTo('Home', { screen: 'Rewrite', params: { replyTo: quote.text } });
  return <Button label={t('analysis.report.draftReply')} variant="tinted" onPress={openRewrite} />;
}
