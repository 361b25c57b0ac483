/** Generation 1 is the user's own, and 4 the earliest. */
export const GENERATIONS = [1, 2, 3, 4];
export const MAX_GENERATION = GENERATIONS.length;
export const MAX_FIGURE_COUNT = 60;
export const TITLE_MAX_LENGTH = 40;
/** A snapshot copies every figure, so these limits keep it under the size limit of a record. */
export const FIGURE_MAX_LENGTHS = { name: 40, role: 40, note: 160 };

export const LEVELS = ['individual', 'transgenerational', 'greater'];
export const ORDERS = ['belonging', 'hierarchy', 'balance'];
export const RATINGS = [1, 2, 3, 4, 5];
