export const familyRoutes = [
  { name: 'FamilyGuide', getComponent: () => require('./MethodGuide').MethodGuideScreen },
  { name: 'FamilyReading', getComponent: () => require('./reading/ReadingScreen').ReadingScreen },
  { name: 'FamilyHistory', getComponent: () => require('./history/HistoryScreen').HistoryScreen },
  { name: 'FamilySnapshot', getComponent: () => require('./history/SnapshotScreen').SnapshotScreen },
  { name: 'FamilyComparison', getComponent: () => require('./history/ComparisonScreen').ComparisonScreen },
];
