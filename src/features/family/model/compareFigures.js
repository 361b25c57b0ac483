const COMPARED_FIELDS = ['name', 'role', 'generation', 'excluded', 'difficultFate', 'note'];
// Smaller shifts, as a fraction of the map's width, are not worth reporting.
const MIN_REPORTED_DISTANCE = 0.05;

function listChangedFields(before, after) {
  const fields = COMPARED_FIELDS.filter((field) => before[field] !== after[field]);
  const hasMoved =
    before.generation === after.generation && Math.abs(before.x - after.x) >= MIN_REPORTED_DISTANCE;
  return hasMoved ? [...fields, 'position'] : fields;
}

/** Matches the figures of two snapshots by `figureKey`. An item of `changed` is `{before, after, fields}`. */
export function compareFigures(earlierFigures, laterFigures) {
  const removed = [...earlierFigures];
  const added = [];
  const changed = [];
  for (const after of laterFigures) {
    const index = removed.findIndex((figure) => figure.figureKey === after.figureKey);
    if (index === -1) {
      added.push(after);
      continue;
    }
    const [before] = removed.splice(index, 1);
    const fields = listChangedFields(before, after);
    if (fields.length > 0) changed.push({ before, after, fields });
  }
  return { added, removed, changed };
}
