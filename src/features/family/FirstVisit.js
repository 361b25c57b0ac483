import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useExclusiveAction } from '../../components/useExclusiveAction';
import { useRequirePremium } from '../../components/usePremium';
import { Button } from '../../ui/Button';
import { FamilyPremiumPreview } from './FamilyPremiumPreview';
import { MethodGuide } from './MethodGuide';
import { useCreateMap } from './useCreateMap';

export function FirstVisit() {
  const { t } = useTranslation();
  const requirePremium = useRequirePremium();
  const createAndSelectMap = useCreateMap();
  const runExclusively = useExclusiveAction();

  async function startMap() {
    if (await requirePremium('family')) await createAndSelectMap(t('family.maps.defaultTitle'));
  }

  return (
    <Screen
      title={t('tabs.family')}
      footer={<Button label={t('family.intro.start')} onPress={() => runExclusively(startMap)} />}
    >
      <FamilyPremiumPreview />
      <MethodGuide />
    </Screen>
  );
}
