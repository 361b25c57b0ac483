import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AiErrorBanner } from '../../components/ai/AiErrorBanner';
import { Screen } from '../../components/Screen';
import { DraftTextField } from '../../components/TextField';
import { useRemainingCount } from '../../components/useRemainingCount';
import { REWRITE_MAX_LENGTH } from '../../core/ai/operations';
import { useCore } from '../../core/CoreContext';
import { createPreview } from '../../core/utilities/text';
import { Button } from '../../ui/Button';
import { Footnote } from '../../ui/Footnote';
import { SectionTitle } from '../../ui/SectionTitle';
import { SPACING } from '../../ui/tokens';
import { Alternatives, AlternativesPreview, AlternativesSkeleton } from './Alternatives';
import { ReplyToCard } from './ReplyToCard';
import { ScoreBar } from './ScoreBar';
import { REPLY_TO_DRAFT_KEY, TEXT_DRAFT_KEY, useRewriteComposer } from './useRewriteComposer';

export function RewriteScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { drafts } = useCore();
  const { request, rewrite, replyTo, canCheck, checkMessage, clearMessage } = useRewriteComposer();
  const remainingCount = useRemainingCount('rewrites');
  const requestedReplyTo = route.params?.replyTo;

  useEffect(() => {
    if (!requestedReplyTo) return;
    drafts.set(REPLY_TO_DRAFT_KEY, createPreview(requestedReplyTo, REWRITE_MAX_LENGTH));
    navigation.setParams({ replyTo: undefined });
  }, [requestedReplyTo, drafts, navigation]);

  const remainingNote = remainingCount !== null && (
    <Footnote>{t('ai.freeLeft', { count: remainingCount })}</Footnote>
  );

  function renderOutcome() {
    if (request.isPending) {
      // The busy button keeps the position of Check, so that a double tap does not land on Cancel.
      return (
        <>
          <Button label={t('rewrite.checking')} isBusy />
          <Button label={t('common.cancel')} variant="text" isSmall onPress={request.cancel} />
          <AlternativesSkeleton />
        </>
      );
    }
    if (rewrite) {
      return (
        <>
          <Alternatives rewrite={rewrite} />
          <Button label={t('rewrite.newMessage')} icon="add" variant="text" isSmall onPress={clearMessage} />
          {remainingNote}
        </>
      );
    }
    return (
      <>
        <AiErrorBanner errorCode={request.errorCode} />
        <Button label={t('rewrite.check')} isDisabled={!canCheck} onPress={checkMessage} />
        {remainingNote}
        <SectionTitle title={t('rewrite.previewTitle')} />
        <AlternativesPreview />
      </>
    );
  }

  return (
    <Screen
      title={t('tabs.rewrite')}
      actions={[
        {
          icon: 'history',
          label: t('rewrite.history.title'),
          onPress: () => navigation.navigate('RewriteHistory'),
        },
      ]}
    >
      {Boolean(replyTo) && <ReplyToCard text={replyTo} onRemove={() => drafts.remove(REPLY_TO_DRAFT_KEY)} />}
      <DraftTextField
        draftKey={TEXT_DRAFT_KEY}
        label={t('rewrite.textLabel')}
        isLabelHidden
        placeholder={t('rewrite.placeholder')}
        multiline
        minHeight={rewrite ? 72 : 132}
        maxLength={REWRITE_MAX_LENGTH}
        isCounterAlwaysShown
        safetyFlags={rewrite?.safetyFlags ?? (request.isPending ? request.safetyFlags : undefined)}
      >
        {rewrite && <ScoreBar score={rewrite.score} style={styles.scoreBar} />}
      </DraftTextField>
      {renderOutcome()}
    </Screen>
  );
}

const styles = StyleSheet.create({ scoreBar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg } });
