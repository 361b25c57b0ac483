import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadError } from '../../components/LoadStates';
import { PremiumPreview } from '../../components/PremiumPreview';
import { Screen } from '../../components/Screen';
import { TOOL_KINDS } from '../../components/toolKinds';
import { useSummariesUntil } from '../../components/useSummariesUntil';
import { useDraft } from '../../core/drafts/useDraft';
import { getSessionState } from '../../core/reminders/reviewDates';
import { Intro } from '../../ui/Intro';
import { Row, RowGroup } from '../../ui/Row';
import { SectionTitle } from '../../ui/SectionTitle';
import { getNewDraftKey } from './draftKeys';
import { TimedRunRow } from './home/TimedRunRow';
import { useReminderRefresh } from './home/useReminderRefresh';
import { SessionRow } from './session/SessionRow';
import { useToday } from './useToday';

const SECTIONS_BY_STATE = {
  pending_review: { name: 'pending', maxRowCount: 10 },
  active: { name: 'open', maxRowCount: 10 },
};
const RECENT_SECTION = { name: 'recent', maxRowCount: 3 };

// A due review can be of any age, so older months follow the newest ones until none is left.
const isSufficient = () => false;

/** Returns the summaries of each section, in one pass. */
function selectSections(summaries, todayKey) {
  const sections = { pending: [], open: [], recent: [] };
  for (const summary of summaries) {
    const { name, maxRowCount } = SECTIONS_BY_STATE[getSessionState(summary, todayKey)] ?? RECENT_SECTION;
    if (sections[name].length < maxRowCount) sections[name].push(summary);
  }
  return sections;
}

function ToolRow({ kind, navigation }) {
  const { t } = useTranslation();
  const { icon, color, routeName } = TOOL_KINDS[kind];
  const hasWritingDraft = useDraft(getNewDraftKey(kind), (draft) => draft?.kind === kind);
  return (
    <Row
      icon={icon}
      color={color}
      title={t(`tools.kinds.${kind}`)}
      subtitle={t(hasWritingDraft ? 'tools.home.draft' : `tools.purposes.${kind}`)}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}

function SessionSection({ title, action, summaries, ...rowProps }) {
  if (summaries.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} action={action} />
      <RowGroup>
        {summaries.map((summary) => (
          <SessionRow key={summary.id} summary={summary} {...rowProps} />
        ))}
      </RowGroup>
    </>
  );
}

function TimedRunStatus() {
  const run = useDraft(getNewDraftKey('timed'));
  return useIsFocused() && run ? <TimedRunRow run={run} /> : null;
}

export function ToolsScreen({ navigation }) {
  const { t } = useTranslation();
  const todayKey = useToday();
  const { summaries, isSettled, status, retry } = useSummariesUntil('sessions', isSufficient);
  const sections = useMemo(() => selectSections(summaries, todayKey), [summaries, todayKey]);
  useReminderRefresh(isSettled);
  const openProgress = () => navigation.navigate('Progress');

  return (
    <Screen
      title={t('tabs.tools')}
      actions={[{ icon: 'chart', label: t('tools.progress.title'), onPress: openProgress }]}
    >
      <Intro title={t('tools.home.title')} message={t('tools.home.message')} />
      <TimedRunStatus />
      <SessionSection
        title={t('tools.home.pending')}
        routeName="RealityReview"
        summaries={sections.pending}
        todayKey={todayKey}
      />
      <PremiumPreview
        reason="tools"
        title={t('tools.home.premiumTitle')}
        message={t('tools.home.premiumMessage')}
      />
      <RowGroup>
        {Object.keys(TOOL_KINDS).map((kind) => (
          <ToolRow key={kind} kind={kind} navigation={navigation} />
        ))}
      </RowGroup>
      <SessionSection title={t('tools.home.open')} summaries={sections.open} todayKey={todayKey} />
      <SessionSection
        title={t('tools.home.recent')}
        action={{ label: t('common.seeAll'), onPress: openProgress }}
        summaries={sections.recent}
        todayKey={todayKey}
      />
      {status === 'error' && <LoadError onRetry={retry} />}
    </Screen>
  );
}
