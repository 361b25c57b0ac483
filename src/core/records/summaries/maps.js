/** `type` is `map`, `figure` or `snapshot`; figures and snapshots name their map in `mapId`. */
export function summarizeMapRecord({ type, mapId }) {
  return { type, mapId };
}
