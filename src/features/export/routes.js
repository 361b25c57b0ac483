export const exportRoutes = [
  { name: 'Export', getComponent: () => require('./PeriodExportScreen').PeriodExportScreen },
  { name: 'ReportExport', getComponent: () => require('./ReportExportScreen').ReportExportScreen },
];
