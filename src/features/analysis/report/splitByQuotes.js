/** Splits one line into `[{text, pattern}]`, where `pattern` is null outside the `quotes`. */
export function splitByQuotes(line, quotes) {
  const ranges = quotes
    .map(({ text, pattern }) => ({ start: line.indexOf(text), length: text.length, pattern }))
    .filter(({ start, length }) => start >= 0 && length > 0)
    .sort((left, right) => left.start - right.start);

  const segments = [];
  let offset = 0;
  for (const { start, length, pattern } of ranges) {
    const end = start + length;
    if (start > offset) segments.push({ text: line.slice(offset, start), pattern: null });
    if (end > offset) segments.push({ text: line.slice(Math.max(start, offset), end), pattern });
    offset = Math.max(offset, end);
  }
  if (offset < line.length) segments.push({ text: line.slice(offset), pattern: null });
  return segments;
}
