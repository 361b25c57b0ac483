export const paywallRoutes = [
  { name: 'Paywall', getComponent: () => require('./PaywallScreen').PaywallScreen, isModal: true },
];
