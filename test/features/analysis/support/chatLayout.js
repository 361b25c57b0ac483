import { estimateTextWidth } from '../../../../src/features/analysis/screenshots/fontSize';

export const SCREEN_WIDTH = 1080;
export const SCREEN_HEIGHT = 2340;
export const FONT_SIZE = 44;
export const SMALL_FONT_SIZE = 31;
export const LINE_PITCH = 57;
export const BUBBLE_PITCH = 110;
export const TEXT_MARGIN = 70;
const MAX_TEXT_WIDTH = 740;

export const incoming = (text) => ({ direction: 'incoming', text });
export const outgoing = (text) => ({ direction: 'outgoing', text });
export const unknown = (text) => ({ direction: 'unknown', text });

const measureText = (text, fontSize) => Math.round(estimateTextWidth(text) * fontSize);

/** Returns an OCR line at `top`, positioned by one of `left`, `right` and `center`. */
export function createOcrLine(text, { top, left, right, center, fontSize = FONT_SIZE }) {
  const width = measureText(text, fontSize);
  const frameLeft = left ?? (right === undefined ? center - width / 2 : right - width);
  return { text, frame: { left: frameLeft, top, width, height: fontSize } };
}

/** Returns a screenshot with one block for each of `lines`. */
export function createScreenshot(lines, { width = SCREEN_WIDTH, height = SCREEN_HEIGHT } = {}) {
  return { width, height, blocks: lines.map((line) => ({ ...line, lines: [line] })) };
}

function wrapText(text) {
  const rows = [];
  for (const word of text.split(' ')) {
    const extendedRow = `${rows[rows.length - 1]} ${word}`;
    if (rows.length > 0 && measureText(extendedRow, FONT_SIZE) <= MAX_TEXT_WIDTH)
      rows[rows.length - 1] = extendedRow;
    else rows.push(word);
  }
  return rows;
}

/** Returns the OCR lines of `messages` as bubbles, the first at `top`. */
export function layOutBubbles(messages, { top = 500, width = SCREEN_WIDTH } = {}) {
  let nextTop = top;
  return messages.flatMap(({ direction, text }) => {
    const rows = wrapText(text);
    const textWidth = Math.max(...rows.map((row) => measureText(row, FONT_SIZE)));
    const left = direction === 'outgoing' ? width - TEXT_MARGIN - textWidth : TEXT_MARGIN;
    const lines = rows.map((row, index) => createOcrLine(row, { left, top: nextTop + index * LINE_PITCH }));
    nextTop += (rows.length - 1) * LINE_PITCH + BUBBLE_PITCH;
    return lines;
  });
}

/** Returns a cropped screenshot that shows exactly `lines`, a slice of a longer conversation. */
export function cropToLines(lines) {
  const offset = lines[0].frame.top - FONT_SIZE;
  const shiftedLines = lines.map(({ text, frame }) => ({
    text,
    frame: { ...frame, top: frame.top - offset },
  }));
  return createScreenshot(shiftedLines, {
    height: lines[lines.length - 1].frame.top - offset + 2 * FONT_SIZE,
  });
}

/** Returns the status bar, header and composer of a phone screenshot. */
export const createInterfaceLines = ({
  subtitle = 'online',
  placeholder = 'Message',
  height = SCREEN_HEIGHT,
} = {}) => [
  createOcrLine('9:41', { left: 70, top: 35, fontSize: 38 }),
  createOcrLine('5G 82%', { right: 1010, top: 35, fontSize: 38 }),
  createOcrLine('Robin Hale', { left: 250, top: 140, fontSize: 48 }),
  createOcrLine(subtitle, { left: 250, top: 200, fontSize: SMALL_FONT_SIZE }),
  createOcrLine(placeholder, { left: 160, top: height - 140 }),
];
