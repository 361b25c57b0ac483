import { ORDERS } from './constants';
import { EMPTY_FIGURE } from './figureFields';

const COPIED_FIELDS = ['id', 'figureKey', 'x', 'y', ...Object.keys(EMPTY_FIGURE)];

export const isFullyRated = (ratings) => ORDERS.every((order) => Boolean(ratings?.[order]));

/** Returns a reading's answers, which are all that a reflection request may contain. */
export function createAnswers(level, ratings = {}, notes = '') {
  const { belonging, hierarchy, balance } = ratings;
  return { level, belonging, hierarchy, balance, notes: notes.trim() };
}

/** Tells whether `reflection` (`{answers, text, safetyFlags}`) was written for exactly these `answers`. */
export function isReflectionCurrent(reflection, answers) {
  return Boolean(reflection) && Object.keys(answers).every((key) => reflection.answers[key] === answers[key]);
}

const copyFigure = (figure) => Object.fromEntries(COPIED_FIELDS.map((field) => [field, figure[field]]));

/** Returns the fields of a snapshot record. A `reflection` on other answers is left out. */
export function createSnapshot({ mapId, answers, reflection, figures }) {
  const hasReflection = isReflectionCurrent(reflection, answers);
  return {
    type: 'snapshot',
    mapId,
    ...answers,
    aiReflection: hasReflection ? reflection.text : null,
    safetyFlags: hasReflection ? reflection.safetyFlags : [],
    figures: figures.map(copyFigure),
  };
}
