const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Only the `html` tag creates these, so no stored value can pass for markup. */
class Markup {
  constructor(source) {
    this.source = source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value === false || value === null || value === undefined) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that escapes every value except the results of other `html` templates. Arrays are joined,
 * and false, null and undefined render nothing. The result's `source` is the HTML string.
 */
export function html(strings, ...values) {
  return new Markup(strings.map((string, index) => string + serializeValue(values[index])).join(''));
}
