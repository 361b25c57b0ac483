import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../core/CoreContext';
import { splitSyncCode } from '../../core/sync/syncCode';
import { Banner } from '../../ui/Banner';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Paragraph } from '../../ui/Paragraph';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { SPACING } from '../../ui/tokens';

const MIN_FOUR_COLUMN_WIDTH = 375;

function SyncCodeCard({ blocks }) {
  const { width, fontScale } = useWindowDimensions();
  const blockStyle = { width: width / fontScale >= MIN_FOUR_COLUMN_WIDTH ? '25%' : '50%' };
  // Screen readers spell separated characters instead of pronouncing a block as a word.
  const spelledCode = blocks.map((block) => [...block].join(' ')).join(', ');
  return (
    <Card accessible role="img" aria-label={spelledCode} testID="syncCode">
      <View style={styles.grid}>
        {blocks.map((block, index) => (
          <Text key={index} variant="title" align="center" style={[styles.block, blockStyle]}>
            {block}
          </Text>
        ))}
      </View>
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

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  block: { letterSpacing: 1 },
});
