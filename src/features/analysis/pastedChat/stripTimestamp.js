const DATE_PART = String.raw`[-/.] ?\d{1,4}`;
const FULL_DATE = String.raw`\d{1,4}${DATE_PART}${DATE_PART}\.?`;
// Text copied from selected messages has no year on Android.
const DATE = String.raw`\d{1,4}${DATE_PART}(?:${DATE_PART})?\.?`;
// "PM", "p. m.", "nachm.", "da tarde", "de la noche"
const DAY_PERIOD = String.raw`(?: ?[ap]\.? ?m\.?| (?:d[ae] (?:la )?)?[a-zà-ÿ]{3,11}\.?)`;
const TIME = String.raw`\d{1,2}[.:h]\d{2}(?:[.:]\d{2})?`;
// A comma, a preposition ("à", "um", "a las") or only a space.
const SEPARATOR = String.raw`,? (?:[a-zà-ÿ]{1,4}\.? ){0,2}`;

const TIMESTAMP_FORMATS = [
  // iOS exports and copied messages
  String.raw`\[${DATE}${SEPARATOR}${TIME}${DAY_PERIOD}?\]:?`,
  // Messages copied from WhatsApp Web and Desktop
  String.raw`\[${TIME}${DAY_PERIOD}?${SEPARATOR}${DATE}\]`,
  // Android exports
  String.raw`${FULL_DATE}${SEPARATOR}${TIME}${DAY_PERIOD}? [-–]`,
  // Older iOS exports. Seconds are required, so that "12/01/27 10:00 Dentist: …" is ordinary text.
  String.raw`${FULL_DATE}${SEPARATOR}\d{1,2}[.:]\d{2}[.:]\d{2}(?: ?[ap]\.? ?m\.?)?:?`,
];
const TIMESTAMP_PATTERN = new RegExp(String.raw`^[\s\u200e\u200f]*(?:${TIMESTAMP_FORMATS.join('|')}) `, 'i');

/** Returns the rest of `line` after its leading WhatsApp timestamp, or null if it has none. */
export function stripTimestamp(line) {
  const match = TIMESTAMP_PATTERN.exec(line);
  return match ? line.slice(match[0].length) : null;
}
