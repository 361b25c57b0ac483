import { useTranslation } from 'react-i18next';
import { useStorageAction } from '../../components/useStorageAction';
import { useCore } from '../../core/CoreContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Skeleton } from '../../ui/Skeleton';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';

const TONE_ICONS = { casual: 'smile', professional: 'briefcase' };
const TONES = Object.keys(TONE_ICONS);

function ToneCard({ tone, children }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Inline>
        <Icon name={TONE_ICONS[tone]} size={22} color="primary" />
        <Text role="heading" weight="bold" color="primary">
          {t(`rewrite.tones.${tone}.name`)}
        </Text>
      </Inline>
      {children}
    </Card>
  );
}

/** The casual and the professional version of `rewrite`, each with Share and Copy. */
export function Alternatives({ rewrite }) {
  const { t } = useTranslation();
  const { services, records, lock } = useCore();
  const runStorageAction = useStorageAction();
  const showToast = useToast();

  async function copyAlternative(tone) {
    await services.clipboard.copyText(rewrite[tone]);
    services.haptics.play('success');
    showToast({ message: t('common.copied') });
    // The rewrite can be absent from the history: its save failed, or the user deleted it there.
    await runStorageAction(async () => {
      if (await records.get('rewrites', rewrite.id))
        await records.update('rewrites', rewrite.id, { copied: tone });
    });
  }

  const shareAlternative = (tone) =>
    lock.runWithSystemUi(() => services.share.shareText(rewrite[tone]), { resolvesAtLaunch: true });
  const showFailure = () => showToast({ icon: 'alert', message: t('rewrite.actionFailed') });

  return TONES.map((tone) => (
    <ToneCard key={tone} tone={tone}>
      <Text variant="lead" selectable>
        {rewrite[tone]}
      </Text>
      <Inline justify="flex-end" wraps>
        <Button
          label={t('common.share')}
          accessibilityLabel={t(`rewrite.tones.${tone}.share`)}
          icon="share"
          variant="tinted"
          isSmall
          onPress={() => shareAlternative(tone).catch(showFailure)}
        />
        <Button
          label={t('common.copy')}
          accessibilityLabel={t(`rewrite.tones.${tone}.copy`)}
          icon="copy"
          isSmall
          onPress={() => copyAlternative(tone).catch(showFailure)}
        />
      </Inline>
    </ToneCard>
  ));
}

export function AlternativesSkeleton() {
  return TONES.map((tone) => (
    <ToneCard key={tone} tone={tone}>
      <Skeleton />
      <Skeleton width="65%" />
    </ToneCard>
  ));
}

/** Says what the two versions will be, before the first check. */
export function AlternativesPreview() {
  const { t } = useTranslation();
  return TONES.map((tone) => (
    <ToneCard key={tone} tone={tone}>
      <Text variant="label" color="textSecondary">
        {t(`rewrite.tones.${tone}.description`)}
      </Text>
    </ToneCard>
  ));
}
