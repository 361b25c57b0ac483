import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/TextField';
import { useDraft } from '../../../core/drafts/useDraft';
import { Button } from '../../../ui/Button';
import { Footnote } from '../../../ui/Footnote';
import { RowGroup, SwitchRow } from '../../../ui/Row';
import { Column } from '../../../ui/Stack';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { FIGURE_MAX_LENGTHS } from '../model/constants';
import { MARKS } from '../model/figureFields';
import { GenerationPicker } from './GenerationPicker';
import { PositionControl } from './PositionControl';

function useFieldValue(form, name) {
  return useDraft(form.draftKey, (draft) => draft?.[name] ?? form.initialValues[name]);
}

function FigureTextField({ form, name, ...props }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t(`family.figure.${name}`)}
      value={useFieldValue(form, name)}
      maxLength={FIGURE_MAX_LENGTHS[name]}
      onChangeText={(text) => form.setField(name, text)}
      {...props}
    />
  );
}

function MarkSwitch({ form, mark }) {
  const { t } = useTranslation();
  return (
    <SwitchRow
      title={t(`family.marks.${mark}.name`)}
      subtitle={t(`family.marks.${mark}.description`)}
      isOn={useFieldValue(form, mark)}
      onChange={(isOn) => form.setField(mark, isOn)}
    />
  );
}

function DiscardButton({ form }) {
  const { t } = useTranslation();
  if (!useDraft(form.draftKey, Boolean)) return null;
  return <Button label={t('family.figure.discard')} variant="text" isSmall onPress={form.discardChanges} />;
}

/** `form` is the result of `useFigureForm`. */
export function FigureForm({ form, figure }) {
  const { t } = useTranslation();
  const generation = useFieldValue(form, 'generation');

  return (
    <>
      <FigureTextField
        form={form}
        name="name"
        placeholder={t('family.figure.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        error={form.errorCode === 'nameRequired' && t('family.figure.errors.nameRequired')}
      />
      <FigureTextField form={form} name="role" placeholder={t('family.figure.rolePlaceholder')} />
      <GenerationPicker value={generation} onChange={(value) => form.setField('generation', value)} />
      <RowGroup>
        {MARKS.map((mark) => (
          <MarkSwitch key={mark} form={form} mark={mark} />
        ))}
      </RowGroup>
      <FigureTextField form={form} name="note" multiline minHeight={44} />
      {figure?.generation === generation && <PositionControl figure={figure} />}
      {figure && (
        <Button
          label={t('family.figure.delete')}
          variant="tinted"
          color="danger"
          isSmall
          onPress={form.deleteFigure}
        />
      )}
      <DiscardButton form={form} />
    </>
  );
}

/** Repeats the error, since the field at fault may have scrolled out of view. */
export function FigureFormFooter({ form }) {
  const { t } = useTranslation();
  const errorMessage = form.errorCode && t(`family.figure.errors.${form.errorCode}`);
  useAnnouncement(errorMessage);
  return (
    <Column gap="sm">
      {errorMessage && (
        <Footnote icon="alert" color="danger">
          {errorMessage}
        </Footnote>
      )}
      <Button label={t('common.save')} onPress={form.saveFigure} />
    </Column>
  );
}
