/** Only lists and the canvas read these fields, so notes and reflections stay out. */
const FIELDS_BY_TYPE = {
  map: ['title'],
  figure: ['name', 'role', 'generation', 'x', 'y', 'excluded', 'difficultFate', 'isSelf'],
  snapshot: ['level', 'belonging', 'hierarchy', 'balance'],
};

/** `type` is `map`, `figure` or `snapshot`; figures and snapshots name their map in `mapId`. */
export function summarizeMapRecord(record) {
  const { type, mapId } = record;
  const entries = (FIELDS_BY_TYPE[type] ?? []).map((name) => [name, record[name]]);
  return { type, mapId, ...Object.fromEntries(entries) };
}
