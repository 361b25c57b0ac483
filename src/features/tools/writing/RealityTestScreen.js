import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getSessionState } from '../../../core/reminders/reviewDates';
import { addLocalDays, toLocalDateKey } from '../../../core/utilities/localDate';
import { Button } from '../../../ui/Button';
import { Outline } from '../Outline';
import { useRequestReminderPermission } from '../ReminderNotice';
import { ToolScreen, ToolSetup } from '../ToolScreen';
import { PayloadField } from './EditorField';
import { ReviewDateField } from './ReviewDateField';
import { hasEveryText, isWithinLimits } from './textRules';
import { useCloseForm } from './useCloseForm';
import { useEditorValue } from './useEditor';
import { WritingTool } from './WritingTool';

const DEFAULT_REVIEW_DELAY_DAY_COUNT = 7;

function RealityTestSetup({ onStart }) {
  const { t } = useTranslation();

  function startTest(intensityBefore) {
    const reviewDate = toLocalDateKey(addLocalDays(new Date(), DEFAULT_REVIEW_DELAY_DAY_COUNT));
    return onStart({ intensityBefore, reviewDate, payload: { belief: '', prediction: '', result: null } });
  }

  return (
    <ToolSetup
      kind="reality_test"
      title={t('tools.realityTest.title')}
      message={t('tools.realityTest.message')}
      caution={t('tools.realityTest.caution')}
      onStart={startTest}
    >
      <Outline
        color="violet"
        titles={['belief', 'prediction', 'review'].map((name) => t(`tools.realityTest.steps.${name}`))}
      />
    </ToolSetup>
  );
}

function RealityTestForm({ editor }) {
  const { t } = useTranslation();
  const closeForm = useCloseForm();
  const requestPermission = useRequestReminderPermission();
  const [isValidated, setIsValidated] = useState(false);
  const reviewDate = useEditorValue(editor, (session) => session.reviewDate);

  async function saveTest() {
    const session = editor.getSession();
    setIsValidated(true);
    if (!hasEveryText(session) || !isWithinLimits(session)) return;
    const state = getSessionState(session, toLocalDateKey(new Date()));
    if (!(await editor.save({ state }))) return;
    if (state === 'active') await requestPermission();
    closeForm(session.id, state === 'active' ? 'Session' : 'RealityReview');
  }

  return (
    <ToolScreen kind="reality_test" footer={<Button label={t('common.save')} onPress={saveTest} />}>
      {['belief', 'prediction'].map((name) => (
        <PayloadField
          key={name}
          editor={editor}
          name={name}
          label={t(`tools.realityTest.${name}`)}
          placeholder={t(`tools.realityTest.${name}Example`)}
          minHeight={76}
          isRequired={isValidated}
        />
      ))}
      <ReviewDateField value={reviewDate} onChange={(dateKey) => editor.update({ reviewDate: dateKey })} />
    </ToolScreen>
  );
}

export function RealityTestScreen() {
  return <WritingTool kind="reality_test" Setup={RealityTestSetup} Form={RealityTestForm} />;
}
