/** Returns the object or array in `json`, or null when `json` is null, malformed or a primitive. */
export function parseJsonObject(json) {
  try {
    const value = JSON.parse(json);
    return typeof value === 'object' ? value : null;
  } catch {
    return null;
  }
}
