import { estimateTextWidth } from './fontSize';
import {
  getLongestLine,
  getPitch,
  groupConsecutive,
  isCentered,
  MAX_EMOJI_INDENT,
  MAX_WRAP_PITCH,
} from './geometry';

const MAX_TIMESTAMP_GAP = 2.5;
const MIN_WRAP_RATIO = 0.8;

function isContinuation(previousLine, line, layout) {
  if (previousLine.timestamp?.isInline || getPitch(previousLine, line, layout) > MAX_WRAP_PITCH) return false;
  if (layout.hasHeadings) {
    // A single column has no space between messages, but text wraps only near the right edge.
    const firstWordWidth = estimateTextWidth(line.text.split(' ')[0]) * layout.fontSize;
    if (previousLine.right + firstWordWidth < MIN_WRAP_RATIO * layout.width) return false;
  }
  return (
    Math.abs(previousLine.left - line.left) < MAX_EMOJI_INDENT * layout.fontSize ||
    (isCentered(previousLine, layout) && isCentered(line, layout))
  );
}

function createMessage(lines, layout) {
  const { timestamp } = lines[lines.length - 1];
  const textRight = lines.reduce((right, line) => Math.max(right, line.right), -Infinity);
  // A timestamp inside the bubble shows where the bubble ends.
  const isTimestampInBubble = timestamp && timestamp.left - textRight < MAX_TIMESTAMP_GAP * layout.fontSize;
  const longestLine = getLongestLine(lines);
  return {
    lines,
    top: lines[0].top,
    left: lines.reduce((left, line) => Math.min(left, line.left), Infinity),
    right: isTimestampInBubble ? Math.max(textRight, timestamp.right) : textRight,
    fontSize: longestLine.fontSize,
    height: longestLine.height,
    hasWord: longestLine.hasWord,
    hasTimestamp: timestamp !== undefined,
  };
}

/** Joins wrapped `lines` into messages, each with its `lines` and its horizontal extent. */
export function groupMessages(lines, layout) {
  return groupConsecutive(lines, (previousLine, line) => isContinuation(previousLine, line, layout)).map(
    (messageLines) => createMessage(messageLines, layout),
  );
}
