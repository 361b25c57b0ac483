import {
  arrangeFigures,
  chooseGrid,
  clampNumber,
  filterByGeneration,
  findMinimum,
  getLaneIndex,
  getLaneY,
} from './arrangeFigures';

// Larger than the rounding error of a stored fraction, and smaller than a visible distance.
const TOLERANCE = 0.002;

const roundFraction = (fraction) => Math.round(fraction * 10_000) / 10_000;
const createPosition = ({ generation, x, y }) => ({ generation, x: roundFraction(x), y: roundFraction(y) });
const createMove = (figure, position) => ({ id: figure.id, ...createPosition(position) });

/** Returns the unoccupied position in `generation` nearest to the centre, for a figure not in `figures`. */
export function findFreePosition(figures, generation) {
  const grid = chooseGrid([...figures, { generation }]);
  const { columnCount, columnGap } = grid;
  const laneCount = grid.laneCounts[generation];
  const row = filterByGeneration(arrangeFigures(figures, grid), generation);

  const candidates = Array.from({ length: laneCount }, (_, laneIndex) => {
    const y = getLaneY(laneIndex, laneCount);
    const lane = row.filter((figure) => figure.y === y);
    if (lane.length === columnCount) return [];
    const adjacentXs = lane.flatMap(({ x }) => [x + columnGap, x - columnGap]);
    return [0.5, ...adjacentXs].map((candidateX) => {
      const x = clampNumber(candidateX, 0, 1);
      const overlap = Math.max(0, ...lane.map((figure) => columnGap - Math.abs(figure.x - x) - TOLERANCE));
      return { generation, x, y, cost: (overlap > 0 ? 1 + overlap : 0) + Math.abs(x - 0.5) };
    });
  }).flat();
  return createPosition(findMinimum(candidates, ({ cost }) => cost));
}

/**
 * Returns the `{id, generation, x, y}` to store for `moves`, and for the figures of that generation that are
 * displayed away from their stored position. Otherwise those could change order around the moved figure.
 */
function resolveMoves(figures, moves) {
  const movedIds = moves.map((move) => move.id);
  const otherFigures = arrangeFigures(figures).filter((figure) => !movedIds.includes(figure.id));
  const { generation } = moves[0];
  const grid = chooseGrid([...moves, ...otherFigures]);
  const laneCount = grid.laneCounts[generation];

  function needsWrite({ id, x, y }) {
    const stored = figures.find((figure) => figure.id === id);
    const isSameLane = getLaneIndex(stored.y, laneCount) === getLaneIndex(y, laneCount);
    return stored.generation !== generation || !isSameLane || Math.abs(stored.x - x) > TOLERANCE;
  }

  return filterByGeneration(arrangeFigures([...moves, ...otherFigures], grid), generation)
    .filter(needsWrite)
    .map((figure) => createMove(figure, figure));
}

/** Returns the moves that put the figure `id` at `position`. */
export function planDrop(figures, id, position) {
  return resolveMoves(figures, [createMove({ id }, position)]);
}

/**
 * Returns the moves that take the figure `id` one column left (`direction` -1) or right (1), swapping it with
 * a figure that is there and continuing in the adjacent lane. At either end of the row there are none.
 */
export function planStep(figures, id, direction) {
  const grid = chooseGrid(figures);
  const arrangedFigures = arrangeFigures(figures, grid);
  const figure = arrangedFigures.find((candidate) => candidate.id === id);
  const { generation } = figure;
  const laneCount = grid.laneCounts[generation];
  const steppedX = clampNumber(figure.x + direction * grid.columnGap, 0, 1);
  const isAtLaneEnd = Math.abs(steppedX - figure.x) < TOLERANCE;
  const laneIndex = getLaneIndex(figure.y, laneCount) + (isAtLaneEnd ? direction : 0);
  if (laneIndex < 0 || laneIndex >= laneCount) return [];

  const target = { generation, x: isAtLaneEnd ? 1 - steppedX : steppedX, y: getLaneY(laneIndex, laneCount) };
  const neighbour = arrangedFigures[arrangedFigures.indexOf(figure) + direction];
  const isOccupied =
    neighbour?.generation === generation &&
    neighbour.y === target.y &&
    Math.abs(neighbour.x - target.x) < grid.columnGap - TOLERANCE;
  return resolveMoves(
    figures,
    isOccupied
      ? [createMove(figure, neighbour), createMove(neighbour, figure)]
      : [createMove(figure, target)],
  );
}
