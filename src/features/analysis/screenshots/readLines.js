import { estimateTextWidth } from './fontSize';
import { findTrailingTime, isMetadataText } from './metadataText';
import { normalizeText } from './normalizeText';

const WORD_PATTERN = /[^\d ]{3}/;
// A timestamp that OCR merged into a line is narrower than the same characters in message text.
const MERGED_TIMESTAMP_SCALE = 0.8;

const isUsableFrame = (frame) =>
  frame?.width > 0 && frame.height > 0 && Number.isFinite(frame.left + frame.top);

/** Returns a line with the properties that depend on `rawText` and, if it is given, on `frame`. */
export function createLine(rawText, frame) {
  const text = rawText.replace(/\s{2,}|[^\S ]/g, ' ').trim();
  const normalizedText = normalizeText(text);
  const words = normalizedText.split(' ');
  const trailingTime = findTrailingTime(text);
  const line = {
    text,
    normalizedText,
    words,
    trailingTime,
    hasWord: WORD_PATTERN.test(normalizedText),
    isMetadata: isMetadataText(text, words),
  };
  if (!frame) return line;

  const fullWidth = estimateTextWidth(text);
  const timeWidth = trailingTime?.precedingText
    ? fullWidth - estimateTextWidth(trailingTime.precedingText)
    : 0;
  line.fontSize = frame.width / (fullWidth - (1 - MERGED_TIMESTAMP_SCALE) * timeWidth);
  line.left = frame.left;
  line.right = frame.left + frame.width;
  line.top = frame.top;
  line.height = frame.height;
  line.centerY = frame.top + frame.height / 2;
  return line;
}

/** Divides the frame of `block` among `ocrLines`, for lines that have no frame of their own. */
function estimateLineFrame(block, ocrLines, index) {
  if (!isUsableFrame(block.frame)) return undefined;
  const { left, top, width, height } = block.frame;
  const maxLength = Math.max(...ocrLines.map(({ text }) => text.length));
  const lineHeight = height / ocrLines.length;
  return {
    left,
    top: top + index * lineHeight,
    width: (width * ocrLines[index].text.length) / maxLength,
    height: lineHeight,
  };
}

/**
 * Flattens `blocks`, whose grouping and order differ between OCR engines, into `lines` from top to
 * bottom. Text without a frame goes to `framelessBlocks`, positioned after the text that OCR read before it.
 */
export function readLines(blocks) {
  const lines = [];
  const framelessBlocks = [];
  for (const block of blocks) {
    const allLines = block.lines?.length ? block.lines : block.text.split('\n').map((text) => ({ text }));
    const ocrLines = allLines.filter(({ text }) => text.trim() !== '');
    const framelessLines = [];
    ocrLines.forEach(({ text, frame }, index) => {
      const lineFrame = isUsableFrame(frame) ? frame : estimateLineFrame(block, ocrLines, index);
      (lineFrame ? lines : framelessLines).push(createLine(text, lineFrame));
    });
    if (framelessLines.length > 0) {
      framelessBlocks.push({ lines: framelessLines, top: lines[lines.length - 1]?.top ?? -1 });
    }
  }
  return { lines: lines.sort((a, b) => a.centerY - b.centerY || a.left - b.left), framelessBlocks };
}
