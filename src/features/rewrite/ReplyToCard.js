import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Column, FILL, Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

/** The quote that a message answers. It is shown whole, since it is sent with the message. */
export function ReplyToCard({ text, onRemove }) {
  const { t } = useTranslation();
  return (
    <Card tint="primary" style={{ paddingVertical: SPACING.md, paddingRight: SPACING.sm }}>
      <Inline gap="md">
        <Icon name="reply" size={22} color="primary" />
        <Column gap="xs" style={FILL}>
          <Text variant="caption" weight="bold" color="primary">
            {t('rewrite.replyingTo')}
          </Text>
          <Text variant="label">{t('toxicity.quote', { text })}</Text>
        </Column>
        {onRemove && (
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('rewrite.removeReplyTo')}
            onPress={onRemove}
          />
        )}
      </Inline>
    </Card>
  );
}
