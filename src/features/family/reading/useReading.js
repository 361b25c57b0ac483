import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAiRequest } from '../../../components/ai/useAiRequest';
import { useExclusiveAction } from '../../../components/useExclusiveAction';
import { useGoBack } from '../../../components/useGoBack';
import { useRequirePremium } from '../../../components/usePremium';
import { useStorageAction } from '../../../components/useStorageAction';
import { REFLECTION_NOTES_MAX_LENGTH } from '../../../core/ai/operations';
import { useCore } from '../../../core/CoreContext';
import { useDraft } from '../../../core/drafts/useDraft';
import { isWithinLimit } from '../../../core/utilities/text';
import { useToast } from '../../../ui/Toast';
import { getReadingDraftKeys } from '../draftKeys';
import { saveSnapshot } from '../model/mapRecords';
import { createAnswers, isFullyRated, isReflectionCurrent } from '../model/reading';
import { useFigureLimitToast } from '../useFigureLimitToast';

/** The state and actions of a reading. Ratings, notes and the reflection are drafts of the map and level. */
export function useReading(mapId, level) {
  const { t } = useTranslation();
  const { records, drafts, services } = useCore();
  const goBack = useGoBack();
  const requirePremium = useRequirePremium();
  const runStorageAction = useStorageAction();
  const runExclusively = useExclusiveAction();
  const showToast = useToast();
  const showFigureLimit = useFigureLimitToast();
  const request = useAiRequest('reflect');
  const [areMissingRatingsMarked, setAreMissingRatingsMarked] = useState(false);

  const draftKeys = getReadingDraftKeys(mapId, level);
  const readAnswers = () => createAnswers(level, drafts.get(draftKeys.ratings), drafts.get(draftKeys.notes));
  const ratings = useDraft(draftKeys.ratings);
  const reflection = useDraft(draftKeys.reflection);
  const hasCurrentReflection = useStore(drafts.store, () => isReflectionCurrent(reflection, readAnswers()));

  /** Returns the answers, or null after saying what stands in the way. */
  function validateAnswers() {
    const answers = readAnswers();
    const isRated = isFullyRated(answers);
    if (isRated && isWithinLimit(answers.notes, REFLECTION_NOTES_MAX_LENGTH)) return answers;
    setAreMissingRatingsMarked(true);
    showToast({
      icon: 'info',
      message: t(isRated ? 'family.reading.notesTooLong' : 'family.reading.incomplete'),
    });
    return null;
  }

  function setRating(order, rating) {
    services.haptics.play('selection');
    drafts.set(draftKeys.ratings, { ...drafts.get(draftKeys.ratings), [order]: rating });
  }

  async function requestReflection() {
    const answers = validateAnswers();
    const result = answers && (await request.send(answers));
    if (!result) return;
    drafts.set(draftKeys.reflection, { answers, text: result.reflection, safetyFlags: result.safetyFlags });
  }

  async function saveReading() {
    const answers = validateAnswers();
    if (!answers || !(await requirePremium('family'))) return;
    request.cancel();
    const snapshot = await runStorageAction(() => saveSnapshot(records, { mapId, answers, reflection }));
    if (snapshot === false) showFigureLimit();
    if (!snapshot) return;
    services.haptics.play('success');
    showToast({ message: t('family.reading.saved') });
    goBack();
    drafts.remove(...Object.values(draftKeys));
  }

  return {
    notesDraftKey: draftKeys.notes,
    ratings,
    areMissingRatingsMarked,
    setRating,
    request,
    reflection,
    hasCurrentReflection,
    requestReflection,
    removeReflection: () => drafts.remove(draftKeys.reflection),
    saveReading: () => runExclusively(saveReading),
  };
}
