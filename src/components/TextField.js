import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCore } from '../core/CoreContext';
import { useDraft } from '../core/drafts/useDraft';
import { useFormatters } from '../core/i18n/useFormatters';
import { countCharacters } from '../core/utilities/text';
import { Field } from '../ui/Field';
import { Column } from '../ui/Stack';
import { DictationButton } from './dictation/DictationButton';
import { RecognitionNotice } from './dictation/RecognitionNotice';
import { useDictation } from './dictation/useDictation';
import { SafetyCard } from './safety/SafetyCard';
import { useSafetyFlags } from './safety/useSafetyFlags';

const COUNTER_THRESHOLD = 0.8;
// A paste beyond this multiple of `maxLength` is refused, which bounds the size of the stored drafts.
const MAX_PASTE_FACTOR = 25;
const NO_FLAGS = [];

/**
 * The field for all free text: dictation, a counter near `maxLength`, and the crisis check, to which
 * `safetyFlags` add. Text over `maxLength` (in code points) is kept and marked, never cut, so the screen
 * must check `isWithinLimit` before it submits. Further props go to `Field`.
 */
export function TextField({
  value,
  onChangeText,
  maxLength,
  error,
  isCounterAlwaysShown = false,
  safetyFlags = NO_FLAGS,
  accessory,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const detectedFlags = useSafetyFlags(value);
  const characterCount = countCharacters(value);
  const excessCount = characterCount - maxLength;
  const isCounterShown = isCounterAlwaysShown || characterCount >= maxLength * COUNTER_THRESHOLD;
  const [isPasteRefused, setIsPasteRefused] = useState(false);
  const lengthError = excessCount > 0 && t('common.tooLong', { count: excessCount });

  function changeText(text) {
    const isRefused = text.length > Math.max(maxLength * MAX_PASTE_FACTOR, value.length);
    setIsPasteRefused(isRefused);
    if (!isRefused) onChangeText(text);
  }

  const dictation = useDictation({ ...fieldProps, value, maxLength, onChangeText: changeText });

  return (
    <Column>
      <Field
        {...fieldProps}
        {...dictation.inputProps}
        value={value}
        accessory={
          <>
            {accessory}
            <DictationButton
              dictation={dictation}
              fieldLabel={fieldProps.label}
              isStatusShown={fieldProps.multiline}
              isDisabled={fieldProps.editable === false}
            />
          </>
        }
        counter={
          isCounterShown &&
          t('common.counter', { used: formatNumber(characterCount), limit: formatNumber(maxLength) })
        }
        error={isPasteRefused ? t('common.pasteRefused') : lengthError || error}
      />
      <RecognitionNotice recognition={dictation.recognition} />
      <SafetyCard flags={[...detectedFlags, ...safetyFlags]} />
    </Column>
  );
}

/** A `TextField` that keeps its text in the draft `draftKey`. A keystroke renders nothing but this field. */
export function DraftTextField({ draftKey, onChangeText, ...props }) {
  const { drafts } = useCore();
  const value = useDraft(draftKey) ?? '';

  function changeText(text) {
    drafts.set(draftKey, text);
    onChangeText?.(text);
  }

  return <TextField {...props} value={value} onChangeText={changeText} />;
}
