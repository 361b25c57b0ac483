export const assessmentsRoutes = [
  { name: 'TestRun', getComponent: () => require('./run/TestRunScreen').TestRunScreen, isModal: true },
  { name: 'TestResult', getComponent: () => require('./result/TestResultScreen').TestResultScreen },
  { name: 'TestHistory', getComponent: () => require('./history/TestHistoryScreen').TestHistoryScreen },
];
