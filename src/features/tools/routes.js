export const toolsRoutes = [
  { name: 'Breathing', getComponent: () => require('./runs/BreathingScreen').BreathingScreen, isModal: true },
  {
    name: 'TimedPractice',
    getComponent: () => require('./runs/TimedPracticeScreen').TimedPracticeScreen,
    isModal: true,
  },
  {
    name: 'ThoughtRecord',
    getComponent: () => require('./writing/ThoughtRecordScreen').ThoughtRecordScreen,
    isModal: true,
  },
  {
    name: 'TwoColumn',
    getComponent: () => require('./writing/TwoColumnScreen').TwoColumnScreen,
    isModal: true,
  },
  {
    name: 'RealityTest',
    getComponent: () => require('./writing/RealityTestScreen').RealityTestScreen,
    isModal: true,
  },
  {
    name: 'RealityReview',
    getComponent: () => require('./writing/RealityReviewScreen').RealityReviewScreen,
    isModal: true,
  },
  { name: 'Session', getComponent: () => require('./session/SessionScreen').SessionScreen },
  { name: 'Progress', getComponent: () => require('./progress/ProgressScreen').ProgressScreen },
];
