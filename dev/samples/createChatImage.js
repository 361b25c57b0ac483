import { CHAT_PIXEL_RATIO, CHAT_VIEWPORT, createChatHtml } from './createChatHtml';

/** Returns `chat` as a `PickedImage` that the browser's OCR reads like any screenshot. */
export function createChatImage(chat) {
  const width = CHAT_VIEWPORT.width * CHAT_PIXEL_RATIO;
  const height = CHAT_VIEWPORT.height * CHAT_PIXEL_RATIO;
  const viewBox = `0 0 ${CHAT_VIEWPORT.width} ${CHAT_VIEWPORT.height}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">
    <foreignObject width="100%" height="100%">${createChatHtml(chat)}</foreignObject></svg>`;
  return { uri: `data:image/svg+xml,${encodeURIComponent(svg)}`, width, height };
}
