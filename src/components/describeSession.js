import { fromLocalDateKey } from '../core/utilities/localDate';
import { isBlank } from '../core/utilities/text';

/** `payload.intensities[index + 1]` is the rating after the step at `index`. */
export const THOUGHT_RECORD_STEPS = [
  { name: 'situation', fieldNames: ['situation'] },
  { name: 'thought', fieldNames: ['thought'] },
  { name: 'evidence', fieldNames: ['evidenceFor', 'evidenceAgainst'], isOptional: true },
  { name: 'balance', fieldNames: ['balancedThought'] },
];

/** "38 s", "5 min" or "1 min 16 s". */
export function formatDuration(durationSec, t) {
  const parts = { minutes: Math.floor(durationSec / 60), seconds: durationSec % 60 };
  if (parts.minutes === 0) return t('tools.duration.seconds', parts);
  return t(parts.seconds === 0 ? 'tools.duration.minutes' : 'tools.duration.minutesAndSeconds', parts);
}

export const hasBothRatings = ({ intensityBefore, intensityAfter }) =>
  Number.isFinite(intensityBefore) && Number.isFinite(intensityAfter);

function describeIntensity(labelKey, value, t) {
  return { label: t(labelKey), text: Number.isFinite(value) && t('tools.intensity.value', { value }) };
}

const describeBefore = (session, t) =>
  describeIntensity('tools.intensity.before', session.intensityBefore, t);
const describeAfter = (session, t) => describeIntensity('tools.intensity.after', session.intensityAfter, t);

const hasText = ({ text }) => text && !isBlank(text);

const DESCRIBERS = {
  breathing: (session, t) => [
    {
      label: t('tools.breathing.cycles'),
      text: t('common.counter', {
        used: session.payload.completedCycleCount,
        limit: session.payload.cycleCount,
      }),
    },
    describeBefore(session, t),
    describeAfter(session, t),
  ],

  thought_record: (session, t) => [
    describeBefore(session, t),
    ...THOUGHT_RECORD_STEPS.flatMap(({ name, fieldNames }, index) => [
      ...fieldNames.map((fieldName) => ({
        label: t(`tools.thoughtRecord.fields.${fieldName}`),
        text: session.payload[fieldName],
      })),
      describeIntensity(
        `tools.thoughtRecord.steps.${name}.intensity`,
        session.payload.intensities[index + 1],
        t,
      ),
    ]),
  ],

  reality_test: (session, t, { formatDate }) => [
    { label: t('tools.realityTest.belief'), text: session.payload.belief },
    { label: t('tools.realityTest.prediction'), text: session.payload.prediction },
    describeBefore(session, t),
    { label: t('tools.realityTest.reviewDate'), text: formatDate(fromLocalDateKey(session.reviewDate)) },
    {
      label: t('tools.realityTest.resultQuestion'),
      text: session.payload.result && t(`tools.realityTest.results.${session.payload.result}`),
    },
    { label: t('tools.realityTest.outcome'), text: session.outcome },
    describeAfter(session, t),
  ],

  two_column: (session, t) => [
    describeBefore(session, t),
    ...session.payload.pairs.flatMap((pair) =>
      ['left', 'right'].map((side) => ({
        label: t(`tools.twoColumn.templates.${session.payload.template}.${side}`),
        text: pair[side],
      })),
    ),
    describeAfter(session, t),
  ],

  timed: (session, t) => [
    { label: t('tools.timed.practice'), text: t(`tools.timed.practices.${session.payload.practice}.title`) },
    { label: t('tools.timed.length'), text: formatDuration(session.payload.minuteCount * 60, t) },
    describeBefore(session, t),
    describeAfter(session, t),
  ],
};

/**
 * Returns `[{label, text}]`: what the user chose, wrote and rated in `session`, in order.
 * Blank text and missing ratings are omitted, and labels can repeat.
 */
export function describeSession(session, t, formatters) {
  return DESCRIBERS[session.kind](session, t, formatters).filter(hasText);
}

/** Like `describeSession`, but reads nothing from `payload` or `outcome`, where the user's own words are. */
export function describeRatings(session, t) {
  return [describeBefore(session, t), describeAfter(session, t)].filter(hasText);
}
