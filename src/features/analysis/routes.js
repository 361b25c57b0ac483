export const analysisRoutes = [
  {
    name: 'ConversationReview',
    getComponent: () => require('./review/ConversationReviewScreen').ConversationReviewScreen,
  },
  { name: 'UnsavedReport', getComponent: () => require('./report/UnsavedReportScreen').UnsavedReportScreen },
  { name: 'Report', getComponent: () => require('./report/ReportScreen').ReportScreen },
  { name: 'ReportList', getComponent: () => require('./list/ReportListScreen').ReportListScreen },
];
