import { useTranslation } from 'react-i18next';
import { PremiumPreview } from '../../components/PremiumPreview';

export function FamilyPremiumPreview() {
  const { t } = useTranslation();
  return (
    <PremiumPreview reason="family" title={t('family.premium.title')} message={t('family.premium.message')} />
  );
}
