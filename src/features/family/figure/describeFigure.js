import { MARKS } from '../model/figureFields';

/** Returns the figure's role and the names of its marks. */
export function listFigureDetails(t, figure) {
  const markNames = MARKS.filter((mark) => figure[mark]).map((mark) => t(`family.marks.${mark}.name`));
  return [figure.role, ...markNames].filter(Boolean);
}

/** Returns what a screen reader says for a figure. */
export function getFigureLabel(t, figure) {
  return [figure.name, t(`family.generations.${figure.generation}`), ...listFigureDetails(t, figure)].join(
    ', ',
  );
}
