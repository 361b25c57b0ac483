import { isCentered } from './geometry';

// Typical advance widths of sans-serif interface fonts, in em.
const DEFAULT_WIDTH = 0.55;
const CHARACTER_WIDTHS = new Map(
  [
    [0.26, " iíìîljłI.,:;!|'’"],
    [0.35, 'frt-()/"'],
    [0.5, 'cçćksśvxyzżź?'],
    [0.66, 'ABCDGHKNOQRUVXY'],
    [0.85, 'mwMW@%…'],
  ].flatMap(([width, characters]) => [...characters].map((character) => [character, width])),
);
// An OCR frame excludes the space before the first glyph and after the last one.
const SIDE_BEARINGS = 0.08;
const MAX_LINE_WEIGHT = 20;

/** Returns the approximate width of `text` in em. */
export function estimateTextWidth(text) {
  let width = -SIDE_BEARINGS;
  for (let index = 0; index < text.length; index += 1)
    width += CHARACTER_WIDTHS.get(text[index]) ?? DEFAULT_WIDTH;
  return width;
}

/** Returns the font size of message text: the median of `lines`, weighted by their length. */
export function estimateBodyFontSize(lines, width) {
  const textLines = lines.filter((line) => line.hasWord && !line.isMetadata);
  const sideLines = textLines.filter((line) => !isCentered(line, { width }));
  const samples = [sideLines, textLines, lines].find((candidates) => candidates.length > 0) ?? [];
  const getWeight = (line) => Math.min(line.text.length, MAX_LINE_WEIGHT) ** 2;
  let remainingWeight = samples.reduce((total, line) => total + getWeight(line), 0) / 2;
  for (const line of [...samples].sort((a, b) => b.fontSize - a.fontSize)) {
    remainingWeight -= getWeight(line);
    if (remainingWeight <= 0) return line.fontSize;
  }
  return 0;
}
