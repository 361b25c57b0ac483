import { useTranslation } from 'react-i18next';
import { useRequestConsent } from '../../components/ai/ConsentPrompt';
import { SyncSettingsRow } from '../../components/SyncSettingsRow';
import { useCore } from '../../core/CoreContext';
import { LOCK_DELAYS } from '../../core/lock/lockRules';
import { useSetting } from '../../core/settings/useSetting';
import { Banner } from '../../ui/Banner';
import { RowGroup, SwitchRow } from '../../ui/Row';
import { SectionTitle } from '../../ui/SectionTitle';
import { OptionRow } from './OptionRow';
import { useLockSetting } from './useLockSetting';

export function PrivacySection() {
  const { t } = useTranslation();
  const { settings } = useCore();
  const hasConsent = useSetting('aiConsent');
  const requestConsent = useRequestConsent();
  const { mode, changeMode, hasPasscode, isPasscodeRequired } = useLockSetting();
  const noPasscodeKey = mode === 'off' ? 'settings.lock.needsPasscode' : 'settings.lock.paused';
  return (
    <>
      <SectionTitle title={t('settings.sections.privacy')} />
      <RowGroup>
        <SwitchRow
          icon="shield"
          title={t('settings.ai.title')}
          subtitle={t(hasConsent ? 'settings.ai.allowed' : 'settings.ai.blocked')}
          isOn={hasConsent}
          onChange={(isOn) => (isOn ? requestConsent() : settings.setAiConsent(false))}
        />
        <SwitchRow
          icon="fingerprint"
          title={t('settings.lock.title')}
          subtitle={t(hasPasscode ? 'settings.lock.subtitle' : noPasscodeKey)}
          isOn={mode !== 'off'}
          onChange={(isOn) => changeMode(isOn ? 'afterOneMinute' : 'off')}
        />
        {mode !== 'off' && (
          <OptionRow
            icon="timer"
            title={t('settings.lock.delayTitle')}
            options={LOCK_DELAYS.map((value) => ({ value, title: t(`settings.lock.delays.${value}`) }))}
            value={mode}
            onChange={changeMode}
          />
        )}
        <SyncSettingsRow />
      </RowGroup>
      {isPasscodeRequired && (
        <Banner
          icon="key"
          color="moderate"
          title={t('settings.lock.noPasscodeTitle')}
          message={t('settings.lock.noPasscodeMessage')}
        />
      )}
    </>
  );
}
