import { THOUGHT_RECORD_STEPS } from '../../../components/describeSession';
import { isBlank, isWithinLimit } from '../../../core/utilities/text';

// These limits keep a record under 90 KB of JSON.
export const MAX_TEXT_LENGTHS = { thought_record: 2000, reality_test: 1000, two_column: 300 };
export const MAX_PAIR_COUNT = 20;

export const THOUGHT_RECORD_FIELD_NAMES = THOUGHT_RECORD_STEPS.flatMap((step) => step.fieldNames);

const TEXT_GETTERS = {
  thought_record: (payload) => THOUGHT_RECORD_FIELD_NAMES.map((name) => payload[name]),
  reality_test: ({ belief, prediction }) => [belief, prediction],
  two_column: ({ pairs }) => pairs.flatMap(({ left, right }) => [left, right]),
};

const getTexts = ({ kind, payload }) => TEXT_GETTERS[kind](payload);

export const hasText = (session) => !getTexts(session).every(isBlank);
export const hasEveryText = (session) => !getTexts(session).some(isBlank);
export const isWithinLimits = (session) =>
  getTexts(session).every((text) => isWithinLimit(text, MAX_TEXT_LENGTHS[session.kind]));

/** A reality test's record starts a reminder, so only its Save button creates one. */
export function canAutosave(session) {
  if (!isWithinLimits(session)) return false;
  return session.kind !== 'reality_test' || (Boolean(session.updatedAt) && hasEveryText(session));
}

export function isStepValid(payload, { fieldNames, isOptional }) {
  return fieldNames.every(
    (name) =>
      (isOptional || !isBlank(payload[name])) &&
      isWithinLimit(payload[name], MAX_TEXT_LENGTHS.thought_record),
  );
}

/** Returns the last rating in `intensities`, or null. */
export const getLastRating = (intensities) => intensities.filter((value) => value !== null).pop() ?? null;
