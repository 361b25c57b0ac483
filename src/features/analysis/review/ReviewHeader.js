import { useTranslation } from 'react-i18next';
import { useDraft } from '../../../core/drafts/useDraft';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Paragraph } from '../../../ui/Paragraph';
import { Inline, SHRINK } from '../../../ui/Stack';
import { IMAGE_COUNT_DRAFT_KEY } from '../draftKeys';

export function UnreadImagesBanner({ unreadCount }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="image"
      color="moderate"
      message={t('analysis.review.unreadImages', { count: unreadCount })}
    />
  );
}

/** The hint and the side labels above the bubbles. */
export function ReviewHeader({ onSwapSides }) {
  const { t } = useTranslation();
  const imageCount = useDraft(IMAGE_COUNT_DRAFT_KEY) ?? 0;
  return (
    <>
      <Paragraph variant="label">
        {imageCount > 1 ? t('analysis.review.joinedHint', { count: imageCount }) : t('analysis.review.hint')}
      </Paragraph>
      <Inline justify="space-between">
        <Paragraph variant="label" weight="bold">
          {t('toxicity.senders.incoming')}
        </Paragraph>
        <Button
          label={t('analysis.review.swapSides')}
          icon="swap"
          variant="tinted"
          isSmall
          style={SHRINK}
          onPress={onSwapSides}
        />
        <Paragraph variant="label" weight="bold">
          {t('toxicity.senders.outgoing')}
        </Paragraph>
      </Inline>
    </>
  );
}
