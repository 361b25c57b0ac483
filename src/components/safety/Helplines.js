import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCore } from '../../core/CoreContext';
import { getHelplines, HELPLINE_REGION_CODES } from '../../core/safety/helplines';
import { useSetting } from '../../core/settings/useSetting';
import { Icon } from '../../ui/Icon';
import { Row, RowGroup } from '../../ui/Row';
import { useToast } from '../../ui/Toast';
import { ChoiceSheet } from '../ChoiceSheet';

const OTHER_REGION_CODE = 'other';

function CallRow({ number, dialNumber, name, notes, color }) {
  const { t } = useTranslation();
  const { linking } = useCore().services;
  const showToast = useToast();
  const callNumber = () =>
    linking
      .openUrl(`tel:${dialNumber}`)
      .catch(() => showToast({ icon: 'alert', message: t('help.cannotCall', { number }) }));
  const subtitle = [name, ...notes].join(' · ');
  return (
    <Row
      icon="call"
      color={color}
      title={number}
      subtitle={subtitle}
      label={t('help.callLabel', { number, name: subtitle })}
      onPress={callNumber}
    />
  );
}

/** Tap-to-call lines of the given `kinds` (`crisis`, `abuse`) for the user's region, and a region picker. */
export function Helplines({ kinds }) {
  const { t } = useTranslation();
  const { services, settings } = useCore();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const preferredRegionCode = useSetting('helpRegionCode') ?? services.localization.getRegionCode();
  const helplines = getHelplines(preferredRegionCode);
  const regionCode = helplines ? preferredRegionCode : OTHER_REGION_CODE;

  const getRegionName = (code) =>
    t(code === OTHER_REGION_CODE ? 'help.otherRegion' : `helplines.regions.${code}`);
  const createOption = (code) => ({ value: code, title: getRegionName(code) });
  const listRegionOptions = () => [
    ...HELPLINE_REGION_CODES.map(createOption).sort((left, right) => left.title.localeCompare(right.title)),
    createOption(OTHER_REGION_CODE),
  ];
  const lines = helplines?.lines.filter((line) => kinds.includes(line.kind)) ?? [];

  return (
    <>
      <RowGroup>
        {lines.map((line) => (
          <CallRow
            key={line.number}
            {...line}
            notes={[t(`help.kinds.${line.kind}`), ...line.noteKeys.map((key) => t(key))]}
          />
        ))}
        {helplines && (
          <CallRow
            number={helplines.emergencyNumber}
            dialNumber={helplines.emergencyNumber}
            name={t('help.emergency')}
            notes={[]}
            color="danger"
          />
        )}
        {lines.length === 0 && (
          <Row icon="info" title={t('help.generalTitle')} subtitle={t('help.generalAdvice')} />
        )}
        <Row
          icon="location"
          title={getRegionName(regionCode)}
          subtitle={t('help.changeRegion')}
          trailing={<Icon name="chevronDown" size={20} color="textSecondary" />}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      <ChoiceSheet
        isOpen={isPickerOpen}
        title={t('help.regionTitle')}
        options={isPickerOpen ? listRegionOptions() : []}
        value={regionCode}
        onChange={(helpRegionCode) => settings.update({ helpRegionCode })}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
