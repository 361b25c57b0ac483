import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Footnote } from '../../ui/Footnote';
import { Illustration } from '../../ui/Illustration';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useIsShortWindow } from './useIsShortWindow';

/** The empty state. A short window drops the illustration, so that the disclosure shows without scrolling. */
export function Introduction() {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  return (
    <Column gap="xl" style={styles.introduction}>
      {!isShortWindow && <Illustration icon="microphone" />}
      <Column gap="sm">
        <Text role="heading" variant="title" align="center">
          {t('voice.empty.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('voice.empty.message')}
        </Text>
        <Footnote>{t('voice.empty.privacy')}</Footnote>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
