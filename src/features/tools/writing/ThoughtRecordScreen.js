import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { THOUGHT_RECORD_STEPS as STEPS } from '../../../components/describeSession';
import { Button, ButtonRow } from '../../../ui/Button';
import { Intro } from '../../../ui/Intro';
import { ProgressBar } from '../../../ui/ProgressBar';
import { FILL, Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { SPACING } from '../../../ui/tokens';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { IntensitySlider } from '../IntensitySlider';
import { Outline } from '../Outline';
import { ToolScreen, ToolSetup } from '../ToolScreen';
import { PayloadField } from './EditorField';
import { QuoteCard } from './QuoteCard';
import { getLastRating, isStepValid, THOUGHT_RECORD_FIELD_NAMES } from './textRules';
import { useCloseForm } from './useCloseForm';
import { useEditorValue } from './useEditor';
import { WritingTool } from './WritingTool';

const THOUGHT_STEP_INDEX = STEPS.findIndex((step) => step.name === 'thought');

function ThoughtRecordSetup({ onStart }) {
  const { t } = useTranslation();

  function startRecord(intensityBefore) {
    const texts = Object.fromEntries(THOUGHT_RECORD_FIELD_NAMES.map((name) => [name, '']));
    const intensities = [intensityBefore, ...STEPS.map(() => null)];
    return onStart({ intensityBefore, payload: { ...texts, intensities, stepIndex: 0 } });
  }

  return (
    <ToolSetup
      kind="thought_record"
      title={t('tools.thoughtRecord.title')}
      message={t('tools.thoughtRecord.message')}
      onStart={startRecord}
    >
      <Outline
        color="primary"
        titles={STEPS.map(({ name }) => t(`tools.thoughtRecord.steps.${name}.title`))}
      />
    </ToolSetup>
  );
}

function StepRating({ editor, ratingIndex }) {
  const value = useEditorValue(editor, ({ payload }) => payload.intensities[ratingIndex]);
  const previousValue = useEditorValue(editor, ({ payload }) =>
    getLastRating(payload.intensities.slice(0, ratingIndex)),
  );

  function changeRating(rating) {
    const { payload } = editor.getSession();
    const intensities = payload.intensities.map((current, index) =>
      index === ratingIndex ? rating : current,
    );
    editor.update({
      payload: { ...payload, intensities },
      intensityAfter: getLastRating(intensities.slice(1)),
    });
  }

  return <IntensitySlider value={value} previousValue={previousValue} onChange={changeRating} />;
}

function ThoughtRecordForm({ editor }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const closeForm = useCloseForm();
  const scrollRef = useRef(null);
  const [isValidated, setIsValidated] = useState(false);
  const stepIndex = useEditorValue(editor, ({ payload }) => payload.stepIndex);
  const thought = useEditorValue(
    editor,
    ({ payload }) => payload.stepIndex > THOUGHT_STEP_INDEX && payload.thought,
  );
  const step = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;
  const stepLabel = t('tools.thoughtRecord.step', { number: stepIndex + 1, total: STEPS.length });
  const title = t(`tools.thoughtRecord.steps.${step.name}.title`);
  useAnnouncement(title);

  function showStep(index) {
    Keyboard.dismiss();
    setIsValidated(false);
    editor.updatePayload({ stepIndex: index });
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }

  async function submitStep() {
    const { id, payload } = editor.getSession();
    if (!isStepValid(payload, step)) setIsValidated(true);
    else if (!isLastStep) showStep(stepIndex + 1);
    else if (await editor.save({ state: 'done', payload: { ...payload, stepIndex: 0 } })) closeForm(id);
  }

  const footer = (
    <ButtonRow>
      {stepIndex > 0 && (
        <Button label={t('common.back')} variant="tinted" onPress={() => showStep(stepIndex - 1)} />
      )}
      <Button label={t(isLastStep ? 'tools.finish' : 'common.next')} onPress={submitStep} />
    </ButtonRow>
  );

  return (
    <ToolScreen kind="thought_record" scrollRef={scrollRef} footer={footer}>
      <Inline gap="md" style={{ paddingHorizontal: SPACING.sm }}>
        <ProgressBar
          fraction={(stepIndex + 1) / STEPS.length}
          style={[FILL, { backgroundColor: colors.card }]}
        />
        <Text variant="label" color="textSecondary">
          {stepLabel}
        </Text>
      </Inline>
      <Intro title={title} message={t(`tools.thoughtRecord.steps.${step.name}.message`)} />
      {Boolean(thought) && <QuoteCard label={t('tools.thoughtRecord.fields.thought')} text={thought} />}
      {step.fieldNames.map((name) => (
        <PayloadField
          key={name}
          editor={editor}
          name={name}
          label={t(`tools.thoughtRecord.fields.${name}`)}
          minHeight={step.fieldNames.length === 1 ? 112 : 72}
          isRequired={isValidated && !step.isOptional}
        />
      ))}
      <StepRating key={stepIndex} editor={editor} ratingIndex={stepIndex + 1} />
    </ToolScreen>
  );
}

export function ThoughtRecordScreen() {
  return <WritingTool kind="thought_record" Setup={ThoughtRecordSetup} Form={ThoughtRecordForm} />;
}
