import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoRows } from '../../components/InfoRows';
import { Screen } from '../../components/Screen';
import { useServices } from '../../core/CoreContext';
import { Intro } from '../../ui/Intro';
import { SectionTitle } from '../../ui/SectionTitle';

const SECTIONS = [
  { name: 'local', color: 'low', iconsByPoint: { media: 'image', records: 'note' } },
  {
    name: 'sent',
    color: 'primary',
    iconsByPoint: { ai: 'sparkles', sync: 'cloud', token: 'key', metrics: 'chart', speech: 'speaker' },
  },
  { name: 'control', color: 'violet', iconsByPoint: { lock: 'lock', deletion: 'delete' } },
];

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { aiProviderName } = useServices().config;
  return (
    <Screen title={t('privacy.title')}>
      <Intro title={t('privacy.headline')} message={t('privacy.message')} />
      {SECTIONS.map(({ name, color, iconsByPoint }) => (
        <Fragment key={name}>
          <SectionTitle title={t(`privacy.sections.${name}`)} />
          <InfoRows
            keyPrefix="privacy.points"
            points={Object.entries(iconsByPoint).map(([pointName, icon]) => ({
              name: pointName,
              icon,
              color,
            }))}
            values={{ provider: aiProviderName }}
          />
        </Fragment>
      ))}
    </Screen>
  );
}
