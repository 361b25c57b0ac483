import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExclusiveAction } from '../../../components/useExclusiveAction';
import { useStorageAction } from '../../../components/useStorageAction';
import { useCore } from '../../../core/CoreContext';
import { useToast } from '../../../ui/Toast';
import { getDraftKey } from '../draftKeys';
import { EMPTY_FIGURE, normalizeFigureFields, validateFigure } from '../model/figureFields';
import { addFigure, COLLECTION, restoreFigure, updateFigure } from '../model/mapRecords';
import { useFigureLimitToast } from '../useFigureLimitToast';

/** Edits `figure`, or a new one without it. The draft holds only the fields that the user changed. */
export function useFigureForm({ mapId, figure, onClose }) {
  const { t } = useTranslation();
  const { records, drafts } = useCore();
  const runStorageAction = useStorageAction();
  const runExclusively = useExclusiveAction();
  const showToast = useToast();
  const showFigureLimit = useFigureLimitToast();
  const [errorCode, setErrorCode] = useState(null);
  const draftKey = getDraftKey(figure?.id ?? mapId, 'figure');
  const initialValues = figure ?? EMPTY_FIGURE;

  function setField(name, value) {
    setErrorCode(null);
    drafts.set(draftKey, { ...drafts.get(draftKey), [name]: value });
  }

  function closeForm() {
    setErrorCode(null);
    onClose();
  }

  function closeAndRemoveDraft() {
    closeForm();
    drafts.remove(draftKey);
  }

  async function saveFigure() {
    const changes = drafts.get(draftKey) ?? {};
    const validationErrorCode = validateFigure({ ...initialValues, ...changes });
    setErrorCode(validationErrorCode);
    if (validationErrorCode) return;
    const fields = normalizeFigureFields(changes);
    const result = await runStorageAction(() =>
      figure ? updateFigure(records, figure, fields) : addFigure(records, mapId, fields),
    );
    if (result === false) showFigureLimit();
    if (result) closeAndRemoveDraft();
  }

  async function deleteFigure() {
    closeForm();
    if (!(await runStorageAction(() => records.remove(COLLECTION, figure.id)))) return;
    showToast({
      icon: 'delete',
      message: t('family.figure.deleted', { name: figure.name }),
      action: {
        label: t('common.undo'),
        onPress: () => runStorageAction(() => restoreFigure(records, figure)),
      },
    });
  }

  return {
    draftKey,
    initialValues,
    errorCode,
    setField,
    closeForm,
    discardChanges: closeAndRemoveDraft,
    saveFigure: () => runExclusively(saveFigure),
    deleteFigure: () => runExclusively(deleteFigure),
  };
}
