import { GENERATIONS } from './constants';

/** Sizes in points at scale 1. A generation row is a label above one or more lanes of cells. */
export const CELL_WIDTH = 72;
export const CELL_HEIGHT = 72;
export const ROW_LABEL_HEIGHT = 26;

const COLUMN_COUNTS = [5, 6, 7, 8, 9, 10, 11, 12];
// The grid is chosen for one fixed size, so that every device shows the same arrangement.
const REFERENCE_SIZE = { width: 360, height: 420 };

export function clampNumber(value, minimum, maximum) {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export const getLaneIndex = (y, laneCount) => clampNumber(Math.floor(y * laneCount), 0, laneCount - 1);
export const getLaneY = (laneIndex, laneCount) => (laneIndex + 0.5) / laneCount;
export const filterByGeneration = (figures, generation) =>
  figures.filter((figure) => figure.generation === generation);

/** Returns the item of `items` with the lowest `getCost(item)`; the first wins a tie. */
export function findMinimum(items, getCost) {
  return items.reduce((best, item) => (getCost(item) < getCost(best) ? item : best));
}

function createGrid(figures, columnCount) {
  const laneCounts = {};
  let height = 0;
  for (const generation of GENERATIONS) {
    const figureCount = filterByGeneration(figures, generation).length;
    laneCounts[generation] = Math.max(1, Math.ceil(figureCount / columnCount));
    height += ROW_LABEL_HEIGHT + laneCounts[generation] * CELL_HEIGHT;
  }
  return {
    columnCount,
    columnGap: 1 / (columnCount - 1),
    laneCounts,
    width: columnCount * CELL_WIDTH,
    height,
  };
}

/** Returns the grid that holds `figures` and needs the least shrinking to be seen whole. */
export function chooseGrid(figures) {
  return findMinimum(
    COLUMN_COUNTS.map((columnCount) => createGrid(figures, columnCount)),
    ({ width, height }) => Math.max(width / REFERENCE_SIZE.width, height / REFERENCE_SIZE.height),
  );
}

/** A figure takes the lane nearest to its `y` that has room. Earlier figures choose first. */
function assignLanes(figures, laneCount, columnCount) {
  const lanes = Array.from({ length: laneCount }, () => []);
  for (const figure of figures) {
    const preferredIndex = getLaneIndex(figure.y, laneCount);
    const openIndexes = [...lanes.keys()].filter((index) => lanes[index].length < columnCount);
    lanes[findMinimum(openIndexes, (index) => Math.abs(index - preferredIndex))].push(figure);
  }
  return lanes;
}

/** Sorts a lane by `x` and shifts its figures until neighbours are `columnGap` apart. */
function separateFigures(lane, columnGap) {
  let minimumX = 0;
  return [...lane]
    .sort((left, right) => left.x - right.x)
    .map((figure, index) => {
      const maximumX = 1 - (lane.length - 1 - index) * columnGap;
      const x = Math.min(Math.max(figure.x, minimumX), maximumX);
      minimumX = x + columnGap;
      return { ...figure, x };
    });
}

/**
 * Returns copies of `figures` in reading order, with `x` and `y` adjusted so that no two overlap.
 * `x` is a fraction of the map's width and `y` a fraction of the generation row's height.
 */
export function arrangeFigures(figures, grid = chooseGrid(figures)) {
  return [...GENERATIONS].reverse().flatMap((generation) => {
    const laneCount = grid.laneCounts[generation];
    const lanes = assignLanes(filterByGeneration(figures, generation), laneCount, grid.columnCount);
    return lanes.flatMap((lane, laneIndex) =>
      separateFigures(lane, grid.columnGap).map((figure) => ({
        ...figure,
        y: getLaneY(laneIndex, laneCount),
      })),
    );
  });
}
