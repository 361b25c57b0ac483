/** How each area is shown. Its name is the string `assessments.areas.<area>`. */
export const AREAS = {
  psychological: { icon: 'smile', color: 'primary' },
  thinking_patterns: { icon: 'brain', color: 'violet' },
  reasoning: { icon: 'idea', color: 'moderate' },
  relationship_patterns: { icon: 'heart', color: 'severe' },
  equality_respect: { icon: 'balance', color: 'low' },
  manipulation_honesty: { icon: 'eye', color: 'cyan' },
};

export const AREA_NAMES = Object.keys(AREAS);
export const QUESTION_COUNT = 20;
export const MIN_ANSWER = 1;
export const MAX_ANSWER = 7;
