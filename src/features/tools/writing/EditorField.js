import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/TextField';
import { isBlank } from '../../../core/utilities/text';
import { IntensitySlider } from '../IntensitySlider';
import { MAX_TEXT_LENGTHS } from './textRules';
import { useEditorValue } from './useEditor';

/** Edits `select(session)`. With `isRequired`, blank text shows an error. Further props go to `TextField`. */
export function EditorField({ editor, select, isRequired = false, ...fieldProps }) {
  const { t } = useTranslation();
  const value = useEditorValue(editor, select);
  return (
    <TextField
      multiline
      minHeight={64}
      {...fieldProps}
      value={value}
      maxLength={MAX_TEXT_LENGTHS[editor.baseSession.kind]}
      error={isRequired && isBlank(value) && t('tools.required')}
    />
  );
}

/** Edits the text `payload[name]`. */
export function PayloadField({ editor, name, ...props }) {
  return (
    <EditorField
      {...props}
      editor={editor}
      select={({ payload }) => payload[name]}
      onChangeText={(text) => editor.updatePayload({ [name]: text })}
    />
  );
}

export function IntensityAfterField({ editor }) {
  const value = useEditorValue(editor, (session) => session.intensityAfter);
  return (
    <IntensitySlider
      value={value}
      previousValue={editor.baseSession.intensityBefore}
      onChange={(intensityAfter) => editor.update({ intensityAfter })}
    />
  );
}
