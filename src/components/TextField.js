import { useTranslation } from 'react-i18next';
import { useCore } from '../core/CoreContext';
import { useDraft } from '../core/drafts/useDraft';
import { useFormatters } from '../core/i18n/useFormatters';
import { countCharacters } from '../core/utilities/text';
import { Field } from '../ui/Field';
import { Column } from '../ui/Stack';
import { SafetyCard } from './safety/SafetyCard';
import { useSafetyFlags } from './safety/useSafetyFlags';

const COUNTER_THRESHOLD = 0.8;
const NO_FLAGS = [];

/**
 * The field for all free text: dictation, a counter near `maxLength`, and the crisis check, to which
 * `safetyFlags` add. Text over `maxLength` (in code points) is kept and marked, never cut, so the screen
 * must check `isWithinLimit` before it submits. Further props go to `Field`.
 */
export function TextField({
  value,
  maxLength,
  error,
  isCounterAlwaysShown = false,
  safetyFlags = NO_FLAGS,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const detectedFlags = useSafetyFlags(value);
  const characterCount = countCharacters(value);
  const excessCount = characterCount - maxLength;
  const isCounterShown = isCounterAlwaysShown || characterCount >= maxLength * COUNTER_THRESHOLD;

  return (
    <Column>
      <Field
        {...fieldProps}
        value={value}
        counter={
          isCounterShown &&
          t('common.counter', { used: formatNumber(characterCount), limit: formatNumber(maxLength) })
        }
        error={excessCount > 0 ? t('common.tooLong', { count: excessCount }) : error}
      />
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
