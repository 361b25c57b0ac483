import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordStateScreen } from '../../../components/LoadStates';
import { useCore } from '../../../core/CoreContext';
import { useRecord } from '../../../core/records/useRecord';
import { isAwaitingReview } from '../../../core/reminders/reviewDates';
import { isWithinLimit } from '../../../core/utilities/text';
import { Button } from '../../../ui/Button';
import { Intro } from '../../../ui/Intro';
import { Paragraph } from '../../../ui/Paragraph';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { getReviewDraftKey } from '../draftKeys';
import { SessionScreen } from '../session/SessionScreen';
import { ToolScreen } from '../ToolScreen';
import { EditorField, IntensityAfterField } from './EditorField';
import { QuoteCard } from './QuoteCard';
import { MAX_TEXT_LENGTHS } from './textRules';
import { useCloseForm } from './useCloseForm';
import { useEditor, useEditorValue } from './useEditor';

const RESULTS = ['yes', 'partly', 'no'];

/** Takes only the review from `draft`, since the test itself can be edited while the draft exists. */
function applyReview(record, { outcome, intensityAfter, durationSec, payload: { result } }) {
  return {
    state: 'reviewed',
    outcome,
    intensityAfter,
    durationSec: Math.max(record.durationSec, durationSec),
    payload: { ...record.payload, result },
  };
}

function ReviewForm({ record }) {
  const { t } = useTranslation();
  const { records } = useCore();
  const navigation = useNavigation();
  const closeForm = useCloseForm();
  const scrollRef = useRef(null);
  const editor = useEditor(getReviewDraftKey(record.id), record);
  const result = useEditorValue(editor, ({ payload }) => payload.result);
  const [isValidated, setIsValidated] = useState(false);
  const resultError = isValidated && !result && t('tools.realityTest.resultRequired');
  useAnnouncement(resultError);
  const params = { sessionId: record.id };

  async function saveReview() {
    setIsValidated(true);
    if (!result) scrollRef.current.scrollTo({ y: 0 });
    if (!result || !isWithinLimit(editor.getSession().outcome ?? '', MAX_TEXT_LENGTHS.reality_test)) return;
    const writeReview = (draft) =>
      records.update('sessions', record.id, (stored) => applyReview(stored, draft));
    if (await editor.save({}, writeReview)) closeForm(record.id);
  }

  const renderQuote = (name) => (
    <QuoteCard label={t(`tools.realityTest.${name}`)} text={record.payload[name]} />
  );

  return (
    <ToolScreen
      kind="reality_test"
      scrollRef={scrollRef}
      actions={[
        { icon: 'edit', label: t('tools.edit'), onPress: () => navigation.replace('RealityTest', params) },
      ]}
      footer={<Button label={t('common.save')} onPress={saveReview} />}
    >
      <Intro title={t('tools.realityTest.resultQuestion')} />
      {renderQuote('prediction')}
      <SegmentedControl
        label={t('tools.realityTest.resultQuestion')}
        options={RESULTS.map((value) => ({ value, label: t(`tools.realityTest.results.${value}`) }))}
        value={result}
        onChange={(value) => editor.updatePayload({ result: value })}
      />
      {resultError && (
        <Paragraph role="alert" variant="label" color="danger">
          {resultError}
        </Paragraph>
      )}
      <EditorField
        editor={editor}
        label={t('tools.realityTest.outcome')}
        minHeight={76}
        select={(session) => session.outcome ?? ''}
        onChangeText={(outcome) => editor.update({ outcome })}
      />
      {renderQuote('belief')}
      <IntensityAfterField editor={editor} />
    </ToolScreen>
  );
}

export function RealityReviewScreen({ route }) {
  const { t } = useTranslation();
  const { record, status, retry } = useRecord('sessions', route.params.sessionId);
  if (!record) {
    return (
      <RecordStateScreen
        title={t('tools.kinds.reality_test')}
        leading="close"
        status={status}
        onRetry={retry}
      />
    );
  }
  return isAwaitingReview(record) ? <ReviewForm key={record.id} record={record} /> : <SessionScreen />;
}
