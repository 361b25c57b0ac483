import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { FILL, Inline } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useIsPremium, useRequirePremium } from './usePremium';

/** Says what a premium area offers and opens the paywall. Renders nothing for a subscriber. */
export function PremiumPreview({ reason, title, message }) {
  const { t } = useTranslation();
  const requirePremium = useRequirePremium();
  if (useIsPremium()) return null;
  return (
    <Card>
      <Inline>
        <Icon name="crown" color="moderate" />
        <Text role="heading" variant="lead" weight="bold" style={FILL}>
          {title}
        </Text>
      </Inline>
      <Text variant="label" color="textSecondary">
        {message}
      </Text>
      <Button label={t('common.seePremium')} isSmall onPress={() => requirePremium(reason)} />
    </Card>
  );
}
