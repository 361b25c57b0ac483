/**
 * How each practice tool is shown and opened. Its name is the string `tools.kinds.<kind>`, and its route
 * takes an optional `linkedAttemptId`.
 */
export const TOOL_KINDS = {
  breathing: { icon: 'breathing', color: 'cyan', routeName: 'Breathing' },
  thought_record: { icon: 'note', color: 'primary', routeName: 'ThoughtRecord' },
  reality_test: { icon: 'eye', color: 'violet', routeName: 'RealityTest' },
  two_column: { icon: 'columns', color: 'low', routeName: 'TwoColumn' },
  timed: { icon: 'timer', color: 'moderate', routeName: 'TimedPractice' },
};
