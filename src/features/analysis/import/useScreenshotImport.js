import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useCore } from '../../../core/CoreContext';
import { IMAGE_COUNT_DRAFT_KEY, replaceDraft } from '../draftKeys';
import { readScreenshots } from './readScreenshots';

const MAX_IMAGE_COUNT = 10;
const IDLE_STATE = { status: 'idle' };

/**
 * Picks screenshots, reads them into the analysis draft and opens the review screen.
 * `status` is `idle`, `reading` (with `imageNumber` and `imageCount`), `denied` or `failed`.
 */
export function useScreenshotImport() {
  const { services, drafts, lock } = useCore();
  const navigation = useNavigation();
  const controllerRef = useRef(null);
  const [state, setState] = useState(IDLE_STATE);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function importImages(signal) {
    const { status, images } = await lock.runWithSystemUi(() =>
      services.imagePicker.pickImages({ limit: MAX_IMAGE_COUNT }),
    );
    if (status !== 'picked') return status === 'denied' ? { status } : IDLE_STATE;

    const onProgress = (imageNumber) =>
      setState({ status: 'reading', imageNumber, imageCount: images.length });
    const result = await readScreenshots(services, images, { onProgress, signal });
    if (!result) return IDLE_STATE;

    const { messages, rawText, imageCount, unreadCount } = result;
    drafts.set(IMAGE_COUNT_DRAFT_KEY, imageCount);
    if (messages.length > 0) replaceDraft(drafts, 'conversation', { messages });
    else replaceDraft(drafts, 'text', rawText);
    navigation.navigate('ConversationReview', { unreadCount });
    return IDLE_STATE;
  }

  async function start() {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    const nextState = await importImages(controller.signal).catch(() => ({ status: 'failed' }));
    if (controller.signal.aborted) return;
    controllerRef.current = null;
    setState(nextState);
  }

  function cancel() {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setState(IDLE_STATE);
  }

  return { ...state, start, cancel };
}
