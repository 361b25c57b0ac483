import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeSession, formatDuration } from '../../../components/describeSession';
import { RecordScreen } from '../../../components/RecordScreen';
import { SafetyCard } from '../../../components/safety/SafetyCard';
import { useSafetyFlags } from '../../../components/safety/useSafetyFlags';
import { TOOL_KINDS } from '../../../components/toolKinds';
import { useRequirePremium } from '../../../components/usePremium';
import { useFormatters } from '../../../core/i18n/useFormatters';
import { getSessionState, isAwaitingReview } from '../../../core/reminders/reviewDates';
import { Button, ButtonRow } from '../../../ui/Button';
import { Row, RowGroup } from '../../../ui/Row';
import { Column, Inline } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { ReminderNotice } from '../ReminderNotice';
import { useToday } from '../useToday';
import { describeOpenState } from './SessionRow';

const ALWAYS_EDITABLE_KINDS = ['thought_record', 'two_column'];

function SessionContent({ session }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const state = getSessionState(session, useToday());
  const parts = describeSession(session, t, formatters);
  const safetyFlags = useSafetyFlags(parts.map((part) => part.text).join('\n'));
  const openState = describeOpenState(session, state, t, formatters);
  const { icon, color } = TOOL_KINDS[session.kind];

  return (
    <>
      <RowGroup>
        <Row
          icon={icon}
          color={color}
          title={t(`tools.kinds.${session.kind}`)}
          subtitle={`${formatters.formatDayAndTime(session.startedAt)} · ${formatDuration(session.durationSec, t)}`}
        />
        {openState && (
          <Inline style={styles.part}>
            <Tag text={openState} color={color} />
          </Inline>
        )}
      </RowGroup>
      {isAwaitingReview(session) && state === 'active' && (
        <ReminderNotice deniedMessage={t('tools.realityTest.remindersDenied')} />
      )}
      <SafetyCard flags={safetyFlags} />
      <RowGroup>
        {parts.map(({ label, text }, index) => (
          <Column key={index} accessible gap="xs" style={styles.part}>
            <Text variant="label" color="textSecondary">
              {label}
            </Text>
            <Text selectable weight="semibold">
              {text}
            </Text>
          </Column>
        ))}
      </RowGroup>
    </>
  );
}

export function SessionScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requirePremium = useRequirePremium();
  const { sessionId } = useRoute().params;

  // Finishing what was started is free; writing into a finished session is creating.
  async function openEditor({ kind, state }) {
    if (state === 'done' && !(await requirePremium('tools'))) return;
    navigation.navigate(TOOL_KINDS[kind].routeName, { sessionId });
  }

  function renderFooter(session) {
    const editButton = (
      <Button label={t('tools.edit')} icon="edit" variant="tinted" onPress={() => openEditor(session)} />
    );
    if (isAwaitingReview(session)) {
      return (
        <ButtonRow>
          {editButton}
          <Button
            label={t('tools.realityTest.review')}
            onPress={() => navigation.navigate('RealityReview', { sessionId })}
          />
        </ButtonRow>
      );
    }
    if (session.state === 'active')
      return <Button label={t('common.continue')} onPress={() => openEditor(session)} />;
    return ALWAYS_EDITABLE_KINDS.includes(session.kind) ? editButton : null;
  }

  return (
    <RecordScreen
      collection="sessions"
      id={sessionId}
      title={t('tools.session.title')}
      deleteTitle={t('tools.session.deleteTitle')}
      deleteMessage={t('tools.session.deleteMessage')}
      renderFooter={renderFooter}
    >
      {(session) => <SessionContent session={session} />}
    </RecordScreen>
  );
}

const styles = StyleSheet.create({ part: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md } });
