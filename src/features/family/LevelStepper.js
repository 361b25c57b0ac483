import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { LEVELS } from './model/constants';

export function LevelStepper({ level, onChange }) {
  const { t } = useTranslation();
  const options = LEVELS.map((value) => ({ value, label: t(`family.levels.${value}.shortName`) }));
  return (
    <SegmentedControl label={t('family.levelLabel')} options={options} value={level} onChange={onChange} />
  );
}
