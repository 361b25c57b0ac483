import {
  arrangeFigures,
  CELL_HEIGHT,
  CELL_WIDTH,
  chooseGrid,
  clampNumber,
  ROW_LABEL_HEIGHT,
} from './arrangeFigures';
import { GENERATIONS, MAX_GENERATION } from './constants';

/**
 * Converts stored positions to points for a `viewport` (`{width, height}`). The content is stretched so that
 * it fills the viewport exactly at `fitScale`. A cell's `left` and `top` are its corner.
 */
export function createCanvasLayout(figures, viewport) {
  const grid = chooseGrid(figures);
  const fitScale = Math.min(1, viewport.width / grid.width, viewport.height / grid.height);
  const width = viewport.width / fitScale;
  const height = viewport.height / fitScale;
  const rowPadding = (height - grid.height) / GENERATIONS.length;

  let rowTop = 0;
  const rows = [...GENERATIONS].reverse().map((generation) => {
    const lanesHeight = grid.laneCounts[generation] * CELL_HEIGHT;
    const row = {
      generation,
      top: rowTop,
      height: ROW_LABEL_HEIGHT + lanesHeight + rowPadding,
      lanesTop: rowTop + ROW_LABEL_HEIGHT + rowPadding / 2,
      lanesHeight,
    };
    rowTop += row.height;
    return row;
  });

  const cells = arrangeFigures(figures, grid).map((figure) => {
    const row = rows.find(({ generation }) => generation === figure.generation);
    return {
      figure,
      left: figure.x * (width - CELL_WIDTH),
      top: row.lanesTop + figure.y * row.lanesHeight - CELL_HEIGHT / 2,
    };
  });
  return { width, height, fitScale, rows, cells };
}

/** Returns the position of a cell dropped at `left` and `top`, or null above the earliest generation. */
export function getDropPosition(layout, left, top) {
  const centerY = top + CELL_HEIGHT / 2;
  if (centerY < 0) return null;
  const row = layout.rows.find((candidate) => centerY < candidate.top + candidate.height);
  const { generation, lanesTop, lanesHeight } = row ?? layout.rows[MAX_GENERATION - 1];
  return {
    generation,
    x: clampNumber(left / (layout.width - CELL_WIDTH), 0, 1),
    y: clampNumber((centerY - lanesTop) / lanesHeight, 0, 1),
  };
}
