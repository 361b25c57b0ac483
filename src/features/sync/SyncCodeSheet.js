import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../core/CoreContext';
import { splitSyncCode } from '../../core/sync/syncCode';
import { Banner } from '../../ui/Banner';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Paragraph } from '../../ui/Paragraph';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';

const BLOCKS_PER_LINE = 4;

/** Set like running text: in aligned columns, people could copy the blocks downwards. */
function SyncCodeCard({ blocks }) {
  const lines = [blocks.slice(0, BLOCKS_PER_LINE), blocks.slice(BLOCKS_PER_LINE)];
  // Screen readers spell separated characters instead of pronouncing a block as a word.
  const spelledCode = blocks.map((block) => [...block].join(' ')).join(', ');
  return (
    <Card accessible role="img" aria-label={spelledCode} testID="syncCode">
      {lines.map((lineBlocks, lineIndex) => (
        <Inline key={lineIndex} gap="md" justify="center" wraps>
          {lineBlocks.map((block, blockIndex) => (
            <Text key={blockIndex} variant="title">
              {block}
            </Text>
          ))}
        </Inline>
      ))}
    </Card>
  );
}

export function SyncCodeSheet({ code, onClose }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();
  const blocks = code ? splitSyncCode(code) : [];

  const copyCode = () =>
    clipboard.copyText(blocks.join('-')).then(
      () => showToast({ message: t('common.copied') }),
      () => showToast({ icon: 'alert', message: t('sync.code.copyFailed') }),
    );

  return (
    <Sheet isOpen={Boolean(code)} title={t('sync.code.title')} onClose={onClose}>
      <Paragraph>{t('sync.code.recovery')}</Paragraph>
      <SyncCodeCard blocks={blocks} />
      <Banner icon="eye" color="moderate" message={t('sync.code.warning')} />
      <ButtonRow>
        <Button label={t('common.copy')} icon="copy" variant="tinted" onPress={copyCode} />
        <Button label={t('sync.code.saved')} onPress={onClose} />
      </ButtonRow>
    </Sheet>
  );
}
