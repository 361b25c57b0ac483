import { createMessages } from '../messages';
import { parseScreenshots } from '../parseScreenshots';

/**
 * Recognises `images` in order and deletes the picker's copies, whatever happens.
 *
 * `unreadCount` counts the images that held no text or could not be read. When there is text but no
 * message was recognised in it, `rawText` holds it. Resolves with null once `signal` aborts.
 */
export async function readScreenshots({ ocr, imagePicker }, images, { onProgress, signal }) {
  const screenshots = [];
  try {
    for (const [index, image] of images.entries()) {
      if (signal.aborted) return null;
      onProgress(index + 1);
      const [result] = await Promise.allSettled([ocr.recognizeText(image)]);
      if (result.value?.blocks.length > 0) screenshots.push(result.value);
    }
  } finally {
    await imagePicker.deleteImages(images);
  }
  if (signal.aborted) return null;

  const messages = createMessages(parseScreenshots(screenshots));
  const blocks = messages.length > 0 ? [] : screenshots.flatMap((screenshot) => screenshot.blocks);
  return {
    messages,
    rawText: blocks.map((block) => block.text).join('\n'),
    imageCount: screenshots.length,
    unreadCount: images.length - screenshots.length,
  };
}
