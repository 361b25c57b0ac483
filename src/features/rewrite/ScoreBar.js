import { useTranslation } from 'react-i18next';
import { getBand } from '../../core/ai/toxicity';
import { Divider } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Column, FILL, Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';

/** The toxicity of the original message, under a divider. */
export function ScoreBar({ score, style }) {
  const { t } = useTranslation();
  const band = getBand(score);
  const label = t('toxicity.scoreLabel', { score, band: t(`toxicity.bandLabels.${band}`) });
  useAnnouncement(label);
  return (
    <Column style={style}>
      <Divider />
      <Inline accessible role="img" aria-label={label} gap="md">
        <Text weight="bold" color={band}>
          {`${score} · ${t(`toxicity.bands.${band}`)}`}
        </Text>
        <ProgressBar fraction={score / 100} color={band} style={FILL} />
      </Inline>
    </Column>
  );
}
