import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, FILL, Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { Helplines } from './Helplines';

const HELPLINE_KINDS_BY_FLAG = { self_harm: 'crisis', threat: 'abuse' };

/** Advises professional or emergency help for the given safety `flags`. Renders nothing without any. */
export function SafetyCard({ flags }) {
  const { t } = useTranslation();
  const shownFlags = Object.keys(HELPLINE_KINDS_BY_FLAG).filter((flag) => flags.includes(flag));
  useAnnouncement(shownFlags.map((flag) => t(`help.flags.${flag}`)).join(' '));
  if (shownFlags.length === 0) return null;

  return (
    <Card tint="cyan" gap="xs" style={styles.card}>
      <Column gap="sm" style={styles.message}>
        <Inline>
          <Icon name="heart" color="cyan" />
          <Text role="heading" variant="lead" weight="bold" style={FILL}>
            {t('help.cardTitle')}
          </Text>
        </Inline>
        {shownFlags.map((flag) => (
          <Text key={flag} variant="label">
            {t(`help.flags.${flag}`)}
          </Text>
        ))}
      </Column>
      <Helplines kinds={shownFlags.map((flag) => HELPLINE_KINDS_BY_FLAG[flag])} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.xs }, message: { padding: SPACING.md } });
