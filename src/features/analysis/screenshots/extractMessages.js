import { assignDirections } from './assignDirections';
import { measureMessageText } from './fontSize';
import { groupMessages } from './groupMessages';
import { readLines } from './readLines';
import { removeFooter } from './removeFooter';
import { removeFragments } from './removeFragments';
import { removeHeader } from './removeHeader';
import { removeMetadata } from './removeMetadata';
import { removeNotices } from './removeNotices';
import { removeSidebar } from './removeSidebar';
import { removeSenderLabels } from './senderLabels';
import { stripMergedTimestamps } from './stripMergedTimestamps';
import { PLACEHOLDER_PATTERN } from './vocabulary';

function extractFramedMessages(allLines, screenshot) {
  const { lines: paneLines, width } = removeSidebar(allLines, screenshot);
  const layout = { width, height: screenshot.height, ...measureMessageText(paneLines, width) };

  const conversationLines = removeFooter(removeHeader(paneLines, layout), layout);
  const textLines = removeFragments(removeMetadata(conversationLines, layout), layout);
  const { lines, ...labelFlags } = removeSenderLabels(textLines, layout);

  const labeledLayout = { ...layout, ...labelFlags };
  const messages = removeNotices(groupMessages(lines, labeledLayout), layout);
  return assignDirections(stripMergedTimestamps(messages), labeledLayout);
}

/** Without frames, a block is a message, and only wording can identify interface text. */
function extractFramelessMessages(blocks) {
  const isInterfaceText = (line) =>
    (line.isMetadata && line.trailingTime !== null) || PLACEHOLDER_PATTERN.test(line.normalizedText);
  return blocks
    .map(({ lines, top }) => ({
      direction: 'unknown',
      top,
      lines: lines.filter((line) => !isInterfaceText(line)),
    }))
    .filter(({ lines }) => lines.length > 0);
}

/** Returns the messages of one `screenshot` from top to bottom, as `[{direction, lines}]`. */
export function extractMessages(screenshot) {
  const { lines, framelessBlocks } = readLines(screenshot.blocks);
  return [...extractFramedMessages(lines, screenshot), ...extractFramelessMessages(framelessBlocks)].sort(
    (a, b) => a.top - b.top,
  );
}
