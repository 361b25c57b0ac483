import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useCore } from '../../core/CoreContext';
import { LANGUAGE_NAMES, LANGUAGES } from '../../core/i18n/languages';
import { useSetting } from '../../core/settings/useSetting';
import { Row, RowGroup } from '../../ui/Row';
import { SectionTitle } from '../../ui/SectionTitle';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { OptionRow } from './OptionRow';
import { PrivacySection } from './PrivacySection';
import { SubscriptionCard } from './SubscriptionCard';

const THEME_PREFERENCES = ['system', 'light', 'dark'];
const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({
  value,
  title: LANGUAGE_NAMES[value],
  accessibilityLanguage: value,
}));
const HELP_LINK = { routeName: 'Help', icon: 'call', titleKey: 'help.title' };
const EXPORT_LINK = {
  routeName: 'Export',
  icon: 'share',
  titleKey: 'settings.export.title',
  subtitleKey: 'settings.export.subtitle',
};
const ABOUT_LINKS = [
  { routeName: 'Privacy', icon: 'eye', titleKey: 'privacy.title', subtitleKey: 'privacy.subtitle' },
  { routeName: 'Disclaimer', icon: 'info', titleKey: 'settings.disclaimer' },
];

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { settings } = useCore();
  const language = useSetting('language');
  const theme = useSetting('theme');

  const renderLink = ({ routeName, icon, titleKey, subtitleKey }) => (
    <Row
      key={routeName}
      icon={icon}
      title={t(titleKey)}
      subtitle={subtitleKey && t(subtitleKey)}
      onPress={() => navigation.navigate(routeName)}
    />
  );

  return (
    <Screen title={t('tabs.settings')}>
      <SubscriptionCard />
      <PrivacySection />
      <SectionTitle title={t('settings.sections.general')} />
      <RowGroup>
        {renderLink(HELP_LINK)}
        <OptionRow
          icon="globe"
          title={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(value) => settings.update({ language: value })}
        />
        <OptionRow
          icon="moon"
          title={t('settings.theme.title')}
          options={THEME_PREFERENCES.map((value) => ({ value, title: t(`settings.theme.options.${value}`) }))}
          value={theme}
          onChange={(value) => settings.update({ theme: value })}
        />
        {renderLink(EXPORT_LINK)}
      </RowGroup>
      <SectionTitle title={t('settings.sections.about')} />
      <RowGroup>{ABOUT_LINKS.map(renderLink)}</RowGroup>
      <RowGroup>
        <DeleteAllDataRow />
      </RowGroup>
    </Screen>
  );
}
