export const rewriteRoutes = [
  { name: 'RewriteHistory', getComponent: () => require('./RewriteHistoryScreen').RewriteHistoryScreen },
  { name: 'SavedRewrite', getComponent: () => require('./SavedRewriteScreen').SavedRewriteScreen },
];
