import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { LoadError } from '../../components/LoadStates';
import { PremiumPreview } from '../../components/PremiumPreview';
import { Screen } from '../../components/Screen';
import { TOOL_KINDS } from '../../components/toolKinds';
import { useCore } from '../../core/CoreContext';
import { useDraft } from '../../core/drafts/useDraft';
import { useSummaries } from '../../core/records/useSummaries';
import { getSessionState } from '../../core/reminders/reviewDates';
import { Intro } from '../../ui/Intro';
import { Row, RowGroup } from '../../ui/Row';
import { SectionTitle } from '../../ui/SectionTitle';
import { getNewDraftKey } from './draftKeys';
import { TimedRunRow } from './home/TimedRunRow';
import { useSessionMaintenance } from './home/useSessionMaintenance';
import { SessionRow } from './session/SessionRow';
import { useToday } from './useToday';

const MAX_OPEN_ROW_COUNT = 10;
const RECENT_ROW_COUNT = 3;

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
  const { records } = useCore();
  const todayKey = useToday();
  // The newest months show first. The rest follow, because a due review can be of any age.
  const isLoaded = useStore(records.getSummaryStore('sessions'), (state) => state.isLoaded);
  const { summaries, status, retry } = useSummaries('sessions', isLoaded ? Infinity : 1);
  useSessionMaintenance(isLoaded);

  const selectByState = (states, maxCount) =>
    summaries.filter((summary) => states.includes(getSessionState(summary, todayKey))).slice(0, maxCount);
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
        summaries={selectByState(['pending_review'], MAX_OPEN_ROW_COUNT)}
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
      <SessionSection
        title={t('tools.home.open')}
        summaries={selectByState(['active'], MAX_OPEN_ROW_COUNT)}
        todayKey={todayKey}
      />
      <SessionSection
        title={t('tools.home.recent')}
        action={{ label: t('common.seeAll'), onPress: openProgress }}
        summaries={selectByState(['done', 'reviewed'], RECENT_ROW_COUNT)}
        todayKey={todayKey}
      />
      {status === 'error' && <LoadError onRetry={retry} />}
    </Screen>
  );
}
