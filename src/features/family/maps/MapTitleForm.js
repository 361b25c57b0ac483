import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/TextField';
import { useExclusiveAction } from '../../../components/useExclusiveAction';
import { useCore } from '../../../core/CoreContext';
import { useDraft } from '../../../core/drafts/useDraft';
import { isBlank, isWithinLimit } from '../../../core/utilities/text';
import { Button } from '../../../ui/Button';
import { TITLE_MAX_LENGTH } from '../model/constants';
import { normalizeLine } from '../model/figureFields';

/** `onSave(title)` resolves with whether it was stored; only then is the draft removed and `onDone` called. */
export function MapTitleForm({ draftKey, initialTitle = '', onSave, onDone }) {
  const { t } = useTranslation();
  const { drafts } = useCore();
  const runExclusively = useExclusiveAction();
  const title = useDraft(draftKey) ?? initialTitle;
  const [isRequiredShown, setIsRequiredShown] = useState(false);

  async function saveTitle() {
    setIsRequiredShown(isBlank(title));
    if (isBlank(title) || !isWithinLimit(title, TITLE_MAX_LENGTH)) return;
    if (!(await onSave(normalizeLine(title)))) return;
    onDone();
    drafts.remove(draftKey);
  }

  const submitTitle = () => runExclusively(saveTitle);
  return (
    <>
      <TextField
        label={t('family.maps.titleLabel')}
        value={title}
        maxLength={TITLE_MAX_LENGTH}
        error={isRequiredShown && isBlank(title) && t('family.maps.titleRequired')}
        returnKeyType="done"
        onChangeText={(text) => drafts.set(draftKey, text)}
        onSubmitEditing={submitTitle}
      />
      <Button label={t('common.save')} onPress={submitTitle} />
    </>
  );
}
