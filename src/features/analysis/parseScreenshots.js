import { extractMessages } from './screenshots/extractMessages';
import { mergeScreenshots } from './screenshots/mergeScreenshots';

/**
 * Rebuilds a conversation from the OCR results of chat screenshots.
 *
 * @param screenshots `[{width, height, blocks}]` in the order picked, with ML Kit's `blocks`.
 * @returns `[{direction, text}]`, with a `direction` of `outgoing`, `incoming` or `unknown`.
 */
export function parseScreenshots(screenshots) {
  return mergeScreenshots(screenshots.map(extractMessages));
}
