import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Intro } from '../../ui/Intro';
import { Row, RowGroup } from '../../ui/Row';
import { SectionTitle } from '../../ui/SectionTitle';
import { LEVEL_STYLES, ORDER_STYLES } from './appearance';

function TermRows({ keyPrefix, stylesByTerm }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {Object.entries(stylesByTerm).map(([term, { icon, color }]) => (
        <Row
          key={term}
          icon={icon}
          color={color}
          title={t(`${keyPrefix}.${term}.name`)}
          subtitle={t(`${keyPrefix}.${term}.description`)}
        />
      ))}
    </RowGroup>
  );
}

/** Explains the method and its limits. The limits come first, so that nobody starts without seeing them. */
export function MethodGuide() {
  const { t } = useTranslation();
  return (
    <>
      <Intro title={t('family.intro.title')} message={t('family.intro.message')} />
      <RowGroup>
        <Row
          icon="info"
          color="moderate"
          title={t('common.disclaimer.family.title')}
          subtitle={t('common.disclaimer.family.message')}
        />
        <Row
          icon="shield"
          color="low"
          title={t('family.intro.safetyTitle')}
          subtitle={t('family.intro.safetyMessage')}
        />
      </RowGroup>
      <SectionTitle title={t('family.intro.levelsTitle')} />
      <TermRows keyPrefix="family.levels" stylesByTerm={LEVEL_STYLES} />
      <SectionTitle title={t('family.intro.ordersTitle')} />
      <TermRows keyPrefix="family.orders" stylesByTerm={ORDER_STYLES} />
    </>
  );
}

export function MethodGuideScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('family.intro.about')}>
      <MethodGuide />
    </Screen>
  );
}
