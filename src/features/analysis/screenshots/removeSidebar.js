import { groupRows } from './geometry';

const MIN_TABLET_ASPECT_RATIO = 0.65;
const MIN_DIVIDER_RATIO = 0.15;
const MAX_DIVIDER_RATIO = 0.48;
const MIN_SHARED_ROW_COUNT = 3;

/** Returns the x at which the left pane ends, if a vertical gap between texts could divide two panes. */
function findDivider(lines, width) {
  let right = 0;
  for (const line of lines.filter(({ isMetadata }) => !isMetadata).sort((a, b) => a.left - b.left)) {
    if (right > MAX_DIVIDER_RATIO * width) break;
    if (line.left > right && right > MIN_DIVIDER_RATIO * width) {
      // The times in the chat list are to the right of its texts.
      return lines.reduce(
        (divider, other) => (other.right < line.left ? Math.max(divider, other.right) : divider),
        right,
      );
    }
    right = Math.max(right, line.right);
  }
  return null;
}

/**
 * Removes the chat list that tablets show beside the conversation. Returns `{lines, width}` of the
 * conversation pane. Two messages never share a row, so rows with words on both sides indicate two panes.
 */
export function removeSidebar(lines, { width, height }) {
  const divider = width / height >= MIN_TABLET_ASPECT_RATIO ? findDivider(lines, width) : null;
  if (divider === null) return { lines, width };

  const sharedRows = groupRows(lines.filter((line) => line.hasWord && !line.isMetadata)).filter(
    (row) => row[0].right <= divider && row[row.length - 1].left > divider,
  );
  if (sharedRows.length < MIN_SHARED_ROW_COUNT) return { lines, width };

  const paneLines = lines.filter((line) => line.left > divider);
  return {
    lines: paneLines.map((line) => ({ ...line, left: line.left - divider, right: line.right - divider })),
    width: width - divider,
  };
}
