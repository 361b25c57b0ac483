export const onboardingRoutes = [
  { name: 'OnboardingLanguage', getComponent: () => require('./LanguageScreen').LanguageScreen },
  { name: 'OnboardingDisclaimer', getComponent: () => require('./DisclaimerScreen').DisclaimerScreen },
  { name: 'OnboardingConsent', getComponent: () => require('./ConsentScreen').ConsentScreen },
];
