import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../ui/Row';

const BENEFITS = [
  { name: 'ai', icon: 'sparkles', color: 'primary' },
  { name: 'tests', icon: 'tests', color: 'violet' },
  { name: 'tools', icon: 'leaf', color: 'low' },
  { name: 'family', icon: 'family', color: 'moderate' },
  { name: 'sync', icon: 'cloud', color: 'cyan' },
];

export function Benefits() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {BENEFITS.map(({ name, ...tileProps }) => (
        <Row
          key={name}
          {...tileProps}
          title={t(`paywall.benefits.${name}.title`)}
          subtitle={t(`paywall.benefits.${name}.message`)}
        />
      ))}
    </RowGroup>
  );
}
