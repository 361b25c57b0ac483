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

/** Returns the median of `property` over `lines`. Long lines weigh more, as short ones are often labels. */
function getWeightedMedian(lines, property) {
  const getWeight = (line) => Math.min(line.text.length, MAX_LINE_WEIGHT) ** 2;
  let remainingWeight = lines.reduce((total, line) => total + getWeight(line), 0) / 2;
  for (const line of [...lines].sort((a, b) => b[property] - a[property])) {
    remainingWeight -= getWeight(line);
    if (remainingWeight <= 0) return line[property];
  }
  return 0;
}

/** Returns the `{fontSize, textHeight}` of message text. Centered lines are usually notices. */
export function measureMessageText(lines, width) {
  const textLines = lines.filter((line) => line.hasWord && !line.isMetadata);
  const sideLines = textLines.filter((line) => !isCentered(line, { width }));
  const samples = [sideLines, textLines].find((candidates) => candidates.length > 0) ?? lines;
  return {
    fontSize: getWeightedMedian(samples, 'fontSize'),
    textHeight: getWeightedMedian(samples, 'height'),
  };
}
