import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { PermissionBanner } from '../../components/PermissionBanner';
import { Screen } from '../../components/Screen';
import { useCore } from '../../core/CoreContext';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/IconButton';
import { Row, RowGroup } from '../../ui/Row';
import { FILL, Inline } from '../../ui/Stack';
import { SPACING } from '../../ui/tokens';
import { clearDrafts, DRAFT_KEYS } from './draftKeys';
import { ImportCard } from './import/ImportCard';
import { useScreenshotImport } from './import/useScreenshotImport';
import { RecentReports } from './list/RecentReports';

const selectDraftName = (drafts) => Object.keys(DRAFT_KEYS).find((name) => drafts[DRAFT_KEYS[name]]);

function DraftRow({ draftName, onOpen, onDiscard }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Inline gap="xs" style={{ paddingRight: SPACING.sm }}>
        <View style={FILL}>
          <Row
            icon="edit"
            color="moderate"
            title={t(draftName === 'report' ? 'analysis.draft.report' : 'analysis.draft.text')}
            subtitle={t('analysis.draft.resume')}
            trailing={null}
            onPress={onOpen}
          />
        </View>
        <IconButton
          icon="delete"
          color="textSecondary"
          label={t('analysis.draft.discard')}
          onPress={onDiscard}
        />
      </Inline>
    </RowGroup>
  );
}

export function AnalyseScreen({ navigation }) {
  const { t } = useTranslation();
  const { drafts } = useCore();
  const draftName = useStore(drafts.store, selectDraftName);
  const screenshotImport = useScreenshotImport();
  // `{run}` is the action that waits for the user to give up their draft.
  const [pendingAction, setPendingAction] = useState(null);

  const openDraft = () =>
    navigation.navigate(draftName === 'report' ? 'UnsavedReport' : 'ConversationReview');
  const runAfterDiscarding = (run) => (draftName ? setPendingAction({ run }) : run());

  function startTyping() {
    clearDrafts(drafts);
    navigation.navigate('ConversationReview');
  }

  function confirmDiscard() {
    setPendingAction(null);
    clearDrafts(drafts);
    pendingAction?.run?.();
  }

  return (
    <Screen title={t('tabs.analyse')}>
      {screenshotImport.status === 'denied' && (
        <PermissionBanner
          icon="image"
          title={t('analysis.import.deniedTitle')}
          message={t('analysis.import.deniedMessage')}
        />
      )}
      {screenshotImport.status === 'failed' && (
        <Banner
          icon="alert"
          color="moderate"
          title={t('analysis.import.failedTitle')}
          message={t('analysis.import.failedMessage')}
        />
      )}
      {draftName && (
        <DraftRow draftName={draftName} onOpen={openDraft} onDiscard={() => setPendingAction({})} />
      )}
      <ImportCard
        screenshotImport={screenshotImport}
        onChooseScreenshots={() => runAfterDiscarding(screenshotImport.start)}
        onTypeText={draftName === 'text' ? openDraft : () => runAfterDiscarding(startTyping)}
      />
      <RecentReports />
      <ConfirmSheet
        isOpen={pendingAction !== null}
        title={t('analysis.draft.discardTitle')}
        message={t('analysis.draft.discardMessage')}
        confirmLabel={t('analysis.draft.discard')}
        onConfirm={confirmDiscard}
        onClose={() => setPendingAction(null)}
      />
    </Screen>
  );
}
