export const helpRoutes = [{ name: 'Help', getComponent: () => require('./HelpScreen').HelpScreen }];
