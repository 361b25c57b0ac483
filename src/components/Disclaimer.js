import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../ui/Row';

const POINTS = [
  { name: 'reflection', icon: 'leaf', color: 'low' },
  { name: 'mistakes', icon: 'sparkles', color: 'violet' },
  { name: 'family', icon: 'family', color: 'primary' },
  { name: 'emergency', icon: 'call', color: 'danger' },
];

/** What Evensay is not. */
export function Disclaimer() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {POINTS.map(({ name, icon, color }) => (
        <Row
          key={name}
          icon={icon}
          color={color}
          title={t(`common.disclaimer.${name}.title`)}
          subtitle={t(`common.disclaimer.${name}.message`)}
        />
      ))}
    </RowGroup>
  );
}
