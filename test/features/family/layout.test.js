import fc from 'fast-check';
import { arrangeFigures, CELL_HEIGHT, CELL_WIDTH } from '../../../src/features/family/model/arrangeFigures';
import { createCanvasLayout, getDropPosition } from '../../../src/features/family/model/canvasLayout';
import { findFreePosition, planDrop, planStep } from '../../../src/features/family/model/placement';

const PHONE = { width: 366, height: 440 };
const SMALL_PHONE = { width: 296, height: 340 };
const TABLET = { width: 616, height: 800 };

const createRow = (xs, generation = 1) => xs.map((x, index) => ({ id: `${index}`, generation, x, y: 0.5 }));
const applyMoves = (figures, moves) =>
  figures.map((figure) => moves.find(({ id }) => id === figure.id) ?? figure);
const listIds = (figures) => arrangeFigures(figures).map(({ id }) => id);
const findCell = (layout, id) => layout.cells.find(({ figure }) => figure.id === id);

function hasOverlap({ cells }) {
  const isOverlapping = (first, second) =>
    Math.abs(first.left - second.left) < CELL_WIDTH - 1 && Math.abs(first.top - second.top) < CELL_HEIGHT - 1;
  return cells.some((cell, index) => cells.slice(index + 1).some((other) => isOverlapping(cell, other)));
}

const fraction = fc.double({ min: 0, max: 1, noNaN: true });
const position = fc.record({ generation: fc.integer({ min: 1, max: 4 }), x: fraction, y: fraction });
const figureList = fc
  .array(position, { minLength: 1, maxLength: 120, size: 'max' })
  .map((positions) => positions.map((fields, index) => ({ id: `${index}`, ...fields })));

describe('createCanvasLayout', () => {
  test('shows every figure inside the content and without overlap, also beyond 60', () => {
    fc.assert(
      fc.property(figureList, fc.constantFrom(PHONE, SMALL_PHONE, TABLET), (figures, viewport) => {
        const layout = createCanvasLayout(figures, viewport);
        const isInside = ({ left, top }) =>
          left >= -1 &&
          left + CELL_WIDTH <= layout.width + 1 &&
          top >= 0 &&
          top + CELL_HEIGHT <= layout.height + 1;
        expect(layout.cells.filter(isInside)).toHaveLength(figures.length);
        expect(hasOverlap(layout)).toBe(false);
      }),
    );
  });

  test('fits a small map without shrinking it', () => {
    expect(createCanvasLayout(createRow([0, 0.25, 0.5, 0.75, 1]), PHONE).fitScale).toBe(1);
  });

  test('wraps 60 figures of one generation, so that the whole map fits at more than half size', () => {
    expect(createCanvasLayout(createRow(Array(60).fill(0.5)), PHONE).fitScale).toBeGreaterThan(0.5);
  });
});

describe('getDropPosition', () => {
  test.each([PHONE, SMALL_PHONE, TABLET])('inverts the layout at width $width', (viewport) => {
    const layout = createCanvasLayout(createRow([0.3], 3), viewport);
    const { left, top } = layout.cells[0];
    expect(getDropPosition(layout, left, top)).toEqual({
      generation: 3,
      x: expect.closeTo(0.3),
      y: expect.closeTo(0.5),
    });
  });

  test('returns null above the earliest generation', () => {
    expect(getDropPosition(createCanvasLayout([], PHONE), 0, -CELL_HEIGHT)).toBeNull();
  });

  test('clamps a drop beyond the bottom right corner', () => {
    expect(getDropPosition(createCanvasLayout([], PHONE), 9000, 9000)).toEqual({ generation: 1, x: 1, y: 1 });
  });
});

describe('findFreePosition', () => {
  test('fills a row from the centre', () => {
    const figures = [];
    for (let index = 0; index < 5; index += 1) figures.push(findFreePosition(figures, 2));
    expect(figures.map(({ x }) => x - 0.5)).toEqual([0, 0.25, -0.25, -0.5, 0.5]);
  });

  test('uses a gap between dragged figures without displacing them', () => {
    const figures = createRow([0.12, 0.65]);
    const added = { id: 'added', ...findFreePosition(figures, 1) };
    expect(arrangeFigures([added, ...figures]).map(({ x }) => x)).toEqual([
      0.12,
      expect.closeTo(0.4),
      expect.closeTo(0.65),
    ]);
  });
});

describe('planDrop', () => {
  test('writes only the dropped figure when there is room', () => {
    const target = { generation: 2, x: 0.7, y: 0.5 };
    expect(planDrop(createRow([0, 0.5]), '1', target)).toEqual([{ id: '1', ...target }]);
  });

  test('inserts between figures that share a stored position', () => {
    const figures = createRow([0.5, 0.5, 0.5, 0]);
    const moves = planDrop(figures, '3', { generation: 1, x: 0.6, y: 0.5 });
    expect(listIds(applyMoves(figures, moves))).toEqual(['0', '3', '1', '2']);
  });

  test('leaves the figure in the lane where it was dropped, even a full one', () => {
    const figures = createRow(Array(20).fill(0.5));
    const [{ id }] = arrangeFigures(figures);
    const layout = createCanvasLayout(
      applyMoves(figures, planDrop(figures, id, { generation: 1, x: 0.5, y: 1 })),
      PHONE,
    );
    expect(findCell(layout, id).top).toBe(Math.max(...layout.cells.map(({ top }) => top)));
  });
});

describe('planStep', () => {
  test('swaps with an adjacent figure', () => {
    const figures = createRow([0.25, 0.5]);
    expect(listIds(applyMoves(figures, planStep(figures, '0', 1)))).toEqual(['1', '0']);
  });

  test('moves one column into free space', () => {
    expect(planStep(createRow([0.5]), '0', -1)).toEqual([{ id: '0', generation: 1, x: 0.25, y: 0.5 }]);
  });

  test('returns no move at the end of the row', () => {
    expect(planStep(createRow([1]), '0', 1)).toEqual([]);
  });

  test('repeated steps take the first figure to the end of a wrapped row', () => {
    let figures = createRow(Array(23).fill(0.5));
    const [firstId, ...otherIds] = listIds(figures);
    for (let count = 0; count < 40; count += 1) figures = applyMoves(figures, planStep(figures, firstId, 1));
    expect(listIds(figures)).toEqual([...otherIds, firstId]);
  });
});
