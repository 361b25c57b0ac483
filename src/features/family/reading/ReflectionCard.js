import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { FILL, Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

export function ReflectionCard({ text, children }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Inline>
        <Icon name="sparkles" size={22} color="violet" />
        <Text role="heading" variant="lead" weight="bold" style={FILL}>
          {t('family.reflection.title')}
        </Text>
      </Inline>
      {Boolean(text) && <Text selectable>{text}</Text>}
      {children}
    </Card>
  );
}
