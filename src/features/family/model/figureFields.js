import { isBlank, isWithinLimit } from '../../../core/utilities/text';
import { FIGURE_MAX_LENGTHS } from './constants';

export const EMPTY_FIGURE = {
  name: '',
  role: '',
  note: '',
  generation: 1,
  excluded: false,
  difficultFate: false,
  isSelf: false,
};

export const MARKS = ['excluded', 'difficultFate'];

export const normalizeLine = (text) => text.trim().replace(/\s+/g, ' ');

/** Trims the text fields that `fields` has, and puts the name and the role on one line. */
export function normalizeFigureFields(fields) {
  const { name, role, note } = fields;
  return {
    ...fields,
    ...(name !== undefined && { name: normalizeLine(name) }),
    ...(role !== undefined && { role: normalizeLine(role) }),
    ...(note !== undefined && { note: note.trim() }),
  };
}

/** Returns `nameRequired`, `tooLong` or null. */
export function validateFigure(figure) {
  if (isBlank(figure.name)) return 'nameRequired';
  const limits = Object.entries(FIGURE_MAX_LENGTHS);
  return limits.every(([field, maxLength]) => isWithinLimit(figure[field], maxLength)) ? null : 'tooLong';
}

/** Returns the first code point of `name` in upper case. */
export function getInitial(name) {
  const [initial = ''] = name.normalize('NFC').toUpperCase();
  return initial;
}
