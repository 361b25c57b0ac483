import { StackActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { useExclusiveAction } from '../../../components/useExclusiveAction';
import { useStorageAction } from '../../../components/useStorageAction';
import { useCore } from '../../../core/CoreContext';
import { Button, ButtonRow } from '../../../ui/Button';
import { Paragraph } from '../../../ui/Paragraph';
import { useToast } from '../../../ui/Toast';
import { clearDrafts, DRAFT_KEYS } from '../draftKeys';
import { DraftReplyButton } from './DraftReplyButton';
import { getReplyQuote } from './reportAdvice';
import { ReportContent } from './ReportContent';

/** Shows the report draft. Leaving asks whether to save it. */
export function UnsavedReportScreen({ navigation }) {
  const { t } = useTranslation();
  const { drafts, records } = useCore();
  const runStorageAction = useStorageAction();
  const runExclusively = useExclusiveAction();
  const showToast = useToast();
  // The screen keeps showing the report while it slides away, after the draft is cleared.
  const [report] = useState(() => drafts.get(DRAFT_KEYS.report));
  const [blockedAction, setBlockedAction] = useState(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const replyQuote = getReplyQuote(report);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!drafts.get(DRAFT_KEYS.report)) return;
        event.preventDefault();
        setBlockedAction(event.data.action);
      }),
    [navigation, drafts],
  );

  function leaveScreen(action) {
    if (!drafts.get(DRAFT_KEYS.report)) return;
    clearDrafts(drafts);
    navigation.dispatch(action);
  }

  const saveReport = () => runStorageAction(() => records.save('reports', report));

  async function saveAndLeave(action) {
    if (!(await runExclusively(saveReport))) return;
    showToast({ message: t('common.saved') });
    leaveScreen(action);
  }

  const footer = (
    <ButtonRow>
      {replyQuote && <DraftReplyButton quote={replyQuote} />}
      <Button label={t('common.save')} onPress={() => saveAndLeave(StackActions.replace('ReportList'))} />
    </ButtonRow>
  );

  return (
    <Screen
      title={t('analysis.report.title')}
      actions={[{ icon: 'delete', label: t('common.delete'), onPress: () => setIsDeleting(true) }]}
      footer={footer}
    >
      <ReportContent report={report} />
      <Sheet
        isOpen={blockedAction !== null}
        title={t('analysis.report.unsavedTitle')}
        onClose={() => setBlockedAction(null)}
      >
        <Paragraph>{t('analysis.report.unsavedMessage')}</Paragraph>
        <Button label={t('analysis.report.saveReport')} onPress={() => saveAndLeave(blockedAction)} />
        <Button
          label={t('analysis.report.dontSave')}
          variant="tinted"
          color="danger"
          onPress={() => leaveScreen(blockedAction)}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={isDeleting}
        title={t('analysis.report.deleteTitle')}
        message={t('analysis.report.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => leaveScreen(StackActions.pop())}
        onClose={() => setIsDeleting(false)}
      />
    </Screen>
  );
}
