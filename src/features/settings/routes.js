export const settingsRoutes = [
  { name: 'Privacy', getComponent: () => require('./PrivacyScreen').PrivacyScreen },
  { name: 'Disclaimer', getComponent: () => require('./DisclaimerScreen').DisclaimerScreen },
];
